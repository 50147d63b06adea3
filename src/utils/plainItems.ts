import type { NewItem } from '../sync/types';
import { MAX_ITEM_TEXT_LENGTH } from './limits';

/** A line break, or a comma that is not between two digits. */
const SEPARATOR_PATTERN = /[\n\r\u2028\u2029]|,(?!\d)|(?<!\d),/;
/** Whole words up to the limit; a longer word is cut, but not inside a surrogate pair. */
const CHUNK_PATTERN = new RegExp(
  `\\S.{0,${MAX_ITEM_TEXT_LENGTH - 1}}(?= |$)|\\S{1,${MAX_ITEM_TEXT_LENGTH - 1}}(?![\\udc00-\\udfff])`,
  'g',
);

/** Splits `text` into items without interpreting it. A fragment over the length limit becomes several items. */
export function splitPlainItems(text: string): string[] {
  return text
    .split(SEPARATOR_PATTERN)
    .map(fragment => fragment.replace(/[\s\p{Cc}]+/gu, ' ').trim())
    .flatMap(fragment => fragment.match(CHUNK_PATTERN) ?? []);
}

export function createPlainItems(text: string): NewItem[] {
  return splitPlainItems(text).map(itemText => ({ text: itemText, isPlain: true }));
}
