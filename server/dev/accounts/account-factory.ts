import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { days } from '@nestjs/throttler';
import { DataSource } from 'typeorm';
import { AuthService } from '../../src/auth/auth.service';
import type { SessionDto } from '../../src/auth/dto/sign-in.dto';
import { Household } from '../../src/households/entities/household.entity';
import type { SubscriptionStatus } from '../../src/households/household.types';
import { lockHousehold } from '../../src/households/lock-household';
import { SubscriptionStatusService } from '../../src/subscriptions/subscription-status.service';
import { User } from '../../src/users/entities/user.entity';
import { UsersService } from '../../src/users/users.service';

export interface AccountOptions {
  email?: string;
  displayName?: string;
  hasAiConsent?: boolean;
  /** Makes the user a member of this household instead of the owner of a new one. */
  householdId?: string;
  householdName?: string;
  subscriptionStatus?: SubscriptionStatus;
}

/** Creates accounts in a given state, without mail, invites or receipts. */
@Injectable()
export class AccountFactory {
  constructor(
    private readonly dataSource: DataSource,
    private readonly authService: AuthService,
    private readonly usersService: UsersService,
    private readonly subscriptionStatusService: SubscriptionStatusService,
  ) {}

  async createAccount(options: AccountOptions = {}): Promise<SessionDto> {
    const { manager } = this.dataSource;
    const email = options.email ?? `user-${randomUUID().slice(0, 13)}@example.com`;
    if (options.householdId) {
      await manager.insert(User, { email, householdId: options.householdId });
    }
    const { token, account } = await this.authService.signIn(email);
    await manager.update(User, account.id, {
      displayName: options.displayName ?? null,
      aiConsentAt: options.hasAiConsent ? new Date() : null,
    });
    if (options.householdName) {
      await manager.update(Household, account.householdId, { name: options.householdName });
    }
    if (options.subscriptionStatus) {
      await this.setSubscriptionStatus(account.householdId, options.subscriptionStatus);
    }
    return { token, account: await this.usersService.getAccount(account.id) };
  }

  setSubscriptionStatus(householdId: string, status: SubscriptionStatus): Promise<void> {
    const plan = status === 'none' ? null : 'yearly';
    const trialEndsAt = status === 'trial' ? new Date(Date.now() + days(14)) : null;
    return this.dataSource.transaction(async manager => {
      const household = await lockHousehold(manager, householdId);
      await this.subscriptionStatusService.saveStatus(manager, household, {
        subscriptionStatus: status,
        plan,
        trialEndsAt,
      });
    });
  }
}
