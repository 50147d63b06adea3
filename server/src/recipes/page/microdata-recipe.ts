import type { RecipeText } from '../recipe.types';
import { cleanText, splitNumberedSteps } from '../text/clean-text';
import { getSectionHeading } from '../text/line-kinds';
import { parseYield } from '../text/servings';
import { findElements, type HtmlElement } from './html-tree';
import { getPageLines } from './page-lines';

const MAX_PROPERTY_COUNT = 300;

/** A way of marking up a recipe in attributes. */
interface Format {
  isRecipeScope(element: HtmlElement): boolean;
  getPropertyNames(element: HtmlElement): string;
  patterns: Record<'name' | 'yield' | 'ingredient' | 'instructions', RegExp>;
}

const MICRODATA: Format = {
  isRecipeScope: ({ attributes }) =>
    /(?:^|[/:])recipe\/?(?:$|\s)/i.test(attributes.itemtype ?? attributes.typeof ?? ''),
  getPropertyNames: ({ attributes }) => attributes.itemprop ?? attributes.property ?? '',
  patterns: {
    name: /\bname\b/,
    yield: /\b(?:recipeYield|yield)\b/i,
    ingredient: /\b(?:recipeIngredients?|ingredients?)\b/i,
    instructions: /\b(?:recipeInstructions?|instructions|step)\b/i,
  },
};

const HRECIPE: Format = {
  isRecipeScope: ({ attributes }) => /(?:^|\s)h-?recipe(?:$|\s)/i.test(attributes.class ?? ''),
  getPropertyNames: ({ attributes }) => attributes.class ?? '',
  patterns: {
    name: /(?:^|\s)(?:fn|p-name)(?:$|\s)/,
    yield: /(?:^|\s)(?:p-)?yield(?:$|\s)/,
    ingredient: /(?:^|\s)(?:p-)?ingredient(?:$|\s)/,
    instructions: /(?:^|\s)(?:e-)?instructions?(?:$|\s)/,
  },
};

/** An author, a review or a video has its own name, which is not the recipe's. */
function isNestedScope({ attributes }: HtmlElement): boolean {
  const isAuthor = attributes.itemprop === 'author' || /\b(?:vcard|h-card)\b/.test(attributes.class ?? '');
  return attributes.itemscope !== undefined || attributes.typeof !== undefined || isAuthor;
}

function findProperties(scope: HtmlElement, format: Format, pattern: RegExp): HtmlElement[] {
  const isMatch = (element: HtmlElement) => pattern.test(format.getPropertyNames(element));
  return findElements(scope, isMatch, isNestedScope).slice(0, MAX_PROPERTY_COUNT);
}

function readLines(element: HtmlElement): string[] {
  const value = element.tag === 'input' ? element.attributes.value : element.attributes.content;
  if (value) return [cleanText(value)];
  return getPageLines(element)
    .map(line => line.text)
    .filter(text => getSectionHeading(text) === null);
}

function readText(element: HtmlElement | undefined): string {
  return element ? readLines(element).join(' ') : '';
}

/** A step that marks its `text` also holds a number, a photo or links. */
function readStepLines(element: HtmlElement): string[] {
  const texts = findElements(element, ({ attributes }) => attributes.itemprop === 'text');
  return (texts.length > 0 ? texts : [element]).flatMap(readLines).flatMap(splitNumberedSteps);
}

function readRecipe(root: HtmlElement, format: Format): RecipeText | null {
  const { patterns } = format;
  const scopes = findElements(root, format.isRecipeScope);
  const [firstScope] = scopes;
  if (!firstScope) return null;
  // An unclosed or misplaced tag can leave the properties outside their scope.
  const scope =
    [...scopes, root].find(candidate => findProperties(candidate, format, patterns.ingredient).length > 0) ??
    firstScope;
  const ingredients = findProperties(scope, format, patterns.ingredient);
  return {
    name: readText(findProperties(scope === root ? firstScope : scope, format, patterns.name)[0]) || null,
    servings: parseYield(readText(findProperties(scope, format, patterns.yield)[0])),
    ingredientLines:
      ingredients.length === 1 ? ingredients.flatMap(readLines) : ingredients.map(readText).filter(Boolean),
    steps: findProperties(scope, format, patterns.instructions).flatMap(readStepLines),
  };
}

/** Reads the first recipe with ingredients that is marked up with microdata or RDFa. Any field may be empty. */
export function readMicrodataRecipe(root: HtmlElement): RecipeText | null {
  return readRecipe(root, MICRODATA);
}

/** Does the same for the hRecipe and h-recipe microformats. */
export function readMicroformatRecipe(root: HtmlElement): RecipeText | null {
  return readRecipe(root, HRECIPE);
}
