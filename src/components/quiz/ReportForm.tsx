import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ProblemReport } from '@/api/generated';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { useReportProblem } from '@/hooks/useReportProblem';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

const CATEGORIES: ProblemReport['category'][] = [
  'answer',
  'explanation',
  'translation',
  'audio',
  'other',
];
const MAX_COMMENT_LENGTH = 1000;

export type ReportDraft = Partial<ProblemReport>;

interface ReportFormProps {
  questionId: string;
  initialDraft: ReportDraft;
  /** Lets the caller keep the input when the sheet closes. */
  onDraftChange: (draft: ReportDraft) => void;
  onSent: () => void;
}

export function ReportForm({
  questionId,
  initialDraft,
  onDraftChange,
  onSent,
}: ReportFormProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const report = useReportProblem(questionId);
  const [draft, setDraft] = useState(initialDraft);
  const { category, comment = '' } = draft;

  function changeDraft(change: ReportDraft): void {
    setDraft({ ...draft, ...change });
    onDraftChange({ ...draft, ...change });
  }

  return (
    <>
      <AppText variant="label" color="textSecondary" style={tw`-mb-1.5`}>
        {t('quiz.report.categoryLabel')}
      </AppText>
      <View
        role="radiogroup"
        aria-label={t('quiz.report.categoryLabel')}
        style={tw`flex-row flex-wrap gap-2`}
      >
        {CATEGORIES.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === category}
            haptic="selection"
            onPress={() => changeDraft({ category: option })}
            style={[
              tw`justify-center rounded-full border-2 px-4`,
              option === category
                ? tw`border-primary bg-primarySubtle`
                : tw`border-transparent bg-surfaceMuted`,
            ]}
          >
            <AppText variant="label" color={option === category ? 'primaryText' : 'textPrimary'}>
              {t(`quiz.report.categories.${option}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
      <TextField
        label={t('quiz.report.comment')}
        language="ja"
        multiline
        maxLength={MAX_COMMENT_LENGTH}
        value={comment}
        onChangeText={(text) => changeDraft({ comment: text })}
      />
      {report.isError && (
        <Notice
          tone="danger"
          title={t('quiz.report.failed')}
          message={t('quiz.report.failedMessage')}
        />
      )}
      <Button
        label={t('quiz.report.submit')}
        isDisabled={!category}
        isPending={report.isPending}
        onPress={() => category && report.mutate({ category, comment }, { onSuccess: onSent })}
      />
    </>
  );
}
