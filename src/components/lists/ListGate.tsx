import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useSyncActions } from '../../contexts/SyncContext';
import { useList } from '../../hooks/lists/useLists';
import type { ListView } from '../../sync/types';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Screen, ScreenScrollView } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { SkeletonRows } from '../Skeleton';

type FetchStatus = 'fetching' | 'fetched' | 'failed';

interface ListGateProps {
  listId: string;
  children: (list: ListView) => ReactNode;
}

/** Fetches the list's changes. Renders its children with the stored list at once, or says why there is none. */
export function ListGate({ listId, children }: ListGateProps) {
  const navigation = useNavigation();
  const { refreshList } = useSyncActions();
  const list = useList(listId);
  const [fetchStatus, setFetchStatus] = useState<FetchStatus>('fetching');
  const [wasStored, setWasStored] = useState(false);
  if (list && !wasStored) setWasStored(true);
  const status = wasStored ? 'fetched' : fetchStatus;

  const fetchList = useCallback(async () => {
    setFetchStatus('fetching');
    setFetchStatus((await refreshList(listId)) ? 'fetched' : 'failed');
  }, [listId, refreshList]);
  useEffect(() => void fetchList(), [fetchList]);

  if (list) return children(list);
  return (
    <Screen>
      <ScreenHeader />
      <ScreenScrollView>
        {status === 'fetching' && <SkeletonRows />}
        {status === 'failed' && (
          <EmptyState
            illustration="cloud"
            tone="info"
            title="Couldn’t open this list"
            message="It isn’t on this phone yet. Check your connection and try again."
          >
            <Button label="Retry" icon={RefreshCw} onPress={fetchList} />
          </EmptyState>
        )}
        {status === 'fetched' && (
          <EmptyState
            illustration="basket"
            tone="neutral"
            title="This list is gone"
            message="It was deleted, or is no longer shared with you."
          >
            <Button
              label="Back to your lists"
              onPress={() => navigation.navigate('Tabs', { screen: 'Lists' }, { pop: true })}
            />
          </EmptyState>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
