import { useQuery, type Query, type UseQueryResult } from '@tanstack/react-query';

import { getEntitlement, type Entitlement } from '@/api/generated';
import { queryKeys } from '@/api/queries';
import { getCacheDurationMs, grantsAccess } from '@/domain/entitlement';
import { cacheEntitlement, getCachedEntitlement } from '@/store/entitlement';

import { useSession } from './useSession';

type EntitlementQuery = Query<Entitlement, Error, Entitlement, typeof queryKeys.entitlement>;

function getStaleTime({ state }: EntitlementQuery): number {
  return state.data ? getCacheDurationMs(state.data, state.dataUpdatedAt) : 0;
}

export function useEntitlement(): UseQueryResult<Entitlement> {
  const accountId = useSession().user.id;
  return useQuery({
    queryKey: queryKeys.entitlement,
    queryFn: async () => {
      const { data: entitlement } = await getEntitlement();
      cacheEntitlement(accountId, entitlement);
      return entitlement;
    },
    initialData: () => getCachedEntitlement(accountId)?.entitlement,
    initialDataUpdatedAt: () => getCachedEntitlement(accountId)?.fetchedAt,
    staleTime: getStaleTime,
    refetchInterval: getStaleTime,
  });
}

/** Undefined until the entitlement is known. */
export function useHasAccess(): boolean | undefined {
  const { data: entitlement } = useEntitlement();
  return entitlement && grantsAccess(entitlement);
}
