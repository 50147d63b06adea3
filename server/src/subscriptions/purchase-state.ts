import { days, minutes } from '@nestjs/throttler';
import type { StorePurchase } from './billing-store';
import type { Purchase } from './entities/purchase.entity';

// Both stores keep retrying a failed renewal for up to 60 days.
const RECOVERY_PERIOD_MS = days(60);
const MIN_CHECK_INTERVAL_MS = minutes(10);
const MAX_CHECK_INTERVAL_MS = days(1);

export type PurchaseState = Pick<
  Purchase,
  'status' | 'plan' | 'expiresAt' | 'willRenew' | 'verifiedAt' | 'nextCheckAt'
>;

/** A purchase is reread at its expiry and at least daily, until it can no longer recover. */
export function getNextCheckDate(
  { status, expiresAt }: Pick<Purchase, 'status' | 'expiresAt'>,
  now: Date,
): Date | null {
  const remainingMs = expiresAt.getTime() - now.getTime();
  if (status === 'lapsed') {
    return remainingMs < -RECOVERY_PERIOD_MS ? null : new Date(now.getTime() + MAX_CHECK_INTERVAL_MS);
  }
  return new Date(now.getTime() + Math.min(Math.max(remainingMs, MIN_CHECK_INTERVAL_MS), MAX_CHECK_INTERVAL_MS));
}

export function toPurchaseState(
  purchase: Pick<StorePurchase, 'status' | 'plan' | 'expiresAt' | 'willRenew'>,
): PurchaseState {
  const { status, plan, expiresAt, willRenew } = purchase;
  const now = new Date();
  return { status, plan, expiresAt, willRenew, verifiedAt: now, nextCheckAt: getNextCheckDate(purchase, now) };
}
