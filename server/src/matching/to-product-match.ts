import type { Conflict, PersonRestrictions } from '../avoidance/avoidance.types';
import { getLabelAllergens } from '../avoidance/labels';
import { canBeSwallowed } from '../avoidance/product-contents';
import type { CatalogEntry } from '../catalog/catalog.types';
import { findFoodById } from '../foods/lexicon';
import type { ProductMatchDto } from './dto/product-match.dto';
import { calculateLineTotalCents } from './purchase-quantity';
import { calculateUnitPrice } from './unit-price';

const LOW_CONFIDENCE_THRESHOLD = 0.6;

export interface MatchOutcome {
  branchId: string;
  confidence: number;
  purchaseQuantity: number;
  isSelected: boolean;
  isSubstituted: boolean;
  conflicts: Conflict[];
}

export function toProductMatch(
  entry: CatalogEntry,
  outcome: MatchOutcome,
  people: readonly PersonRestrictions[],
): ProductMatchDto {
  const { details, classification, offer } = entry;
  const unitPrice = calculateUnitPrice(entry);
  return {
    productId: details.productId,
    name: details.name,
    brand: details.brand,
    size: details.size,
    priceCents: offer.priceCents,
    promoPriceCents: offer.promoPriceCents,
    promoText: offer.promoText,
    available: offer.available,
    aisleLabel: offer.aisleLabel,
    origin: details.origin || null,
    labels: details.labels,
    imageUrl: details.imageUrl || null,
    illustration: findFoodById(classification.foodId)?.illustration ?? null,
    aisle: classification.aisle,
    isLowConfidence: outcome.confidence < LOW_CONFIDENCE_THRESHOLD,
    pricingUnit: details.pricingUnit,
    lineTotalCents: calculateLineTotalCents(outcome.purchaseQuantity, offer),
    unitPriceCents: unitPrice?.cents ?? null,
    unitPriceMeasure: unitPrice?.measure ?? null,
    allergens: getLabelAllergens(details.labels),
    isAllergenInformationMissing:
      details.labels.length === 0 &&
      canBeSwallowed(classification) &&
      people.some(({ allergies }) => allergies.length > 0),
    ...outcome,
  };
}
