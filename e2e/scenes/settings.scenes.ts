import { createUser } from '../support/api';
import { createMember, createOwner, openTab, pressButton } from '../support/household';
import { getCheckbox, openListWith } from '../support/lists';
import { abortRequests } from '../support/network';
import { captureScene, captureWhenVisible, test } from '../support/scene';

async function openSettings(openApp, user, options) {
  const page = await openApp(user, '/', options);
  await openTab(page, 'Settings');
  return page;
}

test('settings', async ({ openApp }) => {
  const owner = await createOwner({ subscriptionStatus: 'trial' });
  await Promise.all([createMember(owner), createMember(owner, 'Ana')]);
  await owner.api.post('/ai/parse', { text: 'milk' });
  const page = await openSettings(openApp, owner);
  await captureScene(page, 'settings');
  await pressButton(page, /^Privacy/);
  await captureScene(page, 'privacy');
  await pressButton(page, 'Back');
  await pressButton(page, 'Delete account');
  await captureScene(page, 'delete-account');
});

test('settings without a name, AI or its usage', async ({ openApp }) => {
  const beforeLoad = page => abortRequests(page, '/ai/usage');
  const page = await openSettings(openApp, await createUser({ hasAiConsent: false }), { beforeLoad });
  await captureWhenVisible(page, 'Tap to retry', 'settings-ai-off');
  await pressButton(page, /^Add your name/);
  await captureWhenVisible(page, 'Name shown to your household', 'settings-name');
});

test('signing out', async ({ openApp }) => {
  const { page } = await openListWith(openApp, ['milk']);
  await pressButton(page, 'Back');
  await openTab(page, 'Settings');
  await pressButton(page, 'Sign out');
  await captureWhenVisible(page, 'Sign out?', 'sign-out');
  await pressButton(page, 'Cancel');
  await page.context().setOffline(true);
  await openTab(page, 'Lists');
  await pressButton(page, /^Weekly shop/);
  await getCheckbox(page, 'milk').click();
  await pressButton(page, 'Back');
  await openTab(page, 'Settings');
  await pressButton(page, 'Sign out');
  await captureWhenVisible(page, 'You’ll lose', 'sign-out-unsynced');
});

test('deleting the only account of a household', async ({ openApp }) => {
  const page = await openSettings(openApp, await createUser());
  await pressButton(page, 'Delete account');
  await captureWhenVisible(page, 'are deleted too', 'delete-account-solo');
  await pressButton(page, 'Delete my account');
  await captureWhenVisible(page, 'Delete your account?', 'delete-account-question');
  await abortRequests(page, '/me*');
  await pressButton(page, 'Delete for good');
  await captureWhenVisible(page, 'We couldn’t reach Punnet', 'delete-account-error');
});

test('deleting a member’s account', async ({ openApp }) => {
  const page = await openSettings(openApp, await createMember(await createOwner()));
  await pressButton(page, 'Delete account');
  await captureWhenVisible(page, 'stay with the others', 'delete-account-member');
});
