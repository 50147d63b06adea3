import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Param, Post } from '@nestjs/common';
import type { AuthenticatedUser } from '../auth/authenticated-user';
import { CurrentUser } from '../auth/current-user.decorator';
import { InviteDto, InvitePreviewDto, JoinHouseholdDto } from './dto/invite.dto';
import { InvitesService } from './invites.service';
import { MembershipService } from './membership.service';
import { OwnerOnly } from './owner.guard';

@Controller('invites')
export class InvitesController {
  constructor(
    private readonly invitesService: InvitesService,
    private readonly membershipService: MembershipService,
  ) {}

  @Post()
  @OwnerOnly()
  createInvite(@CurrentUser() user: AuthenticatedUser): Promise<InviteDto> {
    return this.invitesService.createInvite(user.householdId);
  }

  @Delete()
  @OwnerOnly()
  @HttpCode(HttpStatus.NO_CONTENT)
  revokeInvites(@CurrentUser() user: AuthenticatedUser): Promise<void> {
    return this.invitesService.revokeInvites(user.householdId);
  }

  /** Fails as joining would, but changes nothing. */
  @Get(':token')
  previewInvite(@CurrentUser() user: AuthenticatedUser, @Param('token') token: string): Promise<InvitePreviewDto> {
    return this.invitesService.checkInvite(token, user);
  }

  @Post(':token/join')
  @HttpCode(HttpStatus.NO_CONTENT)
  joinHousehold(
    @CurrentUser() user: AuthenticatedUser,
    @Param('token') token: string,
    @Body() body: JoinHouseholdDto,
  ): Promise<void> {
    return this.membershipService.joinHousehold(user.id, token, body);
  }
}
