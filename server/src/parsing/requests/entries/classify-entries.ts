import type { Dish, HouseholdRecipe } from '../../../dishes/dish.types';
import { resolveDish } from '../../../dishes/resolve-dish';
import { findFoodByName } from '../../../foods/lexicon';
import { splitTrailingUnit } from '../../amounts/trailing-unit';
import { MAX_NOTE_LENGTH, MAX_SERVINGS } from '../../limits';
import { joinTokens } from '../../tokens';
import type { ParsedRequest, RequestedDish, RequestedItem } from '../request.types';
import type { NameSpan } from '../spans/span.types';
import type { Entry } from './entry.types';
import { qualifyName } from './qualify-name';

const COOKED_UNITS = ['pot', 'tray', 'loaf'];

function createItem({ amount, notes, servings }: Entry, name: NameSpan, alternativeDish: Dish | null): RequestedItem {
  const counted = amount?.unit === null ? splitTrailingUnit(name.tokens) : null;
  const isCloves = counted?.unit === 'clove';
  const qualified = qualifyName(joinTokens(isCloves ? counted.nameTokens : name.tokens), notes);
  const servingsNote = servings?.isAmbiguous === false && `for ${servings.servings}`;
  return {
    name: qualified.name,
    quantity: amount?.quantity ?? null,
    unit: isCloves ? counted.unit : (amount?.unit ?? null),
    note: [amount?.size, ...qualified.notes, servingsNote].filter(Boolean).join(', ').slice(0, MAX_NOTE_LENGTH) || null,
    alternativeDish,
  };
}

/** "Two jars of pesto" is bought, but "a pot of chilli" can be cooked. */
function hasProductUnit({ amount }: Entry): boolean {
  return Boolean(amount?.unit) && !(amount?.quantity === 1 && COOKED_UNITS.includes(amount.unit ?? ''));
}

function isCounted({ amount }: Entry): boolean {
  return amount !== undefined && amount.quantity !== 1;
}

/** Without stated servings, the count of "make 12 muffins" is taken for them. */
function getServings({ servings, amount }: Entry): number | null {
  const count = servings?.servings ?? (amount && amount.quantity > 1 ? Math.ceil(amount.quantity) : null);
  return count && Math.min(count, MAX_SERVINGS);
}

function isDishMeant(entry: Entry, dish: Dish, isProduct: boolean): boolean {
  if (entry.cue === 'mealtime' || entry.servings)
    return dish.bareNameReading !== 'product' && !(entry.hasDestination && isProduct);
  // "Put tacos on the list" names something to buy.
  if (entry.hasDestination && entry.name?.tokens.length === 1) return false;
  return dish.bareNameReading === 'dish' && (!isProduct || (dish.recipeId !== null && !entry.hasDestination));
}

/** Classifies a name that has neither servings nor a verb of cooking. */
function classifyBareName(
  entry: Entry,
  name: NameSpan,
  householdRecipes: readonly HouseholdRecipe[],
): RequestedDish | RequestedItem {
  const text = joinTokens(name.tokens);
  const dish = name.isDish && !entry.amount?.unit && !isCounted(entry) ? resolveDish(text, { householdRecipes }) : null;
  if (!dish) return createItem(entry, name, null);
  const isProduct = findFoodByName(text) !== null;
  if (!isDishMeant(entry, dish, isProduct))
    return createItem(entry, name, dish.bareNameReading === 'product' ? null : dish);
  return { text, dish, servings: getServings(entry), isAlsoProduct: isProduct || dish.bareNameReading === 'either' };
}

function classifyName(
  entry: Entry,
  name: NameSpan,
  householdRecipes: readonly HouseholdRecipe[],
): RequestedDish | RequestedItem {
  const isCookingRequested = (entry.cue === 'cook' || entry.servings?.isAmbiguous === false) && !hasProductUnit(entry);
  if (!isCookingRequested) return classifyBareName(entry, name, householdRecipes);
  const text = joinTokens(name.tokens);
  const dish = resolveDish(text, { isCookingRequested, householdRecipes });
  if (!dish && isCounted(entry)) return createItem(entry, name, null);
  // "Sausages for six" names no dish, so it may only say how much to buy.
  const isAlsoProduct = entry.cue !== 'cook' && !name.isDish && findFoodByName(text) !== null;
  return { text, dish, servings: getServings(entry), isAlsoProduct };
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
