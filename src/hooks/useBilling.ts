import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { ApiError } from '@/api/errors';
import { submitReceipt, type Entitlement } from '@/api/generated';
import { queryKeys } from '@/api/queries';
import { refreshLockedContent } from '@/api/queryClient';
import { grantsAccess } from '@/domain/entitlement';
import { useServices } from '@/services/context';
import type { Offer } from '@/services/types';
import { cacheEntitlement, setUnconfirmedPurchase } from '@/store/entitlement';

import { useEntitlement } from './useEntitlement';
import { useSession } from './useSession';

const REFUSED_RECEIPT_STATUSES: (number | null)[] = [400, 409];

/** Resolves once the screens behind the Paywall have their unlocked data. */
export function useSubmitReceipt(): (receipt: string) => Promise<Entitlement> {
  const queryClient = useQueryClient();
  const { token, user } = useSession();
  return useMutation({
    mutationFn: async (receipt: string) =>
      (await submitReceipt({ body: { receipt }, auth: token })).data,
    onSuccess: async (entitlement) => {
      setUnconfirmedPurchase(null);
      cacheEntitlement(user.id, entitlement);
      await queryClient.cancelQueries({ queryKey: queryKeys.entitlement });
      await refreshLockedContent(queryClient);
      queryClient.setQueryData(queryKeys.entitlement, entitlement);
    },
    onError: (error) => {
      if (error instanceof ApiError && REFUSED_RECEIPT_STATUSES.includes(error.status)) {
        setUnconfirmedPurchase(null);
      }
    },
  }).mutateAsync;
}

/** The trial needs both an eligible store account and a Santaku account that has not used it. */
export function useOffer(): UseQueryResult<Offer> {
  const { billing } = useServices();
  const hasUsedTrial = useEntitlement().data?.trialUsed ?? false;
  return useQuery({
    queryKey: queryKeys.offer,
    queryFn: () => billing.getOffer(),
    select: (offer) => ({ ...offer, isTrialEligible: offer.isTrialEligible && !hasUsedTrial }),
    staleTime: 0,
  });
}

/** Fails with `BillingError` from the store or `ApiError` from the server. */
export function usePurchase(): UseMutationResult<Entitlement, Error, { withTrial: boolean }> {
  const { billing } = useServices();
  const accountId = useSession().user.id;
  const sendReceipt = useSubmitReceipt();
  return useMutation({
    mutationFn: async (options) => {
      const receipt = await billing.purchase(options);
      setUnconfirmedPurchase(accountId);
      return sendReceipt(receipt);
    },
  });
}

type RestoreOutcome = 'restored' | 'nothingToRestore';

export function useRestorePurchases(): UseMutationResult<RestoreOutcome, Error, void> {
  const { billing } = useServices();
  const sendReceipt = useSubmitReceipt();
  return useMutation({
    mutationFn: async () => {
      const receipt = await billing.restore();
      const isRestored = receipt !== null && grantsAccess(await sendReceipt(receipt));
      return isRestored ? 'restored' : 'nothingToRestore';
    },
  });
}
