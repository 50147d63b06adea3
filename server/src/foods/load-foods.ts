import { readDataRows, splitCell } from './data-files';
import { AISLES, ALLERGENS, ANIMAL_ORIGINS } from './food.types';
import type { Aisle, Allergen, AnimalOrigin, Food } from './food.types';
import { toFoodId } from './text';

/** A row of a file in `data/aisles/`; docs/foods.md describes the columns. */
interface FoodRow {
  name: string;
  parent?: string;
  synonyms?: string;
  contains?: string;
  illustration?: string;
  grams?: string;
  density?: string;
  staple?: string;
  brands?: string;
}

export const AISLE_ILLUSTRATIONS: Record<Aisle, string> = {
  produce: 'leafy-green',
  bakery: 'bread',
  deli: 'olive',
  'meat-fish': 'cut-of-meat',
  'dairy-eggs': 'glass-of-milk',
  'pasta-rice': 'pasta-packet',
  canned: 'tin-can',
  'sauces-oils': 'sauce-bottle',
  'herbs-spices': 'spice-jar',
  baking: 'flour-bag',
  breakfast: 'cereal-box',
  snacks: 'snack-packet',
  drinks: 'beverage-box',
  alcohol: 'wine-glass',
  frozen: 'snowflake',
  household: 'cleaning-spray',
  'health-beauty': 'lotion-bottle',
  baby: 'baby-bottle',
  pet: 'pet-bowl',
  other: 'basket',
};

const ORIGIN_BY_ALLERGEN: Partial<Record<Allergen, AnimalOrigin>> = {
  milk: 'dairy',
  eggs: 'egg',
  fish: 'seafood',
  crustaceans: 'seafood',
  molluscs: 'seafood',
};

const PROPERTY_NAMES = new Set<string>([...ALLERGENS, ...ANIMAL_ORIGINS]);

type FoodResolver = (name: string) => Food;

function getContents(food: Food): string[] {
  const impliedOrigins = food.allergens.map(allergen => ORIGIN_BY_ALLERGEN[allergen]);
  const statedOrigins = food.animalOrigins.filter(origin => !impliedOrigins.includes(origin));
  return [...food.allergens, ...statedOrigins, ...food.ingredientIds];
}

/** Returns the allergens, origins and ingredient ids of a row: the parent's, plus its own, minus those after "-". */
function resolveContents(row: FoodRow, parent: Food | null, resolveFood: FoodResolver): Set<string> {
  const contents = new Set(parent ? getContents(parent) : []);
  for (const entry of splitCell(row.contains)) {
    if (entry.startsWith('-')) {
      contents.delete(toFoodId(entry));
    } else if (PROPERTY_NAMES.has(entry)) {
      contents.add(entry);
    } else {
      const ingredient = resolveFood(entry);
      [ingredient.id, ...getContents(ingredient)].forEach(content => contents.add(content));
    }
  }
  return contents;
}

function buildFood(row: FoodRow, aisle: Aisle, resolveFood: FoodResolver): Food {
  const parent = row.parent ? resolveFood(row.parent) : null;
  const contents = resolveContents(row, parent, resolveFood);
  const allergens = ALLERGENS.filter(allergen => contents.has(allergen));
  const impliedOrigins = allergens.map(allergen => ORIGIN_BY_ALLERGEN[allergen]);
  return {
    id: toFoodId(row.name),
    name: row.name,
    synonyms: splitCell(row.synonyms),
    brands: splitCell(row.brands),
    parentId: parent?.id ?? null,
    aisle,
    illustration: row.illustration || (parent?.illustration ?? AISLE_ILLUSTRATIONS[aisle]),
    allergens,
    animalOrigins: ANIMAL_ORIGINS.filter(origin => contents.has(origin) || impliedOrigins.includes(origin)),
    ingredientIds: [...contents].filter(content => !PROPERTY_NAMES.has(content)),
    pieceWeightGrams: row.grams ? Number(row.grams) : (parent?.pieceWeightGrams ?? null),
    densityGramsPerMl: row.density ? Number(row.density) : (parent?.densityGramsPerMl ?? null),
    isStaple: row.staple ? row.staple === 'yes' : (parent?.isStaple ?? false),
  };
}

/** Reads every aisle's file and resolves inherited properties. Throws when a row names an unknown food. */
export function loadFoods(): Food[] {
  const entries = AISLES.flatMap(aisle => readDataRows<FoodRow>(`aisles/${aisle}.csv`).map(row => ({ row, aisle })));
  const entriesByName = new Map(entries.map(entry => [entry.row.name, entry]));
  const foodsByName = new Map<string, Food>();

  function resolveFood(name: string): Food {
    const entry = entriesByName.get(name);
    if (!entry) throw new Error(`The lexicon refers to "${name}", which is not the name of a food`);
    const food = foodsByName.get(name) ?? buildFood(entry.row, entry.aisle, resolveFood);
    foodsByName.set(name, food);
    return food;
  }

  return entries.map(({ row }) => resolveFood(row.name));
}
