import type { RecipeDto } from '../../services/generated';
import { splitWords } from '../foodLookup';

/** Returns the recipes whose name or ingredients hold every word of `query`, those that match by name first. */
export function searchRecipes(recipes: RecipeDto[], query: string): RecipeDto[] {
  const queryWords = splitWords(query);
  if (queryWords.length === 0) return recipes;
  const isMatch = (text: string) => {
    const searchableText = splitWords(text).join(' ');
    return queryWords.every(word => searchableText.includes(word));
  };
  const nameMatches = recipes.filter(recipe => isMatch(recipe.name));
  const allMatches = recipes.filter(recipe =>
    isMatch([recipe, ...recipe.ingredients].map(({ name }) => name).join(' ')),
  );
  return [...new Set([...nameMatches, ...allMatches])];
}
