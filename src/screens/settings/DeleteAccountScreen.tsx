import CreditCard from 'lucide-react-native/icons/credit-card';
import House from 'lucide-react-native/icons/house';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { ChoiceRow } from '../../components/ChoiceRow';
import { ErrorBanner } from '../../components/ErrorBanner';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Screen, ScreenFooter, ScreenScrollView } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { useConfirm } from '../../contexts/ConfirmContext';
import { useAccount } from '../../hooks/account/useAccount';
import { useDeleteAccount } from '../../hooks/account/useAccountChanges';
import { useHousehold } from '../../hooks/household/useHousehold';
import { useManageSubscription } from '../../hooks/subscription/useSubscription';
import type { HouseholdDto, Role } from '../../services/generated';
import { HouseholdPlaceholder } from '../household/HouseholdPlaceholder';
import { getMemberName } from '../household/names';

function describeHouseholdOutcome({ members }: HouseholdDto, role: Role): string {
  if (members.length === 1) return 'All its lists, recipes and household details are deleted too.';
  if (role === 'member') return 'The lists and recipes you shared stay with the others.';
  return 'Shared lists, recipes and details pass to the member you choose. The subscription doesn’t.';
}

function DeleteAccountForm({ household }: { household: HouseholdDto }) {
  const { id, email, role, subscriptionStatus } = useAccount();
  const confirm = useConfirm();
  const manageSubscription = useManageSubscription();
  const deletion = useDeleteAccount();
  const [selectedId, setSelectedId] = useState<string>();
  const candidates = role === 'owner' ? household.members.filter(member => member.id !== id) : [];
  const successor = candidates.length === 1 ? candidates[0] : candidates.find(member => member.id === selectedId);

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: 'Delete your account?',
      message: `${email} will be deleted for good.`,
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(successor?.id);
  }

  return (
    <>
      <ScreenScrollView>
        <RowCard>
          <Row
            leading={<IconTile icon={UserX} tone="danger" />}
            title="Your account"
            subtitle="Your email, name, AI usage and private lists and recipes are deleted."
          />
          <Row
            leading={<IconTile icon={House} tone={household.members.length === 1 ? 'danger' : 'primary'} />}
            title={household.name}
            subtitle={describeHouseholdOutcome(household, role)}
          />
        </RowCard>
        {role === 'owner' && subscriptionStatus !== 'none' && (
          <Banner
            tone="warning"
            icon={CreditCard}
            message="Deleting doesn’t stop store billing. Cancel your subscription separately."
            action={{ label: 'Manage', onPress: manageSubscription }}
            className="mt-3"
          />
        )}
        {candidates.length > 0 && (
          <View role="radiogroup" aria-label="Who takes over?">
            <SectionTitle title="Who takes over?" />
            <RowCard>
              {candidates.map(member => (
                <ChoiceRow
                  key={member.id}
                  role="radio"
                  title={getMemberName(member)}
                  isChecked={member === successor}
                  onPress={() => setSelectedId(member.id)}
                />
              ))}
            </RowCard>
          </View>
        )}
      </ScreenScrollView>
      <ScreenFooter>
        <ErrorBanner error={deletion.error} />
        <Button
          label="Delete my account"
          variant="danger"
          isDisabled={candidates.length > 0 && !successor}
          isLoading={deletion.isPending}
          onPress={confirmDeletion}
        />
      </ScreenFooter>
    </>
  );
}

export function DeleteAccountScreen() {
  const { data: household, error, refetch } = useHousehold();
  return (
    <Screen>
      <ScreenHeader title="Delete account" subtitle="This can’t be undone" />
      {household ? (
        <DeleteAccountForm household={household} />
      ) : (
        <HouseholdPlaceholder error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
