import { parseIngredientClause } from './parse-ingredient-clause';
import { extractRestrictions } from './parse-restrictions';
import type { RecipeChange } from './recipe-change.types';
import { splitClauses } from './split-clauses';

/** A longer request is free-form prose, which the rules cannot read reliably. */
const MAX_REQUEST_LENGTH = 500;

const NEGATED_REQUEST =
  /\b(dont|do not|never) (make|add|swap|replace|remove|change|want it)|\b(not|non|no longer) (vegan|vegetarian|\w+ free)/;

function parseClause(clause: string): RecipeChange[] {
  const ingredientChanges = parseIngredientClause(clause);
  // In "swap the pasta for gluten free penne", the diet describes one ingredient.
  const namesReplacement = ingredientChanges.some(({ type }) => ['swap', 'use', 'add'].includes(type));
  const { restrictions, remainingText } = extractRestrictions(clause);
  if (namesReplacement || restrictions.length === 0) return ingredientChanges;
  const remainingClause = remainingText
    .replace(/\band\b|,/g, '')
    .replace(/\s+/g, ' ')
    .trim();
  return [
    ...parseIngredientClause(remainingClause).filter(({ type }) => ['heat', 'use', 'goal'].includes(type)),
    ...restrictions.map(restriction => ({ type: 'restrict' as const, restriction })),
  ];
}

/** "No chicken, use tofu" is one swap. */
function combineRemovalsWithReplacements(changes: readonly RecipeChange[]): RecipeChange[] {
  const combined: RecipeChange[] = [];
  for (const change of changes) {
    const previous = combined.at(-1);
    if (change.type === 'use' && (previous?.type === 'remove' || previous?.type === 'substitute')) {
      combined.splice(-1, 1, { type: 'swap', target: previous.target, replacement: change.replacement });
    } else {
      combined.push(change);
    }
  }
  return combined;
}

/** Returns the changes that `request` asks for, or null when any part of it is not understood. */
export function parseChangeRequest(request: string): RecipeChange[] | null {
  if (request.length > MAX_REQUEST_LENGTH) return null;
  const clauses = splitClauses(request);
  if (clauses.length === 0 || clauses.some(clause => NEGATED_REQUEST.test(clause))) return null;
  const changeLists = clauses.map(parseClause);
  return changeLists.some(({ length }) => length === 0) ? null : combineRemovalsWithReplacements(changeLists.flat());
}
