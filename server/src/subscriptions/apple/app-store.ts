import type { KeyObject, X509Certificate } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { PLANS } from '../../households/household.types';
import { type BillingStore, InvalidReceiptError, STORE_TIMEOUT_MS, type StorePurchase } from '../billing-store';
import { verifySignedPayload } from './verify-signed-payload';

// App Review buys in Sandbox against the production server.
const environmentSchema = z.enum(['Production', 'Sandbox']);
type AppStoreEnvironment = z.infer<typeof environmentSchema>;

export const APP_STORE_API_URLS: Record<AppStoreEnvironment, string> = {
  Production: 'https://api.storekit.apple.com',
  Sandbox: 'https://api.storekit-sandbox.apple.com',
};

const ACTIVE_STATUS = 1;
const GRACE_PERIOD_STATUS = 4;
const AUTO_RENEW_ON = 1;

const transactionSchema = z.object({
  originalTransactionId: z.string().regex(/^\d+$/),
  bundleId: z.string(),
  productId: z.string(),
  environment: environmentSchema,
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
  offerDiscountType: z.string().optional(),
  appAccountToken: z.string().optional(),
});

const renewalSchema = z.object({ autoRenewStatus: z.number(), gracePeriodExpiresDate: z.number().optional() });

const statusSchema = z.object({
  originalTransactionId: z.string(),
  status: z.number(),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});

const statusResponseSchema = z.object({ data: z.array(z.object({ lastTransactions: z.array(statusSchema) })) });

export interface AppStoreOptions {
  bundleId: string;
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
  rootCertificate: X509Certificate;
  apiUrls: Record<AppStoreEnvironment, string>;
}

/** Reads subscriptions from the App Store Server API. A purchase id is `environment:originalTransactionId`. */
export class AppStore implements BillingStore {
  constructor(private readonly options: AppStoreOptions) {}

  /** A signed transaction still verifies after a refund, so it only identifies the purchase to read. */
  async verifyReceipt(signedTransaction: string): Promise<StorePurchase> {
    const { environment, originalTransactionId } = await this.verifyTransaction(signedTransaction);
    return this.readPurchase(`${environment}:${originalTransactionId}`);
  }

  async readPurchase(purchaseId: string): Promise<StorePurchase> {
    const { status, signedTransactionInfo, signedRenewalInfo } = await this.fetchStatus(purchaseId);
    const transaction = await this.verifyTransaction(signedTransactionInfo);
    const renewal = renewalSchema.parse(await verifySignedPayload(signedRenewalInfo, this.options.rootCertificate));

    const isGranted = [ACTIVE_STATUS, GRACE_PERIOD_STATUS].includes(status) && transaction.revocationDate === undefined;
    const grantedStatus = transaction.offerDiscountType === 'FREE_TRIAL' ? 'trial' : 'active';
    const gracePeriodEnd = status === GRACE_PERIOD_STATUS ? renewal.gracePeriodExpiresDate : undefined;
    return {
      purchaseId,
      status: isGranted ? grantedStatus : 'lapsed',
      plan: transaction.plan,
      expiresAt: new Date(gracePeriodEnd ?? transaction.expiresDate),
      willRenew: renewal.autoRenewStatus === AUTO_RENEW_ON,
      accountToken: transaction.appAccountToken?.toLowerCase() ?? null,
    };
  }

  private async verifyTransaction(jws: string) {
    const { bundleId, rootCertificate } = this.options;
    const { data: transaction } = transactionSchema.safeParse(await verifySignedPayload(jws, rootCertificate));
    const plan = PLANS.find(candidate => transaction?.productId === `app.punnet.${candidate}`);
    if (transaction?.bundleId !== bundleId || !plan) {
      throw new InvalidReceiptError(`The transaction is not a Production or Sandbox subscription of ${bundleId}.`);
    }
    return { ...transaction, plan };
  }

  private async fetchStatus(purchaseId: string): Promise<z.infer<typeof statusSchema>> {
    const [environment, transactionId] = purchaseId.split(':');
    const apiUrl = this.options.apiUrls[environmentSchema.parse(environment)];
    const response = await fetch(`${apiUrl}/inApps/v1/subscriptions/${transactionId}`, {
      headers: { authorization: `Bearer ${await this.createApiToken()}` },
      signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
    });
    if (response.status === 404) {
      throw new InvalidReceiptError('The App Store does not know the transaction.');
    }
    if (!response.ok) {
      throw new Error(`The App Store responded with status ${response.status}.`);
    }
    const statuses = statusResponseSchema.parse(await response.json()).data.flatMap(group => group.lastTransactions);
    const status = statuses.find(candidate => candidate.originalTransactionId === transactionId);
    if (!status) {
      throw new InvalidReceiptError('The App Store has no subscription for the transaction.');
    }
    return status;
  }

  private createApiToken(): Promise<string> {
    const { bundleId, issuerId, keyId, privateKey } = this.options;
    return new SignJWT({ bid: bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
      .setIssuer(issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);
  }
}
