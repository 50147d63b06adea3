import { ApiProperty } from '@nestjs/swagger';
import { ConflictDto } from '../../avoidance/dto/conflict.dto';
import { PRICING_UNITS, type PricingUnit } from '../../catalog/catalog.types';
import { AISLES, ALLERGENS, type Aisle, type Allergen } from '../../foods/food.types';
import { UNIT_PRICE_MEASURES, type UnitPriceMeasure } from '../matching.types';

export class ProductMatchDto {
  branchId!: string;

  productId!: string;

  name!: string;

  /** Empty when the catalogue names no brand. */
  brand!: string;

  /** The pack size as the catalogue writes it, such as "500 g". Empty when it states none apart from the name. */
  size!: string;

  /** The price of one `pricingUnit`. */
  priceCents!: number;

  promoPriceCents!: number | null;

  promoText!: string | null;

  origin!: string | null;

  labels!: string[];

  imageUrl!: string | null;

  /** The key of the illustration to show without `imageUrl`; null when the product is no known food. */
  illustration!: string | null;

  @ApiProperty({ enum: AISLES, enumName: 'Aisle' })
  aisle!: Aisle;

  /** The aisle as the branch signposts it. */
  aisleLabel!: string | null;

  /** From 0 to 1. */
  confidence!: number;

  isLowConfidence!: boolean;

  /** False for an out-of-stock product, which only a product search returns. */
  available!: boolean;

  @ApiProperty({ enum: PRICING_UNITS, enumName: 'PricingUnit' })
  pricingUnit!: PricingUnit;

  /** Whole packs, or kilograms when `pricingUnit` is `kg`. */
  purchaseQuantity!: number;

  /** `purchaseQuantity` × (`promoPriceCents` ?? `priceCents`), rounded once. */
  lineTotalCents!: number;

  /** The price of one `unitPriceMeasure`; both are null when the size is unknown. */
  unitPriceCents!: number | null;

  @ApiProperty({ enum: UNIT_PRICE_MEASURES, enumName: 'UnitPriceMeasure', nullable: true })
  unitPriceMeasure!: UnitPriceMeasure | null;

  /** The person kept or swapped to this product, on this item or an earlier one. */
  isSelected!: boolean;

  /** The branch lacks the brand or product that the person named or selected. */
  isSubstituted!: boolean;

  /** The allergens that `labels` declare. */
  @ApiProperty({ enum: ALLERGENS, enumName: 'Allergen', isArray: true })
  allergens!: Allergen[];

  /** The household has an allergy and the product, which can be eaten or swallowed, has no labels. */
  isAllergenInformationMissing!: boolean;

  /** The product's conflicts with the household that the item has not accepted. */
  conflicts!: ConflictDto[];
}
