import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { ChangePublisher } from '../events/change-publisher';
import { createHousehold } from '../households/create-household';
import { Household } from '../households/entities/household.entity';
import { getRole, isSharingActive } from '../households/household.types';
import type { AccountDto } from './dto/account.dto';
import { User } from './entities/user.entity';

type UserIdentity = Pick<User, 'id' | 'householdId'>;

@Injectable()
export class UsersService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly changePublisher: ChangePublisher,
  ) {}

  /** Returns the user's id. A new user gets a one-member household. */
  findOrCreateUser(email: string): Promise<string> {
    return this.dataSource.transaction(async manager => {
      const existingUser = await manager.findOneBy(User, { email });
      if (existingUser) {
        return existingUser.id;
      }
      const id = randomUUID();
      await manager.insert(User, { id, email, householdId: await createHousehold(manager, id) });
      return id;
    });
  }

  async getAccount(userId: string): Promise<AccountDto> {
    const user = await this.dataSource.manager.findOneByOrFail(User, { id: userId });
    const household = await this.dataSource.manager.findOneByOrFail(Household, { id: user.householdId });
    return {
      id: user.id,
      email: user.email,
      displayName: user.displayName,
      householdId: household.id,
      role: getRole(user.id, household.ownerId),
      hasAiConsent: user.aiConsentAt !== null,
      subscriptionStatus: household.subscriptionStatus,
      trialEndsAt: household.trialEndsAt?.toISOString() ?? null,
      isSharingActive: isSharingActive(household.subscriptionStatus),
      defaultServings: household.defaultServings,
    };
  }

  async setDisplayName(user: UserIdentity, displayName: string): Promise<AccountDto> {
    await this.dataSource.transaction(async manager => {
      await manager.update(User, user.id, { displayName });
      await this.changePublisher.publish(manager, { userIds: [user.id] }, 'account');
      await this.changePublisher.publish(manager, { householdId: user.householdId }, 'household');
    });
    return this.getAccount(user.id);
  }

  async setAiConsent(userId: string, isGranted: boolean): Promise<AccountDto> {
    await this.dataSource.transaction(async manager => {
      await manager.update(User, userId, { aiConsentAt: isGranted ? new Date() : null });
      await this.changePublisher.publish(manager, { userIds: [userId] }, 'account');
    });
    return this.getAccount(userId);
  }
}
