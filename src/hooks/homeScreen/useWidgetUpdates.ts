import { replaceEqualDeep, useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { usePlatform } from '../../contexts/PlatformContext';
import { useSyncState } from '../../contexts/SyncContext';
import type { WidgetSnapshot } from '../../platform/homeScreen';
import { createWidgetSnapshot } from '../../utils/widgetSnapshot';
import { selectActiveBranch, useLists } from '../lists/useLists';
import { aisleOrdersQuery, selectAisleOrder } from '../stores/useAisleOrder';

/** Publishes each change at once, because a delay would not elapse once the app is in the background. */
export function useWidgetUpdates(): void {
  const { widgetPublisher } = usePlatform();
  const lists = useLists();
  const listPreferences = useSyncState(state => state.listPreferences);
  const { data: aisleOrders } = useQuery(aisleOrdersQuery);
  const publishedSnapshotRef = useRef<WidgetSnapshot>(null);

  useEffect(() => {
    const snapshot = createWidgetSnapshot(
      lists,
      list => selectAisleOrder(aisleOrders, selectActiveBranch(list.branches, listPreferences[list.id])?.id).aisles,
    );
    if (replaceEqualDeep(publishedSnapshotRef.current, snapshot) === publishedSnapshotRef.current) return;
    publishedSnapshotRef.current = snapshot;
    // After a failure, the next change publishes again.
    widgetPublisher.publishSnapshot(snapshot).catch(() => (publishedSnapshotRef.current = null));
  }, [aisleOrders, listPreferences, lists, widgetPublisher]);
}
