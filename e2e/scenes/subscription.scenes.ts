import { createUser } from '../support/api';
import { chooseDevOption } from '../support/devMenu';
import { createMember, createOwner, lapseSubscription, openTab, pressButton } from '../support/household';
import { abortRequests, failRequests, stallRequests, transformResponses } from '../support/network';
import { captureLoading, captureScene, captureScrolledTo, captureWhenVisible, test } from '../support/scene';

/** `overrides` replace fields of the server's subscription. */
function openSubscription(openApp, user, overrides) {
  const beforeLoad = page => transformResponses(page, '/subscription', fields => ({ ...fields, ...overrides }));
  return openApp(user, '/subscription', { beforeLoad });
}

test('subscribing and household setup', async ({ openApp }) => {
  const page = await openApp(await createUser(), '/subscription');
  await page.getByText('Start trial').waitFor();
  await captureScene(page, 'subscription');
  await pressButton(page, 'Start trial');
  await page.getByLabel('Your name').waitFor();
  await pressButton(page, 'Continue');
  await captureWhenVisible(page, 'Enter a name', 'setup-names-error');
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
  await pressButton(page, 'Remind me');
  await captureScrolledTo(page, 'We’ll remind you', 'subscription-trial-reminder');
});

test('lapsed subscription with a pending purchase', async ({ openApp }) => {
  const page = await openApp(await createOwner({ subscriptionStatus: 'lapsed' }), '/subscription');
  await chooseDevOption(page, 'Purchase is pending');
  await pressButton(page, 'Start trial');
  await captureScene(page, 'subscription-lapsed-pending');
});

test('subscription without prices', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await openTab(page, 'Settings');
  await chooseDevOption(page, 'Store is unreachable');
  await pressButton(page, /^Subscription/);
  await captureScene(page, 'subscription-no-prices');
});

test('subscription for a member', async ({ openApp }) => {
  const owner = await createOwner();
  const page = await openApp(await createMember(owner), '/subscription');
  await page.getByText('Maya manages the plan').waitFor();
  await captureScene(page, 'subscription-member');
  await lapseSubscription(owner);
  await captureWhenVisible(page, 'It has ended', 'subscription-member-lapsed');
});

test('a subscription that has not loaded', async ({ openApp }) => {
  const beforeLoad = page => stallRequests(page, '/subscription');
  const page = await openApp(await createUser(), '/subscription', { beforeLoad });
  await captureLoading(page, 'subscription-loading');
  await abortRequests(page, '/subscription');
  await page.goto('/subscription');
  await captureWhenVisible(page, 'Couldn’t load your plan', 'subscription-error');
});

test('an active subscription', async ({ openApp }) => {
  const owner = await createOwner();
  await createMember(owner);
  const page = await openSubscription(openApp, owner, { expiresAt: '2030-03-14T00:00:00Z', willRenew: true });
  await captureWhenVisible(page, 'The Okafors', 'subscription-active');
});

test('a server that cannot verify purchases', async ({ openApp }) => {
  const page = await openSubscription(openApp, await createUser(), { availableStores: [] });
  await captureWhenVisible(page, 'aren’t available yet', 'subscription-unavailable');
});

test('purchases that do not complete', async ({ openApp }) => {
  const page = await openApp(await createUser(), '/subscription');
  async function purchasePlan(chipLabel) {
    await chooseDevOption(page, chipLabel);
    await pressButton(page, 'Start trial');
  }
  await purchasePlan('Purchase is cancelled');
  await captureWhenVisible(page, 'You haven’t been charged', 'subscription-cancelled');
  await purchasePlan('Purchase fails');
  await captureWhenVisible(page, 'couldn’t complete the purchase', 'subscription-failed');
  await abortRequests(page, '/subscription/receipts');
  await purchasePlan('Purchase succeeds');
  await captureWhenVisible(page, 'Your purchase went through', 'subscription-unsent');
  await failRequests(page, '/subscription/receipts');
  await pressButton(page, 'Start trial');
  await captureWhenVisible(page, 'in a few minutes', 'subscription-unverified');
});

test('a trial that is already used', async ({ openApp }) => {
  const page = await openApp(await createOwner({ subscriptionStatus: 'lapsed' }));
  await chooseDevOption(page, 'Lapsed');
  await openTab(page, 'Settings');
  await pressButton(page, /^Subscription/);
  await captureWhenVisible(page, /^Subscribe$/, 'subscription-lapsed');
});
