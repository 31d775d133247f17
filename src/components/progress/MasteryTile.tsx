import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Chapter } from '@/api/generated';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { preventWordBreaks } from '@/domain/lineBreaks';
import { getMasteryLevel, type MasteryLevel } from '@/domain/mastery';
import { useOpenChapter } from '@/hooks/useOpenChapter';
import { formatChapterTitle, getLocalizedTitle, joinLabelParts } from '@/lib/format';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';
import type { ColorToken } from '@/lib/themeTokens';

const BUBBLE_LEVELS = [1, 2, 3];
/** The longest Japanese title that fits on one line at the larger size. */
const MAX_LARGE_TITLE_LENGTH = 6;

const APPEARANCES: Record<
  MasteryLevel,
  { className: string; text: ColorToken; bubble: ColorToken }
> = {
  0: { className: 'border-surfaceMuted bg-surfaceMuted', text: 'textSecondary', bubble: 'primary' },
  1: { className: 'border-border bg-surface', text: 'textPrimary', bubble: 'primary' },
  2: { className: 'border-primarySubtle bg-primarySubtle', text: 'primaryText', bubble: 'primary' },
  3: { className: 'border-primary bg-primary', text: 'onPrimary', bubble: 'onPrimary' },
};

export function MasteryTile({ chapter }: { chapter: Chapter }): ReactElement {
  const { tw } = useTheme();
  const translator = useTranslation();
  const { t, locale } = translator;
  const openChapter = useOpenChapter();
  const { correctCount, questionCount, isMastered, isLocked } = chapter;
  const level = getMasteryLevel(chapter);
  const { className, text, bubble } = APPEARANCES[level];
  const title = getLocalizedTitle(chapter, locale);
  const labelParts = [
    formatChapterTitle(chapter, translator),
    t('progress.mastery.correctOfTotal', { correctCount, questionCount }),
    isMastered && t('study.mastered'),
    isLocked && t('common.locked'),
  ];

  return (
    <Touchable
      aria-label={joinLabelParts(labelParts)}
      onPress={() => openChapter(chapter)}
      style={tw`min-h-14.5 grow gap-1 rounded-tile border px-2.5 py-1.5 ${className}`}
    >
      <View style={tw`flex-row items-center gap-0.5`}>
        <AppText variant="caption" weight="heavy" color={text} isNumeric>
          {chapter.order}
        </AppText>
        {isLocked && <Icon name="lock-closed" size={11} color={text} />}
        <View style={tw`flex-1`} />
        {BUBBLE_LEVELS.map((bubbleLevel) => (
          <View
            key={bubbleLevel}
            style={tw.style(
              'h-3 w-2 rounded-full',
              bubbleLevel <= level ? `bg-${bubble}` : 'border border-borderStrong',
            )}
          />
        ))}
      </View>
      <AppText
        variant={locale === 'ja' && title.length <= MAX_LARGE_TITLE_LENGTH ? 'label' : 'caption'}
        weight="bold"
        color={text}
      >
        {preventWordBreaks(title)}
      </AppText>
    </Touchable>
  );
}
