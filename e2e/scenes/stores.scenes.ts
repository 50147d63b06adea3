import { subDays } from 'date-fns/subDays';
import { createUser, signInSeededUser } from '../support/api';
import { lapseSubscription, openTab, pressButton } from '../support/household';
import { chooseListAction, createHousehold, createList, openListWith } from '../support/lists';
import { abortRequests, failRequests, stallRequests, transformResponses } from '../support/network';
import { captureLoading, captureScene, captureWhenVisible, test } from '../support/scene';

test('the seeded household', async ({ openApp }) => {
  const page = await openApp(await signInSeededUser());
  await openTab(page, 'Stores');
  await page.getByText('Your default stores').waitFor();
  await captureScene(page, 'stores');
  await page.getByRole('textbox').fill('harbour');
  await captureScene(page, 'stores-search');
  await page.getByRole('textbox').fill('atlantis');
  await captureScene(page, 'stores-no-results');
  await pressButton(page, 'Clear search');
  await pressButton(page, /^Beach house, \w+ \w+ \w+/);
  await page.getByText('Its own stores').waitFor();
  await captureScene(page, 'list-stores');
  await page.context().setOffline(true);
  await captureScene(page, 'list-stores-offline');
});

test('a member with inherited defaults', async ({ openApp }) => {
  const page = await openApp(await signInSeededUser('member'));
  await openTab(page, 'Stores');
  await page.getByText('chose these for the household').waitFor();
  await captureScene(page, 'stores-inherited');
});

test('a new account', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await openTab(page, 'Stores');
  await page.getByText('Alder City').waitFor();
  await captureScene(page, 'stores-none-chosen');
});

test('no catalogue', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await transformResponses(page, '/branches*', () => []);
  await openTab(page, 'Stores');
  await page.getByText('No stores yet').waitFor();
  await captureScene(page, 'stores-no-catalogue');
});

test('stores that have not loaded', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await abortRequests(page, '/store-set');
  await openTab(page, 'Stores');
  await page.getByText('Couldn’t load your stores').waitFor();
  await captureScene(page, 'stores-error');
});

test('stores that are loading', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await stallRequests(page, '/store-set');
  await openTab(page, 'Stores');
  await captureLoading(page, 'stores-loading');
});

test('a search that has not loaded', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await stallRequests(page, '/branches*');
  await openTab(page, 'Stores');
  await page.getByRole('textbox').fill('harbour');
  await captureLoading(page, 'stores-search-loading');
  await abortRequests(page, '/branches*');
  await page.getByRole('textbox').fill('tally');
  await captureWhenVisible(page, 'We couldn’t reach Punnet', 'stores-search-error');
});

test('old prices, a failed save and going offline', async ({ openApp }) => {
  const page = await openApp(await createUser());
  const pricesUpdatedAt = subDays(new Date(), 12).toISOString();
  await transformResponses(page, '/branches*', branches => branches.map(branch => ({ ...branch, pricesUpdatedAt })));
  await openTab(page, 'Stores');
  await page.getByText('Alder City').waitFor();
  await failRequests(page, '/store-set');
  await pressButton(page, 'Use all three in Alder City');
  await captureWhenVisible(page, 'Something went wrong', 'stores-save-error');
  await page.context().setOffline(true);
  await captureWhenVisible(page, 'changing stores needs', 'stores-offline');
});

test('choosing stores for one list', async ({ openApp }) => {
  const user = await createUser();
  await createList(user, ['milk']);
  const page = await openApp(user);
  await openTab(page, 'Stores');
  await pressButton(page, /^Choose stores for a list/);
  await captureWhenVisible(page, 'Which list?', 'stores-choose-list');
  await pressButton(page, 'Weekly shop');
  await captureWhenVisible(page, 'These are the default stores', 'list-stores-default');
});

test('a list’s stores without defaults', async ({ openApp }) => {
  const { page } = await openListWith(openApp, ['milk'], { branchIds: [] });
  await pressButton(page, 'Find a store');
  await captureWhenVisible(page, 'we’ll price this list there', 'list-stores-none');
  await pressButton(page, 'Use all three in Alder City');
  await captureWhenVisible(page, 'Its own stores', 'list-stores-make-default');
});

test('a list’s stores after a lapse', async ({ openApp }) => {
  const { owner, member } = await createHousehold();
  const page = await openApp(member, `/lists/${await createList(owner, ['milk'])}`);
  await chooseListAction(page, 'Stores for this list');
  await lapseSubscription(owner);
  await captureWhenVisible(page, 'subscription has ended', 'list-stores-read-only');
});
