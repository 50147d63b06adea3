import type { PersonRestrictions } from '../avoidance/avoidance.types';
import { findTextConflicts } from '../avoidance/conflicts';
import { findSubstitute } from '../avoidance/substitutes';
import { identifyFood } from '../foods/lexicon';
import { createReplacements } from './create-replacements';
import type { Restriction } from './recipe-change.types';
import type { RecipeContent, RecipeIngredient } from './recipe-content.types';
import { prefixName } from './recipe-names';
import { replaceIngredients } from './replace-ingredients';
import { capitalize } from './rewrite-text';
import { findStepMentions } from './text-mentions';

/** Ingredients without a substitute are removed. Above this share, too little of the recipe would be left. */
const MAX_REMOVED_SHARE = 0.5;

const MIN_EGG_DISH_EGGS_PER_SERVING = 1.5;

const CLAIM_IN_NAME = /\b(?:(?<diet>vegan|vegetarian|pescatarian)|(?<allergy>(?:tree[- ])?\w+)[- ]free) /gi;

function toPeople(restrictions: readonly Restriction[]): PersonRestrictions[] {
  const getValues = (kind: Restriction['kind']) =>
    restrictions.filter(other => other.kind === kind).map(({ value }) => value);
  return [{ displayLabel: '', allergies: getValues('allergy'), diets: getValues('diet'), dislikes: [] }];
}

function hasConflict(text: string, people: readonly PersonRestrictions[]): boolean {
  return findTextConflicts(text, people).length > 0;
}

function getLabel({ kind, value }: Restriction): string {
  if (kind === 'allergy') return `${value}-free`;
  return value === 'no-pork' ? 'pork-free' : value;
}

/** Finds dairy and eggs that only the steps name: "grease with butter", "serve with cream". */
function findUnlistedFoods({ steps, ingredients }: RecipeContent): RecipeIngredient[] {
  return steps
    .flatMap(step => findStepMentions(step, ingredients))
    .filter(({ ingredient, text }) => !ingredient && identifyFood(text)?.aisle === 'dairy-eggs')
    .map(({ text }) => ({ name: text, quantity: null, unit: null, note: null }));
}

/** Egg replacer binds a batter, but it cannot be the body of an omelette. */
function isEggDish(source: RecipeIngredient, { servings }: RecipeContent): boolean {
  const isEggCount = identifyFood(source.name)?.id === 'eggs' && source.unit === null;
  return isEggCount && (source.quantity ?? 0) / servings >= MIN_EGG_DISH_EGGS_PER_SERVING;
}

function findReplacements(source: RecipeIngredient, recipe: RecipeContent, people: readonly PersonRestrictions[]) {
  if (isEggDish(source, recipe) && !hasConflict('tofu', people)) return createReplacements(source, ['tofu'], recipe);
  const food = identifyFood(source.name);
  const substitute = food && findSubstitute(food.id, people);
  return substitute ? createReplacements(source, [substitute.name], recipe) : [];
}

/**
 * Substitutes or removes every ingredient that conflicts with `restrictions`. Returns `recipe` itself when nothing
 * conflicts, and null when too much would be removed. `people` can hold further restrictions for the substitutes to meet.
 */
export function applyRestrictions(
  recipe: RecipeContent,
  restrictions: readonly Restriction[],
  people: readonly PersonRestrictions[] = toPeople(restrictions),
): RecipeContent | null {
  const conflicting = recipe.ingredients.filter(({ name }) => hasConflict(name, people));
  if (conflicting.length === 0) return recipe;
  const sources = [...conflicting, ...findUnlistedFoods(recipe).filter(({ name }) => hasConflict(name, people))];
  const replacements = new Map(sources.map(source => [source, findReplacements(source, recipe, people)]));
  const removedCount = conflicting.filter(source => replacements.get(source)?.length === 0).length;
  if (removedCount > recipe.ingredients.length * MAX_REMOVED_SHARE) return null;
  const changed = replaceIngredients(recipe, replacements);
  return {
    ...changed,
    name: restrictions.reduceRight((name, restriction) => prefixName(getLabel(restriction), name), changed.name),
    ingredients: changed.ingredients.map(ingredient =>
      ingredient.note && hasConflict(ingredient.note, people) ? { ...ingredient, note: null } : ingredient,
    ),
  };
}

/** Removes "vegan", "nut-free" and the like from the name when an ingredient contradicts them. */
export function removeFalseClaims(recipe: RecipeContent): RecipeContent {
  const name = recipe.name.replace(CLAIM_IN_NAME, (claim, diet?: string, allergy?: string) => {
    const people = toPeople([{ kind: diet ? 'diet' : 'allergy', value: (diet ?? allergy ?? '').toLowerCase() }]);
    return recipe.ingredients.some(ingredient => hasConflict(ingredient.name, people)) ? '' : claim;
  });
  return { ...recipe, name: capitalize(name) };
}
