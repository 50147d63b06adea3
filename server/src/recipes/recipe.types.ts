/** A recipe as its source words it, before its ingredient lines are parsed. */
export interface RecipeText {
  name: string | null;
  servings: number | null;
  ingredientLines: string[];
  steps: string[];
}

export const SOURCE_TYPES = ['text', 'link', 'photo', 'share'] as const;
export type SourceType = (typeof SOURCE_TYPES)[number];
