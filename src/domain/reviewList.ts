import type { Chapter, ReviewItem } from '@/api/generated';

const DAILY_GROUP_ID = 'daily';

export interface ReviewGroupRow {
  type: 'group';
  key: string;
  /** Null for the group of daily questions. */
  chapter: Chapter | null;
  items: ReviewItem[];
}

interface ReviewItemRow {
  type: 'item';
  key: string;
  item: ReviewItem;
  isFirst: boolean;
  isLast: boolean;
}

export function isDue({ dueInDays }: ReviewItem): boolean {
  return dueInDays === 0;
}

export function sortByDueDate(items: readonly ReviewItem[]): ReviewItem[] {
  return [...items].sort((first, second) => first.dueInDays - second.dueInDays);
}

function getGroupId({ question }: ReviewItem): string | null {
  return question.kind === 'daily' ? DAILY_GROUP_ID : question.chapterId;
}

/** Groups `items` in the order of `chapters`, with daily questions last, and due items first. */
export function buildReviewRows(
  items: readonly ReviewItem[],
  chapters: readonly Chapter[],
): (ReviewGroupRow | ReviewItemRow)[] {
  return [...chapters, null].flatMap((chapter) => {
    const groupId = chapter?.id ?? DAILY_GROUP_ID;
    const groupItems = sortByDueDate(items.filter((item) => getGroupId(item) === groupId));
    if (groupItems.length === 0) return [];
    const itemRows = groupItems.map<ReviewItemRow>((item, index) => ({
      type: 'item',
      key: `item-${item.questionId}`,
      item,
      isFirst: index === 0,
      isLast: index === groupItems.length - 1,
    }));
    return [{ type: 'group', key: `group-${groupId}`, chapter, items: groupItems }, ...itemRows];
  });
}
