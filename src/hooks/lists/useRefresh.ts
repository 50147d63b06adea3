import { useState } from 'react';
import type { RefreshProps } from '../../components/Screen';

/** Tracks a refresh that the user asked for. A failure shows as the offline banner. */
export function useRefresh(refresh: () => Promise<unknown>): RefreshProps {
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    isRefreshing,
    async onRefresh() {
      setIsRefreshing(true);
      await refresh();
      setIsRefreshing(false);
    },
  };
}
