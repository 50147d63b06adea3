import { hasPhraseAt } from '../../phrases';
import { MULTIPLIER_PHRASES } from '../../amounts/split-amount';
import { isPlural } from '../plurals';
import type { Span } from '../spans/span.types';

function isAfterName(spans: readonly Span[], index: number): boolean {
  return spans[index]?.kind === 'amount' && spans[index - 1]?.kind === 'name';
}

/** The number in "eggs 12 bread" agrees with the name before it. "Eggs 2 milk" is as likely to be two milks. */
function countsPreviousName(spans: readonly Span[], index: number): boolean {
  const [previousSpan, span, nextSpan] = spans.slice(index - 1, index + 2);
  if (span?.kind !== 'amount' || span.amount.unit !== null || span.tokens[0]?.kind !== 'number') return false;
  const minCount = isAfterName(spans, index + 2) ? 2 : 3;
  return (
    span.amount.quantity >= minCount && isPlural(previousSpan?.tokens.at(-1)) && !isPlural(nextSpan?.tokens.at(-1))
  );
}

/** "Two bags of" leads into a name, and "two, no, three" into its correction. */
function canTrail(spans: readonly Span[], index: number): boolean {
  const isCorrected = ['replace', 'retract'].includes(spans[index + 1]?.kind ?? '');
  return isAfterName(spans, index) && !isCorrected && spans[index]?.tokens.at(-1)?.word !== 'of';
}

/** Finds the amounts that follow their name: "apples x6", and each one in "milk 2 l eggs 12". */
export function findTrailingAmounts(spans: readonly Span[]): Set<Span> {
  const indexes = new Set<number>();
  for (const [index, { tokens }] of [...spans.entries()].reverse()) {
    const isMultiplier = isAfterName(spans, index) && hasPhraseAt(tokens, 0, MULTIPLIER_PHRASES);
    const isUnclaimed = spans[index + 1]?.kind !== 'name' || indexes.has(index + 2);
    if (isMultiplier || (canTrail(spans, index) && (isUnclaimed || countsPreviousName(spans, index))))
      indexes.add(index);
  }
  // A list that has put one amount last continues so, unless a count agrees with the name after it.
  for (const [index, span] of spans.entries()) {
    const countsNextName =
      span.kind === 'amount' && span.amount.unit === null && isPlural(spans[index + 1]?.tokens.at(-1));
    if (indexes.has(index - 2) && canTrail(spans, index) && !countsNextName) indexes.add(index);
  }
  return new Set(spans.filter((_, index) => indexes.has(index)));
}
