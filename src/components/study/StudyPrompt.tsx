import type { ComponentProps, ReactElement } from 'react';

import { FailureSnackbar } from '@/components/study/FailureSnackbar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { findResumeTarget } from '@/domain/chapterRun';
import { useChapters } from '@/hooks/useChapters';
import { useProgress } from '@/hooks/useProgress';
import { useQuizLauncher } from '@/hooks/useQuizLauncher';
import { useTranslation } from '@/lib/i18n';

/** An empty state whose button resumes the current chapter. */
export function StudyPrompt(
  props: Omit<ComponentProps<typeof EmptyState>, 'children'>,
): ReactElement {
  const { t } = useTranslation();
  const launcher = useQuizLauncher();
  const target = findResumeTarget(useChapters().data ?? [], useProgress().data?.resume ?? null);
  return (
    <>
      <EmptyState {...props}>
        {target && (
          <Button
            label={t(target.resumeIndex > 0 ? 'study.continueChapter' : 'study.startChapter', {
              order: target.chapter.order,
            })}
            isPending={launcher.pendingSource !== undefined}
            onPress={() => launcher.resumeChapter(target)}
          />
        )}
      </EmptyState>
      <FailureSnackbar request={launcher} />
    </>
  );
}
