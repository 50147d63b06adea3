import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { FakeSupermarket } from './fake-supermarket';
import { getBearerToken } from './http-values';
import type { Shopper } from './shoppers';

interface ProductWrite {
  productId: string;
  /** Grams when `sale_type` is `WEIGHT`. */
  quantity: number;
  sale_type: 'UNITS' | 'WEIGHT';
}

/** A bearer token, on an origin of its own. Writes are batches; a signed-out request gets 401. */
export function registerBearerRestApi(server: FastifyInstance, supermarket: FakeSupermarket): void {
  const { apiPaths, pageOrigin, feeCents } = supermarket.site;

  async function requireShopper(request: FastifyRequest): Promise<Shopper> {
    const shopper = await supermarket.authenticate('token', getBearerToken(request));
    if (!shopper) throw Object.assign(new Error('The token is missing or expired'), { statusCode: 401 });
    return shopper;
  }

  async function getCartResponse(shopper: Shopper, unavailableIds: string[]) {
    const { lines, subtotalCents } = await supermarket.priceCart(shopper);
    return {
      products: lines.map(line => ({
        productId: line.productId,
        name: line.name,
        quantity: line.isWeighed ? Math.round(line.quantity * 1000) : line.quantity,
        sale_type: line.isWeighed ? 'WEIGHT' : 'UNITS',
        price: line.totalCents,
        promoSaving: line.savingCents,
      })),
      unavailableProducts: unavailableIds.map(productId => ({ productId })),
      subtotal: subtotalCents,
      serviceFee: feeCents,
    };
  }

  server.addHook('onRequest', async (_request, reply) => {
    void reply.headers({
      'access-control-allow-origin': pageOrigin,
      'access-control-allow-headers': 'authorization, content-type',
    });
  });
  server.options('*', (_request, reply) => reply.status(204).send());

  server.get(apiPaths.session, async request => {
    const shopper = await requireShopper(request);
    return { storeId: supermarket.getStoreId(shopper), email: shopper.email, accessToken: getBearerToken(request) };
  });

  server.post<{ Body: { storeId: string } }>(apiPaths.store, async (request, reply) => {
    supermarket.selectStore(await requireShopper(request), request.body.storeId);
    return reply.status(204).send();
  });

  server.post<{ Body: { products: ProductWrite[] } }>(apiPaths.items, async request => {
    const shopper = await requireShopper(request);
    const writes = request.body.products.map(({ productId, quantity, sale_type: saleType }) => ({
      productId,
      quantity: saleType === 'WEIGHT' ? quantity / 1000 : quantity,
    }));
    return getCartResponse(shopper, await supermarket.setQuantities(shopper, writes));
  });

  server.get(apiPaths.cart, async request => getCartResponse(await requireShopper(request), []));
}
