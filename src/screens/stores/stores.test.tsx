import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RouteError } from '../../../dev/inMemoryServer/routeHandlers';
import { BRANCHES, buildBranch, createServerWithList, LIST_ID } from '../../../test/listBuilders';
import { flushNetwork } from '../../../test/openList';
import { pressControl } from '../../../test/pressControl';
import { renderApp } from '../../../test/renderApp';

const COAST_BRANCH = buildBranch({ id: 'tally-coast', name: 'Port Ellis', region: 'Gannet Coast' });

async function openStores({
  catalog = [...BRANCHES, COAST_BRANCH],
  branches = BRANCHES,
  isInherited = false,
  account,
} = {}) {
  const server = createServerWithList();
  server.stores.branches = catalog;
  server.stores.storeSet = { branches, isInherited };
  await renderApp({ server, account });
  await pressControl('Stores');
  await flushNetwork();
  return server;
}

async function openListStores() {
  const server = await openStores();
  await pressControl(/^Choose stores for a list/);
  await pressControl('Weekly shop');
  return server;
}

async function getSavedBranchIds(server, operationId = 'saveStoreSet') {
  await flushNetwork();
  return server.getRequests(operationId).at(-1)?.body.branchIds;
}

describe('the default stores', () => {
  it('take one branch of each of a region’s chains in one tap', async () => {
    const server = await openStores({ branches: [] });

    await pressControl('Use both in Alder City');

    expect(await getSavedBranchIds(server)).toEqual(['tally', 'fernfield']);
  });

  it('replace a chain’s branch with the one that is tapped', async () => {
    const server = await openStores();

    await pressControl('Tally Mart Port Ellis');

    expect(await getSavedBranchIds(server)).toEqual(['tally-coast', 'fernfield']);
  });

  it('lose a branch that is removed', async () => {
    const server = await openStores();

    await pressControl('Remove Tally Mart Northgate');

    expect(await getSavedBranchIds(server)).toEqual(['fernfield']);
  });

  it('stay as they were, with the reason, when a save fails', async () => {
    const server = await openStores();
    server.handlers.saveStoreSet = () => {
      throw new RouteError(400, 'That store has closed.');
    };

    await pressControl('Tally Mart Port Ellis');

    expect(await screen.findByText('That store has closed.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tally Mart Northgate')).toBeChecked();
  });

  it('say when they are the household owner’s', async () => {
    await openStores({ isInherited: true, account: { role: 'member' } });

    expect(await screen.findByText(/chose these for the household/)).toBeOnTheScreen();
  });

  it('return a member to the household’s', async () => {
    const server = await openStores({ account: { role: 'member' } });

    await pressControl('Use the household’s stores');

    expect(await getSavedBranchIds(server)).toEqual([]);
  });
});

it('shows only the branches that a search finds', async () => {
  await openStores();
  await screen.findByLabelText('Tally Mart Northgate');

  fireEvent.changeText(screen.getByLabelText('Search by branch or region'), 'Ellis');

  await waitFor(() => expect(screen.queryAllByLabelText('Tally Mart Northgate')).toHaveLength(0));
  expect(screen.getByLabelText('Tally Mart Port Ellis')).toBeOnTheScreen();
});

it('says when no catalogue is imported', async () => {
  await openStores({ catalog: [], branches: [] });

  expect(await screen.findByText('No stores yet')).toBeOnTheScreen();
});

describe('a list’s own stores', () => {
  it('start from the defaults and leave them unchanged', async () => {
    const server = await openListStores();

    await pressControl('Tally Mart Port Ellis');

    expect(await getSavedBranchIds(server, 'updateList')).toEqual(['tally-coast', 'fernfield']);
    expect(server.getRequests('saveStoreSet')).toEqual([]);
  });

  it('return to the defaults', async () => {
    const server = await openListStores();
    await flushNetwork(() => server.lists.updateList(LIST_ID, { branches: [COAST_BRANCH], hasOwnBranches: true }));

    await pressControl('Use the default stores');

    expect(await getSavedBranchIds(server, 'updateList')).toEqual([]);
  });

  it('are named on the Stores tab', async () => {
    const server = await openStores();

    await flushNetwork(() => server.lists.updateList(LIST_ID, { branches: [COAST_BRANCH], hasOwnBranches: true }));

    expect(await screen.findByLabelText('Weekly shop, Tally Mart Port Ellis')).toBeOnTheScreen();
  });
});

describe('Make these my default stores', () => {
  async function openListWithOwnStores() {
    const server = await openStores({ branches: [], account: { id: 'owner' } });
    await flushNetwork(() => server.lists.updateList(LIST_ID, { branches: [COAST_BRANCH], hasOwnBranches: true }));
    await pressControl('Weekly shop, Tally Mart Port Ellis');
    return server;
  }

  it('saves the list’s stores as the defaults', async () => {
    const server = await openListWithOwnStores();

    await pressControl('Make these my default stores');

    expect(await getSavedBranchIds(server)).toEqual(['tally-coast']);
  });

  it('returns the list to the defaults', async () => {
    const server = await openListWithOwnStores();

    await pressControl('Make these my default stores');

    expect(await getSavedBranchIds(server, 'updateList')).toEqual([]);
  });

  it('leaves the list its stores when the defaults are not saved', async () => {
    const server = await openListWithOwnStores();
    server.handlers.saveStoreSet = () => {
      throw new RouteError(400, 'That store has closed.');
    };

    await pressControl('Make these my default stores');

    await screen.findByText('That store has closed.');
    expect(server.getRequests('updateList')).toEqual([]);
  });
});
