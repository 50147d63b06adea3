import { z } from 'zod/v3';
import { CartError } from '../CartError';
import type { ResponseSchema } from '../siteClient';
import type { CartAdapterFactory } from './types';
import { idSchema, quantitySchema } from './valueSchemas';

const QUERIES = {
  Session: 'query Session { session { orderId storeId } }',
  SelectStore: `mutation SelectStore($orderId: ID!, $storeId: ID!) {
    selectStore(orderId: $orderId, storeId: $storeId) { orderId }
  }`,
  UpdateItems: `mutation UpdateItems($orderId: ID!, $items: [ItemInput!]!) {
    updateItems(orderId: $orderId, items: $items) { conflicts { productId reason } }
  }`,
  Order: `query Order($orderId: ID!) {
    order(id: $orderId) {
      lines { product { id title isSoldByWeight } quantity total { amount currencyCode } saving { amount currencyCode } }
      fees { amount currencyCode }
    }
  }`,
};

const errorsSchema = z.array(z.object({ extensions: z.object({ code: z.string().optional() }).optional() }));

const sessionSchema = z.object({ session: z.object({ orderId: idSchema, storeId: idSchema.nullish() }) });

const selectStoreSchema = z.object({ selectStore: z.object({ orderId: idSchema }) });

const updateItemsSchema = z.object({
  updateItems: z.object({ conflicts: z.array(z.object({ productId: idSchema, reason: z.string() })) }),
});

function createOrderSchema(currency: string) {
  const centsSchema = z
    .object({ amount: z.number().nonnegative(), currencyCode: z.literal(currency) })
    .transform(({ amount }) => Math.round(amount * 100));
  const lineSchema = z.object({
    product: z.object({ id: idSchema, title: z.string(), isSoldByWeight: z.boolean() }),
    quantity: quantitySchema,
    total: centsSchema,
    saving: centsSchema.nullish(),
  });
  return z.object({ order: z.object({ lines: z.array(lineSchema), fees: centsSchema.nullish() }) });
}

/** A bearer token; GraphQL operations on an order id; errors and per-line conflicts arrive with status 200. */
export const createBearerGraphqlAdapter: CartAdapterFactory = (client, { apiPaths, currency }) => {
  const orderSchema = createOrderSchema(currency);
  let orderId: string | undefined;

  async function runOperation<Data>(
    path: string,
    operationName: keyof typeof QUERIES,
    variables: object,
    dataSchema: ResponseSchema<Data>,
  ): Promise<Data> {
    const responseSchema = z.object({ data: dataSchema.nullish(), errors: errorsSchema.optional() });
    const body = { operationName, query: QUERIES[operationName], variables };
    const { data, errors = [] } = await client.post(path, body, responseSchema);
    if (errors.some(error => error.extensions?.code === 'UNAUTHENTICATED')) {
      throw new CartError('signInRequired', `${operationName} was not authenticated`);
    }
    if (!data) throw new CartError('siteError', `${operationName} returned no data`);
    return data;
  }

  return {
    batchSize: 5,

    async readSession() {
      const { session } = await runOperation(apiPaths.session, 'Session', {}, sessionSchema);
      orderId = session.orderId;
      return { storeId: session.storeId ?? null };
    },

    async selectStore(storeId) {
      const data = await runOperation(apiPaths.store, 'SelectStore', { orderId, storeId }, selectStoreSchema);
      orderId = data.selectStore.orderId;
    },

    async setQuantities(writes) {
      const items = writes.map(({ productId, purchaseQuantity }) => ({ productId, quantity: purchaseQuantity }));
      const { updateItems } = await runOperation(apiPaths.items, 'UpdateItems', { orderId, items }, updateItemsSchema);
      // Any other conflict, such as a quantity limit, shows in the cart and so in the verification.
      return updateItems.conflicts.filter(({ reason }) => reason === 'OUT_OF_STOCK').map(({ productId }) => productId);
    },

    async readCart() {
      const { order } = await runOperation(apiPaths.cart, 'Order', { orderId }, orderSchema);
      return {
        lines: order.lines.map(({ product, quantity, total, saving }) => ({
          productId: product.id,
          name: product.title,
          pricingUnit: product.isSoldByWeight ? 'kg' : 'each',
          quantity,
          totalCents: total,
          isOnPromotion: Boolean(saving),
        })),
        feeCents: order.fees ?? null,
      };
    },
  };
};
