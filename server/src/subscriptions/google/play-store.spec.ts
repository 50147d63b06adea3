import { buildPlaySubscription, FakePlayApi } from '../../../test/subscriptions/fake-play-api';
import { InvalidReceiptError } from '../billing-store';

const api = new FakePlayApi();
let playStore;

beforeAll(async () => {
  playStore = await api.start();
});
afterAll(() => api.stop());

const verifySubscription = overrides => playStore.verifyReceipt(api.saveSubscription(buildPlaySubscription(overrides)));

it.each([
  ['a paid period', {}, { status: 'active', plan: 'monthly', willRenew: true, expiresAt: new Date('2099-01-01') }],
  ['a free trial', { lineItem: { offerPhase: { freeTrial: {} } } }, { status: 'trial' }],
  [
    'a trial offer past its trial',
    { lineItem: { offerDetails: { basePlanId: 'yearly', offerId: 'trial' } } },
    { status: 'active' },
  ],
  ['a grace period', { state: 'IN_GRACE_PERIOD' }, { status: 'active' }],
  [
    'a cancellation before expiry',
    { state: 'CANCELED', lineItem: { autoRenewingPlan: {} } },
    { status: 'active', willRenew: false },
  ],
  [
    'a cancellation after expiry',
    { state: 'CANCELED', lineItem: { expiryTime: '2020-01-01T00:00:00Z' } },
    { status: 'lapsed' },
  ],
  ['an account hold', { state: 'ON_HOLD' }, { status: 'lapsed' }],
  ['a pause', { state: 'PAUSED' }, { status: 'lapsed' }],
  ['an expired or refunded subscription', { state: 'EXPIRED' }, { status: 'lapsed', acknowledge: undefined }],
])('reads %s', async (_title, overrides, expectedPurchase) => {
  expect(await verifySubscription(overrides)).toMatchObject(expectedPurchase);
});

it.each([
  ['another product', { lineItem: { productId: 'tips' } }],
  ['another base plan', { lineItem: { offerDetails: { basePlanId: 'weekly' } } }],
  ['an unpaid purchase', { state: 'PENDING', lineItem: { expiryTime: undefined } }],
])('refuses %s', async (_title, overrides) => {
  await expect(verifySubscription(overrides)).rejects.toThrow(InvalidReceiptError);
});

it.each(['unknown-token', '..', 'a/b', 'a?b'])('refuses the token %j', async token => {
  await expect(playStore.verifyReceipt(token)).rejects.toThrow(InvalidReceiptError);
});
