import { buildSiteLine, CART_PROFILE } from '../../../test/cartBuilders';
import { createSiteClient } from '../siteClient';
import { ADAPTER_FACTORIES } from './adapterFactories';
import { priceTextSchema } from './valueSchemas';

const BANANAS = { productId: 'bananas', purchaseQuantity: 0.35, pricingUnit: 'kg' };
const BANANAS_LINE = buildSiteLine('bananas', {
  pricingUnit: 'kg',
  quantity: 0.35,
  totalCents: 115,
  isOnPromotion: true,
});

/** The site answers with `bodies` in order, each reduced to the requested fields as the page's script does. */
function createAdapter(name, bodies, status = 200) {
  const requestBodies = [];
  async function sendRequest({ body, responseFields }) {
    requestBodies.push(body);
    return { status, body: JSON.parse(JSON.stringify(bodies.shift() ?? null, responseFields)) };
  }
  return { adapter: ADAPTER_FACTORIES[name](createSiteClient({ sendRequest }), CART_PROFILE), requestBodies };
}

describe('the cookie REST adapter', () => {
  it('requires sign-in for a guest session', async () => {
    const { adapter } = createAdapter('cookieRest', [{ isLoggedIn: false }]);

    await expect(adapter.readSession()).rejects.toMatchObject({ reason: 'signInRequired' });
  });

  it('writes a weight in kilograms', async () => {
    const { adapter, requestBodies } = createAdapter('cookieRest', [{ isSuccessful: true }]);

    await adapter.setQuantities([BANANAS]);

    expect(requestBodies).toEqual([{ sku: 'bananas', quantity: 0.35, pricingUnit: 'Kg' }]);
  });

  it('reports an out-of-stock product', async () => {
    const { adapter } = createAdapter('cookieRest', [{ isSuccessful: false, reason: 'OutOfStock' }]);

    await expect(adapter.setQuantities([BANANAS])).resolves.toEqual(['bananas']);
  });

  it('fails on any other refusal', async () => {
    const { adapter } = createAdapter('cookieRest', [{ isSuccessful: false, reason: 'Restricted' }]);

    await expect(adapter.setQuantities([BANANAS])).rejects.toMatchObject({ reason: 'siteError' });
  });

  it('reads the lines of every aisle', async () => {
    const aisles = [
      {
        products: [
          { sku: 'bananas', name: 'bananas', quantity: 0.35, pricingUnit: 'Kg', total: '$1.15', isSpecial: true },
        ],
      },
      { products: [{ sku: 7041, name: '7041', quantity: 2, pricingUnit: 'Each', total: '$8.00' }] },
    ];
    const { adapter } = createAdapter('cookieRest', [{ aisles, totals: { fees: '$1.50' } }]);

    await expect(adapter.readCart()).resolves.toEqual({ lines: [BANANAS_LINE, buildSiteLine('7041')], feeCents: 150 });
  });
});

describe('the bearer REST adapter', () => {
  it.each([
    [401, 'signInRequired'],
    [302, 'signInRequired'],
    [429, 'siteUnreachable'],
    [0, 'siteUnreachable'],
    [500, 'siteError'],
  ])('reads status %i as %s', async (status, reason) => {
    const { adapter } = createAdapter('bearerRest', [], status);

    await expect(adapter.readSession()).rejects.toMatchObject({ reason });
  });

  it('writes a weight in grams', async () => {
    const { adapter, requestBodies } = createAdapter('bearerRest', [{ unavailableProducts: [] }]);

    await adapter.setQuantities([BANANAS]);

    expect(requestBodies).toEqual([{ products: [{ productId: 'bananas', quantity: 350, sale_type: 'WEIGHT' }] }]);
  });

  it('reads grams as kilograms, and a price as the line’s total', async () => {
    const product = { productId: 'bananas', name: 'bananas', quantity: 350, sale_type: 'WEIGHT', price: 115 };
    const { adapter } = createAdapter('bearerRest', [{ products: [{ ...product, promoSaving: 20 }] }]);

    await expect(adapter.readCart()).resolves.toEqual({ lines: [BANANAS_LINE], feeCents: null });
  });

  it('fails on a cart of another shape', async () => {
    const { adapter } = createAdapter('bearerRest', [{ items: [] }]);

    await expect(adapter.readCart()).rejects.toMatchObject({ reason: 'siteError' });
  });
});

describe('the GraphQL adapter', () => {
  function buildOrderResponse(currencyCode) {
    const product = { id: 'bananas', title: 'bananas', isSoldByWeight: true };
    const money = { total: { amount: 1.15, currencyCode }, saving: { amount: 0.2, currencyCode } };
    return { data: { order: { lines: [{ product, quantity: 0.35, ...money }], fees: null } } };
  }

  it.each([
    ['UNAUTHENTICATED', 'signInRequired'],
    ['INTERNAL', 'siteError'],
  ])('reads the error %s as %s', async (code, reason) => {
    const { adapter } = createAdapter('bearerGraphql', [{ data: null, errors: [{ extensions: { code } }] }]);

    await expect(adapter.readSession()).rejects.toMatchObject({ reason });
  });

  it('writes to the order of the selected store', async () => {
    const { adapter, requestBodies } = createAdapter('bearerGraphql', [
      { data: { selectStore: { orderId: 'order-2' } } },
      { data: { updateItems: { conflicts: [] } } },
    ]);
    await adapter.selectStore('102');

    await adapter.setQuantities([BANANAS]);

    expect(requestBodies[1].variables).toEqual({
      orderId: 'order-2',
      items: [{ productId: 'bananas', quantity: 0.35 }],
    });
  });

  it('reports only stock conflicts as out of stock', async () => {
    const conflicts = [
      { productId: 'bananas', reason: 'OUT_OF_STOCK' },
      { productId: 'milk', reason: 'QUANTITY_LIMIT' },
    ];
    const { adapter } = createAdapter('bearerGraphql', [{ data: { updateItems: { conflicts } } }]);

    await expect(adapter.setQuantities([BANANAS])).resolves.toEqual(['bananas']);
  });

  it('reads decimal amounts as cents', async () => {
    const { adapter } = createAdapter('bearerGraphql', [buildOrderResponse('NZD')]);

    await expect(adapter.readCart()).resolves.toEqual({ lines: [BANANAS_LINE], feeCents: null });
  });

  it('fails on another currency', async () => {
    const { adapter } = createAdapter('bearerGraphql', [buildOrderResponse('AUD')]);

    await expect(adapter.readCart()).rejects.toMatchObject({ reason: 'siteError' });
  });
});

describe('a price as text', () => {
  it.each([
    ['$12.00', 1200],
    ['NZ$0.05', 5],
    ['$1,204.50', 120450],
    ['1.204,50 €', 120450],
    ['$1,204', undefined],
    ['-$3.00', undefined],
    ['Free', undefined],
  ])('reads %s as %s cents', (text, expectedCents) => {
    expect(priceTextSchema.safeParse(text).data).toBe(expectedCents);
  });
});
