import { createUser } from '../support/api';
import {
  addPerson,
  createInvitePath,
  createMember,
  createOwner,
  lapseSubscription,
  openTab,
  pressButton,
} from '../support/household';
import { abortRequests, failRequests, stallRequests } from '../support/network';
import { captureLoading, captureScene, captureScrolledTo, captureWhenVisible, test } from '../support/scene';
import { SERVER_URL } from '../support/urls';

async function createFamily(options) {
  const owner = await createOwner(options);
  const member = await createMember(owner);
  await addPerson(owner, { displayLabel: 'Robin', allergies: ['peanuts', 'kiwifruit'], dislikes: ['olives'] });
  await addPerson(owner, { displayLabel: 'Jordan', diets: ['vegetarian'] });
  return { owner, member };
}

async function createFullHousehold() {
  const owner = await createOwner();
  await Promise.all(['Jordan', 'Ana', 'Theo', 'Priya'].map(name => createMember(owner, name)));
  return owner;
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
  await pressButton(page, 'Remove person');
  await captureWhenVisible(page, 'Remove Robin’s details?', 'person-remove');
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
  const page = await openApp(await createUser(), await createInvitePath(await createFullHousehold()));
  await page.getByText('Household is full').waitFor();
  await captureScene(page, 'join-full');
  await page.goto('/invite/unknown');
  await page.getByText('Invite no longer valid').waitFor();
  await captureScene(page, 'join-invalid');
});

test('a household that has not loaded', async ({ openApp }) => {
  const page = await openApp(await createOwner(), '/', { beforeLoad: newPage => stallRequests(newPage, '/household') });
  await openTab(page, 'Household');
  await captureLoading(page, 'household-loading');
  await abortRequests(page, '/household');
  await page.reload();
  await openTab(page, 'Household');
  await captureWhenVisible(page, 'Couldn’t load your household', 'household-error');
});

test('people and an invite that fail, then going offline', async ({ openApp }) => {
  const page = await openApp(await createOwner(), '/', { beforeLoad: newPage => failRequests(newPage, '/people') });
  await openTab(page, 'Household');
  await abortRequests(page, '/invites');
  await pressButton(page, 'Create invite link');
  await captureScrolledTo(page, 'Something went wrong', 'household-section-errors');
  await page.context().setOffline(true);
  await captureScrolledTo(page, 'changes here need', 'household-offline');
});

test('the owner’s sheet and questions', async ({ openApp }) => {
  const { owner } = await createFamily();
  await createInvitePath(owner);
  const page = await openHousehold(openApp, owner);
  await pressButton(page, 'Remove Jordan');
  await captureWhenVisible(page, 'They lose access', 'household-remove-member');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Revoke');
  await captureWhenVisible(page, 'Revoke this link?', 'household-revoke-invite');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Rename household');
  await captureWhenVisible(page, 'Household name', 'household-rename');
  await page.getByLabel('Household name').clear();
  await pressButton(page, 'Save');
  await captureWhenVisible(page, 'Enter a name', 'household-rename-error');
});

test('a full household, then a lapse', async ({ openApp }) => {
  const owner = await createFullHousehold();
  const page = await openHousehold(openApp, owner);
  await captureScrolledTo(page, 'Remove a member', 'household-full');
  await lapseSubscription(owner);
  await captureScrolledTo(page, 'members can read but not edit', 'household-lapsed-owner');
});

test('household for a member', async ({ openApp }) => {
  const page = await openHousehold(openApp, (await createFamily()).member);
  await captureScene(page, 'household-member');
  await pressButton(page, 'Leave household');
  await captureWhenVisible(page, 'Leave The Okafors?', 'household-leave');
});

test('adding a person', async ({ openApp }) => {
  const page = await openHousehold(openApp, await createUser());
  await pressButton(page, /^Add a person/);
  await captureWhenVisible(page, 'Applies to everyone', 'person-new');
  await pressButton(page, 'Save');
  await captureWhenVisible(page, 'Enter a name', 'person-name-error');
  await page.getByLabel('Name', { exact: true }).fill('Robin');
  await abortRequests(page, '/people');
  await pressButton(page, 'Save');
  await captureWhenVisible(page, 'We couldn’t reach Punnet', 'person-save-error');
});

test('an invite that has not loaded', async ({ openApp }) => {
  const page = await openApp(await createUser(), '/invite/sample', {
    beforeLoad: newPage => stallRequests(newPage, '/invites/*'),
  });
  await captureLoading(page, 'join-loading');
  await abortRequests(page, '/invites/*');
  await page.goto('/invite/sample');
  await captureWhenVisible(page, 'Couldn’t open the invite', 'join-error');
});

test('joining from another household', async ({ openApp }) => {
  const invitePath = await createInvitePath(await createOwner({ householdName: 'Flat 4' }));
  const { owner, member } = await createFamily();
  await captureWhenVisible(await openApp(owner, invitePath), 'You already run a household', 'join-owner');
  const page = await openApp(member, invitePath);
  await page.getByLabel('Your name').clear();
  await pressButton(page, 'Join household');
  await captureWhenVisible(page, 'Enter a name', 'join-name-error');
  await page.getByLabel('Your name').fill('Jordan');
  await abortRequests(page, '/invites/*/join');
  await pressButton(page, 'Join household');
  await captureWhenVisible(page, 'We couldn’t reach Punnet', 'join-failed');
});
