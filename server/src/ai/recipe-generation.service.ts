import { Inject, Injectable, Logger } from '@nestjs/common';
import { z } from 'zod';
import { parseIngredientLine } from '../parsing/ingredients/parse-ingredient-line';
import { MAX_NAME_LENGTH, MAX_SERVINGS } from '../parsing/limits';
import type { RecipeContent, RecipeIngredient } from '../recipe-changes/recipe-content.types';
import { AiUsageService } from './ai-usage.service';
import { LanguageModel } from './language-model/language-model';

// Ingredients are lines of text, so the project's own parser decides their units and quantities.
const recipeSchema = z.object({
  name: z.string().trim().min(1).max(MAX_NAME_LENGTH),
  servings: z.int().min(1).max(MAX_SERVINGS),
  ingredients: z.array(z.string().trim().min(1).max(MAX_NAME_LENGTH)).max(100),
  steps: z.array(z.string().trim().min(1).max(2000)).max(100),
});

const FORMAT_INSTRUCTIONS = 'Write each ingredient as one line with its amount first, such as "200 g rice".';
const GENERATE_INSTRUCTIONS = `The user names a dish. Write a home recipe for it with short steps. ${FORMAT_INSTRUCTIONS}
If the text does not name a dish, return no ingredients.`;
const CHANGE_INSTRUCTIONS = `The user gives a recipe and a request. Return the whole recipe with that change made in its name,
ingredients and steps, and nothing else changed. ${FORMAT_INSTRUCTIONS} If the request is unclear, return no ingredients.`;

function formatIngredient({ quantity, unit, name, note }: RecipeIngredient): string {
  const line = [quantity, unit, name].filter(Boolean).join(' ');
  return note ? `${line}, ${note}` : line;
}

/** Extends the built-in rules with the optional language model. Each method returns null without one, or when it fails. */
@Injectable()
export class RecipeGenerationService {
  private readonly logger = new Logger(RecipeGenerationService.name);

  constructor(
    @Inject(LanguageModel) private readonly languageModel: LanguageModel | null,
    private readonly aiUsageService: AiUsageService,
  ) {}

  get hasLanguageModel(): boolean {
    return this.languageModel !== null;
  }

  generateRecipe(userId: string, dishName: string): Promise<RecipeContent | null> {
    return this.completeRecipe(userId, GENERATE_INSTRUCTIONS, dishName);
  }

  /** Also returns null when the answer has the same ingredients and steps as `recipe`. */
  async changeRecipe(userId: string, recipe: RecipeContent, request: string): Promise<RecipeContent | null> {
    const { name, servings, steps } = recipe;
    const ingredients = recipe.ingredients.map(formatIngredient);
    const text = JSON.stringify({ recipe: { name, servings, ingredients, steps }, request });
    const changedRecipe = await this.completeRecipe(userId, CHANGE_INSTRUCTIONS, text, recipe.ingredients);
    const changedLines = changedRecipe && [...changedRecipe.ingredients.map(formatIngredient), ...changedRecipe.steps];
    return changedLines?.join('\n') === [...ingredients, ...steps].join('\n') ? null : changedRecipe;
  }

  /** A line that repeats one of `originalIngredients` gives that ingredient back exactly. */
  private async completeRecipe(
    userId: string,
    instructions: string,
    text: string,
    originalIngredients: readonly RecipeIngredient[] = [],
  ): Promise<RecipeContent | null> {
    const completion = await this.languageModel
      ?.complete({ instructions, text, schema: recipeSchema })
      .catch((error: Error) => {
        // The message of a parse error can quote the response, which may hold list text.
        this.logger.warn(`The language model request failed with ${error.name}`);
      });
    if (!completion) return null;

    await this.aiUsageService.recordTokens(userId, completion);
    const { output } = completion;
    if (!output?.ingredients.length) return null;
    const originalsByLine = new Map(originalIngredients.map(ingredient => [formatIngredient(ingredient), ingredient]));
    return {
      ...output,
      ingredients: output.ingredients.map(line => originalsByLine.get(line) ?? parseIngredientLine(line)),
    };
  }
}
