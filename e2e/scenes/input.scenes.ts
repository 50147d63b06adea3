import { getItemField, openNewList, ROBIN, submitText } from '../support/input';
import { captureScene, test } from '../support/scene';
import { startTouch } from '../support/touch';

const ITEMS = [{ text: 'bananas', quantity: 6 }, 'broccoli', { text: 'beef mince', quantity: 250, unit: 'g' }];
const waitForPrices = page => page.getByRole('button', { name: /^Edit/ }).getByText(/^\$/).first().waitFor();

test('AI consent, then plain items', async ({ openApp }) => {
  const { page } = await openNewList(openApp, { items: ITEMS, hasAiConsent: false });
  await submitText(page, 'milk, 2 leeks');
  await captureScene(page, 'ai-consent');
  await page.getByRole('button', { name: 'Not now' }).click();
  await captureScene(page, 'plain-items');
});

test('suggestions and a refusal', async ({ openApp }) => {
  const { page } = await openNewList(openApp, { items: [...ITEMS, { text: '2 leeks', isPlain: true }] });
  await captureScene(page, 'plain-items-review');
  await getItemField(page).fill('2 chi');
  await captureScene(page, 'suggestions');
  await submitText(page, 'apples and pears, '.repeat(1200));
  await captureScene(page, 'input-too-long');
});

test('voice', async ({ openApp }) => {
  const { page } = await openNewList(openApp, { items: ITEMS });
  const touch = await startTouch(page.getByRole('button', { name: 'Add by voice' }));
  await page.getByText('and some').waitFor();
  await captureScene(page, 'voice-holding');
  await touch.moveBy(0, -120);
  await touch.release();
  await captureScene(page, 'voice-locked');
});

test('microphone denied', async ({ openApp }) => {
  const { page } = await openNewList(openApp, { items: ITEMS });
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Dev menu' }).click();
  await page.getByRole('checkbox', { name: 'Microphone denied' }).click();
  await page.getByRole('button', { name: 'Close dev menu' }).click();
  await page.getByText('Weekly shop').click();
  await captureScene(page, 'voice-denied');
});

test('Parse review', async ({ openApp }) => {
  const { page } = await openNewList(openApp, { items: ITEMS, person: ROBIN });
  await submitText(page, 'Tacos for four, milk and peanut butter');
  await waitForPrices(page);
  await captureScene(page, 'parse-review');
  await page.getByRole('button', { name: /^Edit beef mince/ }).click();
  await captureScene(page, 'parse-review-edit');
});

test('Parse review with proposed meals', async ({ openApp }) => {
  const { page } = await openNewList(openApp);
  await submitText(page, 'three dinners for four');
  await waitForPrices(page);
  await captureScene(page, 'parse-review-meals');
});

test('Parse review with omitted ingredients', async ({ openApp }) => {
  const { page } = await openNewList(openApp, { person: { ...ROBIN, allergies: ['peanuts', 'gluten'] } });
  await submitText(page, 'chicken satay for 2');
  await waitForPrices(page);
  await captureScene(page, 'parse-review-omitted');
});

test('Parse review with two readings', async ({ openApp }) => {
  const { page } = await openNewList(openApp);
  await submitText(page, 'lasagne');
  await waitForPrices(page);
  await captureScene(page, 'parse-review-readings');
});
