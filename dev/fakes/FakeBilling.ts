import type { Billing, Plan, PlanOffer, PurchaseResult, Receipt } from '../../src/platform/billing';
import type { SecureStorage } from '../../src/platform/storage';
import type { SubscriptionStatus } from '../../src/services/generated';
import { Emitter } from './Emitter';

export type FakeStoreBehavior = 'succeeds' | 'pending' | 'cancelled' | 'fails' | 'unreachable';

const PRICES = [
  { plan: 'monthly', displayPrice: '$5.99', priceMicros: 5_990_000 },
  { plan: 'yearly', displayPrice: '$49.99', priceMicros: 49_990_000 },
] as const;

/** A store whose receipts only the development server accepts. Each Punnet account has one purchase in it. */
export class FakeBilling implements Billing {
  behavior: FakeStoreBehavior = 'succeeds';
  /** What Restore finds. Any status but `none` means that the trial is used. */
  subscriptionStatus: SubscriptionStatus = 'none';
  readonly finishedReceipts: Receipt[] = [];

  private plan: Plan = 'yearly';
  private readonly receipts = new Emitter<Receipt>();
  readonly onReceipt = this.receipts.subscribe;

  constructor(
    private readonly secureStorage: SecureStorage,
    readonly openSubscriptionManagement: Billing['openSubscriptionManagement'],
  ) {}

  async getOffers(): Promise<PlanOffer[]> {
    this.assertReachable();
    return PRICES.map(price => ({
      ...price,
      currencyCode: 'USD',
      isTrialEligible: this.subscriptionStatus === 'none',
    }));
  }

  async purchase(plan: Plan): Promise<PurchaseResult> {
    this.assertReachable();
    if (this.behavior === 'fails') throw new Error('The fake store declined the purchase.');
    if (this.behavior === 'pending' || this.behavior === 'cancelled') return { outcome: this.behavior };
    this.plan = plan;
    this.subscriptionStatus = this.subscriptionStatus === 'none' ? 'trial' : 'active';
    return { outcome: 'purchased', receipt: await this.createReceipt() };
  }

  async restore(): Promise<Receipt[]> {
    this.assertReachable();
    return this.subscriptionStatus === 'none' ? [] : [await this.createReceipt()];
  }

  /** Like a newly installed phone, it knows no entitlement until Restore. */
  async status(): Promise<Receipt[]> {
    return [];
  }

  async finishPurchase(receipt: Receipt): Promise<void> {
    this.finishedReceipts.push(receipt);
  }

  /** Reports `subscriptionStatus` as the store reports an approval, a renewal or an expiry. */
  async sendUpdate(): Promise<void> {
    if (this.subscriptionStatus !== 'none') this.receipts.emit(await this.createReceipt());
  }

  private assertReachable(): void {
    if (this.behavior === 'unreachable') throw new Error('The fake store is unreachable.');
  }

  private async createReceipt(): Promise<Receipt> {
    const purchaseId = JSON.parse((await this.secureStorage.readSecret()) ?? '{}').account?.id;
    return { store: 'google', token: JSON.stringify({ purchaseId, status: this.subscriptionStatus, plan: this.plan }) };
  }
}
