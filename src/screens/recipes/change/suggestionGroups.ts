import { ALLERGENS } from '../../household/people/restrictions';
import type { MarkedIngredientDto, RecipeDto } from '../../../services/generated';
import { formatAllergen } from '../../../utils/conflicts';
import { capitalize } from '../../../utils/text';

export interface ChangeSuggestion {
  label: string;
  /** A request that ends with a space is the start of one, for the user to complete. */
  request: string;
}

export interface SuggestionGroup {
  title: string;
  suggestions: ChangeSuggestion[];
}

const ALLERGEN_PREFIX = 'Make it free of ';
const INGREDIENT_PREFIXES = ['Swap ', 'Remove ', 'More ', 'Less '];

function suggestQuality(quality: string): ChangeSuggestion {
  return { label: capitalize(quality), request: `Make it ${quality}` };
}

function suggestPrefix(request: string): ChangeSuggestion {
  return { label: `${request.trim()}…`, request };
}

const STANDARD_GROUPS: SuggestionGroup[] = [
  {
    title: 'Diet',
    suggestions: [
      ...['vegetarian', 'vegan', 'gluten-free', 'dairy-free'].map(suggestQuality),
      { label: 'Free of an allergen…', request: ALLERGEN_PREFIX },
    ],
  },
  { title: 'Style', suggestions: ['milder', 'spicier', 'lighter', 'cheaper'].map(suggestQuality) },
  { title: 'Ingredients', suggestions: ['Swap ', 'Add ', 'Remove ', 'More ', 'Less '].map(suggestPrefix) },
];

function getAvoidanceRequests({ name, conflicts }: MarkedIngredientDto): string[] {
  return conflicts.map(({ kind, value }) => {
    if (kind === 'dislike') return `Remove ${name}`;
    if (kind === 'allergy') return ALLERGEN_PREFIX + formatAllergen(value);
    return `Make it ${value === 'no-pork' ? 'pork-free' : value}`;
  });
}

/** Returns the completions of `request` when it is a known prefix, and otherwise every kind of change. */
export function getSuggestionGroups(
  { ingredients }: Pick<RecipeDto, 'ingredients'>,
  request: string,
): SuggestionGroup[] {
  const complete = (values: string[], suffix = '') =>
    [...new Set(values)].map(value => ({ label: capitalize(value), request: request + value + suffix }));
  if (request === ALLERGEN_PREFIX)
    return [{ title: 'Which allergen?', suggestions: complete(ALLERGENS.map(formatAllergen)) }];
  if (INGREDIENT_PREFIXES.includes(request)) {
    const names = ingredients.map(ingredient => ingredient.name);
    return [{ title: 'Which ingredient?', suggestions: complete(names, request === 'Swap ' ? ' for ' : '') }];
  }
  const avoidanceRequests = [...new Set(ingredients.flatMap(getAvoidanceRequests))];
  const householdGroup = {
    title: 'For your household',
    suggestions: avoidanceRequests.map(label => ({ label, request: label })),
  };
  return avoidanceRequests.length > 0 ? [householdGroup, ...STANDARD_GROUPS] : STANDARD_GROUPS;
}
