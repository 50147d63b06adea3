import type { CatalogEntry, ClassifiedProduct } from '../catalog/catalog.types';
import type { Aisle } from '../foods/food.types';
import type { UnitPriceMeasure } from './matching.types';
import { getEffectivePriceCents } from './purchase-quantity';

/** The measure depends on the aisle and not on the pack, so that the sizes of one food can be compared. */
const KILOGRAM_AISLES: readonly Aisle[] = ['produce', 'meat-fish', 'deli'];
const LITRE_AISLES: readonly Aisle[] = ['drinks', 'alcohol', 'dairy-eggs'];
const PIECE_AISLES: readonly Aisle[] = ['household', 'health-beauty', 'baby', 'other'];

export interface UnitPrice {
  cents: number;
  measure: UnitPriceMeasure;
}

function getMeasureCount({ details, classification }: ClassifiedProduct): [UnitPriceMeasure, number] | null {
  const { aisle, packSize } = classification;
  const { grams, millilitres, count } = packSize;
  if (details.pricingUnit === 'kg') return ['kg', 1];
  if (count && PIECE_AISLES.includes(aisle)) return ['each', count];
  if (grams) return KILOGRAM_AISLES.includes(aisle) ? ['kg', grams / 1000] : ['100g', grams / 100];
  if (millilitres) return LITRE_AISLES.includes(aisle) ? ['l', millilitres / 1000] : ['100ml', millilitres / 100];
  return count ? ['each', count] : null;
}

export function calculateUnitPrice(entry: CatalogEntry): UnitPrice | null {
  const measureCount = getMeasureCount(entry);
  return (
    measureCount && {
      measure: measureCount[0],
      cents: Math.round(getEffectivePriceCents(entry.offer) / measureCount[1]),
    }
  );
}
