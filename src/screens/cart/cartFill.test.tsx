import { fireEvent, screen } from '@testing-library/react-native';
import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { RouteError } from '../../../dev/inMemoryServer/routeHandlers';
import { buildCartLine, CART_PROFILE } from '../../../test/cartBuilders';
import { buildComparison } from '../../../test/comparisonBuilders';
import { createFakePlatform } from '../../../test/fakePlatform';
import { BRANCHES, createServerWithList, LIST_ID, saveItem } from '../../../test/listBuilders';
import { chooseMenuAction, flushNetwork, openList } from '../../../test/openList';
import { pressControl } from '../../../test/pressControl';
import { SiteConnection } from '../../cart/SiteConnection';

const RUN = {
  id: 'run-1',
  storeId: '101',
  state: 'matched',
  expectedCents: 800,
  cartCents: 800,
  lines: [buildCartLine('milk')],
  omittedRows: [],
  skippedLines: [],
  differences: [],
};

const CART_PRODUCT = { productId: 'milk', name: 'Milk', quantity: 2, sale_type: 'UNITS', price: 800 };

const SITE_RESPONSES = {
  '/session': { status: 200, body: { storeId: '101' } },
  '/items': { status: 200, body: { unavailableProducts: [] } },
  '/cart': { status: 200, body: { products: [CART_PRODUCT] } },
};

/** Loads every page at once. */
function FakeSiteBrowser(props) {
  const reportLoad = useEffectEvent(() => props.onLoadEnd(props.initialUrl));
  useEffect(() => reportLoad(), []);
  return <View testID={props.initialUrl} />;
}

function createCartServer({ hasUnsureItem = false } = {}) {
  const server = createServerWithList(['milk']);
  const rowIds = hasUnsureItem ? [saveItem(server, 'basil')] : [];
  const { rows } = buildComparison();
  const comparison = buildComparison({
    rows: [...rows, ...rowIds.map(rowId => ({ ...rows[0], rowId }))],
    tally: { lowConfidenceRowIds: rowIds },
  });
  Object.assign(server.handlers, {
    priceList: () => ({ ...comparison, version: server.lists.getDelta(LIST_ID).version }),
    getCartProfiles: () => [{ ...CART_PROFILE, chain: 'C' }],
    createCartRun: () => RUN,
    setCartRunState: () => RUN,
    failCartRun: () => RUN,
    verifyCartRun: () => RUN,
  });
  return server;
}

/** `siteResponses` replace the site's answers, by path. */
async function openCartFill(server, siteResponses = {}) {
  const responses = { ...SITE_RESPONSES, ...siteResponses };
  jest.spyOn(SiteConnection.prototype, 'sendRequest').mockImplementation(async ({ path }) => responses[path]);
  await openList(server, { platform: createFakePlatform({ SiteBrowser: FakeSiteBrowser }) });
  await chooseMenuAction('Price this list now');
  await pressControl('Fill cart at Tally Mart');
  await flushNetwork();
}

describe('the review of unsure items', () => {
  it('offers only Skip on a read-only list', async () => {
    const server = createCartServer({ hasUnsureItem: true });
    server.lists.updateList(LIST_ID, { isReadOnly: true });

    await openCartFill(server);

    const buttons = await screen.findAllByRole('button', { name: /^(Keep|Swap|Skip) basil$/ });
    expect(buttons).toHaveLength(1);
    expect(buttons[0]).toHaveAccessibleName('Skip basil');
  });

  it('says why it cannot continue offline', async () => {
    const server = createCartServer({ hasUnsureItem: true });
    await openCartFill(server);
    server.isReachable = false;

    await pressControl('Keep basil');

    expect(await screen.findByText('Filling your cart needs a connection')).toBeOnTheScreen();
    expect(screen.getByLabelText('Continue to Tally Mart')).toBeDisabled();
  });
});

describe('a store that the list no longer has', () => {
  function createChangedServer() {
    const server = createCartServer();
    server.lists.updateList(LIST_ID, { branches: [BRANCHES[1]] });
    return server;
  }

  it('is explained', async () => {
    await openCartFill(createChangedServer());

    expect(screen.getByText('This list’s stores have changed')).toBeOnTheScreen();
  });

  it('leads back to Compare', async () => {
    await openCartFill(createChangedServer());

    await pressControl('Back to Compare');

    expect(await screen.findByRole('heading', { name: 'Compare stores' })).toBeOnTheScreen();
  });
});

describe('a fill whose lines are all out of stock', () => {
  async function fillNothing() {
    const server = createCartServer();
    server.handlers.verifyCartRun = () => ({ ...RUN, skippedLines: [{ productId: 'milk', reason: 'outOfStock' }] });
    await openCartFill(server, { '/cart': { status: 200, body: { products: [] } } });
  }

  it('says that nothing was added', async () => {
    await fillNothing();

    expect(await screen.findByRole('heading', { name: 'Nothing added' })).toBeOnTheScreen();
  });

  it('offers another store instead of an empty checkout', async () => {
    await fillNothing();

    expect(await screen.findByLabelText('Try another store')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Open checkout')).toBeNull();
  });
});

describe('a failure partway through', () => {
  it('says that Punnet is unreachable', async () => {
    const server = createCartServer();
    server.handlers.setCartRunState = () => {
      server.isReachable = false;
      return RUN;
    };

    await openCartFill(server);

    expect(await screen.findByText(/^We couldn’t reach Punnet/)).toBeOnTheScreen();
  });

  it('gives the server’s reason', async () => {
    const server = createCartServer();
    server.handlers.verifyCartRun = () => {
      throw new RouteError(409, 'This fill has already ended.');
    };

    await openCartFill(server);

    expect(await screen.findByText('This fill has already ended.')).toBeOnTheScreen();
  });

  it('names the site whose answer is unexpected', async () => {
    await openCartFill(createCartServer(), { '/cart': { status: 200, body: {} } });

    expect(await screen.findByText(/^The Tally Mart site didn’t answer/)).toBeOnTheScreen();
  });
});

describe('a checkout page that fails to load', () => {
  async function failCheckout() {
    await openCartFill(createCartServer());
    await pressControl('Open checkout');
    fireEvent(await screen.findByTestId(CART_PROFILE.checkoutUrl), 'loadError');
  }

  it('names the site', async () => {
    await failCheckout();

    expect(screen.getByRole('heading', { name: 'Couldn’t reach Tally Mart' })).toBeOnTheScreen();
  });

  it('loads again on Retry', async () => {
    await failCheckout();

    await pressControl('Retry');

    expect(screen.getByTestId(CART_PROFILE.checkoutUrl)).toBeOnTheScreen();
  });
});
