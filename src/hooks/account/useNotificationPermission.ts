import { useQuery } from '@tanstack/react-query';
import { usePlatform } from '../../contexts/PlatformContext';
import { queryKeys } from '../../services/queryKeys';

/** Rereads the permission on each return to the app, because it can change in the phone's settings. */
export function useNotificationPermission() {
  const { links, localNotifications } = usePlatform();
  const { data: permission, refetch } = useQuery({
    queryKey: queryKeys.notificationPermission,
    queryFn: () => localNotifications.getPermission(),
    networkMode: 'always',
    staleTime: 0,
  });

  /** The system asks only once. After that, the choice is in the phone's settings. */
  async function changePermission() {
    await (permission === 'undetermined' ? localNotifications.requestPermission() : links.openAppSettings());
    await refetch();
  }

  return { permission, changePermission };
}
