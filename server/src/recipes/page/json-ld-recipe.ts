import type { RecipeText } from '../recipe.types';
import { listsFoods } from '../text/line-kinds';
import { findServings, parseYield } from '../text/servings';
import type { HtmlElement } from './html-tree';
import { readIngredientLines } from './json-ingredients';
import { readSteps } from './json-steps';
import { listValues, readText } from './json-values';
import { findJsonObjects, isJsonObject, type JsonObject } from './page-json';
import { getPageTitle, isSimilarToTitle, removeSiteName } from './page-title';

const RECIPE_TYPE = /(?:^|[/:])recipe$/i;
const MAX_RECIPE_COUNT = 20;

function isRecipe(object: JsonObject): boolean {
  const types = [object['@type'] ?? object.type].flat();
  return 'recipeIngredient' in object || types.some(type => typeof type === 'string' && RECIPE_TYPE.test(type));
}

/** Reads "schema:name" and "Name" as "name". */
function normalizeKeys(object: JsonObject): JsonObject {
  const normalizeKey = (key: string) =>
    key.slice(key.lastIndexOf(':') + 1).replace(/^[A-Z]/, initial => initial.toLowerCase());
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [normalizeKey(key), value]));
}

function getIngredients(recipe: JsonObject): unknown {
  return (
    recipe.recipeIngredient ??
    recipe.recipeIngredients ??
    recipe.ingredients ??
    recipe.ingredientGroups ??
    recipe.supply
  );
}

function getInstructions(recipe: JsonObject): unknown {
  return (
    recipe.recipeInstructions ??
    recipe.instructions ??
    recipe.step ??
    recipe.steps ??
    recipe.directions ??
    recipe.method
  );
}

function getName(recipe: JsonObject): string {
  return readText(recipe.name ?? recipe.headline ?? recipe.title);
}

function hasIngredients(recipe: JsonObject): boolean {
  return listValues(getIngredients(recipe)).some(Boolean);
}

/** Of the yields "1 loaf" and "8 servings", the second is the servings. */
function readServings(recipe: JsonObject): number | null {
  const texts = listValues(recipe.recipeYield ?? recipe.yield ?? recipe.servings ?? recipe.serves).map(entry =>
    readText(isJsonObject(entry) ? (entry.value ?? entry.minValue ?? entry) : entry),
  );
  const servings = texts.map(parseYield).find(count => count !== null) ?? null;
  return servings === 1 ? (findServings(texts.join('; ')) ?? servings) : servings;
}

/** Prefers a recipe with ingredients and steps, and of several the one that the page is named after. */
function selectRecipe(recipes: JsonObject[], root: HtmlElement): JsonObject | undefined {
  const withIngredients = recipes.filter(hasIngredients).slice(0, MAX_RECIPE_COUNT);
  const withSteps = withIngredients.filter(getInstructions);
  const title = withSteps.length > 1 ? getPageTitle(root) : null;
  const namedRecipe = title ? withSteps.find(recipe => isSimilarToTitle(getName(recipe), title)) : undefined;
  return namedRecipe ?? withSteps[0] ?? withIngredients[0] ?? recipes[0];
}

function readRecipe(recipes: JsonObject[], objects: JsonObject[], root: HtmlElement): RecipeText | null {
  const recipe = selectRecipe(recipes.map(normalizeKeys), root);
  if (!recipe) return null;
  const targets = objects.filter(object => '@id' in object && Object.keys(object).length > 1);
  const name = removeSiteName(getName(recipe), root);
  return {
    name: name || null,
    servings: readServings(recipe),
    ingredientLines: readIngredientLines(getIngredients(recipe)),
    steps: readSteps(getInstructions(recipe), name, new Map(targets.map(object => [object['@id'], object]))),
  };
}

/** Reads the schema.org recipe in a page's JSON-LD, or in the state of a client-rendered page. Any field may be empty. */
export function readJsonLdRecipe(root: HtmlElement): RecipeText | null {
  const objects = findJsonObjects(root, /recipe|howto/i, /recipeIngredient\\*"/);
  return readRecipe(objects.filter(isRecipe), objects, root);
}

/** Reads any JSON object that has ingredients and steps: a site's own format, or a `HowTo` whose supplies are foods. */
export function readUntypedJsonRecipe(root: HtmlElement): RecipeText | null {
  const objects = findJsonObjects(root, /"supply"/, /"ingredient(?:s|Groups)\\*"/);
  const recipe = readRecipe(
    objects.filter(object => hasIngredients(object) && getInstructions(object)),
    objects,
    root,
  );
  return recipe && listsFoods(recipe.ingredientLines) ? recipe : null;
}
