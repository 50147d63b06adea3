import type { Aisle, Food } from '../../foods/food.types';
import { FOODS, isEdible, isKindOf } from '../../foods/lexicon';
import { getAisleMismatch } from './aisle-hints';
import { containsMatch, selectOutermostMatches, type PhraseMatch } from './food-phrases';
import { FLAVOUR_MARKER_TERMS, PREPOSITION_TERMS } from './vocabulary';

/**
 * Retailers put the flavour before or after the noun ("Mango Yoghurt", "Yoghurt Mango"), so word order cannot find
 * the head. The more manufactured food is the product, and the less manufactured one is its flavour.
 */
const HEAD_SCORES: Record<Aisle, number> = {
  produce: 0,
  'herbs-spices': 0.5,
  'meat-fish': 1,
  baking: 1.5,
  'dairy-eggs': 1.6,
  deli: 2,
  canned: 2,
  'sauces-oils': 2,
  'pasta-rice': 2,
  breakfast: 2,
  alcohol: 2,
  bakery: 2.5,
  snacks: 2.5,
  drinks: 2.5,
  frozen: 3,
  other: 2,
  household: 3.5,
  'health-beauty': 3.5,
  baby: 4,
  pet: 5,
};

/** The foods, with their kinds, that rank differently from their aisle. */
const HEAD_SCORES_BY_FOOD_ID = Object.entries({
  nuts: 0.5,
  seeds: 0.5,
  'dried-fruit': 0.5,
  honey: 0.5,
  caramel: 0.5,
  vanilla: 0.5,
  'sun-dried-tomatoes': 0.5,
  'desiccated-coconut': 0.5,
  charcoal: 1,
  'essential-oil': 1,
  water: 1,
  olives: 1,
  'chocolate-chips': 1,
  syrup: 1.2,
  ham: 1.2,
  salami: 1.2,
  vinegar: 1.4,
  oil: 1.4,
  chocolate: 1.4,
  cheese: 1.2,
  butter: 1.2,
  cream: 1.2,
  milk: 1.2,
  eggs: 1.2,
  vitamins: 2.4,
  salad: 2.5,
  sausages: 2,
  dip: 2.8,
  yoghurt: 2.8,
  kefir: 3.6,
  soup: 3,
});

const LAYOUT_PENALTIES = { ordered: 0, reordered: 0.2, scattered: 1 };

export interface HeadContext {
  /** The aisles that the category or the brand suggests. */
  shelfAisles: readonly Aisle[];
  /** The foods that the category names. */
  categoryFoods: readonly Food[];
}

const inheritedHeadScores = new Map(
  FOODS.map(({ id }) => [id, HEAD_SCORES_BY_FOOD_ID.find(([foodId]) => isKindOf(id, foodId))?.[1]]),
);

/** Returns how manufactured `food` is, from 0 (produce) to 5 (pet food). */
export function getHeadScore(food: Food): number {
  return inheritedHeadScores.get(food.id) ?? HEAD_SCORES[food.aisle];
}

function getFoodScore(food: Food, { shelfAisles, categoryFoods }: HeadContext): number {
  const isInCategory = categoryFoods.some(({ id }) => isKindOf(food.id, id));
  return getHeadScore(food) + (isInCategory ? 1 : 0) - 6 * getAisleMismatch(food.aisle, shelfAisles);
}

export function isFlavourMatch(match: PhraseMatch, terms: readonly string[]): boolean {
  return FLAVOUR_MARKER_TERMS.has(terms[match.end] ?? '');
}

/** Returns true for "olive oil" in "tuna in olive oil". */
function isAccompaniment(match: PhraseMatch, matches: readonly PhraseMatch[], terms: readonly string[]): boolean {
  return matches.some(({ end }) => terms.slice(end, match.start).some(term => PREPOSITION_TERMS.has(term)));
}

function getPositionScore(match: PhraseMatch, matches: readonly PhraseMatch[], terms: readonly string[]): number {
  const modifiesNextFood = matches.some(
    ({ start, end }) => start > match.start && start <= match.end && end > match.end,
  );
  return (
    0.3 * (match.terms.length - 1) +
    0.01 * match.end -
    LAYOUT_PENALTIES[match.layout] -
    (match.isBrand ? 0.8 : 0) -
    (modifiesNextFood ? 0.7 : 0) -
    (isFlavourMatch(match, terms) ? 2 : 0) -
    (isAccompaniment(match, matches, terms) ? (isEdible(match.food) ? 4 : 2.5) : 0)
  );
}

/** Returns the most specific match for `head`: "Cheese Block Cheddar" is cheddar, "Tomatoes Italian Diced" diced tomatoes. */
export function refineHead(head: PhraseMatch, matches: readonly PhraseMatch[]): PhraseMatch {
  const outermostMatches = selectOutermostMatches(matches);
  const isKind = (match: PhraseMatch) =>
    !match.isBrand && match.food !== head.food && isKindOf(match.food.id, head.food.id);
  const usesOtherFood = (match: PhraseMatch) =>
    outermostMatches.some(other => other !== head && other.indexes.some(index => match.indexes.includes(index)));
  const longerMatches = matches.filter(match => containsMatch(match, head) && (isKind(match) || !usesOtherFood(match)));
  return longerMatches.sort((a, b) => b.terms.length - a.terms.length)[0] ?? outermostMatches.find(isKind) ?? head;
}

/** Returns the match that names what the product is. */
export function selectHead(
  matches: readonly PhraseMatch[],
  terms: readonly string[],
  context: HeadContext,
): PhraseMatch | null {
  // Names of household goods insert a word, "Hand Sanitising Gel"; between food words, that makes another food.
  const isInterruptedGoods = ({ layout, food, start, end, indexes }: PhraseMatch) =>
    layout === 'scattered' && !isEdible(food) && end - start === indexes.length + 1;
  const candidates = [...selectOutermostMatches(matches), ...matches.filter(isInterruptedGoods)];
  const [best] = candidates
    .map(match => ({ match, score: getFoodScore(match.food, context) + getPositionScore(match, candidates, terms) }))
    .sort((a, b) => b.score - a.score);
  return best ? refineHead(best.match, matches) : null;
}
