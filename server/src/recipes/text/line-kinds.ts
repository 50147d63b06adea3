import { findFoodMentions, isEdible } from '../../foods/lexicon';
import { tokenizeWords } from '../../foods/text';
import { countWords, hasListNumber, removeBullet, removeListNumber, removeStepMarker } from './clean-text';
import { COOKING_VERBS, MEASURE_WORDS } from './recipe-vocabulary';
import { findServings } from './servings';

export type Section = 'ingredients' | 'steps' | 'extras';

const MAX_HEADING_LENGTH = 70;
const MAX_INGREDIENT_LENGTH = 300;
const MAX_INGREDIENT_WORD_COUNT = 30;

const SECTION_HEADINGS: [Section, RegExp][] = [
  ['ingredients', /^(?:the |recipe |main )?ingredients?(?: list| needed| checklist| for .+| serves.*| \d.*)?$/],
  ['ingredients', /^(?:(?:what )?you(?: ll| will)? need|what s in it|shopping list|gather your ingredients)$/],
  ['steps', /^(?:the |recipe |cooking |step by step )?(?:method|instructions?|directions?|steps|procedure)$/],
  ['steps', /^(?:preparation(?: steps| method)?|what (?:to|you) do|here s how|make it|let s cook|step by step)$/],
  ['steps', /^(?:how to (?:make|cook|prepare|do)(?: .+)?|(?:method|instructions|directions) for .+)$/],
  ['extras', /^(?:(?:recipe|cook s|chef s|top|pro|helpful) )?(?:notes?|tips?|hints?|variations?)(?: and \w+| \w+s)?$/],
  ['extras', /^(?:nutrition(?:al)?(?: .+)?|(?:special )?equipment(?: needed)?|tools|utensils|storage|video|faqs?)$/],
  ['extras', /^(?:\d+ )?(?:comments?|reviews?|ratings?|responses?)(?: and \w+| \d+)?$/],
  ['extras', /^(?:related|similar|you (?:may|might)|leave a|did you (?:make|try)|tried this|share this|about the)\b/],
];

const LEADING_AMOUNT =
  /^(?:(?:about|approx\.?|scant|heaped|heaping) )?(?:\d|[¼-¾⅐-⅞]|(?:one|two|three|four|five|six|half)\b|(?:juice|zest) of\b)/i;
const LEADING_MEASURE = new RegExp(`^(?:an? )?(?:small |large |good |generous )?(?:${MEASURE_WORDS}) `, 'i');
const MEASURED_AMOUNT = new RegExp(`[\\d¼-¾⅐-⅞] ?(?:${MEASURE_WORDS})\\b`, 'i');
const BARE_AMOUNT = new RegExp(`^[\\d¼-¾⅐-⅞][\\d¼-¾⅐-⅞ ./-]{0,9}(?:${MEASURE_WORDS})?$`, 'i');
const SERVING_PHRASE = /\b(?:to taste|to serve|for (?:serving|garnish|frying|dusting|greasing)|optional)\W*$/i;
const NON_FOOD_COUNT =
  /^[\d.,:/ -]+(?:(?:st|nd|rd|th)\b|(?:min|hour|hr|sec|day|week|month|year|comment|review|rating|vote|star|share|like|serving|k?cal|from|out of|am\b|pm\b)|[^a-z]*$)/i;
const NUTRIENT =
  /^(?:[\d.,]+ ?(?:m?g|mcg|iu|%)? )?(?:total |saturated |trans |dietary |net )?(?:calories|energy|fat|saturates|carbs|carbohydrates?|protein|sodium|cholesterol|fib(?:re|er)|potassium|calcium|iron|vitamin \w+)(?:$|:| [\d.,]+)/i;
const TIMING_LABEL =
  /^(?:(?:prep(?:aration)?|cook(?:ing)?|bak(?:e|ing)|total|active|rest(?:ing)?|chill(?:ing)?) time\b|(?:prep|cook|total|time|ready in|takes)[: ]+\d)/i;
const SOURCE_LABEL = /^(?:https?:\/\/|www\.|(?:recipe )?by |(?:author|source|course|cuisine|difficulty|keywords?) ?:)/i;
const STEP_OPENER = /^(?:in (?:a|an|the|another)|meanwhile|once|when|while|after|using|then|next|finally|first|now)\b/i;

/** Returns the section that `line` is the heading of, or null. */
export function getSectionHeading(line: string): Section | null {
  if (line.length > MAX_HEADING_LENGTH) return null;
  const words = line
    .toLowerCase()
    .replace(/\(.*\)/, '')
    .replace('&', 'and')
    .replace(/[^a-z\d]+/g, ' ')
    .trim();
  return SECTION_HEADINGS.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}

export function hasLeadingAmount(line: string): boolean {
  return LEADING_AMOUNT.test(line) || LEADING_MEASURE.test(line);
}

export function isBareAmount(line: string): boolean {
  return BARE_AMOUNT.test(line);
}

export function mentionsFood(line: string): boolean {
  return findFoodMentions(tokenizeWords(line.slice(0, MAX_INGREDIENT_LENGTH))).some(({ food }) => isEdible(food));
}

export function hasMeasuredAmount(line: string): boolean {
  return MEASURED_AMOUNT.test(line);
}

/** Tells an ingredient list from any other list of counted things. */
export function listsFoods(lines: string[]): boolean {
  const sample = lines.slice(0, 12);
  return (
    sample.length > 0 &&
    sample.filter(line => mentionsFood(line) || hasMeasuredAmount(line)).length >= sample.length / 2
  );
}

/** True for the heading of a part of a recipe: "For the sauce", "Topping:". */
export function isGroupHeading(line: string): boolean {
  if (line.length > MAX_HEADING_LENGTH || hasLeadingAmount(line)) return false;
  if (/^(?:#+|[*=_~-]{2,}|\[)/.test(line)) return true;
  return line.endsWith(':') || /^(?:for (?:the )?[^,.:\d]+|to (?:serve|finish|garnish|decorate))$/i.test(line);
}

export function isCapitalizedLabel(line: string): boolean {
  return /^[\p{Lu} &/'’-]{4,}$/u.test(line);
}

/** Removes the headings from an ingredient list, including those that only capitals set apart. */
export function removeGroupHeadings(lines: string[]): string[] {
  const hasLowerCase = lines.some(line => /\p{Ll}/u.test(line));
  return lines.filter(line => line !== '' && !isGroupHeading(line) && !(hasLowerCase && isCapitalizedLabel(line)));
}

/** True for a yield, a time, a nutrient or a credit. */
export function isMetadataLine(line: string): boolean {
  if (TIMING_LABEL.test(line) || SOURCE_LABEL.test(line) || NUTRIENT.test(line)) return true;
  return countWords(line) <= 8 && findServings(line) !== null && !isStepLine(line);
}

function startsWithCookingVerb(clause: string): boolean {
  const [firstWord = '', secondWord = ''] = clause.toLowerCase().split(/[^\p{L}-]+/u, 2);
  return COOKING_VERBS.has(firstWord.endsWith('ly') || firstWord === 'then' ? secondWord : firstWord);
}

/** True when the wording of `line` alone marks it as an instruction. */
export function isStepLine(line: string): boolean {
  const text = removeStepMarker(line.slice(0, 400));
  if (hasLeadingAmount(text) || countWords(text) < 2) return false;
  if (STEP_OPENER.test(text) || startsWithCookingVerb(text)) return true;
  return countWords(text) >= 8 && text.split(/[.,:;!] (?:and )?/).some(startsWithCookingVerb);
}

/** True when the wording of `line` alone marks it as an ingredient. "Salt" needs its context and gives false. */
export function isIngredientLine(line: string): boolean {
  if (line.length > MAX_INGREDIENT_LENGTH) return false;
  const text = removeListNumber(removeBullet(line));
  const wordCount = countWords(text);
  if (wordCount > MAX_INGREDIENT_WORD_COUNT || NON_FOOD_COUNT.test(text) || NUTRIENT.test(text)) return false;
  if (hasLeadingAmount(text)) return wordCount > 1 && (hasMeasuredAmount(text) || !isStepLine(text));
  if (wordCount > 10 || isStepLine(text) || TIMING_LABEL.test(text)) return false;
  return hasMeasuredAmount(text) || (SERVING_PHRASE.test(text) && !hasListNumber(line));
}
