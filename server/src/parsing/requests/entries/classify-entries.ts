import type { Dish, HouseholdRecipe } from '../../../dishes/dish.types';
import { resolveDish } from '../../../dishes/resolve-dish';
import { findFoodByName } from '../../../foods/lexicon';
import { splitTrailingUnit } from '../../amounts/trailing-unit';
import { MAX_NOTE_LENGTH, MAX_SERVINGS } from '../../limits';
import { joinTokens } from '../../tokens';
import type { ParsedRequest, RequestedDish, RequestedItem } from '../request.types';
import type { NameSpan } from '../spans/span.types';
import type { Entry } from './entry.types';

function createItem({ amount, notes, servings }: Entry, name: NameSpan, alternativeDish: Dish | null): RequestedItem {
  const counted = amount?.unit === null ? splitTrailingUnit(name.tokens) : null;
  const isCloves = counted?.unit === 'clove';
  return {
    name: joinTokens(isCloves ? counted.nameTokens : name.tokens),
    quantity: amount?.quantity ?? null,
    unit: isCloves ? counted.unit : (amount?.unit ?? null),
    note:
      [amount?.size, ...notes, servings?.isAmbiguous === false && `for ${servings.servings}`]
        .filter(Boolean)
        .join(', ')
        .slice(0, MAX_NOTE_LENGTH) || null,
    alternativeDish,
  };
}

/** "Two jars of pesto" is bought, but "a pot of chilli" is cooked. */
function isProductAmount({ amount }: Entry): boolean {
  return Boolean(amount?.unit) && !(amount?.quantity === 1 && ['pot', 'tray', 'loaf'].includes(amount.unit ?? ''));
}

/** Without stated servings, the count of "make 12 muffins" is taken for them. */
function getServings({ servings, amount }: Entry): number | null {
  const count = servings?.servings ?? (amount && amount.quantity > 1 ? Math.ceil(amount.quantity) : null);
  return count && Math.min(count, MAX_SERVINGS);
}

/** Decides for a name that has neither servings nor a verb of cooking. */
function isDishMeant(entry: Entry, dish: Dish, isProduct: boolean): boolean {
  if (entry.amount && (entry.amount.unit || entry.amount.quantity !== 1)) return false;
  if (entry.cue === 'mealtime' || entry.servings)
    return dish.bareNameReading !== 'product' && !(entry.hasDestination && isProduct);
  // "Put tacos on the list" names something to buy.
  if (entry.hasDestination && entry.name?.tokens.length === 1) return false;
  return dish.bareNameReading === 'dish' && (!isProduct || (dish.recipeId !== null && !entry.hasDestination));
}

function classifyName(
  entry: Entry,
  name: NameSpan,
  householdRecipes: readonly HouseholdRecipe[],
): RequestedDish | RequestedItem {
  const text = joinTokens(name.tokens);
  const isCookingRequested = (entry.cue === 'cook' || entry.servings?.isAmbiguous === false) && !isProductAmount(entry);
  const dish = isCookingRequested || name.isDish ? resolveDish(text, { isCookingRequested, householdRecipes }) : null;
  const isProduct = findFoodByName(text) !== null;
  const servings = getServings(entry);
  if (isCookingRequested && (dish || !entry.amount || entry.amount.quantity === 1))
    return { text, dish, servings, isAlsoProduct: false };
  if (dish && isDishMeant(entry, dish, isProduct))
    return { text, dish, servings, isAlsoProduct: isProduct || dish.bareNameReading === 'either' };
  return createItem(entry, name, dish?.bareNameReading === 'product' || entry.amount?.unit ? null : dish);
}

/** Sorts entries into single items, dishes and meal requests. */
export function classifyEntries(
  entries: readonly Entry[],
  householdRecipes: readonly HouseholdRecipe[],
): ParsedRequest {
  const request: ParsedRequest = { items: [], dishes: [], meals: [] };
  for (const entry of entries) {
    if (entry.meals?.count)
      request.meals.push({ ...entry.meals, servings: entry.meals.servings ?? entry.servings?.servings ?? null });
    if (!entry.name) continue;
    const result = classifyName(entry, entry.name, householdRecipes);
    if ('dish' in result) request.dishes.push(result);
    else request.items.push(result);
  }
  return request;
}
