import type { FastifyInstance } from 'fastify';
import { createHash } from 'node:crypto';
import type { FakeSupermarket, QuantityWrite } from './fake-supermarket';
import { getBearerToken } from './http-values';
import type { Shopper } from './shoppers';

interface GraphqlRequest {
  operationName: string;
  variables: { orderId?: string; storeId?: string; items?: QuantityWrite[] };
}

function createErrorResponse(code: string) {
  return { data: null, errors: [{ message: code, extensions: { code } }] };
}

/** A bearer token and one endpoint, which answers errors with 200. It dispatches on `operationName` alone. */
export function registerBearerGraphqlApi(
  server: FastifyInstance,
  supermarket: FakeSupermarket,
  currency: string,
): void {
  const toMoney = (cents: number) => ({ amount: cents / 100, currencyCode: currency });

  /** Each store has its own order, so selecting a store changes the id. */
  function getOrderId(shopper: Shopper): string {
    return createHash('sha256')
      .update(`${shopper.email} ${supermarket.getStoreId(shopper)}`)
      .digest('hex');
  }

  async function getOrder(shopper: Shopper) {
    const { lines, subtotalCents } = await supermarket.priceCart(shopper);
    const { feeCents } = supermarket.site;
    return {
      lines: lines.map(line => ({
        product: { id: line.productId, title: line.name, isSoldByWeight: line.isWeighed },
        quantity: line.quantity,
        total: toMoney(line.totalCents),
        saving: line.savingCents > 0 ? toMoney(line.savingCents) : null,
      })),
      subtotal: toMoney(subtotalCents),
      fees: feeCents === null ? null : toMoney(feeCents),
    };
  }

  server.post<{ Body: GraphqlRequest }>(supermarket.site.apiPaths.cart, async request => {
    const { operationName, variables } = request.body;
    const shopper = await supermarket.authenticate('token', getBearerToken(request));
    if (!shopper) return createErrorResponse('UNAUTHENTICATED');
    if (operationName === 'Session') {
      return { data: { session: { orderId: getOrderId(shopper), storeId: supermarket.getStoreId(shopper) } } };
    }
    if (variables.orderId !== getOrderId(shopper)) return createErrorResponse('ORDER_NOT_FOUND');
    switch (operationName) {
      case 'SelectStore':
        supermarket.selectStore(shopper, variables.storeId ?? '');
        return { data: { selectStore: { orderId: getOrderId(shopper) } } };
      case 'UpdateItems': {
        const outOfStockIds = await supermarket.setQuantities(shopper, variables.items ?? []);
        const conflicts = outOfStockIds.map(productId => ({ productId, reason: 'OUT_OF_STOCK' }));
        return { data: { updateItems: { conflicts } } };
      }
      case 'Order':
        return { data: { order: await getOrder(shopper) } };
      default:
        return createErrorResponse('UNKNOWN_OPERATION');
    }
  });
}
