import { isKindOf } from '../foods/lexicon';
import { getNameKey } from './create-dish';
import type { Dish } from './dish.types';

const MAX_QUICK_MINUTES = 20;
const MAX_QUICK_INGREDIENT_COUNT = 11;
const SLOW_STEP_PATTERN = /\b(hours?|overnight|marinate|rise|roast|bake|braise)\b/i;
const EXPENSIVE_FOOD_IDS = ['steak', 'lamb', 'veal', 'duck', 'venison', 'shellfish', 'salmon', 'white-fish', 'saffron'];

/** Judged by the steps: nothing slow, and few stated minutes. A recipe without steps is not known to be quick. */
function isQuick({ steps, ingredients }: Dish): boolean {
  const text = steps.join(' ');
  const minutes = [...text.matchAll(/(\d+) min/g)].reduce((total, [, count]) => total + Number(count), 0);
  const isShort = minutes <= MAX_QUICK_MINUTES && ingredients.length <= MAX_QUICK_INGREDIENT_COUNT;
  return steps.length > 0 && isShort && !SLOW_STEP_PATTERN.test(text);
}

function isCheap({ ingredients }: Dish): boolean {
  return !ingredients.some(({ foodId }) => EXPENSIVE_FOOD_IDS.some(id => isKindOf(foodId ?? '', id)));
}

const PREDICATES_BY_TRAIT = new Map(
  Object.entries({
    quick: isQuick,
    fast: isQuick,
    speedy: isQuick,
    cheap: isCheap,
    budget: isCheap,
    affordable: isCheap,
  }),
);

/** The library files these cuisines under their region. */
const REGIONS_BY_CUISINE = new Map(
  Object.entries({
    chinese: 'east asian',
    japanese: 'east asian',
    korean: 'east asian',
    thai: 'southeast asian',
    vietnamese: 'southeast asian',
    greek: 'mediterranean',
    french: 'european',
    english: 'british',
  }),
);

export function isDishTrait(word: string): boolean {
  return PREDICATES_BY_TRAIT.has(word);
}

/** Tells whether `keyword` is a trait of `dish` ("quick"), or is in its name, cuisine or main ingredient. */
export function matchesKeyword(dish: Dish, keyword: string): boolean {
  const description = `${dish.name} ${dish.cuisine ?? ''} ${dish.ingredients[0]?.name ?? ''}`;
  const phrase = REGIONS_BY_CUISINE.get(keyword) ?? getNameKey(keyword);
  return PREDICATES_BY_TRAIT.get(keyword)?.(dish) ?? ` ${getNameKey(description)} `.includes(` ${phrase} `);
}
