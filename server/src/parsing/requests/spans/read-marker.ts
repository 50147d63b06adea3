import { readNumber } from '../../amounts/numbers';
import { indexPhrases, skipPhrase } from '../../phrases';
import { getWord, type Token } from '../../tokens';
import { PHRASES_BY_MARKER } from '../vocabulary/markers';
import type { Span } from './span.types';

const CLOCK_PHRASES = indexPhrases('am, pm, oclock');
const FIRST_WORDS = new Set(PHRASES_BY_MARKER.flatMap(([, phrases]) => [...phrases.keys()]));

/** Returns the longest of `spans`, and of equally long ones the first. */
export function selectLongest(spans: readonly (Span | null)[]): Span | null {
  return spans.reduce(
    (longest, span) => ((span?.tokens.length ?? 0) > (longest?.tokens.length ?? 0) ? span : longest),
    null,
  );
}

/** Reads "at 5 pm" or "by 6:30". */
function readClockTime(tokens: readonly Token[], index: number): Span | null {
  const hour = ['at', 'by', 'before', 'for'].includes(getWord(tokens, index)) ? readNumber(tokens, index + 1) : null;
  if (!hour) return null;
  const hasMinutes = getWord(tokens, hour.end) === ':' && tokens[hour.end + 1]?.isAttached;
  const end = skipPhrase(tokens, hasMinutes ? hour.end + 2 : hour.end, CLOCK_PHRASES);
  return end > hour.end ? { kind: 'filler', tokens: tokens.slice(index, end) } : null;
}

/** Reads the longest vocabulary phrase at `index`. */
export function readMarker(tokens: readonly Token[], index: number): Span | null {
  if (!FIRST_WORDS.has(getWord(tokens, index))) return null;
  const markers = PHRASES_BY_MARKER.map(([kind, phrases]) => {
    const end = skipPhrase(tokens, index, phrases);
    return end > index ? { kind, tokens: tokens.slice(index, end) } : null;
  });
  return selectLongest([...markers, readClockTime(tokens, index)]);
}
