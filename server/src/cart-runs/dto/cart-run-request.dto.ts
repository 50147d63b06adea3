import { ApiProperty } from '@nestjs/swagger';
import { Type } from 'class-transformer';
import {
  ArrayMaxSize,
  IsArray,
  IsBoolean,
  IsIn,
  IsInt,
  IsNumber,
  IsObject,
  IsString,
  IsUUID,
  Max,
  Min,
  ValidateNested,
} from 'class-validator';
import { MAX_ITEM_COUNT } from '../../lists/list.types';
import { ACTIVE_STATES, FAILURE_REASONS, SKIP_REASONS } from '../cart-run.types';
import type { ActiveState, FailureReason, SkipReason } from '../cart-run.types';

const MAX_CART_QUANTITY = 1_000_000;
const MAX_LINE_TOTAL_CENTS = 1_000_000_000;

export class CreateCartRunDto {
  @IsUUID()
  listId!: string;

  /** One of the list's branches. */
  @IsString()
  branchId!: string;
}

export class SetCartRunStateDto {
  @ApiProperty({ enum: ACTIVE_STATES, enumName: 'ActiveCartRunState' })
  @IsIn(ACTIVE_STATES)
  state!: ActiveState;
}

export class FailCartRunDto {
  @ApiProperty({ enum: FAILURE_REASONS, enumName: 'CartFailureReason' })
  @IsIn(FAILURE_REASONS)
  reason!: FailureReason;
}

/** A line of the cart as the site reports it. */
export class SiteLineDto {
  @IsString()
  productId!: string;

  /** Packs, or kilograms for goods sold by weight. */
  @Min(0)
  @Max(MAX_CART_QUANTITY)
  @IsNumber()
  quantity!: number;

  @Min(0)
  @Max(MAX_LINE_TOTAL_CENTS)
  @IsInt()
  totalCents!: number;

  @IsBoolean()
  isOnPromotion!: boolean;
}

export class SkippedLineDto {
  @IsString()
  productId!: string;

  @ApiProperty({ enum: SKIP_REASONS, enumName: 'SkipReason' })
  @IsIn(SKIP_REASONS)
  reason!: SkipReason;
}

/** Entries for products that are not among the run's lines are ignored. */
export class VerifyCartRunDto {
  @ValidateNested({ each: true })
  @IsObject({ each: true })
  @ArrayMaxSize(MAX_ITEM_COUNT)
  @IsArray()
  @Type(() => SiteLineDto)
  siteLines!: SiteLineDto[];

  @ValidateNested({ each: true })
  @IsObject({ each: true })
  @ArrayMaxSize(MAX_ITEM_COUNT)
  @IsArray()
  @Type(() => SkippedLineDto)
  skippedLines!: SkippedLineDto[];
}
