import { isAxiosError } from 'axios';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import { Banner } from '../../components/Banner';
import { ErrorBanner } from '../../components/ErrorBanner';
import type { PurchaseOutcome } from '../../hooks/subscription/useSubscription';
import { getErrorStatus, isNetworkError } from '../../services/apiErrors';

export function PurchaseNotice({ outcome, error }: { outcome: PurchaseOutcome | undefined; error: unknown }) {
  // Our server is asked only after the store has taken the purchase.
  if (isNetworkError(error)) {
    return (
      <Banner tone="warning" icon={Clock} message="Your purchase went through. Tap Restore when you’re back online." />
    );
  }
  if ((getErrorStatus(error) ?? 0) >= 500) {
    return <Banner tone="warning" icon={Clock} message="Your purchase went through. Tap Restore in a few minutes." />;
  }
  if (isAxiosError(error)) return <ErrorBanner error={error} />;
  if (error || outcome === 'inactive') {
    return <Banner tone="danger" icon={CircleAlert} message="The store couldn’t complete the purchase. Try again." />;
  }
  if (outcome === 'pending') {
    return (
      <Banner icon={Clock} message="Your purchase is waiting for approval. Sharing starts once it goes through." />
    );
  }
  return outcome === 'cancelled' ? (
    <Banner icon={Info} message="Purchase cancelled. You haven’t been charged." />
  ) : null;
}
