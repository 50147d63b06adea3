import { ApiProperty } from '@nestjs/swagger';
import { DIETS, type Diet } from '../../avoidance/avoidance.types';
import { ConflictDto } from '../../avoidance/dto/conflict.dto';
import { MEAL_TYPES, type MealType } from '../../dishes/dish.types';
import { AISLES, type Aisle } from '../../foods/food.types';

export const DISH_SOURCES = ['recipe', 'library', 'languageModel'] as const;
export type DishSource = (typeof DISH_SOURCES)[number];

export class ParsedIngredientDto {
  /** The person's words without the amount, with typos corrected. */
  name!: string;
  /** Null when no amount was stated. */
  quantity!: number | null;
  /** Canonical and singular, or null for a count. */
  unit!: string | null;
  note!: string | null;
  foodId!: string | null;
  /** Equal for items that share a row on a list. */
  mergeKey!: string;

  @ApiProperty({ enum: AISLES, enumName: 'Aisle' })
  aisle!: Aisle;

  /** Null when the food is unknown. */
  illustration!: string | null;
  isRecognized!: boolean;
  /** True only within a dish: the household probably has it, so it starts unselected. */
  isStaple!: boolean;
  conflicts!: ConflictDto[];
}

export class OmittedIngredientDto extends ParsedIngredientDto {
  /** A replacement without conflicts, in the same amount. It is not among the dish's `items`. */
  substitute!: ParsedIngredientDto | null;
}

export class MealRequestDto {
  @ApiProperty({ enum: MEAL_TYPES, enumName: 'MealType' })
  mealType!: MealType;

  @ApiProperty({ enum: DIETS, enumName: 'Diet', nullable: true })
  diet!: Diet | null;

  /** The words that describe the meals: "italian", "quick". */
  keywords!: string[];
  /** The foods of "no fish". */
  excludedFoods!: string[];
}

export class ParsedDishDto {
  name!: string;
  /** The person's words when some of them were not understood, so that this dish is only the closest one. */
  requestedName!: string | null;
  /** The servings that the amounts in `items` and `omittedItems` are for. */
  servings!: number;
  illustration!: string;

  @ApiProperty({ enum: DISH_SOURCES, enumName: 'DishSource' })
  source!: DishSource;

  /** The household recipe's id when `source` is `recipe`. */
  recipeId!: string | null;
  /** Set when the dish was proposed for a request such as "three dinners". `replaceDish` takes these values. */
  mealRequest!: MealRequestDto | null;
  /** The ingredients without conflicts. Tap water is omitted. */
  items!: ParsedIngredientDto[];
  /** The ingredients that were left out because of their `conflicts`. */
  omittedItems!: OmittedIngredientDto[];
  /** The ready-made product, when the same words could mean it. */
  alternativeItem!: ParsedIngredientDto | null;
}

export class ParsedItemDto extends ParsedIngredientDto {
  /** The dish, when the same words could mean cooking it. */
  alternativeDish!: ParsedDishDto | null;
}

export class ParseResultDto {
  /** The single items. Both arrays are empty when the text retracts everything: "milk, never mind". */
  items!: ParsedItemDto[];
  dishes!: ParsedDishDto[];
  /** The number of requested meals for which no dish suits the household. */
  unplannedMealCount!: number;
}
