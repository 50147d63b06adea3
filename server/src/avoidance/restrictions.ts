import { LRUCache } from 'lru-cache';
import { findFoodMentions, getFood, isKindOf } from '../foods/lexicon';
import { correctSpelling } from '../foods/spelling';
import { tokenizeWords } from '../foods/text';
import { DIETS } from './avoidance.types';
import type { ConflictKind, Contents, FoodProperty } from './avoidance.types';
import { EXCLUDED_PROPERTIES_BY_DIET, PROPERTIES_BY_TERM } from './property-terms';

/** One thing that a restriction excludes. `phrase` is for words that name no single food of the lexicon. */
type Exclusion = { property: FoodProperty } | { foodId: string } | { phrase: string };

const LIST_SEPARATOR = /[,;/()\n]|\s(?:and|or|&)\s/i;

const FILLER_WORDS = new Set(
  tokenizeWords(`a all allergic allergies an any anything containing disease dislikes doesnt dont especially foods free
  hates intolerance intolerant kinds like most no products protein severe the things to too types very with`),
);

/** Words that stand for several foods which have no common parent. */
const FOOD_IDS_BY_GROUP = new Map(
  Object.entries({
    spicy: ['chillies'],
    'red meat': ['beef', 'lamb', 'pork', 'venison', 'veal', 'goat'],
    nightshade: ['tomatoes', 'potatoes', 'aubergines', 'peppers', 'chillies'],
    allium: ['onions', 'garlic', 'leeks', 'spring-onions', 'shallots', 'chives'],
    onion: ['onions', 'spring-onions', 'shallots'],
    legume: ['pulses', 'peas', 'green-beans', 'broad-beans', 'peanuts'],
    bean: ['beans', 'green-beans', 'broad-beans'],
    pepper: ['peppers', 'black-pepper'],
    corn: ['maize'],
    caffeine: ['coffee', 'tea', 'cola', 'energy-drinks'],
  }),
);

/** A dislike of one of these is of the food itself, not of every cake or sauce that holds some. */
const DISLIKED_AS_FOOD = new Set(['egg', 'milk', 'celery', 'mustard', 'soy', 'soya']);

function parseName(kind: ConflictKind, name: string): Exclusion[] | undefined {
  const properties = kind === 'dislike' && DISLIKED_AS_FOOD.has(name) ? undefined : PROPERTIES_BY_TERM.get(name);
  return properties?.map(property => ({ property })) ?? FOOD_IDS_BY_GROUP.get(name)?.map(foodId => ({ foodId }));
}

function parseListEntry(kind: ConflictKind, entry: string): Exclusion[] {
  const words = tokenizeWords(entry).filter(word => !FILLER_WORDS.has(word));
  const phrase = words.join(' ');
  const mentions = findFoodMentions(words);
  const exclusions = parseName(kind, phrase);
  if (exclusions) return exclusions;
  // An allergy covers each food that it names, but a dislike of "mint ice cream" is not of mint.
  if (mentions.length === 0 || (kind === 'dislike' && mentions.length > 1)) return phrase ? [{ phrase }] : [];
  return mentions.flatMap(
    ({ food, start, end }) => parseName(kind, words.slice(start, end).join(' ')) ?? { foodId: food.id },
  );
}

function parseRestriction(kind: ConflictKind, value: string): Exclusion[] {
  const diet = DIETS.find(name => name === value);
  if (diet) return EXCLUDED_PROPERTIES_BY_DIET[diet].map(property => ({ property }));
  return correctSpelling(value)
    .split(LIST_SEPARATOR)
    .flatMap(entry => parseListEntry(kind, entry));
}

const exclusionsCache = new LRUCache<string, Exclusion[]>({ max: 5000 });

function getExclusions(kind: ConflictKind, value: string): Exclusion[] {
  const key = `${kind}:${value}`;
  const cachedExclusions = exclusionsCache.get(key);
  if (cachedExclusions) return cachedExclusions;
  const exclusions = parseRestriction(kind, value);
  exclusionsCache.set(key, exclusions);
  return exclusions;
}

function hasFood(contents: Contents, kind: ConflictKind, excludedId: string): boolean {
  // Unspecified "nuts" can be the cashews that someone is allergic to.
  const includesAncestors = kind === 'allergy' && getFood(excludedId).allergens.length > 0;
  return [...contents.foodIds].some(id => isKindOf(id, excludedId) || (includesAncestors && isKindOf(excludedId, id)));
}

/** Returns true when `contents` holds something that the allergy, diet or dislike `value` excludes. */
export function violatesRestriction(contents: Contents, kind: ConflictKind, value: string): boolean {
  if (kind !== 'allergy' && !contents.isEdible) return false;
  return getExclusions(kind, value).some(exclusion => {
    if ('property' in exclusion) return contents.properties.has(exclusion.property);
    if ('foodId' in exclusion) return hasFood(contents, kind, exclusion.foodId);
    return ` ${contents.words.join(' ')} `.includes(` ${exclusion.phrase} `);
  });
}
