import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Question } from '@/api/generated';
import { ChoiceNoteRow } from '@/components/quiz/ChoiceNoteRow';
import { ExplanationMarkdown } from '@/components/quiz/ExplanationMarkdown';
import { ReportForm, type ReportDraft } from '@/components/quiz/ReportForm';
import { SentenceCard } from '@/components/quiz/SentenceCard';
import { VerdictBanner } from '@/components/quiz/VerdictBanner';
import { VERDICT_TONES } from '@/components/quiz/VerdictHeading';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ListGroup } from '@/components/ui/ListGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Sheet } from '@/components/ui/Sheet';
import { Snackbar } from '@/components/ui/Snackbar';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { getChoiceVerdict } from '@/domain/quiz';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

interface ExplanationViewProps {
  header: ReactNode;
  /** Pinned above `nextButton`, unless large text needs the space. */
  reviewControls?: ReactNode;
  nextButton?: ReactNode;
  question: Question;
  /** Null is a timeout. Without it there is no verdict. */
  chosenIndex?: number | null;
  verdictDetail?: string;
  isPastAnswer?: boolean;
  chapterTitle?: string;
}

export function ExplanationView({
  header,
  reviewControls,
  nextButton,
  question,
  chosenIndex,
  verdictDetail,
  isPastAnswer,
  chapterTitle,
}: ExplanationViewProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const [reportStatus, setReportStatus] = useState<'idle' | 'editing' | 'sent'>('idle');
  const [reportDraft, setReportDraft] = useState<ReportDraft>({});
  const verdict =
    chosenIndex === undefined ? undefined : getChoiceVerdict(chosenIndex, question.correctIndex);
  const isLargeText = useIsLargeText();
  const pinnedControls = !isLargeText && reviewControls;
  const footer = (pinnedControls || nextButton) && (
    <>
      {pinnedControls}
      {nextButton}
    </>
  );

  function handleReportSent(): void {
    setReportDraft({});
    setReportStatus('sent');
  }

  return (
    <Screen
      header={header}
      headerColor={verdict && VERDICT_TONES[verdict].background}
      footer={footer}
    >
      <ScreenScrollView contentContainerStyle={!!footer && tw`pb-2`}>
        {verdict && (
          <VerdictBanner verdict={verdict} detail={verdictDetail} isPast={isPastAnswer} />
        )}
        <SentenceCard question={question} chapterTitle={chapterTitle} />
        <View style={tw`mt-1.5 gap-2`}>
          <View style={tw`flex-row items-center gap-2`}>
            <Chip tone="accent" label={t('quiz.explanation.point')} />
            <AppText role="heading" variant="headline" language="ja" style={tw`flex-1`}>
              {question.grammarPoint}
            </AppText>
          </View>
          <ExplanationMarkdown markdown={question.explanation} />
        </View>
        <ListGroup>
          {question.choices.map((choice, index) => (
            <ChoiceNoteRow
              key={index}
              choice={choice}
              note={question.choiceNotes[index]}
              isCorrect={index === question.correctIndex}
              isChosen={index === chosenIndex}
            />
          ))}
        </ListGroup>
        {isLargeText && reviewControls}
        <Button
          variant="textMuted"
          icon="flag-outline"
          label={t('quiz.report.title')}
          onPress={() => setReportStatus('editing')}
          style={tw`-mt-1.5 self-center`}
        />
      </ScreenScrollView>
      <Sheet
        isOpen={reportStatus === 'editing'}
        title={t('quiz.report.title')}
        onClose={() => setReportStatus('idle')}
      >
        <ReportForm
          questionId={question.id}
          initialDraft={reportDraft}
          onDraftChange={setReportDraft}
          onSent={handleReportSent}
        />
      </Sheet>
      {reportStatus === 'sent' && (
        <Snackbar message={t('quiz.report.sent')} onDismiss={() => setReportStatus('idle')} />
      )}
    </Screen>
  );
}
