import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { Banner } from '../../components/Banner';
import { OfflineNotice } from '../../components/OfflineNotice';
import { useAccount } from '../../hooks/account/useAccount';
import { useOwnerName } from '../../hooks/household/useHousehold';
import { useIsOffline } from '../../hooks/lists/useSyncStatus';

export function HouseholdBanner() {
  const navigation = useNavigation();
  const { role, subscriptionStatus } = useAccount();
  const ownerName = useOwnerName();
  const isOffline = useIsOffline();

  if (isOffline) return <OfflineNotice detail="changes here need a connection" className="mb-3" />;
  if (subscriptionStatus !== 'lapsed') return null;
  if (role === 'member') {
    const message = `The subscription has ended, so shared lists and recipes are read-only. ${ownerName} can renew it.`;
    return <Banner tone="warning" icon={Lock} message={message} className="mb-3" />;
  }
  return (
    <Banner
      tone="warning"
      icon={Lock}
      message="The subscription has ended, so members can read but not edit."
      action={{ label: 'Renew', onPress: () => navigation.navigate('Subscription') }}
      className="mb-3"
    />
  );
}
