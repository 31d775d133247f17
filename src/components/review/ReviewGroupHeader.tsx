import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import type { ReviewGroupRow } from '@/domain/reviewList';
import { formatChapterTitle } from '@/lib/format';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

interface ReviewGroupHeaderProps {
  group: ReviewGroupRow;
  onSolve: () => void;
}

export function ReviewGroupHeader({
  group: { chapter, items },
  onSolve,
}: ReviewGroupHeaderProps): ReactElement {
  const { tw } = useTheme();
  const translator = useTranslation();
  const { t } = translator;
  const isRow = !useIsLargeText();
  const title = chapter ? formatChapterTitle(chapter, translator) : t('review.dailyGroup');
  const actionLabel = t(chapter ? 'review.solveChapter' : 'review.solveDaily');
  return (
    <View style={tw.style('pb-1.5 pt-3', { 'flex-row items-center gap-3': isRow })}>
      <View
        style={tw.style('flex-row flex-wrap items-baseline gap-x-2 py-1.5', { 'flex-1': isRow })}
      >
        <AppText role="heading" variant="headline">
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('common.questionCount', { count: items.length })}
        </AppText>
      </View>
      <Button
        variant="text"
        icon="play-circle"
        label={actionLabel}
        aria-label={`${actionLabel}, ${title}`}
        onPress={onSolve}
        style={isRow ? tw`max-w-1/2` : tw`self-start`}
      />
    </View>
  );
}
