import { MAX_TEXT_LENGTH } from '../../parsing/limits';
import { cleanText } from '../text/clean-text';
import type { Section } from '../text/line-kinds';
import type { HtmlElement } from './html-tree';

/** One rendered line of a page. */
export interface PageLine {
  text: string;
  /** The block element that holds the line. */
  element: HtmlElement;
  /** Equal for lines with the same markup, such as the items of sibling lists. */
  signature: string;
  /** The section that the class or id of the nearest such ancestor names. */
  section: Section | null;
  isHeading: boolean;
  isLink: boolean;
}

interface Context {
  block: HtmlElement;
  section: Section | null;
  isBold: boolean;
  isLink: boolean;
}

/** Text beyond these limits is a page's comments and footer. They bound the work that is done without yielding. */
const MAX_LINE_COUNT = 4000;
const MAX_TOTAL_LENGTH = 300_000;

const IGNORED_TAGS = new Set(
  'head title script style noscript template svg iframe video select textarea nav figcaption'.split(' '),
);
const BLOCK_TAGS = new Set(
  `address article aside blockquote body br center dd details div dl dt fieldset figure footer form h1 h2 h3 h4 h5 h6
  header hr legend li main ol p pre section summary table tbody thead tr ul`.split(/\s+/),
);
const HEADING_TAG = /^(?:h[1-6]|legend|summary)$/;
const BOLD_TAGS = new Set(['b', 'strong', 'u', 'th']);
const SPACED_TAGS = new Set(['td', 'th', 'label']);
const SCREEN_READER_CLASS = /sr-only|screen-?reader|visually-?hidden/i;
const SECTION_NAMES: [Section, RegExp][] = [
  ['extras', /(?:^|[\s_-])(?:comment-?(?:list|body|content)|nutrition|equipment)(?:$|[\s_-])/i],
  ['steps', /instruction|direction|method|preparation|(?:^|[\s_-])steps?(?:$|[\s_-])/i],
  ['ingredients', /ingredient/i],
];
/** These elements carry the page's own category and tag classes, which say nothing about the lines inside. */
const PAGE_LEVEL_TAGS = new Set(['html', 'body', 'main', 'article']);

function getNamedSection({ tag, attributes }: HtmlElement): Section | null {
  if (PAGE_LEVEL_TAGS.has(tag) || (!attributes.class && !attributes.id)) return null;
  const names = `${attributes.id ?? ''} ${attributes.class ?? ''}`;
  return SECTION_NAMES.find(([, pattern]) => pattern.test(names))?.[0] ?? null;
}

function getSignature(block: HtmlElement): string {
  const item = block.tag !== 'li' && block.parent?.tag === 'li' ? block.parent : block;
  const className = /^[a-z_-]*/i.exec(item.attributes.class ?? '')?.[0];
  return `${item.parent?.tag}>${item.tag}.${className}`;
}

function countChildElements({ children }: HtmlElement): number {
  return children.filter(child => typeof child === 'object').length;
}

/** A hidden list as long as the one before it holds the same ingredients in other units. Other hidden lists are tabs. */
function isAlternativeList(element: HtmlElement, previous: HtmlElement | undefined): boolean {
  const { hidden, style = '' } = element.attributes;
  const isHidden = hidden !== undefined || /display: ?none/.test(style);
  return (
    isHidden &&
    element.tag === 'ul' &&
    previous?.tag === 'ul' &&
    countChildElements(previous) === countChildElements(element)
  );
}

function isIgnored({ tag, attributes, parent }: HtmlElement): boolean {
  // A button that is all of a list item is a line that can be checked off.
  if (tag === 'button') return parent?.tag !== 'li' || parent.children.length > 1;
  return IGNORED_TAGS.has(tag) || SCREEN_READER_CLASS.test(attributes.class ?? '');
}

function isBlock(element: HtmlElement): boolean {
  if (!BLOCK_TAGS.has(element.tag)) return false;
  // The `div` children of a list item or table cell are columns of one line: an amount and a name.
  return element.tag !== 'div' || (element.parent?.tag !== 'li' && element.parent?.tag !== 'td');
}

/** Returns the text of `root` as a browser would break it into lines. */
export function getPageLines(root: HtmlElement): PageLine[] {
  const lines: PageLine[] = [];
  let parts: { text: string; context: Context }[] = [];
  let totalLength = 0;
  const isFull = () => lines.length >= MAX_LINE_COUNT || totalLength >= MAX_TOTAL_LENGTH;

  function endLine(): void {
    if (parts.length === 0) return;
    const text = cleanText(
      parts
        .map(part => part.text)
        .join('')
        .slice(0, MAX_TEXT_LENGTH),
    );
    const contexts = parts.filter(part => /[\p{L}\p{N}]/u.test(part.text)).map(part => part.context);
    const context = contexts.at(-1);
    parts = [];
    if (!context) return;
    totalLength += text.length;
    lines.push({
      text,
      element: context.block,
      signature: getSignature(context.block),
      section: context.section,
      isHeading: HEADING_TAG.test(context.block.tag) || contexts.every(({ isBold }) => isBold),
      isLink: contexts.every(({ isLink }) => isLink),
    });
  }

  function appendText(text: string, context: Context): void {
    if (context.block.tag !== 'pre') {
      parts.push({ text, context });
      return;
    }
    for (const line of text.split('\n', MAX_LINE_COUNT)) {
      parts.push({ text: line, context });
      endLine();
    }
  }

  function visitElement(element: HtmlElement, outer: Context): void {
    if (isFull() || isIgnored(element)) return;
    const startsLine = isBlock(element);
    const context: Context = {
      block: startsLine ? element : outer.block,
      section: getNamedSection(element) ?? outer.section,
      isBold: outer.isBold || BOLD_TAGS.has(element.tag),
      isLink: outer.isLink || element.tag === 'a',
    };
    if (startsLine) endLine();
    else if (SPACED_TAGS.has(element.tag) || element.tag === 'div') parts.push({ text: ' ', context });
    visitChildren(element, context);
    if (startsLine) endLine();
  }

  function visitChildren(element: HtmlElement, context: Context): void {
    let previous: HtmlElement | undefined;
    element.children.forEach((child, index) => {
      if (typeof child === 'string') return appendText(child, context);
      if (isAlternativeList(child, previous)) return;
      previous = child;
      // Adjacent spans are separate words that a style sheet spaces apart.
      if (child.tag === 'span' && typeof element.children[index - 1] === 'object') parts.push({ text: ' ', context });
      visitElement(child, context);
    });
  }

  visitChildren(root, { block: root, section: null, isBold: false, isLink: false });
  endLine();
  return lines;
}
