import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import type { AnswerCounts } from '@/domain/chapterRun';
import { useTranslation, type Translate } from '@/lib/i18n';

/** The text of a CorrectCount, for the label of the enclosing control. */
export function describeCorrectCount(
  { correctCount, answeredCount }: AnswerCounts,
  t: Translate,
): string {
  return answeredCount === 0
    ? t('study.notStarted')
    : t('study.correctOfAnswered', { correctCount, answeredCount });
}

export function CorrectCount({ counts }: { counts: AnswerCounts }): ReactElement {
  const { t } = useTranslation();
  const textProps = { variant: 'caption', weight: 'bold', color: 'textSecondary' } as const;
  if (counts.answeredCount === 0) return <AppText {...textProps}>{t('study.notStarted')}</AppText>;
  return (
    <AppText {...textProps}>
      {`${t('study.correct')} `}
      <AppText variant="label" weight="heavy" isNumeric>
        {counts.correctCount}
      </AppText>
      <AppText {...textProps} isNumeric>{` / ${counts.answeredCount}`}</AppText>
    </AppText>
  );
}
