import { signInSeededUser } from '../support/api';
import { openWidget, sendShortcut } from '../support/devMenu';
import { addPerson, createOwner } from '../support/household';
import { createList } from '../support/lists';
import { captureScene, test } from '../support/scene';

async function captureWidget(page, expectedText, sceneName) {
  const widget = await openWidget(page);
  await widget.getByText(expectedText).waitFor();
  await captureScene(page, sceneName, { scrollTarget: widget });
}

test('widget', async ({ openApp }) => {
  const page = await openApp(await signInSeededUser());
  await page.getByText('Weekly shop').waitFor();
  const widget = await openWidget(page);
  for (const [chipLabel, sceneName] of [
    ['Show Weekly shop', 'widget'],
    ['Show a deleted list', 'widget-deleted-list'],
  ]) {
    await page.getByRole('checkbox', { name: chipLabel }).click();
    await captureScene(page, sceneName, { scrollTarget: widget });
  }
});

for (const [sceneName, items, expectedText] of [
  ['widget-empty-list', [], 'Weekly shop'],
  ['widget-all-done', [{ text: 'milk', checked: true }], 'All done'],
]) {
  test(sceneName, async ({ openApp }) => {
    const owner = await createOwner();
    await createList(owner, items);
    await captureWidget(await openApp(owner), expectedText, sceneName);
  });
}

test('widget without a list', async ({ openApp }) => {
  await captureWidget(await openApp(await createOwner()), 'No lists', 'widget-no-lists');
});

test('widget while signed out', async ({ openApp }) => {
  await captureWidget(await openApp(), 'Sign in', 'widget-signed-out');
});

test('avoided item from the voice shortcut', async ({ openApp }) => {
  const owner = await createOwner();
  await addPerson(owner, { displayLabel: 'Robin', allergies: ['peanuts'] });
  await createList(owner, ['milk']);
  const page = await openApp(owner);
  await page.getByText('Weekly shop').waitFor();
  await sendShortcut(page, 'peanut butter');
  await page.getByText('Notify me').waitFor();
  await captureScene(page, 'shortcut-needs-ok');
});

test('requests from the voice shortcut', async ({ openApp }) => {
  const owner = await createOwner();
  await createList(owner, ['milk']);
  const page = await openApp(owner);
  await page.getByText('Weekly shop').waitFor();
  await sendShortcut(page, 'two lemons');
  await page.getByText('Lemons added to Weekly shop').waitFor();
  await captureScene(page, 'shortcut-added');
  await sendShortcut(page, 'eggs and some rye bread');
  await page.getByText('Check your items').waitFor();
  await page.getByText('Lemons added to Weekly shop').waitFor({ state: 'hidden' });
  await captureScene(page, 'shortcut-review');
});
