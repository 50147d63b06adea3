import { countWords } from '../text/clean-text';
import {
  getSectionHeading,
  hasMeasuredAmount,
  isGroupHeading,
  isIngredientLine,
  isMetadataLine,
  isStepLine,
  mentionsFood,
} from '../text/line-kinds';
import type { PageLine } from './page-lines';

/** `end` is exclusive. */
export interface LineRange {
  start: number;
  end: number;
}

export interface IngredientList extends LineRange {
  members: PageLine[];
}

const MIN_LIST_SCORE = 4;
const HEADING_BONUS = 3;
/** Controls for units and scaling sit between a heading and its list. */
const MAX_HEADING_DISTANCE = 8;

/** The most lines of method between the ingredient lists of two parts of a recipe. */
const MAX_PART_DISTANCE = 20;

/** True for a list item such as "Salt", which has no amount. */
function isFoodItem({ element, isLink, text }: PageLine): boolean {
  return element.tag === 'li' && !isLink && countWords(text) <= 5 && !isStepLine(text) && mentionsFood(text);
}

function scoreLine(line: PageLine): number {
  if (line.section === 'extras') return -Infinity;
  const heading = getSectionHeading(line.text);
  if (heading !== null) return heading === 'ingredients' ? -1 : -Infinity;
  const sectionBonus = line.section === 'ingredients' ? 0.75 : 0;
  if (isIngredientLine(line.text)) {
    if (hasMeasuredAmount(line.text)) return 2 + sectionBonus;
    return line.isLink || line.isHeading ? 0 : 1 + sectionBonus;
  }
  if (isFoodItem(line)) return 0.4 + sectionBonus;
  return sectionBonus + (countWords(line.text) > 12 ? -3 : -0.4);
}

function hasIngredientsHeading(lines: PageLine[], index: number): boolean {
  const precedingLines = lines.slice(Math.max(0, index - MAX_HEADING_DISTANCE), index);
  return precedingLines.some(line => getSectionHeading(line.text) === 'ingredients');
}

/** Finds the run of lines with the highest total score (the maximum subarray). */
function findBestRun(lines: PageLine[]): LineRange | null {
  let best: LineRange | null = null;
  let bestScore = MIN_LIST_SCORE;
  let start = 0;
  let score = 0;
  let bonus = 0;
  for (const [index, line] of lines.entries()) {
    const lineScore = scoreLine(line);
    if (score <= 0) {
      start = index;
      score = 0;
      bonus = lineScore > 0 && hasIngredientsHeading(lines, index) ? HEADING_BONUS : 0;
    }
    score += lineScore;
    if (score + bonus > bestScore) {
      bestScore = score + bonus;
      best = { start, end: index + 1 };
    }
  }
  return best;
}

function isSubheading(line: PageLine): boolean {
  return isGroupHeading(line.text) || (line.isHeading && !isIngredientLine(line.text));
}

/** Returns the signatures under which a good share of `lines` are plainly ingredients. */
function findIngredientSignatures(lines: PageLine[]): Set<string> {
  const scores = new Map<string, number>();
  for (const line of lines.filter(candidate => !isSubheading(candidate))) {
    const namesFood = hasMeasuredAmount(line.text) || mentionsFood(line.text);
    const score = (isIngredientLine(line.text) && namesFood) || isFoodItem(line) ? 2 : -1;
    scores.set(line.signature, (scores.get(line.signature) ?? 0) + score);
  }
  return new Set([...scores].filter(([, score]) => score > 0).map(([signature]) => signature));
}

function isListLine(line: PageLine, signatures: Set<string>): boolean {
  if (!signatures.has(line.signature) || isSubheading(line)) return false;
  return !isMetadataLine(line.text) && getSectionHeading(line.text) === null;
}

/** Counts the leading `candidates` that continue the list that `edge` ends. */
function countContinuingLines(edge: PageLine, candidates: PageLine[], signatures: Set<string>): number {
  let previous = edge;
  let count = 0;
  for (const [index, line] of candidates.entries()) {
    const isSameList = line.element.tag === 'li' && line.element.parent === previous.element.parent;
    const isShortName = countWords(line.text) <= 8 && !isStepLine(line.text) && !line.isLink;
    const isInnerHeading = isSubheading(line) && getSectionHeading(line.text) === null && index === count;
    if (isListLine(line, signatures) && (isSameList || isShortName)) count = index + 1;
    else if (!isInnerHeading) break;
    previous = line;
  }
  return count;
}

function getContainer({ element }: PageLine): PageLine['element'] | null | undefined {
  return element.tag === 'li' ? element.parent?.parent : element.parent;
}

/** Returns the ingredients of further parts (an icing, a sauce) that follow `edge`, each after a stretch of method. */
function findFurtherParts(edge: PageLine, candidates: PageLine[]): PageLine[] {
  const isSibling = (line: PageLine | undefined) =>
    line?.signature === edge.signature && getContainer(line) === getContainer(edge);
  const isIngredient = (line: PageLine | undefined) =>
    line !== undefined && isSibling(line) && isIngredientLine(line.text);
  const members: PageLine[] = [];
  let distance = 0;
  for (const [index, line] of candidates.entries()) {
    if (distance > MAX_PART_DISTANCE || getSectionHeading(line.text) === 'extras') break;
    const hasNeighbour = isIngredient(candidates[index - 1]) || isIngredient(candidates[index + 1]);
    const isMember = hasNeighbour && (isIngredient(line) || (isSibling(line) && isFoodItem(line)));
    if (isMember) members.push(line);
    distance = isMember ? 0 : distance + 1;
  }
  return members;
}

/** Finds the ingredient list by its wording, then uses its markup to take in the adjacent lines without an amount. */
export function findIngredientList(lines: PageLine[]): IngredientList | null {
  const run = findBestRun(lines);
  if (!run) return null;
  const runLines = lines.slice(run.start, run.end);
  const signatures = findIngredientSignatures(runLines);
  const runMembers = runLines.filter(line => isListLine(line, signatures));
  const [first, last] = [runMembers[0], runMembers.at(-1)];
  if (!first || !last) return null;

  const [firstIndex, afterLastIndex] = [lines.indexOf(first), lines.indexOf(last) + 1];
  const precedingLines = lines.slice(0, firstIndex).reverse();
  const headingDistance = precedingLines.findIndex(isSubheading);
  const linesBelowHeading = headingDistance < 0 ? precedingLines : precedingLines.slice(0, headingDistance);
  const start = firstIndex - countContinuingLines(first, linesBelowHeading, signatures);
  const end = afterLastIndex + countContinuingLines(last, lines.slice(afterLastIndex), signatures);
  const members = [
    ...findFurtherParts(first, lines.slice(0, start).reverse()).reverse(),
    ...lines.slice(start, end).filter(line => isListLine(line, signatures)),
    ...findFurtherParts(last, lines.slice(end)),
  ];
  return { start: lines.indexOf(members[0] ?? first), end: lines.indexOf(members.at(-1) ?? last) + 1, members };
}
