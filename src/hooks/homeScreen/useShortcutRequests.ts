import { useNavigation } from '@react-navigation/native';
import pluralize from 'pluralize';
import { useEffect, useEffectEvent } from 'react';
import { showToast } from '../../components/Toast';
import { useAiConsent } from '../../contexts/AiConsentContext';
import { usePlatform } from '../../contexts/PlatformContext';
import { useSyncEngine, useSyncState } from '../../contexts/SyncContext';
import { useIsListOnScreen } from '../../navigation/useIsListOnScreen';
import type { ShortcutRequest } from '../../platform/homeScreen';
import type { ParseResultDto } from '../../services/generated';
import { RetryingTask } from '../../sync/retryingTask';
import { getShortcutItems } from '../../utils/shortcuts';
import { capitalize } from '../../utils/text';
import { useParseText } from '../input/useParseText';
import { useIsOffline } from '../lists/useSyncStatus';
import { useResolveTargetList } from './useResolveTargetList';

/** Moves the assistant's requests onto their lists. A request leaves the inbox only once its items are in storage. */
export function useShortcutRequests(): void {
  const navigation = useNavigation();
  const { shortcutInbox } = usePlatform();
  const { actions, save, selectors, store } = useSyncEngine();
  const { requestConsentOnce } = useAiConsent();
  const { parse } = useParseText();
  const resolveTargetList = useResolveTargetList();
  const isListOnScreen = useIsListOnScreen();
  const isOffline = useIsOffline();
  const hasFetchedLists = useSyncState(state => state.hasFetchedLists);

  const parseRequest = useEffectEvent(async ({ text }: ShortcutRequest) =>
    isOffline || !(await requestConsentOnce()) ? null : parse(text).catch(() => null),
  );

  const addRequestedItems = useEffectEvent((request: ShortcutRequest, result: ParseResultDto | null) => {
    const { id: listId, name: listName } = resolveTargetList({ id: request.listId });
    const itemIds = actions.addItems(listId, getShortcutItems(request.text, result));
    actions.announceAddition(listId, itemIds);
    // A pending row is announced by its notification.
    const rows = selectors.selectList(store.getState(), listId)?.rows ?? [];
    const addedRows = rows.filter(row => !row.isPending && row.itemIds.some(itemId => itemIds.includes(itemId)));
    if (!addedRows[0] || isListOnScreen(listId)) return;
    const subject = addedRows.length === 1 ? capitalize(addedRows[0].name) : pluralize('item', addedRows.length, true);
    showToast(`${subject} added to ${listName}`, {
      label: 'Show',
      onPress: () => navigation.navigate('ListDetail', { listId }, { pop: true }),
    });
  });

  useEffect(() => {
    if (!hasFetchedLists) return;
    /** Keeps a retry after a failed deletion from adding the items again. */
    const addedRequestIds = new Set<string>();
    const task = new RetryingTask(drainInbox, () => undefined);

    async function drainInbox() {
      for (const request of await shortcutInbox.readRequests()) {
        if (!addedRequestIds.has(request.id)) {
          const result = await parseRequest(request);
          if (task.isStopped) return;
          addRequestedItems(request, result);
          addedRequestIds.add(request.id);
        }
        await save();
        if (store.getState().hasStorageFailed) throw new Error('The outbox was not saved, so the request is kept.');
        await shortcutInbox.deleteRequest(request.id);
      }
    }

    void task.run();
    const unsubscribe = shortcutInbox.onRequest(() => void task.run());
    return () => {
      unsubscribe();
      task.stop();
    };
  }, [hasFetchedLists, save, shortcutInbox, store]);
}
