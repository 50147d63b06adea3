import { useEffect, useRef, useState } from 'react';
import { useSession } from '../../contexts/SessionContext';
import type { ListRow } from '../../sync/types';

const HIGHLIGHT_DURATION_MS = 2500;
const NO_ITEM_IDS: string[] = [];

/** Returns the ids of the items that other members have just added to `rows`. */
export function useRemoteAdditions(rows: ListRow[]): string[] {
  const userId = useSession().account.id;
  const knownItemIdsRef = useRef<Set<string> | null>(null);
  const [itemIds, setItemIds] = useState(NO_ITEM_IDS);

  useEffect(() => {
    const knownItemIds = knownItemIdsRef.current;
    knownItemIdsRef.current = new Set(rows.flatMap(row => row.itemIds));
    if (!knownItemIds) return;
    const newItemIds = rows
      .filter(row => row.addedBy.some(memberId => memberId !== userId))
      .flatMap(row => row.itemIds.filter(itemId => !knownItemIds.has(itemId)));
    if (newItemIds.length > 0) setItemIds(newItemIds);
  }, [rows, userId]);

  useEffect(() => {
    if (itemIds.length === 0) return;
    const timer = setTimeout(() => setItemIds(NO_ITEM_IDS), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [itemIds]);

  return itemIds;
}
