import type { ProductDetails } from '../../src/catalog/catalog.types';
import { parsePackSize } from '../../src/catalog/classification/pack-size';
import { DISHES } from '../../src/dishes/dish-library';
import type { Food } from '../../src/foods/food.types';
import { FOODS, isEdible } from '../../src/foods/lexicon';
import { toFoodId } from '../../src/foods/text';
import { AISLE_PROFILES } from './aisle-profiles';
import { DEV_CHAINS, type DevChain } from './chains';
import { getRandom, pickRandom } from './random';
import { getFoodRange, type FoodRange } from './range';

const GAP_SHARE = 0.15;
const UNLABELLED_SHARE = 0.05;
const OWN_BRAND_PRICE_FACTOR = 0.9;
const NAME_BRAND_PRICE_FACTOR = 1.12;
const VARIANT_PRICE_FACTORS: Record<string, number> = {
  organic: 1.5,
  'gluten free': 1.8,
  'lactose free': 1.4,
  'free range': 1.35,
};
/** Doubling a pack multiplies its price by 2 to this power. */
const BULK_EXPONENT = 0.85;
const LOOSE_SIZES = ['kg', 'each', 'bunch'];
const ORIGINS = ['New Zealand', 'New Zealand', 'New Zealand', 'Australia'];
const IMPORT_ORIGINS = [...ORIGINS, 'Italy', 'Spain', 'Thailand'];

export interface DevProduct extends ProductDetails {
  /** The price before the branch's factor. */
  basePrice: number;
  /** Essential products are never out of stock. */
  isEssential: boolean;
}

interface ProductOptions {
  brand: string;
  size: string;
  variant?: string;
}

const dishFoodIds = new Set(DISHES.flatMap(({ ingredients }) => ingredients.map(({ foodId }) => foodId)));

function getSizeAmount(size: string, food: Food): number {
  if (size === 'kg') return 1000;
  const { grams, millilitres, count } = parsePackSize({ name: '', size, pricingUnit: 'each' });
  return grams ?? millilitres ?? (count ?? 1) * (food.pieceWeightGrams ?? 1);
}

function createLabels(food: Food, variant: string | undefined): string[] {
  if (!isEdible(food)) return [];
  const allergens = food.allergens.filter(allergen => variant !== `${allergen} free`);
  const isVegetarian = food.animalOrigins.every(origin => ['dairy', 'egg', 'honey'].includes(origin));
  const hasNutTraces =
    ['snacks', 'breakfast'].includes(food.aisle) &&
    !allergens.includes('tree-nuts') &&
    getRandom(food.id, 'traces') < 0.3;
  return [
    ...(variant && variant in VARIANT_PRICE_FACTORS ? [capitalize(variant)] : []),
    ...(isVegetarian ? [food.animalOrigins.length === 0 ? 'Vegan' : 'Vegetarian'] : ['Keep chilled once opened']),
    ...allergens.map(allergen => `Contains ${allergen.replace('-', ' ')}`),
    ...(hasNutTraces ? ['May contain tree nuts'] : []),
  ];
}

function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function createProduct(
  chain: DevChain,
  food: Food,
  range: FoodRange,
  { brand, size, variant }: ProductOptions,
): DevProduct {
  const isLoose = food.aisle === 'produce' && LOOSE_SIZES.includes(size);
  const name = capitalize([variant, food.name, isLoose && size === 'kg' && 'loose'].filter(Boolean).join(' '));
  const productId = toFoodId(`${isLoose ? '' : brand} ${name} ${size}`);
  const sizeFactor = (getSizeAmount(size, food) / getSizeAmount(range.sizes[0] ?? size, food)) ** BULK_EXPONENT;
  const brandFactor = isLoose ? 1 : brand === chain.ownBrand ? OWN_BRAND_PRICE_FACTOR : NAME_BRAND_PRICE_FACTOR;
  const kindFactor = range.isCore ? 1 : 1 + 0.35 * getRandom(food.id, 'kind');
  const isFresh = ['produce', 'meat-fish', 'dairy-eggs', 'bakery'].includes(food.aisle);
  return {
    productId,
    name,
    brand: isLoose ? '' : brand,
    size: size === 'kg' ? '' : capitalize(size),
    pricingUnit: size === 'kg' ? 'kg' : 'each',
    category: AISLE_PROFILES[food.aisle].category,
    origin: pickRandom(isFresh ? ORIGINS : IMPORT_ORIGINS, productId, 'origin'),
    labels:
      !range.isCore && getRandom(chain.slug, productId, 'labels') < UNLABELLED_SHARE ? [] : createLabels(food, variant),
    imageUrl: '',
    basePrice: range.price * sizeFactor * brandFactor * kindFactor * (VARIANT_PRICE_FACTORS[variant ?? ''] ?? 1),
    isEssential: range.isCore || dishFoodIds.has(food.id),
  };
}

function listProductOptions(chain: DevChain, food: Food, { sizes, variants, isCore }: FoodRange): ProductOptions[] {
  const [size] = sizes;
  const brand = pickRandom(AISLE_PROFILES[food.aisle].brands, food.id, 'brand');
  if (!size) return [];
  if (!isCore) {
    const isMissingAtChain =
      pickRandom(
        DEV_CHAINS.map(({ slug }) => slug),
        food.id,
        'chain',
      ) === chain.slug;
    return isMissingAtChain && !dishFoodIds.has(food.id) && getRandom(food.id, 'gap') < GAP_SHARE
      ? []
      : [{ brand, size }];
  }
  return [
    ...sizes.map(packSize => ({ brand, size: packSize })),
    ...(food.aisle === 'produce' ? [] : [{ brand: chain.ownBrand, size }]),
    ...variants.map(variant => ({ brand, size, variant })),
  ];
}

/** Returns a chain's range: every stocked food of the lexicon, except a few that only the other chains sell. */
export function generateProducts(chain: DevChain): DevProduct[] {
  return FOODS.flatMap(food => {
    const range = getFoodRange(food);
    return listProductOptions(chain, food, range).map(options => createProduct(chain, food, range, options));
  });
}
