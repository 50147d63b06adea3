import type { Span } from './span.types';

const CHANGE_VERBS = ['change', 'switch', 'swap'];

/** Reads "change the two apples to five" at `index`, and returns it as "make that five apples" with its span count. */
function readAmountChange(spans: readonly Span[], index: number): { spans: Span[]; spanCount: number } | null {
  const verb = spans[index];
  if (verb?.kind !== 'remove' || !verb.tokens.some(({ word }) => CHANGE_VERBS.includes(word))) return null;
  const nameIndex = spans[index + 1]?.kind === 'amount' ? index + 2 : index + 1;
  const [name, preposition, amount, nextSpan] = spans.slice(nameIndex, nameIndex + 4);
  const isAmountOnly = preposition?.tokens[0]?.word === 'to' && amount?.kind === 'amount' && nextSpan?.kind !== 'name';
  if (name?.kind !== 'name' || !isAmountOnly) return null;
  return { spans: [{ kind: 'replace', tokens: verb.tokens }, amount, name], spanCount: nameIndex + 3 - index };
}

/** Puts the new amount of a correction before the name that it belongs to, as in any other entry. */
export function reorderAmountChanges(spans: readonly Span[]): Span[] {
  const result: Span[] = [];
  for (let index = 0; index < spans.length;) {
    const change = readAmountChange(spans, index);
    result.push(...(change?.spans ?? spans.slice(index, index + 1)));
    index += change?.spanCount ?? 1;
  }
  return result;
}
