import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { refreshLockedContent } from '@/api/queryClient';
import { useSubmitReceipt } from '@/hooks/useBilling';
import { useEntitlement, useHasAccess } from '@/hooks/useEntitlement';
import { useSession } from '@/hooks/useSession';
import { useServices } from '@/services/context';
import { useEntitlementStore } from '@/store/entitlement';

function useRefreshOnAccessChange(): void {
  const queryClient = useQueryClient();
  const hasAccess = useHasAccess();
  const previousAccess = useRef(hasAccess);

  useEffect(() => {
    if (previousAccess.current !== undefined && previousAccess.current !== hasAccess) {
      void refreshLockedContent(queryClient);
    }
    previousAccess.current = hasAccess;
  }, [hasAccess, queryClient]);
}

/** Resends the receipt of a purchase that the store charged but the server never heard of. */
function useReceiptRecovery(): void {
  const { billing } = useServices();
  const accountId = useSession().user.id;
  const submitReceipt = useSubmitReceipt();
  const { dataUpdatedAt } = useEntitlement();
  const { mutate: recoverReceipt } = useMutation({
    mutationFn: async () => {
      const receipt = await billing.currentReceipt();
      if (receipt !== null) {
        await submitReceipt(receipt);
      }
    },
  });

  useEffect(() => {
    if (useEntitlementStore.getState().unconfirmedPurchaseAccountId === accountId) {
      recoverReceipt();
    }
  }, [accountId, dataUpdatedAt, recoverReceipt]);
}

export function useEntitlementSync(): void {
  const { refetch } = useEntitlement();
  // A launch is a foreground event: the cached entitlement is shown while it is refreshed.
  useEffect(() => {
    void refetch({ cancelRefetch: false });
  }, [refetch]);

  useRefreshOnAccessChange();
  useReceiptRecovery();
}
