import { Body, Controller, Get, Param, Post, Put } from '@nestjs/common';
import { AuthService } from '../../src/auth/auth.service';
import type { SessionDto } from '../../src/auth/dto/sign-in.dto';
import { Public } from '../../src/auth/public.decorator';
import { createNotFoundException } from '../../src/errors/api.exception';
import type { SubscriptionStatus } from '../../src/households/household.types';
import { DevInbox, type ReceivedCode } from '../mail/dev-inbox';
import { AccountFactory, type AccountOptions } from './account-factory';
import { TEST_LOGINS, type TestLogin } from './test-logins';

/** Routes for the dev menu and the browser tests. */
@Controller('dev')
@Public()
export class DevAccountsController {
  constructor(
    private readonly accountFactory: AccountFactory,
    private readonly authService: AuthService,
    private readonly inbox: DevInbox,
  ) {}

  @Get('codes')
  getCodes(): ReceivedCode[] {
    return this.inbox.codes;
  }

  @Get('logins')
  getLogins(): TestLogin[] {
    return TEST_LOGINS;
  }

  @Post('logins/:id')
  signIn(@Param('id') id: string): Promise<SessionDto> {
    const login = TEST_LOGINS.find(candidate => candidate.id === id);
    if (!login) {
      throw createNotFoundException();
    }
    return login.email ? this.authService.signIn(login.email) : this.accountFactory.createAccount();
  }

  @Post('accounts')
  createAccount(@Body() options: AccountOptions): Promise<SessionDto> {
    return this.accountFactory.createAccount(options);
  }

  @Put('households/:id/subscription')
  setSubscriptionStatus(@Param('id') id: string, @Body('status') status: SubscriptionStatus): Promise<void> {
    return this.accountFactory.setSubscriptionStatus(id, status);
  }
}
