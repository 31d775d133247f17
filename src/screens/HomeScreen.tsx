import type { ReactElement } from 'react';

import { HomeContent } from '@/components/home/HomeContent';
import { HomeSkeleton } from '@/components/home/HomeSkeleton';
import { NotificationPrompt } from '@/components/notifications/NotificationPrompt';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { useChapters } from '@/hooks/useChapters';
import { useDailyQuestion } from '@/hooks/useDaily';
import { useProgress } from '@/hooks/useProgress';

export function HomeScreen(): ReactElement {
  const queries = [useChapters(), useDailyQuestion(), useProgress()] as const;
  return (
    <Screen>
      <QueryBoundary queries={queries} skeleton={<HomeSkeleton />}>
        {([chapters, daily, progress]) => (
          <HomeContent chapters={chapters} daily={daily} progress={progress} />
        )}
      </QueryBoundary>
      <NotificationPrompt />
    </Screen>
  );
}
