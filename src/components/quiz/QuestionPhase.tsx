import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Question } from '@/api/generated';
import { ChoiceButton } from '@/components/quiz/ChoiceButton';
import { CountdownRing } from '@/components/quiz/CountdownRing';
import { OfflineBanner } from '@/components/quiz/OfflineBanner';
import { QuestionCard } from '@/components/quiz/QuestionCard';
import { SlideIn } from '@/components/quiz/SlideIn';
import { useInputLock } from '@/components/quiz/useInputLock';
import { useStopwatch } from '@/components/quiz/useStopwatch';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useIsCompactScreen } from '@/components/ui/useIsCompactScreen';
import { createChoiceAnswer, type ChoiceAnswer } from '@/domain/quizSession';
import { useSettings } from '@/hooks/useSettings';
import { useTheme } from '@/lib/theme';

const CHOICE_LOCK_MS = 300;

interface QuestionPhaseProps {
  header: ReactNode;
  question: Question;
  chapterTitle?: string;
  onAnswer: (answer: ChoiceAnswer) => void;
}

export function QuestionPhase({
  header,
  question,
  chapterTitle,
  onAnswer,
}: QuestionPhaseProps): ReactElement {
  const { tw } = useTheme();
  const { showTranslation, timerSeconds } = useSettings();
  const stopwatch = useStopwatch();
  const isLocked = useInputLock(CHOICE_LOCK_MS);
  const isCompact = useIsCompactScreen();
  // Settings that load later must not time out a question that is already being read.
  const [limitMs] = useState(timerSeconds === null ? null : timerSeconds * 1000);

  function submitChoice(chosenIndex: number | null): void {
    onAnswer(createChoiceAnswer(question, chosenIndex, stopwatch.getElapsedMs(), limitMs));
  }

  return (
    <Screen header={header}>
      <SlideIn>
        <ScreenScrollView alwaysBounceVertical={false} contentContainerStyle={tw`pt-0.5`}>
          <OfflineBanner />
          <QuestionCard
            question={question}
            chapterTitle={chapterTitle}
            isTranslationVisible={showTranslation}
            isCompact={isCompact}
            countdown={
              limitMs !== null && (
                <CountdownRing
                  limitMs={limitMs}
                  stopwatch={stopwatch}
                  onTimeout={() => submitChoice(null)}
                />
              )
            }
          />
          <View style={isCompact ? tw`gap-2` : tw`mb-2 mt-3 gap-3`}>
            {question.choices.map((choice, index) => (
              <ChoiceButton
                key={index}
                number={index + 1}
                choice={choice}
                isLocked={isLocked}
                isCompact={isCompact}
                onPress={() => submitChoice(index)}
              />
            ))}
          </View>
        </ScreenScrollView>
      </SlideIn>
    </Screen>
  );
}
