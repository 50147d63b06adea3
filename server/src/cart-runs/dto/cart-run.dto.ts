import { ApiProperty } from '@nestjs/swagger';
import { AISLES, type Aisle } from '../../foods/food.types';
import { ProductMatchDto } from '../../matching/dto/product-match.dto';
import { CART_RUN_STATES, DIFFERENCE_REASONS, OMISSION_REASONS } from '../cart-run.types';
import type { CartRunState, DifferenceReason, OmissionReason } from '../cart-run.types';
import { SkippedLineDto } from './cart-run-request.dto';

/** One product to put in the cart. */
export class CartLineDto {
  /** The names of the list's rows that are matched to the product. */
  rowNames!: string[];

  /** Its `purchaseQuantity` and `lineTotalCents` cover all of those rows. */
  product!: ProductMatchDto;
}

/** An unchecked row that is not put in the cart. */
export class OmittedRowDto {
  rowId!: string;

  name!: string;

  illustration!: string | null;

  @ApiProperty({ enum: AISLES, enumName: 'Aisle' })
  aisle!: Aisle;

  @ApiProperty({ enum: OMISSION_REASONS, enumName: 'OmissionReason' })
  reason!: OmissionReason;
}

export class LineDifferenceDto {
  productId!: string;

  @ApiProperty({ enum: DIFFERENCE_REASONS, enumName: 'DifferenceReason', isArray: true })
  reasons!: DifferenceReason[];

  /** 0 when the cart lacks the product. */
  cartQuantity!: number;

  cartTotalCents!: number;

  /** `cartTotalCents` minus the line's expected total. */
  differenceCents!: number;
}

export class CartRunDto {
  id!: string;

  listId!: string;

  branchId!: string;

  /** The branch's id on the chain's site. */
  storeId!: string;

  @ApiProperty({ enum: CART_RUN_STATES, enumName: 'CartRunState' })
  state!: CartRunState;

  /** The total of `lines`. After verification it excludes `skippedLines`. */
  expectedCents!: number;

  /** The cart's total for the same lines. Null before verification. */
  cartCents!: number | null;

  lines!: CartLineDto[];

  omittedRows!: OmittedRowDto[];

  skippedLines!: SkippedLineDto[];

  /** Also listed when they cancel out and `state` is `matched`. */
  differences!: LineDifferenceDto[];

  /** One sentence for each out-of-stock product, or the cause of the failure. */
  errors!: string[];
}
