import { useEffect } from 'react';
import { usePlatform } from '../../contexts/PlatformContext';
import { createTrialNotification, getTrialReminderDate, TRIAL_NOTIFICATION_ID } from '../../utils/notifications';
import { useAccount } from '../account/useAccount';
import { useNotificationPermission } from '../account/useNotificationPermission';

/** The phone holds the schedule, so the reminder arrives while the app is closed. */
export function useTrialReminder(): void {
  const { localNotifications } = usePlatform();
  const { permission } = useNotificationPermission();
  const { role, subscriptionStatus, trialEndsAt } = useAccount();

  useEffect(() => {
    if (permission !== 'granted') return;
    const reminderDate = getTrialReminderDate({ role, subscriptionStatus, trialEndsAt }, new Date());
    void (reminderDate && trialEndsAt
      ? localNotifications.schedule(createTrialNotification(trialEndsAt), reminderDate)
      : localNotifications.cancel(TRIAL_NOTIFICATION_ID));
  }, [localNotifications, permission, role, subscriptionStatus, trialEndsAt]);
}
