import type { Food } from '../../../foods/food.types';
import type { AmountMatch } from '../../amounts/read-amount';
import type { Token } from '../../tokens';
import type { RequestedMeals } from '../request.types';

/**
 * - `replace`: what follows replaces an earlier entry ("no", "I mean").
 * - `retract`: the last entry is withdrawn ("scratch that").
 * - `remove`: the entry named next is withdrawn ("forget the").
 * - `contrast`: the product named next is not the one meant ("instead of").
 * - `reset`: every earlier entry is withdrawn.
 */
export const CORRECTION_KINDS = ['replace', 'retract', 'remove', 'contrast', 'reset'] as const;
export type CorrectionKind = (typeof CORRECTION_KINDS)[number];

export type MarkerKind =
  | CorrectionKind
  | 'separator'
  | 'and'
  | 'or'
  /** Shows that an item is additional, and so not a correction: "wait, eggs too". */
  | 'addition'
  /** A preposition within a name: "tuna in oil". */
  | 'link'
  | 'hesitation'
  | 'filler'
  /** The list that the request is about: "to my shopping list". */
  | 'destination'
  | 'shop'
  | 'cook'
  | 'mealtime'
  /** The next dish is one of the requested meals: "one of them should be". */
  | 'include';

interface TokenRun {
  tokens: Token[];
}

/** A food, a dish or an unknown word, and after `joinNames` a whole name. */
export interface NameSpan extends TokenRun {
  kind: 'name';
  food: Food | null;
  isBrand: boolean;
  isDish: boolean;
}

export interface AmountSpan extends TokenRun {
  kind: 'amount';
  amount: AmountMatch;
}

export interface ServingsSpan extends TokenRun {
  kind: 'servings';
  servings: number;
  /** "For me" is also a courtesy, so it counts only beside a dish. */
  isAmbiguous: boolean;
}

export interface MealsSpan extends TokenRun {
  kind: 'meals';
  meals: RequestedMeals;
}

export type Span = NameSpan | AmountSpan | ServingsSpan | MealsSpan | (TokenRun & { kind: MarkerKind | 'note' });
