import { MAX_TEXT_LENGTH } from '../../parsing/limits';
import { parseFragment } from './html-tree';
import { isJsonObject } from './page-json';
import { getPageLines } from './page-lines';

const MAX_NESTING_DEPTH = 4;
export const MAX_VALUE_COUNT = 300;

function convertHtmlToLines(html: string): string[] {
  const htmlWithBreaks = html
    .slice(0, MAX_TEXT_LENGTH)
    .split(/[\r\n]+/, MAX_VALUE_COUNT)
    .join('<br>');
  return getPageLines(parseFragment(htmlWithBreaks)).map(line => line.text);
}

/** JSON-LD strings hold markup and entities, often escaped twice ("&amp;amp;", "&lt;p&gt;"). */
export function readLines(value: unknown): string[] {
  const literal = isJsonObject(value) ? value['@value'] : value;
  if (typeof literal !== 'string' && typeof literal !== 'number') return [];
  return convertHtmlToLines(String(literal)).flatMap(line => (/[&<]/.test(line) ? convertHtmlToLines(line) : line));
}

export function readText(value: unknown): string {
  return readLines(Array.isArray(value) ? value[0] : value).join(' ');
}

/** PHP encodes an array with gaps as an object with numeric keys. */
export function listValues(value: unknown): unknown[] {
  const isIndexed = isJsonObject(value) && Object.keys(value).every(key => /^\d+$/.test(key));
  return [isIndexed ? Object.values(value) : value].flat(MAX_NESTING_DEPTH).slice(0, MAX_VALUE_COUNT);
}
