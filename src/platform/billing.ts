import type { Unsubscribe } from './unsubscribe';

export type Plan = 'monthly' | 'yearly';

export interface PlanOffer {
  plan: Plan;
  /** The billed price as the store formats it. */
  displayPrice: string;
  priceMicros: number;
  currencyCode: string;
  isTrialEligible: boolean;
}

/** `token` is Apple's signed transaction or Google's purchase token. */
export interface Receipt {
  store: 'apple' | 'google';
  token: string;
}

export type PurchaseResult = { outcome: 'purchased'; receipt: Receipt } | { outcome: 'pending' | 'cancelled' };

/** The app stores' own billing. Methods reject when the store fails. */
export interface Billing {
  getOffers(): Promise<PlanOffer[]>;
  /** `accountToken` is the UUID that binds the purchase to the purchaser. */
  purchase(plan: Plan, accountToken: string): Promise<PurchaseResult>;
  /** May prompt for store credentials, so it is called only from a tap. */
  restore(): Promise<Receipt[]>;
  /** Returns the receipts of the current entitlements without a prompt. */
  status(): Promise<Receipt[]>;
  /** Called after the server has stored `receipt`. */
  finishPurchase(receipt: Receipt): Promise<void>;
  /** Reports purchases that complete outside `purchase`: approvals and renewals. */
  onReceipt(handler: (receipt: Receipt) => void): Unsubscribe;
  openSubscriptionManagement(): Promise<void>;
}
