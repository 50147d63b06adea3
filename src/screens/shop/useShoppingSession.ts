import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent } from 'react';
import { usePlatform } from '../../contexts/PlatformContext';
import { useSyncActions, useSyncState } from '../../contexts/SyncContext';
import { useAisleOrder } from '../../hooks/stores/useAisleOrder';
import type { Aisle } from '../../services/generated';

/** Starts or resumes the list's shopping session, and keeps the screen awake while it is in front. */
export function useShoppingSession(
  listId: string,
  branchId: string | undefined,
): { aisleOrder: Aisle[]; isInProgress: boolean } {
  const { keepAwake } = usePlatform();
  const { startShopping } = useSyncActions();
  const { aisles } = useAisleOrder(branchId);
  const sessionAisleOrder = useSyncState(state => state.shoppingSessions[listId]?.aisleOrder);

  const startSession = useEffectEvent(() => startShopping(listId, branchId ?? null, aisles));
  useEffect(() => startSession(), [listId, branchId]);

  useFocusEffect(
    useCallback(() => {
      keepAwake.activate();
      return () => keepAwake.deactivate();
    }, [keepAwake]),
  );

  return { aisleOrder: sessionAisleOrder ?? aisles, isInProgress: sessionAisleOrder !== undefined };
}
