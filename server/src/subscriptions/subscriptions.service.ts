import { HttpStatus, Inject, Injectable, Logger } from '@nestjs/common';
import { isUUID } from 'class-validator';
import { DataSource, type EntityManager, In } from 'typeorm';
import type { AuthenticatedUser } from '../auth/authenticated-user';
import { ApiException } from '../errors/api.exception';
import { Household } from '../households/entities/household.entity';
import { lockHouseholds } from '../households/lock-household';
import { User } from '../users/entities/user.entity';
import {
  BILLING_STORES,
  type BillingStores,
  InvalidReceiptError,
  STORE_NAMES,
  type StoreName,
  type StorePurchase,
} from './billing-store';
import type { ReceiptDto, SubscriptionDto } from './dto/subscription.dto';
import { Purchase } from './entities/purchase.entity';
import { toPurchaseState } from './purchase-state';
import { findCurrentPurchase, SubscriptionStatusService } from './subscription-status.service';

/** The store's account token decides. When it names no user, the purchase stays with whoever submitted it first. */
async function isClaimedByOtherUser(
  manager: EntityManager,
  userId: string,
  accountToken: string | null,
  storedPurchases: Purchase[],
): Promise<boolean> {
  if (accountToken && isUUID(accountToken) && (await manager.existsBy(User, { id: accountToken }))) {
    return accountToken !== userId;
  }
  return storedPurchases.some(stored => stored.userId !== userId);
}

@Injectable()
export class SubscriptionsService {
  private readonly logger = new Logger(SubscriptionsService.name);

  constructor(
    private readonly dataSource: DataSource,
    private readonly subscriptionStatusService: SubscriptionStatusService,
    @Inject(BILLING_STORES) private readonly billingStores: BillingStores,
  ) {}

  async getSubscription(householdId: string): Promise<SubscriptionDto> {
    const { manager } = this.dataSource;
    const household = await manager.findOneByOrFail(Household, { id: householdId });
    const purchase = await findCurrentPurchase(manager, householdId);
    return {
      status: household.subscriptionStatus,
      plan: household.plan,
      expiresAt: (household.trialEndsAt ?? purchase?.expiresAt)?.toISOString() ?? null,
      willRenew: purchase?.willRenew ?? false,
      availableStores: STORE_NAMES.filter(name => this.billingStores[name]),
    };
  }

  async submitReceipt(user: AuthenticatedUser, receipt: ReceiptDto): Promise<SubscriptionDto> {
    const purchase = await this.verifyReceipt(receipt);
    await this.dataSource.transaction(manager => this.bindPurchase(manager, user, receipt.store, purchase));
    await purchase.acknowledge?.().catch((error: unknown) => {
      this.logger.error({ err: error }, 'Acknowledging a purchase failed; the next reread retries');
    });
    return this.getSubscription(user.householdId);
  }

  private async verifyReceipt({ store, token }: ReceiptDto): Promise<StorePurchase> {
    const billingStore = this.billingStores[store];
    if (!billingStore) {
      throw new ApiException(
        HttpStatus.SERVICE_UNAVAILABLE,
        'billingUnavailable',
        "Subscriptions aren't available yet.",
      );
    }
    try {
      return await billingStore.verifyReceipt(token);
    } catch (error) {
      this.logger.warn({ err: error }, 'Verifying a receipt failed');
      if (error instanceof InvalidReceiptError) {
        throw new ApiException(HttpStatus.UNPROCESSABLE_ENTITY, 'receiptInvalid', "We couldn't confirm that purchase.");
      }
      const message = "We couldn't reach the store to confirm your purchase. Tap Restore in a few minutes.";
      throw new ApiException(HttpStatus.SERVICE_UNAVAILABLE, 'storeUnavailable', message);
    }
  }

  private async bindPurchase(
    manager: EntityManager,
    { id: userId, householdId }: AuthenticatedUser,
    store: StoreName,
    purchase: StorePurchase,
  ): Promise<void> {
    const { purchaseId, replacedPurchaseId = purchaseId, accountToken } = purchase;
    await manager.query('SELECT pg_advisory_xact_lock(hashtext($1))', [purchaseId]);
    const storedKeys = { store, purchaseId: In([purchaseId, replacedPurchaseId]) };
    const storedPurchases = await manager.findBy(Purchase, storedKeys);
    if (await isClaimedByOtherUser(manager, userId, accountToken, storedPurchases)) {
      const message = 'That subscription belongs to another Punnet account. Sign in with that account to use it.';
      throw new ApiException(HttpStatus.CONFLICT, 'purchaseInUse', message);
    }

    const households = await lockHouseholds(manager, [
      householdId,
      ...storedPurchases.map(stored => stored.householdId),
    ]);
    await manager.delete(Purchase, storedKeys);
    await manager.insert(Purchase, { store, purchaseId, householdId, userId, ...toPurchaseState(purchase) });
    for (const household of households) {
      await this.subscriptionStatusService.refreshStatus(manager, household);
    }
  }
}
