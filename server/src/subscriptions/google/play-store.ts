import { z } from 'zod';
import { PLANS } from '../../households/household.types';
import { type BillingStore, InvalidReceiptError, STORE_TIMEOUT_MS, type StorePurchase } from '../billing-store';
import { fetchAccessToken, type ServiceAccount } from './service-account';

export const PLAY_API_URL = 'https://androidpublisher.googleapis.com';

const PRODUCT_ID = 'household';
const PURCHASE_TOKEN_PATTERN = /^\w[\w.-]{0,1023}$/;
// Google's responses to a malformed, unknown, other-app or long-expired purchase token.
const INVALID_TOKEN_STATUS_CODES = [400, 404, 410];

const lineItemSchema = z.object({
  productId: z.string(),
  expiryTime: z.coerce.date().optional(),
  autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
  offerDetails: z.object({ basePlanId: z.string() }).optional(),
  offerPhase: z.object({ freeTrial: z.object({}).optional() }).optional(),
});

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional(),
  lineItems: z.array(lineItemSchema),
});

export interface PlayStoreOptions {
  packageName: string;
  serviceAccount: ServiceAccount;
  apiUrl: string;
}

function isGranted(subscriptionState: string, expiresAt: Date): boolean {
  switch (subscriptionState) {
    case 'SUBSCRIPTION_STATE_ACTIVE':
    case 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD':
      return true;
    case 'SUBSCRIPTION_STATE_CANCELED':
      return expiresAt > new Date();
    default:
      return false;
  }
}

/** Reads subscriptions from the Google Play Developer API. A purchase id is the purchase token. */
export class PlayStore implements BillingStore {
  constructor(private readonly options: PlayStoreOptions) {}

  async verifyReceipt(purchaseToken: string): Promise<StorePurchase> {
    if (!PURCHASE_TOKEN_PATTERN.test(purchaseToken)) {
      throw new InvalidReceiptError('The purchase token is malformed.');
    }
    return this.readPurchase(purchaseToken);
  }

  async readPurchase(purchaseToken: string): Promise<StorePurchase> {
    const response = await this.sendRequest('GET', `subscriptionsv2/tokens/${purchaseToken}`);
    const subscription = subscriptionSchema.parse(await response.json());
    // A line item has no expiry time until it is paid.
    const lineItem = subscription.lineItems.find(item => item.productId === PRODUCT_ID && item.expiryTime);
    const plan = PLANS.find(candidate => candidate === lineItem?.offerDetails?.basePlanId);
    if (!lineItem?.expiryTime || !plan) {
      throw new InvalidReceiptError(`The purchase has no paid base plan of the product "${PRODUCT_ID}".`);
    }

    const grantedStatus = lineItem.offerPhase?.freeTrial ? 'trial' : 'active';
    const status = isGranted(subscription.subscriptionState, lineItem.expiryTime) ? grantedStatus : 'lapsed';
    const needsAcknowledgement =
      status !== 'lapsed' && subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
    return {
      purchaseId: purchaseToken,
      status,
      plan,
      expiresAt: lineItem.expiryTime,
      willRenew: lineItem.autoRenewingPlan?.autoRenewEnabled ?? false,
      accountToken: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
      replacedPurchaseId: subscription.linkedPurchaseToken,
      acknowledge: needsAcknowledgement ? () => this.acknowledgePurchase(purchaseToken) : undefined,
    };
  }

  private async acknowledgePurchase(purchaseToken: string): Promise<void> {
    await this.sendRequest('POST', `subscriptions/${PRODUCT_ID}/tokens/${purchaseToken}:acknowledge`, '{}');
  }

  private async sendRequest(method: string, path: string, body?: string): Promise<Response> {
    const { apiUrl, packageName, serviceAccount } = this.options;
    const response = await fetch(`${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases/${path}`, {
      method,
      body,
      headers: {
        authorization: `Bearer ${await fetchAccessToken(serviceAccount)}`,
        'content-type': 'application/json',
      },
      signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
    });
    if (INVALID_TOKEN_STATUS_CODES.includes(response.status)) {
      throw new InvalidReceiptError(`Google Play refused the purchase token with status ${response.status}.`);
    }
    if (!response.ok) {
      throw new Error(`Google Play responded with status ${response.status}.`);
    }
    return response;
  }
}
