import { useQueryClient } from '@tanstack/react-query';
import { useSyncActions } from '../../contexts/SyncContext';
import type { Aisle } from '../../services/generated';
import { AISLES } from '../../utils/aisles';
import { aisleOrdersQuery } from './useAisleOrder';

/** Returns a function that saves an `aisleOrder` arranged by hand, or with null returns the branch to learning one. */
export function useSaveAisleOrder(): (branchId: string, aisles: Aisle[] | null) => void {
  const queryClient = useQueryClient();
  const { resetAisleOrder, saveAisleOrder } = useSyncActions();
  return (branchId, aisles) => {
    if (aisles) saveAisleOrder(branchId, aisles);
    else resetAisleOrder(branchId);
    queryClient.setQueryData(aisleOrdersQuery.queryKey, (data = { defaultAisles: AISLES, orders: [] }) => {
      const otherOrders = data.orders.filter(order => order.branchId !== branchId);
      return { ...data, orders: aisles ? [...otherOrders, { branchId, aisles, isManual: true }] : otherOrders };
    });
  };
}
