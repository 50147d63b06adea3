import type { RecipeText } from '../recipe.types';
import { cleanText } from '../text/clean-text';
import { hasMeasuredAmount, mentionsFood } from '../text/line-kinds';
import { findElements, getRawText, type HtmlElement } from './html-tree';
import { normalizeLines } from './normalize-lines';
import { getPageLines, type PageLine } from './page-lines';
import { findIngredientList, type LineRange } from './visible-ingredients';
import { findVisibleServings } from './visible-servings';
import { findSteps } from './visible-steps';

/** How many lines above the ingredient list the heading of its card may be. */
const MAX_CARD_LINE_COUNT = 25;
const SECTION_TITLE = /^(?:with|and|for|why|what|more)\b|\b(?:ingredients|tips|recipes|video|faqs?)\b|[?:]$/i;

function getOpenGraphValue(root: HtmlElement, name: string): string | undefined {
  return findElements(root, element => element.attributes.property === `og:${name}`)[0]?.attributes.content;
}

/** Returns the part of the page's title that is not the site's name or section. */
function getPageTitle(root: HtmlElement): string {
  const title =
    getOpenGraphValue(root, 'title') || findElements(root, element => element.tag === 'title').map(getRawText)[0];
  const siteName = getOpenGraphValue(root, 'site_name');
  const parts = cleanText(title?.slice(0, 500) ?? '')
    .split(/ [|–—·•»-] | ?:: ?/)
    .filter(part => part !== siteName && !/^(?:recipes?|home)$/i.test(part));
  return parts.find(mentionsFood) ?? parts[0] ?? '';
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
  const title = getPageTitle(root);
  const precedingLines = lines.slice(0, ingredients.start);
  const isHeading = (line: PageLine) => /^h[1-3]$/.test(line.element.tag) && !SECTION_TITLE.test(line.text);
  const isName = (line: PageLine) => isHeading(line) && isSimilarToTitle(line.text, title);
  const mainHeading = precedingLines.findLast(line => line.element.tag === 'h1' && isName(line));
  const heading = precedingLines.slice(-MAX_CARD_LINE_COUNT).findLast(isName) ?? mainHeading;
  const name = heading?.text ?? (title || precedingLines.findLast(isHeading)?.text);
  return name?.replace(/^recipe: /i, '') ?? null;
}

/** Tells an ingredient list from any other list of counted things. */
function listsFoods(lines: string[]): boolean {
  const sample = lines.slice(0, 12);
  return sample.filter(line => mentionsFood(line) || hasMeasuredAmount(line)).length >= sample.length / 2;
}

/** Reads a recipe from the text and layout of a page, for pages whose structured data is absent or incomplete. */
export function readVisibleRecipe(root: HtmlElement): RecipeText | null {
  const lines = normalizeLines(getPageLines(root));
  const ingredients = findIngredientList(lines);
  const ingredientLines = ingredients?.members.map(line => line.text) ?? [];
  if (!ingredients || !listsFoods(ingredientLines)) return null;
  return {
    name: findName(root, lines, ingredients),
    servings: findVisibleServings(root, lines, ingredients),
    ingredientLines,
    steps: findSteps(lines, ingredients),
  };
}
