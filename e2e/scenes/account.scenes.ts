import { createUser } from '../support/api';
import { configureFakeStore, createMember, createOwner, openTab, pressButton } from '../support/household';
import { captureScene, test } from '../support/scene';

test('subscribing and household setup', async ({ openApp }) => {
  const page = await openApp(await createUser(), '/subscription');
  await page.getByText('Start trial').waitFor();
  await captureScene(page, 'subscription');
  await pressButton(page, 'Start trial');
  await page.getByLabel('Your name').fill('Maya');
  await captureScene(page, 'setup-names');
  await pressButton(page, 'Continue');
  await page.getByText('Add a person').waitFor();
  await captureScene(page, 'setup-people');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Create invite link');
  await captureScene(page, 'setup-invite');
  await page.goto('/subscription');
  await page.getByText('First payment').waitFor();
  await captureScene(page, 'subscription-trial');
});

test('lapsed subscription with a pending purchase', async ({ openApp }) => {
  const page = await openApp(await createOwner({ subscriptionStatus: 'lapsed' }), '/subscription');
  await configureFakeStore(page, 'Purchase is pending');
  await pressButton(page, 'Start trial');
  await captureScene(page, 'subscription-lapsed-pending');
});

test('subscription without prices', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await openTab(page, 'Settings');
  await configureFakeStore(page, 'Store is unreachable');
  await pressButton(page, /^Subscription/);
  await captureScene(page, 'subscription-no-prices');
});

test('subscription for a member', async ({ openApp }) => {
  const page = await openApp(await createMember(await createOwner()), '/subscription');
  await page.getByText('Maya manages the plan').waitFor();
  await captureScene(page, 'subscription-member');
});

test('settings', async ({ openApp }) => {
  const owner = await createOwner({ subscriptionStatus: 'trial' });
  await Promise.all([createMember(owner), createMember(owner, 'Ana')]);
  await owner.api.post('/ai/parse', { text: 'milk' });
  const page = await openApp(owner);
  await openTab(page, 'Settings');
  await captureScene(page, 'settings');
  await pressButton(page, /^Privacy/);
  await captureScene(page, 'privacy');
  await pressButton(page, 'Back');
  await pressButton(page, 'Delete account');
  await captureScene(page, 'delete-account');
});
