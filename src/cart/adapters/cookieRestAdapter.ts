import { z } from 'zod/v3';
import { CartError } from '../CartError';
import type { CartAdapterFactory } from './types';
import { idSchema, priceTextSchema, quantitySchema } from './valueSchemas';

const sessionSchema = z.object({ isLoggedIn: z.boolean(), storeId: idSchema.nullish() });

const writeResultSchema = z.object({ isSuccessful: z.boolean(), reason: z.string().nullish() });

const productSchema = z.object({
  sku: idSchema,
  name: z.string(),
  quantity: quantitySchema,
  pricingUnit: z.enum(['Each', 'Kg']),
  total: priceTextSchema,
  isSpecial: z.boolean().optional(),
});

const cartSchema = z.object({
  aisles: z.array(z.object({ products: z.array(productSchema) })),
  totals: z.object({ fees: priceTextSchema.nullish() }),
});

/** Cookies and a CSRF header; one product per write; lines nested by aisle; prices as text. */
export const createCookieRestAdapter: CartAdapterFactory = (client, { apiPaths }) => ({
  batchSize: 1,

  async readSession() {
    const { isLoggedIn, storeId } = await client.get(apiPaths.session, sessionSchema);
    if (!isLoggedIn) throw new CartError('signInRequired', 'The session belongs to a guest');
    return { storeId: storeId ?? null };
  },

  async selectStore(storeId) {
    await client.post(apiPaths.store, { storeId }, z.unknown());
  },

  async setQuantities(writes) {
    const outOfStockIds: string[] = [];
    for (const { productId, purchaseQuantity, pricingUnit } of writes) {
      const body = { sku: productId, quantity: purchaseQuantity, pricingUnit: pricingUnit === 'kg' ? 'Kg' : 'Each' };
      const { isSuccessful, reason } = await client.post(apiPaths.items, body, writeResultSchema);
      if (reason === 'OutOfStock') outOfStockIds.push(productId);
      else if (!isSuccessful) throw new CartError('siteError', `The write of ${productId} was refused`);
    }
    return outOfStockIds;
  },

  async readCart() {
    const { aisles, totals } = await client.get(apiPaths.cart, cartSchema);
    const products = aisles.flatMap(aisle => aisle.products);
    return {
      lines: products.map(product => ({
        productId: product.sku,
        name: product.name,
        pricingUnit: product.pricingUnit === 'Kg' ? 'kg' : 'each',
        quantity: product.quantity,
        totalCents: product.total,
        isOnPromotion: product.isSpecial ?? false,
      })),
      feeCents: totals.fees ?? null,
    };
  },
});
