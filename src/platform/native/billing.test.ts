import { Platform } from 'react-native';
import { billing } from './billing';
import StoreBilling from './specs/NativeStoreBilling';

jest.mock('./specs/NativeStoreBilling', () => ({
  getOffers: jest.fn(),
  purchase: jest.fn(),
  getEntitlementTokens: jest.fn(async () => ['token']),
  syncPurchases: jest.fn(),
  observePurchases: jest.fn(),
  onPurchaseUpdated: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
});

it('returns one offer for each known plan, and prefers the trial', async () => {
  StoreBilling.getOffers.mockResolvedValue([
    { plan: 'yearly', isTrialEligible: false },
    { plan: 'yearly', isTrialEligible: true },
    { plan: 'weekly', isTrialEligible: true },
    { plan: 'monthly', isTrialEligible: false },
  ]);

  expect(await billing.getOffers()).toEqual([
    { plan: 'monthly', isTrialEligible: false },
    { plan: 'yearly', isTrialEligible: true },
  ]);
});

it.each([
  ['ios', 'apple'],
  ['android', 'google'],
])('on %s returns a purchase as a receipt from %s', async (os, store) => {
  Platform.OS = os;
  StoreBilling.purchase.mockResolvedValue({ outcome: 'purchased', token: 'token' });

  expect(await billing.purchase('yearly', 'user')).toEqual({
    outcome: 'purchased',
    receipt: { store, token: 'token' },
  });
});

it.each(['pending', 'cancelled'])('returns no receipt for a %s purchase', async outcome => {
  StoreBilling.purchase.mockResolvedValue({ outcome });

  expect(await billing.purchase('yearly', 'user')).toEqual({ outcome });
});

it('reads the status without the sync that prompts for credentials', async () => {
  expect(await billing.status()).toEqual([{ store: 'apple', token: 'token' }]);
  expect(StoreBilling.syncPurchases).not.toHaveBeenCalled();
});

it('syncs with the store to restore', async () => {
  expect(await billing.restore()).toEqual([{ store: 'apple', token: 'token' }]);
  expect(StoreBilling.syncPurchases).toHaveBeenCalledTimes(1);
});

it('receives an update that the store sends as soon as it is observed', () => {
  const handler = jest.fn();
  StoreBilling.observePurchases.mockImplementation(() => StoreBilling.onPurchaseUpdated.mock.calls[0][0]('renewal'));

  billing.onReceipt(handler);

  expect(handler).toHaveBeenCalledWith({ store: 'apple', token: 'renewal' });
});
