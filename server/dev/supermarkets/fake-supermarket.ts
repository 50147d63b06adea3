import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { CatalogEntry } from '../../src/catalog/catalog.types';
import type { ProductCatalog } from '../../src/catalog/product-catalog';
import type { ProductBehavior, Shopper, ShopperCart, Shoppers, ShopperSession } from './shoppers';
import type { Site } from './sites';

export interface PricedLine {
  productId: string;
  name: string;
  aisle: string;
  isWeighed: boolean;
  quantity: number;
  totalCents: number;
  savingCents: number;
}

export interface PricedCart {
  lines: PricedLine[];
  subtotalCents: number;
}

export interface QuantityWrite {
  productId: string;
  quantity: number;
}

function createHttpError(statusCode: number, message: string): Error {
  return Object.assign(new Error(message), { statusCode });
}

function getProductBehavior({ behavior }: Shopper, productId: string): ProductBehavior {
  return Object.entries(behavior.products ?? {}).find(([key]) => productId.includes(key))?.[1] ?? {};
}

/** Deliberately independent of the server's line totals, which the cart check compares with these. */
function priceLine({ details, offer }: CatalogEntry, quantity: number, behavior: ProductBehavior): PricedLine {
  const { priceChangeCents = 0, discountCents = 0 } = behavior;
  const getTotalCents = (unitCents: number) => Math.round((Math.round(quantity * 1000) * unitCents) / 1000);
  const totalCents = getTotalCents((offer.promoPriceCents ?? offer.priceCents) + priceChangeCents - discountCents);
  return {
    productId: details.productId,
    name: [details.brand, details.name, details.size].filter(Boolean).join(' '),
    aisle: offer.aisleLabel ?? 'Other',
    isWeighed: details.pricingUnit === 'kg',
    quantity,
    totalCents,
    savingCents: getTotalCents(offer.priceCents + priceChangeCents) - totalCents,
  };
}

/** One chain's accounts and carts, whatever its API style. Prices come from the development catalogue. */
export class FakeSupermarket {
  constructor(
    readonly site: Site,
    private readonly shoppers: Shoppers,
    private readonly catalog: ProductCatalog,
  ) {}

  createSession(email: string): ShopperSession {
    const session = { chain: this.site.chain.id, cookie: randomUUID(), token: randomUUID() };
    this.shoppers.getShopper(email).sessions.push(session);
    return session;
  }

  findShopper(secretName: 'cookie' | 'token', secret: string | null | undefined): Shopper | undefined {
    return this.shoppers.findBySession(
      session => session.chain === this.site.chain.id && session[secretName] === secret,
    );
  }

  /** Like `findShopper`, after the delay or outage that the shopper's behaviour sets for API requests. */
  async authenticate(secretName: 'cookie' | 'token', secret: string | null | undefined): Promise<Shopper | undefined> {
    const shopper = this.findShopper(secretName, secret);
    if (!shopper) return undefined;
    const { responseDelayMs = 0, writeCountBeforeOutage = Infinity } = shopper.behavior;
    await sleep(responseDelayMs);
    if (shopper.writeCount >= writeCountBeforeOutage) throw createHttpError(503, 'Service unavailable');
    return shopper;
  }

  /** A new shopper starts at the last branch, so that a fill elsewhere has to select its own. */
  getCart(shopper: Shopper): ShopperCart {
    const branchId = Object.keys(this.site.storeIds).at(-1) ?? '';
    return (shopper.carts[this.site.chain.id] ??= { branchId, quantities: {} });
  }

  getStoreId(shopper: Shopper): string | undefined {
    return this.site.storeIds[this.getCart(shopper).branchId];
  }

  selectStore(shopper: Shopper, storeId: string): void {
    const branchId = Object.keys(this.site.storeIds).find(id => this.site.storeIds[id] === storeId);
    if (branchId && !shopper.behavior.isStoreChangeIgnored) this.getCart(shopper).branchId = branchId;
  }

  /** Sets absolute quantities; 0 removes a product. Returns the ids of those that are out of stock. */
  async setQuantities(shopper: Shopper, writes: QuantityWrite[]): Promise<string[]> {
    if (writes.some(({ productId }) => getProductBehavior(shopper, productId).isRejected)) {
      throw createHttpError(500, 'The cart could not be updated');
    }
    const cart = this.getCart(shopper);
    const branchCatalog = await this.catalog.getBranchCatalog(cart.branchId);
    const outOfStockIds: string[] = [];
    for (const { productId, quantity } of writes) {
      const { isOutOfStock, maxQuantity = Infinity } = getProductBehavior(shopper, productId);
      if (isOutOfStock || !branchCatalog?.getEntry(productId)?.offer.available) outOfStockIds.push(productId);
      else cart.quantities[productId] = Math.min(quantity, maxQuantity);
    }
    shopper.writeCount += writes.length;
    if (shopper.writeCount >= (shopper.behavior.writeCountBeforeExpiry ?? Infinity)) {
      shopper.sessions = [];
      shopper.behavior.writeCountBeforeExpiry = undefined;
    }
    return outOfStockIds;
  }

  async priceCart(shopper: Shopper): Promise<PricedCart> {
    const { branchId, quantities } = this.getCart(shopper);
    const branchCatalog = await this.catalog.getBranchCatalog(branchId);
    const lines = Object.entries(quantities).flatMap(([productId, quantity]) => {
      const entry = branchCatalog?.getEntry(productId);
      return entry && quantity > 0 ? priceLine(entry, quantity, getProductBehavior(shopper, productId)) : [];
    });
    return { lines, subtotalCents: lines.reduce((totalCents, line) => totalCents + line.totalCents, 0) };
  }
}
