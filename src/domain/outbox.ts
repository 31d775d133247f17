import type { Attempt, ReviewSummaryItem } from '@/api/generated';

export type ReviewReason = ReviewSummaryItem['reason'];

export interface AttemptEntry {
  id: string;
  type: 'attempt';
  attempt: Omit<Attempt, 'id'>;
  /** Predicts the review item that the server adds. It is not uploaded. */
  isCorrect: boolean;
}

export interface ReviewEntry {
  id: string;
  type: 'review';
  questionId: string;
  /** Null removes the item. */
  reason: ReviewReason | null;
}

export type OutboxEntry = AttemptEntry | ReviewEntry;

type ReviewChange = Pick<ReviewEntry, 'questionId' | 'reason'>;

function toReviewChanges(entry: OutboxEntry): ReviewChange[] {
  if (entry.type === 'review') {
    return [entry];
  }
  return entry.isCorrect ? [] : [{ questionId: entry.attempt.questionId, reason: 'wrong' }];
}

/** Returns the review summary as it will be once the server has stored `entries`. */
export function applyToReviewSummary(
  summary: readonly ReviewSummaryItem[],
  entries: readonly OutboxEntry[],
): ReviewSummaryItem[] {
  const reasons = new Map(summary.map((item) => [item.questionId, item.reason]));
  for (const { questionId, reason } of entries.flatMap(toReviewChanges)) {
    if (reason === null) {
      reasons.delete(questionId);
    } else if (reasons.get(questionId) !== 'wrong') {
      reasons.set(questionId, reason);
    }
  }
  return Array.from(reasons, ([questionId, reason]) => ({ questionId, reason }));
}

/** Applies removals and reason changes. An addition needs its question, so it awaits a refetch. */
export function applyToReviewItems<Item extends ReviewSummaryItem>(
  items: readonly Item[],
  entries: readonly OutboxEntry[],
): Item[] {
  const reasons = new Map(
    applyToReviewSummary(items, entries).map((item) => [item.questionId, item.reason]),
  );
  return items.flatMap((item) => {
    const reason = reasons.get(item.questionId);
    return reason ? [{ ...item, reason }] : [];
  });
}

/** Returns the attempts before the first review change, so that a batch never overtakes one. */
export function takeLeadingAttempts(
  entries: readonly OutboxEntry[],
  maxCount: number,
): AttemptEntry[] {
  const attempts: AttemptEntry[] = [];
  for (const entry of entries.slice(0, maxCount)) {
    if (entry.type !== 'attempt') {
      break;
    }
    attempts.push(entry);
  }
  return attempts;
}
