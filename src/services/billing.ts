import type { BillingService } from './types';

export type BillingErrorReason = 'cancelled' | 'declined' | 'unavailable';

export class BillingError extends Error {
  override readonly name = 'BillingError';

  constructor(readonly reason: BillingErrorReason) {
    super(`The store request failed with reason "${reason}".`);
  }
}

const rejectAsUnavailable = (): Promise<never> => Promise.reject(new BillingError('unavailable'));

/** For a build that has no store adapter. */
export const unavailableBilling: BillingService = {
  getOffer: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  currentReceipt: rejectAsUnavailable,
};
