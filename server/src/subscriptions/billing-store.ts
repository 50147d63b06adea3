import type { Plan, SubscriptionStatus } from '../households/household.types';

export const STORE_NAMES = ['apple', 'google'] as const;
export type StoreName = (typeof STORE_NAMES)[number];

export const STORE_TIMEOUT_MS = 8_000;

/** A subscription as its store reports it now. */
export interface StorePurchase {
  /** Stays the same across renewals. */
  purchaseId: string;
  status: Exclude<SubscriptionStatus, 'none'>;
  plan: Plan;
  expiresAt: Date;
  willRenew: boolean;
  /** The id of the user who bought it, when the store has one. */
  accountToken: string | null;
  replacedPurchaseId?: string;
  /** Present while the store waits for an acknowledgement, without which it refunds the purchase. */
  acknowledge?: () => Promise<void>;
}

/** The receipt is forged, unknown to the store, unpaid, or for another app or product. */
export class InvalidReceiptError extends Error {}

/** Methods reject with `InvalidReceiptError`. Any other rejection means that the store gave no answer. */
export interface BillingStore {
  verifyReceipt(token: string): Promise<StorePurchase>;
  readPurchase(purchaseId: string): Promise<StorePurchase>;
}

/** A store without configuration is absent. */
export type BillingStores = Partial<Record<StoreName, BillingStore>>;

export const BILLING_STORES = Symbol('BillingStores');
