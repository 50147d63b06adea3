import type { ParsedRequest, RequestedDish, RequestedItem } from '../../parsing/requests/request.types';
import type { RecipeContent } from '../../recipe-changes/recipe-content.types';
import type { ParsedDishDto, ParsedItemDto, ParseResultDto } from '../dto/parse-result.dto';
import { describeDish, describeRecipe } from './describe-dish';
import { describeIngredient, describeName } from './describe-ingredient';
import type { HouseholdContext } from './household-context';
import { proposeMeals } from './propose-meals';

function describeItem(item: RequestedItem, { people, defaultServings }: HouseholdContext): ParsedItemDto {
  const alternativeDish = item.alternativeDish && describeDish(item.alternativeDish, defaultServings, people);
  return { ...describeIngredient(item, people), alternativeDish };
}

/** A dish that nothing can expand stays on the list as one item. */
function convertToItem({ text, servings }: RequestedDish): RequestedItem {
  return { name: text, quantity: null, unit: null, note: servings ? `for ${servings}` : null, alternativeDish: null };
}

function describeRequestedDish(
  { text, dish, servings, isAlsoProduct }: RequestedDish,
  generatedRecipe: RecipeContent | undefined,
  { people, defaultServings }: HouseholdContext,
): ParsedDishDto | null {
  const targetServings = servings ?? defaultServings;
  if (dish)
    return {
      ...describeDish(dish, targetServings, people),
      requestedName: dish.isApproximate ? text : null,
      alternativeItem: isAlsoProduct || dish.isApproximate ? describeName(text, people) : null,
    };
  if (!generatedRecipe) return null;
  return {
    ...describeRecipe(generatedRecipe, targetServings, people),
    source: 'languageModel',
    alternativeItem: describeName(text, people),
  };
}

/** Expands the dishes and meals of `request` and checks every item against the household's restrictions. */
export function describeRequest(
  request: ParsedRequest,
  generatedRecipesByText: ReadonlyMap<string, RecipeContent>,
  context: HouseholdContext,
): ParseResultDto {
  const items = [...request.items];
  const dishes: ParsedDishDto[] = [];
  for (const requestedDish of request.dishes) {
    const dish = describeRequestedDish(requestedDish, generatedRecipesByText.get(requestedDish.text), context);
    if (dish) dishes.push(dish);
    else items.push(convertToItem(requestedDish));
  }
  let unplannedMealCount = 0;
  for (const meals of request.meals) {
    const proposedDishes = proposeMeals(
      meals,
      dishes.map(({ name }) => name),
      context,
    );
    dishes.push(...proposedDishes);
    unplannedMealCount += meals.count - proposedDishes.length;
  }
  return { items: items.map(item => describeItem(item, context)), dishes, unplannedMealCount };
}
