import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { ErrorState } from '../components/ErrorState';
import { Screen } from '../components/Screen';
import { getCachedFoodIndex } from '../hooks/foods/useFoodIndex';
import { useOfflineQueries } from '../hooks/lists/useOfflineQueries';
import { apiTransport } from '../sync/apiTransport';
import { subscribeToDeviceEvents } from '../sync/deviceEvents';
import { createSyncEngine, type SyncActions, type SyncEngine } from '../sync/syncEngine';
import type { SyncState } from '../sync/types';
import { estimateItem } from '../utils/foodLookup';
import { createRequiredContext } from './createRequiredContext';
import { useAppConfig, usePlatform } from './PlatformContext';
import { useSession } from './SessionContext';

const [SyncContext, useSyncEngine] = createRequiredContext<SyncEngine>('SyncContext');
export { useSyncEngine };

/** The object and its functions keep their identity for the whole session. */
export function useSyncActions(): SyncActions {
  return useSyncEngine().actions;
}

export function useSyncState<Value>(selector: (state: SyncState) => Value): Value {
  return useStore(useSyncEngine().store, selector);
}

/** Runs the account's sync engine, and renders its children once the stored lists and outbox are loaded. */
export function SyncProvider({ children }: { children: ReactNode }) {
  const { token, account, storage } = useSession();
  const { serverUrl } = useAppConfig();
  const { launchScreen } = usePlatform();
  const queryClient = useQueryClient();
  const [loadedEngine, setLoadedEngine] = useState<SyncEngine | null>(null);
  const [loadError, setLoadError] = useState<unknown>(null);
  useOfflineQueries();

  useEffect(() => {
    if (loadError) return;
    const engine = createSyncEngine({
      userId: account.id,
      token,
      storage,
      transport: apiTransport,
      createSocket: () => new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/live`),
      getDeviceTimeMs: Date.now,
      estimateItem: text => estimateItem(getCachedFoodIndex(queryClient), text),
      onResourceChanged: resource => void queryClient.invalidateQueries({ queryKey: [resource] }),
    });
    // Starting with an empty outbox after a failed read would overwrite the stored one.
    engine.load().then(() => setLoadedEngine(engine), setLoadError);
    return () => void engine.stop();
  }, [account.id, loadError, queryClient, serverUrl, storage, token]);

  useEffect(() => (loadedEngine ? subscribeToDeviceEvents(loadedEngine) : undefined), [loadedEngine]);

  // The navigator normally hides the launch screen, which would otherwise cover the error.
  useEffect(() => {
    if (loadError) void launchScreen.hide();
  }, [launchScreen, loadError]);

  if (loadError) {
    return (
      <Screen>
        <ErrorState title="Couldn’t open your lists" error={loadError} onRetry={() => setLoadError(null)} />
      </Screen>
    );
  }
  return loadedEngine && <SyncContext value={loadedEngine}>{children}</SyncContext>;
}
