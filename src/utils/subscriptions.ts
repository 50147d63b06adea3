import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import type { PlanOffer } from '../platform/billing';
import type { AccountDto, SubscriptionStatus } from '../services/generated';

export const TRIAL_DAY_COUNT = 14;
export const PLAN_NAMES = { monthly: 'Monthly', yearly: 'Yearly' } as const;

const PERIOD_NAMES = { monthly: 'a month', yearly: 'a year' } as const;
const MICROS_PER_UNIT = 1_000_000;

export function isSubscribed(status: SubscriptionStatus): boolean {
  return status === 'trial' || status === 'active';
}

export function formatMonthlyEquivalent({ priceMicros, currencyCode }: PlanOffer): string {
  const formatter = new Intl.NumberFormat(undefined, {
    style: 'currency',
    currency: currencyCode,
    currencyDisplay: 'narrowSymbol',
  });
  return formatter.format(priceMicros / MICROS_PER_UNIT / 12);
}

/** Rounds down, so the saving is never overstated. */
export function getYearlySavingPercent(offers: PlanOffer[]): number {
  const monthly = offers.find(offer => offer.plan === 'monthly');
  const yearly = offers.find(offer => offer.plan === 'yearly');
  if (!monthly || !yearly) return 0;
  return Math.floor((100 * (monthly.priceMicros * 12 - yearly.priceMicros)) / (monthly.priceMicros * 12));
}

export function describeRenewalTerms({ plan, displayPrice, isTrialEligible }: PlanOffer, now: Date): string {
  const price = `${displayPrice} ${PERIOD_NAMES[plan]}`;
  const start = isTrialEligible
    ? `Then ${price} from ${format(addDays(now, TRIAL_DAY_COUNT), 'd MMMM')}`
    : `${price} from today`;
  return `${start}, renewing until you cancel.`;
}

export function describeSubscriptionStatus(
  { subscriptionStatus, trialEndsAt }: Pick<AccountDto, 'subscriptionStatus' | 'trialEndsAt'>,
  now: Date,
): string {
  if (subscriptionStatus !== 'trial') {
    return { none: 'Not subscribed', active: 'Active', lapsed: 'Ended' }[subscriptionStatus];
  }
  const dayCount = differenceInCalendarDays(trialEndsAt ?? now, now);
  if (dayCount <= 0) return 'Your trial ends today';
  return `${dayCount} ${dayCount === 1 ? 'day' : 'days'} left in your trial`;
}
