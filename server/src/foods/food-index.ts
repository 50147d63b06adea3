import { createHash } from 'node:crypto';
import type { PersonRestrictions } from '../avoidance/avoidance.types';
import { findFoodConflicts } from '../avoidance/conflicts';
import { mapWithoutBlocking } from '../concurrency/map-without-blocking';
import { readDataFile } from './data-files';
import type { FoodIndexDto } from './dto/food-index.dto';
import { FOODS, getFood } from './lexicon';
import { CANONICAL_SPELLINGS, splitWords } from './text';

/** Returns `name` in each other spelling that the server folds and the app does not: "greek yogurt". */
function listSpellingVariants(name: string): string[] {
  const words = splitWords(name);
  return [...CANONICAL_SPELLINGS].flatMap(([variant, canonicalWord]) => {
    const index = words.findIndex(word => word === canonicalWord || word === `${canonicalWord}s`);
    return index < 0 ? [] : words.with(index, words[index] === canonicalWord ? variant : `${variant}s`).join(' ');
  });
}

const commonFoods = readDataFile('common-foods.txt').trim().split(/\s+/).map(getFood);

const entries = [...new Set([...commonFoods, ...FOODS])].map(food => ({
  food,
  fields: {
    id: food.id,
    name: food.name,
    synonyms: [...food.synonyms, ...[food.name, ...food.synonyms].flatMap(listSpellingVariants)],
    brands: [...food.brands],
    aisle: food.aisle,
    illustration: food.illustration,
  },
}));

export async function buildFoodIndex(people: readonly PersonRestrictions[]): Promise<FoodIndexDto> {
  const foods = await mapWithoutBlocking(entries, ({ food, fields }) => ({
    ...fields,
    conflicts: findFoodConflicts(food, people),
  }));
  return { foods };
}

export function getEntityTag(index: FoodIndexDto): string {
  return `"${createHash('sha256').update(JSON.stringify(index)).digest('base64url')}"`;
}
