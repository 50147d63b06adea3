import { QueryClient } from '@tanstack/react-query';
import { getErrorStatus } from './apiErrors';

const MAX_RETRY_COUNT = 1;

declare module '@tanstack/react-query' {
  interface Register {
    /** `isPersisted` keeps the query's data on the phone, for offline use. */
    queryMeta: { isPersisted?: boolean };
  }
}

/** Spread into the options of a query whose data must be readable offline. */
export const PERSISTED_QUERY = { meta: { isPersisted: true }, gcTime: Infinity } as const;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Offline, a request fails and shows its error state instead of pausing behind a skeleton.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: 30_000,
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && (getErrorStatus(error) ?? 500) >= 500,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
