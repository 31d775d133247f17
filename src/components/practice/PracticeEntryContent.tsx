import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { PracticeEntry } from '@/api/generated';
import { getSpokenSentence, SentenceText } from '@/components/question/SentenceText';
import { VerdictSymbol } from '@/components/question/VerdictSymbol';
import { VERDICT_TONES } from '@/components/quiz/VerdictHeading';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { isCarriedOver } from '@/domain/dates';
import { useNow } from '@/hooks/useNow';
import { formatDate, joinLabelParts } from '@/lib/format';
import { useTranslation, type Translate, type Translator } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

function describeSolvedMark({ verdict }: PracticeEntry, t: Translate): string {
  return verdict
    ? t('practice.solvedWith', { verdict: t(`common.verdict.${verdict}`) })
    : t('study.unsolved');
}

/** The label of the control that encloses a PracticeEntryContent. */
export function describePracticeEntry(entry: PracticeEntry, { t, locale }: Translator): string {
  const parts = [
    entry.isToday && t('common.dailyQuestion'),
    formatDate(entry.date, 'monthDayWeekday', locale),
    getSpokenSentence(entry.sentence),
    entry.source,
    describeSolvedMark(entry, t),
    entry.isLocked && t('common.locked'),
  ];
  return joinLabelParts(parts);
}

interface PracticeEntryContentProps {
  entry: PracticeEntry;
  isPending: boolean;
}

/** Today's entry is colored for a hero card, and any other for a list cell. */
export function PracticeEntryContent({
  entry,
  isPending,
}: PracticeEntryContentProps): ReactElement {
  const { tw, colors } = useTheme();
  const { t } = useTranslation();
  const { isToday, verdict } = entry;
  const secondaryColor = isToday ? 'onHeroSecondary' : 'textSecondary';
  const markColor = verdict && !isToday ? VERDICT_TONES[verdict].foreground : secondaryColor;
  const iconColor = isToday ? 'onHero' : 'borderStrong';
  return (
    <View aria-hidden style={tw`flex-row items-center gap-3`}>
      <DateTile entry={entry} />
      <View style={tw`flex-1 gap-0.5`}>
        <SentenceText
          sentence={entry.sentence}
          variant={isToday ? 'headline' : 'body'}
          isOnHero={isToday}
          style={isToday && tw`mb-1`}
        />
        {entry.source && (
          <AppText variant="caption" language="ja" color={secondaryColor}>
            {entry.source}
          </AppText>
        )}
        <View style={tw`flex-row items-center gap-1`}>
          {verdict && <VerdictSymbol verdict={verdict} size={11} color={markColor} />}
          <AppText variant="caption" weight="bold" color={markColor} style={tw`shrink`}>
            {describeSolvedMark(entry, t)}
          </AppText>
        </View>
      </View>
      <View style={tw`w-5 items-center`}>
        {isPending ? (
          <ActivityIndicator color={colors[iconColor]} />
        ) : (
          <Icon
            name={entry.isLocked ? 'lock-closed' : 'chevron-forward'}
            size={18}
            color={iconColor}
          />
        )}
      </View>
    </View>
  );
}

function DateTile({ entry: { date, isToday } }: { entry: PracticeEntry }): ReactElement {
  const { tw } = useTheme();
  const { t, locale } = useTranslation();
  const now = useNow();
  return (
    <View
      style={tw.style(
        'min-h-13 min-w-11 items-center justify-center rounded-tile px-1',
        isToday ? 'bg-accent' : 'bg-surfaceMuted',
      )}
    >
      <AppText
        variant="title2"
        color={isToday ? 'onAccent' : 'textPrimary'}
        isNumeric
        maxFontSizeMultiplier={1.2}
      >
        {formatDate(date, 'day', locale)}
      </AppText>
      <AppText
        variant="caption"
        weight="bold"
        color={isToday ? 'onAccent' : 'textSecondary'}
        maxFontSizeMultiplier={1.2}
        style={tw`-mt-1`}
      >
        {isToday && !isCarriedOver(date, now)
          ? t('practice.today')
          : formatDate(date, 'weekday', locale)}
      </AppText>
    </View>
  );
}
