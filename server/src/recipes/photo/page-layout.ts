import { isBareAmount } from '../text/line-kinds';

/** One recognized line. Coordinates are fractions of the image, with the origin at the top left. */
export interface LineBox {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
}

const MIN_GUTTER_WIDTH = 0.01;
/** Enough for two facing pages of two columns each, whichever gutter is found first. */
const MAX_SPLIT_DEPTH = 3;
const MIN_COLUMN_LINE_COUNT = 2;

const getRight = (box: LineBox) => box.x + box.width;
const getCentreY = (box: LineBox) => box.y + box.height / 2;

/** A column of amounts or markers beside a column of text is one list, not two columns. */
function isAmountColumn(boxes: LineBox[]): boolean {
  return boxes.filter(box => box.text.length === 1 || isBareAmount(box.text)).length > boxes.length / 2;
}

/** Divides boxes, sorted by `y`, into bands of two-column text and of lines that cross the gutter at `gutterX`. */
function splitIntoBands(boxes: LineBox[], gutterX: number): LineBox[][] {
  const crossesGutter = (box: LineBox) => box.x < gutterX && getRight(box) > gutterX - MIN_GUTTER_WIDTH;
  const bands: LineBox[][] = [[]];
  for (const box of boxes) {
    if (crossesGutter(box)) bands.push([box], []);
    else bands.at(-1)?.push(box);
  }
  return bands;
}

/** Returns the two columns of `band`, or the whole band when it has no two columns side by side. */
function splitIntoColumns(band: LineBox[], gutterX: number): LineBox[][] {
  const left = band.filter(box => box.x < gutterX);
  const right = band.filter(box => box.x >= gutterX);
  const isSideBySide = (left.at(-1)?.y ?? 0) >= (right[0]?.y ?? 1) && (right.at(-1)?.y ?? 0) >= (left[0]?.y ?? 1);
  const hasColumns = Math.min(left.length, right.length) >= MIN_COLUMN_LINE_COUNT && isSideBySide;
  return hasColumns && !isAmountColumn(left) ? [left, right] : [band];
}

/** Returns the blocks of the page in reading order, splitting at the gutter that puts the most lines in columns. */
function splitIntoBlocks(boxes: LineBox[], remainingDepth: number): LineBox[][] {
  if (remainingDepth === 0) return [boxes];
  const gutterXs = new Set(boxes.map(box => Math.floor(box.x * 100) / 100).filter(x => x > 0.1 && x < 0.9));
  const layouts = [...gutterXs].map(gutterX => {
    const bands = splitIntoBands(boxes, gutterX).map(band => splitIntoColumns(band, gutterX));
    return { bands, columnLineCount: bands.filter(band => band.length === 2).flat(2).length };
  });
  const [best] = layouts.sort((first, second) => second.columnLineCount - first.columnLineCount);
  if (!best?.columnLineCount) return [boxes];
  const blocks: LineBox[][] = [];
  let singleColumn: LineBox[] = [];
  for (const band of best.bands) {
    if (band.length === 1) singleColumn.push(...band.flat());
    else {
      blocks.push(singleColumn, ...band.flatMap(column => splitIntoBlocks(column, remainingDepth - 1)));
      singleColumn = [];
    }
  }
  return [...blocks, singleColumn].filter(block => block.length > 0);
}

/** Merges the boxes that share a baseline, left to right. */
function mergeRows(boxes: LineBox[]): LineBox[] {
  const rows: LineBox[] = [];
  for (const box of boxes) {
    const row = rows.at(-1);
    if (!row || Math.abs(getCentreY(box) - getCentreY(row)) > Math.min(box.height, row.height) / 2) rows.push(box);
    else {
      const [first, second] = row.x <= box.x ? [row, box] : [box, row];
      rows[rows.length - 1] = { ...first, text: `${first.text} ${second.text}`, width: getRight(second) - first.x };
    }
  }
  return rows;
}

/** Returns the columns and full-width blocks of a photographed page in reading order, each as rows from the top. */
export function arrangeBlocks(boxes: LineBox[]): LineBox[][] {
  const sortedBoxes = boxes.toSorted((first, second) => getCentreY(first) - getCentreY(second));
  return splitIntoBlocks(sortedBoxes, MAX_SPLIT_DEPTH).map(mergeRows);
}
