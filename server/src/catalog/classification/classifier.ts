import { createHash } from 'node:crypto';
import { findAttributes } from '../../foods/attributes';
import type { Aisle, Food } from '../../foods/food.types';
import type { Classification, ProductDetails } from '../catalog.types';
import { getBrandAisles } from './brands';
import { FOOD_PHRASES } from './food-phrases';
import { selectHead } from './head-food';
import { identifyProductFood, STATE_TERMS_BY_AISLE } from './identify-food';
import { parseProducts, type ParsedProduct } from './parse-products';
import { getAttributeTerm } from './terms';

/** Raise this with every change in this directory that alters a classification. */
const CLASSIFIER_REVISION = 8;

const lexiconHash = createHash('sha256')
  .update(JSON.stringify(FOOD_PHRASES.map(({ food, terms }) => [food.id, food.parentId, food.aisle, terms])))
  .digest('hex');

/** Stored with each classification; products with another version are classified again. */
export const CLASSIFIER_VERSION = `${CLASSIFIER_REVISION}.${lexiconHash.slice(0, 8)}`;

/** A product with the attribute also satisfies a request for these. */
const IMPLIED_TERMS = new Map([
  ['vegan', ['vegetarian', 'dairy-free', 'lactose-free', 'egg-free']],
  ['dairy-free', ['lactose-free']],
  ['gluten-free', ['wheat-free']],
  ['slice', ['sliced']],
  ['nut-free', ['peanut-free']],
  ['sugar-free', ['unsweetened']],
  ['fat-free', ['low-fat']],
  ['unsalted', ['reduced-salt']],
]);

/** "Not suitable for vegans" names an attribute that the product lacks. */
function listClaims(labels: readonly string[]): string[] {
  return labels.filter(label => !/\b(not|unsuitable|non[ -]?(vegan|vegetarian|halal))\b/i.test(label));
}

const MEAT_FREE_PATTERN = /\b(vegan|vegetarian|meat[ -]?free|plant[ -]based)\b/i;

/** The lexicon shelves meat substitutes with dairy and eggs. */
function isMeatFree({ details, matches }: ParsedProduct): boolean {
  const hasMeatFreeBrand = matches.some(({ isBrand, food }) => isBrand && food.aisle === 'dairy-eggs');
  return (
    hasMeatFreeBrand ||
    [details.category, details.brand, ...listClaims(details.labels)].some(text => MEAT_FREE_PATTERN.test(text))
  );
}

function classifyProduct(product: ParsedProduct, brandAisles: readonly Aisle[]): Classification {
  const { details, category, brandKey, nameTerms, packSize } = product;
  const shelfAisles = category.shelfAisles.length > 0 ? category.shelfAisles : brandAisles;
  const identity = identifyProductFood(product, shelfAisles);
  const [onlyAisle] = shelfAisles.length === 1 ? shelfAisles : [];
  const stateTerm = onlyAisle && STATE_TERMS_BY_AISLE[onlyAisle];
  const labelTerms = listClaims(details.labels).flatMap(findAttributes).map(getAttributeTerm);
  // "Sausages" in a meat-free range are vegetarian sausages, although the name does not say so.
  const dietTerms = identity?.food.aisle === 'meat-fish' && isMeatFree(product) ? ['vegetarian'] : [];
  const terms = [...product.terms, ...dietTerms, ...labelTerms, ...(stateTerm ? [stateTerm] : [])];
  return {
    foodId: identity?.food.id ?? null,
    aisle: stateTerm ? onlyAisle : (identity?.food.aisle ?? shelfAisles[0] ?? 'other'),
    brandKey,
    nameTerms: [...new Set([...nameTerms, ...dietTerms])],
    terms: [...new Set(terms.flatMap(term => [term, ...(IMPLIED_TERMS.get(term) ?? [])]))],
    foodPenalty: Math.round(100 * (identity?.penalty ?? 0)) / 100,
    packSize,
  };
}

function findAislesByBrand(products: readonly ParsedProduct[]): Map<string, Aisle[]> {
  const foodsByBrand = new Map<string, Food[]>();
  for (const { brandKey, terms, matches, category } of products) {
    const food = brandKey && category.shelfAisles.length === 0 && selectHead(matches, terms, category)?.food;
    if (!food) continue;
    const foods = foodsByBrand.get(brandKey) ?? [];
    foods.push(food);
    foodsByBrand.set(brandKey, foods);
  }
  return new Map([...foodsByBrand].map(([brandKey, foods]) => [brandKey, getBrandAisles(foods)]));
}

/** Classifies a whole catalogue at once, because brands and their aisles are learned from it. */
export function classifyProducts<Product extends { details: ProductDetails }>(
  products: readonly Product[],
): (Product & { classification: Classification })[] {
  const entries = parseProducts(products);
  const aislesByBrand = findAislesByBrand(entries.map(({ parsed }) => parsed));
  return entries.map(({ product, parsed }) => ({
    ...product,
    classification: classifyProduct(parsed, aislesByBrand.get(parsed.brandKey) ?? []),
  }));
}
