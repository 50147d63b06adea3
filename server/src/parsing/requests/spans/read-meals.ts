import type { Diet } from '../../../avoidance/avoidance.types';
import { isDishTrait } from '../../../dishes/dish-traits';
import type { MealType } from '../../../dishes/dish.types';
import { readNumber, type NumberMatch } from '../../amounts/numbers';
import { MAX_DISH_COUNT } from '../../limits';
import { createWordSet, hasPhraseAt, indexPhrases, skipPhrase } from '../../phrases';
import { getWord, type Token } from '../../tokens';
import { DAY_PHRASES, readPeriod } from './read-period';
import { readServings } from './read-servings';
import type { MealsSpan } from './span.types';

const DEFAULT_MEAL_COUNT = 3;
const MAX_DESCRIPTION_LENGTH = 5;

const NOUNS_BY_MEAL_TYPE: readonly (readonly [MealType, ReadonlySet<string>])[] = [
  ['dinner', createWordSet('dinner dinners diners meal meals supper suppers recipe recipes mains')],
  ['lunch', createWordSet('lunch lunches')],
  ['breakfast', createWordSet('breakfast breakfasts brunch brunches')],
  ['dessert', createWordSet('desserts')],
];
const DIET_PATTERNS: readonly (readonly [Diet, RegExp])[] = [
  ['vegan', /\b(vegan|plant based)\b/],
  ['vegetarian', /\b(vegetarian|veggie|vego|veg|meat free|meatless|no meat|without meat)\b/],
  ['pescatarian', /\bpesc[ae]tarian\b/],
  ['gluten-free', /\b(gluten free|gf|co?eliac)\b/],
  ['dairy-free', /\b(dairy free|no dairy)\b/],
  ['no-pork', /\b(pork free|no pork|without pork)\b/],
];
const COUNTS_BY_PHRASES = [
  [indexPhrases('(a|one|the|this|next|) (whole|full|) (week|weeks) (worth|) of, (this|next) weeks, weekly'), 7],
  [indexPhrases('a few, some, several'), DEFAULT_MEAL_COUNT],
] as const;
const THIS_WEEK_PHRASES = indexPhrases('(this|next|all) week');
const NOUN_SUFFIX_PHRASES = indexPhrases('ideas, idea, recipes, meals, options, plan, suggestions, prep');
const OPEN_REQUEST_PHRASES = indexPhrases(
  '(something|anything|ideas|an idea|whats|what to make|what to cook) (nice|easy|quick|) for, what (should|can|shall) (we|i) (have|make|cook|eat) for',
);
const DESCRIPTION_WORDS =
  createWordSet(`cheap easy quick simple healthy light hearty nice tasty different family weeknight evening
  midweek packed work budget vegetarian veggie vegan pescatarian gluten dairy meat free gluten-free dairy-free meat-free more`);
/** With one of these the meals are a product, or the number belongs to something else. */
const PRODUCT_WORDS =
  createWordSet(`frozen ready microwave microwavable tv instant baby cat dog pet happy for of with to on in the
  my plus then also no make`);
/** After one of these the meal word is an occasion: "eggs for breakfast". */
const OCCASION_PREFIXES = createWordSet('for at after before with');

const COOK_VERBS = createWordSet('make cook plan');

export function findDiet(tokens: readonly Token[]): Diet | null {
  const text = tokens.map(({ word }) => word.replaceAll('-', ' ')).join(' ');
  return DIET_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

/** "Meat" and "dairy" describe meals only before "free", and are otherwise items. */
export function isMealDescription(word: string): boolean {
  return isDishTrait(word) || (DESCRIPTION_WORDS.has(word) && !['meat', 'dairy'].includes(word));
}

function findMealType(word: string): MealType | undefined {
  return NOUNS_BY_MEAL_TYPE.find(([, nouns]) => nouns.has(word))?.[0];
}

function readLeadingCount(tokens: readonly Token[], index: number): NumberMatch | null {
  const [phrases, value] = COUNTS_BY_PHRASES.find(([candidate]) => hasPhraseAt(tokens, index, candidate)) ?? [];
  if (phrases && value) return { value, end: skipPhrase(tokens, index, phrases) };
  if (hasPhraseAt(tokens, index, OPEN_REQUEST_PHRASES))
    return { value: 1, end: skipPhrase(tokens, index, OPEN_REQUEST_PHRASES) };
  const number = readNumber(tokens, index);
  return (
    number && {
      ...number,
      end: skipPhrase(tokens, getWord(tokens, number.end) === 'x' ? number.end + 1 : number.end, DAY_PHRASES),
    }
  );
}

/** An article or an open request ("something for") is no count. */
function isStatedCount(tokens: readonly Token[], index: number): boolean {
  return ['one', '1'].includes(getWord(tokens, index)) || (readLeadingCount(tokens, index)?.value ?? 0) > 1;
}

/** Returns the index of the meal noun after words that describe it, or null. Only a counted request may have any words. */
function findNounIndex(tokens: readonly Token[], start: number, isCounted: boolean): number | null {
  for (let index = start; index <= start + MAX_DESCRIPTION_LENGTH; index++) {
    const word = getWord(tokens, index);
    if (findMealType(word)) return index;
    const isConnector = [',', 'and'].includes(word) && DESCRIPTION_WORDS.has(getWord(tokens, index - 1));
    const isFreeWord =
      isCounted &&
      /^[a-z-]+[^s]$/.test(word) &&
      word !== 'and' &&
      !PRODUCT_WORDS.has(word) &&
      !readNumber(tokens, index);
    if (!DESCRIPTION_WORDS.has(word) && !isConnector && !isFreeWord) return null;
  }
  return null;
}

/** Reads "three vegetarian dinners", "a week of lunches" or "dinners for five nights". */
export function readMeals(tokens: readonly Token[], index: number): MealsSpan | null {
  const leadingCount = readLeadingCount(tokens, index);
  const descriptionStart = leadingCount?.end ?? index;
  const nounIndex = findNounIndex(tokens, descriptionStart, isStatedCount(tokens, index));
  const mealType = nounIndex === null ? undefined : findMealType(getWord(tokens, nounIndex));
  if (nounIndex === null || !mealType) return null;

  const nounEnd = skipPhrase(tokens, nounIndex + 1, NOUN_SUFFIX_PHRASES);
  const servings = readServings(tokens, nounEnd);
  const period = readPeriod(tokens, nounEnd + (servings?.tokens.length ?? 0));
  const isPlural = getWord(tokens, nounEnd - 1).endsWith('s');
  const isOccasion = !leadingCount && OCCASION_PREFIXES.has(getWord(tokens, index - 1));
  const isCooked = COOK_VERBS.has(getWord(tokens, index - 1)) && tokens[nounEnd]?.kind !== 'word';
  const isComplete =
    isPlural ||
    isCooked ||
    servings ||
    period ||
    (leadingCount?.value === 1 && !/^\p{L}{4}/u.test(getWord(tokens, nounEnd)));
  const pluralCount = hasPhraseAt(tokens, nounEnd, THIS_WEEK_PHRASES) ? 7 : DEFAULT_MEAL_COUNT;
  const count = leadingCount?.value ?? period?.value ?? (isPlural ? pluralCount : 1);
  if ((isOccasion && !period) || !isComplete || !Number.isInteger(count) || count < 1 || count > MAX_DISH_COUNT)
    return null;

  const description = tokens.slice(descriptionStart, nounIndex);
  const keywords = description
    .map(({ word }) => word)
    .filter(word => /^\p{L}/u.test(word) && word !== 'and' && (isDishTrait(word) || !DESCRIPTION_WORDS.has(word)));
  return {
    kind: 'meals',
    tokens: tokens.slice(index, period?.end ?? nounEnd),
    meals: {
      count,
      mealType,
      diet: findDiet(description),
      keywords,
      excludedFoods: [],
      servings: period ? (servings?.servings ?? null) : null,
    },
  };
}
