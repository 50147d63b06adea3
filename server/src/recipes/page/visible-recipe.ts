import type { RecipeText } from '../recipe.types';
import { cleanText, countWords } from '../text/clean-text';
import { hasMeasuredAmount, mentionsFood } from '../text/line-kinds';
import { findServings, isYieldLabel } from '../text/servings';
import { findElements, getRawText, type HtmlElement } from './html-tree';
import { getPageLines, type PageLine } from './page-lines';
import { findIngredientList, joinSplitAmounts, markExtras, type LineRange } from './visible-ingredients';
import { findSteps } from './visible-steps';

/** How many lines above the ingredient list the heading of its card may be. */
const MAX_CARD_LINE_COUNT = 25;
/** How many lines from the ingredient list its yield may be. */
const MAX_DETAIL_DISTANCE = 60;
const YIELD_SENTENCE = /(?<=^|[.!] ?)(?:(?:this recipe|this) )?(?:serves|makes|yields)\b[^.]{1,30}/i;
const SECTION_TITLE = /^(?:with|and|for|why|what|more)\b|\b(?:ingredients|tips|recipes|video|faqs?)\b|[?:]$/i;

function getPageTitle(root: HtmlElement): string {
  const [openGraphTitle] = findElements(root, element => element.attributes.property === 'og:title');
  const [title] = findElements(root, element => element.tag === 'title');
  return cleanText((openGraphTitle?.attributes.content || (title ? getRawText(title) : '')).slice(0, 500));
}

function getWords(text: string): string[] {
  return text.toLowerCase().match(/\p{L}{3,}/gu) ?? [];
}

function isSimilarToTitle(heading: string, title: string): boolean {
  const words = getWords(heading);
  const titleWords = new Set(getWords(title));
  const sharedCount = words.filter(word => titleWords.has(word)).length;
  return sharedCount >= Math.max(Math.min(2, titleWords.size), 0.3 * words.length, 1);
}

/** Takes the heading of the recipe card, else the page's main heading, else the page title. */
function findName(root: HtmlElement, lines: PageLine[], ingredients: LineRange): string | null {
  const titleParts = getPageTitle(root).split(/ [|–—·•»-] | ?:: ?/);
  const title = titleParts.find(part => !/^(?:recipes?|home)$/i.test(part)) ?? '';
  const precedingLines = lines.slice(0, ingredients.start);
  const isHeading = (line: PageLine) => /^h[1-3]$/.test(line.element.tag) && !SECTION_TITLE.test(line.text);
  const isName = (line: PageLine) => isHeading(line) && isSimilarToTitle(line.text, title);
  const mainHeading = precedingLines.findLast(line => line.element.tag === 'h1' && isName(line));
  const heading = precedingLines.slice(-MAX_CARD_LINE_COUNT).findLast(isName) ?? mainHeading;
  const name = heading?.text ?? (title || precedingLines.findLast(isHeading)?.text);
  return name?.replace(/^recipe: /i, '') ?? null;
}

function findServingsAt(lines: PageLine[], index: number): number | null {
  const text = lines[index]?.text ?? '';
  if (countWords(text) > 25) return findServings(YIELD_SENTENCE.exec(text)?.[0] ?? '');
  if (!isYieldLabel(text)) return findServings(text);
  // The label and its value are separate blocks, in either order.
  const values = [lines[index + 1]?.text ?? '', lines[index - 1]?.text ?? ''];
  const value = values.find(candidate => /^\d+(?: ?(?:-|–|to) ?\d+)?$/.test(candidate)) ?? values[0];
  return findServings(`Makes ${value}`);
}

function findNearestServings(lines: PageLine[], ingredients: LineRange): number | null {
  const offsets = Array.from({ length: MAX_DETAIL_DISTANCE }, (_, offset) => offset);
  const indexes = [
    ...offsets.map(offset => ingredients.start - offset),
    ...offsets.map(offset => ingredients.end + offset),
  ];
  return indexes.map(index => findServingsAt(lines, index)).find(servings => servings !== null) ?? null;
}

/** Tells an ingredient list from any other list of counted things. */
function listsFoods(lines: string[]): boolean {
  const sample = lines.slice(0, 12);
  return sample.filter(line => mentionsFood(line) || hasMeasuredAmount(line)).length >= sample.length / 2;
}

/** Reads a recipe from the text and layout of a page, for pages whose structured data is absent or incomplete. */
export function readVisibleRecipe(root: HtmlElement): RecipeText | null {
  const lines = markExtras(joinSplitAmounts(getPageLines(root)));
  const ingredients = findIngredientList(lines);
  if (!ingredients || !listsFoods(ingredients.lines)) return null;
  return {
    name: findName(root, lines, ingredients),
    servings: findNearestServings(lines, ingredients),
    ingredientLines: ingredients.lines,
    steps: findSteps(lines, ingredients),
  };
}
