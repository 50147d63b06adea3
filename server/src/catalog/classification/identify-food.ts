import type { Aisle, Food } from '../../foods/food.types';
import { isEdible, isKindOf } from '../../foods/lexicon';
import { EXCLUSIVE_MISMATCH, getAisleMismatch } from './aisle-hints';
import { findPhraseMatches, getFoodPhrases, type PhraseMatch } from './food-phrases';
import { isFlavourMatch, selectHead } from './head-food';
import type { ParsedProduct } from './parse-products';
import { createTermSet } from './terms';
import { ACCESSORY_TERMS, FRESH_PRODUCE_TERMS, PRODUCT_TYPE_TERMS } from './vocabulary';

/** The state that an aisle implies although names omit it. */
export const STATE_TERMS_BY_AISLE: Partial<Record<Aisle, string>> = {
  frozen: 'frozen',
  canned: 'canned',
  'herbs-spices': 'dried',
};

/** A brand is weaker evidence than a category, because brands extend into other aisles. */
const BRAND_MISMATCH_WEIGHT = 0.7;
const CATEGORY_FOOD_PENALTY = 0.2;
const SOLID_FOOD_AISLES: readonly Aisle[] = ['produce', 'meat-fish', 'bakery', 'pasta-rice', 'snacks'];
const LIQUID_FOOD_IDS = ['alcohol', 'juice', 'milk', 'oil', 'plant-milk', 'soft-drinks', 'vinegar', 'water'];
const METRIC_WEIGHT_PATTERN = /\d ?(g|gm|gram|kg)\b/i;
const PET_TERMS = createTermSet('pet cat puppy kitten');

interface Evidence {
  product: ParsedProduct;
  head: PhraseMatch;
  food: Food;
}

/** Signs that a product only mentions `food`, each with its penalty. */
const DOUBTS: readonly [penalty: number, applies: (evidence: Evidence) => boolean][] = [
  // "Chicken Flavoured".
  [0.5, ({ product, head }) => isFlavourMatch(head, product.terms) && product.terms[head.end] !== 'style'],
  // "Aloe Mango 500 ml".
  [0.5, ({ product, food }) => product.packSize.millilitres !== null && SOLID_FOOD_AISLES.includes(food.aisle)],
  // "Sea Salt & Vinegar 150 g". Ounces prove nothing, because liquids are sold in them too.
  [
    0.35,
    ({ product: { details }, food }) => isLiquid(food) && METRIC_WEIGHT_PATTERN.test(`${details.name} ${details.size}`),
  ],
  // "Ripples With Sea Salt".
  [0.3, ({ product, head, food }) => isEdible(food) && product.terms[head.start - 1] === 'with'],
  // "Happy Pets Lamb Bones".
  [0.7, ({ product, food }) => food.aisle === 'meat-fish' && product.terms.some(term => PET_TERMS.has(term))],
  // "Peas & Corn".
  [0.2, isCoordinated],
  // Branded "Sliced Beetroot" without a category is more often a can than a vegetable.
  [0.15, ({ product, food }) => food.aisle === 'produce' && product.brandKey !== '' && !hasFreshEvidence(product)],
  // "Peg Basket", "Apple Bar": the noun that follows is the head.
  [0.3, ({ product, head }) => ACCESSORY_TERMS.has(product.terms[head.end] ?? '')],
  [
    0.08,
    ({ product, head }) =>
      PRODUCT_TYPE_TERMS.has(product.terms[head.end] ?? '') && head.end === product.terms.length - 1,
  ],
  // A confectionery brand's "Dark Chocolate Block" is that confectionery.
  [
    0.1,
    ({ product, food }) =>
      isEdible(food) && product.matches.some(match => match.isBrand && !isKindOf(food.id, match.food.id)),
  ],
  // Only the brand says what the product is.
  [0.08, ({ head }) => head.isBrand],
  [0.03, ({ head }) => head.layout === 'scattered'],
  [0.1, ({ head }) => head.end - head.start > head.terms.length + 2],
];

function isCoordinated({ product: { terms, matches }, head }: Evidence): boolean {
  const precedesHead = ({ end }: PhraseMatch) => terms[end] === 'and' && end + 1 === head.start;
  const followsHead = ({ start }: PhraseMatch) => terms[head.end] === 'and' && head.end + 1 === start;
  return matches.some(match => precedesHead(match) || followsHead(match));
}

function isLiquid({ id }: Food): boolean {
  return LIQUID_FOOD_IDS.some(liquidId => isKindOf(id, liquidId));
}

function hasFreshEvidence({ category, nameTerms }: ParsedProduct): boolean {
  return category.shelfAisles.length > 0 || nameTerms.some(term => FRESH_PRODUCE_TERMS.has(term));
}

/** Returns the food that `head` is in the state of its aisle: peas in the freezer are frozen peas. */
function findPreservedFood(head: PhraseMatch, shelfAisles: readonly Aisle[]): Food | undefined {
  if (shelfAisles.includes(head.food.aisle)) return undefined;
  return shelfAisles
    .flatMap(aisle => STATE_TERMS_BY_AISLE[aisle] ?? [])
    .flatMap(stateTerm => getFoodPhrases(head.food.id).map(({ terms }) => [stateTerm, ...terms]))
    .flatMap(terms => findPhraseMatches(terms).filter(match => match.terms.length === terms.length))
    .at(0)?.food;
}

/** Returns the one food that the category names, for a name that omits its noun. */
function findCategoryFood({ category }: ParsedProduct, shelfAisles: readonly Aisle[]): Food | undefined {
  const [food, ...otherFoods] = category.categoryFoods;
  const isOnlyFood = food && otherFoods.every(({ id }) => isKindOf(id, food.id));
  return isOnlyFood && getAisleMismatch(food.aisle, shelfAisles) === 0 ? food : undefined;
}

/** Returns what `product` is, with the evidence against that as a penalty; null when it is no food of the lexicon. */
export function identifyProductFood(
  product: ParsedProduct,
  shelfAisles: readonly Aisle[],
): { food: Food; penalty: number } | null {
  const { terms, matches, category } = product;
  const head = selectHead(matches, terms, { ...category, shelfAisles });
  const food = head && (findPreservedFood(head, shelfAisles) ?? head.food);
  const isAlcoholFree = terms.includes('alcohol-free') && shelfAisles.includes('drinks');
  const mismatch = food
    ? getAisleMismatch(food.aisle, isAlcoholFree ? ['alcohol', ...shelfAisles] : shelfAisles)
    : EXCLUSIVE_MISMATCH;
  if (!head || !food || mismatch >= EXCLUSIVE_MISMATCH) {
    const categoryFood = findCategoryFood(product, shelfAisles);
    return categoryFood ? { food: categoryFood, penalty: CATEGORY_FOOD_PENALTY } : null;
  }
  const mismatchPenalty = mismatch * (category.shelfAisles.length > 0 ? 1 : BRAND_MISMATCH_WEIGHT);
  const evidence = { product, head, food };
  return {
    food,
    penalty: DOUBTS.reduce((sum, [penalty, applies]) => sum + (applies(evidence) ? penalty : 0), mismatchPenalty),
  };
}
