import pluralize from 'pluralize';
import { readNumber } from '../parsing/amounts/numbers';
import { MAX_SERVINGS } from '../parsing/limits';
import { multiplyQuantity } from '../parsing/multiply-quantity';
import { tokenize } from '../parsing/tokens';
import type { RecipeContent, RecipeIngredient } from './recipe-content.types';
import { splitClauses } from './split-clauses';
import { scaleStepAmounts } from './step-amounts';

const WHOLE_RECIPE = String.raw`(?:it|this|everything|(?:the|this|a) (?:recipe|batch|amounts|quantities)|batch|recipe)`;
const FACTOR_CLAUSE = new RegExp(String.raw`^(?:make (?:it |a )?)?(double|triple|halve|half)(?: ${WHOLE_RECIPE})?$`);
const FACTORS: Partial<Record<string, number>> = { double: 2, triple: 3, halve: 0.5, half: 0.5 };

const SERVINGS_PHRASE = new RegExp(
  String.raw`(?:^(?:make|scale|change|adjust)(?: ${WHOLE_RECIPE})?(?: up| down| enough)? |^enough |,? (?:and )?|^)` +
    String.raw`(?:for|(?:to )?(?:serves?|feeds?)|to(?= \w+ (?:servings|portions))) (\w+)(?: (?:people|persons?|guests|adults|servings?|portions?|of us))?$`,
);
/** In "swap the 3 eggs for 2", the number is an amount. */
const SWAP_CLAUSE = /^(?:swap|switch|replace|substitute|sub)\b.* for \w+$/;

interface ServingsMatch {
  servings: number;
  remainingText: string;
}

function matchServings(clause: string, currentServings: number): ServingsMatch | null {
  const factor = FACTORS[FACTOR_CLAUSE.exec(clause)?.[1] ?? ''];
  if (factor) return { servings: Math.ceil(currentServings * factor), remainingText: '' };
  const phrase = SWAP_CLAUSE.test(clause) ? null : SERVINGS_PHRASE.exec(clause);
  const servings = phrase && readNumber(tokenize(phrase[1] ?? ''), 0)?.value;
  return servings ? { servings, remainingText: clause.slice(0, phrase.index) } : null;
}

/** Separates "for 6 people" or "double it" from the rest of `request`. Returns null when the servings are out of range. */
export function extractServings(request: string, currentServings: number): ServingsMatch | null {
  const matches = splitClauses(request).map(clause => ({ clause, match: matchServings(clause, currentServings) }));
  const servings = matches.findLast(({ match }) => match)?.match?.servings ?? currentServings;
  if (!Number.isInteger(servings) || servings > MAX_SERVINGS) return null;
  const remainingClauses = matches.map(({ clause, match }) => match?.remainingText ?? clause);
  return { servings, remainingText: remainingClauses.filter(Boolean).join('; ') };
}

/** Gives a counted food the number of its quantity: "2 onions". A name that is a phrase keeps its wording. */
function inflectName(ingredient: RecipeIngredient): RecipeIngredient {
  const { name, quantity, unit } = ingredient;
  if (unit !== null || quantity === null || / (?:or|and|of) /.test(name)) return ingredient;
  return { ...ingredient, name: quantity > 1 ? pluralize.plural(name) : pluralize.singular(name) };
}

export function scaleToServings(recipe: RecipeContent, servings: number): RecipeContent {
  if (servings === recipe.servings) return recipe;
  const factor = servings / recipe.servings;
  const ingredients = recipe.ingredients.map(ingredient => inflectName(multiplyQuantity(ingredient, factor)));
  return scaleStepAmounts({ ...recipe, servings, ingredients }, recipe);
}
