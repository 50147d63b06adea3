import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createServerWithList, getServerItems, LIST_ID, PEANUT_CONFLICT, saveItem } from '../../../test/listBuilders';
import { chooseMenuAction, openList, pullToRefresh, flushNetwork } from '../../../test/openList';
import { pressControl } from '../../../test/pressControl';
import * as rowDetails from '../../components/lists/rowDetails';

const PENDING_ITEM = { text: 'peanut butter', status: 'pending', conflicts: [PEANUT_CONFLICT] };
const PAST_MILK = { name: 'milk', quantity: 2, unit: 'l', mergeKey: 'milk', aisle: 'dairy-eggs', illustration: null };

const createNumberedItems = count => Array.from({ length: count }, (_, index) => `item ${index}`);

describe('a row', () => {
  it.each([
    ['its product and allergens', 'milk', 'milk, Clover Vale Standard milk 2 L, $4.49, Contains milk'],
    ['its promotion price', 'bread', 'bread, Millstone Toast loaf 700 g, $3.00'],
    ['an unsure match', 'basil', 'basil, Garden Row Dried basil 10 g, $2.20, Unsure'],
    ['a missing product', 'ski boots', 'ski boots, Not found at this store'],
  ])('shows %s', async (_, text, expectedLabel) => {
    await openList(createServerWithList([text]));

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('names the other member who added it', async () => {
    const server = createServerWithList();
    const { account } = server.accounts.createSession({ displayName: 'Jo' });
    saveItem(server, { text: 'milk', addedBy: account.id });

    await openList(server);

    expect(screen.getByText('Added by Jo')).toBeOnTheScreen();
  });

  it('is the only one to render when it is checked', async () => {
    await openList(createServerWithList(createNumberedItems(8)));
    const renderRow = jest.spyOn(rowDetails, 'describeRowSource');

    await pressControl('item 3');
    await flushNetwork();

    expect(renderRow.mock.calls.map(([row]) => row.name)).toEqual(['item 3']);
    renderRow.mockRestore();
  });

  it('is mounted only near the viewport', async () => {
    await openList(createServerWithList(createNumberedItems(500)));

    expect(screen.getByText('500 of 500 left')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^item \d+$/).length).toBeLessThan(30);
  });

  it('comes back with Undo after a swipe', async () => {
    const server = createServerWithList([{ id: 'milk', text: 'milk' }]);
    await openList(server);
    await flushNetwork(() =>
      fireGestureHandler(getByGestureTestId('swipe-milk'), [{ translationX: 0 }, { translationX: -200 }]),
    );
    await screen.findByText('Milk removed');

    await pressControl('Undo');

    await waitFor(() => expect(getServerItems(server)).toMatchObject([{ text: 'milk' }]));
  });

  it('can be deleted with a screen reader', async () => {
    const server = createServerWithList(['milk']);
    await openList(server);

    await flushNetwork(() => fireEvent(screen.getByLabelText(/^milk, /), 'accessibilityAction'));

    expect(getServerItems(server)).toEqual([]);
  });
});

describe('the total', () => {
  it('leaves out pending and missing rows', async () => {
    await openList(createServerWithList(['milk', 'bread', 'ski boots', PENDING_ITEM]));

    expect(screen.getByTestId('list-total')).toHaveTextContent('$7.49');
  });

  it('follows the chosen store', async () => {
    await openList(createServerWithList(['milk', 'bread']));

    await pressControl(/^Change store/);
    await pressControl(/^Fernfield Mill Road/);

    expect(screen.getByTestId('list-total')).toHaveTextContent('$9.49');
  });
});

it('accepts the conflicts shown on Keep anyway', async () => {
  const server = createServerWithList([PENDING_ITEM]);
  await openList(server);

  await pressControl('Keep anyway: peanut butter');

  await waitFor(() => expect(getServerItems(server)[0].acceptedConflicts).toEqual(['peanuts']));
  expect(screen.queryByText('Needs your OK')).toBeNull();
});

it('fetches the changes since its version on pull-to-refresh', async () => {
  const server = createServerWithList(['milk']);
  await openList(server);
  server.isReachable = false;
  saveItem(server, 'bread');
  server.isReachable = true;

  await pullToRefresh('aisle-list');

  expect(server.getRequests('getList').at(-1).query).toEqual({ since: '2' });
  expect(screen.getByText('Bread')).toBeOnTheScreen();
});

it('says that a past item added offline is not checked yet', async () => {
  const server = createServerWithList();
  server.handlers.getPastItems = () => [PAST_MILK];
  await openList(server);
  server.isReachable = false;

  await pressControl('Add milk');

  expect(await screen.findByText('Not checked yet')).toBeOnTheScreen();
});

it('offers no edits on a read-only list', async () => {
  const server = createServerWithList(['milk']);
  server.lists.updateList(LIST_ID, { isReadOnly: true });

  await openList(server);

  expect(screen.getByText(/subscription has ended/)).toBeOnTheScreen();
  expect(screen.getByLabelText('milk')).toBeDisabled();
  expect(screen.queryByLabelText('Add items, dishes or meals')).toBeNull();
});

it('says so when another member deletes the open list', async () => {
  const server = createServerWithList(['milk']);
  await openList(server);

  await flushNetwork(() => server.lists.deleteList(LIST_ID));

  expect(screen.getByText('This list is gone')).toBeOnTheScreen();
});

describe('the menu', () => {
  it('renames the list', async () => {
    const server = createServerWithList();
    await openList(server);
    await chooseMenuAction('Rename');

    fireEvent.changeText(screen.getByLabelText('List name'), ' Big shop ');
    await pressControl('Save');

    await waitFor(() => expect(server.lists.getDelta(LIST_ID).name).toBe('Big shop'));
  });

  it('deletes the list after a confirmation', async () => {
    const server = createServerWithList();
    await openList(server);
    await chooseMenuAction('Delete list');

    await pressControl('Delete list');

    expect(await screen.findByText('No lists yet')).toBeOnTheScreen();
  });

  it('lets the list’s creator make it private', async () => {
    const server = createServerWithList([], { ownerId: 'maya' });
    await openList(server, { account: { id: 'maya' } });

    await chooseMenuAction('Make private');

    expect(server.lists.getDelta(LIST_ID).isPrivate).toBe(true);
  });

  it('shares what is still to buy as text', async () => {
    const { platform } = await openList(
      createServerWithList([
        { text: 'milk', quantity: 2, unit: 'l', aisle: 'dairy-eggs', note: 'blue top' },
        { text: 'basil', aisle: 'produce' },
        { text: 'bread', checked: true },
        PENDING_ITEM,
      ]),
    );

    await chooseMenuAction('Share as text');

    expect(platform.shareSheet.shareText).toHaveBeenCalledWith(
      'Weekly shop\n\nFruit & veg\n• basil\n\nDairy & eggs\n• 2 L milk (blue top)',
    );
  });

  it('hides checked rows', async () => {
    await openList(createServerWithList(['milk', { text: 'bread', checked: true }]));

    await chooseMenuAction('Hide ticked');

    expect(screen.queryByText('Bread')).toBeNull();
  });
});
