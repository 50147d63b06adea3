import { cleanText, hasBullet, joinBrokenLine, removeStepMarker } from '../text/clean-text';
import { getSectionHeading, hasLeadingAmount, isMetadataLine, isStepLine } from '../text/line-kinds';
import { correctMisreads } from './correct-misreads';
import { arrangeBlocks, type LineBox } from './page-layout';

/** A gap above this share of the line height separates paragraphs. */
const PARAGRAPH_GAP_RATIO = 0.9;
/** A row at least this share of its block's width was wrapped, not ended. */
const FULL_ROW_RATIO = 0.8;
const MIN_INDENT = 0.012;
const PAGE_MARGIN = 0.08;
const TITLE_HEIGHT_RATIO = 1.35;

function isPageNumber({ text, y, height }: LineBox): boolean {
  const isInMargin = y < PAGE_MARGIN || y + height > 1 - PAGE_MARGIN;
  return isInMargin && /^\d{1,3}$|^\d{1,3} ?[|/·•] ?\D+$|^\D+[|/·•] ?\d{1,3}$|^\d{1,3} [A-Z &]+$/.test(text);
}

function startsParagraph(previous: LineBox, row: LineBox): boolean {
  return row.y - (previous.y + previous.height) > PARAGRAPH_GAP_RATIO * Math.min(previous.height, row.height);
}

function isStandalone(text: string): boolean {
  return getSectionHeading(text) !== null || isMetadataLine(text);
}

interface BlockMetrics {
  width: number;
  titleHeight: number;
}

/** `start` is the text so far of the line that `previous` ended. */
function continuesLine(start: string, previous: LineBox, row: LineBox, block: BlockMetrics): boolean {
  if (startsParagraph(previous, row) || isStandalone(start) || isStandalone(row.text) || hasBullet(row.text))
    return false;
  if (previous.height >= block.titleHeight) return row.height >= block.titleHeight;
  const isFullRow = previous.width >= FULL_ROW_RATIO * block.width;
  if (isStepLine(start)) {
    const isMidSentence = !/[.!?]$/.test(previous.text) && !/^\p{Lu}/u.test(row.text);
    return removeStepMarker(row.text) === row.text && (isFullRow || isMidSentence);
  }
  if (hasLeadingAmount(row.text) || removeStepMarker(row.text) !== row.text) return false;
  const isIndented = row.x - previous.x > MIN_INDENT && row.x - previous.x < 3 * MIN_INDENT + row.height;
  return hasLeadingAmount(start) ? isIndented : isFullRow && start.length > 30 && /^\p{Ll}/u.test(row.text);
}

function joinRows(rows: LineBox[], titleHeight: number): string[] {
  const metrics = {
    width: Math.max(...rows.filter(row => row.height < titleHeight).map(row => row.width)),
    titleHeight,
  };
  const lines: string[] = [];
  for (const [index, row] of rows.entries()) {
    const previous = rows[index - 1];
    const start = lines.at(-1) ?? '';
    if (previous && continuesLine(start, previous, row, metrics))
      lines[lines.length - 1] = joinBrokenLine(start, row.text);
    else lines.push(...(previous && startsParagraph(previous, row) ? ['', row.text] : [row.text]));
  }
  return lines;
}

function readPage(pageBoxes: LineBox[]): string[] {
  const boxes = pageBoxes
    .map(box => ({ ...box, text: correctMisreads(cleanText(box.text)) }))
    .filter(box => box.text !== '' && !isPageNumber(box));
  const heights = boxes.map(box => box.height).sort((first, second) => first - second);
  const titleHeight = TITLE_HEIGHT_RATIO * (heights[Math.floor(heights.length / 2)] ?? 0);
  return arrangeBlocks(boxes).flatMap(rows => joinRows(rows, titleHeight));
}

/** Converts the recognized lines of one or more photos to text in reading order, with wrapped lines rejoined. */
export function readPhotoText(pages: LineBox[][]): string {
  return pages.flatMap(readPage).join('\n');
}
