import type { ReactElement } from 'react';

import type { Chapter, Progress } from '@/api/generated';
import { LowAccuracySections } from '@/components/progress/LowAccuracySections';
import { MasteryMap } from '@/components/progress/MasteryMap';
import { StreakCard } from '@/components/progress/StreakCard';
import { Totals } from '@/components/progress/Totals';
import { FailureSnackbar } from '@/components/study/FailureSnackbar';
import { useRefreshControl } from '@/components/study/useRefreshControl';
import { CollapsedTitleBar, LargeTitle } from '@/components/ui/LargeTitle';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useScrollThreshold } from '@/components/ui/useScrollThreshold';
import { useQuizLauncher } from '@/hooks/useQuizLauncher';
import { useRefresh } from '@/hooks/useRefresh';
import { useTranslation } from '@/lib/i18n';

interface ProgressContentProps {
  progress: Progress;
  chapters: Chapter[];
}

export function ProgressContent({ progress, chapters }: ProgressContentProps): ReactElement {
  const { t } = useTranslation();
  const launcher = useQuizLauncher();
  const refresh = useRefresh();
  const refreshControl = useRefreshControl(refresh);
  const { isPastThreshold, onScroll } = useScrollThreshold();
  const title = t('study.tabs.Progress');
  return (
    <>
      <ScreenScrollView onScroll={onScroll} refreshControl={refreshControl}>
        <LargeTitle title={title} />
        <StreakCard progress={progress} />
        <Totals progress={progress} chapters={chapters} />
        <MasteryMap chapters={chapters} />
        <LowAccuracySections sections={progress.lowAccuracySections} launcher={launcher} />
      </ScreenScrollView>
      <CollapsedTitleBar title={title} isVisible={isPastThreshold} />
      <FailureSnackbar request={refresh} />
      <FailureSnackbar request={launcher} />
    </>
  );
}
