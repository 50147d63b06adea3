import { LRUCache } from 'lru-cache';
import { findFoodMentions, getFood, isKindOf } from '../foods/lexicon';
import { correctSpelling } from '../foods/spelling';
import { tokenizeWords } from '../foods/text';
import { DIETS } from './avoidance.types';
import type { ConflictKind, Contents, FoodProperty } from './avoidance.types';
import { PROPERTIES_BY_DIET, PROPERTIES_BY_TERM } from './property-terms';

/** What one allergy, diet or dislike excludes. */
interface Exclusions {
  properties: FoodProperty[];
  foodIds: string[];
  /** Canonical phrases that name nothing in the lexicon. */
  phrases: string[];
}

const LIST_SEPARATOR = /[,;/\n]|\s(?:and|or|&)\s/i;

const FILLER_WORDS = new Set(
  tokenizeWords(`a all allergic allergies an any anything containing disease dislikes doesnt dont especially foods free hates
  intolerance intolerant kinds like mild most no of products protein severe the things to too types very with`),
);

/** Words that stand for several foods which have no common parent. */
const FOOD_IDS_BY_GROUP = new Map(
  Object.entries({
    spicy: ['chillies'],
    'red meat': ['beef', 'lamb', 'pork', 'venison', 'veal', 'goat'],
    nightshade: ['tomatoes', 'potatoes', 'aubergines', 'peppers', 'chillies'],
    allium: ['onions', 'garlic', 'leeks', 'spring-onions', 'shallots', 'chives'],
    legume: ['pulses', 'peas', 'green-beans', 'peanuts'],
    pepper: ['peppers'],
    caffeine: ['coffee', 'tea', 'cola', 'energy-drinks'],
  }),
);

function parsePhrase(kind: ConflictKind, words: string[]): Exclusions {
  const phrase = words.join(' ');
  const foodIds =
    FOOD_IDS_BY_GROUP.get(phrase) ??
    findFoodMentions(words)
      .slice(-1)
      .map(({ food }) => food.id);
  const termProperties = PROPERTIES_BY_TERM.get(phrase === 'lactose' ? 'milk' : phrase) ?? [];
  // A dislike of eggs is of the food itself, not of every cake that holds some.
  const isFoodDislike = kind === 'dislike' && (phrase === 'egg' || phrase === 'milk' || phrase === 'celery');
  if (termProperties.length > 0 && !isFoodDislike) return { properties: [...termProperties], foodIds: [], phrases: [] };
  return { properties: [], foodIds, phrases: foodIds.length === 0 && phrase ? [phrase] : [] };
}

function parseRestriction(kind: ConflictKind, value: string): Exclusions {
  const diet = DIETS.find(name => name === value);
  if (diet) return { properties: [...PROPERTIES_BY_DIET[diet]], foodIds: [], phrases: [] };
  const parts = correctSpelling(value)
    .split(LIST_SEPARATOR)
    .map(part =>
      parsePhrase(
        kind,
        tokenizeWords(part).filter(word => !FILLER_WORDS.has(word)),
      ),
    );
  return {
    properties: parts.flatMap(part => part.properties),
    foodIds: parts.flatMap(part => part.foodIds),
    phrases: parts.flatMap(part => part.phrases),
  };
}

const exclusionsCache = new LRUCache<string, Exclusions>({ max: 5000 });

function getExclusions(kind: ConflictKind, value: string): Exclusions {
  const key = `${kind}:${value}`;
  const exclusions = exclusionsCache.get(key) ?? parseRestriction(kind, value);
  exclusionsCache.set(key, exclusions);
  return exclusions;
}

function hasFood(contents: Contents, kind: ConflictKind, excludedId: string): boolean {
  // Unspecified "nuts" can be the cashews that someone is allergic to.
  const includesGeneralFood = kind === 'allergy' && getFood(excludedId).allergens.length > 0;
  return [...contents.foodIds].some(
    id => isKindOf(id, excludedId) || (includesGeneralFood && isKindOf(excludedId, id)),
  );
}

/** Returns true when `contents` holds something that the allergy, diet or dislike `value` excludes. */
export function violatesRestriction(contents: Contents, kind: ConflictKind, value: string): boolean {
  if (kind === 'dislike' && !contents.isEdible) return false;
  const { properties, foodIds, phrases } = getExclusions(kind, value);
  return (
    properties.some(property => contents.properties.has(property)) ||
    foodIds.some(foodId => hasFood(contents, kind, foodId)) ||
    phrases.some(phrase => ` ${contents.words.join(' ')} `.includes(` ${phrase} `))
  );
}
