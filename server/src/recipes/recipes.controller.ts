import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Param, ParseIntPipe, Post, Put } from '@nestjs/common';
import type { AuthenticatedUser } from '../auth/authenticated-user';
import { CurrentUser } from '../auth/current-user.decorator';
import { UuidParam } from '../http/uuid-param.decorator';
import { CreateRecipeDto, RecipeDto, RecipeSharingDto, RecipeVersionDto, UpdateRecipeDto } from './dto/recipe.dto';
import { RecipeViewsService } from './recipe-views.service';
import { RecipesService } from './recipes.service';

@Controller('recipes')
export class RecipesController {
  constructor(
    private readonly recipesService: RecipesService,
    private readonly viewsService: RecipeViewsService,
  ) {}

  @Get()
  getRecipes(@CurrentUser() user: AuthenticatedUser): Promise<RecipeDto[]> {
    return this.viewsService.getRecipes(user);
  }

  @Post()
  async createRecipe(@CurrentUser() user: AuthenticatedUser, @Body() body: CreateRecipeDto): Promise<RecipeDto> {
    return this.viewsService.presentRecipe(user, await this.recipesService.createRecipe(user, body));
  }

  @Get(':id')
  getRecipe(@CurrentUser() user: AuthenticatedUser, @UuidParam('id') id: string): Promise<RecipeDto> {
    return this.viewsService.getRecipe(user, id);
  }

  @Put(':id')
  async updateRecipe(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') id: string,
    @Body() body: UpdateRecipeDto,
  ): Promise<RecipeDto> {
    return this.viewsService.presentRecipe(user, await this.recipesService.updateRecipe(user, id, body));
  }

  @Put(':id/sharing')
  async setRecipeSharing(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') id: string,
    @Body() body: RecipeSharingDto,
  ): Promise<RecipeDto> {
    return this.viewsService.presentRecipe(user, await this.recipesService.setSharing(user, id, body.isPrivate));
  }

  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  deleteRecipe(@CurrentUser() user: AuthenticatedUser, @UuidParam('id') id: string): Promise<void> {
    return this.recipesService.deleteRecipe(user, id);
  }

  @Get(':id/versions')
  getRecipeVersions(@CurrentUser() user: AuthenticatedUser, @UuidParam('id') id: string): Promise<RecipeVersionDto[]> {
    return this.viewsService.getVersions(user, id);
  }

  @Post(':id/versions/:version/restore')
  @HttpCode(HttpStatus.OK)
  async restoreRecipeVersion(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') id: string,
    @Param('version', ParseIntPipe) version: number,
  ): Promise<RecipeDto> {
    return this.viewsService.presentRecipe(user, await this.recipesService.restoreVersion(user, id, version));
  }
}
