import type { PersonRestrictions } from '../../avoidance/avoidance.types';
import { findSubstitute } from '../../avoidance/substitutes';
import { createHouseholdDish } from '../../dishes/create-dish';
import type { Dish } from '../../dishes/dish.types';
import { findFoodById } from '../../foods/lexicon';
import { multiplyQuantity } from '../../parsing/multiply-quantity';
import type { Ingredient } from '../../parsing/parsing.types';
import type { RecipeContent } from '../../recipe-changes/recipe-content.types';
import type { OmittedIngredientDto, ParsedDishDto, ParsedIngredientDto } from '../dto/parse-result.dto';
import { describeIngredient } from './describe-ingredient';

const TAP_WATER_PATTERN =
  /^((very|tap|cold|cool|warm|lukewarm|tepid|hot|boiling|boiled|ice|iced|filtered|fresh|pasta|cooking|or)[ -])*water$/i;

function describeDishIngredient(ingredient: Ingredient, people: readonly PersonRestrictions[]): ParsedIngredientDto {
  const item = describeIngredient(ingredient, people);
  return { ...item, isStaple: findFoodById(item.foodId)?.isStaple ?? false };
}

function addSubstitute(item: ParsedIngredientDto, people: readonly PersonRestrictions[]): OmittedIngredientDto {
  const substitute = item.foodId ? findSubstitute(item.foodId, people) : null;
  return {
    ...item,
    substitute: substitute && describeDishIngredient({ ...item, name: substitute.name, note: null }, people),
  };
}

/** Turns `dish` into the items to buy for `servings`, leaving out those that conflict with `people`. */
export function describeDish(dish: Dish, servings: number, people: readonly PersonRestrictions[]): ParsedDishDto {
  const items = dish.ingredients
    .filter(({ name }) => !TAP_WATER_PATTERN.test(name))
    .map(ingredient => describeDishIngredient(multiplyQuantity(ingredient, servings / dish.servings), people));
  return {
    name: dish.name,
    requestedName: null,
    servings,
    illustration: dish.illustration,
    source: dish.recipeId ? 'recipe' : 'library',
    recipeId: dish.recipeId,
    mealRequest: null,
    items: items.filter(({ conflicts }) => conflicts.length === 0),
    omittedItems: items.filter(({ conflicts }) => conflicts.length > 0).map(item => addSubstitute(item, people)),
    alternativeItem: null,
  };
}

/** Describes a recipe that is neither in the library nor identified by an id. */
export function describeRecipe(
  recipe: RecipeContent,
  servings: number,
  people: readonly PersonRestrictions[],
): ParsedDishDto {
  const dish = createHouseholdDish({ ...recipe, id: '' }, null);
  return { ...describeDish(dish, servings, people), source: 'recipe', recipeId: null };
}
