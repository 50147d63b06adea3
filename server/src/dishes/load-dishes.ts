import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { load } from 'js-yaml';
import { z } from 'zod';
import type { RecipeIngredient } from '../recipe-changes/recipe-content.types';
import { createDish } from './create-dish';
import { BARE_NAME_READINGS, MEAL_TYPES, type LibraryDish } from './dish.types';

const DATA_DIRECTORY = join(__dirname, 'data');

const INGREDIENT_PATTERN =
  /^(?:(?<quantity>[\d.]+) (?:(?<unit>g|kg|ml|l|tsp|tbsp|can|clove|bunch|slice|sheet|stick|pack|jar)(?:e?s)? )?)?(?<name>.+)$/;

const mealTypesSchema = z.array(z.enum(MEAL_TYPES)).min(1);

const dishFileSchema = z.strictObject({
  cuisine: z.string().nullable().default(null),
  mealTypes: mealTypesSchema,
  dishes: z.array(
    z.strictObject({
      name: z.string(),
      isEveryday: z.boolean().default(false),
      aliases: z.array(z.string()).default([]),
      baseNames: z.array(z.string()).default([]),
      bareNameReading: z.enum(BARE_NAME_READINGS).default('dish'),
      mealTypes: mealTypesSchema.optional(),
      servings: z.int().positive().default(4),
      ingredients: z.string(),
      steps: z.array(z.string()).min(1),
    }),
  ),
});

function parseIngredient(text: string): RecipeIngredient {
  const { quantity, unit, name = text } = INGREDIENT_PATTERN.exec(text)?.groups ?? {};
  return { quantity: quantity ? Number(quantity) : null, unit: unit ?? null, name, note: null };
}

function loadDishFile(fileName: string): LibraryDish[] {
  const file = dishFileSchema.parse(load(readFileSync(join(DATA_DIRECTORY, fileName), 'utf8')));
  return file.dishes.map(
    ({ isEveryday, aliases, baseNames, bareNameReading, mealTypes = file.mealTypes, ...entry }) => {
      const content = { ...entry, ingredients: entry.ingredients.split(', ').map(parseIngredient) };
      const classification = { mealTypes, cuisine: file.cuisine, bareNameReading, recipeId: null };
      return { ...createDish(content, classification), isEveryday, aliases, baseNames };
    },
  );
}

export function loadDishes(): LibraryDish[] {
  return readdirSync(DATA_DIRECTORY)
    .filter(fileName => fileName.endsWith('.yaml'))
    .sort()
    .flatMap(loadDishFile);
}
