import { useEffect } from 'react';
import { usePlatform } from '../contexts/PlatformContext';
import { useShortcutRequests } from '../hooks/homeScreen/useShortcutRequests';
import { useWidgetUpdates } from '../hooks/homeScreen/useWidgetUpdates';
import { useNotifications } from '../hooks/notifications/useNotifications';
import { useTrialReminder } from '../hooks/notifications/useTrialReminder';
import { SIGNED_OUT_SNAPSHOT } from '../utils/widgetSnapshot';

/** A component of its own, so that a change to any list renders only this and not the navigator. */
export function SignedInTasks(): null {
  useWidgetUpdates();
  useShortcutRequests();
  useNotifications();
  useTrialReminder();
  return null;
}

/** Removes what the last session left outside the app, however that session ended. */
export function SignedOutTasks(): null {
  const { localNotifications, widgetPublisher } = usePlatform();
  useEffect(() => {
    void widgetPublisher.publishSnapshot(SIGNED_OUT_SNAPSHOT);
    void localNotifications.cancelAll();
  }, [localNotifications, widgetPublisher]);
  return null;
}
