import { useEffect, useEffectEvent } from 'react';
import { useAiConsent } from '../../contexts/AiConsentContext';
import { useDrafts } from '../../contexts/DraftContext';
import { usePlatform } from '../../contexts/PlatformContext';
import { useSyncEngine, useSyncState } from '../../contexts/SyncContext';
import type { ShortcutRequest } from '../../platform/homeScreen';
import { RetryingTask } from '../../sync/retryingTask';
import type { ParsedShortcutRequest } from '../../utils/shortcuts';
import { useParseText } from '../input/useParseText';
import { useIsOffline } from '../lists/useSyncStatus';
import { useApplyShortcutRequests } from './useApplyShortcutRequests';

/** Drains the assistant's inbox. A request is deleted only once its items, or its text for review, are in storage. */
export function useShortcutRequests(): void {
  const { shortcutInbox } = usePlatform();
  const { save, store } = useSyncEngine();
  const { saveDrafts } = useDrafts();
  const { requestConsentOnce } = useAiConsent();
  const { parse } = useParseText();
  const isOffline = useIsOffline();
  const hasFetchedLists = useSyncState(state => state.hasFetchedLists);

  const applyRequests = useEffectEvent(useApplyShortcutRequests());

  const parseRequest = useEffectEvent(async ({ text }: ShortcutRequest) =>
    isOffline || !(await requestConsentOnce()) ? null : parse(text).catch(() => null),
  );

  const saveChanges = useEffectEvent(async () => {
    await Promise.all([save(), saveDrafts()]);
    if (store.getState().hasStorageFailed) throw new Error('The outbox was not saved, so the requests are kept.');
  });

  useEffect(() => {
    if (!hasFetchedLists) return;
    /** Keeps a retry after a failed save or deletion from applying a request again. */
    const appliedRequestIds = new Set<string>();
    const task = new RetryingTask(drainInbox, () => undefined);

    async function drainInbox() {
      const requests = await shortcutInbox.readRequests();
      if (requests.length === 0) return;
      const newRequests: ParsedShortcutRequest[] = [];
      for (const request of requests.filter(({ id }) => !appliedRequestIds.has(id))) {
        newRequests.push({ ...request, result: await parseRequest(request) });
        if (task.isStopped) return;
      }
      applyRequests(newRequests);
      for (const { id } of newRequests) appliedRequestIds.add(id);
      await saveChanges();
      for (const { id } of requests) await shortcutInbox.deleteRequest(id);
    }

    void task.run();
    const unsubscribe = shortcutInbox.onRequest(() => void task.run());
    return () => {
      unsubscribe();
      task.stop();
    };
  }, [hasFetchedLists, shortcutInbox]);
}
