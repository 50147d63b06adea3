import { signInSeededUser } from '../support/api';
import { addPerson, pressButton } from '../support/household';
import { addItems, openListWith, openReadOnlyList } from '../support/lists';
import { abortRequests, stallRequests, transformResponses } from '../support/network';
import { COAST_BRANCH_IDS, openCompare } from '../support/prices';
import { captureScene, captureScrolledTo, captureWhenVisible, test } from '../support/scene';

const GROCERIES = [
  { text: 'beef mince', quantity: 750, unit: 'g' },
  { text: 'bananas', quantity: 6 },
  'milk',
  'cheddar',
];

test('the seeded list', async ({ openApp }) => {
  const page = await openApp(await signInSeededUser());
  await pressButton(page, /^Weekly shop/);
  await openCompare(page);
  await page.getByText('Item by item').waitFor();
  await captureScene(page, 'compare');
  await page.getByTestId('comparison-table').evaluate(element => (element.scrollTop = 600));
  await captureScene(page, 'compare-scrolled');
});

test('branches that lack different items', async ({ openApp }) => {
  const { page, user, listId } = await openListWith(openApp, [...GROCERIES, 'satay sauce', 'coke', 'black rice']);
  await addPerson(user, { displayLabel: 'Robin', allergies: ['eggs'] });
  await addItems(user, listId, ['mayonnaise']);
  await openCompare(page);
  await page.getByText('Item by item').waitFor();
  await captureScene(page, 'compare-differences');
  await pressButton(page, /^Satay sauce;/);
  await captureScene(page, 'compare-products');
  await pressButton(page, /^About/);
  await captureScene(page, 'product-info-over-compare');
  await pressButton(page, 'Close');
  await pressButton(page, /^Not found at this store/);
  await page.getByRole('button', { name: 'Search Tally Mart' }).waitFor();
  await captureScene(page, 'item-from-compare');
});

test('one branch', async ({ openApp }) => {
  const { page } = await openListWith(openApp, GROCERIES, { branchIds: ['tally-city'] });
  await openCompare(page);
  await captureScene(page, 'compare-one-store');
});

test('two branches, then an edit that cannot be priced', async ({ openApp }) => {
  const { page, user, listId } = await openListWith(openApp, GROCERIES, { branchIds: COAST_BRANCH_IDS });
  await openCompare(page);
  await captureScene(page, 'compare-two-stores');
  await abortRequests(page, '/price');
  await addItems(user, listId, ['bread']);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScene(page, 'compare-outdated');
});

test('a failed branch and old prices', async ({ openApp }) => {
  const { page } = await openListWith(openApp, GROCERIES);
  await transformResponses(page, '/price', comparison => {
    const failedTotal = comparison.totals.find(total => total.branch.id !== comparison.cheapestBranchId);
    const missingRowIds = comparison.rows.map(row => row.rowId);
    const failureMessage = 'We couldn’t get this store’s prices just now.';
    Object.assign(failedTotal, { totalCents: 0, extraCents: null, missingRowIds, failureMessage });
    comparison.rows
      .flatMap(row => row.matches.filter(match => match.branchId === failedTotal.branch.id))
      .forEach(match => Object.assign(match, { status: 'failed', product: null }));
    comparison.pricesUpdatedAt = new Date(Date.now() - 12 * 86_400_000).toISOString();
    comparison.totals.at(-1).branch.pricesUpdatedAt = comparison.pricesUpdatedAt;
    return comparison;
  });
  await openCompare(page);
  await captureScene(page, 'compare-failed-store');
});

test('no branch', async ({ openApp }) => {
  const { page } = await openListWith(openApp, GROCERIES, { branchIds: [] });
  await openCompare(page);
  await captureScene(page, 'compare-no-stores');
});

test('an empty list', async ({ openApp }) => {
  const { page, user } = await openListWith(openApp, ['eggs']);
  await openCompare(page);
  await addPerson(user, { displayLabel: 'Robin', allergies: ['eggs'] });
  await page.getByText('Nothing to price yet').waitFor();
  await captureScene(page, 'compare-empty');
});

test('prices that have not loaded', async ({ openApp }) => {
  const { page } = await openListWith(openApp, GROCERIES);
  await stallRequests(page, '/price');
  await openCompare(page);
  await captureScene(page, 'compare-loading');
  await pressButton(page, 'Back');
  await abortRequests(page, '/price');
  await openCompare(page);
  await page.getByText('Couldn’t price this list').waitFor();
  await captureScene(page, 'compare-error');
  await page.context().setOffline(true);
  await page.getByText('You’re offline').waitFor();
  await captureScene(page, 'compare-offline');
});

test('no branch on a read-only list', async ({ openApp }) => {
  const { page } = await openReadOnlyList(openApp, GROCERIES, { branchIds: [] });
  await openCompare(page);
  await captureWhenVisible(page, 'This list has no stores', 'compare-no-stores-read-only');
});

test('many missing and substituted items', async ({ openApp }) => {
  const { page } = await openListWith(openApp, [...GROCERIES, 'ski boots', 'canoe', 'trombone', 'lawnmower']);
  await transformResponses(page, '/price', comparison => {
    const [row] = comparison.rows;
    comparison.totals[0].substitutedRowIds = [row.rowId];
    row.matches[0].product.isSubstituted = true;
    return comparison;
  });
  await openCompare(page);
  await captureScrolledTo(page, 'Show all missing', 'compare-many-missing');
});

test('going offline with totals on screen', async ({ openApp }) => {
  const { page } = await openListWith(openApp, GROCERIES);
  await openCompare(page);
  await page.getByText('Item by item').waitFor();
  await page.context().setOffline(true);
  await captureWhenVisible(page, 'prices will update', 'compare-offline-totals');
});
