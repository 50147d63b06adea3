import type { Allergen, AnimalOrigin } from '../foods/food.types';

export const DIETS = ['vegetarian', 'vegan', 'pescatarian', 'gluten-free', 'dairy-free', 'no-pork'] as const;
export type Diet = (typeof DIETS)[number];

export const CONFLICT_KINDS = ['allergy', 'diet', 'dislike'] as const;
export type ConflictKind = (typeof CONFLICT_KINDS)[number];

/** The part of a household's Person record that the avoidance check reads. */
export interface PersonRestrictions {
  displayLabel: string;
  allergies: readonly string[];
  diets: readonly string[];
  dislikes: readonly string[];
}

export interface Conflict {
  kind: ConflictKind;
  /** The allergy, diet or dislike as the household recorded it. */
  value: string;
  /** The `displayLabel` of each person who has this restriction. */
  personLabels: string[];
}

/** `lactose` and `wheat` accompany `milk` and `gluten`, and differ from them only under a free-from claim. */
export type FoodProperty = Allergen | AnimalOrigin | 'lactose' | 'wheat';

/** What a text or a product is known to contain. */
export interface Contents {
  properties: ReadonlySet<FoodProperty>;
  /** The foods that are named, and their ingredients. */
  foodIds: ReadonlySet<string>;
  /** The canonical words outside free-from claims, for restrictions that the lexicon does not know. */
  words: readonly string[];
  /** False for goods such as shampoo and dog food, to which only allergies apply. */
  isEdible: boolean;
}
