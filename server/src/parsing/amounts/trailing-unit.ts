import type { Token } from '../tokens';
import { findUnit } from './unit-names';

/** Foods that are counted in a unit written after them. "Fish sticks" and "bay leaves" are names. */
const FOOD_PATTERN_BY_UNIT = new Map(
  Object.entries({
    clove: /garlic$/,
    bulb: /(garlic|fennel)$/,
    head: /(garlic|lettuce|cabbage|cauliflower|broccoli)$/,
    stalk: /(celery|grass|rhubarb)$/,
    stick: /(celery|grass|rhubarb)$/,
    rib: /celery$/,
    sprig: /./,
    rasher: /bacon$/,
    slice: /(bacon|bread|ham|prosciutto|pancetta|lemon|lime|orange|ginger)$/,
  }),
);

/** Reads the unit that ends a counted name: "garlic cloves" gives the unit clove and the name "garlic". */
export function splitTrailingUnit(nameTokens: readonly Token[]): { unit: string | null; nameTokens: readonly Token[] } {
  const unit = findUnit(nameTokens.at(-1)?.word ?? '');
  const isUnit = unit && FOOD_PATTERN_BY_UNIT.get(unit)?.test(nameTokens.at(-2)?.word ?? '');
  return isUnit ? { unit, nameTokens: nameTokens.slice(0, -1) } : { unit: null, nameTokens };
}
