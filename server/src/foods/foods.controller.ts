import { Controller, Get, Header, HttpStatus, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import type { AuthenticatedUser } from '../auth/authenticated-user';
import { CurrentUser } from '../auth/current-user.decorator';
import { PeopleService } from '../households/people.service';
import { FoodIndexDto } from './dto/food-index.dto';
import { buildFoodIndex, getEntityTag } from './food-index';

@Controller('foods')
export class FoodsController {
  constructor(private readonly peopleService: PeopleService) {}

  /** Returns what the app needs offline for suggestions, aisles and avoidance prompts. */
  @Get('index')
  @Header('Cache-Control', 'private, no-cache')
  async getFoodIndex(
    @CurrentUser() user: AuthenticatedUser,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<FoodIndexDto> {
    const index = await buildFoodIndex(await this.peopleService.getRestrictions(user.householdId));
    const entityTag = getEntityTag(index);
    reply.header('ETag', entityTag);
    if (reply.request.headers['if-none-match']?.includes(entityTag)) reply.status(HttpStatus.NOT_MODIFIED);
    return index;
  }
}
