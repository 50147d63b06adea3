import type { Span } from './span.types';

const isConjunction = (span: Span | undefined) => span?.kind === 'and' || span?.kind === 'separator';

/** Returns the indexes of the names listed from `start`, up to the one after "and". */
function findFollowingNames(spans: readonly Span[], start: number): number[] {
  const indexes: number[] = [];
  for (let index = start; spans[index]?.kind === 'name'; index += 2) {
    indexes.push(index);
    if (spans[index - 1]?.kind === 'and' || !isConjunction(spans[index + 1])) break;
  }
  return indexes;
}

/** Returns the indexes of the names listed up to `end` that have no amount of their own. */
function findPrecedingNames(spans: readonly Span[], end: number): number[] {
  const indexes: number[] = [];
  for (let index = end; spans[index]?.kind === 'name' && spans[index - 1]?.kind !== 'amount'; index -= 2) {
    indexes.push(index);
    if (!isConjunction(spans[index - 1])) break;
  }
  return indexes;
}

/** Repeats the amount of "200 g each of cheddar and feta", or of "apples and pears, two of each", before each name. */
export function shareAmounts(spans: readonly Span[]): Span[] {
  const replacements = new Map<number, Span[]>();
  for (const [index, amount] of spans.entries()) {
    if (amount.kind !== 'amount' || spans[index + 1]?.tokens[0]?.word !== 'each') continue;
    const isLeading = spans[index + 2]?.kind === 'link';
    const nameIndexes = isLeading
      ? findFollowingNames(spans, index + 3)
      : findPrecedingNames(spans, isConjunction(spans[index - 1]) ? index - 2 : index - 1);
    if (nameIndexes.length < 2) continue;
    replacements.set(index, []);
    for (const nameIndex of nameIndexes)
      replacements.set(nameIndex, [{ ...amount }, ...spans.slice(nameIndex, nameIndex + 1)]);
  }
  return spans.flatMap((span, index) => replacements.get(index) ?? span);
}
