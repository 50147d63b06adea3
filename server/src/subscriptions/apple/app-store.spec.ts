import { createCertificateChain } from '../../../test/subscriptions/certificate-chain';
import { buildAppleSubscription, FakeAppStoreApi } from '../../../test/subscriptions/fake-app-store-api';
import { InvalidReceiptError } from '../billing-store';

const api = new FakeAppStoreApi();
let appStore;

beforeAll(async () => {
  appStore = await api.start();
});
afterAll(() => api.stop());

const verifySubscription = async overrides =>
  appStore.verifyReceipt(await api.saveSubscription(buildAppleSubscription(overrides)));

it.each([
  ['a paid period', {}, { status: 'active', plan: 'yearly', willRenew: true, expiresAt: new Date('2099-01-01') }],
  ['a free trial', { transaction: { offerType: 1, offerDiscountType: 'FREE_TRIAL' } }, { status: 'trial' }],
  [
    'a paid introductory offer',
    { transaction: { offerType: 1, offerDiscountType: 'PAY_UP_FRONT' } },
    { status: 'active' },
  ],
  ['the monthly product', { transaction: { productId: 'app.punnet.monthly' } }, { plan: 'monthly' }],
  ['a Sandbox purchase', { transaction: { environment: 'Sandbox' } }, { status: 'active' }],
  ['renewal turned off', { renewal: { autoRenewStatus: 0 } }, { status: 'active', willRenew: false }],
  [
    'a grace period',
    { status: 4, renewal: { gracePeriodExpiresDate: 5 } },
    { status: 'active', expiresAt: new Date(5) },
  ],
  ['an expired subscription', { status: 2 }, { status: 'lapsed' }],
  ['a billing retry', { status: 3 }, { status: 'lapsed' }],
  ['a revoked transaction', { transaction: { revocationDate: 1 } }, { status: 'lapsed' }],
  ['an upper-case account token', { transaction: { appAccountToken: 'ABC' } }, { accountToken: 'abc' }],
])('reads %s', async (_title, overrides, expectedPurchase) => {
  expect(await verifySubscription(overrides)).toMatchObject(expectedPurchase);
});

it('reports a receipt from before a refund as lapsed', async () => {
  const subscription = buildAppleSubscription();
  const receipt = await api.saveSubscription(subscription);
  await api.saveSubscription({ ...subscription, status: 5 });

  expect(await appStore.verifyReceipt(receipt)).toMatchObject({ status: 'lapsed' });
});

it.each([{ bundleId: 'com.other.app' }, { productId: 'app.punnet.tip' }, { environment: 'Xcode' }])(
  'refuses a transaction with %j',
  async transaction => {
    await expect(verifySubscription({ transaction })).rejects.toThrow(InvalidReceiptError);
  },
);

it.each([
  ['another root', { root: undefined }],
  ['a leaf without the App Store extension', { leaf: { extensionOid: undefined } }],
  ['an intermediate without the App Store extension', { intermediate: { extensionOid: undefined } }],
  ['an intermediate that is no authority', { intermediate: { isAuthority: false } }],
  ['an expired leaf', { leaf: { notAfter: new Date('2021-01-01') } }],
])('refuses a receipt signed under %s', async (_title, overrides) => {
  const subscription = buildAppleSubscription();
  await api.saveSubscription(subscription);
  const chain = await createCertificateChain({ root: api.chain.root, ...overrides });

  const receipt = await chain.signPayload(subscription.transaction);

  await expect(appStore.verifyReceipt(receipt)).rejects.toThrow(InvalidReceiptError);
});

it("refuses a receipt with another receipt's payload", async () => {
  const [header, , signature] = (await api.saveSubscription(buildAppleSubscription())).split('.');
  const [, payload] = (await api.saveSubscription(buildAppleSubscription())).split('.');

  await expect(appStore.verifyReceipt([header, payload, signature].join('.'))).rejects.toThrow(InvalidReceiptError);
});

it('refuses a transaction that the App Store does not know', async () => {
  const receipt = await api.chain.signPayload(buildAppleSubscription().transaction);

  await expect(appStore.verifyReceipt(receipt)).rejects.toThrow(InvalidReceiptError);
});

it.each(['text', 'a.b.c', 'eyJhbGciOiJub25lIn0.e30.'])('refuses the malformed receipt %j', async receipt => {
  await expect(appStore.verifyReceipt(receipt)).rejects.toThrow(InvalidReceiptError);
});
