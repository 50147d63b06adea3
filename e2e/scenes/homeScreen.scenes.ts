import { signInSeededUser } from '../support/api';
import { openWidget, sendShortcut } from '../support/devMenu';
import { addPerson, createOwner } from '../support/household';
import { createList } from '../support/lists';
import { captureScene, test } from '../support/scene';

test('widget', async ({ openApp }) => {
  const page = await openApp(await signInSeededUser());
  await page.getByText('Weekly shop').waitFor();
  const widget = await openWidget(page);
  for (const [chipLabel, sceneName] of [
    ['Show Weekly shop', 'widget'],
    ['Show a deleted list', 'widget-deleted-list'],
  ]) {
    await page.getByRole('checkbox', { name: chipLabel }).click();
    await widget.scrollIntoViewIfNeeded();
    await captureScene(page, sceneName);
  }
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
