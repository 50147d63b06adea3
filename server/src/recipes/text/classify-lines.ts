import { countWords, hasBullet, hasListNumber } from './clean-text';
import {
  getSectionHeading,
  hasMeasuredAmount,
  isGroupHeading,
  isIngredientLine,
  isMetadataLine,
  isStepLine,
  mentionsFood,
  type Section,
} from './line-kinds';

export type LineKind = 'introduction' | 'metadata' | 'ingredient' | 'step' | 'extra';

export interface ClassifiedLine {
  text: string;
  kind: LineKind;
  /** True when a blank line precedes it. */
  startsParagraph: boolean;
}

interface Position {
  /** The kind of the latest content. */
  kind: LineKind;
  /** True when a heading set `kind`. */
  isDeclared: boolean;
}

const SECTION_KINDS: Record<Section, LineKind> = { ingredients: 'ingredient', steps: 'step', extras: 'extra' };
const MAX_NAME_WORD_COUNT = 6;

function isSentence(text: string): boolean {
  return countWords(text) > 12 || (countWords(text) > 3 && /[.!?]$/.test(text));
}

function isFoodName(text: string): boolean {
  return countWords(text) <= MAX_NAME_WORD_COUNT && !isStepLine(text) && mentionsFood(text);
}

function classifyBeforeIngredients(text: string, index: number, hasIngredientsHeading: boolean): LineKind {
  if (hasIngredientsHeading) return 'introduction';
  if (hasListNumber(text) && isStepLine(text)) return 'step';
  // A title may start with a number ("5 bean chilli") or name a food, so the first line needs a measure or a bullet.
  if (index === 0)
    return hasMeasuredAmount(text) || /^[-•*]/.test(text) || /^\d+ \p{L}+s$/u.test(text)
      ? 'ingredient'
      : 'introduction';
  return isIngredientLine(text) || hasBullet(text) || isFoodName(text) ? 'ingredient' : 'introduction';
}

function classifyAmongIngredients(text: string, isDeclared: boolean, hasStepsHeading: boolean): LineKind {
  if (isIngredientLine(text) || (isDeclared && hasStepsHeading) || /^(?:cut|plus|and|or) /.test(text))
    return 'ingredient';
  if (hasListNumber(text)) return isFoodName(text) ? 'ingredient' : 'step';
  return isStepLine(text) || isSentence(text) ? 'step' : 'ingredient';
}

/** A second ingredient list, for an icing or a sauce, is two measured lines in a row. */
function startsIngredientList(text: string, nextText: string): boolean {
  return [text, nextText].every(line => isIngredientLine(line) && !isSentence(line) && !line.endsWith('.'));
}

/** Assigns each non-blank line to a part of the recipe, from the headings where present and the wording elsewhere. */
export function classifyLines(allLines: string[]): ClassifiedLine[] {
  const lines = allLines
    .map((text, index) => ({ text, startsParagraph: allLines[index - 1] === '' }))
    .filter(line => line.text);
  const headings = lines.map(line => getSectionHeading(line.text));
  const lastStepsIndex = headings.lastIndexOf('steps');
  const firstIngredientsIndex = headings.indexOf('ingredients');
  let position: Position = { kind: 'introduction', isDeclared: false };

  function classifyContent(text: string, index: number): LineKind {
    const nextText = lines[index + 1]?.text ?? '';
    switch (position.kind) {
      case 'introduction':
        return classifyBeforeIngredients(text, index, index < firstIngredientsIndex);
      case 'ingredient':
        if (isGroupHeading(text) && index > lastStepsIndex && isStepLine(nextText)) return 'step';
        return classifyAmongIngredients(text, position.isDeclared, index < lastStepsIndex);
      case 'step': {
        const firstIndex = isGroupHeading(text) ? index + 1 : index;
        return startsIngredientList(lines[firstIndex]?.text ?? '', lines[firstIndex + 1]?.text ?? '')
          ? 'ingredient'
          : 'step';
      }
      default:
        return position.kind;
    }
  }

  return lines.map((line, index) => {
    const heading = index === 0 && /^how to/i.test(line.text) ? null : headings[index];
    if (heading) position = { kind: SECTION_KINDS[heading], isDeclared: true };
    if (heading || (isMetadataLine(line.text) && !(index === 0 && /^.{6,}\b(?:serves|makes) \d/i.test(line.text))))
      return { ...line, kind: 'metadata' };
    const kind = classifyContent(line.text, index);
    if (kind !== position.kind) position = { kind, isDeclared: false };
    return { ...line, kind };
  });
}
