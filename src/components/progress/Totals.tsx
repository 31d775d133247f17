import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Chapter, Progress } from '@/api/generated';
import { Card } from '@/components/ui/Card';
import { Statistic } from '@/components/ui/Statistic';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { getScorePercent } from '@/domain/score';
import { formatNumber } from '@/lib/format';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

interface TotalsProps {
  progress: Progress;
  chapters: Chapter[];
}

export function Totals({
  progress: { answeredCount, correctCount },
  chapters,
}: TotalsProps): ReactElement {
  const { tw } = useTheme();
  const { t, locale } = useTranslation();
  const isRow = !useIsLargeText();
  const statistics = [
    {
      label: t('progress.totals.answered'),
      value: formatNumber(answeredCount, locale),
      unit: t('study.questionUnit'),
    },
    { label: t('common.score'), value: getScorePercent(correctCount, answeredCount), unit: '%' },
    {
      label: t('progress.totals.mastered'),
      value: chapters.filter(({ isMastered }) => isMastered).length,
      unit: `/ ${chapters.length}`,
    },
  ];
  return (
    <View style={tw.style('gap-2', { 'flex-row': isRow })}>
      {statistics.map((statistic) => (
        <Card key={statistic.label} style={tw.style('px-1 py-2.5', { 'flex-1': isRow })}>
          <Statistic {...statistic} />
        </Card>
      ))}
    </View>
  );
}
