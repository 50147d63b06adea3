import { useMutation, useQueryClient } from '@tanstack/react-query';
import { setAiConsent } from '../../services/generated';
import { queryKeys } from '../../services/queryKeys';

export function useSetAiConsent() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (granted: boolean) => (await setAiConsent({ body: { granted } })).data,
    onSuccess: account => queryClient.setQueryData(queryKeys.account, account),
  });
}
