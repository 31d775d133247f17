import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { applyToReviewItems, applyToReviewSummary, type OutboxEntry } from '@/domain/outbox';
import { applyToChapter, applyToDailyQuestion, applyToResults } from '@/domain/pendingResults';

import type { PracticeEntry, ReviewItem } from './generated';
import { queryKeys } from './queries';

/**
 * Screens overlay the outbox on cached responses. Writing the entries that leave the outbox into
 * those responses keeps the screens from reverting until the refetch.
 */
export function cacheSettledEntries(queryClient: QueryClient, entries: OutboxEntry[]): void {
  function updateCache<Data>(
    queryKey: QueryKey,
    applyEntries: (data: Data, entries: OutboxEntry[]) => Data,
  ): void {
    // A refetch in flight can predate the entries.
    void queryClient.cancelQueries({
      queryKey,
      predicate: ({ state }) => state.data !== undefined,
    });
    queryClient.setQueriesData<Data>({ queryKey }, (data) => data && applyEntries(data, entries));
  }

  updateCache(queryKeys.reviewSummary, applyToReviewSummary);
  updateCache<ReviewItem[]>(queryKeys.reviewItems, applyToReviewItems);
  updateCache(queryKeys.dailyQuestion, applyToDailyQuestion);
  updateCache<PracticeEntry[]>(queryKeys.practiceEntries, applyToResults);
  updateCache(queryKeys.chapterDetails, applyToChapter);
}
