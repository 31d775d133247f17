import { ApiError } from '@/api/errors';
import { BillingError, type BillingErrorReason } from '@/services/billing';

export type PurchaseProblem =
  | BillingErrorReason
  | 'receiptInUse'
  | 'trialAlreadyUsed'
  | 'invalidReceipt'
  | 'unconfirmed'
  | 'nothingToRestore';

/** Classifies the failure of a purchase or a restore. */
export function getPurchaseProblem(error: Error): PurchaseProblem {
  if (error instanceof BillingError) return error.reason;
  if (!(error instanceof ApiError)) return 'unavailable';
  switch (error.code) {
    case 'receipt_in_use':
      return 'receiptInUse';
    case 'trial_already_used':
      return 'trialAlreadyUsed';
    case 'invalid_receipt':
      return 'invalidReceipt';
    default:
      // The store has issued a receipt that the server has neither accepted nor refused.
      return 'unconfirmed';
  }
}
