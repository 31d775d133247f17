import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Question } from '@/api/generated';
import { SentenceText } from '@/components/question/SentenceText';
import { AudioButton } from '@/components/quiz/AudioButton';
import { NextButton } from '@/components/quiz/NextButton';
import { VERDICT_TONES, VerdictHeading } from '@/components/quiz/VerdictHeading';
import { AppText } from '@/components/ui/AppText';
import { useBottomInset } from '@/components/ui/useBottomInset';
import { useIsCompactScreen } from '@/components/ui/useIsCompactScreen';
import type { Verdict } from '@/domain/quiz';
import { getCorrectChoice } from '@/domain/sentence';
import { useSentenceAudio } from '@/hooks/useSentenceAudio';
import { useSettings } from '@/hooks/useSettings';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

interface VerdictPanelProps {
  question: Question;
  verdict: Verdict;
  onNext: () => void;
}

export function VerdictPanel({ question, verdict, onNext }: VerdictPanelProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();
  const isCompact = useIsCompactScreen();
  const audio = useSentenceAudio(question.audioUrl, useSettings().autoplayAudio);
  return (
    <View
      style={[
        tw`rounded-t-sheet px-5 bg-${VERDICT_TONES[verdict].background}`,
        isCompact ? tw`gap-2 pt-3` : tw`gap-3 pt-5`,
        { paddingBottom },
      ]}
    >
      <View style={tw`flex-row items-center gap-2`}>
        <VerdictHeading
          verdict={verdict}
          detail={verdict === 'correct' ? undefined : t('builder.misplacedNote')}
        />
        <AudioButton status={audio.status} onPress={audio.replay} />
      </View>
      <SentenceText
        sentence={question.sentence}
        answer={getCorrectChoice(question)}
        answerStyle="underlined"
        variant={isCompact ? 'headline' : 'sentence'}
      />
      {audio.status === 'unavailable' && (
        <AppText variant="note" color="textSecondary">
          {t('quiz.audio.unavailable')}
        </AppText>
      )}
      <NextButton onPress={onNext} />
    </View>
  );
}
