import { ApiProperty } from '@nestjs/swagger';
import { ArrayMaxSize, IsArray, IsIn } from 'class-validator';
import { AISLES, type Aisle } from '../../foods/food.types';
import { MAX_ITEM_COUNT } from '../../lists/list.types';

export class AisleOrderDto {
  branchId!: string;

  /** Every aisle, once. */
  @ApiProperty({ enum: AISLES, enumName: 'Aisle', isArray: true })
  aisles!: Aisle[];

  /** Arranged by hand, so shops no longer change it. */
  isManual!: boolean;
}

export class AisleOrdersDto {
  /** The order at a branch that `orders` lacks. */
  @ApiProperty({ enum: AISLES, enumName: 'Aisle', isArray: true })
  defaultAisles!: Aisle[];

  orders!: AisleOrderDto[];
}

export class AisleSequenceDto {
  /** May repeat aisles. Omitted aisles keep their index. */
  @ApiProperty({ enum: AISLES, enumName: 'Aisle', isArray: true })
  @IsArray()
  @ArrayMaxSize(MAX_ITEM_COUNT)
  @IsIn(AISLES, { each: true })
  aisles!: Aisle[];
}
