import { ApiProperty } from '@nestjs/swagger';
import { ConflictDto } from '../../avoidance/dto/conflict.dto';
import { AISLES, type Aisle } from '../food.types';

export class FoodIndexEntryDto {
  id!: string;

  name!: string;

  /** Regional names and other spellings. */
  synonyms!: string[];

  /** Brands that stand for the food. Two brands of one food are separate rows on a list. */
  brands!: string[];

  @ApiProperty({ enum: AISLES, enumName: 'Aisle' })
  aisle!: Aisle;

  illustration!: string;

  /** The conflicts of the plain food with the caller's household. */
  conflicts!: ConflictDto[];
}

export class FoodIndexDto {
  /** In the order for suggestions: the most commonly bought foods come first. */
  foods!: FoodIndexEntryDto[];
}
