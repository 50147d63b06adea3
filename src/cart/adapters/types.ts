import type { CartProfileDto, ProductMatchDto, SiteLineDto } from '../../services/generated';
import type { SiteClient } from '../siteClient';

export type QuantityWrite = Pick<ProductMatchDto, 'productId' | 'purchaseQuantity' | 'pricingUnit'>;

export interface SiteSession {
  storeId: string | null;
}

export interface SiteLine extends SiteLineDto, Pick<ProductMatchDto, 'name' | 'pricingUnit'> {}

export interface SiteCart {
  lines: SiteLine[];
  /** Null until the site states its fees. */
  feeCents: number | null;
}

/** One style of cart API. Quantities are packs or kilograms, and money is integer cents. Methods throw `CartError`. */
export interface CartAdapter {
  /** The most writes that `setQuantities` accepts. */
  batchSize: number;
  /** Throws `signInRequired` when nobody is signed in. It is called before any other method. */
  readSession(): Promise<SiteSession>;
  selectStore(storeId: string): Promise<void>;
  /** Sets absolute quantities. Resolves to the ids of the products that are out of stock. */
  setQuantities(writes: QuantityWrite[]): Promise<string[]>;
  readCart(): Promise<SiteCart>;
}

export type CartAdapterFactory = (client: SiteClient, profile: CartProfileDto) => CartAdapter;
