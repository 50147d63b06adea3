import { readNumber, type NumberMatch } from '../../amounts/numbers';
import { hasPhraseAt, indexPhrases, skipPhrase } from '../../phrases';
import { getWord, type Token } from '../../tokens';

const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
const WEEKDAY_PATTERN = /^(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?$/;
const WEEK_PHRASES = indexPhrases(
  'for (a|one|the|this|next) (whole|) week, (for|) (every|each) (night|day) (this week|of the week|)',
);
const LEAD_PHRASES = indexPhrases('for (the next|), over (the next|), to last, from');
const RANGE_PHRASES = indexPhrases('to, through, thru, till, until, -');
export const DAY_PHRASES = indexPhrases("(days|nights|weeknights|evenings) ('|) (worth|) (of|)");

function findWeekdayIndex(word: string): number {
  return WEEKDAY_PATTERN.test(word) ? WEEKDAYS.indexOf(word.slice(0, 3)) : -1;
}

/** Counts the days of "Monday to Friday". */
function readWeekdayRange(tokens: readonly Token[], index: number): NumberMatch | null {
  const lastIndex = skipPhrase(tokens, index + 1, RANGE_PHRASES);
  const [first, last] = [findWeekdayIndex(getWord(tokens, index)), findWeekdayIndex(getWord(tokens, lastIndex))];
  if (lastIndex === index + 1 || first === -1 || last === -1) return null;
  return { value: ((last - first + WEEKDAYS.length) % WEEKDAYS.length) + 1, end: lastIndex + 1 };
}

/** Reads the number of days in "for the week", "for five nights" or "Monday to Friday". */
export function readPeriod(tokens: readonly Token[], index: number): NumberMatch | null {
  if (hasPhraseAt(tokens, index, WEEK_PHRASES))
    return { value: WEEKDAYS.length, end: skipPhrase(tokens, index, WEEK_PHRASES) };
  const start = skipPhrase(tokens, index, LEAD_PHRASES);
  const number = readNumber(tokens, start);
  const isDayCount = number && hasPhraseAt(tokens, number.end, DAY_PHRASES) && getWord(tokens, number.end + 1) !== 'of';
  return isDayCount ? { ...number, end: number.end + 1 } : readWeekdayRange(tokens, start);
}
