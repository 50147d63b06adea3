import { expect, test } from './support/fixtures';
import { getItemField, openNewList } from './support/input';
import { getItems } from './support/lists';
import { startTouch } from './support/touch';

const getMic = page => page.getByRole('button', { name: 'Add by voice' });
const getListeningPanel = page => page.getByRole('dialog', { name: 'Listening' });

/** The sample phrase ends in "some bananas", and its last word arrives only after the release. */
const waitForSecondLastWord = page => expect(getListeningPanel(page)).toContainText('and some');

test('sliding left adds nothing', async ({ openApp }) => {
  const { page, user, listId } = await openNewList(openApp);
  const touch = await startTouch(getMic(page));
  await expect(getListeningPanel(page)).toContainText('Tacos for');

  await touch.moveBy(-160, 0);
  await touch.release();

  await expect(getListeningPanel(page)).toBeHidden();
  await expect(getItemField(page)).toHaveValue('');
  expect(await getItems(user, listId)).toEqual([]);
});

test('waits for the last word after the release', async ({ openApp }) => {
  const { page } = await openNewList(openApp);
  const touch = await startTouch(getMic(page));
  await waitForSecondLastWord(page);

  await touch.release();

  await expect(page.getByText('“Tacos for four, two litres of milk and some bananas”')).toBeVisible();
});

test('keeps listening after sliding up, until Done', async ({ openApp }) => {
  const { page } = await openNewList(openApp);
  const touch = await startTouch(getMic(page));
  await touch.moveBy(0, -120);
  await touch.release();
  await waitForSecondLastWord(page);

  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('heading', { name: 'Check your items' })).toBeVisible();
});

test('takes a held mouse button too', async ({ openApp }) => {
  const { page } = await openNewList(openApp);
  await getMic(page).hover();
  await page.mouse.down();
  await waitForSecondLastWord(page);

  await page.mouse.up();

  await expect(page.getByRole('heading', { name: 'Check your items' })).toBeVisible();
});

test('listens hands-free from the keyboard', async ({ openApp }) => {
  const { page } = await openNewList(openApp);

  await getMic(page).press('Enter');

  await expect(getListeningPanel(page).getByRole('button', { name: 'Done' })).toBeVisible();
});
