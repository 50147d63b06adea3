import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import type { AuthenticatedUser } from '../auth/authenticated-user';
import { CurrentUser } from '../auth/current-user.decorator';
import { ParsedDishDto } from './dto/parse-result.dto';
import { ReviewDishDto } from './dto/review-dish.dto';
import { ParseService } from './parse.service';

/** Needs no AI consent: it only scales given ingredients and checks them against the household's restrictions. */
@Controller('dishes')
export class DishReviewController {
  constructor(private readonly parseService: ParseService) {}

  @Post('review')
  @HttpCode(HttpStatus.OK)
  reviewDish(@CurrentUser() user: AuthenticatedUser, @Body() body: ReviewDishDto): Promise<ParsedDishDto> {
    return this.parseService.reviewDish(user, body);
  }
}
