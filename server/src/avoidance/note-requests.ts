import { findFoodMentions } from '../foods/lexicon';
import { getCanonicalWord } from '../foods/text';
import { splitTypedWords } from './claims';
import { getStemProperties, PROPERTIES_BY_TERM } from './property-terms';

/** `word` is canonical. It is "FOOD" for the whole name of a food or an allergen, and "," for punctuation. */
interface NoteToken {
  word: string;
  text: string;
}

const FOOD_RUN = 'FOOD( (and |or )?FOOD)*';
const FOOD_ALTERNATIVES = '(( , FOOD)*( ,)? n?or FOOD)*';
const KIND_NOUN = '(one|kind|type|sort|flavour|version|variety)\\b';

/** The words between a lead and its food. A new request ends them: "if not plain get the almond one". */
const GAP = '( (?!(FOOD|but|get|buy|grab|try|then|else|otherwise|just|only|prefer)\\b)[^ ,]+){0,5}';

const EXCLUSION_LEADS = [
  '(not|never|dont|doesnt|cant|cannot|mustnt)(?! (forget|mind|sure|care|matter|too|salted))( get| buy)?',
  'nothing|none|avoid|skip|hate|allergic|apart from|instead of|free (of|from)|(rather|other) than',
  `(any|anything)( ${KIND_NOUN})? (but|except)`,
  '(check|watch)( [^ ,]+){0,2} for',
].join('|');

const PURPOSE_LEADS = [
  '(?<!(ask|look|go|opt|swap|substitute|sub)( it| them| out)? )for',
  'making|to (make|cook|bake|use|replace)|(go|serve|served|eat|to have) (with|on|in)',
  'next to|near|beside',
].join('|');

/** The runs of token words whose foods are not asked for. */
const UNREQUESTED_PATTERN = new RegExp(
  [
    // "No" covers one food unless more are listed: "no sugar almond" is an almond product.
    `(no|non|without)( (any|added|whole|chopped|tree|trace of))* FOOD( and FOOD)*${FOOD_ALTERNATIVES}`,
    `(${EXCLUSION_LEADS})${GAP} ${FOOD_RUN}${FOOD_ALTERNATIVES}`,
    // "For Sam with almonds" and "for Sam the walnut one" describe the item.
    `(${PURPOSE_LEADS})${GAP}(?<!for [^,]*with) ${FOOD_RUN}(?! ((and |or )?FOOD|${KIND_NOUN}))`,
    `${FOOD_RUN} (allergy|intolerance|intolerant|aisle|section|counter)`,
  ]
    .map(source => `\\b${source}\\b`)
    .join('|'),
  'g',
);

function tokenizeNote(note: string): NoteToken[] {
  const typedWords = splitTypedWords(note.replace(/[.!?]\s/g, ', '));
  const words = typedWords.map(getCanonicalWord);
  const mentions = findFoodMentions(words);
  return words.flatMap((word, index) => {
    const mention = mentions.find(({ start, end }) => start <= index && index < end);
    if (mention)
      return mention.start === index ? { word: 'FOOD', text: typedWords.slice(index, mention.end).join(' ') } : [];
    const isFood = PROPERTIES_BY_TERM.has(word) || getStemProperties(word).length > 0;
    return { word: isFood ? 'FOOD' : word || ',', text: typedWords[index] || ',' };
  });
}

/** Returns `note` without the foods that it excludes ("not the peanut one") or gives as a purpose ("for the satay"). */
export function removeUnrequestedFoods(note: string): string {
  const tokens = tokenizeNote(note);
  const remainingWords = tokens
    .map(({ word }) => word)
    .join(' ')
    .replace(UNREQUESTED_PATTERN, run => run.replace(/\S+/g, ','))
    .split(' ');
  return tokens.map(({ text }, index) => (remainingWords[index] === ',' ? ',' : text)).join(' ');
}
