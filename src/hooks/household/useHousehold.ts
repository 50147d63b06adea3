import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  getHousehold,
  leaveHousehold,
  removeMember,
  updateHousehold,
  type UpdateHouseholdDto,
} from '../../services/generated';
import { PERSISTED_QUERY } from '../../services/queryClient';
import { queryKeys } from '../../services/queryKeys';

export function useHousehold() {
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: queryKeys.household,
    queryFn: async () => (await getHousehold()).data,
  });
}

export function useOwnerName(): string {
  return useHousehold().data?.members.find(member => member.role === 'owner')?.displayName ?? 'The owner';
}

export function useUpdateHousehold() {
  const queryClient = useQueryClient();
  return useMutation({
    // Requests of one scope run in order, so the last tap on a stepper wins.
    scope: { id: 'household' },
    mutationFn: async (body: UpdateHouseholdDto) => (await updateHousehold({ body })).data,
    onSuccess(household) {
      queryClient.setQueryData(queryKeys.household, household);
      void queryClient.invalidateQueries({ queryKey: queryKeys.account });
    },
  });
}

export function useRemoveMember() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => removeMember({ path: { id } }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: queryKeys.household }),
  });
}

export function useLeaveHousehold() {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn: () => leaveHousehold(), onSuccess: () => queryClient.invalidateQueries() });
}
