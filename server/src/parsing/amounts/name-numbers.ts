import { createWordSet, hasPhraseAt, indexPhrases } from '../phrases';
import { getWord, type Token } from '../tokens';
import { findUnit } from './unit-names';

/** Words after a number that describe the product: "2 minute noodles", "9 volt battery". */
const CLASSIFIER_PHRASES =
  indexPhrases(`%, percent, per cent, minute, min, second, hour, year, month, ply, volt, v, watt,
  w, inch, in, ", cm, mm, island, calorie, cal, spf, degree, degrees, star (beef|mince|lean|rated), layer, blade, way, tier, oclock, proof, amp,
  (gallon|gal|litre|liter|l|quart) (trash|garbage|bin|kitchen|rubbish|freezer|storage) (bags|liners)`);
const NUMBERED_NAME_PHRASES =
  indexPhrases(`(5|five|7|seven|13) (-|) (spice|spices), (7|seven) (-|) up, (3|three) musketeers,
  (4|four) seasons, (19|nineteen) crimes, (3|three|4|four) (fruit|berry) (marmalade|jam|mix|blend),
  (3|three|4|four|5|five|13|15|16) (-|) bean (salad|mix|chilli|chili|soup|medley), (9|nine) lives, (5|five) alive, (7|seven) seas,
  (3|three|4|four|5|five) (-|) cheese (pizza|pizzas|sauce|blend|mix|ravioli|tortellini|pasta|lasagne|lasagna),
  (3|three|5|five|7|seven) (-|) seed, (5|five|7|seven|8|eight|9|nine|10|ten|12|twelve|15|21) (-|) grain, half (and|&|n) half, half (fat|cream|baked|moon), quarter (pounder|pounders),
  (3|three) (-|) (pepper|meat) (blend|mix|pizza),
  one a day, (4|four) (n|and) (20|twenty), (100|hundred) (plus|grand), a (1|one) (steak|) sauce, a (2|two) milk, a . 1,
  a (few|little|bit|lot|load|ton|touch),  one of (those|the|them)`);
/** Words before a number that make it a grade or a size: "omega 3", "size 4 nappies". */
const GRADE_WORDS = createWordSet(
  'omega size spf factor stage step type tipo number no # b d vitamin formula wd heinz grade age mach kronenbourg',
);
/** The lean-to-fat ratio of "80/20 beef". */
const RATIO_PATTERN = /^\d\d\/\d+$/;
const MIN_ATTACHED_NAME_LENGTH = 4;

function isAttachedToName(nextToken: Token | undefined): boolean {
  if (nextToken?.kind !== 'word' || !nextToken.isAttached) return false;
  const { word } = nextToken;
  return word.length < MIN_ATTACHED_NAME_LENGTH && !findUnit(word) && !['x', 'fl', 'doz', 'ct', 't'].includes(word);
}

/** Tells whether the number from `start` to `end` is part of a product's name, as in "00 flour" or "7up". */
export function isNumberInName(tokens: readonly Token[], start: number, end: number): boolean {
  const isArticle = end === start + 1 && ['a', 'an'].includes(getWord(tokens, start));
  const classifierIndex = getWord(tokens, end) === '-' && tokens[end]?.isAttached ? end + 1 : end;
  return (
    /^0\d*$/.test(getWord(tokens, start)) ||
    RATIO_PATTERN.test(getWord(tokens, start)) ||
    hasPhraseAt(tokens, start, NUMBERED_NAME_PHRASES) ||
    (!isArticle && hasPhraseAt(tokens, classifierIndex, CLASSIFIER_PHRASES)) ||
    isAttachedToName(tokens[end])
  );
}

/** Tells whether the number at `index` is the grade of the word before it. */
export function isGradeNumber(tokens: readonly Token[], index: number): boolean {
  const previousWord = getWord(tokens, index - 1);
  const isDictatedNo = previousWord === 'no' && index > 1;
  const isHyphenated = previousWord === '-' && GRADE_WORDS.has(getWord(tokens, index - 2));
  return isHyphenated || (GRADE_WORDS.has(previousWord) && !isDictatedNo);
}
