import { MutationCache, QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';

import { isForbidden } from './errors';
import { queryKeys } from './queries';

const STALE_TIME_MS = 60_000;

export function createQueryClient(): QueryClient {
  function refreshEntitlementIfForbidden(error: unknown): void {
    if (isForbidden(error)) {
      void queryClient.invalidateQueries({ queryKey: queryKeys.entitlement });
    }
  }

  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: refreshEntitlementIfForbidden }),
    mutationCache: new MutationCache({ onError: refreshEntitlementIfForbidden }),
    defaultOptions: {
      // networkMode "always": an offline request fails visibly instead of pausing.
      // gcTime: the cache is bounded by the question bank and is dropped with the session.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        refetchOnWindowFocus: 'always',
        refetchOnReconnect: true,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return queryClient;
}

/** Cancels first, because invalidation alone lets a first load that predates the write finish. */
export async function refetchQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Refetches every response that contains a lock or depends on one. */
export async function refreshLockedContent(queryClient: QueryClient): Promise<void> {
  // A closed screen would otherwise reopen with its earlier 403.
  queryClient.removeQueries({
    type: 'inactive',
    predicate: ({ state }) => isForbidden(state.error),
  });
  await Promise.all([
    refetchQueries(queryClient, queryKeys.study),
    queryClient.invalidateQueries({ queryKey: queryKeys.questions }),
  ]);
}
