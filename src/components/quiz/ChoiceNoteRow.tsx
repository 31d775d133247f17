import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AnswerBubble } from '@/components/question/AnswerBubble';
import { AppText } from '@/components/ui/AppText';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

interface ChoiceNoteRowProps {
  choice: string;
  note?: string;
  isCorrect: boolean;
  isChosen: boolean;
}

export function ChoiceNoteRow({
  choice,
  note,
  isCorrect,
  isChosen,
}: ChoiceNoteRowProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const verdict = isCorrect ? 'correct' : 'wrong';
  const isHighlighted = isCorrect || isChosen;
  const highlightColor = isCorrect ? 'primaryText' : 'dangerText';

  return (
    <View
      style={tw.style('min-h-15 flex-row items-center gap-2.5 px-3 py-2', {
        'bg-primarySubtle': isCorrect,
      })}
    >
      <View accessible role="img" aria-label={t(`common.verdict.${verdict}`)}>
        <AnswerBubble verdict={verdict} isOutlined={!isHighlighted} />
      </View>
      <View style={tw`flex-1`}>
        <View style={tw`flex-row flex-wrap items-center justify-between gap-x-2`}>
          <AppText
            variant="headline"
            language="en"
            color={isHighlighted ? highlightColor : 'textPrimary'}
            style={tw`shrink`}
          >
            {choice}
          </AppText>
          {isHighlighted && (
            <AppText variant="caption" weight="bold" color={highlightColor}>
              {t(isChosen ? 'quiz.explanation.yourAnswer' : 'quiz.explanation.correctAnswer')}
            </AppText>
          )}
        </View>
        {note ? (
          <AppText variant="note" language="ja" color="textSecondary">
            {note}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}
