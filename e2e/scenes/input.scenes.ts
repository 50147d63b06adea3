import { chooseDevOption } from '../support/devMenu';
import { pressButton } from '../support/household';
import { getItemField, openNewList, SAMPLE_ITEMS, submitText } from '../support/input';
import { stallRequests, transformResponses } from '../support/network';
import { captureScene, captureWhenVisible, test } from '../support/scene';
import { startTouch } from '../support/touch';

test('AI consent, then plain items', async ({ openApp }) => {
  const { page } = await openNewList(openApp, { items: SAMPLE_ITEMS, hasAiConsent: false });
  await submitText(page, 'milk, 2 leeks');
  await captureScene(page, 'ai-consent');
  await page.getByRole('button', { name: 'Not now' }).click();
  await captureScene(page, 'plain-items');
});

test('suggestions and a refusal', async ({ openApp }) => {
  const { page } = await openNewList(openApp, { items: [...SAMPLE_ITEMS, { text: '2 leeks', isPlain: true }] });
  await captureScene(page, 'plain-items-review');
  await getItemField(page).fill('2 chi');
  await captureScene(page, 'suggestions');
  await submitText(page, 'apples and pears, '.repeat(1200));
  await captureScene(page, 'input-too-long');
});

test('voice', async ({ openApp }) => {
  const { page } = await openNewList(openApp, { items: SAMPLE_ITEMS });
  const touch = await startTouch(page.getByRole('button', { name: 'Add by voice' }));
  await page.getByText('and some').waitFor();
  await captureScene(page, 'voice-holding');
  await touch.moveBy(0, -120);
  await touch.release();
  await captureScene(page, 'voice-locked');
});

test('text that adds nothing', async ({ openApp }) => {
  const { page } = await openNewList(openApp, { items: SAMPLE_ITEMS });
  await transformResponses(page, '/ai/parse', result => ({ ...result, items: [] }));
  await submitText(page, 'that’s all');
  await captureWhenVisible(page, 'We didn’t find anything', 'input-nothing-found');
  await page.unrouteAll();
  await submitText(page, 'broccoli');
  await captureWhenVisible(page, 'Already on the list', 'input-already-listed');
});

test('a slow parse', async ({ openApp }) => {
  const { page } = await openNewList(openApp, { items: SAMPLE_ITEMS });
  await stallRequests(page, '/ai/parse');
  await submitText(page, 'tacos for four');
  await captureWhenVisible(page, 'This is taking a while', 'input-slow');
});

test('a short tap on the mic, then a slow recognizer', async ({ openApp }) => {
  const { page } = await openNewList(openApp, { items: SAMPLE_ITEMS });
  await chooseDevOption(page, 'Last word is slow');
  await page.getByRole('button', { name: 'Add by voice' }).tap();
  await captureWhenVisible(page, 'Hold the mic', 'voice-tap-hint');
  await page.getByRole('button', { name: 'Add by voice' }).tap();
  await pressButton(page, 'Hands-free');
  await page.getByText('and some').waitFor();
  await pressButton(page, 'Done');
  await captureWhenVisible(page, 'Finishing…', 'voice-finishing');
});

for (const [sceneName, optionLabel] of [
  ['voice-denied', 'Microphone denied'],
  ['voice-model-missing', 'Language not downloaded'],
  ['voice-unsupported', 'No on-device speech'],
]) {
  test(sceneName, async ({ openApp }) => {
    const { page } = await openNewList(openApp, { items: SAMPLE_ITEMS });
    await pressButton(page, 'Back');
    await chooseDevOption(page, optionLabel);
    await pressButton(page, /^Weekly shop/);
    await captureWhenVisible(page, /voice/, sceneName);
  });
}
