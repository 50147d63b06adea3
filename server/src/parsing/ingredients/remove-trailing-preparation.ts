import { FREE_FROM_ATTRIBUTES, findAttributes } from '../../foods/attributes';
import { tokenize } from '../tokens';
import { skipPreparation } from './preparation-words';

const SERVING_REMARK_PATTERN = /^(to (taste|serve|garnish)|for \w+ing|optional|plus|at room)\b/i;

/** Returns "chickpeas" for "chickpeas, drained and rinsed". A remark that selects a product ("milk, skim") stays. */
export function removeTrailingPreparation(text: string): string {
  const commaIndex = text.indexOf(', ');
  if (commaIndex < 1) return text;
  const remark = text.slice(commaIndex + 2);
  const isPreparation = skipPreparation(tokenize(remark), 0) > 0 || SERVING_REMARK_PATTERN.test(remark);
  const isFreeFrom = findAttributes(remark).some(attribute => FREE_FROM_ATTRIBUTES.includes(attribute));
  return isPreparation && !isFreeFrom ? text.slice(0, commaIndex) : text;
}
