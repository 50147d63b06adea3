import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  createInvite,
  joinHousehold,
  previewInvite,
  revokeInvites,
  type JoinHouseholdDto,
} from '../../services/generated';
import { queryKeys } from '../../services/queryKeys';

export function useCreateInvite() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => createInvite(),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.household }),
  });
}

export function useRevokeInvite() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => revokeInvites(),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.household }),
  });
}

export function useInvitePreview(token: string) {
  return useQuery({
    queryKey: queryKeys.invitePreview(token),
    queryFn: async () => (await previewInvite({ path: { token } })).data,
    // Fetched once per visit: the join request reports any later change.
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useJoinHousehold(token: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: JoinHouseholdDto) => joinHousehold({ path: { token }, body }),
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}
