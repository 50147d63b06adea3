import DoorOpen from 'lucide-react-native/icons/door-open';
import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import { RowCard } from '../../components/Card';
import { Row } from '../../components/Row';
import { showErrorToast, showToast } from '../../components/Toast';
import { useConfirm } from '../../contexts/ConfirmContext';
import { useAccount } from '../../hooks/account/useAccount';
import { useLeaveHousehold } from '../../hooks/household/useHousehold';
import type { HouseholdDto } from '../../services/generated';
import { PasteInviteSheet } from './join/PasteInviteSheet';

export function MembershipActions({ household }: { household: HouseholdDto }) {
  const isMember = useAccount().role === 'member';
  const confirm = useConfirm();
  const departure = useLeaveHousehold();
  const [isPasting, setIsPasting] = useState(false);

  async function confirmLeaving() {
    const isConfirmed = await confirm({
      title: `Leave ${household.name}?`,
      message:
        'You keep your private lists and recipes. Shared ones stay behind, and so do allergies and diets: nothing is flagged until you add those again.',
      confirmLabel: 'Leave',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await departure.mutateAsync().then(() => showToast(`You left ${household.name}`), showErrorToast);
  }

  if (!isMember && household.members.length > 1) return null;
  return (
    <>
      <RowCard className="mt-5">
        <Row
          icon={Link}
          title="Join another household"
          subtitle="Paste an invite link"
          onPress={() => setIsPasting(true)}
        />
        {isMember && (
          <Row icon={DoorOpen} title="Leave household" isDestructive trailing={null} onPress={confirmLeaving} />
        )}
      </RowCard>
      <PasteInviteSheet isVisible={isPasting} onClose={() => setIsPasting(false)} />
    </>
  );
}
