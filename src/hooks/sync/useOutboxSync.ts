import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { queryKeys, reviewItemsQuery, reviewSummaryQuery } from '@/api/queries';
import { refetchQueries } from '@/api/queryClient';
import { applyToReviewItems, applyToReviewSummary, type OutboxEntry } from '@/domain/outbox';
import { usePendingEntries } from '@/hooks/useOutbox';
import { useSession } from '@/hooks/useSession';
import { scheduleOutboxFlushes } from '@/store/outboxScheduler';
import { useQuizSessionStore } from '@/store/quizSession';

/** Moves settled entries from the overlay into the cache, so that the UI does not flip back. */
function applyToReviewCache(queryClient: QueryClient, entries: OutboxEntry[]): void {
  void queryClient.cancelQueries({
    queryKey: queryKeys.review,
    predicate: (query) => query.state.data !== undefined,
  });
  queryClient.setQueryData(
    reviewSummaryQuery.queryKey,
    (summary) => summary && applyToReviewSummary(summary, entries),
  );
  queryClient.setQueryData(
    reviewItemsQuery.queryKey,
    (items) => items && applyToReviewItems(items, entries),
  );
}

/** Sends the outbox, and refetches progress once it is empty and no run is under way. */
export function useOutboxSync(): void {
  const session = useSession();
  const queryClient = useQueryClient();
  const needsRefetch = useRef(false);
  const isOutboxEmpty = usePendingEntries().length === 0;
  const hasUnansweredQuestions = useQuizSessionStore(
    ({ session: quiz }) => quiz !== null && quiz.run.answers.length < quiz.run.items.length,
  );

  useEffect(
    () =>
      scheduleOutboxFlushes(session, (entries) => {
        applyToReviewCache(queryClient, entries);
        needsRefetch.current = true;
      }),
    [session, queryClient],
  );

  useEffect(() => {
    if (needsRefetch.current && isOutboxEmpty && !hasUnansweredQuestions) {
      needsRefetch.current = false;
      void refetchQueries(queryClient, queryKeys.study);
    }
  });
}
