import { setImmediate } from 'node:timers/promises';
import { Parser } from 'htmlparser2';

const MAX_DEPTH = 512;
const MAX_ELEMENT_COUNT = 100_000;
const CHUNK_LENGTH = 16 * 1024;

export interface HtmlElement {
  tag: string;
  attributes: Record<string, string | undefined>;
  parent: HtmlElement | null;
  children: (HtmlElement | string)[];
}

export class PageTooComplexError extends Error {}

function createTreeParser(root: HtmlElement): Parser {
  let current = root;
  let depth = 0;
  let elementCount = 0;
  return new Parser({
    onopentag(tag, attributes) {
      depth += 1;
      elementCount += 1;
      if (depth > MAX_DEPTH) throw new PageTooComplexError(`Element depth exceeds ${MAX_DEPTH}`);
      if (elementCount > MAX_ELEMENT_COUNT) throw new PageTooComplexError(`Element count exceeds ${MAX_ELEMENT_COUNT}`);
      const element: HtmlElement = { tag, attributes, parent: current, children: [] };
      current.children.push(element);
      current = element;
    },
    ontext(text) {
      const previous = current.children.at(-1);
      if (typeof previous === 'string') current.children[current.children.length - 1] = previous + text;
      else current.children.push(text);
    },
    onclosetag() {
      depth -= 1;
      current = current.parent ?? root;
    },
  });
}

function createRoot(): HtmlElement {
  return { tag: 'root', attributes: {}, parent: null, children: [] };
}

/** Parses `html` in chunks, yielding to the event loop between them so that other requests are served meanwhile. */
export async function parsePage(html: string): Promise<HtmlElement> {
  const root = createRoot();
  const parser = createTreeParser(root);
  for (let offset = 0; offset < html.length; offset += CHUNK_LENGTH) {
    parser.write(html.slice(offset, offset + CHUNK_LENGTH));
    await setImmediate();
  }
  parser.end();
  return root;
}

export function parseFragment(html: string): HtmlElement {
  const root = createRoot();
  createTreeParser(root).end(html);
  return root;
}

/** Returns the outermost descendants of `root` that satisfy `isMatch`, not descending where `isBoundary` holds. */
export function findElements(
  root: HtmlElement,
  isMatch: (element: HtmlElement) => boolean,
  isBoundary: (element: HtmlElement) => boolean = () => false,
): HtmlElement[] {
  const matches: HtmlElement[] = [];
  function visitChildren(element: HtmlElement): void {
    for (const child of element.children) {
      if (typeof child === 'string') continue;
      if (isMatch(child)) matches.push(child);
      else if (!isBoundary(child)) visitChildren(child);
    }
  }
  visitChildren(root);
  return matches;
}

export function getRawText(element: HtmlElement): string {
  return element.children.map(child => (typeof child === 'string' ? child : getRawText(child))).join('');
}

export function getAncestors(element: HtmlElement): HtmlElement[] {
  const ancestors: HtmlElement[] = [];
  for (let current: HtmlElement | null = element; current; current = current.parent) ancestors.push(current);
  return ancestors;
}
