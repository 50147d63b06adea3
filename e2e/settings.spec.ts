import { createUser } from './support/api';
import { expect, test } from './support/fixtures';
import { createMember, createOwner, openTab, pressButton } from './support/household';

async function openDeleteAccount(page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'Delete account');
}

async function confirmDeletion(page) {
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');
  await page.getByText('Email me a code').waitFor();
}

test('withdrawing consent stops the server from using AI', async ({ openApp }) => {
  const user = await createUser({ hasAiConsent: true });
  const page = await openApp(user);
  await openTab(page, 'Settings');

  await page.getByRole('switch', { name: 'Use AI' }).click();

  await expect(page.getByRole('switch', { name: 'Use AI' })).not.toBeChecked();
  await expect(user.api.post('/ai/parse', { text: 'milk' })).rejects.toMatchObject({ status: 403 });
});

test('an owner who deletes their account passes the household to the chosen member', async ({ openApp }) => {
  const owner = await createOwner();
  await createMember(owner, 'Jordan');
  const successor = await createMember(owner, 'Ana');
  const page = await openApp(owner);
  await openDeleteAccount(page);

  await page.getByRole('radio', { name: 'Ana' }).click();
  await confirmDeletion(page);

  expect((await successor.api.get('/me')).data.role).toBe('owner');
});

test('a solo user who deletes their account leaves nothing on the phone', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(user);
  await openDeleteAccount(page);

  await confirmDeletion(page);

  await expect(user.api.get('/me')).rejects.toMatchObject({ status: 401 });
  await expect.poll(() => page.evaluate(() => JSON.stringify(sessionStorage))).not.toContain(user.account.id);
});
