import { ApiProperty } from '@nestjs/swagger';
import { ArrayMaxSize, IsArray, IsIn, IsInt, IsOptional, Max, MaxLength, Min } from 'class-validator';
import { DIETS, type Diet } from '../../avoidance/avoidance.types';
import { MEAL_TYPES, type MealType } from '../../dishes/dish.types';
import { MAX_NAME_LENGTH, MAX_SERVINGS } from '../../parsing/limits';

const MAX_CRITERION_COUNT = 50;

export class ReplaceDishDto {
  @ApiProperty({ enum: MEAL_TYPES, enumName: 'MealType' })
  @IsIn(MEAL_TYPES)
  mealType!: MealType;

  @ApiProperty({ enum: DIETS, enumName: 'Diet', nullable: true, required: false })
  @IsIn(DIETS)
  @IsOptional()
  diet?: Diet | null;

  @MaxLength(MAX_NAME_LENGTH, { each: true })
  @ArrayMaxSize(MAX_CRITERION_COUNT)
  @IsArray()
  @IsOptional()
  keywords?: string[];

  @MaxLength(MAX_NAME_LENGTH, { each: true })
  @ArrayMaxSize(MAX_CRITERION_COUNT)
  @IsArray()
  @IsOptional()
  excludedFoods?: string[];

  @Max(MAX_SERVINGS)
  @Min(1)
  @IsInt()
  servings!: number;

  /** The names of the dishes that are shown or were already replaced. */
  @MaxLength(MAX_NAME_LENGTH, { each: true })
  @ArrayMaxSize(1000)
  @IsArray()
  excludedNames!: string[];
}
