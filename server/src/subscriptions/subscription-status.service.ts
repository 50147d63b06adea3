import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { ChangePublisher } from '../events/change-publisher';
import { DomainEvents } from '../events/domain-events';
import { Household } from '../households/entities/household.entity';
import { Purchase } from './entities/purchase.entity';

type HouseholdSubscription = Pick<Household, 'subscriptionStatus' | 'plan' | 'trialEndsAt'>;

/** Returns the granting purchase that lasts longest, else the lapsed one that ended last. */
export async function findCurrentPurchase(manager: EntityManager, householdId: string): Promise<Purchase | undefined> {
  const purchases = await manager.find(Purchase, { where: { householdId }, order: { expiresAt: 'DESC' } });
  return purchases.find(purchase => purchase.status !== 'lapsed') ?? purchases[0];
}

/** Keeps a household's subscription columns in step with its purchases. Callers hold the household's lock. */
@Injectable()
export class SubscriptionStatusService {
  constructor(
    private readonly changePublisher: ChangePublisher,
    private readonly domainEvents: DomainEvents,
  ) {}

  async refreshStatus(manager: EntityManager, household: Household): Promise<void> {
    const purchase = await findCurrentPurchase(manager, household.id);
    const statusWithoutPurchase = household.subscriptionStatus === 'none' ? 'none' : 'lapsed';
    await this.saveStatus(manager, household, {
      subscriptionStatus: purchase?.status ?? statusWithoutPurchase,
      plan: purchase?.plan ?? null,
      trialEndsAt: purchase?.status === 'trial' ? purchase.expiresAt : null,
    });
  }

  async saveStatus(manager: EntityManager, household: Household, subscription: HouseholdSubscription): Promise<void> {
    const householdId = household.id;
    const lapsedAt = subscription.subscriptionStatus === 'lapsed' ? (household.lapsedAt ?? new Date()) : null;
    await manager.update(Household, householdId, { ...subscription, lapsedAt });

    if (subscription.subscriptionStatus === household.subscriptionStatus) {
      await this.changePublisher.publish(manager, { householdId }, 'account');
    } else {
      await this.domainEvents.emit('subscriptionChanged', { manager, householdId });
      await this.changePublisher.publishAll(manager, { householdId });
    }
  }
}
