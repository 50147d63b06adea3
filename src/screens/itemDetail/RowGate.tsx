import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListGate } from '../../components/lists/ListGate';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSyncState } from '../../contexts/SyncContext';
import { useListRow } from '../../hooks/lists/useLists';
import type { ListRow, ListView } from '../../sync/types';

interface RowLocation {
  listId: string;
  rowId: string;
}

/** A removal on this device returns to the list, where its Undo bar is. One made elsewhere is explained. */
function RemovedRow({ listId, rowId }: RowLocation) {
  const navigation = useNavigation();
  const isRemovedLocally = useSyncState(state => state.undoableChange?.removedItemIds.includes(rowId) ?? false);
  useEffect(() => {
    if (isRemovedLocally) navigation.navigate('ListDetail', { listId }, { pop: true });
  }, [isRemovedLocally, listId, navigation]);

  return (
    <Screen>
      <ScreenHeader />
      {!isRemovedLocally && (
        <ScreenScrollView>
          <EmptyState
            illustration="basket"
            tone="neutral"
            title="This item is gone"
            message="It was taken off the list."
          >
            <Button
              label="Back to the list"
              onPress={() => navigation.navigate('ListDetail', { listId }, { pop: true })}
            />
          </EmptyState>
        </ScreenScrollView>
      )}
    </Screen>
  );
}

/** Renders its children with the list and its row, or says why there is none. */
export function RowGate({
  listId,
  rowId,
  children,
}: RowLocation & { children: (list: ListView, row: ListRow) => ReactNode }) {
  const row = useListRow(listId, rowId);
  return (
    <ListGate key={rowId} listId={listId}>
      {list => (row ? children(list, row) : <RemovedRow listId={listId} rowId={rowId} />)}
    </ListGate>
  );
}
