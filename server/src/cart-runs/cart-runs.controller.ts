import { Body, Controller, Get, Post, Put } from '@nestjs/common';
import type { AuthenticatedUser } from '../auth/authenticated-user';
import { CurrentUser } from '../auth/current-user.decorator';
import { UuidParam } from '../http/uuid-param.decorator';
import { CartProfilesService } from './cart-profiles.service';
import { CartRunsService } from './cart-runs.service';
import { CartProfileDto } from './dto/cart-profile.dto';
import { CreateCartRunDto, FailCartRunDto, SetCartRunStateDto, VerifyCartRunDto } from './dto/cart-run-request.dto';
import { CartRunDto } from './dto/cart-run.dto';

@Controller()
export class CartRunsController {
  constructor(
    private readonly cartProfilesService: CartProfilesService,
    private readonly cartRunsService: CartRunsService,
  ) {}

  /** Cart fill is not available at a chain that is absent. */
  @Get('cart-profiles')
  getCartProfiles(): CartProfileDto[] {
    return this.cartProfilesService.getProfiles();
  }

  /** Prices the list and records what the cart should hold. Only the caller can read the run. */
  @Post('cart-runs')
  createCartRun(@CurrentUser() user: AuthenticatedUser, @Body() body: CreateCartRunDto): Promise<CartRunDto> {
    return this.cartRunsService.createRun(user, body);
  }

  @Get('cart-runs/:id')
  getCartRun(@CurrentUser() user: AuthenticatedUser, @UuidParam('id') id: string): Promise<CartRunDto> {
    return this.cartRunsService.getRun(user, id);
  }

  @Put('cart-runs/:id/state')
  setCartRunState(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') id: string,
    @Body() { state }: SetCartRunStateDto,
  ): Promise<CartRunDto> {
    return this.cartRunsService.setState(user, id, state);
  }

  @Put('cart-runs/:id/failure')
  failCartRun(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') id: string,
    @Body() { reason }: FailCartRunDto,
  ): Promise<CartRunDto> {
    return this.cartRunsService.failRun(user, id, reason);
  }

  /** Ends a run in the state `verifying` as `matched` or `mismatch`. */
  @Put('cart-runs/:id/verification')
  verifyCartRun(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') id: string,
    @Body() body: VerifyCartRunDto,
  ): Promise<CartRunDto> {
    return this.cartRunsService.verifyRun(user, id, body);
  }
}
