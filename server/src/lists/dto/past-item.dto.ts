import { ApiProperty } from '@nestjs/swagger';
import { AISLES, type Aisle } from '../../foods/food.types';

/** A food that the household has listed before, with the name and amount of its latest addition. */
export class PastItemDto {
  name!: string;

  quantity!: number | null;

  unit!: string | null;

  mergeKey!: string;

  @ApiProperty({ enum: AISLES, enumName: 'Aisle' })
  aisle!: Aisle;

  illustration!: string | null;

  /** How many times it was checked. */
  purchaseCount!: number;
}
