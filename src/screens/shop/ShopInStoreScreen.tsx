import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { CheckPackNote } from '../../components/CheckPackNote';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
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
import { useKeepAwake } from '../../hooks/useKeepAwake';
import type { ScreenProps } from '../../navigation/types';
import type { ListView } from '../../sync/types';
import { formatBranchName } from '../../utils/branches';
import { countRemainingRows, describePendingRows } from '../../utils/listProgress';
import { ItemComposer } from '../input/ItemComposer';
import { AisleOrderSheet } from './AisleOrderSheet';
import { ShopProgress } from './ShopProgress';
import { ShopRow } from './ShopRow';
import { useShoppingSession } from './useShoppingSession';

function ShopInStore({ list }: { list: ListView }) {
  const { id: listId, rows, isReadOnly } = list;
  const navigation = useNavigation();
  const { finishShopping, refreshList } = useSyncActions();
  const branch = useActiveBranch(listId);
  const { aisleOrder, isInProgress } = useShoppingSession(listId, branch?.id);
  const refresh = useRefresh(() => refreshList(listId));
  const [isArranging, setIsArranging] = useState(false);
  const [isAdding, setIsAdding] = useState(false);
  const hasRows = rows.length > 0;
  useKeepAwake();

  function finishSession() {
    navigation.goBack();
    finishShopping(
      listId,
      rows.filter(row => row.checked && !row.isPending),
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title="Shop in store"
        subtitle={[branch ? formatBranchName(branch) : list.name, describePendingRows(rows)]
          .filter(Boolean)
          .join(' · ')}
        trailing={
          branch &&
          hasRows &&
          !isReadOnly && <IconButton icon={ArrowUpDown} label="Aisle order" onPress={() => setIsArranging(true)} />
        }
      />
      <OfflineBanner className="mx-4 mb-2" />
      {isReadOnly && (
        <ReadOnlyBanner
          detail={isInProgress ? 'Your ticks stay on this phone until you finish.' : undefined}
          className="mx-4 mb-2"
        />
      )}
      {hasRows && !isAdding && <ShopProgress rows={rows} branchId={branch?.id} />}
      <AisleList
        list={list}
        aisleOrder={aisleOrder}
        refresh={refresh}
        renderRow={rowProps => (
          <ShopRow {...rowProps} listId={listId} branchId={branch?.id} isDisabled={isReadOnly && !isInProgress} />
        )}
        header={<RejectionCards listId={listId} />}
        footer={
          hasRows ? undefined : (
            <EmptyState
              illustration="shopping-cart"
              title="Nothing to buy"
              message="Anything added to this list appears here straight away."
            />
          )
        }
      />
      <ScreenFooter>
        <CheckPackNote />
        {isAdding && !isReadOnly ? (
          <View className="flex-row items-end gap-1">
            <View className="flex-1">
              <ItemComposer listId={listId} isInline />
            </View>
            <Button label="Done" accessibleName="Done adding" variant="link" onPress={() => setIsAdding(false)} />
          </View>
        ) : (
          <View className="flex-row gap-2">
            {!isReadOnly && (
              <Button
                label="Add"
                accessibleName="Add an item"
                icon={Plus}
                variant="secondary"
                onPress={() => setIsAdding(true)}
              />
            )}
            <Button
              label="Finish shopping"
              variant={countRemainingRows(rows) === 0 ? 'primary' : 'secondary'}
              className="flex-1"
              onPress={finishSession}
            />
          </View>
        )}
      </ScreenFooter>
      {branch && (
        <AisleOrderSheet
          isVisible={isArranging}
          onClose={() => setIsArranging(false)}
          list={list}
          branchId={branch.id}
          aisleOrder={aisleOrder}
        />
      )}
    </Screen>
  );
}

export function ShopInStoreScreen({ route }: ScreenProps<'ShopInStore'>) {
  const { listId } = route.params;
  return <ListGate listId={listId}>{list => <ShopInStore list={list} />}</ListGate>;
}
