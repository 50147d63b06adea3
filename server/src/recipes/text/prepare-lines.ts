import { hasListNumber, removeBullet, splitLines } from './clean-text';
import { getSectionHeading, hasLeadingAmount, isBareAmount, isStepLine } from './line-kinds';
import { isYieldLabel } from './servings';

const INLINE_HEADING =
  /(?<=^|[.!] )(ingredients|you(?:['’]ll| will)? need|method|instructions|directions|steps) ?[:–—] ?/gi;
/** Labels of a recipe site's controls, which come along when its text is copied. */
const CONTROL_LABEL =
  /^(?:(?:scale |units? )*(?:[\d½./]{1,3} ?x ?){1,5}|(?:us customary|metric|imperial|cups|us|[-–|/ ])+|cook mode.*|prevent your screen.*|(?:print|pin|save|rate|jump to) recipe|advertisement|★.*)$/i;

function removeMarkdown(line: string): string {
  const heading = /^(?:#{1,6} (.+)|\*\*([^*]+)\*\*:?)$/.exec(line);
  return (heading?.[1] ?? heading?.[2] ?? line).replace(/\*\*|__|(?:^| )#\p{L}\S*/gu, '');
}

/** Splits "Scrambled eggs: 4 eggs, 20 g butter. Whisk and fry." into its title and its sentences. */
function splitParagraph(paragraph: string): string[] {
  return paragraph.replace(/^([^:.,]{1,80}): (?=[\d¼-¾])/, '$1\n').split(/\n|(?<=[a-z)]{2}\.) (?=[A-Z])/);
}

/** Joins "Servings" to the "4" below it, and "50 g" to the "sugar" below it. */
function joinLoneValues(lines: string[]): string[] {
  const joinedLines: string[] = [];
  for (const line of lines) {
    const previous = joinedLines.at(-1) ?? '';
    const isName = /^\p{L}/u.test(line) && !isStepLine(line) && getSectionHeading(line) === null;
    const isLoneAmount = isBareAmount(removeBullet(previous)) && !hasListNumber(previous);
    if ((isYieldLabel(previous) && hasLeadingAmount(line)) || (isLoneAmount && isName))
      joinedLines[joinedLines.length - 1] = `${previous} ${line}`;
    else joinedLines.push(line);
  }
  return joinedLines;
}

/** Returns `text` as one line for each title, heading, ingredient or step. Blank lines are kept. */
export function prepareLines(text: string): string[] {
  const lines = splitLines(text.trim()).flatMap(line =>
    splitLines(removeMarkdown(line).replace(INLINE_HEADING, '\n$1:\n').trim()),
  );
  const contentLines = lines.length === 1 ? lines.flatMap(splitParagraph) : lines;
  return joinLoneValues(contentLines.filter(line => !CONTROL_LABEL.test(line.slice(0, 60))));
}
