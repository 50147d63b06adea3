import type { PackSize } from '../catalog/catalog.types';

export const UNIT_PRICE_MEASURES = ['100g', 'kg', '100ml', 'l', 'each'] as const;
export type UnitPriceMeasure = (typeof UNIT_PRICE_MEASURES)[number];

export interface MatchRequest {
  /** The item's name, without its amount. */
  text: string;
  /** Null when no amount is stated. */
  quantity: number | null;
  unit: string | null;
  /** The stated contents of one `unit`. */
  containerSize?: PackSize | null;
  /** The purchase is at least what it would be without an amount. */
  includesDefaultAmount?: boolean;
  /** The product that the person kept or swapped to at this branch. */
  selectedProductId?: string | null;
  /** The household's previous selection for this food at this branch. */
  rememberedProductId?: string | null;
  /** The `value` of each conflict accepted on the item. */
  acceptedConflicts?: readonly string[];
  /** Overrides the computed number of packs or kilograms. */
  purchaseQuantity?: number | null;
}
