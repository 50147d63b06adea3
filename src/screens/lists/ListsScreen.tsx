import { useFocusEffect, useIsFocused, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { format } from 'date-fns/format';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { memo, useCallback, useDeferredValue, useState } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { RejectionCards } from '../../components/lists/RejectionCards';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen, ScreenScrollView, useContentBottomPadding, useRefreshControl } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { useSyncActions, useSyncState } from '../../contexts/SyncContext';
import { useLists } from '../../hooks/lists/useLists';
import { useRefresh } from '../../hooks/lists/useRefresh';
import { useIsOffline } from '../../hooks/lists/useSyncStatus';
import type { ListView } from '../../sync/types';
import { ListCard } from './ListCard';
import { ListCardSkeletons } from './ListCardSkeletons';
import { NewListSheet } from './NewListSheet';

interface NoListsProps {
  isRetrying: boolean;
  onRetry: () => void;
  onCreate: () => void;
}

function NoLists({ isRetrying, onRetry, onCreate }: NoListsProps) {
  const hasFetchedLists = useSyncState(state => state.hasFetchedLists);
  const isOffline = useIsOffline();
  if (hasFetchedLists) {
    return (
      <EmptyState
        illustration="basket"
        title="No lists yet"
        message="Say or type what you need this week, and see what it costs at each supermarket."
      >
        <Button label="Create" accessibleName="Create a list" icon={Plus} onPress={onCreate} />
      </EmptyState>
    );
  }
  if (!isOffline) return <ListCardSkeletons />;
  return (
    <EmptyState
      illustration="cloud"
      tone="info"
      title="Couldn’t load your lists"
      message="They’ll appear when you’re back online. You can still start a new one."
    >
      <Button label="Retry" icon={RefreshCw} isLoading={isRetrying} onPress={onRetry} />
    </EmptyState>
  );
}

const Lists = memo(function ListsContent({ lists }: { lists: ListView[] }) {
  const navigation = useNavigation();
  const { refreshLists } = useSyncActions();
  const refresh = useRefresh(refreshLists);
  const refreshControl = useRefreshControl(refresh);
  const paddingBottom = useContentBottomPadding();
  const [isCreating, setIsCreating] = useState(false);
  useFocusEffect(useCallback(() => void refreshLists(), [refreshLists]));

  return (
    <Screen>
      <TabHeader
        title="Your lists"
        subtitle={format(new Date(), 'EEEE d MMMM')}
        trailing={<Button label="New list" icon={Plus} isCompact onPress={() => setIsCreating(true)} />}
      />
      <OfflineBanner className="mx-4 mb-2" />
      {lists.length === 0 ? (
        <ScreenScrollView refresh={refresh}>
          <RejectionCards />
          <NoLists isRetrying={refresh.isRefreshing} onRetry={refresh.onRefresh} onCreate={() => setIsCreating(true)} />
        </ScreenScrollView>
      ) : (
        <FlashList
          testID="lists"
          data={lists}
          keyExtractor={list => list.id}
          renderItem={({ item }) => <ListCard list={item} />}
          refreshControl={refreshControl}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: 16, paddingTop: 4, paddingBottom }}
          ListHeaderComponent={<RejectionCards />}
        />
      )}
      <NewListSheet
        isVisible={isCreating}
        onClose={() => setIsCreating(false)}
        onCreated={listId => navigation.navigate('ListDetail', { listId })}
      />
    </Screen>
  );
});

/** While it is mounted beneath an open list, this screen follows each change at a lower priority than that list. */
export function ListsScreen() {
  const lists = useLists();
  const deferredLists = useDeferredValue(lists);
  return <Lists lists={useIsFocused() ? lists : deferredLists} />;
}
