import { countWords, hasListNumber, removeStepMarker, splitNumberedSteps } from '../text/clean-text';
import { getSectionHeading, isGroupHeading, isMetadataLine, isStepLine } from '../text/line-kinds';
import { getAncestors, type HtmlElement } from './html-tree';
import type { PageLine } from './page-lines';
import type { IngredientList } from './visible-ingredients';

/** The most lines between the ingredient list and the first step, and in a method. */
const MAX_SEARCH_LINE_COUNT = 150;
/** The most consecutive lines of other markup (captions, adverts) inside a method. */
const MAX_GAP_LINE_COUNT = 6;
const MAX_LABEL_WORD_COUNT = 12;
const AFTERWORD =
  /^(?:\*|(?:notes?|tips?|nutrition|per serving|photo(?:graphy|s)?|recipe (?:from|by)|adapted from)\b)/i;

function isSubheading(line: PageLine): boolean {
  return countWords(line.text) <= 8 && !/[.!]$/.test(line.text) && (line.isHeading || isGroupHeading(line.text));
}

function isStepsHeading(line: PageLine): boolean {
  return getSectionHeading(line.text) === 'steps' && !line.isLink;
}

function isStepCandidate(line: PageLine): boolean {
  if (line.isLink || isSubheading(line) || line.section === 'extras' || isMetadataLine(line.text)) return false;
  return removeStepMarker(line.text) !== '';
}

function findFirstStepIndex(lines: PageLine[]): number {
  // A heading that comes after several instructions belongs to something else, or to a later part.
  const instructionIndexes = lines.flatMap((line, index) =>
    countWords(line.text) >= 8 && isStepLine(line.text) ? [index] : [],
  );
  const headingIndex = lines.slice(0, instructionIndexes[2]).findIndex(isStepsHeading);
  const isFirstStep = (line: PageLine, index: number) =>
    index > headingIndex &&
    isStepCandidate(line) &&
    (isStepLine(line.text) || (headingIndex >= 0 && countWords(line.text) >= 8));
  const index = lines.findIndex(isFirstStep);
  const first = lines[index];
  if (first?.element.tag !== 'li') return index;
  return lines.findIndex(line => line.element.parent === first.element.parent);
}

/** Returns the smallest element that holds the first step and the heading or ingredients before it. */
function findContainer(firstStep: PageLine, anchor: PageLine | undefined): HtmlElement | undefined {
  const anchorAncestors = new Set(anchor && getAncestors(anchor.element));
  return getAncestors(firstStep.element).find(element => anchorAncestors.has(element));
}

function collectSteps(lines: PageLine[], container: HtmlElement | undefined): PageLine[] {
  const [first] = lines;
  const steps: PageLine[] = [];
  let gapCount = 0;
  for (const line of lines) {
    const isOutside = container !== undefined && !getAncestors(line.element).includes(container);
    const isEndHeading = getSectionHeading(line.text) === 'extras' && line.element.tag !== 'li';
    if (isOutside || isEndHeading || gapCount > MAX_GAP_LINE_COUNT) break;
    const isSameList = line.element.tag === 'li' && line.element.parent === first?.element.parent;
    const isAdjacentItem =
      line.element.tag === 'li' && gapCount === 0 && line.element.parent?.parent === first?.element.parent;
    const isFurtherStep = (line.section === 'steps' || isAdjacentItem) && isStepLine(line.text);
    const isSameMarkup =
      isSameList || isFurtherStep || [first, steps.at(-1)].some(step => step?.signature === line.signature);
    if (isSameMarkup && isStepCandidate(line)) {
      steps.push(line);
      gapCount = 0;
    } else gapCount += 1;
  }
  return steps;
}

/** Plain paragraphs run on into the rest of the article, so they end at the last one that instructs. */
function removeAfterword(steps: PageLine[]): PageLine[] {
  const isMarkedStep = (line: PageLine) => line.element.tag === 'li' || hasListNumber(line.text);
  if (steps[0] && isMarkedStep(steps[0])) return steps.slice(0, steps.findLastIndex(isMarkedStep) + 1);
  const afterwordIndex = steps.findIndex((line, index) => index > 0 && AFTERWORD.test(line.text));
  const paragraphs = afterwordIndex < 0 ? steps : steps.slice(0, afterwordIndex);
  return paragraphs.slice(0, paragraphs.findLastIndex(line => line.section === 'steps' || isStepLine(line.text)) + 1);
}

function findStepsIn(lines: PageLine[], ingredientLine: PageLine | undefined): string[] {
  const firstIndex = findFirstStepIndex(lines);
  const firstStep = lines[firstIndex];
  if (!firstStep) return [];
  const stepLines = removeAfterword(collectSteps(lines.slice(firstIndex), findContainer(firstStep, ingredientLine)));
  const steps = stepLines.flatMap(line => splitNumberedSteps(line.text));
  // One short imperative is more often a control's label ("Add to shopping list") than the whole method.
  if (steps.length > 1 || countWords(steps.join(' ')) > MAX_LABEL_WORD_COUNT) return steps;
  const laterSteps = findStepsIn(lines.slice(firstIndex + 1), ingredientLine);
  return laterSteps.length > 1 ? laterSteps : steps;
}

/** Finds the method that belongs to `ingredients`: after them, unless its only heading comes before them. */
export function findSteps(lines: PageLine[], ingredients: IngredientList): string[] {
  const ingredientLine = lines[ingredients.start];
  const members = new Set(ingredients.members);
  const innerSteps = lines
    .slice(ingredients.start, ingredients.end)
    .filter(
      line => !members.has(line) && line.section !== 'ingredients' && /[.!]$/.test(line.text) && isStepLine(line.text),
    );
  const followingLines = [...innerSteps, ...lines.slice(ingredients.end, ingredients.end + MAX_SEARCH_LINE_COUNT)];
  const precedingLines = lines.slice(Math.max(0, ingredients.start - MAX_SEARCH_LINE_COUNT), ingredients.start);
  const followingSteps = findStepsIn(followingLines, ingredientLine);
  const headingIndex = precedingLines.findLastIndex(isStepsHeading);
  if (headingIndex < 0 || followingSteps.length > 1 || followingLines.some(isStepsHeading)) return followingSteps;
  const precedingSteps = findStepsIn(precedingLines.slice(headingIndex), ingredientLine);
  return precedingSteps.length > followingSteps.length ? precedingSteps : followingSteps;
}
