import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { usePlatform } from '../../contexts/PlatformContext';
import { queryKeys } from '../../services/queryKeys';

export function useNotificationPermission() {
  const { links, localNotifications } = usePlatform();
  const { data: permission, refetch } = useQuery({
    queryKey: queryKeys.notificationPermission,
    queryFn: () => localNotifications.getPermission(),
    staleTime: 0,
    subscribed: useIsFocused(),
  });

  /** The system asks only once. After that, the choice is in the phone's settings. */
  async function changePermission() {
    await (permission === 'undetermined' ? localNotifications.requestPermission() : links.openAppSettings());
    await refetch();
  }

  return { permission, changePermission };
}
