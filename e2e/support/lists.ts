import { randomUUID } from 'node:crypto';
import { createUser } from './api';
import { createMember, createOwner, lapseSubscription, pressButton } from './household';
import { SERVER_URL } from './urls';

const CITY_BRANCH_IDS = ['tally-city', 'fernfield-city', 'harbour-city'];

export async function createHousehold() {
  const owner = await createOwner();
  return { owner, member: await createMember(owner) };
}

export async function editItems(user, listId, fieldsByItemId) {
  const updatedAt = new Date().toISOString();
  const operations = Object.entries(fieldsByItemId).map(([itemId, fields]) => ({
    id: randomUUID(),
    itemId,
    updatedAt,
    fields,
  }));
  await user.api.post(`/lists/${listId}/operations`, { operations });
}

/** An item is its text, or its fields. Returns the new ids. */
export async function addItems(user, listId, items) {
  const entries = items.map(item => [randomUUID(), typeof item === 'string' ? { text: item } : item]);
  await editItems(user, listId, Object.fromEntries(entries));
  return entries.map(([itemId]) => itemId);
}

/** Returns the id of a new list, priced at `branchIds`. */
export async function createList(user, items = [], { name = 'Weekly shop', branchIds = CITY_BRANCH_IDS } = {}) {
  const listId = randomUUID();
  await user.api.put('/store-set', { branchIds });
  await user.api.post('/lists', { id: listId, name });
  await addItems(user, listId, items);
  await user.api.post('/price', { listId });
  return listId;
}

async function openList(openApp, user, listId) {
  const page = await openApp(user, `/lists/${listId}`);
  await page.getByRole('button', { name: 'List menu' }).waitFor();
  return { page, user, listId };
}

/** Opens a new account's list. `options` are those of `createList`. */
export async function openListWith(openApp, items, options) {
  const user = await createUser();
  return openList(openApp, user, await createList(user, items, options));
}

/** Opens the owner's list as a member of a household whose subscription has lapsed. */
export async function openReadOnlyList(openApp, items, options) {
  const { owner, member } = await createHousehold();
  const listId = await createList(owner, items, options);
  await lapseSubscription(owner);
  return { ...(await openList(openApp, member, listId)), owner };
}

export async function chooseListAction(page, name) {
  await pressButton(page, 'List menu');
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

export async function getItems(user, listId) {
  return (await user.api.get(`/lists/${listId}`)).data.items;
}

/** Finds a row's check box on the screen in front. */
export function getCheckbox(page, name) {
  return page.getByRole('checkbox', { name: new RegExp(name, 'i') });
}

export async function openShopInStore(page) {
  await chooseListAction(page, 'Shop in store');
  await page.getByRole('heading', { name: 'Shop in store' }).waitFor();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

/**
 * Makes the server unreachable from the next page load on, while the preview itself still loads. Returns a function
 * that makes it reachable again.
 */
export async function blockServer(page) {
  let isBlocked = true;
  await page.route(`${SERVER_URL}/**`, route => (isBlocked ? route.abort() : route.fallback()));
  await page.routeWebSocket(/\/live$/, socket => (isBlocked ? socket.close() : socket.connectToServer()));
  return () => {
    isBlocked = false;
  };
}
