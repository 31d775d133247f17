import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { ReviewItem } from '@/api/generated';
import { getSpokenSentence, SentenceText } from '@/components/question/SentenceText';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { isDue } from '@/domain/reviewList';
import { useTranslation, type Translate } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

const REASON_CHIPS = {
  wrong: { tone: 'danger', icon: 'close' },
  lucky: { tone: 'warning', icon: 'dice' },
} as const;

interface ReviewRowProps {
  item: ReviewItem;
  onSolve: () => void;
  onDelete: () => void;
}

function describeDueDate(item: ReviewItem, t: Translate): string {
  if (isDue(item)) return t('review.dueToday');
  const count = item.dueInDays;
  return count === 1 ? t('review.dueTomorrow') : t('review.dueInDays', { count });
}

export function ReviewRow({ item, onSolve, onDelete }: ReviewRowProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const swipeable = useRef<SwipeableMethods>(null);
  const isSwiped = useRef(false);
  const spokenSentence = getSpokenSentence(item.question.sentence);
  const reasonText = t(`review.reasons.${item.reason}`);
  const dueText = describeDueDate(item, t);

  // FlashList recycles the row for another item, which must not inherit an open swipe.
  useLayoutEffect(() => {
    swipeable.current?.reset();
    isSwiped.current = false;
  }, [item.questionId]);

  function solveUnlessSwiped(): void {
    if (!isSwiped.current) onSolve();
  }

  const renderDeleteAction = (): ReactElement => (
    <Touchable
      aria-label={`${t('review.delete')}: ${spokenSentence}`}
      onPress={onDelete}
      style={tw`w-20 items-center justify-center gap-0.5 bg-danger`}
    >
      <Icon name="trash" color="onDanger" />
      <AppText variant="caption" weight="bold" color="onDanger" maxFontSizeMultiplier={1.5}>
        {t('review.delete')}
      </AppText>
    </Touchable>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
      onSwipeableClose={() => (isSwiped.current = false)}
      renderRightActions={renderDeleteAction}
      childrenContainerStyle={tw`bg-surface`}
    >
      <Touchable
        aria-label={`${spokenSentence} ${reasonText}, ${dueText}`}
        accessibilityActions={[{ name: 'delete', label: t('review.delete') }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' && onDelete()
        }
        onPress={solveUnlessSwiped}
        style={tw`px-4 py-2.5`}
      >
        <View aria-hidden style={tw`gap-1.5`}>
          <SentenceText sentence={item.question.sentence} variant="body" />
          <View style={tw`flex-row flex-wrap items-center justify-between gap-x-2`}>
            <Chip {...REASON_CHIPS[item.reason]} label={reasonText} style={tw`pl-2`} />
            <AppText
              variant="caption"
              weight={isDue(item) ? 'bold' : 'regular'}
              color={isDue(item) ? 'primaryText' : 'textSecondary'}
            >
              {dueText}
            </AppText>
          </View>
        </View>
      </Touchable>
    </ReanimatedSwipeable>
  );
}
