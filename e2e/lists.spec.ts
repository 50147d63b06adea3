import { createUser } from './support/api';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/household';
import { addItems, createHousehold, createList, getCheckbox, getItems, openShopInStore } from './support/lists';
import { startTouch } from './support/touch';

/** FlashList treats a scroll as ended 100 ms after its last event. */
const SCROLL_END_DELAY_MS = 500;
const PRODUCE = ['apples', 'bananas', 'carrots', 'leeks', 'lemons', 'onions'];
const LONG_LIST = [...PRODUCE, 'bread', 'bagels', 'ham', 'bacon', 'butter', 'eggs', 'rice', 'pasta', 'tea', 'soap'];

const getRow = (page, name) => page.getByRole('button', { name: new RegExp(`^${name},`) });

test('shows a new account the empty state and a Create button', async ({ openApp }) => {
  const page = await openApp(await createUser());

  await expect(page.getByText('No lists yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create a list' })).toHaveText('Create');
});

test('prices a list once a region is chosen on it', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(user, `/lists/${await createList(user, ['milk'], { branchIds: [] })}`);

  await pressButton(page, 'Use the stores in Alder City');

  await expect(getRow(page, 'milk')).toContainText(/\$\d+\.\d\d/);
});

test('deletes a row with a swipe', async ({ openApp }) => {
  const user = await createUser();
  const listId = await createList(user, ['milk', 'bread']);
  const page = await openApp(user, `/lists/${listId}`);

  const touch = await startTouch(getRow(page, 'milk'));
  await touch.moveBy(-180, 0);
  await touch.release();

  await expect(page.getByText('Milk removed')).toBeVisible();
  await expect.poll(() => getItems(user, listId)).toMatchObject([{ text: 'bread' }]);
});

test('keeps an addition when the Confirm bar times out', async ({ openApp }) => {
  const user = await createUser();
  const listId = await createList(user);
  const page = await openApp(user, `/lists/${listId}`);
  await page.getByRole('textbox').fill('milk');
  await page.getByRole('textbox').press('Enter');
  await page.getByText('Milk added').waitFor();

  await expect(page.getByText('Milk added')).toBeHidden({ timeout: 12_000 });

  expect(await getItems(user, listId)).toMatchObject([{ text: 'milk', status: 'confirmed' }]);
});

test('scrolls a new item into view', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(user, `/lists/${await createList(user, LONG_LIST)}`);

  await page.getByRole('textbox').fill('cat food');
  await page.getByRole('textbox').press('Enter');

  await expect(getCheckbox(page, 'cat food')).toBeInViewport();
});

test('checks nothing when a scroll starts on a row', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(user, `/lists/${await createList(user, LONG_LIST)}`);
  await openShopInStore(page);

  const touch = await startTouch(getCheckbox(page, 'leeks'));
  await touch.moveBy(0, -200);
  await touch.release();

  await expect(getCheckbox(page, 'apples')).not.toBeInViewport();
  await expect(page.getByText('16 to go')).toBeVisible();
});

test('holds its sections and offset while five of an aisle’s six rows are checked', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(user, `/lists/${await createList(user, LONG_LIST)}`);
  await page.getByTestId('aisle-list').evaluate(element => (element.scrollTop = 30));
  const bakeryTitle = page.getByRole('heading', { name: 'Bakery' });
  const boxBefore = await bakeryTitle.boundingBox();

  for (const name of PRODUCE.slice(0, 5)) await getCheckbox(page, name).tap();

  await expect(page.getByText('11 of 16 left')).toBeVisible();
  expect(await bakeryTitle.boundingBox()).toEqual(boxBefore);
});

test('holds its rows still when another member adds one above them', async ({ openApp }) => {
  const { owner, member } = await createHousehold();
  const listId = await createList(owner, LONG_LIST);
  const page = await openApp(owner, `/lists/${listId}`);
  await getCheckbox(page, 'apples').waitFor();
  await page.getByTestId('aisle-list').evaluate(element => (element.scrollTop = 600));
  await page.waitForTimeout(SCROLL_END_DELAY_MS);
  const boxBefore = await getCheckbox(page, 'bacon').boundingBox();

  await addItems(member, listId, ['broccoli']);

  await page.getByText('17 of 17 left').waitFor();
  await expect.poll(() => getCheckbox(page, 'bacon').boundingBox()).toEqual(boxBefore);
});

test('starts at the aisle that is moved to the front', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(user, `/lists/${await createList(user, LONG_LIST)}`);
  await openShopInStore(page);
  await pressButton(page, 'Aisle order');

  await pressButton(page, 'Move Bakery earlier');
  await pressButton(page, 'Done');

  await expect(getCheckbox(page, '^bread,')).toBeInViewport();
});

test('orders the next shop as the last one was checked', async ({ openApp }) => {
  const user = await createUser();
  const listId = await createList(user, ['apples', 'bread', 'milk']);
  const page = await openApp(user, `/lists/${listId}`);
  await openShopInStore(page);
  for (const name of ['^milk', '^bread', '^apples']) await getCheckbox(page, name).tap();

  await pressButton(page, 'Finish shopping');
  await pressButton(page, 'Undo');

  const getTop = async name => (await page.getByRole('heading', { name }).boundingBox()).y;
  await expect.poll(async () => (await getTop('Dairy & eggs')) < (await getTop('Fruit & veg'))).toBe(true);
});
