import { useEffect, useEffectEvent } from 'react';
import { useSyncActions, useSyncState } from '../../contexts/SyncContext';
import { useAisleOrder } from '../../hooks/stores/useAisleOrder';
import type { Aisle } from '../../services/generated';

/** Starts or resumes the list's shopping session. */
export function useShoppingSession(
  listId: string,
  branchId: string | undefined,
): { aisleOrder: Aisle[]; isInProgress: boolean } {
  const { startShopping } = useSyncActions();
  const { aisles } = useAisleOrder(branchId);
  const sessionAisleOrder = useSyncState(state => state.shoppingSessions[listId]?.aisleOrder);

  const startSession = useEffectEvent(() => startShopping(listId, branchId ?? null, aisles));
  useEffect(() => startSession(), [listId, branchId]);

  return { aisleOrder: sessionAisleOrder ?? aisles, isInProgress: sessionAisleOrder !== undefined };
}
