import { findDishMentions } from '../../../dishes/dish-library';
import type { HouseholdRecipe } from '../../../dishes/dish.types';
import type { Food } from '../../../foods/food.types';
import { findAllFoodMentions } from '../../../foods/lexicon';
import { getCanonicalWord, splitWords, tokenizeWords } from '../../../foods/text';
import { readAmount } from '../../amounts/read-amount';
import { getWord, type Token } from '../../tokens';
import { isPlural } from '../plurals';
import type { NameSpan } from './span.types';

export interface DishName {
  span: NameSpan;
  /** The words mean this dish even with no servings or verb of cooking. */
  isUnambiguous: boolean;
}

/** The longest food name and dish name that start at each token index. */
export interface NameIndex {
  foods: ReadonlyMap<number, NameSpan>;
  dishes: ReadonlyMap<number, DishName>;
}

/** The canonical words of each household recipe's name, keyed by the first one. */
export type RecipeNameIndex = ReadonlyMap<string, readonly string[][]>;

interface WordRange {
  start: number;
  end: number;
}

export function indexRecipeNames(recipes: readonly HouseholdRecipe[]): RecipeNameIndex {
  const recipeNames = new Map<string, string[][]>();
  for (const words of recipes.map(({ name }) => tokenizeWords(name))) {
    const [firstWord = ''] = words;
    recipeNames.set(firstWord, [...(recipeNames.get(firstWord) ?? []), words]);
  }
  return recipeNames;
}

export function isAbbreviationPeriod(tokens: readonly Token[], index: number): boolean {
  return getWord(tokens, index) === '.' && /^(dr|mr|mrs|st|a)$/.test(getWord(tokens, index - 1));
}

/** Punctuation keeps its own text, so that no name spans it. Marks within a name ("Dr.", "7-up", "2%", "'n") give no word. */
function listLookupWords(token: Token, index: number, tokens: readonly Token[]): string[] {
  if (/^[a-z]+$/.test(token.word)) return [getCanonicalWord(token.word)];
  if (token.kind !== 'symbol' || token.text === '&') return tokenizeWords(token.text);

  const isElision = "'’‘".includes(token.text) && getWord(tokens, index + 1) === 'n';
  const isAttachedMark = token.isAttached && "-'’®™%".includes(token.text);
  return isAbbreviationPeriod(tokens, index) || isElision || isAttachedMark ? [] : [token.text];
}

/** Tells whether a name of `food` starts with `word`, give or take an apostrophe: "lambs" for lamb's lettuce. */
function startsName(word: string, { name, synonyms }: Food): boolean {
  return [name, ...synonyms].some(text => splitWords(text)[0]?.startsWith(word));
}

function findRecipeMentions(words: readonly string[], recipeNames: RecipeNameIndex): WordRange[] {
  return words.flatMap((word, start) =>
    (recipeNames.get(word) ?? [])
      .filter(nameWords => nameWords.every((nameWord, offset) => nameWord === words[start + offset]))
      .map(nameWords => ({ start, end: start + nameWords.length })),
  );
}

export function findNames(tokens: readonly Token[], recipeNames: RecipeNameIndex): NameIndex {
  const wordsWithIndex = tokens.flatMap((token, tokenIndex) =>
    listLookupWords(token, tokenIndex, tokens).map(word => ({ word, tokenIndex })),
  );
  const words = wordsWithIndex.map(({ word }) => word);
  const foods = new Map<number, NameSpan>();
  const dishes = new Map<number, DishName>();

  /** Returns null for a range that starts or ends inside a hyphenated token. */
  function createSpan({ start, end }: WordRange): { index: number; span: NameSpan } | null {
    const [before, first, last, after] = [start - 1, start, end - 1, end].map(
      index => wordsWithIndex[index]?.tokenIndex,
    );
    if (first === undefined || last === undefined || before === first || after === last) return null;
    return {
      index: first,
      span: { kind: 'name', tokens: tokens.slice(first, last + 1), food: null, isBrand: false, isDish: false },
    };
  }

  for (const { food, isBrand, ...range } of findAllFoodMentions(words)) {
    const match = createSpan(range);
    if (!match) continue;
    const { index, span } = match;
    // A modifier is singular, so "eggs noodles" is two foods and not egg noodles.
    const hasPluralModifier =
      !isBrand &&
      foods.get(index)?.tokens.length === 1 &&
      isPlural(tokens[index]) &&
      !startsName(getWord(tokens, index), food);
    // The lexicon ignores "%", so it finds 2% milk in "2 milk".
    const isCounted = tokens[index]?.kind === 'number' && !isBrand && readAmount(tokens, index) !== null;
    if (!hasPluralModifier && !isCounted) foods.set(index, { ...span, food, isBrand });
  }
  const dishMentions = [
    ...findDishMentions(words).map(({ dish, isBaseName, ...range }) => ({
      range,
      isUnambiguous: !isBaseName && dish.bareNameReading === 'dish',
    })),
    ...findRecipeMentions(words, recipeNames).map(range => ({ range, isUnambiguous: true })),
  ];
  for (const { range, isUnambiguous } of dishMentions) {
    const match = createSpan(range);
    if (match && match.span.tokens.length >= (dishes.get(match.index)?.span.tokens.length ?? 0)) {
      dishes.set(match.index, { span: { ...match.span, isDish: true }, isUnambiguous });
    }
  }
  return { foods, dishes };
}
