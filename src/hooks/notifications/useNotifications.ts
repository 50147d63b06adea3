import { useEffect, useEffectEvent } from 'react';
import { showToast } from '../../components/Toast';
import { usePendingLink } from '../../contexts/PendingLinkContext';
import { usePlatform } from '../../contexts/PlatformContext';
import { useSession } from '../../contexts/SessionContext';
import { useSyncEngine } from '../../contexts/SyncContext';
import { useIsListOnScreen } from '../../navigation/useIsListOnScreen';
import type { LocalNotification, PushMessage } from '../../platform/notifications';
import type { ListView } from '../../sync/types';
import {
  createPendingNotification,
  createTrialNotification,
  findNewPendingRows,
  getPendingNotificationId,
} from '../../utils/notifications';
import { useNotificationPermission } from '../account/useNotificationPermission';

function hasPendingRows(list: ListView | undefined): boolean {
  return list?.rows.some(row => row.isPending) ?? false;
}

/** Turns new pending rows and push messages into notifications, or into toasts without the permission. */
export function useNotifications(): void {
  const { localNotifications, pushGateway } = usePlatform();
  const { token } = useSession();
  const { selectors, store } = useSyncEngine();
  const { openUrl } = usePendingLink();
  const { changePermission } = useNotificationPermission();
  const isListOnScreen = useIsListOnScreen();

  async function showNotification(notification: LocalNotification) {
    const permission = await localNotifications.getPermission();
    if (permission === 'granted') return localNotifications.display(notification);
    const showAction = { label: 'Show', onPress: () => openUrl(notification.url) };
    const permissionAction = {
      label: 'Notify me',
      onPress: () => void changePermission().then(() => showNotification(notification)),
    };
    showToast(notification.title, permission === 'undetermined' ? permissionAction : showAction);
  }

  /** A list that is on screen shows its pending rows itself. */
  const handleListChange = useEffectEvent((previousList: ListView, list: ListView | undefined) => {
    if (hasPendingRows(previousList) && !hasPendingRows(list)) {
      void localNotifications.cancel(getPendingNotificationId(previousList.id));
    }
    if (!list) return;
    const rows = findNewPendingRows(previousList, list);
    if (rows.length > 0 && !isListOnScreen(list.id)) void showNotification(createPendingNotification(list, rows));
  });

  const handleMessage = useEffectEvent((message: PushMessage) => {
    if (message.type === 'trialEnding') return void showNotification(createTrialNotification(message.trialEndsAt));
    const list = selectors.selectList(store.getState(), message.listId);
    if (list) void showNotification(createPendingNotification(list, [{ name: message.itemText, checked: false }]));
  });

  useEffect(() => {
    // Only lists that were already on this phone are compared, so signing in or joining notifies of nothing.
    let knownLists = selectors.selectLists(store.getState());
    return store.subscribe(() => {
      const previousLists = knownLists;
      knownLists = selectors.selectLists(store.getState());
      for (const previousList of previousLists) {
        const list = knownLists.find(({ id }) => id === previousList.id);
        if (list?.rows !== previousList.rows) handleListChange(previousList, list);
      }
    });
  }, [selectors, store]);

  useEffect(() => {
    void pushGateway.register(token);
    return pushGateway.onMessage(message => handleMessage(message));
  }, [pushGateway, token]);
}
