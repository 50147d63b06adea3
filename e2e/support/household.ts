import { anonymousApi, createUser } from './api';

export function createOwner(options = {}) {
  return createUser({ displayName: 'Maya', householdName: 'The Okafors', subscriptionStatus: 'active', ...options });
}

export function createMember(owner, displayName = 'Jordan') {
  return createUser({ displayName, householdId: owner.account.householdId });
}

export function lapseSubscription(owner) {
  return anonymousApi.put(`/dev/households/${owner.account.householdId}/subscription`, { status: 'lapsed' });
}

/** Returns the path of the household's invite link. */
export async function createInvitePath(owner) {
  const { data } = await owner.api.post('/invites');
  return new URL(data.url).pathname;
}

export function addPerson(owner, details) {
  return owner.api.post('/people', { allergies: [], diets: [], dislikes: [], ...details });
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
}

export async function pressButton(page, name) {
  await page
    .getByRole('button', { name, exact: typeof name === 'string' })
    .last()
    .click();
}
