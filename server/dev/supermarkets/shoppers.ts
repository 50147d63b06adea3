import type { Chain } from '../../src/stores/chains';

export interface ProductBehavior {
  priceChangeCents?: number;
  /** Starts a promotion that takes this much off the price. */
  discountCents?: number;
  isOutOfStock?: boolean;
  /** The site silently lowers a higher quantity to this one. */
  maxQuantity?: number;
  /** A write that names the product fails as a whole. */
  isRejected?: boolean;
}

/** How the three sites treat one shopper. */
export interface ShopperBehavior {
  /** A key applies to every product whose id contains it. */
  products?: Record<string, ProductBehavior>;
  responseDelayMs?: number;
  /** The sign-in expires once, when this many products have been written. */
  writeCountBeforeExpiry?: number;
  /** The API answers 503 from when this many products have been written. */
  writeCountBeforeOutage?: number;
  isStoreChangeIgnored?: boolean;
}

export interface ShopperCart {
  branchId: string;
  /** Packs or kilograms, by product id. */
  quantities: Record<string, number>;
}

export interface Shopper {
  email: string;
  behavior: ShopperBehavior;
  /** Products written since `behavior` was set. */
  writeCount: number;
  carts: Partial<Record<Chain, ShopperCart>>;
  sessions: ShopperSession[];
}

export interface ShopperSession {
  chain: Chain;
  cookie: string;
  /** The CSRF value or the bearer token, depending on the site. */
  token: string;
}

/** Any email address is a shopper, so parallel tests do not share carts or behaviour. Kept in memory. */
export class Shoppers {
  private readonly shoppersByEmail = new Map<string, Shopper>();

  getShopper(email: string): Shopper {
    const shopper = this.shoppersByEmail.get(email) ?? { email, behavior: {}, writeCount: 0, carts: {}, sessions: [] };
    this.shoppersByEmail.set(email, shopper);
    return shopper;
  }

  findBySession(isMatch: (session: ShopperSession) => boolean): Shopper | undefined {
    return [...this.shoppersByEmail.values()].find(shopper => shopper.sessions.some(isMatch));
  }

  deleteShopper(email: string): void {
    this.shoppersByEmail.delete(email);
  }
}
