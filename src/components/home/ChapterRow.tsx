import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Chapter } from '@/api/generated';
import { CorrectCount, describeCorrectCount } from '@/components/study/CorrectCount';
import { useTextSpace } from '@/components/study/useTextSpace';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Touchable } from '@/components/ui/Touchable';
import { useOpenChapter } from '@/hooks/useOpenChapter';
import { formatChapterTitle, getLocalizedTitle, joinLabelParts } from '@/lib/format';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

export function ChapterRow({ chapter }: { chapter: Chapter }): ReactElement {
  const { tw } = useTheme();
  const translator = useTranslation();
  const { t, locale } = translator;
  const openChapter = useOpenChapter();
  const { isLocked, isMastered, questionCount } = chapter;
  const hasProgress = !isLocked || chapter.answeredCount > 0;
  const questionCountText = t('common.questionCount', { count: questionCount });
  const labelParts = [
    formatChapterTitle(chapter, translator),
    questionCountText,
    hasProgress && describeCorrectCount(chapter, t),
    isMastered && t('study.mastered'),
    isLocked && t('common.locked'),
  ];
  // Only Japanese on a regular screen is short enough for one line.
  const isStacked = useTextSpace() !== 'regular' || locale === 'en';
  const lineStyle = tw`max-w-full flex-row flex-wrap items-center gap-x-2`;
  const masteredChip = isMastered && (
    <Chip tone="warning" icon="star" label={t('study.mastered')} style={tw`min-h-5 px-1.5`} />
  );

  return (
    <Touchable
      aria-label={joinLabelParts(labelParts)}
      onPress={() => openChapter(chapter)}
      style={tw.style(
        'flex-row items-center gap-3 pl-4 pr-3.5',
        hasProgress ? 'min-h-18 py-3' : 'min-h-15 py-2',
      )}
    >
      <View
        style={tw.style(
          'h-10.5 w-8 items-center justify-center rounded-full',
          isLocked ? 'bg-surfaceMuted' : 'bg-primary',
        )}
      >
        <AppText
          variant="headline"
          weight="heavy"
          color={isLocked ? 'textSecondary' : 'onPrimary'}
          isNumeric
          allowFontScaling={false}
        >
          {chapter.order}
        </AppText>
      </View>
      <View style={tw`flex-1 gap-1.5`}>
        <View style={!isStacked && lineStyle}>
          <View style={lineStyle}>
            <AppText variant="headline">{getLocalizedTitle(chapter, locale)}</AppText>
            {isStacked && masteredChip}
          </View>
          <View style={[lineStyle, tw`grow`]}>
            <AppText variant="caption" color="textSecondary">
              {questionCountText}
            </AppText>
            {!isStacked && masteredChip}
            {hasProgress && (
              <View style={tw`ml-auto`}>
                <CorrectCount counts={chapter} />
              </View>
            )}
          </View>
        </View>
        {hasProgress && <ProgressBar fraction={chapter.correctCount / (questionCount || 1)} />}
      </View>
      <Icon name={isLocked ? 'lock-closed' : 'chevron-forward'} size={18} color="borderStrong" />
    </Touchable>
  );
}
