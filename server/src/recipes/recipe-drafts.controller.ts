import { Body, Controller, HttpCode, HttpStatus, Post, UseGuards } from '@nestjs/common';
import { AiConsentGuard } from '../ai/ai-consent.guard';
import type { AuthenticatedUser } from '../auth/authenticated-user';
import { CurrentUser } from '../auth/current-user.decorator';
import { BodyLimit } from '../http/body-limit';
import {
  ChangedRecipeDto,
  ExtractRecipeDto,
  RecipeChangeRequestDto,
  RecipeDraftDto,
  RecipePhotoTextDto,
  RecipeTextDto,
} from './dto/recipe-import.dto';
import { RecipeDraftsService } from './recipe-drafts.service';
import { MAX_PAGE_BYTES } from './recipe-limits';

/** JSON escapes a page's quotes and line breaks, which at most doubles it. */
const MAX_EXTRACT_BODY_BYTES = 2 * MAX_PAGE_BYTES;

/** These routes return a recipe for review and save nothing. */
@Controller()
export class RecipeDraftsController {
  constructor(private readonly draftsService: RecipeDraftsService) {}

  @Post('recipes/extract')
  @HttpCode(HttpStatus.OK)
  @BodyLimit(MAX_EXTRACT_BODY_BYTES)
  extractRecipe(@CurrentUser() user: AuthenticatedUser, @Body() body: ExtractRecipeDto): Promise<RecipeDraftDto> {
    return this.draftsService.readPage(user, body.html);
  }

  @Post('ai/recipe-text')
  @HttpCode(HttpStatus.OK)
  @UseGuards(AiConsentGuard)
  readRecipeText(@CurrentUser() user: AuthenticatedUser, @Body() body: RecipeTextDto): Promise<RecipeDraftDto> {
    return this.draftsService.readText(user, body.text);
  }

  @Post('ai/recipe-photo-text')
  @HttpCode(HttpStatus.OK)
  @UseGuards(AiConsentGuard)
  readRecipePhotoText(
    @CurrentUser() user: AuthenticatedUser,
    @Body() body: RecipePhotoTextDto,
  ): Promise<RecipeDraftDto> {
    return this.draftsService.readPhotos(
      user,
      body.pages.map(page => page.lines),
    );
  }

  @Post('ai/recipe-change')
  @HttpCode(HttpStatus.OK)
  @UseGuards(AiConsentGuard)
  changeRecipe(
    @CurrentUser() user: AuthenticatedUser,
    @Body() body: RecipeChangeRequestDto,
  ): Promise<ChangedRecipeDto> {
    return this.draftsService.changeRecipe(user, body.recipe, body.request);
  }
}
