import UserMinus from 'lucide-react-native/icons/user-minus';
import { Avatar } from '../../components/Avatar';
import { RowCard } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { showErrorToast } from '../../components/Toast';
import { useConfirm } from '../../contexts/ConfirmContext';
import { useAccount } from '../../hooks/account/useAccount';
import { useRemoveMember } from '../../hooks/household/useHousehold';
import type { HouseholdDto, MemberDto } from '../../services/generated';
import { getMemberName } from './names';

const ROLE_NAMES = { owner: 'Owner', member: 'Member' };

function MemberRow({ member, index }: { member: MemberDto; index: number }) {
  const account = useAccount();
  const confirm = useConfirm();
  const removal = useRemoveMember();
  const isCurrentUser = member.id === account.id;
  const name = isCurrentUser ? (account.displayName ?? account.email) : getMemberName(member);

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: `Remove ${name}?`,
      message: 'They lose access straight away, and what they shared stays with you. Your invite link stops working.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate(member.id, { onError: showErrorToast });
  }

  return (
    <Row
      leading={<Avatar name={name} index={index} isLarge />}
      title={name}
      subtitle={isCurrentUser ? `${ROLE_NAMES[member.role]} · You` : ROLE_NAMES[member.role]}
      trailing={
        account.role === 'owner' &&
        !isCurrentUser && (
          <IconButton
            icon={UserMinus}
            label={`Remove ${name}`}
            color="textSecondary"
            hasBackground={false}
            isDisabled={removal.isPending}
            onPress={confirmRemoval}
          />
        )
      }
    />
  );
}

export function MemberList({ household }: { household: HouseholdDto }) {
  return (
    <RowCard>
      {household.members.map((member, index) => (
        <MemberRow key={member.id} member={member} index={index} />
      ))}
    </RowCard>
  );
}
