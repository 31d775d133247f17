import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Question } from '@/api/generated';
import { AnswerBubble } from '@/components/question/AnswerBubble';
import { SentenceText } from '@/components/question/SentenceText';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { Verdict } from '@/domain/quiz';
import { getCorrectChoice } from '@/domain/sentence';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

interface WrongQuestionRowProps {
  question: Question;
  verdict: Verdict;
  onPress: () => void;
}

export function WrongQuestionRow({
  question,
  verdict,
  onPress,
}: WrongQuestionRowProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={`${t(`common.verdict.${verdict}`)}: ${question.fullSentence} ${question.grammarPoint}`}
      onPress={onPress}
      style={tw`flex-row items-center gap-3 py-3 pl-4 pr-3`}
    >
      <AnswerBubble verdict={verdict} />
      <View aria-hidden style={tw`flex-1 gap-0.5`}>
        <SentenceText
          sentence={question.sentence}
          answer={getCorrectChoice(question)}
          answerStyle="underlined"
          variant="body"
        />
        <AppText variant="caption" language="ja" color="textSecondary">
          {question.grammarPoint}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="borderStrong" />
    </Touchable>
  );
}
