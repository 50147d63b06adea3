import { readNumber, type NumberMatch } from '../../amounts/numbers';
import { readUnit } from '../../amounts/unit-names';
import { MAX_SERVINGS } from '../../limits';
import { hasPhraseAt, indexPhrases, skipPhrase } from '../../phrases';
import { getWord, type Token } from '../../tokens';
import { readMarker } from './read-marker';
import type { ServingsSpan } from './span.types';

const LEAD_PHRASES = indexPhrases(`(enough|just|only|each|all|) for (the|all|us|about|around|roughly|maybe|like|up to|),
  (each|that|which|it|) (serves|serving|feeds|feeding) (about|around|:|), (enough|) to (serve|feed) (about|around|), feed, serve,
  servings :, (for|to feed|feeding|feeds) (a|my|our|the) (family|party|group|household|table|crowd) of, (a|) family of`);
const PERSON_PHRASES =
  indexPhrases(`(hungry|more|) (people|person|persons|ppl|pax|adults|adult|grown ups|grown-ups|grownups|kids|kid|
  children|child|teens|teenagers|toddlers|toddler|guests|guest|friends|friend|diners|mouths|heads|folks|others|boys|girls), of us, coming`);
const PORTION_PHRASES = indexPhrases('(servings|serving|serves|portions|portion|helpings) (of|)');
const NON_PERSON_PHRASES =
  indexPhrases(`days, day, nights, night, weeks, week, months, month, hours, minutes, dollars, bucks, quid,
  euros, pm, am, oclock, $, year, years, meals, dinners, lunches, breakfasts, weeknights`);
const SELF_PHRASES = indexPhrases('me, myself, i, just me');
const PARTNER_PHRASES = indexPhrases(
  '(my|the|a) (wife|husband|partner|girlfriend|boyfriend|son|daughter|mum|mom|dad|flatmate|roommate)',
);
const DETERMINER_PHRASES = indexPhrases('the, my, our');
const PAIR_PHRASES = indexPhrases('(the|) both of us, us both, both');
const GROUP_SEPARATOR_PHRASES = indexPhrases('and, &, plus, +');
const MAX_GROUP_COUNT = 5;

/** Reads a group that is certainly people: "two adults", "me", "six of us". */
function readPeople(tokens: readonly Token[], index: number): NumberMatch | null {
  for (const [phrases, value] of [
    [SELF_PHRASES, 1],
    [PARTNER_PHRASES, 1],
    [PAIR_PHRASES, 2],
  ] as const) {
    if (hasPhraseAt(tokens, index, phrases)) return { value, end: skipPhrase(tokens, index, phrases) };
  }
  return readCountOf(tokens, skipPhrase(tokens, index, DETERMINER_PHRASES), PERSON_PHRASES);
}

function readCountOf(tokens: readonly Token[], index: number, nouns: typeof PERSON_PHRASES): NumberMatch | null {
  const number = readNumber(tokens, index);
  return number && hasPhraseAt(tokens, number.end, nouns)
    ? { ...number, end: skipPhrase(tokens, number.end, nouns) }
    : null;
}

/** Sums "2 adults and 2 children". */
function addFurtherPeople(tokens: readonly Token[], firstGroup: NumberMatch): NumberMatch {
  let total = firstGroup;
  for (let groupCount = 1; groupCount < MAX_GROUP_COUNT; groupCount++) {
    const index =
      getWord(tokens, total.end) === ',' ? total.end + 1 : skipPhrase(tokens, total.end, GROUP_SEPARATOR_PHRASES);
    // In "for two and I need milk" the pronoun starts a clause.
    const isSubject = getWord(tokens, index) === 'i' && !hasPhraseAt(tokens, total.end - 2, PARTNER_PHRASES);
    const group = isSubject ? null : readPeople(tokens, index);
    if (!group) break;
    total = { value: total.value + group.value, end: group.end };
  }
  return total;
}

function readBareCount(tokens: readonly Token[], index: number): NumberMatch | null {
  const number = readNumber(tokens, index);
  const isArticle = number?.end === index + 1 && ['a', 'an'].includes(getWord(tokens, index));
  return number && !isArticle && !readUnit(tokens, number.end) && !hasPhraseAt(tokens, number.end, NON_PERSON_PHRASES)
    ? number
    : null;
}

/** In "2 kids yoghurts" and "a friend" the people are not diners. */
function isModifier(tokens: readonly Token[], start: number, end: number): boolean {
  const isNameNext = /^[\p{L}'’]/u.test(tokens[end]?.text ?? '') && !readMarker(tokens, end);
  return isNameNext || getWord(tokens, start) === 'a';
}

function readServingCount(tokens: readonly Token[], index: number, hasLead: boolean): NumberMatch | null {
  const people = hasLead ? readPeople(tokens, index) : readCountOf(tokens, index, PERSON_PHRASES);
  if (people) return hasLead || !isModifier(tokens, index, people.end) ? addFurtherPeople(tokens, people) : null;
  return readCountOf(tokens, index, PORTION_PHRASES) ?? (hasLead ? readBareCount(tokens, index) : null);
}

/** Reads "for four", "serves 6", "for the two of us" or "3 portions of". */
export function readServings(tokens: readonly Token[], index: number): ServingsSpan | null {
  const leadEnd = skipPhrase(tokens, index, LEAD_PHRASES);
  const countIndex = getWord(tokens, leadEnd) === 'x' ? leadEnd + 1 : leadEnd;
  const count =
    readServingCount(tokens, countIndex, leadEnd > index) ??
    (countIndex > index + 1 ? readServingCount(tokens, countIndex - 1, true) : null);
  if (!count || !Number.isInteger(count.value) || count.value < 1 || count.value > MAX_SERVINGS) return null;
  const isAmbiguous = getWord(tokens, index) === 'for' && count.value === 1 && !readNumber(tokens, countIndex);
  return { kind: 'servings', tokens: tokens.slice(index, count.end), servings: count.value, isAmbiguous };
}
