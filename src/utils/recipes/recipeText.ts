import type { IngredientDto, RecipeContentDto, RecipeDto, RecipeSourceType } from '../../services/generated';
import { formatAmount } from '../amounts';
import { getHostName } from './recipeLinks';

const SOURCE_LABELS: Record<RecipeSourceType, string> = {
  text: 'Typed in',
  link: 'From a link',
  photo: 'From a photo',
  share: 'From another app',
};

export function formatIngredientAmount({ quantity, unit }: IngredientDto): string {
  return quantity === null ? (unit ?? '') : formatAmount({ quantity, unit });
}

export function formatIngredientName({ name, note }: Pick<IngredientDto, 'name' | 'note'>): string {
  return note ? `${name}, ${note}` : name;
}

export function formatIngredient(ingredient: IngredientDto): string {
  return `${formatIngredientAmount(ingredient)} ${formatIngredientName(ingredient)}`.trim();
}

export function describeSource({ sourceType, sourceUrl }: Pick<RecipeDto, 'sourceType' | 'sourceUrl'>): string {
  return sourceUrl ? `From ${getHostName(sourceUrl)}` : SOURCE_LABELS[sourceType];
}

/** Returns the recipe as plain text, in a form that the text import reads back. */
export function formatRecipe({ name, servings, ingredients, steps }: RecipeContentDto): string {
  const sections = [
    [name, `Serves ${servings}`],
    ['Ingredients', ...ingredients.map(formatIngredient)],
    steps.length > 0 ? ['Method', ...steps.map((step, index) => `${index + 1}. ${step}`)] : [],
  ];
  return sections
    .map(lines => lines.join('\n'))
    .join('\n\n')
    .trim();
}
