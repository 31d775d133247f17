import type { ReactElement } from 'react';

import { HomeContent } from '@/components/home/HomeContent';
import { HomeSkeleton } from '@/components/home/HomeSkeleton';
import { NotificationPrompt } from '@/components/notifications/NotificationPrompt';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { applyToDailyQuestion } from '@/domain/pendingResults';
import { useChapters } from '@/hooks/useChapters';
import { useDailyQuestion } from '@/hooks/useDaily';
import { usePendingResults } from '@/hooks/usePendingResults';
import { useProgress } from '@/hooks/useProgress';

export function HomeScreen(): ReactElement {
  const dailyQuery = useDailyQuestion();
  const queries = [useChapters(), useProgress(), dailyQuery] as const;
  const daily = usePendingResults(dailyQuery.data ?? null, applyToDailyQuestion);
  return (
    <Screen>
      <QueryBoundary queries={queries} skeleton={<HomeSkeleton />}>
        {([chapters, progress]) => (
          <HomeContent chapters={chapters} daily={daily} progress={progress} />
        )}
      </QueryBoundary>
      <NotificationPrompt />
    </Screen>
  );
}
