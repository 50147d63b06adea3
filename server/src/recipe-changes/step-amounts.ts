import pluralize from 'pluralize';
import { readNumber } from '../parsing/amounts/numbers';
import { findUnit } from '../parsing/amounts/unit-names';
import { tokenize } from '../parsing/tokens';
import { findReferencedIngredient } from './ingredient-references';
import type { RecipeContent, RecipeIngredient } from './recipe-content.types';
import { findStepMentions } from './text-mentions';

const NUMBER = String.raw`(?:\d+ )?\d+/\d+|\d* ?[¼-¾⅐-⅞]|\d+(?:\.\d+)?`;
/** The end of the text before a food's name: "2-3 tbsp of the melted ". */
const AMOUNT_BEFORE_NAME = new RegExp(
  String.raw`(?<![\d.,/])(?<numbers>(?:${NUMBER})(?: ?(?:-|–|to) ?(?:${NUMBER}))?) ?(?:(?<unit>[a-z]+) )??(?:of )?(?:the )?(?:(?:\w+ed|large|small|fresh) )?$`,
  'i',
);
const INFLECTED_UNIT = /\b(?:cup|clove|can|tin|slice|rasher|(?:tea|table)spoon)s?\b/;
const EVERY_NUMBER = new RegExp(`(?! )(?:${NUMBER})`, 'g');

function scaleNumbers(text: string, factor: number): string {
  return text.replace(EVERY_NUMBER, number => {
    const value = readNumber(tokenize(number), 0)?.value ?? 0;
    return String(Number((value * factor).toFixed(2)));
  });
}

/** Scales the amount at the end of `text`, if there is one. */
function scaleFinalAmount(text: string, factor: number): string {
  const { index = 0, groups: { numbers = '', unit } = {} } = AMOUNT_BEFORE_NAME.exec(text) ?? {};
  if (numbers === '' || (unit && !findUnit(unit.toLowerCase()))) return text;
  const scaledNumbers = scaleNumbers(numbers, factor);
  const isSingular = Number(scaledNumbers) <= 1;
  const followingText = text
    .slice(index + numbers.length)
    .replace(INFLECTED_UNIT, word => (isSingular ? pluralize.singular(word) : pluralize.plural(word)));
  return text.slice(0, index) + scaledNumbers + followingText;
}

function getFactor(ingredient: RecipeIngredient | null, originals: readonly RecipeIngredient[]): number {
  if (!ingredient?.quantity || originals.includes(ingredient)) return 1;
  const original = findReferencedIngredient(ingredient.name, originals);
  return original?.quantity && original.unit === ingredient.unit ? ingredient.quantity / original.quantity : 1;
}

/** Scales each amount that a step of `changed` states before an ingredient, as that ingredient's amount was scaled. */
export function scaleStepAmounts(changed: RecipeContent, original: RecipeContent): RecipeContent {
  if (changed.ingredients.every(ingredient => getFactor(ingredient, original.ingredients) === 1)) return changed;
  const steps = changed.steps.map(step => {
    let result = '';
    let offset = 0;
    for (const { startOffset, ingredient } of findStepMentions(step, changed.ingredients)) {
      const factor = getFactor(ingredient, original.ingredients);
      const precedingText = step.slice(offset, startOffset);
      result += factor === 1 ? precedingText : scaleFinalAmount(precedingText, factor);
      offset = startOffset;
    }
    return result + step.slice(offset);
  });
  return { ...changed, steps };
}
