import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { days } from '@nestjs/throttler';
import { DataSource } from 'typeorm';
import { AuthService } from '../../src/auth/auth.service';
import type { SessionDto } from '../../src/auth/dto/sign-in.dto';
import { ChangePublisher } from '../../src/events/change-publisher';
import { DomainEvents } from '../../src/events/domain-events';
import { Household } from '../../src/households/entities/household.entity';
import type { SubscriptionStatus } from '../../src/households/household.types';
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
    private readonly changePublisher: ChangePublisher,
    private readonly domainEvents: DomainEvents,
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

  async setSubscriptionStatus(householdId: string, subscriptionStatus: SubscriptionStatus): Promise<void> {
    await this.dataSource.transaction(async manager => {
      await manager.update(Household, householdId, {
        subscriptionStatus,
        plan: subscriptionStatus === 'none' ? null : 'yearly',
        trialEndsAt: subscriptionStatus === 'trial' ? new Date(Date.now() + days(14)) : null,
        lapsedAt: subscriptionStatus === 'lapsed' ? new Date() : null,
      });
      await this.domainEvents.emit('subscriptionChanged', { manager, householdId });
      await this.changePublisher.publish(manager, { householdId }, 'account');
      await this.changePublisher.publish(manager, { householdId }, 'household');
    });
  }
}
