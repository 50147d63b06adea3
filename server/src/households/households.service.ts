import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import type { AuthenticatedUser } from '../auth/authenticated-user';
import { ChangePublisher } from '../events/change-publisher';
import { User } from '../users/entities/user.entity';
import type { HouseholdDto, UpdateHouseholdDto } from './dto/household.dto';
import { Household } from './entities/household.entity';
import { getRole, MAX_MEMBER_COUNT } from './household.types';
import { InvitesService } from './invites.service';
import { lockHousehold } from './lock-household';

@Injectable()
export class HouseholdsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly changePublisher: ChangePublisher,
    private readonly invitesService: InvitesService,
  ) {}

  async getHousehold({ householdId, role }: AuthenticatedUser): Promise<HouseholdDto> {
    const { manager } = this.dataSource;
    const { name, defaultServings, ownerId } = await manager.findOneByOrFail(Household, { id: householdId });
    const users = await manager.find(User, { where: { householdId }, order: { createdAt: 'ASC' } });
    const members = users
      .toSorted((first, second) => Number(second.id === ownerId) - Number(first.id === ownerId))
      .map(({ id, displayName }) => ({ id, displayName, role: getRole(id, ownerId) }));
    const invite = role === 'owner' ? await this.invitesService.findOpenInvite(householdId) : null;
    return { id: householdId, name, defaultServings, maxMemberCount: MAX_MEMBER_COUNT, members, invite };
  }

  updateHousehold(householdId: string, changes: UpdateHouseholdDto): Promise<void> {
    return this.dataSource.transaction(async manager => {
      const household = await lockHousehold(manager, householdId);
      const { name = household.name, defaultServings = household.defaultServings } = changes;
      await manager.update(Household, householdId, { name, defaultServings });
      await this.changePublisher.publish(manager, { householdId }, 'household');
      await this.changePublisher.publish(manager, { householdId }, 'account');
    });
  }
}
