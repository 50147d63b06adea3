import type {
  CreateRecipeDto,
  RecipeChangeRequestDto,
  RecipeContentDto,
  RecipeDraftDto,
  RecipeDto,
  RecipeSharingDto,
  RecipeVersionDto,
  UpdateRecipeDto,
} from '../../src/services/generated';
import { RouteError, type RouteHandlers, type RouteRequest } from './routeHandlers';

const FIXED_DRAFT: RecipeDraftDto = {
  name: 'Red lentil dal',
  servings: 4,
  ingredients: [{ quantity: 250, unit: 'g', name: 'red lentils', note: null, conflicts: [] }],
  steps: ['Simmer until soft.'],
  illustration: 'pot-of-food',
};

function addMarks({ name, servings, ingredients, steps }: RecipeContentDto) {
  return { name, servings, steps, ingredients: ingredients.map(ingredient => ({ conflicts: [], ...ingredient })) };
}

export class RecipeRecords {
  readonly recipeById = new Map<string, RecipeDto>();
  readonly versionsByRecipeId = new Map<string, RecipeVersionDto[]>();

  addRecipe(recipe: CreateRecipeDto & Partial<RecipeDto>): RecipeDto {
    const defaults = {
      ownerId: '',
      illustration: 'pot-of-food',
      sourceUrl: null,
      currentVersion: 1,
      isPrivate: false,
      isReadOnly: false,
    };
    const stored = { ...defaults, updatedAt: new Date().toISOString(), ...recipe, ...addMarks(recipe) };
    this.recipeById.set(stored.id, stored);
    return stored;
  }

  getRecipe(id = ''): RecipeDto {
    const recipe = this.recipeById.get(id);
    if (!recipe) throw new RouteError(404, 'This recipe is no longer available.', 'notFound');
    return recipe;
  }

  getVersions(id = ''): RecipeVersionDto[] {
    return this.versionsByRecipeId.get(id) ?? [];
  }

  saveVersion(id: string | undefined, content: RecipeContentDto): RecipeDto {
    const recipe = this.getRecipe(id);
    const version = {
      version: recipe.currentVersion,
      snapshot: recipe,
      reason: 'Before editing',
      createdAt: recipe.updatedAt,
    };
    this.versionsByRecipeId.set(recipe.id, [version, ...this.getVersions(id)]);
    return this.addRecipe({ ...recipe, ...addMarks(content), currentVersion: recipe.currentVersion + 1 });
  }
}

export function createRecipeHandlers(records: RecipeRecords): RouteHandlers {
  return {
    getRecipes: () => [...records.recipeById.values()],
    getRecipe: ({ params }) => records.getRecipe(params.id),
    createRecipe: ({ account, body }: RouteRequest<CreateRecipeDto>) =>
      records.addRecipe({ ...body, ...addMarks(body), ownerId: account.id }),
    updateRecipe: ({ params, body }: RouteRequest<UpdateRecipeDto>) => records.saveVersion(params.id, body),
    setRecipeSharing: ({ params, body }: RouteRequest<RecipeSharingDto>) =>
      Object.assign(records.getRecipe(params.id), body),
    deleteRecipe: ({ params }) => void records.recipeById.delete(params.id ?? ''),
    getRecipeVersions: ({ params }) => records.getVersions(params.id),
    restoreRecipeVersion({ params }) {
      const earlier = records.getVersions(params.id).find(({ version }) => version === Number(params.version));
      return records.saveVersion(params.id, earlier?.snapshot ?? records.getRecipe(params.id));
    },
    extractRecipe: () => FIXED_DRAFT,
    readRecipeText: () => FIXED_DRAFT,
    readRecipePhotoText: () => FIXED_DRAFT,
    changeRecipe: ({ body }: RouteRequest<RecipeChangeRequestDto>) =>
      addMarks({ ...FIXED_DRAFT, servings: body.recipe.servings }),
  };
}
