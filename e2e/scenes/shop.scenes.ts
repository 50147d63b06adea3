import { signInSeededUser } from '../support/api';
import { addPerson, lapseSubscription, pressButton } from '../support/household';
import { ROBIN } from '../support/input';
import {
  createHousehold,
  createList,
  editItems,
  getCheckbox,
  getItems,
  openListWith,
  openReadOnlyList,
  openShopInStore,
} from '../support/lists';
import { captureScene, captureWhenVisible, test } from '../support/scene';

const GROCERIES = [{ text: 'bananas', quantity: 6 }, 'milk', 'bread', 'peanut butter'];

test('seeded shop', async ({ openApp }) => {
  const page = await openApp(await signInSeededUser());
  await page.getByRole('button', { name: /^Weekly shop/ }).click();
  await openShopInStore(page);
  await page.context().setOffline(true);
  await getCheckbox(page, 'bananas').click();
  await captureScene(page, 'shop-in-store');
  await page.getByRole('button', { name: 'Add an item' }).click();
  await page.getByRole('textbox').fill('2 leeks, kung pao paste');
  await page.getByRole('textbox').press('Enter');
  await captureScene(page, 'shop-adding');
  await page.getByRole('button', { name: 'Aisle order' }).click();
  await captureScene(page, 'shop-aisle-order');
});

test('an aisle order set by hand', async ({ openApp }) => {
  const { page } = await openListWith(openApp, GROCERIES);
  await openShopInStore(page);
  await pressButton(page, 'Aisle order');
  await pressButton(page, /^Move .* earlier$/);
  await captureWhenVisible(page, 'Reset and learn', 'shop-aisle-order-manual');
});

test('a conflict with an item in the trolley', async ({ openApp }) => {
  const { page, user } = await openListWith(openApp, GROCERIES);
  await openShopInStore(page);
  await getCheckbox(page, 'peanut butter').click();
  await addPerson(user, ROBIN);
  await captureWhenVisible(page, 'you ticked', 'shop-needs-ok');
});

test('no stores, then no items', async ({ openApp }) => {
  const { page, user, listId } = await openListWith(openApp, ['milk'], { branchIds: [] });
  await openShopInStore(page);
  await captureScene(page, 'shop-no-stores');
  const [item] = await getItems(user, listId);
  await editItems(user, listId, { [item.id]: { status: 'removed' } });
  await captureWhenVisible(page, 'Nothing to buy', 'shop-empty');
});

test('a read-only list', async ({ openApp }) => {
  const { page } = await openReadOnlyList(openApp, GROCERIES);
  await openShopInStore(page);
  await captureScene(page, 'shop-read-only');
});

test('a lapse during a shop', async ({ openApp }) => {
  const { owner, member } = await createHousehold();
  const page = await openApp(member, `/lists/${await createList(owner, GROCERIES)}`);
  await openShopInStore(page);
  await getCheckbox(page, 'bananas').click();
  await lapseSubscription(owner);
  await captureWhenVisible(page, 'Your ticks stay', 'shop-lapsed');
});
