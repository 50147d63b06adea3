import { ApiProperty } from '@nestjs/swagger';
import { ConflictDto } from '../../avoidance/dto/conflict.dto';
import { AISLES, ALLERGENS, type Aisle, type Allergen } from '../../foods/food.types';
import { ProductMatchDto } from '../../matching/dto/product-match.dto';
import { AVOID_FLAGS, ITEM_STATUSES, MATCH_STATUSES } from '../list.types';
import type { AvoidFlag, ItemStatus, MatchStatus } from '../list.types';

export class BranchMatchDto {
  branchId!: string;

  /**
   * Only `matched` counts towards a total. `unpriced`: a plain item, until the list is priced. `matching`: a later
   * delta brings the result. `conflicting`: `product.conflicts` must be accepted first. `failed`: the branch's
   * catalogue could not be read.
   */
  @ApiProperty({ enum: MATCH_STATUSES, enumName: 'MatchStatus' })
  status!: MatchStatus;

  /** Set when `status` is `matched` or `conflicting`. */
  product!: ProductMatchDto | null;
}

export class RowDto {
  name!: string;

  /** The sum of the amounts of the row's items. Null when none of them states an amount. */
  quantity!: number | null;

  unit!: string | null;

  /** True when the row also has an item without an amount, so that it buys at least what that item would alone. */
  includesDefaultAmount?: boolean;

  /** One entry for each of the list's branches, in their order. */
  matches!: BranchMatchDto[];
}

export class ListItemDto {
  id!: string;

  /** As the person entered it. The text of a plain item may include its amount. */
  text!: string;

  /** `text` without its amount, for display. */
  name!: string;

  /** Null when no amount is stated. */
  quantity!: number | null;

  unit!: string | null;

  note!: string | null;

  /** The dish or recipe that the item was added for. */
  dishName!: string | null;

  checked!: boolean;

  @ApiProperty({ enum: ITEM_STATUSES, enumName: 'ItemStatus' })
  status!: ItemStatus;

  @ApiProperty({ enum: AVOID_FLAGS, enumName: 'AvoidFlag' })
  avoidFlag!: AvoidFlag;

  /** The item's current conflicts with the household, accepted or not. */
  conflicts!: ConflictDto[];

  /** The `value` of each accepted conflict. */
  acceptedConflicts!: string[];

  /** The allergens on the labels of the products in `row.matches`. */
  @ApiProperty({ enum: ALLERGENS, enumName: 'Allergen', isArray: true })
  allergens!: Allergen[];

  /** The item has not been through the parser. */
  isPlain!: boolean;

  foodId!: string | null;

  /** Equal for items of the same food. */
  mergeKey!: string;

  @ApiProperty({ enum: AISLES, enumName: 'Aisle' })
  aisle!: Aisle;

  /** Null for an unknown food. */
  illustration!: string | null;

  /** The id of the first item of this item's row. */
  rowId!: string;

  /** Set on the first item of a row only. */
  row!: RowDto | null;

  /** A user id; null once that account is deleted. */
  addedBy!: string | null;

  /** Ascends in the order in which items reached the server. */
  position!: number;

  /** The list version at which the item last changed. */
  version!: number;

  /** ISO 8601 time of the latest edit. */
  updatedAt!: string;
}
