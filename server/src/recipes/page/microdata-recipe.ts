import type { RecipeText } from '../recipe.types';
import { cleanText, splitNumberedSteps } from '../text/clean-text';
import { getSectionHeading } from '../text/line-kinds';
import { parseYield } from '../text/servings';
import { findElements, type HtmlElement } from './html-tree';
import { getPageLines } from './page-lines';

const MAX_PROPERTY_COUNT = 300;

function isRecipeScope({ attributes }: HtmlElement): boolean {
  return /(?:^|[/:])recipe\/?(?:$|\s)/i.test(attributes.itemtype ?? attributes.typeof ?? '');
}

/** An author, a review or a video has its own `name`, which is not the recipe's. */
function isNestedScope({ attributes }: HtmlElement): boolean {
  return attributes.itemscope !== undefined || attributes.typeof !== undefined;
}

function findProperties(scope: HtmlElement, propertyName: RegExp): HtmlElement[] {
  const isMatch = ({ attributes }: HtmlElement) => propertyName.test(attributes.itemprop ?? attributes.property ?? '');
  return findElements(scope, isMatch, isNestedScope).slice(0, MAX_PROPERTY_COUNT);
}

function readLines(element: HtmlElement): string[] {
  if (element.attributes.content) return [cleanText(element.attributes.content)];
  return getPageLines(element)
    .map(line => line.text)
    .filter(text => getSectionHeading(text) === null);
}

function readText(element: HtmlElement | undefined): string {
  return element ? readLines(element).join(' ') : '';
}

function findIngredients(scope: HtmlElement): HtmlElement[] {
  return findProperties(scope, /\b(?:recipeIngredients?|ingredients?)\b/i);
}

/** Reads the first recipe with ingredients that is marked up with microdata or RDFa. Any field may be empty. */
export function readMicrodataRecipe(root: HtmlElement): RecipeText | null {
  const scopes = findElements(root, isRecipeScope);
  const scope = scopes.find(candidate => findIngredients(candidate).length > 0) ?? scopes[0];
  if (!scope) return null;
  const ingredients = findIngredients(scope);
  return {
    name: readText(findProperties(scope, /\bname\b/)[0]) || null,
    servings: parseYield(readText(findProperties(scope, /\b(?:recipeYield|yield)\b/i)[0])),
    ingredientLines:
      ingredients.length === 1 ? ingredients.flatMap(readLines) : ingredients.map(readText).filter(Boolean),
    steps: findProperties(scope, /\b(?:recipeInstructions?|instructions|step)\b/i)
      .flatMap(readLines)
      .flatMap(splitNumberedSteps),
  };
}
