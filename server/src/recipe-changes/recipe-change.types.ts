import type { Goal } from './goals';

export interface Restriction {
  kind: 'diet' | 'allergy';
  /** A diet, or an allergy as a household would record it: "vegan", "nut", "garlic". */
  value: string;
}

/** `target` and `replacement` are the person's words for a food. `text` and `replacement` can include an amount. */
export type IngredientChange =
  | { type: 'swap'; target: string; replacement: string }
  /** Replaces the ingredient of the same category as `replacement`: "make it with turkey". */
  | { type: 'use'; replacement: string }
  /** Replaces `target` with its usual substitute: "I have no buttermilk". */
  | { type: 'substitute'; target: string }
  | { type: 'add'; text: string }
  | { type: 'remove'; target: string }
  | { type: 'scale'; target: string; factor: number }
  | { type: 'goal'; goal: Goal }
  | { type: 'heat'; direction: 'milder' | 'spicier' };

export type RecipeChange = IngredientChange | { type: 'restrict'; restriction: Restriction };
