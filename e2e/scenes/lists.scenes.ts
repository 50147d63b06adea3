import { randomUUID } from 'node:crypto';
import { anonymousApi, createUser, signInSeededUser } from '../support/api';
import { addPerson } from '../support/household';
import { addItems, blockServer, createHousehold, createList, getCheckbox, openShopInStore } from '../support/lists';
import { captureScene, test } from '../support/scene';
import { startTouch } from '../support/touch';
import { SERVER_URL } from '../support/urls';

const GROCERIES = [{ text: 'bananas', quantity: 6 }, { text: 'broccoli', quantity: 2 }, 'milk', 'bread', 'cheddar'];

test('seeded lists', async ({ openApp }) => {
  const page = await openApp(await signInSeededUser());
  await page.getByText('Beach house').waitFor();
  await captureScene(page, 'lists');
  await page.getByRole('button', { name: 'New list' }).click();
  await captureScene(page, 'lists-new');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: /^Weekly shop/ }).click();
  await getCheckbox(page, 'bananas').waitFor();
  await captureScene(page, 'list-detail');
  await page.getByRole('button', { name: /^Change store/ }).click();
  await captureScene(page, 'list-store-choice');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'List menu' }).click();
  await captureScene(page, 'list-menu');
});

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

test('a new account', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await page.getByText('No lists yet').waitFor();
  await captureScene(page, 'lists-empty');
  await page.getByRole('button', { name: 'Create a list' }).click();
  await page.getByRole('button', { name: 'Create list' }).click();
  await page.getByText('Alder City').waitFor();
  await captureScene(page, 'list-empty');
});

test('lists that have not loaded', async ({ openApp }) => {
  const beforeLoad = page => page.route(`${SERVER_URL}/lists`, () => undefined);
  const page = await openApp(await createUser(), '/', { beforeLoad });
  await page.getByText('Your lists').waitFor();
  await captureScene(page, 'lists-loading');
  await blockServer(page);
  await page.reload();
  await page.getByText('Couldn’t load your lists').waitFor();
  await captureScene(page, 'lists-error');
});

test('a list with problems', async ({ openApp }) => {
  const { owner, member } = await createHousehold();
  await addPerson(owner, { displayLabel: 'Robin', allergies: ['peanuts'] });
  const listId = await createList(
    owner,
    ['peanut butter', 'coke', 'ski boots', { text: 'satay sauce', acceptedConflicts: ['peanuts'] }],
    {
      name: 'Grandma’s eightieth birthday lunch at the lake',
    },
  );
  await addItems(member, listId, [
    {
      text: 'extra large free range eggs for the pavlova',
      quantity: 18,
      note: 'The ones in the blue box',
      dishName: 'Pavlova',
    },
  ]);
  const page = await openApp(owner, `/lists/${listId}`);
  await page.getByText('Needs your OK', { exact: true }).waitFor();
  await captureScene(page, 'list-needs-ok');
});

test('swiping, finishing and buying again', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(user, `/lists/${await createList(user, GROCERIES)}`);
  await page.getByText('Price this list now').waitFor();
  const touch = await startTouch(page.getByRole('button', { name: /^2 broccoli/ }));
  await touch.moveBy(-90, 0);
  await captureScene(page, 'list-swipe');
  await touch.moveBy(90, 0);
  await touch.release();
  await openShopInStore(page);
  for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.click();
  await captureScene(page, 'shop-complete');
  await page.getByRole('button', { name: 'Finish shopping' }).click();
  await page.getByText('Buy again').waitFor();
  await captureScene(page, 'list-buy-again');
  await page.getByRole('button', { name: 'Add milk' }).click();
  await captureScene(page, 'list-added');
});

test('after a lapse', async ({ openApp }) => {
  const { owner, member } = await createHousehold();
  const listId = await createList(owner, GROCERIES);
  const page = await openApp(member, `/lists/${listId}`);
  await getCheckbox(page, 'milk').waitFor();
  const unblockServer = await blockServer(page);
  await page.goto(`/lists/${listId}`);
  await anonymousApi.put(`/dev/households/${owner.account.householdId}/subscription`, { status: 'lapsed' });
  await getCheckbox(page, 'milk').click();
  unblockServer();
  await page.getByText('Not saved to Weekly shop').first().waitFor({ state: 'attached' });
  await captureScene(page, 'list-read-only');
});

test('a deleted list', async ({ openApp }) => {
  const page = await openApp(await createUser(), `/lists/${randomUUID()}`);
  await page.getByText('This list is gone').waitFor();
  await captureScene(page, 'list-gone');
});
