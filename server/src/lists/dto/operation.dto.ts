import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import { Type } from 'class-transformer';
import {
  ArrayMaxSize,
  IsArray,
  IsBoolean,
  IsIn,
  IsNumber,
  IsObject,
  IsOptional,
  IsPositive,
  IsRFC3339,
  IsUUID,
  Matches,
  Max,
  ValidateNested,
} from 'class-validator';
import { MAX_PRODUCT_ID_LENGTH } from '../../catalog/catalog.types';
import { AISLES, type Aisle } from '../../foods/food.types';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../parsing/limits';
import { IsBranchId } from '../../stores/dto/branch-id.decorator';
import {
  MAX_OPERATION_COUNT,
  MAX_QUANTITY,
  MAX_UNIT_LENGTH,
  REJECTION_CODES,
  WRITABLE_ITEM_STATUSES,
} from '../list.types';
import type { RejectionCode, WritableItemStatus } from '../list.types';
import { DeltaQueryDto, ListDeltaDto } from './list-delta.dto';
import { IsOmittable, IsText } from '../../http/validation.decorators';

const MAX_PURCHASE_QUANTITY = 999;
const MAX_ACCEPTED_CONFLICT_COUNT = 100;

export class ProductSelectionDto {
  @IsBranchId()
  branchId!: string;

  /** Null returns the row to automatic matching. */
  @IsOptional()
  @IsText('productId', 1, MAX_PRODUCT_ID_LENGTH)
  productId!: string | null;
}

export class PurchaseQuantityDto {
  @IsBranchId()
  branchId!: string;

  /** Packs, or kilograms of a product sold by weight. Null returns to the computed quantity. */
  @IsOptional()
  @IsNumber()
  @IsPositive({ message: 'A quantity must be more than 0.' })
  @Max(MAX_PURCHASE_QUANTITY, { message: `You can buy up to ${MAX_PURCHASE_QUANTITY} of a product.` })
  quantity!: number | null;
}

export class ItemAmountDto {
  /** Null when no amount is stated. Shares its timestamp with `unit`. */
  @IsOptional()
  @IsNumber()
  @IsPositive({ message: 'An amount must be more than 0.' })
  @Max(MAX_QUANTITY, { message: 'That amount is too large.' })
  quantity?: number | null;

  @IsOptional()
  @IsText('A unit', 1, MAX_UNIT_LENGTH)
  unit?: string | null;

  /** A size in it ("6 pack", "400 g") is the contents of one `unit` when that is a container. */
  @IsOptional()
  @IsText('A note', 0, MAX_NOTE_LENGTH)
  note?: string | null;

  /** The `value` of each conflict that the person was shown and accepted, added to those already accepted. */
  @IsOmittable()
  @IsArray()
  @ArrayMaxSize(MAX_ACCEPTED_CONFLICT_COUNT)
  @Matches(/^[^\p{Cc}\p{Cs}]{1,200}$/u, { each: true })
  acceptedConflicts?: string[];
}

export class ItemFieldsDto extends ItemAmountDto {
  /** Creates the item when `itemId` is new. A rename clears the accepted conflicts. */
  @IsOmittable()
  @IsText('An item', 1, MAX_NAME_LENGTH)
  text?: string;

  @IsOmittable()
  @IsBoolean()
  checked?: boolean;

  @ApiPropertyOptional({ enum: WRITABLE_ITEM_STATUSES, enumName: 'WritableItemStatus' })
  @IsOmittable()
  @IsIn(WRITABLE_ITEM_STATUSES)
  status?: WritableItemStatus;

  @IsOptional()
  @IsText('A dish name', 0, MAX_NAME_LENGTH)
  dishName?: string | null;

  @ApiPropertyOptional({ enum: AISLES, enumName: 'Aisle' })
  @IsOmittable()
  @IsIn(AISLES)
  aisle?: Aisle;

  /** Describes `text`: true when it has not been through the parser. The server then reads the amount from it. */
  @IsOmittable()
  @IsBoolean()
  isPlain?: boolean;

  @IsOmittable()
  @IsObject()
  @ValidateNested()
  @Type(() => ProductSelectionDto)
  selectedProduct?: ProductSelectionDto;

  /** Applies while every item of the row has it. A new amount or another product resets it. */
  @IsOmittable()
  @IsObject()
  @ValidateNested()
  @Type(() => PurchaseQuantityDto)
  purchaseQuantity?: PurchaseQuantityDto;
}

export class OperationDto {
  @IsUUID()
  id!: string;

  @IsUUID()
  itemId!: string;

  /** ISO 8601 time of the edit, with its offset. */
  @IsRFC3339()
  updatedAt!: string;

  @IsObject()
  @ValidateNested()
  @Type(() => ItemFieldsDto)
  fields!: ItemFieldsDto;
}

export class ApplyOperationsDto extends DeltaQueryDto {
  /** Each is validated on its own, so that an invalid one is rejected without the others. */
  @ApiProperty({ type: [OperationDto] })
  @ArrayMaxSize(MAX_OPERATION_COUNT, { message: `Send up to ${MAX_OPERATION_COUNT} changes at a time.` })
  @IsArray()
  operations!: unknown[];
}

export class RejectedOperationDto {
  id!: string;

  @ApiProperty({ enum: REJECTION_CODES, enumName: 'RejectionCode' })
  code!: RejectionCode;

  /** Safe to show. */
  message!: string;
}

export class OperationsResultDto extends ListDeltaDto {
  rejectedOperations!: RejectedOperationDto[];
}
