import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import type { AuthenticatedUser } from '../auth/authenticated-user';
import { CurrentUser } from '../auth/current-user.decorator';
import { PeopleService } from '../households/people.service';
import { parseAmountText } from '../parsing/parse-amount-text';
import { findContainerSize } from './container-size';
import { CandidatesDto, MatchProductsDto, SearchProductsDto } from './dto/match.dto';
import { MatchingService } from './matching.service';
import type { MatchRequest } from './matching.types';

function toMatchRequest(body: MatchProductsDto): MatchRequest {
  const { text, quantity, unit, note, acceptedConflicts, includesDefaultAmount } = body;
  const { name, ...statedAmount } = parseAmountText(text);
  const amount = quantity ? { quantity, unit: unit ?? null, note } : statedAmount;
  return {
    text: name || text,
    quantity: amount.quantity,
    unit: amount.unit,
    containerSize: findContainerSize(amount.note, amount.unit),
    includesDefaultAmount,
    acceptedConflicts,
  };
}

@Controller()
export class MatchingController {
  constructor(
    private readonly matchingService: MatchingService,
    private readonly peopleService: PeopleService,
  ) {}

  /** Returns the products at a branch that are the item. */
  @Post('match')
  @HttpCode(HttpStatus.OK)
  async matchProducts(@CurrentUser() user: AuthenticatedUser, @Body() body: MatchProductsDto): Promise<CandidatesDto> {
    const people = await this.peopleService.getRestrictions(user.householdId);
    return { candidates: await this.matchingService.findCandidates(body.branchId, toMatchRequest(body), people) };
  }

  /** Searches all products of a branch, including conflicting and unavailable ones. */
  @Post('products/search')
  @HttpCode(HttpStatus.OK)
  async searchProducts(
    @CurrentUser() user: AuthenticatedUser,
    @Body() body: SearchProductsDto,
  ): Promise<CandidatesDto> {
    const people = await this.peopleService.getRestrictions(user.householdId);
    return {
      candidates: await this.matchingService.searchProducts(body.branchId, body.query, toMatchRequest(body), people),
    };
  }
}
