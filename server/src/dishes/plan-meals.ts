import { createHash } from 'node:crypto';
import type { Diet, PersonRestrictions } from '../avoidance/avoidance.types';
import { findTextConflicts } from '../avoidance/conflicts';
import { applyRestrictions } from '../recipe-changes/restriction-change';
import { createDish, createHouseholdDish, getNameKey } from './create-dish';
import { DISHES } from './dish-library';
import { matchesKeyword } from './dish-traits';
import type { Dish, HouseholdRecipe, MealType } from './dish.types';
import { resolveDish } from './resolve-dish';

export interface MealPlanRequest {
  count: number;
  /** Defaults to dinner. */
  mealType?: MealType | null;
  diet?: Diet | null;
  /** Words that every dish must match: "italian", "chicken", "quick". One that matches no dish is ignored. */
  keywords?: readonly string[];
  people: readonly PersonRestrictions[];
  householdRecipes?: readonly HouseholdRecipe[];
  /** Names of dishes that must not be proposed, such as those already shown. */
  excludedNames?: readonly string[];
  /** Equal requests with an equal seed give an equal plan. */
  seed: number | string;
}

const PROTEIN_PATTERNS = Object.entries({
  poultry: /\b(chicken|turkey|duck)\b(?! stock)/,
  beef: /\b(beef|veal)\b(?! stock)/,
  lamb: /\blamb\b(?! stock)/,
  pork: /\b(pork|bacon|ham|gammon|sausages?|chorizo|pancetta)\b/,
  seafood: /\b(fish|salmon|tuna|cod|haddock|prawns|mussels|clams|crab|squid|scallops)\b(?! (sauce|stock))/,
});

const STARCH_PATTERNS = Object.entries({
  pasta: /\b(pasta|spaghetti|penne|macaroni|lasagne|linguine|fettuccine|tagliatelle|rigatoni|orzo|gnocchi)\b/,
  noodles: /\bnoodles\b/,
  rice: /\brice\b(?! (vinegar|wine))/,
  potato: /\bpotato/,
  bread: /\b(bread|buns|rolls|tortillas|pastry|taco)\b/,
});

/** Library dishes that are compared for variety per requested meal. */
const CANDIDATE_COUNT_PER_MEAL = 8;

const EVERYDAY_DISHES = DISHES.filter(({ isEveryday }) => isEveryday);
const OTHER_DISHES = DISHES.filter(({ isEveryday }) => !isEveryday);

function findCategory(dish: Dish, patterns: [string, RegExp][]): string | null {
  const ingredientText = dish.ingredients.map(({ name }) => name.toLowerCase()).join(', ');
  return patterns.find(([, pattern]) => pattern.test(ingredientText))?.[0] ?? null;
}

function getFeatures(dish: Dish): string[] {
  return [
    `protein:${findCategory(dish, PROTEIN_PATTERNS)}`,
    `starch:${findCategory(dish, STARCH_PATTERNS)}`,
    `cuisine:${dish.cuisine}`,
  ];
}

function shuffleDishes(dishes: readonly Dish[], seed: MealPlanRequest['seed']): Dish[] {
  return dishes
    .map(dish => ({ dish, sortKey: createHash('sha1').update(`${seed}:${dish.id}`).digest().readUInt32BE() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ dish }) => dish);
}

/** Returns `plan` extended to `count` dishes, each the candidate that repeats the fewest features. */
function extendPlan(plan: readonly Dish[], candidates: readonly Dish[], count: number): Dish[] {
  const extendedPlan = [...plan];
  const usedFeatures = plan.flatMap(getFeatures);
  const remaining = candidates.map(dish => ({ dish, features: getFeatures(dish) }));
  while (extendedPlan.length < count) {
    const repeatCounts = remaining.map(({ features }) => usedFeatures.filter(used => features.includes(used)).length);
    const [selected] = remaining.splice(repeatCounts.indexOf(Math.min(...repeatCounts)), 1);
    if (!selected) break;
    extendedPlan.push(selected.dish);
    usedFeatures.push(...selected.features);
  }
  return extendedPlan;
}

function getPeople({ diet, people }: MealPlanRequest): readonly PersonRestrictions[] {
  return diet ? [...people, { displayLabel: '', allergies: [], diets: [diet], dislikes: [] }] : people;
}

function isSuitable({ ingredients }: Dish, people: readonly PersonRestrictions[]): boolean {
  return ingredients.every(({ name }) => findTextConflicts(name, people).length === 0);
}

/** Returns `dish` with substitutes for its conflicts, or null when its main ingredient would have to change. */
function adaptDish(dish: Dish, people: readonly PersonRestrictions[]): Dish | null {
  if (findTextConflicts(dish.ingredients[0]?.name ?? '', people).length > 0) return null;
  const conflicts = findTextConflicts(dish.ingredients.map(({ name }) => name).join(', '), people);
  const restrictions = conflicts.map(({ kind, value }) => ({
    kind: kind === 'diet' ? kind : ('allergy' as const),
    value,
  }));
  const adapted = applyRestrictions(dish, restrictions, people);
  return adapted && createDish({ ...adapted, name: `${dish.name} (with substitutes)` }, dish);
}

function filterByMealType(dishes: readonly Dish[], { mealType }: MealPlanRequest): Dish[] {
  return dishes.filter(({ mealTypes }) => mealTypes.includes(mealType ?? 'dinner'));
}

function selectCandidates(
  dishes: readonly Dish[],
  request: MealPlanRequest,
  prepareDish: (dish: Dish) => Dish | null = dish => dish,
): Dish[] {
  const people = getPeople(request);
  const excludedKeys = new Set(request.excludedNames?.map(getNameKey));
  const candidates: Dish[] = [];
  for (const dish of shuffleDishes(filterByMealType(dishes, request), request.seed)) {
    if (candidates.length >= request.count * CANDIDATE_COUNT_PER_MEAL) break;
    const candidate = (request.keywords ?? []).every(keyword => matchesKeyword(dish, keyword)) && prepareDish(dish);
    if (candidate && !excludedKeys.has(getNameKey(candidate.name)) && isSuitable(candidate, people)) {
      candidates.push(candidate);
    }
  }
  return candidates;
}

/**
 * Proposes up to `count` distinct dishes without a conflict: household recipes first, then everyday dishes, then
 * the rest of the library, then library dishes with substitutes.
 */
export function planMeals(planRequest: MealPlanRequest): Dish[] {
  const { count, householdRecipes = [], excludedNames = [] } = planRequest;
  const householdDishes = householdRecipes.map(recipe =>
    createHouseholdDish(recipe, resolveDish(recipe.name, { isCookingRequested: true })),
  );
  const allDishes = filterByMealType([...householdDishes, ...DISHES], planRequest);
  const keywords = planRequest.keywords?.filter(keyword => allDishes.some(dish => matchesKeyword(dish, keyword)));
  const request = { ...planRequest, keywords };
  const householdPlan = extendPlan([], selectCandidates(householdDishes, request), count);
  const libraryRequest = { ...request, excludedNames: [...excludedNames, ...householdRecipes.map(({ name }) => name)] };
  const everydayPlan = extendPlan(householdPlan, selectCandidates(EVERYDAY_DISHES, libraryRequest), count);
  const plan = extendPlan(everydayPlan, selectCandidates(OTHER_DISHES, libraryRequest), count);
  if (plan.length === count) return plan;
  const people = getPeople(request);
  const unsuitableDishes = DISHES.filter(dish => !isSuitable(dish, people));
  return extendPlan(
    plan,
    selectCandidates(unsuitableDishes, libraryRequest, dish => adaptDish(dish, people)),
    count,
  );
}
