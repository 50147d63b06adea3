import { Inject, Injectable, Logger } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { days, hours } from '@nestjs/throttler';
import { DataSource, LessThanOrEqual } from 'typeorm';
import { lockHousehold } from '../households/lock-household';
import { BILLING_STORES, type BillingStores, InvalidReceiptError } from './billing-store';
import { Purchase } from './entities/purchase.entity';
import { type PurchaseState, toPurchaseState } from './purchase-state';
import { SubscriptionStatusService } from './subscription-status.service';

const RETRY_DELAY_MS = hours(1);
const MAX_UNVERIFIED_MS = days(3);

/** Learns of renewals, cancellations and refunds by polling, because no store notification is configured. */
@Injectable()
export class PurchaseRereadService {
  private readonly logger = new Logger(PurchaseRereadService.name);

  constructor(
    private readonly dataSource: DataSource,
    private readonly subscriptionStatusService: SubscriptionStatusService,
    @Inject(BILLING_STORES) private readonly billingStores: BillingStores,
  ) {}

  @Cron(CronExpression.EVERY_5_MINUTES, { waitForCompletion: true })
  async rereadDuePurchases(): Promise<void> {
    for (let purchase = await this.claimDuePurchase(); purchase; purchase = await this.claimDuePurchase()) {
      const changes = await this.readChanges(purchase);
      if (changes) {
        await this.saveChanges(purchase, changes);
      }
    }
  }

  /** Postpones the check first, so other processes skip the purchase and a failed read is retried. */
  private claimDuePurchase(): Promise<Purchase | null> {
    return this.dataSource.transaction(async manager => {
      const purchase = await manager.findOne(Purchase, {
        where: { nextCheckAt: LessThanOrEqual(new Date()) },
        order: { nextCheckAt: 'ASC' },
        lock: { mode: 'pessimistic_write', onLocked: 'skip_locked' },
      });
      if (purchase) {
        const { store, purchaseId } = purchase;
        await manager.update(Purchase, { store, purchaseId }, { nextCheckAt: new Date(Date.now() + RETRY_DELAY_MS) });
      }
      return purchase;
    });
  }

  /** Returns null when the store gave no answer and the purchase keeps its status for now. */
  private async readChanges(purchase: Purchase): Promise<Partial<PurchaseState> | null> {
    try {
      const billingStore = this.billingStores[purchase.store];
      if (!billingStore) {
        throw new Error(`The store "${purchase.store}" is not configured.`);
      }
      const storePurchase = await billingStore.readPurchase(purchase.purchaseId);
      await storePurchase.acknowledge?.();
      return toPurchaseState(storePurchase);
    } catch (error) {
      this.logger.warn({ err: error }, 'Rereading a purchase failed');
      if (error instanceof InvalidReceiptError) {
        return toPurchaseState({ ...purchase, status: 'lapsed' });
      }
      return Date.now() - purchase.verifiedAt.getTime() > MAX_UNVERIFIED_MS ? { status: 'lapsed' } : null;
    }
  }

  private saveChanges({ store, purchaseId, householdId, verifiedAt }: Purchase, changes: Partial<PurchaseState>) {
    return this.dataSource.transaction(async manager => {
      const household = await lockHousehold(manager, householdId);
      // A receipt submitted during the read has changed `verifiedAt`, and its newer state stays.
      await manager.update(Purchase, { store, purchaseId, verifiedAt }, changes);
      await this.subscriptionStatusService.refreshStatus(manager, household);
    });
  }
}
