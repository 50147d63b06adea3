import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Patch, Put, Query } from '@nestjs/common';
import type { AuthenticatedUser } from '../auth/authenticated-user';
import { CurrentUser } from '../auth/current-user.decorator';
import { SessionsService } from '../auth/sessions.service';
import { AccountDeletionService } from './account-deletion.service';
import { AccountDto, AiConsentDto, DeleteAccountQueryDto, UpdateAccountDto } from './dto/account.dto';
import { UsersService } from './users.service';

@Controller('me')
export class UsersController {
  constructor(
    private readonly accountDeletionService: AccountDeletionService,
    private readonly sessionsService: SessionsService,
    private readonly usersService: UsersService,
  ) {}

  /** Also extends the session, so an app that is in use stays signed in. */
  @Get()
  async getAccount(@CurrentUser() user: AuthenticatedUser): Promise<AccountDto> {
    await this.sessionsService.extendSession(user.sessionId);
    return this.usersService.getAccount(user.id);
  }

  @Patch()
  updateAccount(@CurrentUser() user: AuthenticatedUser, @Body() body: UpdateAccountDto): Promise<AccountDto> {
    return this.usersService.setDisplayName(user, body.displayName);
  }

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  deleteAccount(@CurrentUser() user: AuthenticatedUser, @Query() query: DeleteAccountQueryDto): Promise<void> {
    return this.accountDeletionService.deleteAccount(user.id, query.successorId);
  }

  @Put('ai-consent')
  setAiConsent(@CurrentUser() user: AuthenticatedUser, @Body() body: AiConsentDto): Promise<AccountDto> {
    return this.usersService.setAiConsent(user.id, body.granted);
  }
}
