import { randomUUID } from 'node:crypto';
import { anonymousApi, createUser } from './support/api';
import { expect, test } from './support/fixtures';
import { addPerson, createInvitePath, createMember, createOwner, openTab, pressButton } from './support/household';
import { createList } from './support/lists';

test('an invitee signs in and lands on the household’s lists', async ({ openApp }) => {
  const owner = await createOwner();
  await createList(owner, ['milk']);
  const email = `${randomUUID()}@example.com`;
  const page = await openApp(null, await createInvitePath(owner));

  await page.getByLabel('Email', { exact: true }).fill(email);
  await pressButton(page, 'Email me a code');
  await page.getByLabel('Six-digit code').waitFor();
  const { data: codes } = await anonymousApi.get('/dev/codes');
  await page.getByLabel('Six-digit code').fill(codes.find(entry => entry.email === email).code);
  await page.getByLabel('Your name').fill('Sam');
  await pressButton(page, 'Join household');

  await expect(page.getByRole('button', { name: /^Weekly shop/ })).toBeVisible();
});

test('a sixth person who opens the invite sees that the household is full', async ({ openApp }) => {
  const owner = await createOwner();
  const invitePath = await createInvitePath(owner);
  await Promise.all(['Jordan', 'Ana', 'Theo', 'Priya'].map(name => createMember(owner, name)));

  const page = await openApp(await createUser(), invitePath);

  await expect(page.getByRole('heading', { name: 'Household is full' })).toBeVisible();
});

test('a revoked invite is no longer valid', async ({ openApp }) => {
  const owner = await createOwner();
  const invitePath = await createInvitePath(owner);
  await owner.api.delete('/invites');

  const page = await openApp(await createUser(), invitePath);

  await expect(page.getByRole('heading', { name: 'Invite no longer valid' })).toBeVisible();
});

test('a joiner’s allergy appears on the owner’s phone', async ({ openApp }) => {
  const owner = await createOwner();
  const ownerPage = await openApp(owner);
  await openTab(ownerPage, 'Household');
  const invitee = await createUser({ displayName: 'Sam' });
  await addPerson(invitee, { displayLabel: 'Sam', allergies: ['sesame'] });
  const inviteePage = await openApp(invitee, await createInvitePath(owner));

  await pressButton(inviteePage, 'Join household');

  await expect(ownerPage.getByRole('button', { name: 'Sam: allergic to sesame' })).toBeVisible();
});

test('a removed member loses the household’s lists at once', async ({ openApp }) => {
  const owner = await createOwner();
  await createList(owner, ['milk']);
  const memberPage = await openApp(await createMember(owner));
  await memberPage.getByText('Weekly shop').waitFor();
  const ownerPage = await openApp(owner);

  await openTab(ownerPage, 'Household');
  await pressButton(ownerPage, 'Remove Jordan');
  await pressButton(ownerPage, 'Remove');

  await expect(memberPage.getByText('No lists yet')).toBeVisible();
});
