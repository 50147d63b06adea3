import { isAxiosError } from 'axios';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { showToast } from '../../components/Toast';
import { useAccount } from '../../hooks/account/useAccount';
import { useOwnerName } from '../../hooks/household/useHousehold';
import { usePurchasePlan, useRestorePurchases, useSubscription } from '../../hooks/subscription/useSubscription';
import type { ScreenProps } from '../../navigation/types';
import { getErrorMessage } from '../../services/apiErrors';
import { isSubscribed } from '../../utils/subscriptions';
import { CurrentPlan } from './CurrentPlan';
import { Paywall } from './Paywall';

function RestoreButton() {
  const restoration = useRestorePurchases();

  function restorePurchases() {
    restoration.mutate(undefined, {
      onSuccess: isRestored => showToast(isRestored ? 'Subscription restored' : 'We found no subscription to restore.'),
      onError: error =>
        showToast(isAxiosError(error) ? getErrorMessage(error) : 'We couldn’t reach the store. Try again.'),
    });
  }

  return (
    <Button label="Restore" variant="link" isCompact isLoading={restoration.isPending} onPress={restorePurchases} />
  );
}

function OwnerSubscription({ onSubscribed }: { onSubscribed: () => void }) {
  const { data: subscription, error, refetch } = useSubscription();
  const purchase = usePurchasePlan(onSubscribed);
  if (!subscription) {
    return <QueryPlaceholder errorTitle="Couldn’t load your plan" error={error} onRetry={refetch} />;
  }
  // The paywall stays until a purchase has opened household setup.
  const isPurchasing = purchase.isPending || purchase.data === 'subscribed';
  if (isSubscribed(subscription.status) && !isPurchasing) return <CurrentPlan subscription={subscription} />;
  return <Paywall subscription={subscription} purchase={purchase} />;
}

function MemberSubscription() {
  const { isSharingActive } = useAccount();
  const ownerName = useOwnerName();
  return (
    <ScreenScrollView>
      <EmptyState
        illustration={isSharingActive ? 'house-with-garden' : 'locked'}
        tone={isSharingActive ? 'primary' : 'warning'}
        title={`${ownerName} manages the plan`}
        message={
          isSharingActive
            ? 'One subscription covers your whole household, so there’s nothing for you to pay.'
            : 'It has ended, so shared lists and recipes are read-only for you until it’s renewed.'
        }
      />
    </ScreenScrollView>
  );
}

export function SubscriptionScreen({ navigation }: ScreenProps<'Subscription'>) {
  const isOwner = useAccount().role === 'owner';
  return (
    <Screen>
      <ScreenHeader isModal trailing={isOwner && <RestoreButton />} />
      {isOwner ? (
        <OwnerSubscription onSubscribed={() => navigation.replace('HouseholdSetup')} />
      ) : (
        <MemberSubscription />
      )}
    </Screen>
  );
}
