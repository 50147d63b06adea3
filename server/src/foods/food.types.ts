/** Aisle ids in the default `aisleOrder`. */
export const AISLES = [
  'produce',
  'bakery',
  'deli',
  'meat-fish',
  'dairy-eggs',
  'pasta-rice',
  'canned',
  'sauces-oils',
  'herbs-spices',
  'baking',
  'breakfast',
  'snacks',
  'drinks',
  'alcohol',
  'frozen',
  'household',
  'health-beauty',
  'baby',
  'pet',
  'other',
] as const;
export type Aisle = (typeof AISLES)[number];

export const ALLERGENS = [
  'gluten',
  'crustaceans',
  'eggs',
  'fish',
  'peanuts',
  'soy',
  'milk',
  'tree-nuts',
  'celery',
  'mustard',
  'sesame',
  'sulphites',
  'lupin',
  'molluscs',
] as const;
export type Allergen = (typeof ALLERGENS)[number];

/** `meat` covers land animals other than pigs, and slaughter by-products such as gelatine. */
export const ANIMAL_ORIGINS = ['meat', 'pork', 'seafood', 'dairy', 'egg', 'honey'] as const;
export type AnimalOrigin = (typeof ANIMAL_ORIGINS)[number];

export interface Food {
  /** The kebab-case form of `name`, without accents or apostrophes. */
  id: string;
  /** Lower case, in the number that a shopper writes: "bananas", "beef mince". */
  name: string;
  synonyms: readonly string[];
  /** Brand names that shoppers use as the name of this food: "nutella". */
  brands: readonly string[];
  /** The more general food that this one is a kind of: cheddar has the parent cheese. */
  parentId: string | null;
  aisle: Aisle;
  /** A key of the app's illustration set. */
  illustration: string;
  allergens: readonly Allergen[];
  animalOrigins: readonly AnimalOrigin[];
  /** The foods that this one is typically made from, at any depth: hummus has chickpeas and tahini. */
  ingredientIds: readonly string[];
  pieceWeightGrams: number | null;
  densityGramsPerMl: number | null;
  /** Most kitchens already hold it: salt, oil, dried spices. */
  isStaple: boolean;
}

/** A run of words that names a food. `start` is inclusive and `end` is exclusive. */
export interface FoodMention {
  food: Food;
  start: number;
  end: number;
  isBrand: boolean;
}
