import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState } from 'react';
import { Avatar } from '../../components/Avatar';
import { RowCard } from '../../components/Card';
import { Row } from '../../components/Row';
import { useAccount } from '../../hooks/account/useAccount';
import { useUpdateDisplayName } from '../../hooks/account/useAccountChanges';
import { useHousehold, useOwnerName } from '../../hooks/household/useHousehold';
import { describeSubscriptionStatus } from '../../utils/subscriptions';
import { RenameSheet } from '../household/RenameSheet';

export function AccountCard() {
  const navigation = useNavigation();
  const account = useAccount();
  const ownerName = useOwnerName();
  const memberIndex = useHousehold().data?.members.findIndex(member => member.id === account.id) ?? 0;
  const update = useUpdateDisplayName();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <>
      <RowCard>
        <Row
          leading={<Avatar name={account.displayName ?? account.email} index={memberIndex} isLarge />}
          title={account.displayName ?? 'Add your name'}
          subtitle={account.email}
          onPress={() => setIsRenaming(true)}
        />
        <Row
          icon={CreditCard}
          title="Subscription"
          subtitle={
            account.role === 'owner' ? describeSubscriptionStatus(account, new Date()) : `${ownerName} manages the plan`
          }
          onPress={() => navigation.navigate('Subscription')}
        />
      </RowCard>
      <RenameSheet
        isVisible={isRenaming}
        onClose={() => setIsRenaming(false)}
        title="Your name"
        label="Name shown to your household"
        initialName={account.displayName ?? ''}
        saveName={update.mutateAsync}
      />
    </>
  );
}
