import NetInfo from '@react-native-community/netinfo';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager, QueryClientProvider, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { createQueryClient } from '../services/queryClient';
import { useSession } from './SessionContext';

/** Raise this when a persisted response changes shape; the cache is then refetched. */
const QUERY_CACHE_VERSION = '1';

export function SignedOutQueryProvider({ children }: { children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

function AfterRestore({ children }: { children: ReactNode }) {
  return useIsRestoring() ? null : children;
}

/** One query cache per account. It renders its children once the persisted queries are restored. */
export function AccountQueryProvider({ children }: { children: ReactNode }) {
  const { storage } = useSession();
  const [queryClient] = useState(createQueryClient);
  const [persister] = useState(() => createAsyncStoragePersister({ storage, key: 'queries' }));

  useEffect(() => {
    const appStateSubscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    const unsubscribeNetInfo = NetInfo.addEventListener(({ isConnected }) =>
      onlineManager.setOnline(isConnected !== false),
    );
    return () => {
      appStateSubscription.remove();
      unsubscribeNetInfo();
    };
  }, []);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={{
        persister,
        maxAge: Infinity,
        buster: QUERY_CACHE_VERSION,
        hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
        dehydrateOptions: {
          // The default also drops a query whose last refetch failed, which would empty the cache while offline.
          shouldDehydrateQuery: ({ meta, state }) => meta?.isPersisted === true && state.data !== undefined,
        },
      }}
    >
      <AfterRestore>{children}</AfterRestore>
    </PersistQueryClientProvider>
  );
}
