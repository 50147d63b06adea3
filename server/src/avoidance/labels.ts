import { ALLERGENS } from '../foods/food.types';
import type { Allergen } from '../foods/food.types';
import { getTextContents } from './text-contents';

/** Returns the allergens that `labels` declare, including "may contain" and "traces of". */
export function getLabelAllergens(labels: readonly string[]): Allergen[] {
  return ALLERGENS.filter(allergen => labels.some(label => getTextContents(label).properties.has(allergen)));
}
