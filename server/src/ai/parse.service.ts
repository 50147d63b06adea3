import { HttpStatus, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import type { AuthenticatedUser } from '../auth/authenticated-user';
import { ApiException, createNotFoundException } from '../errors/api.exception';
import { PeopleService } from '../households/people.service';
import { MAX_DISH_COUNT, MAX_TEXT_LENGTH } from '../parsing/limits';
import { parseRequestText } from '../parsing/requests/parse-request-text';
import type { ParsedRequest } from '../parsing/requests/request.types';
import type { RecipeContent } from '../recipe-changes/recipe-content.types';
import { findVisibleRecipes } from '../recipes/visible-recipes';
import { AiUsageService } from './ai-usage.service';
import type { ParsedDishDto, ParseResultDto } from './dto/parse-result.dto';
import type { ReplaceDishDto } from './dto/replace-dish.dto';
import type { ReviewDishDto } from './dto/review-dish.dto';
import { RecipeGenerationService } from './recipe-generation.service';
import { describeRecipe } from './review/describe-dish';
import { describeRequest } from './review/describe-request';
import type { HouseholdContext } from './review/household-context';
import { proposeMeals } from './review/propose-meals';

/** The unknown dishes of one text that go to the language model. Further ones stay plain items. */
const MAX_GENERATED_DISH_COUNT = 3;

function assertTextLength(text: string): void {
  if (text.length > MAX_TEXT_LENGTH) {
    const message = `That's more than ${MAX_TEXT_LENGTH.toLocaleString('en')} characters. Add it in smaller parts.`;
    throw new ApiException(HttpStatus.BAD_REQUEST, 'textTooLong', message);
  }
}

function assertDishCount({ dishes, meals }: ParsedRequest): void {
  if (meals.reduce((total, { count }) => total + count, dishes.length) > MAX_DISH_COUNT) {
    throw new ApiException(
      HttpStatus.BAD_REQUEST,
      'tooManyDishes',
      `Ask for up to ${MAX_DISH_COUNT} dishes at a time.`,
    );
  }
}

@Injectable()
export class ParseService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly peopleService: PeopleService,
    private readonly aiUsageService: AiUsageService,
    private readonly recipeGenerationService: RecipeGenerationService,
  ) {}

  async parseText(user: AuthenticatedUser, text: string): Promise<ParseResultDto> {
    assertTextLength(text);
    const context = await this.loadContext(user);
    const request = parseRequestText(text, context.householdRecipes);
    assertDishCount(request);
    const result = describeRequest(request, await this.generateUnknownDishes(user.id, request), context);
    const names = [...result.items, ...result.dishes.flatMap(({ items }) => items)].map(({ name }) => name);
    await this.aiUsageService.recordText(user.id, text, names.join(' '));
    return result;
  }

  async replaceDish(
    user: AuthenticatedUser,
    { mealType, diet, keywords, excludedFoods, servings, excludedNames }: ReplaceDishDto,
  ): Promise<ParsedDishDto> {
    const meals = {
      count: 1,
      mealType,
      diet: diet ?? null,
      keywords: keywords ?? [],
      excludedFoods: excludedFoods ?? [],
      servings,
    };
    const [dish] = proposeMeals(meals, excludedNames, await this.loadContext(user));
    if (!dish) throw createNotFoundException("We're out of other ideas that suit your household.");
    return dish;
  }

  async reviewDish(user: AuthenticatedUser, { targetServings, ...recipe }: ReviewDishDto): Promise<ParsedDishDto> {
    return describeRecipe(
      { ...recipe, steps: [] },
      targetServings,
      await this.peopleService.getRestrictions(user.householdId),
    );
  }

  private async loadContext(user: AuthenticatedUser): Promise<HouseholdContext> {
    const [people, householdRecipes] = await Promise.all([
      this.peopleService.getRestrictions(user.householdId),
      findVisibleRecipes(this.dataSource.manager, user),
    ]);
    return { people, householdRecipes, defaultServings: user.defaultServings };
  }

  private async generateUnknownDishes(userId: string, { dishes }: ParsedRequest): Promise<Map<string, RecipeContent>> {
    const unknownDishes = dishes.filter(({ dish }) => !dish).slice(0, MAX_GENERATED_DISH_COUNT);
    const entries = await Promise.all(
      unknownDishes.map(async ({ text }) => {
        const recipe = await this.recipeGenerationService.generateRecipe(userId, text);
        return recipe ? [[text, recipe] as const] : [];
      }),
    );
    return new Map(entries.flat());
  }
}
