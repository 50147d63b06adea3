import type { RecipeText } from '../recipe.types';
import {
  countWords,
  hasBullet,
  hasListNumber,
  joinBrokenLine,
  removeBullet,
  removeListNumber,
  removeStepMarker,
  splitNumberedSteps,
} from './clean-text';
import { classifyLines, type ClassifiedLine } from './classify-lines';
import { isCapitalizedLabel, isGroupHeading, isIngredientLine, removeGroupHeadings } from './line-kinds';
import { prepareLines } from './prepare-lines';
import { findServings } from './servings';

const MAX_TITLE_WORD_COUNT = 14;
const MAX_JOINED_LENGTH = 1000;
const OPEN_ENDING = /(?:[,(/&-]|\b(?:and|or|of|for|to|into|with|plus|in|the|a|such as|finely|roughly|thinly))$/i;

function hasOpenBracket(text: string): boolean {
  return text.lastIndexOf('(') > text.lastIndexOf(')');
}

/** Joins each line for which `isContinuation` holds to the one before it. */
function joinLines(lines: ClassifiedLine[], isContinuation: (previous: string, line: ClassifiedLine) => boolean) {
  const joinedLines: string[] = [];
  for (const line of lines) {
    const previous = joinedLines.at(-1);
    if (previous === undefined || previous.length > MAX_JOINED_LENGTH || !isContinuation(previous, line))
      joinedLines.push(line.text);
    else joinedLines[joinedLines.length - 1] = joinBrokenLine(previous, line.text);
  }
  return joinedLines;
}

function continuesIngredient(previous: string, { text, startsParagraph }: ClassifiedLine): boolean {
  if (startsParagraph || hasBullet(text)) return false;
  if (hasOpenBracket(previous)) return true;
  if (isIngredientLine(text) && /^[\d¼-¾⅐-⅞]/.test(text)) return false;
  const isPreparation = /^(?:\(|(?:and|or|plus|into|cut|to|for) |(?:\w+ly )?\w+ed(?:$|,| and ))/.test(text);
  return OPEN_ENDING.test(previous.replace(/,$/, /^\p{Ll}/u.test(text) ? ',' : '')) || isPreparation;
}

/** Splits "2 eggs, 100 g flour, milk" when it is the whole list. */
function splitInlineList(line: string): string[] {
  const parts = line.replace(/\.$/, '').split(/(?:[,;] (?:and )?| and (?=\d))(?![^(]*\))/);
  return joinLines(
    parts.map(text => ({ text, kind: 'ingredient', startsParagraph: false })),
    continuesIngredient,
  );
}

function readIngredientLines(lines: ClassifiedLine[]): string[] {
  const joinedLines = joinLines(lines, continuesIngredient).map(line => removeListNumber(removeBullet(line)));
  return removeGroupHeadings(joinedLines.length === 1 ? joinedLines.flatMap(splitInlineList) : joinedLines);
}

/** Writes "ICING" as "Icing:", which then leads the step below it. */
function markSubheading(line: ClassifiedLine): ClassifiedLine {
  const isSubheading = countWords(line.text) <= 3 && (isCapitalizedLabel(line.text) || isGroupHeading(line.text));
  return isSubheading ? { ...line, text: `${convertCapitalsToSentence(line.text).replace(/:$/, '')}:` } : line;
}

function readSteps(lines: ClassifiedLine[]): string[] {
  const hasMarker = (text: string) => hasBullet(text) || removeStepMarker(text) !== text;
  const isNumbered = lines.filter(line => hasListNumber(line.text)).length > 1;
  const steps = joinLines(lines.map(markSubheading), (previous, { text, startsParagraph }) => {
    if (removeStepMarker(previous) === '' || previous.endsWith(':')) return true;
    if (hasMarker(text) || text.endsWith(':')) return false;
    if (isNumbered) return !startsParagraph;
    const isMidSentence = !/[.!?)]$/.test(previous) && countWords(previous) >= 5 && !/^\p{Lu}/u.test(text);
    return OPEN_ENDING.test(previous) || (isMidSentence && !startsParagraph && /^\p{Lu}/u.test(previous));
  });
  return steps
    .flatMap(splitNumberedSteps)
    .map(step => removeStepMarker(step.replace(/(?<=:) \d{1,2}[.)]/, '')))
    .filter(Boolean);
}

function convertCapitalsToSentence(title: string): string {
  return /\p{Ll}/u.test(title) ? title : title.charAt(0) + title.slice(1).toLowerCase();
}

function readName(lines: ClassifiedLine[]): string | null {
  const title = lines.find(line => line.kind === 'introduction')?.text ?? '';
  const name = removeBullet(title)
    .replace(/^(?:recipe(?: for)?|title) ?:? /i, '')
    .replace(/[ ,(–—-]{1,4}(?:serves|makes|for) \d.*$/i, '')
    .replace(/[:.! \p{Extended_Pictographic}]{1,12}$/u, '');
  return name && countWords(name) <= MAX_TITLE_WORD_COUNT ? convertCapitalsToSentence(name) : null;
}

/** Reads a recipe that was typed, pasted or photographed, with or without headings. Null when it lists no ingredients. */
export function parseRecipeText(text: string): RecipeText | null {
  const lines = classifyLines(prepareLines(text));
  const selectLines = (...kinds: ClassifiedLine['kind'][]) => lines.filter(line => kinds.includes(line.kind));
  const ingredientLines = readIngredientLines(selectLines('ingredient'));
  if (ingredientLines.length === 0) return null;
  const yieldCandidates = [
    ...selectLines('metadata'),
    ...selectLines('introduction'),
    ...selectLines('step').slice(-1),
  ];
  return {
    name: readName(lines),
    servings: yieldCandidates.map(line => findServings(line.text)).find(servings => servings !== null) ?? null,
    ingredientLines,
    steps: readSteps(selectLines('step')),
  };
}
