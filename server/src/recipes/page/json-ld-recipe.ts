import { MAX_TEXT_LENGTH } from '../../parsing/limits';
import type { RecipeText } from '../recipe.types';
import { removeStepMarker, splitNumberedSteps } from '../text/clean-text';
import { parseYield } from '../text/servings';
import { parseFragment, type HtmlElement } from './html-tree';
import { isJsonObject, readJsonLd, type JsonLdGraph, type JsonObject } from './json-ld';
import { getPageLines } from './page-lines';

const MAX_NESTING_DEPTH = 4;
const MAX_VALUE_COUNT = 300;

function convertHtmlToLines(html: string): string[] {
  const htmlWithBreaks = html
    .slice(0, MAX_TEXT_LENGTH)
    .split(/[\r\n]+/, MAX_VALUE_COUNT)
    .join('<br>');
  return getPageLines(parseFragment(htmlWithBreaks)).map(line => line.text);
}

/** JSON-LD strings hold markup and entities, often escaped twice ("&amp;amp;", "&lt;p&gt;"). */
function readLines(value: unknown): string[] {
  const literal = isJsonObject(value) ? value['@value'] : value;
  if (typeof literal !== 'string' && typeof literal !== 'number') return [];
  return convertHtmlToLines(String(literal)).flatMap(line => (/[&<]/.test(line) ? convertHtmlToLines(line) : line));
}

function readText(value: unknown): string {
  return readLines(Array.isArray(value) ? value[0] : value).join(' ');
}

function listValues(value: unknown): unknown[] {
  return [value].flat(MAX_NESTING_DEPTH).slice(0, MAX_VALUE_COUNT);
}

function readIngredient(entry: unknown): string {
  if (!isJsonObject(entry)) return readText(entry);
  return [entry.value ?? entry.amount, entry.unitText, entry.name ?? entry.text ?? entry]
    .map(readText)
    .join(' ')
    .trim();
}

function readIngredientLines(value: unknown): string[] {
  const entries = listValues(isJsonObject(value) ? (value.itemListElement ?? value) : value);
  if (entries.length > 1 || isJsonObject(entries[0])) return entries.map(readIngredient).filter(Boolean);
  // The whole list is one string, with line breaks or commas between the ingredients.
  const lines = readLines(entries[0]);
  return lines.length > 1 ? lines : lines.flatMap(line => line.split(/(?:[,;] |(?<!\d),)(?=[\d¼-¾])/));
}

/** Prefixes the first of `steps` with `title`, unless the title only numbers or repeats it. */
function addTitle(title: string, steps: string[]): string[] {
  const [firstStep, ...laterSteps] = steps;
  const label = removeStepMarker(title).replace(/[.:…\s]{1,5}$/, '');
  if (firstStep === undefined) return label ? [title] : [];
  const isRedundant = firstStep.toLowerCase().includes(label.toLowerCase().slice(0, 40)) && label.length > 20;
  if (!label || isRedundant || firstStep.startsWith(label) || /^(?:instructions|directions|method)$/i.test(label))
    return steps;
  return [`${label}: ${firstStep}`, ...laterSteps];
}

function readSteps(instructions: unknown, graph: JsonLdGraph): string[] {
  const visitedSteps = new Set<JsonObject>();
  function readValue(value: unknown): string[] {
    return listValues(value).flatMap(entry => {
      if (!isJsonObject(entry) || '@value' in entry)
        return readLines(entry).flatMap(splitNumberedSteps).map(removeStepMarker);
      const step = graph.objectsById.get(entry['@id']);
      return readStep(step && Object.keys(entry).length === 1 ? step : entry);
    });
  }
  // References can form cycles, so each object is read once.
  function readStep(step: JsonObject): string[] {
    if (visitedSteps.has(step) || visitedSteps.size >= MAX_VALUE_COUNT) return [];
    visitedSteps.add(step);
    const content = step.itemListElement ?? step.steps ?? step.item ?? (step.text || step.description);
    return addTitle(readText(step.name), readValue(content).filter(Boolean));
  }
  return readValue(instructions);
}

function readServings(recipe: JsonObject): number | null {
  const yields = listValues(recipe.recipeYield ?? recipe.yield).map(entry =>
    parseYield(readText(isJsonObject(entry) ? (entry.value ?? entry.minValue ?? entry) : entry)),
  );
  return yields.find(servings => servings !== null) ?? null;
}

function getIngredients(recipe: JsonObject): unknown {
  return recipe.recipeIngredient ?? recipe.recipeIngredients ?? recipe.ingredients;
}

/** Returns the first recipe with ingredients that the page declares in JSON, else the first one. Any field may be empty. */
export function readJsonLdRecipe(root: HtmlElement): RecipeText | null {
  const graph = readJsonLd(root);
  const withIngredients = graph.recipes.filter(recipe => listValues(getIngredients(recipe)).some(Boolean));
  const recipe =
    withIngredients.find(candidate => candidate.recipeInstructions) ?? withIngredients[0] ?? graph.recipes[0];
  if (!recipe) return null;
  return {
    name: readText(recipe.name ?? recipe.headline).split(' | ')[0] || null,
    servings: readServings(recipe),
    ingredientLines: readIngredientLines(getIngredients(recipe)),
    steps: readSteps(recipe.recipeInstructions ?? recipe.instructions ?? recipe.step, graph),
  };
}
