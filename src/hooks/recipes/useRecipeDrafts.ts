import { useMutation } from '@tanstack/react-query';
import { usePlatform } from '../../contexts/PlatformContext';
import type { PageResult } from '../../platform/recipeSources';
import { getErrorMessage } from '../../services/apiErrors';
import {
  changeRecipe,
  extractRecipe,
  readRecipePhotoText,
  readRecipeText,
  type RecipeContentDto,
} from '../../services/generated';

/** A page can be megabytes to upload, and a language model can be slow to answer. */
const DRAFT_TIMEOUT_MS = 60_000;

const DOWNLOAD_MESSAGES: Record<Exclude<PageResult['outcome'], 'downloaded'>, string> = {
  timeout: 'That page took too long to load.',
  tooLarge: 'That page is too large to read.',
  failed: 'Check the link and your connection, then try again.',
};

/** A failure on the phone, before any request. Its message is worded for the screen. */
class RecipeSourceError extends Error {}

export function getImportErrorMessage(error: unknown): string {
  return error instanceof RecipeSourceError ? error.message : getErrorMessage(error);
}

export function useReadRecipeText() {
  return useMutation({
    mutationFn: async (text: string) => (await readRecipeText({ body: { text }, timeout: DRAFT_TIMEOUT_MS })).data,
  });
}

/** The phone downloads the page without the session token; only its HTML goes to the server. */
export function useReadRecipePage() {
  const { pageDownloader } = usePlatform();
  return useMutation({
    async mutationFn(url: string) {
      const page = await pageDownloader.downloadPage(url);
      if (page.outcome !== 'downloaded') throw new RecipeSourceError(DOWNLOAD_MESSAGES[page.outcome]);
      return (await extractRecipe({ body: { url, html: page.html }, timeout: DRAFT_TIMEOUT_MS })).data;
    },
  });
}

/** The phone reads the photos; only their text goes to the server. */
export function useReadRecipePhotos() {
  const { transcriber } = usePlatform();
  return useMutation({
    async mutationFn(imageUris: string[]) {
      const pages = [];
      for (const imageUri of imageUris) {
        const lines = await transcriber.recognizeText(imageUri).catch(() => {
          throw new RecipeSourceError('We couldn’t open that photo. Try taking it again.');
        });
        pages.push({ lines });
      }
      return (await readRecipePhotoText({ body: { pages } })).data;
    },
  });
}

export function useChangeRecipe() {
  return useMutation({
    mutationFn: async ({ recipe, request }: { recipe: RecipeContentDto; request: string }) => {
      // The AI sees only the recipe's text: no ids, and no avoidance marks, which name people.
      const { name, servings, steps } = recipe;
      const ingredients = recipe.ingredients.map(({ quantity, unit, name: ingredientName, note }) => ({
        quantity,
        unit,
        name: ingredientName,
        note,
      }));
      return (
        await changeRecipe({
          body: { recipe: { name, servings, ingredients, steps }, request },
          timeout: DRAFT_TIMEOUT_MS,
        })
      ).data;
    },
  });
}
