import Bell from 'lucide-react-native/icons/bell';
import { Banner } from '../../components/Banner';
import { useAccount } from '../../hooks/account/useAccount';
import { useNotificationPermission } from '../../hooks/account/useNotificationPermission';
import { getTrialReminderDate } from '../../utils/notifications';

/** Asks for the notification permission where its use is plain. */
export function TrialReminderBanner() {
  const { permission, changePermission } = useNotificationPermission();
  const reminderDate = getTrialReminderDate(useAccount(), new Date());
  if (!reminderDate || !permission) return null;
  if (permission === 'granted') {
    return (
      <Banner tone="primary" icon={Bell} message="We’ll remind you two days before your trial ends." className="mt-4" />
    );
  }
  return (
    <Banner
      tone="primary"
      icon={Bell}
      message="Want a reminder two days before your trial ends?"
      action={{ label: 'Remind me', onPress: changePermission }}
      className="mt-4"
    />
  );
}
