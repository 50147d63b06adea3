import { HttpStatus, Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, Not } from 'typeorm';
import { SignInCode } from '../auth/entities/sign-in-code.entity';
import { hashSecret } from '../auth/secrets';
import { ApiException } from '../errors/api.exception';
import { ChangePublisher } from '../events/change-publisher';
import { DomainEvents } from '../events/domain-events';
import { Household } from '../households/entities/household.entity';
import { lockHousehold } from '../households/lock-household';
import { SubscriptionStatusService } from '../subscriptions/subscription-status.service';
import { User } from './entities/user.entity';
import { lockUser } from './lock-user';

/** Returns who owns the household after `userId` is deleted, or null when nobody remains. */
async function resolveSuccessorId(
  manager: EntityManager,
  household: Household,
  userId: string,
  requestedId: string | undefined,
): Promise<string | null> {
  if (household.ownerId !== userId) {
    return household.ownerId;
  }
  const otherMembers = await manager.findBy(User, { householdId: household.id, id: Not(userId) });
  if (otherMembers.length === 0) {
    return null;
  }
  const successor = otherMembers.find(member => member.id === requestedId);
  if (!successor) {
    throw new ApiException(HttpStatus.CONFLICT, 'successorRequired', 'Choose who takes over the household.');
  }
  return successor.id;
}

@Injectable()
export class AccountDeletionService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly changePublisher: ChangePublisher,
    private readonly domainEvents: DomainEvents,
    private readonly subscriptionStatusService: SubscriptionStatusService,
  ) {}

  deleteAccount(userId: string, requestedSuccessorId: string | undefined): Promise<void> {
    return this.dataSource.transaction(async manager => {
      const { householdId, email } = await lockUser(manager, userId);
      const household = await lockHousehold(manager, householdId);
      const successorId = await resolveSuccessorId(manager, household, userId, requestedSuccessorId);
      const isTransfer = successorId !== null && household.ownerId === userId;

      if (isTransfer) {
        await manager.update(Household, householdId, { ownerId: successorId });
      }
      await this.domainEvents.emit('accountDeleting', { manager, userId, householdId, successorId });

      // Foreign keys delete the user's remaining records, including their sessions and purchases.
      await manager.delete(User, userId);
      await manager.delete(SignInCode, { emailHash: hashSecret(email) });

      if (isTransfer) {
        await this.subscriptionStatusService.refreshStatus(manager, household);
      } else if (successorId === null) {
        await manager.delete(Household, householdId);
      }
      await this.changePublisher.publishAll(manager, { householdId });
      await this.changePublisher.publish(manager, { userIds: [userId] }, 'account');
    });
  }
}
