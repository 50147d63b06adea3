import { expect, test } from './support/fixtures';
import { pressButton } from './support/household';
import {
  addItems,
  blockServer,
  createHousehold,
  createList,
  getCheckbox,
  getItems,
  openShopInStore,
} from './support/lists';

const OFFLINE_MESSAGE = 'Offline – changes will sync';

async function submitText(page, text) {
  await page.getByRole('textbox').fill(text);
  await page.getByRole('textbox').press('Enter');
}

async function goOffline(page) {
  await page.context().setOffline(true);
  await page.getByText(OFFLINE_MESSAGE).last().waitFor();
}

/** Returns the pages of a household's owner and member, each on the list. */
async function openSharedList(openApp, items) {
  const { owner, member } = await createHousehold();
  const listId = await createList(owner, items);
  const pages = await Promise.all([owner, member].map(user => openApp(user, `/lists/${listId}`)));
  await Promise.all(pages.map(page => page.getByRole('button', { name: 'List menu' }).waitFor()));
  return { owner, member, listId, ownerPage: pages[0], memberPage: pages[1] };
}

test('shows one member’s check to the other within 5 s', async ({ openApp }) => {
  const { ownerPage, memberPage } = await openSharedList(openApp, ['milk']);

  await getCheckbox(ownerPage, 'milk').tap();

  await expect(getCheckbox(memberPage, 'milk')).toBeChecked({ timeout: 5000 });
});

test('syncs checks made offline in Shop in store, and clears the banner', async ({ openApp }) => {
  const { ownerPage, memberPage } = await openSharedList(openApp, ['apples', 'bread']);
  await openShopInStore(memberPage);
  await goOffline(memberPage);
  await getCheckbox(memberPage, 'apples').tap();
  await getCheckbox(memberPage, 'bread').tap();

  await memberPage.context().setOffline(false);

  await expect(ownerPage.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await expect(memberPage.getByText(OFFLINE_MESSAGE)).toHaveCount(0);
});

test('sends an edit made offline after a restart', async ({ openApp }) => {
  const { listId, ownerPage, memberPage } = await openSharedList(openApp, ['milk']);
  const unblockServer = await blockServer(memberPage);
  await memberPage.goto(`/lists/${listId}`);
  await getCheckbox(memberPage, 'milk').tap();
  await memberPage.goto(`/lists/${listId}`);
  await expect(getCheckbox(memberPage, 'milk')).toBeChecked();

  unblockServer();

  await expect(getCheckbox(ownerPage, 'milk')).toBeChecked();
});

test('shows an item typed offline at once, and on both phones after reconnecting', async ({ openApp }) => {
  const { ownerPage, memberPage } = await openSharedList(openApp, []);
  await goOffline(memberPage);
  await submitText(memberPage, '2 leeks');
  await expect(getCheckbox(memberPage, 'leeks')).toBeVisible();

  await memberPage.context().setOffline(false);

  await expect(ownerPage.getByRole('button', { name: /^2 leeks,/ })).toBeVisible();
});

test('sums amounts that two phones add, and undoes only one of them', async ({ openApp }) => {
  const { ownerPage, memberPage } = await openSharedList(openApp, [{ text: 'beef mince', quantity: 250, unit: 'g' }]);
  await goOffline(memberPage);
  await submitText(memberPage, '400 g beef mince');
  await submitText(ownerPage, '500 g beef mince');
  await memberPage.context().setOffline(false);
  await expect(ownerPage.getByRole('button', { name: /^(1150 g|1\.15 kg) beef mince,/ })).toBeVisible();

  await pressButton(ownerPage, 'Undo');

  await expect(memberPage.getByRole('button', { name: /^650 g beef mince,/ })).toBeVisible();
});

test('keeps what a partner adds to a row while an offline shop is finished', async ({ openApp }) => {
  const { owner, member } = await createHousehold();
  const listId = await createList(owner, [{ text: 'milk', quantity: 1 }]);
  const page = await openApp(member, `/lists/${listId}`);
  await getCheckbox(page, 'milk').waitFor();
  const unblockServer = await blockServer(page);
  await page.goto(`/lists/${listId}`);
  await openShopInStore(page);
  await addItems(owner, listId, [{ text: 'milk', quantity: 2 }]);
  await getCheckbox(page, 'milk').tap();
  await pressButton(page, 'Finish shopping');

  unblockServer();

  await expect(page.getByRole('button', { name: /^2 milk,/ })).toBeVisible();
  await expect.poll(() => getItems(owner, listId)).toMatchObject([{ quantity: 2, checked: false }]);
});

test('takes the list from a member who is removed', async ({ openApp }) => {
  const { owner, member } = await createHousehold();
  const page = await openApp(member, `/lists/${await createList(owner, ['saffron'])}`);
  await getCheckbox(page, 'saffron').waitFor();

  await owner.api.delete(`/household/members/${member.account.id}`);

  await expect(page.getByText('This list is gone')).toBeVisible();
});
