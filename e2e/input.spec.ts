import { expect, test } from './support/fixtures';
import { getItemField, openNewList, ROBIN, submitText } from './support/input';
import { getItems } from './support/lists';

function recordAiRequests(page) {
  const urls = [];
  page.on('request', request => request.url().includes('/ai/') && urls.push(request.url()));
  return urls;
}

test('asks for AI consent before any request', async ({ openApp }) => {
  const { page } = await openNewList(openApp, { hasAiConsent: false });
  const aiRequestUrls = recordAiRequests(page);

  await submitText(page, 'milk, bread');

  await expect(page.getByRole('heading', { name: 'Let AI read what you add?' })).toBeVisible();
  expect(aiRequestUrls).toEqual([]);
});

test('continues to Parse review once AI is allowed', async ({ openApp }) => {
  const { page } = await openNewList(openApp, { hasAiConsent: false });
  await submitText(page, 'milk, bread');

  await page.getByRole('button', { name: 'Allow' }).click();

  await expect(page.getByRole('button', { name: 'Add 2 items' })).toBeVisible();
});

test('marks an avoided item keptAnyway after confirmation', async ({ openApp }) => {
  const { page, user, listId } = await openNewList(openApp, { person: ROBIN });
  await submitText(page, 'peanut butter');
  await expect(page.getByText('Robin is allergic to peanuts. Keep anyway?')).toBeVisible();

  await page.getByRole('button', { name: 'Keep anyway' }).click();

  await expect
    .poll(() => getItems(user, listId))
    .toMatchObject([{ text: 'peanut butter', status: 'confirmed', avoidFlag: 'keptAnyway' }]);
});

test('holds an unanswered conflict as pending', async ({ openApp }) => {
  const { page, user, listId } = await openNewList(openApp, { person: ROBIN });
  await submitText(page, 'bread and peanut butter');

  await page.getByRole('button', { name: 'Add 1 item' }).click();

  await expect
    .poll(() => getItems(user, listId))
    .toMatchObject([{ status: 'confirmed' }, { text: 'peanut butter', status: 'pending' }]);
});

test('turns a dish and single items into priced rows', async ({ openApp }) => {
  const { page, user, listId } = await openNewList(openApp);
  await submitText(page, 'tacos for 4, 2 litres of milk and bananas');

  await page.getByRole('button', { name: /^Add \d+ items$/ }).click();

  const getMatchedNames = async () =>
    (await getItems(user, listId))
      .filter(({ row }) => row?.matches.every(({ status }) => status === 'matched'))
      .map(({ name }) => name);
  await expect.poll(getMatchedNames).toEqual(expect.arrayContaining(['beef mince', 'milk', 'bananas']));
});

test('replaces one proposed dinner', async ({ openApp }) => {
  const { page } = await openNewList(openApp);
  await submitText(page, 'one dinner for four');
  const replaceButton = page.getByRole('button', { name: /^Try another instead of/ });
  const firstLabel = await replaceButton.getAttribute('aria-label');

  await replaceButton.click();

  await expect(replaceButton).not.toHaveAttribute('aria-label', firstLabel);
});

test('shows the row that an amount will join', async ({ openApp }) => {
  const { page } = await openNewList(openApp, { items: [{ text: 'beef mince', quantity: 250, unit: 'g' }] });

  await submitText(page, '500 g beef mince and milk');

  await expect(page.getByText('Joins the 250 g on your list')).toBeVisible();
});

test('offers one more of an item that is already on the list', async ({ openApp }) => {
  const { page } = await openNewList(openApp, { items: ['milk'] });
  await submitText(page, 'milk');

  await page.getByRole('button', { name: 'Add one more' }).click();

  await expect(page.getByText(/^Milk\s2$/i)).toBeVisible();
});

test('replaces plain items with their reviewed ones', async ({ openApp }) => {
  const { page, user, listId } = await openNewList(openApp, {
    items: [{ text: 'um two litres of milk', isPlain: true }],
  });
  await page.getByRole('button', { name: 'Review', exact: true }).click();

  await page.getByRole('button', { name: 'Add 1 item' }).click();

  await expect
    .poll(() => getItems(user, listId))
    .toMatchObject([{ text: 'milk', quantity: 2, unit: 'l', isPlain: false }]);
});

test('keeps the text in the field after going back from Parse review', async ({ openApp }) => {
  const { page } = await openNewList(openApp);
  await submitText(page, 'milk, bread');
  await page.getByRole('heading', { name: 'Check your items' }).waitFor();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(getItemField(page)).toHaveValue('milk, bread');
});
