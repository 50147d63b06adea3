import type { FoodIndexEntryDto, PastItemDto } from '../services/generated';
import { splitWords } from './foodLookup';

const MAX_SUGGESTION_COUNT = 6;
const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 40;
/** Everything before the name that is being typed: earlier items, then an amount such as "2" or "500 g of". */
const PREFIX_PATTERN =
  /^(?:[\s\S]*(?:[,\n]| and ))?\s*(?:\d[\d.,/]*\s*(?:(?:x|k?g|m?l|litres?|packs?|tins?|cans?)\s+)?(?:of\s+)?)?/i;

export interface Suggestion {
  name: string;
  illustration: string | null;
  /** The field's text with the name that is being typed completed. */
  completedText: string;
}

interface Candidate {
  name: string;
  illustration: string | null;
  searchText: string;
}

function toSearchText(name: string): string {
  return ` ${splitWords(name).join(' ')}`;
}

/** Returns the candidates in their order of preference: past items, food names, then regional names. */
export function createSuggestionCandidates(pastItems: PastItemDto[], foods: FoodIndexEntryDto[]): Candidate[] {
  const otherNames = foods.flatMap(({ synonyms, brands, illustration }) =>
    [...synonyms, ...brands].map(name => ({ name, illustration })),
  );
  return [...pastItems, ...foods, ...otherNames].map(({ name, illustration }) => ({
    name,
    illustration,
    searchText: toSearchText(name),
  }));
}

/** Returns the candidates that have a word starting with the name that `text` ends in. */
export function findSuggestions(candidates: Candidate[], text: string): Suggestion[] {
  const prefix = PREFIX_PATTERN.exec(text)?.[0] ?? '';
  const query = text.slice(prefix.length);
  const searchText = toSearchText(query);
  if (searchText.trim().length < MIN_QUERY_LENGTH || query.length > MAX_QUERY_LENGTH) return [];
  const suggestionByName = new Map<string, Suggestion>();
  for (const { name, illustration, searchText: candidateText } of candidates) {
    if (suggestionByName.size === MAX_SUGGESTION_COUNT) break;
    if (candidateText.includes(searchText) && !suggestionByName.has(candidateText)) {
      suggestionByName.set(candidateText, { name, illustration, completedText: prefix + name });
    }
  }
  return [...suggestionByName.values()];
}
