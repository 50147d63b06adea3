import { randomUUID } from 'node:crypto';
import type { INestApplicationContext } from '@nestjs/common';
import type { AuthenticatedUser } from '../../src/auth/authenticated-user';
import { parseIngredientLine } from '../../src/parsing/ingredients/parse-ingredient-line';
import { RecipesService } from '../../src/recipes/recipes.service';
import { SAMPLE_RECIPES, WEEKNIGHT_CURRY, type SampleRecipe } from './sample-recipes';

function createContent({ ingredientLines, ...recipe }: SampleRecipe) {
  return { ...recipe, ingredients: ingredientLines.map(line => parseIngredientLine(line)) };
}

/** The curry is saved last and in three versions, so that it heads the list and has a history. */
export async function seedRecipes(app: INestApplicationContext, owner: AuthenticatedUser): Promise<void> {
  const recipesService = app.get(RecipesService);
  for (const recipe of SAMPLE_RECIPES) {
    await recipesService.createRecipe(owner, { ...createContent(recipe), id: randomUUID() });
  }

  const id = randomUUID();
  const mildCurry = createContent(WEEKNIGHT_CURRY);
  const hotCurry = {
    ...mildCurry,
    ingredients: [...mildCurry.ingredients, parseIngredientLine('2 red chillies, sliced')],
  };
  await recipesService.createRecipe(owner, { ...hotCurry, id, name: 'Chicken curry' });
  await recipesService.updateRecipe(owner, id, { ...hotCurry, baseVersion: 1 });
  await recipesService.updateRecipe(owner, id, { ...mildCurry, baseVersion: 2, changeRequest: 'Make it milder' });
}
