import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { fastify } from 'fastify';
import { jwtVerify } from 'jose';
import { PlayStore } from '../../src/subscriptions/google/play-store';

const CLIENT_EMAIL = 'billing@punnet.test';
const ACCESS_TOKEN = 'test-access-token';
const PURCHASES_PATH = '/androidpublisher/v3/applications/app.punnet/purchases';

export function buildPlaySubscription({ state = 'ACTIVE', lineItem = {}, ...overrides } = {}) {
  const defaultLineItem = {
    productId: 'household',
    expiryTime: '2099-01-01T00:00:00Z',
    autoRenewingPlan: { autoRenewEnabled: true },
    offerDetails: { basePlanId: 'monthly' },
  };
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    lineItems: [{ ...defaultLineItem, ...lineItem }],
    ...overrides,
  };
}

/** Serves Google's token endpoint and the two Play Developer API methods in use on loopback. */
export class FakePlayApi {
  readonly subscriptions = new Map<string, ReturnType<typeof buildPlaySubscription>>();
  isAvailable = true;
  canAcknowledge = true;

  private readonly server = fastify();
  private readonly keys = generateKeyPairSync('rsa', { modulusLength: 2048 });

  /** Returns the production client, pointed at this server. */
  async start(): Promise<PlayStore> {
    this.addTokenRoute();
    this.addPurchaseRoutes();
    const url = await this.server.listen({ host: '127.0.0.1', port: 0 });
    const privateKey = this.keys.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
    return new PlayStore({
      packageName: 'app.punnet',
      serviceAccount: { client_email: CLIENT_EMAIL, private_key: privateKey, token_uri: `${url}/token` },
      apiUrl: url,
    });
  }

  stop(): Promise<void> {
    return this.server.close();
  }

  /** Records the subscription's current state and returns its purchase token. */
  saveSubscription(subscription = buildPlaySubscription(), purchaseToken: string = randomUUID()): string {
    this.subscriptions.set(purchaseToken, subscription);
    return purchaseToken;
  }

  private addTokenRoute(): void {
    this.server.addContentTypeParser(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      (_request, body, done) => done(null, new URLSearchParams(body)),
    );
    this.server.post('/token', async request => {
      await jwtVerify(request.body.get('assertion'), this.keys.publicKey, { issuer: CLIENT_EMAIL });
      return { access_token: ACCESS_TOKEN, expires_in: 3599, token_type: 'Bearer' };
    });
  }

  private addPurchaseRoutes(): void {
    const onRequest = async (request, reply) => {
      if (!this.isAvailable || request.headers.authorization !== `Bearer ${ACCESS_TOKEN}`) {
        await reply.status(this.isAvailable ? 401 : 503).send({});
      }
    };
    this.server.get(
      `${PURCHASES_PATH}/subscriptionsv2/tokens/:token`,
      { onRequest },
      async (request, reply) => this.subscriptions.get(request.params.token) ?? reply.status(400).send({}),
    );
    this.server.post(
      `${PURCHASES_PATH}/subscriptions/household/tokens/:action`,
      { onRequest },
      async (request, reply) => {
        if (!this.canAcknowledge) {
          return reply.status(503).send({});
        }
        const subscription = this.subscriptions.get(request.params.action.replace(/:acknowledge$/, ''));
        subscription.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
        return reply.status(204).send();
      },
    );
  }
}
