import { v4 as createUuid } from 'uuid';
import { InMemoryServer } from '../dev/inMemoryServer/InMemoryServer';
import { matchAtFixedPrice } from './fixedPrices';

export const LIST_ID = '5b0c2f0e-7a53-4c0b-9d55-0d1c6e1a2b3c';
export const PEANUT_CONFLICT = { kind: 'allergy', value: 'peanuts', personLabels: ['Robin'] };

export function buildBranch(overrides = {}) {
  return {
    id: 'tally',
    chain: 'C',
    chainName: 'Tally Mart',
    name: 'Northgate',
    region: 'Alder City',
    pricesUpdatedAt: '2027-01-09T07:10:00Z',
    ...overrides,
  };
}

export const BRANCHES = [
  buildBranch(),
  buildBranch({ id: 'fernfield', chain: 'A', chainName: 'Fernfield', name: 'Mill Road' }),
];

/** Returns the new item's id. `item` is its text, or its fields. */
export function saveItem(server, item) {
  const fields = { id: createUuid(), ...(typeof item === 'string' ? { text: item } : item) };
  server.lists.saveItem(LIST_ID, fields);
  return fields.id;
}

/** Returns an in-memory server with the list `LIST_ID`, "Weekly shop", priced by the fixed records. */
export function createServerWithList(items = [], { branches = BRANCHES, ownerId = 'owner' } = {}) {
  const server = new InMemoryServer();
  server.stores.branches = branches;
  server.lists.branches = branches;
  server.lists.matchItem = matchAtFixedPrice;
  server.lists.createList({ id: LIST_ID, name: 'Weekly shop' }, ownerId);
  items.forEach(item => saveItem(server, item));
  return server;
}

/** Returns the server's items, without removed ones. */
export function getServerItems(server) {
  return server.lists.getDelta(LIST_ID).items;
}
