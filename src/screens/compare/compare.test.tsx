import { screen } from '@testing-library/react-native';
import { RouteError } from '../../../dev/inMemoryServer/routeHandlers';
import { buildComparison } from '../../../test/comparisonBuilders';
import { createServerWithList, LIST_ID, saveItem } from '../../../test/listBuilders';
import { chooseMenuAction, openList, pullToRefresh, flushNetwork } from '../../../test/openList';
import { pressControl } from '../../../test/pressControl';

const FAILED_TOTAL = {
  totalCents: 0,
  extraCents: null,
  missingRowIds: ['milk', 'bread'],
  failureMessage: 'No prices just now.',
};

function setComparison(server, overrides = {}) {
  server.handlers.priceList = () => buildComparison({ version: server.lists.getDelta(LIST_ID).version, ...overrides });
}

function refusePricing() {
  throw new RouteError(409, 'This list is being edited.');
}

async function openCompare(overrides, server = createServerWithList(['milk', 'bread'])) {
  setComparison(server, overrides);
  await openList(server);
  await chooseMenuAction('Price this list now');
  return server;
}

describe('the columns', () => {
  it('mark the cheapest and say how much more the other is', async () => {
    await openCompare();

    expect(await screen.findByLabelText(/^Tally Mart Northgate, \$7.49, Cheapest/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Fernfield Mill Road, \$9.49, \$2.00 more/)).toBeOnTheScreen();
  });

  it('count substituted and unsure items', async () => {
    await openCompare({ fernfield: { substitutedRowIds: ['milk'], lowConfidenceRowIds: ['milk', 'bread'] } });

    expect(await screen.findByLabelText(/^Fernfield.*, 1 substituted, 2 unsure$/)).toBeOnTheScreen();
  });

  it('show the total of the items that all have', async () => {
    await openCompare({ commonRowCount: 1, tally: { commonTotalCents: 449 }, fernfield: { commonTotalCents: 549 } });

    expect(await screen.findByLabelText('Only the 1 item they all have at Fernfield: $5.49')).toBeOnTheScreen();
  });

  it('mark no cheapest when there is one branch', async () => {
    await openCompare({ totals: buildComparison().totals.slice(0, 1) });

    expect(await screen.findByText('Add another store to see which is cheaper.')).toBeOnTheScreen();
    expect(screen.queryByText('Cheapest')).toBeNull();
  });

  it('choose the branch whose cart is filled', async () => {
    await openCompare();

    await pressControl(/^Fernfield Mill Road, \$9.49/);

    expect(screen.getByLabelText('Fill cart at Fernfield')).toBeEnabled();
  });
});

it('prices a failed branch again on Retry', async () => {
  const server = await openCompare({ fernfield: FAILED_TOTAL });
  await screen.findByText('Fernfield: No prices just now.');
  setComparison(server);

  await pressControl('Retry');

  expect(await screen.findByLabelText(/^Fernfield Mill Road, \$9.49/)).toBeOnTheScreen();
});

it('opens Product info from the products behind a row', async () => {
  await openCompare();
  await pressControl(/^Bread;/);

  await pressControl('About Toast loaf');

  expect(screen.getByText('Origin')).toBeOnTheScreen();
});

describe('after a change to the list', () => {
  it('prices it again', async () => {
    const server = await openCompare();
    setComparison(server, { tally: { totalCents: 969 } });

    await flushNetwork(() => saveItem(server, 'basil'));

    expect(await screen.findByLabelText(/^Tally Mart Northgate, \$9.69, Cheapest/)).toBeOnTheScreen();
  });

  it('marks the totals out of date while it cannot be priced', async () => {
    const server = await openCompare();
    server.handlers.priceList = refusePricing;

    await flushNetwork(() => saveItem(server, 'basil'));

    expect(await screen.findByLabelText(/^Tally Mart Northgate, \$7.49, Out of date/)).toBeOnTheScreen();
    expect(screen.queryByText(/cheapest/i)).toBeNull();
  });
});

it('prices the list again on pull-to-refresh', async () => {
  const server = await openCompare();
  await screen.findByText('Cheapest');

  await pullToRefresh('comparison-table');

  expect(server.getRequests('priceList')).toHaveLength(2);
});

describe('without a comparison', () => {
  it('offers to choose stores for a list that has none', async () => {
    await openCompare({ totals: [] }, createServerWithList(['milk'], { branches: [] }));

    expect(await screen.findByLabelText('Choose stores')).toBeOnTheScreen();
  });

  it('says that an empty list has nothing to price', async () => {
    const server = createServerWithList();
    const itemId = saveItem(server, 'milk');
    await openCompare({}, server);
    setComparison(server, { rows: [] });

    await flushNetwork(() => server.lists.saveItem(LIST_ID, { id: itemId, status: 'removed' }));

    expect(await screen.findByText('Nothing to price yet')).toBeOnTheScreen();
  });

  it('shows the server’s reason', async () => {
    const server = createServerWithList(['milk']);
    server.handlers.priceList = refusePricing;
    await openList(server);

    await chooseMenuAction('Price this list now');

    expect(await screen.findByText('This list is being edited.')).toBeOnTheScreen();
  });

  it('shows the last known totals offline', async () => {
    const server = createServerWithList(['milk', 'bread']);
    await openList(server);
    server.isReachable = false;

    await chooseMenuAction('Price this list now');

    expect(await screen.findByText('Last known totals')).toBeOnTheScreen();
    expect(screen.getByText('$9.49')).toBeOnTheScreen();
  });
});
