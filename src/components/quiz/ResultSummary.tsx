import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AnswerBubble } from '@/components/question/AnswerBubble';
import { Card } from '@/components/ui/Card';
import { Statistic } from '@/components/ui/Statistic';
import type { Answer } from '@/domain/quiz';
import { getScore } from '@/domain/score';
import { formatMinutesAndSeconds, formatSeconds } from '@/lib/format';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

export function ResultSummary({ answers }: { answers: readonly Answer[] }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { correctCount, answeredCount, totalMs } = getScore(answers);
  const totalSeconds = Math.round(totalMs / 1000);
  const secondsUnit = t('quiz.result.secondsUnit');
  const time =
    totalSeconds < 60
      ? { value: totalSeconds, unit: secondsUnit }
      : { value: formatMinutesAndSeconds(totalSeconds) };

  return (
    <Card hasShadow style={tw`-mt-15 gap-3 px-3.5`}>
      <View style={tw`flex-row flex-wrap justify-around gap-x-1 gap-y-2`}>
        <Statistic
          label={t('quiz.result.correct')}
          value={correctCount}
          unit={`/ ${answeredCount}`}
        />
        <Statistic label={t('quiz.result.time')} {...time} />
        <Statistic
          label={t('quiz.result.timePerQuestion')}
          value={formatSeconds(totalMs / answeredCount)}
          unit={secondsUnit}
        />
      </View>
      <View
        style={tw.style('flex-row flex-wrap gap-y-1.5', { 'justify-center': answeredCount < 10 })}
      >
        {answers.map(({ verdict }, index) => (
          <View key={index} style={tw`w-[9.99%] items-center px-0.5`}>
            <AnswerBubble verdict={verdict} />
          </View>
        ))}
      </View>
    </Card>
  );
}
