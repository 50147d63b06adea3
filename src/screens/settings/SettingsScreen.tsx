import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import pluralize from 'pluralize';
import { RowCard } from '../../components/Card';
import { Row } from '../../components/Row';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { useConfirm } from '../../contexts/ConfirmContext';
import { useSignOut } from '../../hooks/account/useAccountChanges';
import { useNotificationPermission } from '../../hooks/account/useNotificationPermission';
import { useUnsentChangeCount } from '../../hooks/lists/useSyncStatus';
import { AccountCard } from './AccountCard';
import { AiCard } from './AiCard';

const PERMISSION_DESCRIPTIONS = {
  undetermined: 'Hear when an item needs your OK',
  granted: 'On',
  denied: 'Off in your phone’s settings',
};

function NotificationsRow() {
  const { permission, changePermission } = useNotificationPermission();
  return (
    <Row
      icon={Bell}
      title="Notifications"
      subtitle={permission && PERMISSION_DESCRIPTIONS[permission]}
      onPress={changePermission}
    />
  );
}

function SignOutRow() {
  const confirm = useConfirm();
  const signOut = useSignOut();
  const unsentCount = useUnsentChangeCount();

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message:
        unsentCount > 0
          ? `You’ll lose ${pluralize('change', unsentCount, true)} that this phone hasn’t synced yet. Reconnect first to keep everything.`
          : 'Your lists stay in your account and are removed from this phone.',
      confirmLabel: unsentCount > 0 ? 'Sign out anyway' : 'Sign out',
      isDestructive: unsentCount > 0,
    });
    if (isConfirmed) await signOut();
  }

  return <Row icon={LogOut} title="Sign out" trailing={null} onPress={confirmSignOut} />;
}

export function SettingsScreen() {
  const navigation = useNavigation();
  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScreenScrollView>
        <AccountCard />
        <SectionTitle title="AI" />
        <AiCard />
        <SectionTitle title="General" />
        <RowCard>
          <NotificationsRow />
          <Row
            icon={ShieldCheck}
            title="Privacy"
            subtitle="What we keep and who sees it"
            onPress={() => navigation.navigate('Privacy')}
          />
        </RowCard>
        <RowCard className="mt-5">
          <SignOutRow />
          <Row icon={Trash} title="Delete account" isDestructive onPress={() => navigation.navigate('DeleteAccount')} />
        </RowCard>
      </ScreenScrollView>
    </Screen>
  );
}
