import { jsonrepair } from 'jsonrepair';
import { MAX_TEXT_LENGTH } from '../../parsing/limits';
import { findElements, getRawText, type HtmlElement } from './html-tree';

export type JsonObject = Record<string, unknown>;

const MAX_SCRIPT_COUNT = 10;
/** Bounds the work that is done without yielding to the event loop. */
const MAX_RECIPE_JSON_LENGTH = 1024 * 1024;
/** Repair is far slower than parsing, so larger invalid scripts are skipped. */
const MAX_REPAIR_LENGTH = 5 * MAX_TEXT_LENGTH;
const RECIPE_TYPE = /(?:^|[/:])recipe$/i;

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

function parseScript(source: string): unknown {
  const value = tryParse(() => JSON.parse(source));
  if (value !== null || source.length > MAX_REPAIR_LENGTH) return value;
  // The outer braces exclude CDATA markers, comments and semicolons. The array admits several top-level objects.
  const objects = source.slice(source.indexOf('{'), source.lastIndexOf('}') + 1).replace(/(?![\n\r\t])\p{Cc}/gu, ' ');
  const json = `[${objects.includes('"') ? objects : objects.replaceAll('&quot;', '"')}]`;
  return tryParse(() => JSON.parse(jsonrepair(json)));
}

/** Returns every object inside `documents`, outermost first. It iterates, because JSON may nest without limit. */
function collectObjects(documents: unknown[]): JsonObject[] {
  const queue = [...documents];
  for (const value of queue) {
    if (typeof value !== 'object' || value === null) continue;
    for (const child of Object.values(value)) if (typeof child === 'object') queue.push(child);
  }
  return queue.filter(isJsonObject);
}

function isRecipe(object: JsonObject): boolean {
  const types = [object['@type'] ?? object.type].flat();
  return 'recipeIngredient' in object || types.some(type => typeof type === 'string' && RECIPE_TYPE.test(type));
}

function isRecipeScript(source: string, type: string): boolean {
  return /ld\+json/i.test(type)
    ? /recipe|howto/i.test(source)
    : /json/i.test(type) && source.includes('"recipeIngredient"');
}

export interface JsonLdGraph {
  recipes: JsonObject[];
  /** The targets of `{"@id": …}` references. */
  objectsById: Map<unknown, JsonObject>;
}

/** Finds the schema.org recipes in a page's JSON-LD, and in the JSON state that client-rendered pages embed. */
export function readJsonLd(root: HtmlElement): JsonLdGraph {
  const documents = findElements(root, element => element.tag === 'script')
    .map(script => ({ source: getRawText(script), type: script.attributes.type ?? '' }))
    .filter(({ source, type }) => source.length <= MAX_RECIPE_JSON_LENGTH && isRecipeScript(source, type))
    .slice(0, MAX_SCRIPT_COUNT)
    .map(({ source }) => parseScript(source));
  const objects = collectObjects(documents);
  const targets = objects.filter(object => '@id' in object && Object.keys(object).length > 1);
  return { recipes: objects.filter(isRecipe), objectsById: new Map(targets.map(object => [object['@id'], object])) };
}
