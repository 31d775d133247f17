import { useState } from 'react';

import { grantsAccess } from '@/domain/entitlement';
import { usePurchase, useRestorePurchases } from '@/hooks/useBilling';

import { getPurchaseProblem, type PurchaseProblem } from './purchaseProblem';

export interface Checkout {
  pendingAction: 'purchase' | 'restore' | null;
  /** Why the latest action did not unlock. */
  problem: PurchaseProblem | null;
  purchase: (withTrial: boolean) => void;
  restore: () => void;
}

/** `onUnlocked` is not called after the component has unmounted. */
export function useCheckout(onUnlocked: () => void): Checkout {
  const purchaseMutation = usePurchase();
  const restoreMutation = useRestorePurchases();
  const [problem, setProblem] = useState<PurchaseProblem | null>(null);
  const onError = (error: Error): void => setProblem(getPurchaseProblem(error));

  function purchase(withTrial: boolean): void {
    setProblem(null);
    purchaseMutation.mutate(
      { withTrial },
      {
        onSuccess: (entitlement) =>
          grantsAccess(entitlement) ? onUnlocked() : setProblem('invalidReceipt'),
        onError,
      },
    );
  }

  function restore(): void {
    setProblem(null);
    restoreMutation.mutate(undefined, {
      onSuccess: (outcome) => (outcome === 'restored' ? onUnlocked() : setProblem(outcome)),
      onError,
    });
  }

  function getPendingAction(): Checkout['pendingAction'] {
    if (purchaseMutation.isPending) return 'purchase';
    return restoreMutation.isPending ? 'restore' : null;
  }

  return { pendingAction: getPendingAction(), problem, purchase, restore };
}
