import { queryOptions, useQuery } from '@tanstack/react-query';
import { getAisleOrders, type Aisle, type AisleOrdersDto } from '../../services/generated';
import { PERSISTED_QUERY } from '../../services/queryClient';
import { queryKeys } from '../../services/queryKeys';
import { AISLES } from '../../utils/aisles';

export const aisleOrdersQuery = queryOptions({
  ...PERSISTED_QUERY,
  queryKey: queryKeys.aisleOrders,
  queryFn: async () => (await getAisleOrders()).data,
});

interface AisleOrder {
  aisles: Aisle[];
  defaultAisles: Aisle[];
  isManual: boolean;
}

export function selectAisleOrder(data: AisleOrdersDto | undefined, branchId: string | undefined): AisleOrder {
  const defaultAisles = data?.defaultAisles ?? AISLES;
  const order = data?.orders.find(candidate => candidate.branchId === branchId);
  return { aisles: order?.aisles ?? defaultAisles, defaultAisles, isManual: order?.isManual ?? false };
}

/** Returns the household's `aisleOrder` at a branch, also offline. */
export function useAisleOrder(branchId: string | undefined): AisleOrder {
  return selectAisleOrder(useQuery(aisleOrdersQuery).data, branchId);
}
