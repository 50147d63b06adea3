import { isDishTrait } from '../../../dishes/dish-traits';
import { findAttributeMentions } from '../../../foods/attributes';
import { tokenizeWords } from '../../../foods/text';
import { getDimension } from '../../../foods/units';
import { isAdjective } from '../../adjectives';
import { combineAmounts, MULTIPLIER_PHRASES } from '../../amounts/split-amount';
import { skipPreparation } from '../../ingredients/preparation-words';
import { hasPhraseAt } from '../../phrases';
import { joinTokens } from '../../tokens';
import { findDiet, isMealDescription } from '../spans/read-meals';
import { createWordSpan } from '../spans/read-name';
import type { NameSpan } from '../spans/span.types';
import type { Entry } from './entry.types';

/** Tells whether `name` only describes something: "ripe", "gluten free", "finely chopped". */
function isDescription({ tokens, food, isDish }: NameSpan): boolean {
  const words = tokenizeWords(joinTokens(tokens));
  const [attribute] = findAttributeMentions(words);
  const isAttribute = attribute?.start === 0 && attribute.end === words.length;
  const isPreparation = skipPreparation(tokens, 0) === tokens.length;
  return isAttribute || (!food && (isPreparation || (!isDish && tokens.every(({ word }) => isAdjective(word)))));
}

function addNote(entry: Entry, note: string): Entry {
  return { ...entry, notes: [...entry.notes, note] };
}

/** A second count restates the first ("six potatoes, maybe eight"), unless it multiplies ("x2") or adds ("two more"). */
function mergeAmounts({ amount }: Entry, fragment: Entry): Entry['amount'] {
  if (!amount || !fragment.amount) return fragment.amount ?? amount;
  const tokens = fragment.amountTokens ?? [];
  const isAddition = tokens.some(({ word }) => ['more', 'another', 'extra'].includes(word));
  if (isAddition && [null, amount.unit].includes(fragment.amount.unit))
    return { ...amount, quantity: amount.quantity + fragment.amount.quantity };
  const isCount = fragment.amount.unit === null && !hasPhraseAt(tokens, 0, MULTIPLIER_PHRASES);
  const isMeasured = ['mass', 'volume'].includes(getDimension(amount.unit));
  const isRestated = isCount && (!isMeasured || fragment.isAlternative);
  return isRestated ? { ...amount, quantity: fragment.amount.quantity } : combineAmounts(amount, fragment.amount);
}

function mergeFragment(entry: Entry, fragment: Entry): Entry {
  const { servings, notes, cue } = fragment;
  return {
    ...entry,
    amount: mergeAmounts(entry, fragment),
    servings: entry.servings ?? servings,
    notes: [...entry.notes, ...notes],
    // A verb with nothing after it ("milk, I'm cooking") says nothing about the entry before it.
    cue: entry.cue ?? (cue === 'mealtime' ? cue : undefined),
  };
}

/** Applies "all vegetarian" or "two of them vegan" to a meal request. */
function applyDiet(mealsEntry: Entry, { name, includedCount, amount }: Entry): Entry[] | null {
  const { meals } = mealsEntry;
  const diet = name && (isDescription(name) || name.tokens.length === 1) ? findDiet(name.tokens) : null;
  if (!meals || !diet) return null;
  const count = Math.min(includedCount ?? Math.ceil(amount?.quantity ?? meals.count), meals.count);
  return [
    { ...meals, count: meals.count - count },
    { ...meals, count, diet },
  ].map(part => ({ ...mealsEntry, meals: part }));
}

/** Applies "quick and cheap" to the meal request before it. */
function applyTraits(mealsEntry: Entry, entry: Entry): Entry[] | null {
  const { meals } = mealsEntry;
  const words = (entry.name?.tokens ?? []).map(({ word }) => word).filter(word => word !== 'and');
  if (!meals || !words.every(isMealDescription)) return null;
  const keywords = [...meals.keywords, ...words.filter(isDishTrait)];
  return [mergeFragment({ ...mealsEntry, meals: { ...meals, keywords } }, entry)];
}

/** Returns what replaces `previousEntry` when `entry` only adds to it, else null. */
function attachEntry(previousEntry: Entry, entry: Entry): Entry[] | null {
  const { name, meals, amount, isAlternative } = entry;
  if (meals || (!previousEntry.name && !previousEntry.meals)) return null;
  if (!name) return [mergeFragment(previousEntry, entry)];
  if (previousEntry.meals) return applyDiet(previousEntry, entry) ?? applyTraits(previousEntry, entry);
  if (isAlternative && !amount) return [mergeFragment(addNote(previousEntry, `or ${joinTokens(name.tokens)}`), entry)];
  return isDescription(name) && !amount?.unit
    ? [mergeFragment(addNote(previousEntry, joinTokens(name.tokens)), entry)]
    : null;
}

/** Attaches amounts, servings and descriptions that stand alone ("eggs, 12", "bananas, ripe") to the entry before them. */
export function attachFragments(entries: readonly Entry[]): Entry[] {
  const attachedEntries: Entry[] = [];
  for (const entry of entries) {
    const previousEntry = attachedEntries.at(-1);
    const replacement = previousEntry && attachEntry(previousEntry, entry);
    if (replacement) attachedEntries.splice(-1, 1, ...replacement);
    else if (entry.name || entry.meals || !entry.amountTokens) attachedEntries.push(entry);
    else attachedEntries.push({ notes: entry.notes, name: createWordSpan(entry.amountTokens) });
  }
  return attachedEntries;
}
