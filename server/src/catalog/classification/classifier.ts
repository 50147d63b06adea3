import { createHash } from 'node:crypto';
import { findAttributes } from '../../foods/attributes';
import type { Aisle, Food } from '../../foods/food.types';
import type { Classification, ProductDetails } from '../catalog.types';
import { EXCLUSIVE_MISMATCH, getAisleMismatch, getCategoryAisles } from './aisle-hints';
import { createBrandDetector, getBrandAisles } from './brands';
import { FOOD_PHRASES, findPhraseMatches, selectOutermostMatches, type PhraseMatch } from './food-phrases';
import { isFlavourMatch, selectHead, type HeadContext } from './head-food';
import { parsePackSize, removeSizes } from './pack-size';
import { extractTerms, getAttributeTerm } from './terms';
import { FRESH_PRODUCE_TERMS } from './vocabulary';

/** Raise this with every change in this directory that alters a classification. */
const CLASSIFIER_REVISION = 1;

const lexiconHash = createHash('sha256')
  .update(JSON.stringify(FOOD_PHRASES.map(({ food, terms }) => [food.id, food.parentId, food.aisle, terms])))
  .digest('hex');

/** Stored with each classification; products with another version are classified again. */
export const CLASSIFIER_VERSION = `${CLASSIFIER_REVISION}.${lexiconHash.slice(0, 8)}`;

const FLAVOUR_HEAD_PENALTY = 0.5;
const CATEGORY_HEAD_PENALTY = 0.25;
const SCATTERED_HEAD_PENALTY = 0.03;
const BRANDED_PRODUCE_PENALTY = 0.2;
/** A brand is weaker evidence than a category, because brands extend into other aisles. */
const BRAND_MISMATCH_WEIGHT = 0.7;
const STATE_TERMS_BY_AISLE: Partial<Record<Aisle, string>> = {
  frozen: 'frozen',
  canned: 'canned',
  'herbs-spices': 'dried',
};

interface ParsedName {
  brandKey: string;
  nameTerms: string[];
  /** The brand's terms, then the name's. */
  terms: string[];
  matches: PhraseMatch[];
  category: HeadContext;
}

function parseCategory(category: string): HeadContext {
  const leafTerms = extractTerms(category.split(/[>|]/).at(-1) ?? '');
  const categoryFoods = selectOutermostMatches(findPhraseMatches(leafTerms)).map(({ food }) => food);
  return { shelfAisles: getCategoryAisles(category), categoryFoods };
}

function parseName(fullNameTerms: string[], brandTerms: string[], category: HeadContext): ParsedName {
  const startsWithBrand = brandTerms.every((term, index) => fullNameTerms[index] === term);
  const nameTerms = startsWithBrand ? fullNameTerms.slice(brandTerms.length) : fullNameTerms;
  const terms = [...brandTerms, ...nameTerms];
  // A food word in a brand ("Dairy Farmers", "Pears") is not the product, unless it is the whole name.
  const isInName = ({ start, end, isBrand, layout }: PhraseMatch) =>
    isBrand ||
    start >= brandTerms.length ||
    nameTerms.length === 0 ||
    (layout === 'ordered' && end > brandTerms.length);
  return {
    brandKey: brandTerms.join(' '),
    nameTerms,
    terms,
    matches: findPhraseMatches(terms).filter(isInName),
    category,
  };
}

/** Returns the food that `head` is in a state that the name omits: peas in the freezer are frozen peas. */
function findPreservedFood(head: PhraseMatch, shelfAisles: readonly Aisle[]): Food | undefined {
  if (shelfAisles.includes(head.food.aisle)) return undefined;
  return shelfAisles
    .flatMap(aisle => STATE_TERMS_BY_AISLE[aisle] ?? [])
    .flatMap(stateTerm => findPhraseMatches([stateTerm, ...head.terms]))
    .find(match => match.terms.length > head.terms.length && match.layout === 'ordered')?.food;
}

function isBrandedProduce(food: Food, { brandKey, nameTerms, category }: ParsedName): boolean {
  const hasFreshEvidence = category.shelfAisles.length > 0 || nameTerms.some(term => FRESH_PRODUCE_TERMS.has(term));
  return food.aisle === 'produce' && brandKey !== '' && !hasFreshEvidence;
}

function identifyProductFood(name: ParsedName, shelfAisles: readonly Aisle[]): { food: Food; penalty: number } | null {
  const { terms, matches, category } = name;
  const head = selectHead(matches, terms, { ...category, shelfAisles });
  const food = head && (findPreservedFood(head, shelfAisles) ?? head.food);
  const mismatch = food ? getAisleMismatch(food.aisle, shelfAisles) : EXCLUSIVE_MISMATCH;
  if (head && food && mismatch < EXCLUSIVE_MISMATCH) {
    const penalty =
      mismatch * (category.shelfAisles.length > 0 ? 1 : BRAND_MISMATCH_WEIGHT) +
      (isFlavourMatch(head, terms) && terms[head.end] !== 'style' ? FLAVOUR_HEAD_PENALTY : 0) +
      (head.layout === 'scattered' ? SCATTERED_HEAD_PENALTY : 0) +
      (isBrandedProduce(food, name) ? BRANDED_PRODUCE_PENALTY : 0);
    return { food, penalty };
  }
  const [categoryFood, otherCategoryFood] = category.categoryFoods;
  const isCategoryDecisive =
    categoryFood && !otherCategoryFood && getAisleMismatch(categoryFood.aisle, shelfAisles) === 0;
  return isCategoryDecisive ? { food: categoryFood, penalty: CATEGORY_HEAD_PENALTY } : null;
}

function classifyProduct(details: ProductDetails, name: ParsedName, brandAisles: readonly Aisle[]): Classification {
  const shelfAisles = name.category.shelfAisles.length > 0 ? name.category.shelfAisles : brandAisles;
  const identity = identifyProductFood(name, shelfAisles);
  const stateAisle = shelfAisles.length === 1 ? shelfAisles.find(aisle => aisle in STATE_TERMS_BY_AISLE) : undefined;
  const labelTerms = details.labels.flatMap(findAttributes).map(getAttributeTerm);
  return {
    foodId: identity?.food.id ?? null,
    aisle: stateAisle ?? identity?.food.aisle ?? shelfAisles[0] ?? 'other',
    brandKey: name.brandKey,
    nameTerms: [...new Set(name.nameTerms)],
    impliedTerms: [...labelTerms, ...(stateAisle ? [STATE_TERMS_BY_AISLE[stateAisle] ?? ''] : [])],
    foodPenalty: Math.round(100 * (identity?.penalty ?? 0)) / 100,
    packSize: parsePackSize(details),
  };
}

function findAislesByBrand(names: readonly ParsedName[]): Map<string, Aisle[]> {
  const productAislesByBrand = new Map<string, Aisle[]>();
  for (const { brandKey, terms, matches, category } of names) {
    const aisle = brandKey && selectHead(matches, terms, category)?.food.aisle;
    if (!aisle) continue;
    const productAisles = productAislesByBrand.get(brandKey) ?? [];
    productAisles.push(aisle);
    productAislesByBrand.set(brandKey, productAisles);
  }
  return new Map(
    [...productAislesByBrand].map(([brandKey, productAisles]) => [brandKey, getBrandAisles(productAisles)]),
  );
}

/** Classifies a whole catalogue at once, because brands and their aisles are learned from it. */
export function classifyProducts<Product extends { details: ProductDetails }>(
  products: readonly Product[],
): (Product & { classification: Classification })[] {
  const categories = new Map(
    [...new Set(products.map(({ details }) => details.category))].map(text => [text, parseCategory(text)]),
  );
  const tokenizedProducts = products.map(product => ({
    product,
    terms: extractTerms(removeSizes(product.details.name)),
  }));
  const getBrandLength = createBrandDetector(
    tokenizedProducts.flatMap(({ product, terms }) => (product.details.brand ? [] : [terms])),
  );
  const parsedProducts = tokenizedProducts.map(({ product, terms }) => {
    const { brand, category } = product.details;
    const brandTerms = brand ? extractTerms(brand) : terms.slice(0, getBrandLength(terms));
    return { product, name: parseName(terms, brandTerms, categories.get(category) ?? parseCategory(category)) };
  });
  const aislesByBrand = findAislesByBrand(parsedProducts.map(({ name }) => name));
  return parsedProducts.map(({ product, name }) => ({
    ...product,
    classification: classifyProduct(product.details, name, aislesByBrand.get(name.brandKey) ?? []),
  }));
}
