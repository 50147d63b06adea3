import { buildPlaySubscription, FakePlayApi } from '../../test/subscriptions/fake-play-api';
import { useTestServer } from '../../test/test-server';
import { PurchaseRereadService } from './purchase-reread.service';

const playApi = new FakePlayApi();
const server = useTestServer(async () => ({
  environment: { LOG_LEVEL: 'silent' },
  services: { billingStores: { google: await playApi.start() } },
}));

afterEach(() => Object.assign(playApi, { isAvailable: true, canAcknowledge: true }));
afterAll(() => playApi.stop());

const TRIAL = { lineItem: { offerPhase: { freeTrial: {} } } };

const savePurchase = (overrides, token) => playApi.saveSubscription(buildPlaySubscription(overrides), token);
const submitReceipt = (user, token) => user.api.post('/subscription/receipts').send({ store: 'google', token });
const getStatus = async user => (await user.api.get('/me')).body.subscriptionStatus;
const buildPurchaserFields = user => ({ externalAccountIdentifiers: { obfuscatedExternalAccountId: user.id } });

async function createSubscriber(overrides) {
  const user = await server.createUser();
  const token = savePurchase(overrides);
  await submitReceipt(user, token).expect(200);
  return { user, token };
}

/** Moves the purchase's last answer and next check into the past, then runs the scheduled job. */
async function rereadAfter(token, interval) {
  await server.dataSource.query(
    `UPDATE purchases SET verified_at = verified_at - $2::interval, next_check_at = next_check_at - $2::interval
     WHERE purchase_id = $1`,
    [token, interval],
  );
  await server.app.get(PurchaseRereadService).rereadDuePurchases();
}

describe('submitting a receipt', () => {
  it('starts a trial that includes sharing', async () => {
    const { user } = await createSubscriber(TRIAL);

    const { body } = await user.api.get('/me');

    expect(body).toMatchObject({
      subscriptionStatus: 'trial',
      trialEndsAt: '2099-01-01T00:00:00.000Z',
      isSharingActive: true,
    });
  });

  it('acknowledges the purchase', async () => {
    const { token } = await createSubscriber();

    expect(playApi.subscriptions.get(token).acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
  });

  it('accepts the same receipt again', async () => {
    const { user, token } = await createSubscriber();

    const { body } = await submitReceipt(user, token).expect(200);

    expect(body).toMatchObject({ status: 'active', plan: 'monthly', willRenew: true });
  });

  it('grants nothing for an expired purchase', async () => {
    const { user } = await createSubscriber({ state: 'EXPIRED' });

    expect((await user.api.get('/me')).body.isSharingActive).toBe(false);
  });

  it('keeps a current purchase when an expired one is restored', async () => {
    const { user } = await createSubscriber();

    await submitReceipt(user, savePurchase({ state: 'EXPIRED' }));

    expect(await getStatus(user)).toBe('active');
  });

  it('grants nothing for a forged receipt', async () => {
    const user = await server.createUser();

    await submitReceipt(user, 'forged').expect(422);

    expect(await getStatus(user)).toBe('none');
  });

  it('reports an unreachable store as temporary', async () => {
    playApi.isAvailable = false;

    const { body } = await submitReceipt(await server.createUser(), savePurchase()).expect(503);

    expect(body.code).toBe('storeUnavailable');
  });

  it('reports a store without configuration as unavailable', async () => {
    const user = await server.createUser();

    const { body } = await user.api.post('/subscription/receipts').send({ store: 'apple', token: 'a.b.c' }).expect(503);

    expect(body.code).toBe('billingUnavailable');
    expect((await user.api.get('/subscription')).body.availableStores).toEqual(['google']);
  });
});

describe('binding a purchase', () => {
  it('accepts one of two households that submit the same receipt', async () => {
    const token = savePurchase();
    const users = await Promise.all([server.createUser(), server.createUser()]);

    await Promise.all(users.map(user => submitReceipt(user, token)));

    expect((await Promise.all(users.map(getStatus))).sort()).toEqual(['active', 'none']);
  });

  it('refuses a receipt that another user bought', async () => {
    const token = savePurchase(buildPurchaserFields(await server.createUser()));

    const { body } = await submitReceipt(await server.createUser(), token).expect(409);

    expect(body.code).toBe('purchaseInUse');
  });

  it('restores the purchase of a deleted account to a new one', async () => {
    const deletedUser = await server.createUser();
    const token = savePurchase(buildPurchaserFields(deletedUser));
    await submitReceipt(deletedUser, token);
    await deletedUser.api.delete('/me');

    const { body } = await submitReceipt(await server.createUser(), token);

    expect(body.status).toBe('active');
  });

  it('lapses the household whose purchase another user replaced', async () => {
    const { user, token } = await createSubscriber();
    const newPurchaser = await server.createUser();

    await submitReceipt(
      newPurchaser,
      savePurchase({ linkedPurchaseToken: token, ...buildPurchaserFields(newPurchaser) }),
    );

    expect([await getStatus(user), await getStatus(newPurchaser)]).toEqual(['lapsed', 'active']);
  });
});

describe('rereading a purchase', () => {
  it.each([
    ['a trial that converted', TRIAL, {}, 'active'],
    ['a trial that ended', TRIAL, { state: 'EXPIRED' }, 'lapsed'],
    ['a refund', {}, { state: 'EXPIRED' }, 'lapsed'],
    ['a recovered payment', { state: 'ON_HOLD' }, {}, 'active'],
  ])('finds %s within a day', async (_title, before, after, expectedStatus) => {
    const { user, token } = await createSubscriber(before);
    savePurchase(after, token);

    await rereadAfter(token, '1 day');

    expect(await getStatus(user)).toBe(expectedStatus);
  });

  it.each([
    ['71 hours', 'active'],
    ['73 hours', 'lapsed'],
  ])('after %s without an answer gives the status %s', async (interval, expectedStatus) => {
    const { user, token } = await createSubscriber();
    playApi.isAvailable = false;

    await rereadAfter(token, interval);

    expect(await getStatus(user)).toBe(expectedStatus);
  });

  it('lapses a purchase that the store no longer knows', async () => {
    const { user, token } = await createSubscriber();
    playApi.subscriptions.delete(token);

    await rereadAfter(token, '1 day');

    expect(await getStatus(user)).toBe('lapsed');
  });

  it('retries a failed acknowledgement', async () => {
    playApi.canAcknowledge = false;
    const { token } = await createSubscriber();
    playApi.canAcknowledge = true;

    await rereadAfter(token, '1 day');

    expect(playApi.subscriptions.get(token).acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
  });
});
