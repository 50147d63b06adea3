import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { FakeSupermarket, PricedCart } from './fake-supermarket';
import { formatDollars, getCookie, getSessionCookieName } from './http-values';

const GUEST_CART: PricedCart = { lines: [], subtotalCents: 0 };

function toTrolley({ lines, subtotalCents }: PricedCart, feeCents: number | null) {
  return {
    aisles: [...new Set(lines.map(line => line.aisle))].map(aisle => ({
      name: aisle,
      products: lines
        .filter(line => line.aisle === aisle)
        .map(line => ({
          sku: line.productId,
          name: line.name,
          quantity: line.quantity,
          pricingUnit: line.isWeighed ? 'Kg' : 'Each',
          total: formatDollars(line.totalCents),
          isSpecial: line.savingCents > 0,
        })),
    })),
    totals: { subtotal: formatDollars(subtotalCents), fees: feeCents === null ? null : formatDollars(feeCents) },
  };
}

/** A session cookie and a CSRF header. A signed-out request succeeds, on an empty guest trolley. */
export function registerCookieRestApi(server: FastifyInstance, supermarket: FakeSupermarket): void {
  const { site } = supermarket;
  const { apiPaths, credential } = site;

  async function authenticate(request: FastifyRequest) {
    const shopper = await supermarket.authenticate('cookie', getCookie(request, getSessionCookieName(site)));
    const csrfValue = request.headers[credential.header.toLowerCase()];
    if (shopper && request.method !== 'GET' && !shopper.sessions.some(session => session.token === csrfValue)) {
      throw Object.assign(new Error(`${credential.header} is missing or wrong`), { statusCode: 403 });
    }
    return shopper;
  }

  server.get(apiPaths.session, async request => {
    const shopper = await authenticate(request);
    if (!shopper) return { isLoggedIn: false, storeId: null };
    const csrfToken = getCookie(request, credential.name);
    return { isLoggedIn: true, storeId: supermarket.getStoreId(shopper), email: shopper.email, csrfToken };
  });

  server.post<{ Body: { storeId: string } }>(apiPaths.store, async request => {
    const shopper = await authenticate(request);
    if (shopper) supermarket.selectStore(shopper, request.body.storeId);
    return {};
  });

  server.post<{ Body: { sku: string; quantity: number } }>(apiPaths.items, async request => {
    const shopper = await authenticate(request);
    const { sku: productId, quantity } = request.body;
    const outOfStockIds = shopper ? await supermarket.setQuantities(shopper, [{ productId, quantity }]) : [];
    return outOfStockIds.length > 0 ? { isSuccessful: false, reason: 'OutOfStock' } : { isSuccessful: true };
  });

  server.get(apiPaths.cart, async request => {
    const shopper = await authenticate(request);
    return shopper ? toTrolley(await supermarket.priceCart(shopper), site.feeCents) : toTrolley(GUEST_CART, null);
  });
}
