import { Button } from '../../src/components/Button';
import { SectionTitle } from '../../src/components/SectionTitle';
import type { FakeBilling } from '../fakes/FakeBilling';
import { ChoiceChips } from './ChoiceChips';

const BEHAVIOR_CHOICES = [
  { value: 'succeeds', label: 'Purchase succeeds' },
  { value: 'pending', label: 'Purchase is pending' },
  { value: 'cancelled', label: 'Purchase is cancelled' },
  { value: 'fails', label: 'Purchase fails' },
  { value: 'unreachable', label: 'Store is unreachable' },
] as const;

const STATUS_CHOICES = [
  { value: 'none', label: 'Never subscribed' },
  { value: 'trial', label: 'Trial' },
  { value: 'active', label: 'Active' },
  { value: 'lapsed', label: 'Lapsed' },
] as const;

export function BillingSection({ billing, onClose }: { billing: FakeBilling; onClose: () => void }) {
  return (
    <>
      <SectionTitle title="App store" />
      <ChoiceChips
        choices={BEHAVIOR_CHOICES}
        initialValue={billing.behavior}
        onChange={behavior => (billing.behavior = behavior)}
      />
      <SectionTitle title="Subscription that Restore finds" />
      <ChoiceChips
        choices={STATUS_CHOICES}
        initialValue={billing.subscriptionStatus}
        onChange={status => (billing.subscriptionStatus = status)}
      />
      <Button
        label="Apply it to the owner now"
        variant="secondary"
        isCompact
        className="mt-3"
        onPress={() => void billing.sendUpdate().then(onClose)}
      />
    </>
  );
}
