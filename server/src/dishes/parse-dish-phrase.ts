import { findFoodMentions, isEdible } from '../foods/lexicon';
import { getCanonicalWord, splitWords } from '../foods/text';
import { parseChangeRequest } from '../recipe-changes/parse-change-request';
import { extractRestrictions } from '../recipe-changes/parse-restrictions';
import type { RecipeChange } from '../recipe-changes/recipe-change.types';
import { findDishMentions, isCookingMethod, type DishMention } from './dish-library';

/** "Spicy lamb and spinach curry without onions", taken apart. */
export interface DishPhrase {
  /** The dish that the phrase varies, or null when it names only foods ("honey garlic salmon"). */
  head: DishMention | null;
  headText: string;
  /** Other dishes that describe the head: "alfredo" in "alfredo pasta bake". */
  modifierDishes: DishMention[];
  foodsBeforeHead: string[];
  foodsAfterHead: string[];
  changes: RecipeChange[];
  /** The phrase has words, or a dangling conjunction, that describe no dish. */
  hasUnknownWords: boolean;
  /** An unknown word follows the head, so the head is only part of another name: "pasta e lenticchie". */
  hasUnknownHead: boolean;
  isHomemade: boolean;
  /** The words that affect the dish, as typed. */
  displayWords: string[];
}

const NEUTRAL_WORDS = new Set(
  `a an the some my our your quick easy simple basic classic traditional authentic homemade home made nice good great best
  big hearty healthy tasty delicious lovely proper weeknight family old fashioned slow cooker cooked crockpot crock one pot
  pan skillet instant air fryer style recipe batch of from scratch fluffy crispy moist chewy juicy ultimate perfect tonight today tomorrow again`.split(
    /\s+/,
  ),
);

const FOODS_BY_ADJECTIVE = new Map([
  ['cheesy', ['cheddar cheese']],
  ['creamy', ['double cream']],
  ['garlicky', ['garlic']],
  ['lemony', ['lemon']],
  ['buffalo', ['hot sauce']],
  ['barbecue', ['barbecue sauce']],
  ['cajun', ['cajun seasoning']],
  ['curried', ['curry powder']],
  ['caesar', ['caesar dressing', 'parmesan']],
  ['taco', ['taco seasoning']],
  ['mexican', ['taco seasoning']],
  ['moroccan', ['ground cumin', 'ground cinnamon']],
  ['herb', ['parsley']],
  ['herby', ['parsley']],
  ['cheese', ['cheddar cheese']],
  ['chocolate', ['dark chocolate']],
  ['berry', ['blueberries', 'raspberries']],
  ['seafood', ['prawns', 'white fish']],
  ['vegetable', ['red peppers', 'courgettes', 'carrots']],
  ['veg', ['red peppers', 'courgettes', 'carrots']],
]);

const CHANGES_BY_ADJECTIVE = new Map<string, RecipeChange>([
  ['spicy', { type: 'heat', direction: 'spicier' }],
  ['mild', { type: 'heat', direction: 'milder' }],
]);

const SUFFIX_WORDS = new Set(['with', 'without', 'no', 'minus', 'but', 'hold']);

interface Modifiers {
  foods: string[];
  changes: RecipeChange[];
  ignoredWords: string[];
}

function parseModifiers(modifierWords: readonly string[]): Modifiers {
  const { restrictions, remainingText } = extractRestrictions(modifierWords.join(' '));
  const words = splitWords(remainingText);
  const mentions = findFoodMentions(words.map(getCanonicalWord)).filter(
    ({ food, isBrand }) => isEdible(food) && !isBrand,
  );
  const modifiers: Modifiers = {
    foods: [],
    changes: restrictions.map(restriction => ({ type: 'restrict', restriction })),
    ignoredWords: [],
  };
  for (let index = 0; index < words.length; index++) {
    const word = words[index] ?? '';
    const mention = mentions.find(({ start }) => start === index);
    const text = words.slice(index, mention?.end ?? index + 1).join(' ');
    const adjectiveFoods = FOODS_BY_ADJECTIVE.get(getCanonicalWord(text));
    const change = CHANGES_BY_ADJECTIVE.get(text);
    if (adjectiveFoods) modifiers.foods.push(...adjectiveFoods);
    else if (change) modifiers.changes.push(change);
    else if (mention) modifiers.foods.push(getFoodName(text, mention.food.name));
    else if (word !== 'and') modifiers.ignoredWords.push(word);
    if (mention) index = mention.end - 1;
  }
  return modifiers;
}

/** A modifier is singular ("leek soup"); the ingredient takes the lexicon's number ("leeks") but not its synonym. */
function getFoodName(text: string, lexiconName: string): string {
  const toKey = (name: string) => splitWords(name).map(getCanonicalWord).join(' ');
  return toKey(text) === toKey(lexiconName) ? lexiconName : text;
}

/** Returns the index at which "with …" or "without …" starts, unless that word is part of a dish's name. */
function findSuffixIndex(words: readonly string[], mentions: readonly DishMention[]): number {
  const index = words.findIndex(
    (word, wordIndex) =>
      wordIndex > 0 &&
      SUFFIX_WORDS.has(word) &&
      !mentions.some(({ start, end }) => start <= wordIndex && wordIndex < end),
  );
  return index === -1 ? words.length : index;
}

function parseSuffix(words: readonly string[]): RecipeChange[] | null {
  if (words.length === 0) return [];
  return parseChangeRequest(words.join(' ').replace(/(?<=\w) (?<!(?:and|but|with) )(?=without |no |with )/g, ', '));
}

/** `findMentions` lets the caller search other dishes than the library's. */
export function parseDishPhrase(text: string, findMentions = findDishMentions): DishPhrase {
  const words = splitWords(text);
  const allMentions = findMentions(words.map(getCanonicalWord));
  const suffixIndex = findSuffixIndex(words, allMentions);
  const mentions = allMentions.filter(({ end }) => end <= suffixIndex);
  const head = mentions.findLast(mention => !isCookingMethod(mention)) ?? mentions.at(-1) ?? null;
  const wordsBefore = words.slice(0, head?.start ?? suffixIndex);
  const wordsAfter = words.slice(head?.end ?? suffixIndex, suffixIndex);
  const headWords = words.slice(wordsBefore.length, head?.end ?? suffixIndex);
  const [before, after] = [parseModifiers(wordsBefore), parseModifiers(wordsAfter)];
  const suffixChanges = parseSuffix(words.slice(suffixIndex));
  const nonFoodWords = [...before.ignoredWords, ...after.ignoredWords];
  const modifierDishes = mentions.filter(
    mention => mention !== head && words.slice(mention.start, mention.end).some(word => nonFoodWords.includes(word)),
  );
  const modifierDishWords = modifierDishes.flatMap(({ start, end }) => words.slice(start, end));
  const ignoredWords = nonFoodWords.filter(word => !modifierDishWords.includes(word));
  const isSeparateItem = wordsBefore.at(-1) === 'and' || wordsAfter[0] === 'and';
  const keepEffective = (modifierWords: string[]) =>
    modifierWords.filter(
      (word, index) => !ignoredWords.includes(word) || (word === 'of' && modifierWords[index - 1] === 'cream'),
    );
  return {
    head,
    headText: headWords.join(' '),
    modifierDishes: modifierDishes.filter(mention => !isCookingMethod(mention)),
    foodsBeforeHead: before.foods,
    foodsAfterHead: after.foods,
    changes: [...before.changes, ...after.changes, ...(suffixChanges ?? [])],
    hasUnknownWords: isSeparateItem || !suffixChanges || ignoredWords.some(word => !NEUTRAL_WORDS.has(word)),
    hasUnknownHead: after.ignoredWords.some(word => !NEUTRAL_WORDS.has(word) && !modifierDishWords.includes(word)),
    isHomemade: /\b(home ?made|from scratch)\b/.test(words.join(' ')),
    displayWords: [
      ...keepEffective(wordsBefore),
      ...headWords,
      ...keepEffective(wordsAfter),
      ...(suffixChanges ? words.slice(suffixIndex) : []),
    ],
  };
}
