import { findDishMentions } from '../../dishes/dish-library';
import { findFoodMentions } from '../../foods/lexicon';
import { replaceEmoji } from '../../foods/replace-emoji';
import { tokenizeWords } from '../../foods/text';
import { createWordSet } from '../phrases';
import { tokenize } from '../tokens';
import { readServings } from './spans/read-servings';

const LINE_BREAK_PATTERN = /\r\n|[\n\r\v\f\u2028\u2029]/;
const BULLET_PATTERN =
  /^(?:[-–—*+>•·◦▪▫‣⁃●○■□☐☑☒✓✔✅⬜◻→▢❌✖✗✘➡➤►▶👉🔹🔸🔘]\uFE0F?\s*|o\s+|\[[ xX✓]?\]\s*|\( ?\)\s*)+/u;
const NUMBERING_PATTERN = /^(?:\(?\d{1,3}\)|\d{1,3}\.(?!\d)|[a-z]\)|[a-z]\.(?=\s))\s*/i;
const DASHED_NUMBER_PATTERN = /^(\d{1,3}) ?[-–—:] (?=\p{L})/u;
const KEYCAP_PATTERN = /\d\uFE0F?\u20E3/g;
const INLINE_NUMBERING_PATTERN = /\s\d{1,3}[.)]\s/g;
const CHAT_PREFIX_PATTERN = /^\[[\d/.,: apm]{4,30}\] [^:]{1,30}:/i;
const MARKDOWN_HEADING_PATTERN = /^#{1,6}\s*\p{L}/u;
const EMPHASIS_PATTERN = /^(?:\*\*|__|==|--).*(?:\*\*|__|==|--)$/;
const MAX_TITLE_WORD_COUNT = 5;

/** Aisle and store names that nobody buys, and those that can also be an item. */
const AISLE_WORDS =
  createWordSet(`produce dairy bakery deli pantry freezer fridge frozen chilled household toiletries cleaning
  groceries grocery shopping list misc miscellaneous other others staples essentials aisle section supplies goods ingredients
  butcher greengrocer cupboard extras todo and run trip aldi asda coles costco countdown foodland iga kmart kroger lidl morrisons
  ocado paknsave publix safeway sainsburys target tesco waitrose walmart wegmans woolies woolworths chemist pharmacy`);
const CATEGORY_WORDS =
  createWordSet(`fruit fruits veg veggies vegetables meat meats fish seafood poultry drinks beverages snacks
  baking condiments spices herbs canned tinned tins dry fresh baby pet pets health beauty eggs bread breakfast lunch dinner
  meals dinners food foods items stuff store shop market supermarket weekly my bbq barbecue party picnic camping trader christmas week weekend saturday sunday`);

interface Line {
  text: string;
  hasMarker: boolean;
  isEmphasized: boolean;
}

function readLine(source: string): Line {
  const trimmedSource = source.replace(CHAT_PREFIX_PATTERN, '').replace(KEYCAP_PATTERN, '•').trim();
  const isEmphasized = EMPHASIS_PATTERN.test(trimmedSource);
  const unbulletedText = trimmedSource.replace(BULLET_PATTERN, '');
  const unnumberedText = unbulletedText.replace(NUMBERING_PATTERN, '');
  const text =
    unnumberedText === unbulletedText ? unbulletedText : unnumberedText.replace(INLINE_NUMBERING_PATTERN, ', ');
  return { text: replaceEmoji(text), hasMarker: text !== trimmedSource && !isEmphasized, isEmphasized };
}

function listWords(text: string): string[] {
  return tokenize(text).flatMap(({ kind, word }) => (kind === 'symbol' ? [] : [word]));
}

function isCategoryName(words: readonly string[]): boolean {
  return words.every(word => AISLE_WORDS.has(word) || CATEGORY_WORDS.has(word));
}

/** A few words about shopping, without a food, above a bulleted list: "Big Friday shop". */
function isTitle(line: Line, nextLine: Line): boolean {
  if (!nextLine.hasMarker || !listWords(line.text).some(word => word !== 'and' && isCategoryName([word]))) return false;
  const words = tokenizeWords(line.text);
  const namesFood = findFoodMentions(words).length > 0 || findDishMentions(words).length > 0;
  return words.length <= MAX_TITLE_WORD_COUNT && !namesFood;
}

function isHeading(line: Line, nextLine: Line | undefined): boolean {
  if (!nextLine) return false;
  if (MARKDOWN_HEADING_PATTERN.test(line.text) || /^[^\d,]{1,40}:[*_]*$/.test(line.text))
    return !tokenize(line.text).some((_, index, tokens) => readServings(tokens, index));
  const words = listWords(line.text);
  const isUpperCase = (text: string) => text === text.toUpperCase();
  const isSetApart = line.isEmphasized || nextLine.hasMarker || (isUpperCase(line.text) && !isUpperCase(nextLine.text));
  if (line.hasMarker) return false;
  const isListName = isSetApart && (isCategoryName(words) || words.at(-1) === 'list');
  return isListName || words.every(word => AISLE_WORDS.has(word)) || isTitle(line, nextLine);
}

/** Removes the label of "Dairy: milk, cheese". In "eggs: 12" the word before the colon is the item. */
function removeInlineHeading(text: string): string {
  const [, label = '', content = ''] = /^([^:]{1,40}):(.*)$/.exec(text) ?? [];
  const labelWords = listWords(label);
  const hasItems = listWords(content).length > 2 || /^\s*\p{L}{3}/u.test(content);
  return hasItems && (isCategoryName(labelWords) || labelWords.at(-1) === 'list') ? content : text;
}

/** The numbers of "1 - rice" and "2 - jam" count the lines when they run in order, and otherwise the items. */
function readDashedNumbers(sources: readonly string[]): string[] {
  const numbers = sources.flatMap(source => DASHED_NUMBER_PATTERN.exec(source)?.[1] ?? []);
  const isNumbering = numbers.length > 1 && numbers.every((number, index) => Number(number) === index + 1);
  return sources.map(source => source.replace(DASHED_NUMBER_PATTERN, isNumbering ? '- ' : '$1 '));
}

/** Splits `text` into its lines, without headings, bullets, check boxes, numbering or emoji. */
export function splitLines(text: string): string[] {
  const lines = readDashedNumbers(text.split(LINE_BREAK_PATTERN).map(source => source.trim()))
    .map(readLine)
    .filter(line => line.text !== '');
  return lines.filter((line, index) => !isHeading(line, lines[index + 1])).map(line => removeInlineHeading(line.text));
}
