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
