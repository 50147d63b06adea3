import { createUser, signInSeededUser } from '../support/api';
import { openTab, pressButton } from '../support/household';
import { ROBIN, submitText } from '../support/input';
import { createList, openShopInStore } from '../support/lists';
import { openCompare } from '../support/prices';
import { openRecipe } from '../support/recipes';
import { captureScene, test } from '../support/scene';

const LARGE_TEXT_QUERY = '?fontScale=2';
const LONG_LIST_NAME = 'Zoë & Māui’s big Matariki weekend shop 🎉🥝';
const ITEMS = [
  { text: 'blueberries', quantity: 2, unit: 'punnet', note: 'Only if they’re on special 🫐' },
  'crème fraîche',
  'extra virgin olive oil from the co-operative on the corner',
];

async function openLongList(openApp, query) {
  const user = await createUser();
  await user.api.post('/people', ROBIN);
  const page = await openApp(user, `/lists/${await createList(user, ITEMS, { name: LONG_LIST_NAME })}${query}`);
  await page.getByText('Blueberries').first().waitFor();
  return page;
}

test('long names, accents and emoji', async ({ openApp }) => {
  const page = await openLongList(openApp, '');
  await captureScene(page, 'long-names');
  await openShopInStore(page);
  await captureScene(page, 'long-names-shop');
});

test('a list with large text', async ({ openApp }) => {
  const page = await openLongList(openApp, LARGE_TEXT_QUERY);
  await submitText(page, 'strawberries');
  await page.getByText('Strawberries added').waitFor();
  await captureScene(page, 'large-text-list');
  await submitText(page, 'tacos for four');
  await page.getByText('Serves 4').waitFor();
  await captureScene(page, 'large-text-parse-review');
});

test('shopping and comparing with large text', async ({ openApp }) => {
  const page = await openLongList(openApp, LARGE_TEXT_QUERY);
  await openShopInStore(page);
  await captureScene(page, 'large-text-shop');
  await pressButton(page, 'Back');
  await openCompare(page);
  await captureScene(page, 'large-text-compare');
});

test('tabs with large text', async ({ openApp }) => {
  const page = await openApp(await signInSeededUser(), `/${LARGE_TEXT_QUERY}`);
  await page.getByText('Weekly shop').waitFor();
  await captureScene(page, 'large-text-lists');
  await openTab(page, 'Settings');
  await captureScene(page, 'large-text-settings');
  await openRecipe(page, 'Weeknight chicken curry');
  await captureScene(page, 'large-text-recipe');
});
