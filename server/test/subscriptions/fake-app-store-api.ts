import { generateKeyPairSync, randomInt } from 'node:crypto';
import { fastify } from 'fastify';
import { jwtVerify } from 'jose';
import { AppStore } from '../../src/subscriptions/apple/app-store';
import { type CertificateChain, createCertificateChain } from './certificate-chain';

const ISSUER_ID = 'test-issuer';

interface AppleSubscription {
  status: number;
  transaction: { originalTransactionId: string; environment: string };
  renewal: object;
}

export function buildAppleSubscription({ status = 1, transaction = {}, renewal = {} } = {}): AppleSubscription {
  const defaultTransaction = {
    originalTransactionId: String(randomInt(2 ** 40)),
    bundleId: 'app.punnet',
    productId: 'app.punnet.yearly',
    environment: 'Production',
    expiresDate: Date.parse('2099-01-01'),
  };
  return {
    status,
    transaction: { ...defaultTransaction, ...transaction },
    renewal: { autoRenewStatus: 1, ...renewal },
  };
}

/** Serves Get All Subscription Statuses of the App Store Server API on loopback. */
export class FakeAppStoreApi {
  chain!: CertificateChain;

  private readonly server = fastify();
  private readonly apiKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  private readonly subscriptions = new Map<string, AppleSubscription>();

  /** Returns the production client, pointed at this server. */
  async start(): Promise<AppStore> {
    this.chain = await createCertificateChain();
    this.server.get('/:environment/inApps/v1/subscriptions/:id', async (request, reply) => {
      const apiToken = request.headers.authorization.replace('Bearer ', '');
      await jwtVerify(apiToken, this.apiKeys.publicKey, { issuer: ISSUER_ID, audience: 'appstoreconnect-v1' });
      const subscription = this.subscriptions.get(request.params.id);
      if (subscription?.transaction.environment !== request.params.environment) {
        return reply.status(404).send({ errorCode: 4040010 });
      }
      return { data: [{ lastTransactions: [await this.toLastTransaction(subscription)] }] };
    });
    const url = await this.server.listen({ host: '127.0.0.1', port: 0 });
    return new AppStore({
      bundleId: 'app.punnet',
      issuerId: ISSUER_ID,
      keyId: 'test-key',
      privateKey: this.apiKeys.privateKey,
      rootCertificate: this.chain.root.certificate,
      apiUrls: { Production: `${url}/Production`, Sandbox: `${url}/Sandbox` },
    });
  }

  stop(): Promise<void> {
    return this.server.close();
  }

  /** Records the subscription's current state and returns the receipt that a phone would hold. */
  saveSubscription(subscription: AppleSubscription): Promise<string> {
    this.subscriptions.set(subscription.transaction.originalTransactionId, subscription);
    return this.chain.signPayload(subscription.transaction);
  }

  private async toLastTransaction({ status, transaction, renewal }: AppleSubscription): Promise<object> {
    return {
      originalTransactionId: transaction.originalTransactionId,
      status,
      signedTransactionInfo: await this.chain.signPayload(transaction),
      signedRenewalInfo: await this.chain.signPayload(renewal),
    };
  }
}
