import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useDeferredValue } from 'react';
import { CheckPackNote } from '../../components/CheckPackNote';
import { AisleList } from '../../components/lists/AisleList';
import { ListGate } from '../../components/lists/ListGate';
import { ReadOnlyBanner } from '../../components/lists/ReadOnlyBanner';
import { RejectionCards } from '../../components/lists/RejectionCards';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen, ScreenFooter } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSyncActions } from '../../contexts/SyncContext';
import { useActiveBranch } from '../../hooks/lists/useLists';
import { useRefresh } from '../../hooks/lists/useRefresh';
import { useAisleOrder } from '../../hooks/stores/useAisleOrder';
import type { ScreenProps } from '../../navigation/types';
import type { ListRow, ListView } from '../../sync/types';
import { describePendingRows, describeProgress } from '../../utils/listProgress';
import { ItemComposer } from '../input/ItemComposer';
import { ItemRow } from './ItemRow';
import { ListFooter } from './ListFooter';
import { ListMenu } from './ListMenu';
import { StoreBar } from './StoreBar';
import { StoreChoiceCard } from './StoreChoiceCard';

const ListDetail = memo(function ListDetailContent({ list }: { list: ListView }) {
  const { id: listId, rows, isReadOnly } = list;
  // A changed row is drawn first, and the menu and the total follow.
  const deferredList = useDeferredValue(list);
  const navigation = useNavigation();
  const { refreshList } = useSyncActions();
  const activeBranch = useActiveBranch(listId);
  const aisleOrder = useAisleOrder(activeBranch?.id).aisles;
  // Until the server has a new list, its branches are unknown.
  const needsBranches = !activeBranch && !isReadOnly && list.version > 0;
  const refresh = useRefresh(() => refreshList(listId));
  const openRow = useCallback(
    (row: ListRow) => navigation.navigate('ItemDetail', { listId, rowId: row.id }),
    [listId, navigation],
  );

  return (
    <Screen>
      <ScreenHeader
        title={list.name}
        subtitle={[describeProgress(rows), describePendingRows(rows), list.isPrivate && 'Only you']
          .filter(Boolean)
          .join(' · ')}
        trailing={<ListMenu list={deferredList} aisleOrder={aisleOrder} />}
      />
      <OfflineBanner className="mx-4 mb-2" />
      {activeBranch && <StoreBar list={deferredList} activeBranch={activeBranch} />}
      <AisleList
        list={list}
        aisleOrder={aisleOrder}
        refresh={refresh}
        renderRow={rowProps => (
          <ItemRow
            {...rowProps}
            listId={listId}
            branchId={activeBranch?.id}
            isReadOnly={isReadOnly}
            onOpenRow={openRow}
          />
        )}
        header={
          <>
            <RejectionCards listId={listId} />
            {needsBranches && <StoreChoiceCard list={list} />}
          </>
        }
        footer={<ListFooter list={list} />}
      />
      {isReadOnly ? (
        <ScreenFooter>
          <ReadOnlyBanner />
          <CheckPackNote />
        </ScreenFooter>
      ) : (
        <ItemComposer listId={listId} />
      )}
    </Screen>
  );
});

export function ListDetailScreen({ route }: ScreenProps<'ListDetail'>) {
  const { listId } = route.params;
  return (
    <ListGate key={listId} listId={listId}>
      {list => <ListDetail list={list} />}
    </ListGate>
  );
}
