import { z } from 'zod/v3';
import type { CartAdapterFactory, QuantityWrite } from './types';
import { centsSchema, idSchema, quantitySchema } from './valueSchemas';

const GRAMS_PER_KILOGRAM = 1000;

const sessionSchema = z.object({ storeId: idSchema.nullish() });

const writeResultSchema = z.object({ unavailableProducts: z.array(z.object({ productId: idSchema })) });

const productSchema = z.object({
  productId: idSchema,
  name: z.string(),
  quantity: quantitySchema,
  sale_type: z.enum(['UNITS', 'WEIGHT']),
  /** The line's total, not its unit price. */
  price: centsSchema,
  promoSaving: centsSchema.nullish(),
});

const cartSchema = z.object({ products: z.array(productSchema), serviceFee: centsSchema.nullish() });

function toSiteProduct({ productId, purchaseQuantity, pricingUnit }: QuantityWrite) {
  return pricingUnit === 'kg'
    ? { productId, quantity: Math.round(purchaseQuantity * GRAMS_PER_KILOGRAM), sale_type: 'WEIGHT' }
    : { productId, quantity: purchaseQuantity, sale_type: 'UNITS' };
}

/** A bearer token; batched writes; weights in grams; prices in cents. */
export const createBearerRestAdapter: CartAdapterFactory = (client, { apiPaths }) => ({
  batchSize: 5,

  async readSession() {
    const { storeId } = await client.get(apiPaths.session, sessionSchema);
    return { storeId: storeId ?? null };
  },

  async selectStore(storeId) {
    await client.post(apiPaths.store, { storeId }, z.unknown());
  },

  async setQuantities(writes) {
    const body = { products: writes.map(toSiteProduct) };
    const { unavailableProducts } = await client.post(apiPaths.items, body, writeResultSchema);
    return unavailableProducts.map(product => product.productId);
  },

  async readCart() {
    const { products, serviceFee } = await client.get(apiPaths.cart, cartSchema);
    return {
      lines: products.map(product => ({
        productId: product.productId,
        name: product.name,
        pricingUnit: product.sale_type === 'WEIGHT' ? 'kg' : 'each',
        quantity: product.sale_type === 'WEIGHT' ? product.quantity / GRAMS_PER_KILOGRAM : product.quantity,
        totalCents: product.price,
        isOnPromotion: Boolean(product.promoSaving),
      })),
      feeCents: serviceFee ?? null,
    };
  },
});
