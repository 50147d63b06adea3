import type { PackSize, ProductDetails } from '../catalog.types';
import { getCategoryAisles } from './aisle-hints';
import { createBrandDetector } from './brands';
import { findPhraseMatches, selectOutermostMatches, type PhraseMatch } from './food-phrases';
import type { HeadContext } from './head-food';
import { parsePackSize, removeSizes } from './pack-size';
import { extractTerms } from './terms';

export interface ParsedProduct {
  details: ProductDetails;
  brandKey: string;
  nameTerms: string[];
  /** The brand's terms, then the name's. */
  terms: string[];
  /** The lexicon phrases in `terms`. */
  matches: PhraseMatch[];
  category: HeadContext;
  packSize: PackSize;
}

function findCategoryFoods(categoryName = '') {
  return selectOutermostMatches(findPhraseMatches(extractTerms(categoryName))).map(({ food }) => food);
}

/** A category without a known keyword may still name its foods: "Berries > Strawberries". */
function parseCategory(category: string): HeadContext {
  const names = category.split(/[>|]/);
  const keywordAisles = getCategoryAisles(category);
  const foodAisles = findCategoryFoods(names[0]).map(({ aisle }) => aisle);
  return {
    shelfAisles: keywordAisles.length > 0 ? keywordAisles : [...new Set(foodAisles)],
    categoryFoods: findCategoryFoods(names.at(-1)),
  };
}

function parseProduct(
  details: ProductDetails,
  fullNameTerms: string[],
  brandTerms: string[],
  category: HeadContext,
): ParsedProduct {
  const startsWithBrand = brandTerms.every((term, index) => fullNameTerms[index] === term);
  const nameTerms = startsWithBrand ? fullNameTerms.slice(brandTerms.length) : fullNameTerms;
  const terms = [...brandTerms, ...nameTerms];
  // A food word in a brand ("Apple Tree Farm") is not the product, unless it is the whole name.
  const isInName = ({ start, end, isBrand, layout }: PhraseMatch) =>
    isBrand ||
    start >= brandTerms.length ||
    nameTerms.length === 0 ||
    (layout === 'ordered' && end > brandTerms.length);
  const matches = findPhraseMatches(terms).filter(isInName);
  return {
    details,
    brandKey: brandTerms.join(' '),
    nameTerms,
    terms,
    matches,
    category,
    packSize: parsePackSize(details),
  };
}

/** Splits each name into brand, terms and size. A missing brand is detected from the names that share a prefix. */
export function parseProducts<Product extends { details: ProductDetails }>(
  products: readonly Product[],
): { product: Product; parsed: ParsedProduct }[] {
  const entries = products.map(product => ({ product, terms: extractTerms(removeSizes(product.details.name)) }));
  const getBrandLength = createBrandDetector(
    entries.flatMap(({ product, terms }) => (product.details.brand ? [] : [terms])),
  );
  const categories = new Map<string, HeadContext>();
  return entries.map(({ product, terms }) => {
    const { details } = product;
    const category = categories.get(details.category) ?? parseCategory(details.category);
    categories.set(details.category, category);
    const brandTerms = details.brand ? extractTerms(details.brand) : terms.slice(0, getBrandLength(terms));
    return { product, parsed: parseProduct(details, terms, brandTerms, category) };
  });
}
