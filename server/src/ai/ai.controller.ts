import { Body, Controller, Get, HttpCode, HttpStatus, Post, UseGuards } from '@nestjs/common';
import type { AuthenticatedUser } from '../auth/authenticated-user';
import { CurrentUser } from '../auth/current-user.decorator';
import { AiConsentGuard } from './ai-consent.guard';
import { AiUsageService } from './ai-usage.service';
import { AiUsageDto } from './dto/ai-usage.dto';
import { ParsedDishDto, ParseResultDto } from './dto/parse-result.dto';
import { ParseTextDto } from './dto/parse-text.dto';
import { ReplaceDishDto } from './dto/replace-dish.dto';
import { ParseService } from './parse.service';
import { RecipeGenerationService } from './recipe-generation.service';

@Controller('ai')
export class AiController {
  constructor(
    private readonly parseService: ParseService,
    private readonly aiUsageService: AiUsageService,
    private readonly recipeGenerationService: RecipeGenerationService,
  ) {}

  @Post('parse')
  @UseGuards(AiConsentGuard)
  @HttpCode(HttpStatus.OK)
  parseText(@CurrentUser() user: AuthenticatedUser, @Body() body: ParseTextDto): Promise<ParseResultDto> {
    return this.parseService.parseText(user, body.text);
  }

  @Post('replace-dish')
  @UseGuards(AiConsentGuard)
  @HttpCode(HttpStatus.OK)
  replaceDish(@CurrentUser() user: AuthenticatedUser, @Body() body: ReplaceDishDto): Promise<ParsedDishDto> {
    return this.parseService.replaceDish(user, body);
  }

  @Get('usage')
  async getAiUsage(@CurrentUser() user: AuthenticatedUser): Promise<AiUsageDto> {
    const usage = await this.aiUsageService.getUsage(user.id);
    return { ...usage, hasLanguageModel: this.recipeGenerationService.hasLanguageModel };
  }
}
