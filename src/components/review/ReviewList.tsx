import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Chapter, ReviewItem } from '@/api/generated';
import { ReviewGroupHeader } from '@/components/review/ReviewGroupHeader';
import { ReviewHero } from '@/components/review/ReviewHero';
import { ReviewRow } from '@/components/review/ReviewRow';
import { StudyList } from '@/components/study/StudyList';
import { LargeTitle } from '@/components/ui/LargeTitle';
import { ListCell } from '@/components/ui/ListCell';
import { buildReviewRows, isDue, sortByDueDate } from '@/domain/reviewList';
import { shuffle } from '@/domain/shuffle';
import { useStartQuiz } from '@/hooks/useStartQuiz';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';
import { stageReviewDeletion } from '@/store/reviewDeletion';

interface ReviewListProps {
  items: ReviewItem[];
  chapters: Chapter[];
}

/** Memoized, because its parent re-renders under the quiz whenever an answer enters the outbox. */
export const ReviewList = memo(function ReviewList({
  items,
  chapters,
}: ReviewListProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const startQuiz = useStartQuiz();
  const title = t('study.tabs.Review');

  function solveItems(selectedItems: ReviewItem[]): void {
    startQuiz(
      selectedItems.map(({ question }) => question),
      { type: 'review' },
    );
  }

  return (
    <StudyList
      collapsedTitle={title}
      data={buildReviewRows(items, chapters)}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item: row }) =>
        row.type === 'group' ? (
          <ReviewGroupHeader group={row} onSolve={() => solveItems(row.items)} />
        ) : (
          <ListCell isFirst={row.isFirst} isLast={row.isLast}>
            <ReviewRow
              item={row.item}
              onSolve={() => solveItems([row.item])}
              onDelete={() => stageReviewDeletion(row.item.questionId)}
            />
          </ListCell>
        )
      }
      ListHeaderComponent={
        <View style={tw`gap-3`}>
          <LargeTitle title={title} />
          <ReviewHero
            dueCount={items.filter(isDue).length}
            storedCount={items.length}
            onSolveAll={() => solveItems(sortByDueDate(items))}
            onRandom={() => solveItems(shuffle(items))}
          />
        </View>
      }
    />
  );
});
