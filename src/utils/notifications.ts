import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';
import { createListUrl, SUBSCRIPTION_URL } from '../navigation/appLinks';
import type { LocalNotification } from '../platform/notifications';
import type { AccountDto } from '../services/generated';
import type { ListRow, ListView } from '../sync/types';
import { capitalize } from './text';

export const TRIAL_NOTIFICATION_ID = 'trialEnding';
const TRIAL_REMINDER_DAY_COUNT = 2;

type PendingRow = Pick<ListRow, 'name' | 'checked'>;

/** Each list has at most one such notification. */
export function getPendingNotificationId(listId: string): string {
  return `pendingItems/${listId}`;
}

/** Returns the pending rows of `list` that hold an item which was not pending in `previousList`. */
export function findNewPendingRows(previousList: ListView, list: ListView): ListRow[] {
  const previousItemIds = new Set(previousList.rows.filter(row => row.isPending).flatMap(row => row.itemIds));
  return list.rows.filter(row => row.isPending && row.itemIds.some(itemId => !previousItemIds.has(itemId)));
}

function getPendingTitle(rows: PendingRow[]): string {
  const checkedRow = rows.find(row => row.checked);
  if (checkedRow) return `Check the ${checkedRow.name} you ticked`;
  return rows.length === 1 && rows[0]
    ? `${capitalize(rows[0].name)} needs your OK`
    : `${rows.length} items need your OK`;
}

/** Names no person and no allergy, because it shows on the lock screen. */
export function createPendingNotification(list: Pick<ListView, 'id' | 'name'>, rows: PendingRow[]): LocalNotification {
  return {
    id: getPendingNotificationId(list.id),
    title: getPendingTitle(rows),
    body: `Someone in your household avoids ${rows.length === 1 ? 'it' : 'them'}. Open ${list.name} to decide.`,
    url: createListUrl(list.id),
  };
}

export function createTrialNotification(trialEndsAt: string): LocalNotification {
  return {
    id: TRIAL_NOTIFICATION_ID,
    title: 'Your free trial ends in two days',
    body: `To change or cancel your plan, do it before ${format(trialEndsAt, 'd MMMM')}.`,
    url: SUBSCRIPTION_URL,
  };
}

/** Returns null unless the account pays for a trial whose reminder is still in the future. */
export function getTrialReminderDate(
  { role, subscriptionStatus, trialEndsAt }: Pick<AccountDto, 'role' | 'subscriptionStatus' | 'trialEndsAt'>,
  now: Date,
): Date | null {
  if (role !== 'owner' || subscriptionStatus !== 'trial' || trialEndsAt === null) return null;
  const reminderDate = subDays(trialEndsAt, TRIAL_REMINDER_DAY_COUNT);
  return reminderDate > now ? reminderDate : null;
}
