import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

/** Supermarket promotions change weekly. */
const MAX_CURRENT_AGE_DAYS = 7;

/** Returns "today, 7:10 am", "yesterday, 7:10 am" or "12 days ago". */
export function formatPriceAge(pricesUpdatedAt: string, now = new Date()): string {
  const dayCount = differenceInCalendarDays(now, pricesUpdatedAt);
  if (dayCount > 1) return `${dayCount} days ago`;
  return `${dayCount === 1 ? 'yesterday' : 'today'}, ${format(pricesUpdatedAt, 'h:mm\u00A0aaa')}`;
}

export function hasOldPrices(pricesUpdatedAt: string, now = new Date()): boolean {
  return differenceInCalendarDays(now, pricesUpdatedAt) > MAX_CURRENT_AGE_DAYS;
}
