import { createUser } from '../support/api';
import { addPerson, pressButton } from '../support/household';
import { addItems, createList, editItems, openListWith, openReadOnlyList } from '../support/lists';
import { failRequests, stallRequests, transformResponses } from '../support/network';
import { openItemDetail } from '../support/prices';
import { captureLoading, captureScene, captureScrolledTo, captureWhenVisible, expect, test } from '../support/scene';

const MINCE = { text: 'beef mince', quantity: 750, unit: 'g', note: 'Not the lean one', dishName: 'beef tacos' };

async function openItem(openApp, item, label, { person, ...listOptions } = {}) {
  const user = await createUser();
  if (person) await addPerson(user, person);
  const listId = await createList(user, ['bread'], listOptions);
  const [itemId] = await addItems(user, listId, [item]);
  const page = await openApp(user, `/lists/${listId}`);
  await openItemDetail(page, label);
  return { page, user, listId, itemId };
}

test('a matched item', async ({ openApp }) => {
  const { page } = await openItem(openApp, MINCE, '750 g beef mince');
  await page.getByText('Tap to swap').waitFor();
  await captureScene(page, 'item-detail');
  await pressButton(page, 'Keep');
  await page.getByText('Your choice').waitFor();
  await captureScene(page, 'item-kept');
  await pressButton(page, /^Aisle/);
  await captureScene(page, 'item-aisle');
  await pressButton(page, 'Close');
  await captureScene(page, 'item-fields');
  await pressButton(page, 'Edit item');
  await page.getByRole('textbox', { name: 'Note' }).fill('Only if it is on special');
  await pressButton(page, 'Close');
  await pressButton(page, 'Keep editing');
  await expect(page.getByRole('dialog')).toHaveCount(1);
  await captureScene(page, 'item-edit');
});

test('product info', async ({ openApp }) => {
  const { page } = await openItem(openApp, 'cheddar', 'cheddar');
  await page
    .getByTestId('current-match')
    .getByRole('button', { name: /^About/ })
    .click();
  await captureScene(page, 'product-info');
});

test('swap', async ({ openApp }) => {
  const person = { displayLabel: 'Robin', allergies: ['peanuts'] };
  const { page } = await openItem(openApp, { text: 'bananas', quantity: 6 }, '6 bananas', { person });
  await captureScene(page, 'item-weighed');
  await pressButton(page, 'Swap');
  await page.getByRole('textbox').last().fill('biscuits');
  await page.getByText('Out of stock').waitFor();
  await captureScene(page, 'swap');
  await page.getByRole('textbox').last().fill('ski boots');
  await page.getByText('Nothing found').waitFor();
  await captureScene(page, 'swap-empty');
  await page.getByRole('textbox').last().fill('peanut butter');
  await pressButton(page, /^Swap to .*peanut butter/i);
  await captureScene(page, 'swap-conflict');
});

for (const [sceneName, item, label, options] of [
  ['item-unsure', 'black rice', 'black rice'],
  ['item-not-found', 'satay sauce', 'satay sauce'],
  ['item-plain', { text: '2 leeks', isPlain: true }, '2 leeks'],
  ['item-no-stores', { text: 'milk', note: 'Blue top' }, 'milk', { branchIds: [] }],
]) {
  test(sceneName, async ({ openApp }) => {
    const { page } = await openItem(openApp, item, label, options);
    await captureScene(page, sceneName);
  });
}

test('an item that changes while it is open', async ({ openApp }) => {
  const { page, user, listId, itemId } = await openItem(openApp, 'peanut butter', 'peanut butter');
  await addPerson(user, { displayLabel: 'Robin', allergies: ['peanuts'] });
  await page.getByRole('button', { name: /^Keep anyway/ }).waitFor();
  await captureScene(page, 'item-pending');
  await editItems(user, listId, { [itemId]: { status: 'removed' } });
  await page.getByText('This item is gone').waitFor();
  await captureScene(page, 'item-gone');
});

test('offline', async ({ openApp }) => {
  const { page } = await openItem(openApp, MINCE, '750 g beef mince');
  await page.context().setOffline(true);
  await page.getByRole('tab', { name: /^Fernfield/ }).click();
  await pressButton(page, 'More packs');
  await captureScene(page, 'item-offline');
  await pressButton(page, 'Swap');
  await page.getByText('Couldn’t search this store').waitFor();
  await captureScene(page, 'swap-error');
});

test('read-only', async ({ openApp }) => {
  const { page } = await openReadOnlyList(openApp, [MINCE]);
  await openItemDetail(page, '750 g beef mince');
  await captureScene(page, 'item-read-only');
});

test('options and search results that have not loaded', async ({ openApp }) => {
  const { page } = await openListWith(openApp, ['milk']);
  await stallRequests(page, '/match');
  await openItemDetail(page, 'milk');
  await captureScrolledTo(page, 'Other options', 'item-options-loading');
  await failRequests(page, '/match');
  await page.getByRole('tab', { name: /^Fernfield/ }).click();
  await captureScrolledTo(page, 'Something went wrong', 'item-options-error');
  await stallRequests(page, '/products/search');
  await pressButton(page, 'Swap');
  await captureLoading(page, 'swap-loading');
});

test('every option, and swapping to one', async ({ openApp }) => {
  const { page } = await openItem(openApp, 'milk', 'milk');
  await pressButton(page, /^Show \d+ more/);
  await captureScrolledTo(page, 'On your list', 'item-options-expanded');
  await pressButton(page, /^Swap to/);
  await captureWhenVisible(page, 'Swapped to', 'item-swapped');
});

test('an invalid edit', async ({ openApp }) => {
  const { page } = await openItem(openApp, 'milk', 'milk');
  await pressButton(page, 'Edit item');
  await page.getByRole('textbox', { name: 'Name' }).clear();
  await page.getByRole('textbox', { name: 'Amount' }).fill('lots');
  await captureWhenVisible(page, 'Enter a name', 'item-edit-error');
  await pressButton(page, 'Close');
  await captureWhenVisible(page, 'Discard your changes?', 'discard-changes');
});

const PEANUT_CONFLICT = { kind: 'allergy', value: 'peanuts', personLabels: ['Robin'] };

for (const [sceneName, status, productOverrides] of [
  ['item-matching', 'matching'],
  ['item-match-failed', 'failed'],
  ['item-substituted', 'matched', { isSubstituted: true }],
  ['item-conflicting-product', 'conflicting', { conflicts: [PEANUT_CONFLICT] }],
]) {
  test(sceneName, async ({ openApp }) => {
    const user = await createUser();
    const listPath = `/lists/${await createList(user, ['dark chocolate'])}`;
    const beforeLoad = page =>
      transformResponses(page, `${listPath}*`, delta => {
        for (const match of delta.items.flatMap(item => item.row.matches)) {
          Object.assign(match, {
            status,
            product: productOverrides ? { ...match.product, ...productOverrides } : null,
          });
        }
        return delta;
      });
    const page = await openApp(user, listPath, { beforeLoad });
    await captureWhenVisible(page, 'Price this list now', `list-${sceneName}`);
    await openItemDetail(page, 'dark chocolate');
    await captureScene(page, sceneName);
  });
}
