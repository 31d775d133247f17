import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Entitlement } from '@/api/generated';

interface EntitlementState {
  cache: { accountId: string; entitlement: Entitlement; fetchedAt: number } | null;
  /** The account with a purchase whose receipt has not reached the server. */
  unconfirmedPurchaseAccountId: string | null;
}

export const useEntitlementStore = create<EntitlementState>()(
  persist((): EntitlementState => ({ cache: null, unconfirmedPurchaseAccountId: null }), {
    name: 'entitlement',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function getCachedEntitlement(accountId: string): EntitlementState['cache'] {
  const { cache } = useEntitlementStore.getState();
  return cache?.accountId === accountId ? cache : null;
}

export function cacheEntitlement(accountId: string, entitlement: Entitlement): void {
  useEntitlementStore.setState({ cache: { accountId, entitlement, fetchedAt: Date.now() } });
}

export function clearCachedEntitlement(): void {
  useEntitlementStore.setState({ cache: null });
}

export function setUnconfirmedPurchase(accountId: string | null): void {
  useEntitlementStore.setState({ unconfirmedPurchaseAccountId: accountId });
}
