import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { queryKeys } from '@/api/queries';
import { cacheSettledEntries } from '@/api/settledEntries';
import { flushOutbox } from '@/store/outboxFlush';

import { useSession } from './useSession';

/**
 * Sends the outbox and then refetches the study data on screen. Unlike a background refetch, it
 * reports a failure.
 */
export function useRefresh(): UseMutationResult<void, Error, void> {
  const session = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => {
      void queryClient.invalidateQueries({ queryKey: queryKeys.entitlement });
      await flushOutbox(session, (entries) => cacheSettledEntries(queryClient, entries));
      await queryClient.invalidateQueries({ queryKey: queryKeys.study }, { throwOnError: true });
    },
  });
}
