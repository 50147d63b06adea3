import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakePlatform } from '../../../test/fakePlatform';
import {
  buildBranch,
  createServerWithList,
  getServerItems,
  LIST_ID,
  PEANUT_CONFLICT,
  saveItem,
} from '../../../test/listBuilders';
import { chooseMenuAction, openList, pullToRefresh, flushNetwork } from '../../../test/openList';
import { pressControl } from '../../../test/pressControl';
import { renderApp } from '../../../test/renderApp';

describe('Lists', () => {
  it('shows each list’s counts and last cheapest total', async () => {
    const server = createServerWithList(['milk', { text: 'bread', checked: true }]);
    server.lists.updateList(LIST_ID, { cheapestTotal: { branch: buildBranch(), totalCents: 749 } });

    await renderApp({ server });

    expect(await screen.findByLabelText('Weekly shop, 1 of 2 items left, $7.49 at Tally Mart')).toBeOnTheScreen();
  });

  it.each([
    [{ missingCount: 2 }, '$7.49 at Tally Mart, 2 missing'],
    [{ isOutdated: true }, '$7.49 when last priced'],
  ])('qualifies a cheapest total with %j', async (fields, expectedText) => {
    const server = createServerWithList(['milk']);
    server.lists.updateList(LIST_ID, { cheapestTotal: { branch: buildBranch(), totalCents: 749, ...fields } });

    await renderApp({ server });

    expect(await screen.findByLabelText(expectedText, { exact: false })).toBeOnTheScreen();
  });

  it('checks for changes on pull-to-refresh', async () => {
    const server = createServerWithList();
    await renderApp({ server });
    await screen.findByText('No items yet');
    await flushNetwork();
    server.isReachable = false;
    saveItem(server, 'milk');
    server.isReachable = true;

    await pullToRefresh('lists');

    expect(screen.getByText('1 of 1 item left')).toBeOnTheScreen();
  });

  it('offers Retry when the first fetch fails', async () => {
    const server = createServerWithList();
    server.isReachable = false;
    await renderApp({ server });
    await screen.findByText('Couldn’t load your lists');
    server.isReachable = true;

    await pressControl('Retry');

    expect(await screen.findByText('Weekly shop')).toBeOnTheScreen();
  });

  it('asks for a name instead of creating a blank list', async () => {
    await renderApp();
    await pressControl('New list');

    fireEvent.changeText(screen.getByLabelText('List name'), '  ');
    await pressControl('Create list');

    expect(screen.getByText('Give the list a name.')).toBeOnTheScreen();
  });

  it('gives back the text of a refused addition', async () => {
    const server = createServerWithList();
    server.handlers.applyOperations = ({ body }) => ({
      ...server.lists.getDelta(LIST_ID),
      rejectedOperations: [{ id: body.operations[0].id, code: 'listFull', message: 'This list is full.' }],
    });
    server.handlers.getPastItems = () => [{ name: 'milk', quantity: 2, unit: 'l', mergeKey: 'milk', aisle: 'other' }];
    const { platform } = await openList(server);
    await pressControl('Add milk');

    await pressControl('Copy text');

    expect(platform.clipboard.writeText).toHaveBeenCalledWith('2 L milk');
  });
});

describe('when the session expires with an edit queued', () => {
  it.each([
    ['sends it for the same account', 'maya', true],
    ['never sends it for another account', 'jo', false],
  ])('%s', async (_, nextUserId, expectedChecked) => {
    const server = createServerWithList(['milk']);
    const platform = createFakePlatform();
    const { unmount } = await openList(server, { platform, account: { id: 'maya' } });
    server.accounts.accountByToken.clear();
    await pressControl('milk');
    await screen.findByText('Email me a code');
    unmount();

    await openList(server, { platform, account: { id: nextUserId } });

    expect(getServerItems(server)[0].checked).toBe(expectedChecked);
  });
});

describe('Shop in store', () => {
  const ITEMS = [
    { id: 'milk', text: 'milk', aisle: 'dairy-eggs' },
    { text: 'bread', aisle: 'bakery' },
    { text: 'basil', aisle: 'produce' },
  ];
  const getRowNames = () => screen.getAllByRole('checkbox').map(row => row.props.accessibilityLabel.split(',')[0]);

  async function openShop(server = createServerWithList(ITEMS)) {
    const app = await openList(server);
    await chooseMenuAction('Shop in store');
    return app;
  }

  it('keeps the screen awake until it is left', async () => {
    const { platform } = await openShop();
    const deactivationCount = platform.keepAwake.deactivate.mock.calls.length;

    await pressControl('Back');

    expect(platform.keepAwake.activate).toHaveBeenCalledTimes(1);
    expect([deactivationCount, platform.keepAwake.deactivate.mock.calls.length]).toEqual([0, 1]);
  });

  it('adds checked rows to the running total', async () => {
    await openShop();

    await pressControl(/^milk, /);
    await pressControl(/^bread, /);

    expect(screen.getByText('$7.49 in your trolley')).toBeOnTheScreen();
  });

  it('keeps its aisleOrder when another one arrives', async () => {
    const { server } = await openShop();
    const aisles = ['dairy-eggs', 'bakery', 'produce'];
    server.handlers.getAisleOrders = () => ({ defaultAisles: aisles, orders: [{ branchId: 'tally', aisles }] });

    await flushNetwork(() => server.lists.changes.emit({ event: 'resourceChanged', data: { resource: 'stores' } }));

    expect(getRowNames()).toEqual(['basil', 'bread', 'milk']);
  });

  it('saves an aisleOrder arranged by hand', async () => {
    const { server } = await openShop();
    await pressControl('Aisle order');

    await pressControl('Move Bakery earlier');
    await flushNetwork();

    expect(server.getRequests('saveAisleOrder')[0].body.aisles.slice(0, 2)).toEqual(['bakery', 'produce']);
  });

  it('clears the checked rows on Finish shopping', async () => {
    const { server } = await openShop();
    await pressControl(/^milk, /);

    await pressControl('Finish shopping');

    expect(await screen.findByText('1 ticked item cleared')).toBeOnTheScreen();
    await waitFor(() => expect(getServerItems(server).map(item => item.text)).toEqual(['bread', 'basil']));
  });

  it('alerts the shopper to a conflict found on a checked row', async () => {
    const { server } = await openShop();
    await pressControl(/^milk, /);
    await flushNetwork();

    await flushNetwork(() => saveItem(server, { id: 'milk', status: 'pending', conflicts: [PEANUT_CONFLICT] }));

    expect(await screen.findByText('Check the milk you ticked. Robin is allergic to peanuts.')).toBeOnTheScreen();
  });
});
