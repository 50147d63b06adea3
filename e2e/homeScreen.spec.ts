import { openWidget, sendShortcut } from './support/devMenu';
import { expect, test } from './support/fixtures';
import { addPerson, createOwner, openTab, pressButton } from './support/household';
import { addItems, createHousehold, createList, getCheckbox, getItems } from './support/lists';

async function openLists(openApp, user) {
  const page = await openApp(user);
  await page.getByText('Weekly shop').waitFor();
  return page;
}

test('the widget follows a tick', async ({ openApp }) => {
  const owner = await createOwner();
  const page = await openApp(owner, `/lists/${await createList(owner, ['milk', 'bananas'])}`);

  await getCheckbox(page, 'milk').click();

  await expect(await openWidget(page)).toHaveText('Weekly shop1 leftBananas');
});

test('a tap on the widget opens its list', async ({ openApp }) => {
  const owner = await createOwner();
  await createList(owner, ['milk']);
  const page = await openLists(openApp, owner);

  await (await openWidget(page)).click();

  await expect(getCheckbox(page, 'milk')).toBeVisible();
});

test('signing out clears the widget', async ({ openApp }) => {
  const owner = await createOwner();
  await createList(owner, ['milk']);
  const page = await openLists(openApp, owner);
  await openTab(page, 'Settings');

  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(await openWidget(page)).toHaveText('PunnetSign inOpen Punnet to see your list here.');
});

test('a Siri request for several items reaches the list through Parse review', async ({ openApp }) => {
  const owner = await createOwner();
  const listId = await createList(owner);
  const page = await openLists(openApp, owner);

  await sendShortcut(page, 'two lemons and some milk');
  await pressButton(page, 'Add 2 items');

  await expect.poll(() => getItems(owner, listId)).toMatchObject([{ text: 'lemons', quantity: 2 }, { text: 'milk' }]);
});

test('a Siri request for a dish opens its ingredients for review', async ({ openApp }) => {
  const owner = await createOwner();
  await createList(owner);
  const page = await openLists(openApp, owner);

  await sendShortcut(page, 'tacos for four');

  await expect(page.getByRole('heading', { name: 'Check your items' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: /mince/i })).toBeChecked();
});

test('an avoided item from Siri waits for an answer', async ({ openApp }) => {
  const owner = await createOwner();
  await addPerson(owner, { displayLabel: 'Robin', allergies: ['peanuts'] });
  const listId = await createList(owner);
  const page = await openLists(openApp, owner);

  await sendShortcut(page, 'peanut butter');

  await expect(page.getByText('Peanut butter needs your OK')).toBeVisible();
  await expect.poll(() => getItems(owner, listId)).toMatchObject([{ status: 'pending', avoidFlag: 'asked' }]);
});

test('a link from another app only fills the field of the named list', async ({ openApp }) => {
  const owner = await createOwner();
  const listId = await createList(owner, [], { name: 'Beach house' });
  await createList(owner);

  const page = await openApp(owner, '/add?text=sun+cream&list=beach+house');

  await expect(page.getByRole('heading', { name: 'Beach house' })).toBeVisible();
  await expect(page.getByLabel('Add items, dishes or meals')).toHaveValue('sun cream');
  expect(await getItems(owner, listId)).toEqual([]);
});

test('the notification of another member’s avoided item opens the list', async ({ openApp }) => {
  const { owner, member } = await createHousehold();
  await addPerson(owner, { displayLabel: 'Robin', allergies: ['peanuts'] });
  const listId = await createList(owner);
  const page = await openLists(openApp, owner);
  await addItems(member, listId, ['satay sauce']);
  await pressButton(page, 'Notify me');

  await pressButton(page, 'Dev menu');
  await pressButton(page, /^Satay sauce needs your OK/);

  await expect(page.getByRole('button', { name: /Keep.*anyway/ })).toBeVisible();
});

test('Remind me schedules the trial reminder', async ({ openApp }) => {
  const page = await openApp(await createOwner({ subscriptionStatus: 'trial' }), '/subscription');

  await pressButton(page, 'Remind me');

  await pressButton(page, 'Dev menu');
  await expect(page.getByRole('button', { name: /Your free trial ends in two days.*Scheduled for/ })).toBeVisible();
});
