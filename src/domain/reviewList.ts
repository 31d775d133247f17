import type { Chapter, ReviewItem } from '@/api/generated';

export interface ReviewGroupRow {
  type: 'group';
  key: string;
  /** Null for the group of daily questions. */
  chapter: Chapter | null;
  items: ReviewItem[];
}

export interface ReviewItemRow {
  type: 'item';
  key: string;
  item: ReviewItem;
  isFirst: boolean;
  isLast: boolean;
}

export function isDue({ dueInDays }: ReviewItem): boolean {
  return dueInDays === 0;
}

/** Ties sort by id, so that an item restored by Undo returns to its former index. */
export function sortByDueDate(items: readonly ReviewItem[]): ReviewItem[] {
  const getSortKey = ({ dueDate, questionId }: ReviewItem): string => dueDate + questionId;
  return [...items].sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}

/** Groups `items` in the order of `chapters`, with daily questions last, and due items first. */
export function buildReviewRows(
  items: readonly ReviewItem[],
  chapters: readonly Chapter[],
): (ReviewGroupRow | ReviewItemRow)[] {
  return [...chapters, null].flatMap((chapter) => {
    const chapterId = chapter?.id ?? null;
    const groupItems = sortByDueDate(
      items.filter(
        ({ question }) => (question.kind === 'daily' ? null : question.chapterId) === chapterId,
      ),
    );
    if (groupItems.length === 0) return [];
    const itemRows = groupItems.map<ReviewItemRow>((item, index) => ({
      type: 'item',
      key: `item-${item.questionId}`,
      item,
      isFirst: index === 0,
      isLast: index === groupItems.length - 1,
    }));
    return [{ type: 'group', key: `group-${chapterId}`, chapter, items: groupItems }, ...itemRows];
  });
}
