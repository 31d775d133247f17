import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { queryKeys } from '@/api/queries';
import { refetchQueries } from '@/api/queryClient';
import { cacheSettledEntries } from '@/api/settledEntries';
import { usePendingEntries } from '@/hooks/useOutbox';
import { useSession } from '@/hooks/useSession';
import { scheduleOutboxFlushes } from '@/store/outboxScheduler';
import { useQuizSessionStore } from '@/store/quizSession';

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
        cacheSettledEntries(queryClient, entries);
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
