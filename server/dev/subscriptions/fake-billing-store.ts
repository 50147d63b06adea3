import { days } from '@nestjs/throttler';
import { z } from 'zod';
import { PLANS } from '../../src/households/household.types';
import { type BillingStore, InvalidReceiptError, type StorePurchase } from '../../src/subscriptions/billing-store';

const receiptSchema = z.object({
  purchaseId: z.string(),
  status: z.enum(['trial', 'active', 'lapsed']),
  plan: z.enum(PLANS),
});

const REMAINING_DAYS = { trial: 14, lapsed: -1, monthly: 30, yearly: 365 };

function parseReceipt(token: string): z.infer<typeof receiptSchema> {
  try {
    return receiptSchema.parse(JSON.parse(token));
  } catch (error) {
    throw new InvalidReceiptError('The token is not a fake receipt.', { cause: error });
  }
}

/** Believes the JSON receipts of the app's `FakeBilling`. It forgets purchases when the server restarts. */
export class FakeBillingStore implements BillingStore {
  private readonly purchases = new Map<string, StorePurchase>();

  async verifyReceipt(token: string): Promise<StorePurchase> {
    const receipt = parseReceipt(token);
    const remainingDays = REMAINING_DAYS[receipt.status === 'active' ? receipt.plan : receipt.status];
    const purchase = {
      ...receipt,
      expiresAt: new Date(Date.now() + days(remainingDays)),
      willRenew: receipt.status !== 'lapsed',
      accountToken: null,
    };
    this.purchases.set(purchase.purchaseId, purchase);
    return purchase;
  }

  async readPurchase(purchaseId: string): Promise<StorePurchase> {
    const purchase = this.purchases.get(purchaseId);
    if (!purchase) {
      throw new Error('The fake store has no record of the purchase.');
    }
    return purchase;
  }
}
