import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import type { ReviewItem, ReviewSummaryItem } from '@/api/generated';
import { reviewItemsQuery, reviewSummaryQuery } from '@/api/queries';
import { applyToReviewItems, applyToReviewSummary, type ReviewReason } from '@/domain/outbox';
import { useReviewDeletionStore } from '@/store/reviewDeletion';

import { usePendingEntries } from './useOutbox';

/** Needs an entitlement. Includes the outbox's pending removals. */
export function useReviewItems(): UseQueryResult<ReviewItem[]> {
  const entries = usePendingEntries();
  const select = useCallback(
    (items: ReviewItem[]) => applyToReviewItems(items, entries),
    [entries],
  );
  return useQuery({ ...reviewItemsQuery, select });
}

/** Includes the outbox's pending changes, which are the only items until the summary loads. */
export function useReviewSummary(): ReviewSummaryItem[] {
  const entries = usePendingEntries();
  const { data: summary } = useQuery({ ...reviewSummaryQuery, refetchOnMount: false });
  return useMemo(() => applyToReviewSummary(summary ?? [], entries), [summary, entries]);
}

/** Excludes a deleted item that Undo can still restore. */
export function useReviewCount(): number {
  const deletedId = useReviewDeletionStore((state) => state.stagedQuestionId);
  return useReviewSummary().filter(({ questionId }) => questionId !== deletedId).length;
}

/** Null when the question is not stored. */
export function useReviewReason(questionId: string): ReviewReason | null {
  return useReviewSummary().find((item) => item.questionId === questionId)?.reason ?? null;
}
