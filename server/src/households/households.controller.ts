import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Patch, Post } from '@nestjs/common';
import type { AuthenticatedUser } from '../auth/authenticated-user';
import { CurrentUser } from '../auth/current-user.decorator';
import { UuidParam } from '../http/uuid-param.decorator';
import { HouseholdDto, UpdateHouseholdDto } from './dto/household.dto';
import { HouseholdsService } from './households.service';
import { MembershipService } from './membership.service';
import { OwnerOnly } from './owner.guard';

@Controller('household')
export class HouseholdsController {
  constructor(
    private readonly householdsService: HouseholdsService,
    private readonly membershipService: MembershipService,
  ) {}

  @Get()
  getHousehold(@CurrentUser() user: AuthenticatedUser): Promise<HouseholdDto> {
    return this.householdsService.getHousehold(user);
  }

  @Patch()
  @OwnerOnly()
  async updateHousehold(
    @CurrentUser() user: AuthenticatedUser,
    @Body() body: UpdateHouseholdDto,
  ): Promise<HouseholdDto> {
    await this.householdsService.updateHousehold(user.householdId, body);
    return this.householdsService.getHousehold(user);
  }

  @Post('leave')
  @HttpCode(HttpStatus.NO_CONTENT)
  leaveHousehold(@CurrentUser() user: AuthenticatedUser): Promise<void> {
    return this.membershipService.leaveHousehold(user.id);
  }

  @Delete('members/:id')
  @OwnerOnly()
  @HttpCode(HttpStatus.NO_CONTENT)
  removeMember(@CurrentUser() user: AuthenticatedUser, @UuidParam('id') id: string): Promise<void> {
    return this.membershipService.removeMember(user.householdId, id);
  }
}
