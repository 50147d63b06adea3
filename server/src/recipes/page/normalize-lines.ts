import { getSectionHeading, hasLeadingAmount, isBareAmount, isStepLine, mentionsFood } from '../text/line-kinds';
import type { PageLine } from './page-lines';

/** Gives the heading in "Method: Simmer the lentils" a line of its own. */
function splitInlineHeading(line: PageLine): PageLine[] {
  const [, label = '', content = ''] = /^([^:]{4,20}): ?(.+)$/.exec(line.text) ?? [];
  const section = getSectionHeading(label);
  // "Preparation: 10 minutes" is a time.
  if (section !== 'ingredients' && !(section === 'steps' && isStepLine(content))) return [line];
  const texts = section === 'ingredients' ? content.split(/ [•·|] |; /) : [content];
  return [{ ...line, text: label, isHeading: true }, ...texts.map(text => ({ ...line, text }))];
}

/** Tells whether `amount` is the second and last block of the row that `name` starts. */
function isRowOf(name: PageLine, amount: PageLine): boolean {
  const { parent } = name.element;
  const blocks =
    parent && parent.children.length <= 5 ? parent.children.filter(child => typeof child === 'object') : [];
  return blocks.length === 2 && blocks[0] === name.element && blocks[1] === amount.element;
}

/** Joins an amount that has a block of its own ("200 g") to the name that follows it, or that it follows in a row. */
function joinSplitAmounts(lines: PageLine[]): PageLine[] {
  const joinedLines: PageLine[] = [];
  for (const line of lines) {
    const previous = joinedLines.at(-1);
    const followsAmount = previous?.element.parent === line.element.parent && isBareAmount(previous.text);
    if (followsAmount && !isStepLine(line.text) && !hasLeadingAmount(line.text)) {
      joinedLines[joinedLines.length - 1] = { ...line, text: `${previous.text} ${line.text}` };
    } else if (previous && isBareAmount(line.text) && isRowOf(previous, line) && mentionsFood(previous.text)) {
      joinedLines[joinedLines.length - 1] = { ...previous, text: `${line.text} ${previous.text}` };
    } else joinedLines.push(line);
  }
  return joinedLines;
}

/** Assigns the list that follows a heading such as "Equipment" or "Nutrition" to that section. */
function markExtras(lines: PageLine[]): PageLine[] {
  let extrasList: PageLine['element'] | null = null;
  return lines.map((line, index) => {
    const previous = lines[index - 1];
    const startsList = line.element.tag === 'li' && previous?.isHeading && previous.element.tag !== 'li';
    if (startsList && getSectionHeading(previous.text) === 'extras') extrasList = line.element.parent;
    return line.element.parent === extrasList && line.section === null ? { ...line, section: 'extras' } : line;
  });
}

/** Adjusts rendered lines so that each is one heading, ingredient or step. */
export function normalizeLines(lines: PageLine[]): PageLine[] {
  return markExtras(joinSplitAmounts(lines.flatMap(splitInlineHeading)));
}
