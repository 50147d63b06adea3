import { buildCartLine, CART_PROFILE } from '../../test/cartBuilders';
import { failCartRun, setCartRunState } from '../services/generated';
import { CartFill } from './CartFill';

const mockRun = { id: 'run-1', storeId: '101', lines: [buildCartLine('milk')] };

jest.mock('../services/generated', () => ({
  createCartRun: jest.fn(async () => ({ data: mockRun })),
  setCartRunState: jest.fn(),
  failCartRun: jest.fn(),
  verifyCartRun: jest.fn(async () => ({ data: { ...mockRun, state: 'matched' } })),
}));

const RESPONSES_BY_PATH = {
  '/session': { status: 200, body: { storeId: '101' } },
  '/store': { status: 204, body: null },
  '/items': { status: 200, body: { unavailableProducts: [] } },
  '/cart': { status: 200, body: { products: [] } },
};

/** Runs a fill against a site whose pages load at once. Returns its last step and the paths that it requested. */
async function runFill(responseOverrides = {}) {
  const fill = new CartFill(CART_PROFILE, { listId: 'list-1', branchId: 'north' }, async () => undefined);
  const responses = { ...RESPONSES_BY_PATH, ...responseOverrides };
  const paths = [];
  fill.connection.openPage = url => fill.connection.handleLoadEnd(url);
  fill.connection.sendRequest = async ({ path }) => {
    paths.push(path);
    return responses[path];
  };
  await fill.start();
  return { step: fill.store.getState().step, paths };
}

beforeEach(() => jest.clearAllMocks());

describe('a fill', () => {
  it('reads the session and the cart before and after its writes', async () => {
    expect((await runFill()).paths).toEqual(['/session', '/cart', '/items', '/cart', '/session']);
  });

  it('records its states on the server', async () => {
    await runFill();

    expect(setCartRunState.mock.calls.map(([{ body }]) => body.state)).toEqual(['filling', 'verifying']);
  });

  it('writes nothing when the site stays on another store', async () => {
    const { step, paths } = await runFill({ '/session': { status: 200, body: { storeId: '102' } } });

    expect([step.error.reason, paths.includes('/items')]).toEqual(['storeRefused', false]);
  });

  it('fails when a signed-in session is refused every write', async () => {
    await runFill({ '/items': { status: 401, body: null } });

    expect(failCartRun.mock.calls).toMatchObject([[{ body: { reason: 'siteError' } }]]);
  });
});
