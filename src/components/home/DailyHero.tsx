import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DailyQuestion } from '@/api/generated';
import { Mascot } from '@/components/mascots/Mascot';
import { SentenceText } from '@/components/question/SentenceText';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { HeroCard } from '@/components/ui/HeroCard';
import { useIsNarrowScreen } from '@/components/ui/useIsNarrowScreen';
import { isCarriedOver } from '@/domain/dates';
import { useNow } from '@/hooks/useNow';
import { useStartQuiz } from '@/hooks/useStartQuiz';
import { formatDate } from '@/lib/format';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

/** The daily question while it is unanswered. */
export function DailyHero({ daily: { date, question } }: { daily: DailyQuestion }): ReactElement {
  const { tw } = useTheme();
  const { t, locale } = useTranslation();
  const startQuiz = useStartQuiz();
  const now = useNow();
  const hasMascot = !useIsNarrowScreen();
  return (
    <HeroCard style={tw`pb-4`}>
      <View style={tw`mb-3 flex-row flex-wrap items-center justify-between gap-x-2`}>
        <Chip tone="hero" icon="sunny" label={t('common.dailyQuestion')} />
        <AppText variant="caption" weight="bold" color="onHeroSecondary">
          {isCarriedOver(date, now)
            ? t('home.daily.carriedOver', { date: formatDate(date, 'monthDay', locale) })
            : t('study.unsolved')}
        </AppText>
      </View>
      <SentenceText sentence={question.sentence} variant="sentence" isOnHero />
      <View style={tw.style('mt-1 min-h-11 justify-center py-1', { 'pr-18': hasMascot })}>
        <AppText variant="caption" language="ja" color="onHeroSecondary">
          {question.source}
        </AppText>
        {hasMascot && (
          <Mascot
            height={66}
            color="mint"
            face="open"
            rotation={8}
            style={tw`absolute -bottom-5 right-5`}
          />
        )}
      </View>
      <Button
        variant="accent"
        label={t('home.daily.solve')}
        onPress={() => startQuiz([question], { type: 'daily', isToday: true })}
      />
    </HeroCard>
  );
}
