import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useDrafts } from '../contexts/DraftContext';
import { usePendingLink } from '../contexts/PendingLinkContext';
import { useSyncState } from '../contexts/SyncContext';
import { useResolveTargetList } from '../hooks/homeScreen/useResolveTargetList';
import type { AppLink } from './appLinks';

export function useOpenPendingLink(): void {
  const navigation = useNavigation();
  const { pendingLink, clearPendingLink } = usePendingLink();
  const resolveTargetList = useResolveTargetList();
  const { appendToDraft } = useDrafts();
  const isWaitingForLists = useSyncState(state => pendingLink?.type === 'addItem' && !state.hasFetchedLists);

  const openLink = useEffectEvent((link: AppLink) => {
    switch (link.type) {
      case 'home':
        return navigation.navigate('Tabs', { screen: 'Lists' }, { pop: true });
      case 'invite':
        return navigation.navigate('JoinHousehold', { token: link.token });
      case 'list':
        return navigation.navigate('ListDetail', { listId: link.listId }, { pop: true });
      case 'subscription':
        return navigation.navigate('Subscription');
      case 'addItem': {
        const listId = resolveTargetList({ name: link.listName });
        appendToDraft(listId, link.text);
        return navigation.navigate('ListDetail', { listId }, { pop: true });
      }
    }
  });

  useEffect(() => {
    if (!pendingLink || isWaitingForLists) return;
    clearPendingLink();
    openLink(pendingLink);
  }, [pendingLink, isWaitingForLists, clearPendingLink]);
}
