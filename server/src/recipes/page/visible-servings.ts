import { cleanText, countWords } from '../text/clean-text';
import { findServings, isYieldLabel, parseYield } from '../text/servings';
import { findElements, getRawText, type HtmlElement } from './html-tree';
import { getPageLines, type PageLine } from './page-lines';
import type { LineRange } from './visible-ingredients';

/** How many lines from the ingredient list its yield may be. */
const MAX_DISTANCE = 60;
const MAX_YIELD_LENGTH = 40;
const YIELD_SENTENCE = /(?<=^|[.!] ?)(?:(?:this recipe|this) )?(?:serves|makes|yields)\b[^.]{1,30}/i;
const YIELD_NAME = /yield|servings|serves|portions/i;

function getText(element: HtmlElement): string {
  return cleanText(getRawText(element).slice(0, 1000));
}

function getCells(row: HtmlElement | undefined): string[] {
  return row?.tag === 'tr' ? findElements(row, ({ tag }) => tag === 'td' || tag === 'th').map(getText) : [];
}

function findServingsAt(lines: PageLine[], index: number): number | null {
  const text = lines[index]?.text ?? '';
  const columnIndex = getCells(lines[index]?.element).findIndex(isYieldLabel);
  if (columnIndex >= 0 && !/\d/.test(text)) return parseYield(getCells(lines[index + 1]?.element)[columnIndex] ?? '');
  if (countWords(text) > 25) return findServings(YIELD_SENTENCE.exec(text)?.[0] ?? '');
  if (!isYieldLabel(text)) return findServings(text);
  // The label and its value are separate blocks, in either order.
  const values = [lines[index + 1]?.text ?? '', lines[index - 1]?.text ?? ''];
  const value = values.find(candidate => /^\d+(?: ?(?:-|–|to) ?\d+)?$/.test(candidate)) ?? values[0];
  return findServings(`Makes ${value}`);
}

/** Reads an element or a field whose class, id or name says that it holds the yield. */
function findNamedServings(root: HtmlElement): number | null {
  const isNamed = ({ attributes }: HtmlElement) =>
    YIELD_NAME.test(`${attributes.class} ${attributes.id} ${attributes.name}`);
  const [element] = findElements(root, isNamed);
  if (!element) return null;
  const [input] = element.tag === 'input' ? [element] : findElements(element, ({ tag }) => tag === 'input');
  const text = input?.attributes.value ?? getPageLines(element)[0]?.text ?? '';
  return text.length <= MAX_YIELD_LENGTH ? parseYield(text) : null;
}

/** Takes the labelled yield nearest above the ingredients, else nearest below them, else one that the markup names. */
export function findVisibleServings(root: HtmlElement, lines: PageLine[], { start, end }: LineRange): number | null {
  const offsets = Array.from({ length: MAX_DISTANCE }, (_, offset) => offset);
  const indexes = [...offsets.map(offset => start - offset), ...offsets.map(offset => end + offset)];
  return (
    indexes.map(index => findServingsAt(lines, index)).find(servings => servings !== null) ?? findNamedServings(root)
  );
}
