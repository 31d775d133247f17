import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DailyQuestion } from '@/api/generated';
import { SentenceText } from '@/components/question/SentenceText';
import { VerdictSymbol } from '@/components/question/VerdictSymbol';
import { VERDICT_TONES } from '@/components/quiz/VerdictHeading';
import { useTextSpace } from '@/components/study/useTextSpace';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import type { Verdict } from '@/domain/quiz';
import { getCorrectChoice } from '@/domain/sentence';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

interface SolvedDailyCardProps {
  daily: DailyQuestion;
  verdict: Verdict;
}

export function SolvedDailyCard({
  daily: { question, chosenIndex },
  verdict,
}: SolvedDailyCardProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useTextSpace() !== 'regular';
  const { background, foreground } = VERDICT_TONES[verdict];
  const label = [
    t('common.dailyQuestion'),
    t('study.solved'),
    t(`common.verdict.${verdict}`),
    t('home.daily.explanationLink'),
  ].join(', ');

  return (
    <Card
      aria-label={label}
      onPress={() => navigation.navigate('QuestionExplanation', { question, chosenIndex })}
      style={tw`gap-1.5 py-3.5`}
    >
      <View style={tw`flex-row items-center gap-1`}>
        <View style={tw`flex-1 flex-row flex-wrap items-center gap-1.5`}>
          <Icon name="sunny" size={18} color="accentText" />
          <AppText variant="label">{t('common.dailyQuestion')}</AppText>
          <View style={tw`min-h-6 flex-row items-center gap-1 rounded-tile px-2 bg-${background}`}>
            <VerdictSymbol verdict={verdict} size={12} color={foreground} />
            <AppText variant="caption" weight="bold" color={foreground}>
              {t('study.solved')}
            </AppText>
          </View>
        </View>
        {!isNarrow && (
          <AppText variant="caption" weight="bold" color="primaryText">
            {t('home.daily.explanationLink')}
          </AppText>
        )}
        <Icon name="chevron-forward" size={16} color="primaryText" />
      </View>
      <SentenceText
        sentence={question.sentence}
        answer={getCorrectChoice(question)}
        answerStyle="underlined"
        variant="body"
      />
    </Card>
  );
}
