import { HttpStatus, Injectable } from '@nestjs/common';
import { AiUsageService } from '../ai/ai-usage.service';
import { RecipeGenerationService } from '../ai/recipe-generation.service';
import type { AuthenticatedUser } from '../auth/authenticated-user';
import { ApiException } from '../errors/api.exception';
import { PeopleService } from '../households/people.service';
import { MAX_TEXT_LENGTH } from '../parsing/limits';
import { changeRecipe } from '../recipe-changes/change-recipe';
import type { RecipeContent } from '../recipe-changes/recipe-content.types';
import { chooseIllustration } from './choose-illustration';
import type { ChangedRecipeDto, RecipeDraftDto } from './dto/recipe-import.dto';
import { extractRecipe } from './page/extract-recipe';
import { PageTooComplexError } from './page/html-tree';
import type { LineBox } from './photo/page-layout';
import { readPhotoText } from './photo/read-photo-text';
import { isSameContent, normalizeContent } from './recipe-content';
import { createDraft, type RecipeDraft } from './recipe-draft';
import { MAX_PAGE_BYTES } from './recipe-limits';
import { RecipeViewsService } from './recipe-views.service';
import { findDescribedRecipe, isDescription } from './text/described-recipe';
import { parseRecipeText } from './text/parse-recipe-text';

function createNoRecipeException(message: string): ApiException {
  return new ApiException(HttpStatus.UNPROCESSABLE_ENTITY, 'noRecipeFound', message);
}

function createPageTooLargeException(): ApiException {
  return new ApiException(HttpStatus.PAYLOAD_TOO_LARGE, 'pageTooLarge', 'That page is too large to read.');
}

@Injectable()
export class RecipeDraftsService {
  constructor(
    private readonly aiUsageService: AiUsageService,
    private readonly generationService: RecipeGenerationService,
    private readonly peopleService: PeopleService,
    private readonly viewsService: RecipeViewsService,
  ) {}

  async readPage(user: AuthenticatedUser, html: string): Promise<RecipeDraftDto> {
    if (Buffer.byteLength(html) > MAX_PAGE_BYTES) throw createPageTooLargeException();
    const recipe = await extractRecipe(html).catch((error: unknown) => {
      throw error instanceof PageTooComplexError ? createPageTooLargeException() : error;
    });
    if (!recipe) throw createNoRecipeException('We couldn’t find a recipe on that page.');
    return this.presentDraft(user, createDraft(recipe));
  }

  async readText(user: AuthenticatedUser, text: string): Promise<RecipeDraftDto> {
    const recipeText = parseRecipeText(text);
    if (recipeText && !isDescription(text, recipeText)) return this.recordDraft(user, text, createDraft(recipeText));
    const people = await this.peopleService.getRestrictions(user.householdId);
    const described = findDescribedRecipe(text, { people, defaultServings: user.defaultServings });
    if (described) return this.recordDraft(user, text, described);
    const generated = await this.generationService.generateRecipe(user.id, text);
    if (generated) return this.presentDraft(user, generated);
    throw createNoRecipeException('We don’t know that dish yet. Try another name, or paste its ingredients and steps.');
  }

  async readPhotos(user: AuthenticatedUser, pages: LineBox[][]): Promise<RecipeDraftDto> {
    if (pages.flat().reduce((length, line) => length + line.text.length, 0) > MAX_TEXT_LENGTH) {
      const message = 'Those photos hold too much text. Add one recipe at a time.';
      throw new ApiException(HttpStatus.PAYLOAD_TOO_LARGE, 'textTooLong', message);
    }
    const text = readPhotoText(pages);
    const recipeText = parseRecipeText(text);
    if (!recipeText) throw createNoRecipeException('We couldn’t find a list of ingredients in that photo.');
    return this.recordDraft(user, text, createDraft(recipeText));
  }

  /** The built-in rules go first; a request that they do not understand goes to the language model, if any. */
  async changeRecipe(user: AuthenticatedUser, content: RecipeContent, request: string): Promise<ChangedRecipeDto> {
    const recipe = normalizeContent(content);
    const ruleResult = changeRecipe(recipe, request);
    if (ruleResult)
      await this.aiUsageService.recordText(user.id, JSON.stringify([recipe, request]), JSON.stringify(ruleResult));
    const changed = ruleResult ?? (await this.generationService.changeRecipe(user.id, recipe, request));
    if (!changed || isSameContent({ ...changed, name: recipe.name }, recipe)) {
      throw new ApiException(HttpStatus.UNPROCESSABLE_ENTITY, 'recipeNotChanged', "Couldn't change recipe, try again");
    }
    const markIngredient = await this.viewsService.getIngredientMarker(user);
    return {
      name: changed.name,
      servings: changed.servings,
      ingredients: changed.ingredients.map(markIngredient),
      steps: changed.steps,
    };
  }

  private async recordDraft(user: AuthenticatedUser, inputText: string, draft: RecipeDraft): Promise<RecipeDraftDto> {
    await this.aiUsageService.recordText(user.id, inputText, JSON.stringify(draft));
    return this.presentDraft(user, draft);
  }

  private async presentDraft(user: AuthenticatedUser, draft: RecipeDraft): Promise<RecipeDraftDto> {
    const markIngredient = await this.viewsService.getIngredientMarker(user);
    const { name, servings, ingredients, steps } = draft;
    return {
      name,
      servings,
      ingredients: ingredients.map(markIngredient),
      steps,
      illustration: chooseIllustration(draft),
    };
  }
}
