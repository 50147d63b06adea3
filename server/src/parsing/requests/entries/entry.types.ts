import type { AmountMatch } from '../../amounts/read-amount';
import type { Token } from '../../tokens';
import type { RequestedMeals } from '../request.types';
import type { CorrectionKind, NameSpan, ServingsSpan } from '../spans/span.types';

/** One thing that was asked for. An entry with neither `name` nor `meals` is a fragment of a neighbouring one. */
export interface Entry {
  name?: NameSpan;
  meals?: RequestedMeals;
  amount?: AmountMatch;
  /** The source of `amount`. */
  amountTokens?: Token[];
  servings?: ServingsSpan;
  notes: string[];
  /** The correction that introduces this entry. */
  correction?: CorrectionKind;
  /** The last word of that correction. */
  correctionWord?: string;
  /** Evidence that the name is a dish: a verb of cooking, or the weaker mention of a day or a meal. */
  cue?: 'cook' | 'mealtime';
  /** How many of the meals that were requested before this entry it describes: "two of them vegetarian". */
  includedCount?: number;
  /** The sentence puts the entry on a list: "add lasagne to my list". */
  hasDestination?: boolean;
  /** "And" comes before the entry. */
  isCoordinated?: boolean;
  /** "Or" comes before the entry. */
  isAlternative?: boolean;
}
