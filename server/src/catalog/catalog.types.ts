import type { Aisle } from '../foods/food.types';

export const MAX_PRODUCT_ID_LENGTH = 200;

export const PRICING_UNITS = ['each', 'kg'] as const;
export type PricingUnit = (typeof PRICING_UNITS)[number];

/** What a catalogue file says about a product itself. Absent text is empty. */
export interface ProductDetails {
  productId: string;
  name: string;
  brand: string;
  size: string;
  pricingUnit: PricingUnit;
  category: string;
  origin: string;
  labels: string[];
  imageUrl: string;
}

/** What a catalogue file says about a product at one branch. */
export interface OfferDetails {
  priceCents: number;
  promoPriceCents: number | null;
  promoText: string | null;
  aisleLabel: string | null;
  available: boolean;
}

export interface CatalogRow {
  details: ProductDetails;
  offer: OfferDetails;
}

/** The contents of one pack. `grams` and `millilitres` are totals over all `count` pieces. */
export interface PackSize {
  grams: number | null;
  millilitres: number | null;
  count: number | null;
}

export interface Classification {
  /** Null when the product is no food of the lexicon. */
  foodId: string | null;
  aisle: Aisle;
  /** The brand's terms joined by spaces; empty without a brand. */
  brandKey: string;
  /** The terms of the name, without the brand and sizes. */
  nameTerms: string[];
  /** The terms of the brand and the name, and those that labels and category imply: "gluten-free", "frozen". */
  terms: string[];
  /** From 0 to 1: the evidence against the product being `foodId`. */
  foodPenalty: number;
  packSize: PackSize;
}

export type KnownBrand = Pick<Classification, 'brandKey' | 'aisle'>;

export interface ClassifiedProduct {
  details: ProductDetails;
  classification: Classification;
}

/** A product with its offer at one branch. */
export interface CatalogEntry extends ClassifiedProduct {
  offer: OfferDetails;
}
