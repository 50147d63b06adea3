import type { RecipeText } from '../recipe.types';
import { listsFoods, mentionsFood } from '../text/line-kinds';
import type { HtmlElement } from './html-tree';
import { normalizeLines } from './normalize-lines';
import { getPageLines, type PageLine } from './page-lines';
import { getPageTitle, isSimilarToTitle } from './page-title';
import { findIngredientList, type LineRange } from './visible-ingredients';
import { findVisibleServings } from './visible-servings';
import { findSteps } from './visible-steps';

/** How many lines above the ingredient list the heading of its card may be. */
const MAX_CARD_LINE_COUNT = 25;
const MAX_INTRODUCTION_LINE_COUNT = 4;
const SECTION_TITLE = /^(?:with|and|for|why|what|more)\b|\b(?:ingredients|tips|recipes|video|faqs?)\b|[?:]$/i;

/** Takes the heading of the recipe card, else the page's main heading, else the page title. */
function findName(root: HtmlElement, lines: PageLine[], ingredients: LineRange): string | null {
  const title = getPageTitle(root);
  const precedingLines = lines.slice(0, ingredients.start);
  const isHeading = (line: PageLine) => /^h[1-3]$/.test(line.element.tag) && !SECTION_TITLE.test(line.text);
  const isName = (line: PageLine) => isHeading(line) && isSimilarToTitle(line.text, title);
  const mainHeading = precedingLines.findLast(line => line.element.tag === 'h1' && isName(line));
  const heading = precedingLines.slice(-MAX_CARD_LINE_COUNT).findLast(isName) ?? mainHeading;
  // A newsletter's title is about something else, and the recipe has its own heading just above the list.
  const nearestHeading = precedingLines
    .slice(-MAX_INTRODUCTION_LINE_COUNT)
    .findLast(line => isHeading(line) && mentionsFood(line.text));
  if (nearestHeading && !mentionsFood(heading?.text ?? title)) return nearestHeading.text;
  const name = heading?.text ?? (title || precedingLines.findLast(isHeading)?.text);
  return name?.replace(/^recipe: /i, '') ?? null;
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
