import { Platform } from 'react-native';
import type { Billing, Plan, Receipt } from '../billing';
import StoreBilling from './specs/NativeStoreBilling';

const PLANS: Plan[] = ['monthly', 'yearly'];

function createReceipt(token: string): Receipt {
  return { store: Platform.OS === 'ios' ? 'apple' : 'google', token };
}

export const billing: Billing = {
  async getOffers() {
    const storeOffers = await StoreBilling.getOffers();
    return PLANS.flatMap(plan => {
      const planOffers = storeOffers.filter(offer => offer.plan === plan);
      // Play lists a plan once for its base price and once for each offer that the account is eligible for.
      const offer = planOffers.find(({ isTrialEligible }) => isTrialEligible) ?? planOffers[0];
      return offer ? [{ ...offer, plan }] : [];
    });
  },

  async purchase(plan, accountToken) {
    const { outcome, token } = await StoreBilling.purchase(plan, accountToken);
    if (token) return { outcome: 'purchased', receipt: createReceipt(token) };
    return { outcome: outcome === 'pending' ? 'pending' : 'cancelled' };
  },

  async restore() {
    await StoreBilling.syncPurchases();
    return billing.status();
  },

  status: async () => (await StoreBilling.getEntitlementTokens()).map(createReceipt),

  finishPurchase: ({ token }) => StoreBilling.finishPurchase(token),

  onReceipt(handler) {
    const subscription = StoreBilling.onPurchaseUpdated(token => handler(createReceipt(token)));
    StoreBilling.observePurchases();
    return () => subscription.remove();
  },

  openSubscriptionManagement: () => StoreBilling.openSubscriptionManagement(),
};
