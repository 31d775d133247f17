import type { ReactElement } from 'react';

import { ThinkingIllustration } from '@/components/mascots/ThinkingIllustration';
import { ProgressContent } from '@/components/progress/ProgressContent';
import { ProgressSkeleton } from '@/components/progress/ProgressSkeleton';
import { QueryBoundary } from '@/components/QueryBoundary';
import { PinnedTitle } from '@/components/study/PinnedTitle';
import { StudyPrompt } from '@/components/study/StudyPrompt';
import { Screen } from '@/components/ui/Screen';
import { useChapters } from '@/hooks/useChapters';
import { useProgress } from '@/hooks/useProgress';
import { useTranslation } from '@/lib/i18n';

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  const queries = [useProgress(), useChapters()] as const;
  const isContentVisible = queries[0].data?.studyDays.length && queries[1].data;
  return (
    <Screen header={!isContentVisible && <PinnedTitle title={t('study.tabs.Progress')} />}>
      <QueryBoundary queries={queries} skeleton={<ProgressSkeleton />}>
        {([progress, chapters]) =>
          isContentVisible ? (
            <ProgressContent progress={progress} chapters={chapters} />
          ) : (
            <StudyPrompt
              illustration={<ThinkingIllustration color="mint" face="open" icon="stats-chart" />}
              title={t('progress.empty.title')}
              message={t('progress.empty.message')}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
