import { jsonrepair } from 'jsonrepair';
import { MAX_TEXT_LENGTH } from '../../parsing/limits';
import { findElements, getRawText, type HtmlElement } from './html-tree';

export type JsonObject = Record<string, unknown>;

const MAX_DOCUMENT_COUNT = 10;
/** Bounds the work that is done without yielding to the event loop. */
const MAX_RECIPE_JSON_LENGTH = 1024 * 1024;
/** Repair is far slower than parsing, so larger invalid scripts are skipped. */
const MAX_REPAIR_LENGTH = 5 * MAX_TEXT_LENGTH;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function tryParse(parse: () => unknown): unknown {
  try {
    return parse();
  } catch {
    return null;
  }
}

/** Parses JSON, also when it is invalid or a statement surrounds it: `window.state = {…};`. */
function parseDocument(source: string): unknown {
  const start = source.search(/[{[]/);
  const end = Math.max(source.lastIndexOf('}'), source.lastIndexOf(']')) + 1;
  const value = tryParse(() => JSON.parse(source.slice(start, end)));
  if (value !== null || source.length > MAX_REPAIR_LENGTH) return value;
  // The outer braces exclude CDATA markers, comments and semicolons. The array admits several top-level objects.
  const objects = source.slice(source.indexOf('{'), source.lastIndexOf('}') + 1).replace(/(?![\n\r\t])\p{Cc}/gu, ' ');
  const json = `[${objects.includes('"') ? objects : objects.replaceAll('&quot;', '"')}]`;
  return tryParse(() => JSON.parse(jsonrepair(json)));
}

/**
 * Returns every object, outermost first, in the JSON-LD scripts that match `jsonLdPattern` and the other scripts that
 * match `statePattern`. A string that matches `statePattern` is JSON too. It iterates, because JSON may nest without limit.
 */
export function findJsonObjects(root: HtmlElement, jsonLdPattern: RegExp, statePattern: RegExp): JsonObject[] {
  const queue = findElements(root, element => element.tag === 'script')
    .map(script => ({ source: getRawText(script), isJsonLd: /ld\+json/i.test(script.attributes.type ?? '') }))
    .filter(
      ({ source, isJsonLd }) =>
        source.length <= MAX_RECIPE_JSON_LENGTH && (isJsonLd ? jsonLdPattern : statePattern).test(source),
    )
    .sort((first, second) => Number(second.isJsonLd) - Number(first.isJsonLd))
    .slice(0, MAX_DOCUMENT_COUNT)
    .map(({ source }) => parseDocument(source));
  let documentCount = queue.length;
  for (const value of queue) {
    if (typeof value !== 'object' || value === null) continue;
    for (const child of Object.values(value)) {
      if (typeof child === 'object') queue.push(child);
      else if (typeof child === 'string' && statePattern.test(child) && documentCount++ < MAX_DOCUMENT_COUNT)
        queue.push(parseDocument(child));
    }
  }
  return queue.filter(isJsonObject);
}
