import { createUser } from './support/api';
import { chooseDevOption } from './support/devMenu';
import { expect, test } from './support/fixtures';
import { createMember, createOwner, openTab, pressButton } from './support/household';
import { createList, getCheckbox } from './support/lists';

test('a trial leads through household setup to an invite that works', async ({ openApp }) => {
  const page = await openApp(await createUser(), '/subscription');

  await pressButton(page, 'Start trial');
  await page.getByLabel('Your name').fill('Maya');
  await page.getByLabel('Household name').fill('Flat 2');
  await pressButton(page, 'Continue');
  await page.getByText('Who are you shopping for?').waitFor();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Create invite link');
  const inviteePage = await openApp(await createUser(), await page.getByText('/invite/').textContent());

  await expect(inviteePage.getByRole('heading', { name: 'Join Flat 2?' })).toBeVisible();
});

test('Restore activates an earlier subscription', async ({ openApp }) => {
  const page = await openApp(await createUser(), '/subscription');
  await chooseDevOption(page, 'Active');

  await pressButton(page, 'Restore');

  await expect(page.getByRole('heading', { name: 'Your plan is active' })).toBeVisible();
});

test('a lapse makes a member’s open list read-only', async ({ openApp }) => {
  const owner = await createOwner();
  const listId = await createList(owner, ['milk']);
  const memberPage = await openApp(await createMember(owner), `/lists/${listId}`);
  await expect(getCheckbox(memberPage, 'milk')).toBeEnabled();
  const ownerPage = await openApp(owner);
  await openTab(ownerPage, 'Settings');

  await chooseDevOption(ownerPage, 'Lapsed', 'Apply it to the owner now');

  await expect(getCheckbox(memberPage, 'milk')).toBeDisabled();
  await expect(memberPage.getByText('subscription has ended').last()).toBeVisible();
});
