import { readNumber } from '../../amounts/numbers';
import { combineAmounts } from '../../amounts/split-amount';
import { isPunctuation, joinTokens, trimTokens } from '../../tokens';
import type { AmountSpan, CorrectionKind, Span } from '../spans/span.types';
import type { Entry } from './entry.types';
import { findTrailingAmounts } from './trailing-amounts';

/** Of consecutive corrections ("no wait forget the") the last in this order applies. */
const CORRECTION_PRECEDENCE: readonly (CorrectionKind | undefined)[] = [
  undefined,
  'replace',
  'contrast',
  'remove',
  'retract',
  'reset',
];

function hasSubject({ name, meals }: Entry): boolean {
  return name !== undefined || meals !== undefined;
}

function hasContent(entry: Entry): boolean {
  return hasSubject(entry) || entry.amount !== undefined || entry.servings !== undefined || entry.notes.length > 0;
}

/** Tells whether `span` cannot belong to `entry`. */
function startsEntry(entry: Entry, span: Span, isTrailingAmount: boolean): boolean {
  switch (span.kind) {
    case 'name':
    case 'meals':
      return hasSubject(entry) || entry.notes.length > 0;
    case 'amount':
      return !isTrailingAmount && (hasSubject(entry) || entry.amount !== undefined);
    case 'servings':
      return entry.servings !== undefined;
    case 'note':
    case 'mealtime':
    case 'addition':
      return false;
    case 'filler':
    case 'link':
    case 'destination':
      return hasSubject(entry) && entry.cue === undefined;
    case 'cook':
      return hasSubject(entry) && !isCookSuffix(span);
    default:
      return hasContent(entry) || entry.correction === 'retract' || entry.correction === 'reset';
  }
}

function isCookSuffix({ tokens }: Span): boolean {
  return /^(ingredients|fixings|recipe|from scratch)$/i.test(joinTokens(tokens));
}

function addAmount(entry: Entry, { amount, tokens }: AmountSpan): Entry {
  return { ...entry, amount: entry.amount ? combineAmounts(entry.amount, amount) : amount, amountTokens: tokens };
}

function addCorrection(entry: Entry, correction: CorrectionKind, correctionWord: string | undefined): Entry {
  const isStronger = CORRECTION_PRECEDENCE.indexOf(correction) >= CORRECTION_PRECEDENCE.indexOf(entry.correction);
  return isStronger ? { ...entry, correction, correctionWord } : entry;
}

function addSpan(entry: Entry, span: Span): Entry {
  switch (span.kind) {
    case 'name':
      return { ...entry, name: span };
    case 'meals':
      return { ...entry, meals: span.meals };
    case 'amount':
      return addAmount(entry, span);
    case 'servings':
      return { ...entry, servings: span };
    case 'note':
      return {
        ...entry,
        notes: [
          ...entry.notes,
          joinTokens(trimTokens(span.tokens, token => isPunctuation(token) && !/\p{Sc}/u.test(token.text))),
        ],
      };
    case 'cook':
      return { ...entry, cue: 'cook' };
    case 'mealtime':
      return { ...entry, cue: entry.cue ?? 'mealtime' };
    case 'include':
      return { ...entry, includedCount: readNumber(span.tokens, 0)?.value ?? 1 };
    case 'destination':
      return hasSubject(entry) ? entry : { ...entry, cue: undefined };
    case 'or':
      return { ...entry, isAlternative: true };
    case 'and':
      return { ...entry, correction: undefined, isCoordinated: true };
    case 'addition':
      return entry.correction === 'replace' ? { ...entry, correction: undefined } : entry;
    case 'shop':
      return {
        ...entry,
        cue: undefined,
        isAlternative: false,
        correction: entry.correction === 'replace' ? 'replace' : undefined,
      };
    case 'replace':
    case 'retract':
    case 'remove':
    case 'contrast':
    case 'reset':
      return addCorrection(entry, span.kind, span.tokens.at(-1)?.word);
    default:
      return entry;
  }
}

/** Collects the spans of one line into entries: each name with its amount, servings, notes and cues. */
export function groupEntries(spans: readonly Span[]): Entry[] {
  const trailingAmounts = findTrailingAmounts(spans);
  const emptyEntry: Entry = { notes: [], hasDestination: spans.some(({ kind }) => kind === 'destination') };
  const entries: Entry[] = [];
  let entry = emptyEntry;
  for (const span of spans) {
    if (startsEntry(entry, span, trailingAmounts.has(span))) {
      entries.push(entry);
      entry = emptyEntry;
    }
    entry = addSpan(entry, span);
  }
  return [...entries, entry].filter(candidate => hasContent(candidate) || candidate.correction || candidate.cue);
}
