import { randomUUID } from 'node:crypto';
import { createUser, signInSeededUser } from '../support/api';
import { addPerson, lapseSubscription, pressButton } from '../support/household';
import { ROBIN, submitText } from '../support/input';
import {
  addItems,
  blockServer,
  chooseListAction,
  createHousehold,
  createList,
  getCheckbox,
  openListWith,
  openReadOnlyList,
  openShopInStore,
} from '../support/lists';
import { abortRequests, stallRequests } from '../support/network';
import { openItemDetail } from '../support/prices';
import { captureLoading, captureScene, captureScrolledTo, captureWhenVisible, test } from '../support/scene';
import { startTouch } from '../support/touch';

const GROCERIES = [{ text: 'bananas', quantity: 6 }, { text: 'broccoli', quantity: 2 }, 'milk', 'bread', 'cheddar'];

/** Runs in the page. Makes a method of its storage throw for every key that contains `keyPart`. */
function failStorage({ methodName, keyPart }) {
  const method = Storage.prototype[methodName];
  Storage.prototype[methodName] = function (key, value) {
    if (key.includes(keyPart)) throw new Error(`${methodName} failed for ${key}`);
    return method.call(this, key, value);
  };
}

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
  const beforeLoad = page => stallRequests(page, '/lists');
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
  await lapseSubscription(owner);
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

test('lists of a lapsed member', async ({ openApp }) => {
  const { page, user, owner } = await openReadOnlyList(openApp, ['milk', 'peanut butter']);
  await addPerson(owner, ROBIN);
  await captureWhenVisible(page, 'Robin is allergic', 'list-read-only-needs-ok');
  await pressButton(page, 'List menu');
  await captureWhenVisible(page, 'Share as text', 'list-menu-read-only');
  await user.api.post('/lists', { id: randomUUID(), name: 'Just for me', isPrivate: true });
  await page.goto('/');
  await captureWhenVisible(page, 'Just for me', 'lists-read-only');
  await pressButton(page, 'New list');
  await pressButton(page, 'Create list');
  await captureWhenVisible(page, 'Give the list a name', 'lists-new-error');
});

test('an empty read-only list', async ({ openApp }) => {
  const { page } = await openReadOnlyList(openApp, []);
  await captureWhenVisible(page, 'Nothing here yet', 'list-read-only-empty');
});

test('editing offline, on a phone with full storage', async ({ openApp }) => {
  const { page } = await openListWith(openApp, GROCERIES);
  await page.context().setOffline(true);
  await submitText(page, 'kung pao paste');
  await pressButton(page, 'Confirm');
  await captureScrolledTo(page, 'Not checked yet', 'list-offline');
  await pressButton(page, 'Back');
  await captureWhenVisible(page, 'when last priced', 'lists-offline');
  await pressButton(page, /^Weekly shop/);
  await page.evaluate(failStorage, { methodName: 'setItem', keyPart: '' });
  await getCheckbox(page, 'bananas').click();
  await captureWhenVisible(page, 'Free up some space', 'list-storage-full');
});

test('storage that cannot be read', async ({ openApp }) => {
  const beforeLoad = page => page.addInitScript(failStorage, { methodName: 'getItem', keyPart: 'sync' });
  const page = await openApp(await createUser(), '/', { beforeLoad });
  await captureWhenVisible(page, 'Couldn’t open your lists', 'lists-storage-error');
});

test('a list that has not loaded', async ({ openApp }) => {
  const listPath = `/lists/${randomUUID()}`;
  const page = await openApp(await createUser(), listPath, {
    beforeLoad: newPage => stallRequests(newPage, `${listPath}*`),
  });
  await captureLoading(page, 'list-loading');
  await blockServer(page);
  await page.goto(listPath);
  await captureWhenVisible(page, 'Couldn’t open this list', 'list-error');
});

test('the list menu’s actions', async ({ openApp }) => {
  const { page } = await openListWith(openApp, ['bread', { text: 'milk', checked: true }]);
  await chooseListAction(page, 'Hide ticked');
  await captureWhenVisible(page, 'Show 1 ticked', 'list-ticked-hidden');
  await chooseListAction(page, 'Delete list');
  await captureWhenVisible(page, 'Delete Weekly shop?', 'list-delete');
  await pressButton(page, 'Cancel');
  await chooseListAction(page, 'Rename');
  await captureWhenVisible(page, 'Rename list', 'list-rename');
});

test('deleting an item', async ({ openApp }) => {
  const { page } = await openListWith(openApp, GROCERIES);
  await openItemDetail(page, 'milk');
  await pressButton(page, 'Delete item');
  await captureWhenVisible(page, 'Undo', 'list-item-deleted');
});

test('a list without stores', async ({ openApp }) => {
  const { page } = await openListWith(openApp, GROCERIES, { branchIds: [] });
  await captureWhenVisible(page, 'Alder City', 'list-no-stores');
  await abortRequests(page, '/store-set');
  await pressButton(page, 'Use the stores in Alder City');
  await captureWhenVisible(page, 'We couldn’t reach Punnet', 'list-no-stores-error');
});

test('items added to a list that was deleted meanwhile', async ({ openApp }) => {
  const { page, user, listId } = await openListWith(openApp, GROCERIES);
  const unblockServer = await blockServer(page);
  await page.goto(`/lists/${listId}`);
  await submitText(page, '2 leeks, kung pao paste');
  await pressButton(page, 'Back');
  await user.api.delete(`/lists/${listId}`);
  unblockServer();
  await captureWhenVisible(page, 'Copy text', 'lists-rejected-items');
});
