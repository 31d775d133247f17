import AsyncStorage from '@react-native-async-storage/async-storage';
import { subYears } from 'date-fns';
import { randomUUID } from 'expo-crypto';

import { BillingError } from '@/services/billing';
import type { BillingService } from '@/services/types';

export const STORE_BEHAVIORS = ['succeed', 'cancel', 'decline', 'slow', 'unavailable'] as const;
export type StoreBehavior = (typeof STORE_BEHAVIORS)[number];

const PRICE = '¥480';
const SLOW_STORE_DELAY_MS = 5_000;
const RECEIPT_KEY = 'dev.receipt';

/** The format that the dev server's receipt verifier reads. */
export interface FakeReceipt {
  transactionId: string;
  startedAt: string;
  withTrial: boolean;
  autoRenew: boolean;
}

/** One store account, whose receipt survives a reload. */
export class FakeBilling implements BillingService {
  behavior: StoreBehavior = 'succeed';

  async getOffer(): ReturnType<BillingService['getOffer']> {
    await this.connect();
    return { price: PRICE, isTrialEligible: (await this.currentReceipt()) === null };
  }

  async purchase({ withTrial }: { withTrial: boolean }): Promise<string> {
    const { isTrialEligible } = await this.getOffer();
    if (this.behavior === 'cancel' || this.behavior === 'decline') {
      throw new BillingError(this.behavior === 'cancel' ? 'cancelled' : 'declined');
    }
    return this.saveReceipt({
      transactionId: randomUUID(),
      startedAt: new Date().toISOString(),
      withTrial: withTrial && isTrialEligible,
      autoRenew: true,
    });
  }

  async restore(): Promise<string | null> {
    await this.connect();
    return this.currentReceipt();
  }

  currentReceipt(): Promise<string | null> {
    return AsyncStorage.getItem(RECEIPT_KEY);
  }

  cancelRenewal(): Promise<void> {
    return this.updateReceipt({ autoRenew: false });
  }

  expireSubscription(): Promise<void> {
    const startedAt = subYears(new Date(), 1).toISOString();
    return this.updateReceipt({ autoRenew: false, startedAt });
  }

  resetStoreAccount(): Promise<void> {
    return AsyncStorage.removeItem(RECEIPT_KEY);
  }

  /** The server learns of `changes` with the next Restore. */
  private async updateReceipt(changes: Partial<FakeReceipt>): Promise<void> {
    const receipt = await this.currentReceipt();
    if (receipt === null) throw new Error('The store account has no purchase.');
    await this.saveReceipt({ ...(JSON.parse(receipt) as FakeReceipt), ...changes });
  }

  private async saveReceipt(receipt: FakeReceipt): Promise<string> {
    const json = JSON.stringify(receipt);
    await AsyncStorage.setItem(RECEIPT_KEY, json);
    return json;
  }

  private async connect(): Promise<void> {
    if (this.behavior === 'unavailable') {
      throw new BillingError('unavailable');
    }
    if (this.behavior === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, SLOW_STORE_DELAY_MS));
    }
  }
}
