import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { usePendingLink } from '../contexts/PendingLinkContext';

export function useOpenPendingLink(): void {
  const navigation = useNavigation();
  const { pendingLink, clearPendingLink } = usePendingLink();

  useEffect(() => {
    if (!pendingLink) return;
    clearPendingLink();
    switch (pendingLink.type) {
      case 'invite':
        navigation.navigate('JoinHousehold', { token: pendingLink.token });
        break;
      case 'list':
        navigation.navigate('ListDetail', { listId: pendingLink.listId }, { pop: true });
        break;
      case 'subscription':
        navigation.navigate('Subscription');
        break;
    }
  }, [pendingLink, clearPendingLink, navigation]);
}
