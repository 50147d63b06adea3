import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { getLineageIds } from '../../src/catalog/classification/food-phrases';
import { splitCell } from '../../src/foods/data-files';
import type { Food } from '../../src/foods/food.types';
import { getFood } from '../../src/foods/lexicon';
import { toFoodId } from '../../src/foods/text';
import { AISLE_PROFILES } from './aisle-profiles';

export interface FoodRange {
  /** "kg" is sold by weight. Empty when the food is not stocked. */
  sizes: string[];
  /** The price of the first size. */
  price: number;
  variants: string[];
  /** The food has its own row, so every branch stocks it, in several brands and sizes. */
  isCore: boolean;
}

function readRanges(): Map<string, FoodRange> {
  const rows = parse<Partial<Record<'foods' | 'sizes' | 'price' | 'variants', string>>>(
    readFileSync(path.join(__dirname, 'range.csv')),
    {
      columns: true,
      comment: '#',
      relax_column_count_less: true,
    },
  );
  return new Map(
    rows.flatMap(({ foods, sizes, price, variants }) =>
      splitCell(foods).map(name => [
        getFood(toFoodId(name)).id,
        { sizes: splitCell(sizes), price: Number(price), variants: splitCell(variants), isCore: true },
      ]),
    ),
  );
}

const rangesByFoodId = readRanges();

export function getFoodRange(food: Food): FoodRange {
  const ownRange = rangesByFoodId.get(food.id);
  if (ownRange) return ownRange;
  const inheritedRange = getLineageIds(food.id)
    .map(foodId => rangesByFoodId.get(foodId))
    .find(range => range?.sizes.length);
  const { defaultSize, defaultPrice } = AISLE_PROFILES[food.aisle];
  return {
    sizes: [inheritedRange?.sizes[0] ?? defaultSize],
    price: inheritedRange?.price ?? defaultPrice,
    variants: [],
    isCore: false,
  };
}
