import { isAdjective } from '../../adjectives';
import { getWord, type Token } from '../../tokens';
import type { NameIndex } from './find-names';
import type { LineState } from './line-state';
import { readAmountSpan } from './read-amount-span';
import { readDestination } from './read-destination';
import { readImpliedDinners } from './read-implied-dinners';
import { readMarker, selectLongest } from './read-marker';
import { readMeals } from './read-meals';
import { readName } from './read-name';
import { readLeadingPurpose, readNote } from './read-note';
import { readServings } from './read-servings';
import { isVerb, readUnknown } from './read-unknown';
import type { NameSpan, Span } from './span.types';

/** Some names are also request words: the brand in "we always need milk", the dish in "bake a cake". */
function yieldsToMarker(name: NameSpan, { tokens, previousSpans }: LineState, index: number): boolean {
  if (name.isBrand) return ['shop', 'filler'].includes(readMarker(tokens, index + 1)?.kind ?? '');
  return name.isDish && !name.food && previousSpans.at(-1)?.kind !== 'name';
}

/** "Frozen dinners" is a product and not a meal request. */
function followsAdjective({ previousSpans }: LineState): boolean {
  const previousSpan = previousSpans.at(-1);
  return previousSpan?.kind === 'name' && !previousSpan.food && isAdjective(getWord(previousSpan.tokens, 0));
}

function readSpan(line: LineState, index: number): Span {
  const { tokens } = line;
  if (isVerb(line, index)) return { kind: 'shop', tokens: tokens.slice(index, index + 1) };
  const name = readName(line, index);
  const readingsByPriority = [
    readServings(tokens, index),
    followsAdjective(line) ? null : readMeals(tokens, index),
    readImpliedDinners(line, index),
    readDestination(tokens, index),
    name && !yieldsToMarker(name, line, index) ? name : null,
    readAmountSpan(line, index),
    readMarker(tokens, index),
    readNote(line, index),
    readLeadingPurpose(line, index),
    name,
  ];
  return selectLongest(readingsByPriority) ?? readUnknown(line, index);
}

/** Divides the tokens of one line into labelled spans, taking the longest reading at each position. */
export function labelSpans(tokens: readonly Token[], names: NameIndex): Span[] {
  const spans: Span[] = [];
  const line = { tokens, names, previousSpans: spans };
  for (let index = 0; index < tokens.length;) {
    const span = readSpan(line, index);
    spans.push(span);
    index += span.tokens.length;
  }
  return spans;
}
