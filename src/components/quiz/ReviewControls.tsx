import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Switch } from '@/components/ui/Switch';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { useIsNarrowScreen } from '@/components/ui/useIsNarrowScreen';
import type { ReviewReason } from '@/domain/outbox';
import { useReviewReason } from '@/hooks/useReview';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';
import { enqueueReviewAddition, enqueueReviewRemoval } from '@/store/outbox';

interface ReviewControlsProps {
  questionId: string;
  isCorrect: boolean;
  isReviewRun?: boolean;
}

export function ReviewControls({
  questionId,
  isCorrect,
  isReviewRun = false,
}: ReviewControlsProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const reason = useReviewReason(questionId);
  const [removedReason, setRemovedReason] = useState<ReviewReason | null>(null);
  const isStored = reason !== null;
  const isSingleRow = !useIsLargeText();
  const isNarrow = useIsNarrowScreen();
  const rowStyle = isSingleRow
    ? tw`-mt-1 min-h-11 flex-row items-center justify-between gap-2`
    : tw`items-start gap-1`;

  function removeItem(): void {
    setRemovedReason(reason);
    enqueueReviewRemoval(questionId);
  }

  function restoreItem(): void {
    enqueueReviewAddition(questionId, removedReason ?? (isCorrect ? 'lucky' : 'wrong'));
  }

  if (isReviewRun && isCorrect) {
    const icon = isStored ? 'remove-circle' : 'arrow-undo';
    return (
      <View style={rowStyle}>
        <AppText
          variant="note"
          color="textSecondary"
          aria-live="polite"
          style={isSingleRow && tw`flex-1`}
        >
          {t(isStored ? 'quiz.review.removePrompt' : 'quiz.review.removed')}
        </AppText>
        <Button
          variant="tonal"
          icon={isNarrow ? undefined : icon}
          label={t(isStored ? 'quiz.review.remove' : 'common.undo')}
          onPress={isStored ? removeItem : restoreItem}
        />
      </View>
    );
  }

  return (
    <View style={rowStyle}>
      <Switch
        label={t('quiz.review.add')}
        isLabelVisible
        value={isStored}
        onValueChange={isStored ? removeItem : restoreItem}
      />
      {isStored && (
        <AppText
          variant="caption"
          color="textSecondary"
          style={isSingleRow && tw`flex-1 text-right`}
        >
          {t('quiz.review.saved')}
        </AppText>
      )}
      {!isStored && isCorrect && (
        <Button
          variant="tonalWarning"
          icon={isNarrow ? undefined : 'dice'}
          label={t('quiz.review.addLucky')}
          onPress={() => enqueueReviewAddition(questionId, 'lucky')}
          style={isSingleRow && tw`max-w-3/5 px-2.5 py-0.5`}
        />
      )}
    </View>
  );
}
