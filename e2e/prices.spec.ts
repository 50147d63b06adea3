import { createUser } from './support/api';
import { expect, test } from './support/fixtures';
import { addPerson, openTab, pressButton } from './support/household';
import { addItems, createList, getItems } from './support/lists';
import { COAST_BRANCH_IDS, getListRow, openCompare, openItemDetail } from './support/prices';

/** In the dev catalogue, Tally Mart has no satay sauce and only a low-confidence match for black rice. */
const MISSING_AT_TALLY = 'satay sauce';
const LOW_CONFIDENCE_AT_TALLY = 'black rice';
const GROCERIES = [{ text: 'beef mince', quantity: 750, unit: 'g' }, { text: 'bananas', quantity: 6 }, 'milk'];

async function openNewList(openApp, items) {
  const user = await createUser();
  const listId = await createList(user, items);
  return { user, listId, page: await openApp(user, `/lists/${listId}`) };
}

function parseCents(text) {
  return Math.round(100 * Number(/\$([\d.]+)/.exec(text)?.[1] ?? 0));
}

async function swapBySearch(page, query) {
  await pressButton(page, 'Swap');
  await page.getByRole('textbox', { name: 'Search Tally Mart' }).fill(query);
  await page
    .getByRole('button', { name: new RegExp(`^Swap to .*${query}`, 'i') })
    .first()
    .click();
}

async function getFirstProduct(user, listId) {
  const [item] = await getItems(user, listId);
  return item.row.matches[0].product;
}

test('shows each store a total that equals the sum of its item prices', async ({ openApp }) => {
  const { page } = await openNewList(openApp, [...GROCERIES, MISSING_AT_TALLY]);

  await pressButton(page, 'Price this list now');

  for (const chain of ['tally', 'fernfield', 'harbour']) {
    const prices = page.getByTestId(`price-${chain}-city`);
    await expect(prices).toHaveCount(4);
    const expectedCents = (await prices.allTextContents()).reduce((sum, text) => sum + parseCents(text), 0);
    const column = page.getByRole('radio', { name: new RegExp(`^${chain}`, 'i') });
    await expect(column).toContainText(`$${(expectedCents / 100).toFixed(2)}`);
  }
});

test('lists a missing item under the store that lacks it', async ({ openApp }) => {
  const { page } = await openNewList(openApp, ['milk', MISSING_AT_TALLY]);

  await pressButton(page, 'Price this list now');

  await expect(page.getByLabel(/^Missing at Tally Mart/)).toHaveText('Satay sauce');
  await expect(page.getByLabel(/^Missing at (Fernfield|Harbour Foods)/)).toHaveText(['None', 'None']);
});

test('prices a list with its own branches at those only', async ({ openApp }) => {
  const user = await createUser();
  const listId = await createList(user, ['milk']);
  await user.api.patch(`/lists/${listId}`, { branchIds: COAST_BRANCH_IDS });
  const page = await openApp(user, `/lists/${listId}`);

  await pressButton(page, 'Price this list now');

  await expect(page.getByRole('radio')).toHaveCount(2);
  await expect(page.getByRole('radio', { name: /^(Tally Mart Port Ellis|Fernfield Sandy Bay)/ })).toHaveCount(2);
});

test('compares the stores once the phone is back online', async ({ openApp }) => {
  const { page } = await openNewList(openApp, ['milk']);
  await getListRow(page, 'milk').waitFor();
  await page.context().setOffline(true);
  await openCompare(page);
  await page.getByText('Last known totals').waitFor();

  await page.context().setOffline(false);

  await expect(page.getByRole('radio')).toHaveCount(3);
});

test('compares a list at the stores that are chosen for it from Compare', async ({ openApp }) => {
  const { page } = await openNewList(openApp, ['milk']);
  await openCompare(page);
  await pressButton(page, 'Change this list’s stores');

  await pressButton(page, 'Use all three in Gannet Coast');
  await pressButton(page, 'Done');

  await expect(page.getByRole('radio', { name: /Port Ellis|Sandy Bay|The Esplanade/ })).toHaveCount(3);
});

test('prices lists at the default stores that are chosen on the Stores tab', async ({ openApp }) => {
  const user = await createUser();
  await createList(user, ['milk'], { branchIds: [] });
  const page = await openApp(user);
  await openTab(page, 'Stores');

  await page.getByRole('checkbox', { name: 'Fernfield Mill Road' }).click();

  await openTab(page, 'Lists');
  await expect(page.getByRole('button', { name: /^Weekly shop.*at Fernfield/ })).toBeVisible();
});

test('clears Unsure when the product is kept', async ({ openApp }) => {
  const { page, user, listId } = await openNewList(openApp, [LOW_CONFIDENCE_AT_TALLY]);
  await openItemDetail(page, LOW_CONFIDENCE_AT_TALLY);
  await expect(page.getByTestId('current-match')).toContainText('Unsure');

  await pressButton(page, 'Keep');

  await expect(page.getByTestId('current-match')).not.toContainText('Unsure');
  await expect.poll(() => getFirstProduct(user, listId)).toMatchObject({ isSelected: true, isLowConfidence: false });
});

test('swaps to a product that is found at the active store', async ({ openApp }) => {
  const { page } = await openNewList(openApp, ['milk']);
  await openItemDetail(page, 'milk');

  await swapBySearch(page, 'oat milk');

  await expect(page.getByTestId('current-match')).toContainText(/oat milk/i);
});

test('keeps the allergy warning on a conflicting product that is swapped to', async ({ openApp }) => {
  const { page, user } = await openNewList(openApp, ['jam']);
  await addPerson(user, { displayLabel: 'Robin', allergies: ['peanuts'] });
  await openItemDetail(page, 'jam');

  await swapBySearch(page, 'peanut butter');
  await pressButton(page, 'Swap anyway');

  await expect(page.getByTestId('current-match')).toContainText(/peanut butter.*Robin is allergic to peanuts/i);
});

test('matches the next addition of a food to the product that was swapped to', async ({ openApp }) => {
  const { page, user } = await openNewList(openApp, ['milk']);
  await openItemDetail(page, 'milk');
  await swapBySearch(page, 'oat milk');
  await page.getByText('Your choice').waitFor();

  const nextListId = await createList(user, ['milk'], { name: 'Next week' });

  await page.goto(`/lists/${nextListId}`);
  await expect(getListRow(page, 'milk')).toContainText(/oat milk/i);
});

test('prices the pack count that is set by hand', async ({ openApp }) => {
  const { page, user, listId } = await openNewList(openApp, ['milk']);
  const { lineTotalCents } = await getFirstProduct(user, listId);
  await openItemDetail(page, 'milk');

  await pressButton(page, 'More packs');
  await pressButton(page, 'More packs');

  await expect(page.getByRole('tab', { name: /^Tally Mart/ })).toContainText(((3 * lineTotalCents) / 100).toFixed(2));
});

test('finds a product for a plain item on request', async ({ openApp }) => {
  const { page, user, listId } = await openNewList(openApp, ['milk']);
  await addItems(user, listId, [{ text: '2 leeks', isPlain: true }]);
  await openItemDetail(page, '2 leeks');

  await pressButton(page, 'Find a product');

  await expect(page.getByTestId('current-match')).toContainText('Leeks');
});

test('opens Product info from a row’s photo', async ({ openApp }) => {
  const { page } = await openNewList(openApp, ['cheddar']);

  await pressButton(page, /^About/);

  await expect(page.getByRole('dialog', { name: 'Product info' })).toContainText('Contains milk');
});
