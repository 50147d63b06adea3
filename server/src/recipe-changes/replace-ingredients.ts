import pluralize from 'pluralize';
import { findFoodMentions, identifyFood } from '../foods/lexicon';
import { tokenizeWords } from '../foods/text';
import type { RecipeContent, RecipeIngredient } from './recipe-content.types';
import { isTitleCase } from './recipe-names';
import { capitalize, rewriteStep, rewriteTitle } from './rewrite-text';
import { findTitleMentions, type TextMention } from './text-mentions';

/** Maps an ingredient to those that take its place. An empty list removes it. */
export type Replacements = ReadonlyMap<RecipeIngredient, readonly RecipeIngredient[]>;

/** Notes that describe a cut of meat or name another food do not apply to a replacement. */
export function getReplacementNote(note: string | null): string | null {
  if (note === null || /\b(bone|skin|lean|fat|devein|shell|beaten|yolk|separated)/i.test(note)) return null;
  return findFoodMentions(tokenizeWords(note)).length > 0 ? null : note;
}

/** Sums the replacements that became the same food, as when both the cod and the prawns become tofu. */
function mergeReplacements(
  ingredients: RecipeIngredient[],
  originals: readonly RecipeIngredient[],
): RecipeIngredient[] {
  const merged: RecipeIngredient[] = [];
  for (const ingredient of ingredients) {
    const index = merged.findIndex(
      other => other.name === ingredient.name && other.unit === ingredient.unit && !originals.includes(other),
    );
    const other = merged[index];
    if (!other?.quantity || !ingredient.quantity || originals.includes(ingredient)) merged.push(ingredient);
    else merged[index] = { ...other, quantity: other.quantity + ingredient.quantity };
  }
  return merged;
}

function getStepNames({ ingredient, text }: TextMention, replacements: Replacements): string[] {
  return (ingredient && replacements.get(ingredient)?.map(({ name }) => name)) ?? [text];
}

function getTitleNames(mention: TextMention, replacements: Replacements, title: string): string[] {
  const isModifier = /^ (?!with|in|on)\w/i.test(title.slice(mention.endOffset));
  return getStepNames(mention, replacements).map(name => {
    // A free-from variant is the same food, so the title still describes it.
    const isSameFood = identifyFood(name)?.id === identifyFood(mention.ingredient?.name ?? '')?.id;
    if (name === mention.text || isSameFood) return mention.text;
    const titleName = isModifier ? pluralize.singular(name) : name;
    return isTitleCase(title) ? titleName.split(' ').map(capitalize).join(' ') : titleName;
  });
}

/**
 * Applies `replacements` to the ingredients, the steps and the name. A key that is not one of the recipe's
 * ingredients is replaced in the steps only.
 */
export function replaceIngredients(recipe: RecipeContent, replacements: Replacements): RecipeContent {
  const { name, ingredients, steps } = recipe;
  const knownIngredients = [...new Set([...ingredients, ...replacements.keys()])];
  return {
    ...recipe,
    name: rewriteTitle(name, findTitleMentions(name, ingredients), mention =>
      getTitleNames(mention, replacements, name),
    ),
    ingredients: mergeReplacements(
      ingredients.flatMap(ingredient => replacements.get(ingredient) ?? ingredient),
      ingredients,
    ),
    steps: steps
      .map(step => rewriteStep(step, knownIngredients, mention => getStepNames(mention, replacements)))
      .filter(Boolean),
  };
}
