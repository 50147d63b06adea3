import { LRUCache } from 'lru-cache';
import type { Food } from '../foods/food.types';
import { findFoodMentions, identifyFood, isKindOf } from '../foods/lexicon';
import { tokenizeWords } from '../foods/text';
import type { RecipeIngredient } from './recipe-content.types';

const SAME_FOOD_SCORE = 3;
const RELATED_FOOD_SCORE = 2;
const SAME_HEAD_WORD_SCORE = 1;

/** Lexicon groups that a step uses for several ingredients at once, so they refer to no single one. */
const COLLECTIVE_FOOD_IDS = new Set(['vegetables', 'fruit', 'herbs', 'spices', 'sauce']);

const RED_MEAT_IDS = ['beef', 'lamb', 'pork', 'veal', 'venison', 'bacon', 'ham', 'pancetta', 'chorizo', 'salami'];
const SEASONING_VEGETABLE_IDS = ['onions', 'shallots', 'garlic', 'ginger', 'chillies'];

/** Every mention in the steps is compared with every ingredient, so each text is analysed only once. */
const analysisCache = new LRUCache<string, { food: Food | null; wordKey: string }>({
  max: 5000,
  memoMethod: text => ({ food: identifyFood(text), wordKey: ` ${tokenizeWords(text).join(' ')}` }),
});

/** Returns how directly `phrase` ("the chicken", "stock") names the ingredient `name`; 0 when it does not. */
function scoreReference(phrase: string, name: string): number {
  const { food: phraseFood, wordKey: phraseKey } = analysisCache.memo(phrase);
  const { food, wordKey } = analysisCache.memo(name);
  if (phraseFood && food) {
    if (phraseFood.id === food.id) return SAME_FOOD_SCORE;
    if (isKindOf(food.id, phraseFood.id) || isKindOf(phraseFood.id, food.id)) return RELATED_FOOD_SCORE;
  }
  return wordKey.endsWith(phraseKey) ? SAME_HEAD_WORD_SCORE : 0;
}

/** Returns the one ingredient that `phrase` in a step or title refers to. */
export function findReferencedIngredient(
  phrase: string,
  ingredients: readonly RecipeIngredient[],
): RecipeIngredient | null {
  if (COLLECTIVE_FOOD_IDS.has(identifyFood(phrase)?.id ?? '')) return null;
  const scores = ingredients.map(({ name }) => scoreReference(phrase, name));
  const bestScore = Math.max(0, ...scores);
  return bestScore > 0 ? (ingredients[scores.indexOf(bestScore)] ?? null) : null;
}

function isNamedWithin(target: string, name: string): boolean {
  const targetId = identifyFood(target)?.id;
  const words = tokenizeWords(name);
  const hasWords = ` ${words.join(' ')} `.includes(` ${tokenizeWords(target).join(' ')} `);
  return hasWords || findFoodMentions(words).some(({ food }) => food.id === targetId);
}

export function isNameOfKinds(name: string, foodIds: readonly string[]): boolean {
  const { food } = analysisCache.memo(name);
  return foodIds.some(id => food && isKindOf(food.id, id));
}

/**
 * Returns the ingredients that a request means by `target`: the food and its kinds ("cheese" covers parmesan),
 * otherwise those whose name holds it ("chilli" for chilli flakes).
 */
export function findTargetIngredients(target: string, ingredients: readonly RecipeIngredient[]): RecipeIngredient[] {
  if (target === 'red meat') return ingredients.filter(({ name }) => isNameOfKinds(name, RED_MEAT_IDS));
  if (identifyFood(target)?.id === 'vegetables') {
    return ingredients.filter(
      ({ name }) => isNameOfKinds(name, ['vegetables']) && !isNameOfKinds(name, SEASONING_VEGETABLE_IDS),
    );
  }
  const relatives = ingredients.filter(({ name }) => scoreReference(target, name) >= RELATED_FOOD_SCORE);
  return relatives.length > 0 ? relatives : ingredients.filter(({ name }) => isNamedWithin(target, name));
}

export function hasFood(name: string, ingredients: readonly RecipeIngredient[]): boolean {
  return ingredients.some(ingredient => scoreReference(name, ingredient.name) >= RELATED_FOOD_SCORE);
}
