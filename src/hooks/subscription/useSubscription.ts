import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { showToast } from '../../components/Toast';
import { usePlatform } from '../../contexts/PlatformContext';
import type { Plan, Receipt } from '../../platform/billing';
import { getSubscription, submitReceipt, type SubscriptionDto } from '../../services/generated';
import { PERSISTED_QUERY } from '../../services/queryClient';
import { queryKeys } from '../../services/queryKeys';
import { isSubscribed } from '../../utils/subscriptions';
import { useAccount } from '../account/useAccount';

export function useSubscription() {
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: queryKeys.subscription,
    queryFn: async () => (await getSubscription()).data,
  });
}

export function usePlanOffers() {
  const { billing } = usePlatform();
  // Trial eligibility changes with a purchase, so offers are not kept between visits.
  return useQuery({ queryKey: queryKeys.planOffers, queryFn: () => billing.getOffers(), gcTime: 0, retry: false });
}

export function useManageSubscription(): () => void {
  const { billing } = usePlatform();
  return () =>
    void billing.openSubscriptionManagement().catch(() => showToast('We couldn’t open the store. Try again.'));
}

/** The store delivers a purchase again until it is finished, so it is finished only after the server has it. */
function useSubmitReceipt(): (receipt: Receipt) => Promise<SubscriptionDto> {
  const { billing } = usePlatform();
  const queryClient = useQueryClient();
  return useCallback(
    async receipt => {
      const { data: subscription } = await submitReceipt({ body: receipt });
      await billing.finishPurchase(receipt);
      await queryClient.invalidateQueries({ queryKey: queryKeys.account });
      return subscription;
    },
    [billing, queryClient],
  );
}

export type PurchaseOutcome = 'subscribed' | 'inactive' | 'pending' | 'cancelled';

export function usePurchasePlan(onSubscribed: () => void) {
  const { billing } = usePlatform();
  const { id: accountToken } = useAccount();
  const submit = useSubmitReceipt();
  return useMutation({
    async mutationFn(plan: Plan): Promise<PurchaseOutcome> {
      const result = await billing.purchase(plan, accountToken);
      if (result.outcome !== 'purchased') return result.outcome;
      return isSubscribed((await submit(result.receipt)).status) ? 'subscribed' : 'inactive';
    },
    onSuccess: outcome => outcome === 'subscribed' && onSubscribed(),
  });
}

/** Resolves to whether the store had a current subscription. */
export function useRestorePurchases() {
  const { billing } = usePlatform();
  const submit = useSubmitReceipt();
  return useMutation({
    async mutationFn() {
      const subscriptions = await Promise.all((await billing.restore()).map(submit));
      return subscriptions.some(({ status }) => isSubscribed(status));
    },
  });
}

/** Submits the owner's interrupted, approved and renewed purchases. A failure is retried at the next launch. */
export function useReceiptSync(): void {
  const { billing } = usePlatform();
  const isOwner = useAccount().role === 'owner';
  const submit = useSubmitReceipt();
  const { mutate } = useMutation({
    mutationFn: async (receipts?: Receipt[]) => Promise.all((receipts ?? (await billing.status())).map(submit)),
  });

  useEffect(() => {
    if (!isOwner) return;
    mutate(undefined);
    return billing.onReceipt(receipt => mutate([receipt]));
  }, [billing, isOwner, mutate]);
}
