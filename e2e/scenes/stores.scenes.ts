import { createUser, signInSeededUser } from '../support/api';
import { openTab, pressButton } from '../support/household';
import { transformResponses } from '../support/prices';
import { captureScene, test } from '../support/scene';
import { SERVER_URL } from '../support/urls';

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
  await page.route(`${SERVER_URL}/store-set`, route => route.abort());
  await openTab(page, 'Stores');
  await page.getByText('Couldn’t load your stores').waitFor();
  await captureScene(page, 'stores-error');
});
