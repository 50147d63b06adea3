import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { createNotFoundException } from '../errors/api.exception';
import { ChangePublisher } from '../events/change-publisher';
import { DomainEvents } from '../events/domain-events';
import { User } from '../users/entities/user.entity';
import { lockUser } from '../users/lock-user';
import { createHousehold } from './create-household';
import type { JoinHouseholdDto } from './dto/invite.dto';
import { Household } from './entities/household.entity';
import { createOwnerCannotLeaveException } from './household-exceptions';
import { InvitesService } from './invites.service';
import { lockHousehold, lockHouseholds } from './lock-household';
import { PeopleService } from './people.service';

@Injectable()
export class MembershipService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly changePublisher: ChangePublisher,
    private readonly domainEvents: DomainEvents,
    private readonly invitesService: InvitesService,
    private readonly peopleService: PeopleService,
  ) {}

  joinHousehold(userId: string, token: string, { displayName, personIds }: JoinHouseholdDto): Promise<void> {
    return this.dataSource.transaction(async manager => {
      const user = await lockUser(manager, userId);
      const { householdId } = await this.invitesService.getInvite(token, manager);
      await lockHouseholds(manager, [user.householdId, householdId]);
      const { isAlreadyMember } = await this.invitesService.checkInvite(token, user, manager);
      if (isAlreadyMember) {
        return;
      }

      const current = await manager.findOneByOrFail(Household, { id: user.householdId });
      const previousHouseholdId =
        current.ownerId === userId ? current.id : await this.moveOut(manager, userId, current);

      await manager.update(User, userId, { householdId, displayName: displayName ?? user.displayName });
      await this.domainEvents.emit('memberJoined', { manager, userId, householdId, previousHouseholdId });
      await this.peopleService.copyPeople(manager, personIds ?? [], previousHouseholdId, householdId);
      await manager.delete(Household, previousHouseholdId);
      await this.changePublisher.publishAll(manager, { householdId });
    });
  }

  leaveHousehold(userId: string): Promise<void> {
    return this.dataSource.transaction(async manager => {
      const user = await lockUser(manager, userId);
      await this.moveOut(manager, userId, await lockHousehold(manager, user.householdId));
    });
  }

  /** Also revokes open invites, which would let the member join again. */
  removeMember(householdId: string, memberId: string): Promise<void> {
    return this.dataSource.transaction(async manager => {
      const member = await lockUser(manager, memberId);
      if (member.householdId !== householdId) {
        throw createNotFoundException();
      }
      await this.moveOut(manager, member.id, await lockHousehold(manager, householdId));
      await this.invitesService.revokeInvites(householdId, manager);
    });
  }

  /** Moves a member into a new household of their own and returns its id. */
  private async moveOut(
    manager: EntityManager,
    userId: string,
    { id: householdId, ownerId }: Household,
  ): Promise<string> {
    if (userId === ownerId) {
      throw createOwnerCannotLeaveException();
    }
    const newHouseholdId = await createHousehold(manager, userId);
    await manager.update(User, userId, { householdId: newHouseholdId });
    await this.domainEvents.emit('memberLeft', { manager, userId, householdId, ownerId, newHouseholdId });
    await this.changePublisher.publishAll(manager, { householdId });
    await this.changePublisher.publishAll(manager, { userIds: [userId] });
    return newHouseholdId;
  }
}
