import { useMutation, useQueryClient } from '@tanstack/react-query';
import { showToast } from '../../components/Toast';
import { useSession, useSessionState } from '../../contexts/SessionContext';
import { deleteAccount, signOut, updateAccount } from '../../services/generated';
import { queryKeys } from '../../services/queryKeys';

export function useUpdateDisplayName() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (displayName: string) => (await updateAccount({ body: { displayName } })).data,
    onSuccess(account) {
      queryClient.setQueryData(queryKeys.account, account);
      void queryClient.invalidateQueries({ queryKey: queryKeys.household });
    },
  });
}

/** Signs out at once, also offline. A token that could not be revoked is deleted from the phone and expires. */
export function useSignOut(): () => Promise<void> {
  const { token } = useSession();
  const { endSession } = useSessionState();
  return async () => {
    await Promise.allSettled([endSession(), signOut({ headers: { Authorization: `Bearer ${token}` } })]);
  };
}

export function useDeleteAccount() {
  const { storage } = useSession();
  const { endSession } = useSessionState();
  return useMutation({
    mutationFn: (successorId: string | undefined) => deleteAccount({ query: { successorId } }),
    // The closed socket can expire the session before this response, and `endSession` then has no storage to destroy.
    async onSuccess() {
      await Promise.all([endSession(), storage.destroy()]);
      showToast('Your account has been deleted');
    },
  });
}
