import type { Food, FoodMention } from '../foods/food.types';
import { findAllFoodMentions, findFoodMentions, findHeadMention, getFood, isEdible, isKindOf } from '../foods/lexicon';
import { replaceEmoji } from '../foods/replace-emoji';
import { correctSpelling } from '../foods/spelling';
import { tokenizeWords } from '../foods/text';
import type { Contents, FoodProperty } from './avoidance.types';
import { findClaims } from './claims';
import type { Claim, ClaimedText } from './claims';
import { findDishFoods } from './dish-foods';
import { getFoodProperties, getMentionProperties } from './food-properties';
import { findHintedFoods } from './hinted-foods';
import { removeUnrequestedFoods } from './note-requests';
import { getStemProperties, NUT_ALLERGENS } from './property-terms';

/** A claim does not reach across these words: the bacon in "vegan burger with bacon" is meat. */
const CLAUSE_SEPARATORS = new Set(['and', 'with', 'plus', 'or', 'otherwise', 'else']);

/** In the name of a cosmetic or a cleaner these foods describe a texture. */
const TEXTURE_FOOD_IDS = new Set(['cream', 'butter', 'mousse']);

const NUT_FOOD_IDS = ['nuts', 'peanut-butter', 'nut-butter'];

function isConsumable(food: Food): boolean {
  return isEdible(food) || isKindOf(food.id, 'vitamins');
}

/** A texture is a food unless the name also holds a non-food: "Nivea soft cream". */
function namesConsumable(headFood: Food | undefined, mentions: readonly FoodMention[]): boolean {
  if (!headFood) return true;
  return TEXTURE_FOOD_IDS.has(headFood.id) ? mentions.every(({ food }) => isConsumable(food)) : isConsumable(headFood);
}

export function mergeContents(parts: readonly Contents[]): Contents {
  return {
    properties: new Set(parts.flatMap(part => [...part.properties])),
    foodIds: new Set(parts.flatMap(part => [...part.foodIds])),
    words: parts.flatMap(part => [...part.words, '']),
    isEdible: parts.some(part => part.isEdible),
  };
}

function listUnmentionedWords(words: readonly string[], mentions: readonly FoodMention[]): string[] {
  const result = [...words];
  mentions.forEach(({ start, end }) => result.fill('', start, end));
  return result;
}

/** Returns the foods whose names lost an overlap and left a word unexplained: Caesar salad in "Caesar salad dressing". */
function findDisplacedFoods(words: readonly string[], unmentionedWords: readonly string[]): Food[] {
  return findAllFoodMentions(words)
    .filter(({ start, end }) => unmentionedWords.slice(start, end).some(Boolean))
    .map(({ food }) => food);
}

/** No claim overrides a nut that is named outright, since "nut free muesli, cashews" may be two things. */
function getNamedNutProperties(food: Food): FoodProperty[] {
  const isNut = NUT_FOOD_IDS.some(id => isKindOf(food.id, id));
  return isNut ? food.allergens.filter(allergen => NUT_ALLERGENS.includes(allergen)) : [];
}

function isIngredientAbsent(ingredientId: string, claims: readonly Claim[]): boolean {
  const properties = getFoodProperties(getFood(ingredientId));
  return claims.some(
    ({ absentFoodId, absentProperties }) =>
      (absentFoodId && isKindOf(ingredientId, absentFoodId)) ||
      properties.some(property => absentProperties.includes(property)),
  );
}

/** Returns the contents of a name that describes one thing. `classifiedFood` is what it is otherwise known to be. */
export function getNameContents({ words, claims }: ClaimedText, classifiedFood: Food | null): Contents {
  const allMentions = findFoodMentions(words);
  const isEdibleName = namesConsumable(classifiedFood ?? findHeadMention(words)?.food, allMentions);
  const mentions = allMentions.filter(({ food }) => isEdibleName || !TEXTURE_FOOD_IDS.has(food.id));
  const namedFoods = mentions.map(({ food }) => food);
  const unmentionedWords = listUnmentionedWords(words, allMentions);
  const impliedFoods = [
    classifiedFood ?? [],
    findDisplacedFoods(words, unmentionedWords),
    findDishFoods(words),
    findHintedFoods(words, allMentions),
  ].flat();
  const unnamedFoods = impliedFoods.filter(food => !namedFoods.includes(food));
  const foods = [...namedFoods, ...unnamedFoods];

  const absentProperties = new Set(claims.flatMap(claim => claim.absentProperties));
  const impliedProperties = [
    ...mentions.flatMap((mention, index) => getMentionProperties(mention, mentions[index - 1])),
    ...unnamedFoods.flatMap(getFoodProperties),
    ...unmentionedWords.filter(Boolean).flatMap(getStemProperties),
  ];
  const ingredientIds = [...new Set(foods.flatMap(food => food.ingredientIds))];
  return {
    properties: new Set([
      ...impliedProperties.filter(property => !absentProperties.has(property)),
      ...namedFoods.flatMap(getNamedNutProperties),
    ]),
    foodIds: new Set([...foods.map(food => food.id), ...ingredientIds.filter(id => !isIngredientAbsent(id, claims))]),
    words,
    isEdible: isEdibleName,
  };
}

export function getFoodContents(food: Food): Contents {
  return {
    properties: new Set(getFoodProperties(food)),
    foodIds: new Set([food.id, ...food.ingredientIds]),
    words: tokenizeWords(food.name),
    isEdible: isConsumable(food),
  };
}

function splitClauses({ words, claims }: ClaimedText): ClaimedText[] {
  const separatorIndexes = listUnmentionedWords(words, findFoodMentions(words)).flatMap((word, index) =>
    CLAUSE_SEPARATORS.has(word) ? [index] : [],
  );
  return [0, ...separatorIndexes].map((start, index) => {
    const end = separatorIndexes[index] ?? words.length;
    return {
      words: words.slice(start, end),
      claims: claims.filter(claim => claim.start >= start && claim.start < end),
    };
  });
}

/** Returns what the text of an item or an ingredient contains, allowing for typing errors and free-from claims. */
export function getTextContents(text: string): Contents {
  const clauses = splitClauses(findClaims(correctSpelling(replaceEmoji(text))));
  const parts = clauses.map(clause => getNameContents(clause, null));
  // "Dog food with chicken" is one product, whereas "dog food and chicken" can be two.
  const hasEdibleProduct = parts.some((part, index) => part.isEdible && clauses[index]?.words[0] !== 'with');
  return { ...mergeContents(parts), isEdible: hasEdibleProduct };
}

/** Returns what `note` asks for. The claims of the item's `text` apply: "cheddar" on "vegan cheese" has no milk. */
export function getNoteContents(note: string, text: string): Contents {
  const textClaims = findClaims(text).claims;
  const clauses = splitClauses(findClaims(removeUnrequestedFoods(correctSpelling(replaceEmoji(note)))));
  return mergeContents(
    clauses.map(({ words, claims }, index) =>
      getNameContents({ words, claims: index === 0 ? [...claims, ...textClaims] : claims }, null),
    ),
  );
}

/** A note only adds to what `text` contains: products are matched by `text`, so "no nuts" cannot clear a conflict. */
export function getItemContents(text: string, note: string | null): Contents {
  const textContents = getTextContents(text);
  if (!note) return textContents;
  return { ...mergeContents([textContents, getNoteContents(note, text)]), isEdible: textContents.isEdible };
}
