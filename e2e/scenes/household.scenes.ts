import { createUser } from '../support/api';
import { addPerson, createInvitePath, createMember, createOwner, openTab, pressButton } from '../support/household';
import { captureScene, test } from '../support/scene';
import { SERVER_URL } from '../support/urls';

async function createFamily(options) {
  const owner = await createOwner(options);
  const member = await createMember(owner);
  await addPerson(owner, { displayLabel: 'Robin', allergies: ['peanuts', 'kiwifruit'], dislikes: ['olives'] });
  await addPerson(owner, { displayLabel: 'Jordan', diets: ['vegetarian'] });
  return { owner, member };
}

async function openHousehold(openApp, user) {
  const page = await openApp(user);
  await openTab(page, 'Household');
  await page.getByText('Usual servings').waitFor();
  return page;
}

test('household of one', async ({ openApp }) => {
  const page = await openHousehold(openApp, await createUser());
  await captureScene(page, 'household-solo');
  await pressButton(page, /^Join another household/);
  await page.getByLabel('Invite link', { exact: true }).fill('milk');
  await pressButton(page, 'Continue');
  await captureScene(page, 'household-paste-invite');
});

test('household for its owner', async ({ openApp }) => {
  const page = await openHousehold(openApp, (await createFamily()).owner);
  await pressButton(page, 'Create invite link');
  await page.getByText('Share invite').waitFor();
  await captureScene(page, 'household');
  await pressButton(page, /^Robin/);
  await captureScene(page, 'person-editor');
  await page.getByRole('button', { name: 'Remove olives' }).scrollIntoViewIfNeeded();
  await captureScene(page, 'person-editor-end');
});

test('lapsed household for a member', async ({ openApp }) => {
  const { member } = await createFamily({
    subscriptionStatus: 'lapsed',
    householdName: 'The Featherstonehaugh-Okafor household',
  });
  await captureScene(await openHousehold(openApp, member), 'household-lapsed-member');
});

test('joining', async ({ openApp }) => {
  const invitePath = await createInvitePath(await createOwner());
  const invitee = await createUser();
  await addPerson(invitee, { displayLabel: 'Sam', allergies: ['sesame'], diets: ['no-pork'] });
  const page = await openApp(invitee, invitePath);
  await page.getByLabel('Your name').waitFor();
  await captureScene(page, 'join');
  await page.goto(SERVER_URL + invitePath);
  await page.screenshot({ path: 'screenshots/invite-page.390-light.png' });
  await page.goto(`${SERVER_URL}/privacy`);
  await page.screenshot({ path: 'screenshots/privacy-page.390-light.png' });
});

test('refused invites', async ({ openApp }) => {
  const owner = await createOwner();
  await Promise.all(['Jordan', 'Ana', 'Theo', 'Priya'].map(name => createMember(owner, name)));
  const page = await openApp(await createUser(), await createInvitePath(owner));
  await page.getByText('Household is full').waitFor();
  await captureScene(page, 'join-full');
  await page.goto('/invite/unknown');
  await page.getByText('Invite no longer valid').waitFor();
  await captureScene(page, 'join-invalid');
});
