import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Store from 'lucide-react-native/icons/store';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CheckPackNote } from '../../components/CheckPackNote';
import { IconButton } from '../../components/IconButton';
import { EditItemSheet, type ItemEdit } from '../../components/lists/EditItemSheet';
import { PendingRowCard } from '../../components/lists/PendingRowCard';
import { ReadOnlyBanner } from '../../components/lists/ReadOnlyBanner';
import { RejectionCards } from '../../components/lists/RejectionCards';
import { describeRowSource } from '../../components/lists/rowDetails';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen, ScreenFooter, ScreenScrollView } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSyncActions } from '../../contexts/SyncContext';
import { useActiveBranch } from '../../hooks/lists/useLists';
import { useOtherMemberNames } from '../../hooks/lists/useOtherMemberNames';
import type { ScreenProps } from '../../navigation/types';
import type { ListRow, ListView } from '../../sync/types';
import { formatAmounts } from '../../utils/amounts';
import { capitalize } from '../../utils/text';
import { BranchProducts } from './BranchProducts';
import { BranchSelector } from './BranchSelector';
import { getChangedFields, toItemEdit } from './itemEdits';
import { ItemFieldsCard } from './ItemFieldsCard';
import { RowGate } from './RowGate';

interface ItemDetailProps {
  list: ListView;
  row: ListRow;
  initialBranchId: string | undefined;
}

function ItemDetail({ list, row, initialBranchId }: ItemDetailProps) {
  const { id: listId, branches, isReadOnly } = list;
  const navigation = useNavigation();
  const { removeRows, updateRow } = useSyncActions();
  const activeBranch = useActiveBranch(listId);
  const source = describeRowSource(row, useOtherMemberNames());
  const [branchId, setBranchId] = useState(initialBranchId);
  // The values at the time the sheet opened: a field that another member changes meanwhile is not written back.
  const [editedValues, setEditedValues] = useState<ItemEdit | null>(null);
  const branch = branches.find(({ id }) => id === branchId) ?? activeBranch;
  const startEditing = () => setEditedValues(toItemEdit(row));

  function saveEdit(initialValues: ItemEdit, edit: ItemEdit) {
    const fields = getChangedFields(initialValues, edit);
    if (Object.keys(fields).length > 0) updateRow(listId, row, fields);
    setEditedValues(null);
  }

  return (
    <Screen>
      <ScreenHeader
        title={capitalize(row.name)}
        subtitle={[row.amounts.length > 0 && `Need ${formatAmounts(row.amounts)}`, source || list.name]
          .filter(Boolean)
          .join(' · ')}
        trailing={!isReadOnly && <IconButton icon={Pencil} label="Edit item" onPress={startEditing} />}
      />
      <OfflineBanner className="mx-4 mb-2" />
      <ScreenScrollView>
        <RejectionCards listId={listId} />
        {row.isPending && <PendingRowCard listId={listId} row={row} isReadOnly={isReadOnly} />}
        {branch && branches.length > 1 && (
          <BranchSelector row={row} branches={branches} selectedBranchId={branch.id} onChange={setBranchId} />
        )}
        {branch ? (
          <BranchProducts key={`${branch.id} ${row.mergeKey}`} list={list} row={row} branch={branch} />
        ) : (
          <Banner
            icon={Store}
            message="Choose your stores to see products and prices."
            action={
              isReadOnly ? undefined : { label: 'Choose', onPress: () => navigation.navigate('ListStores', { listId }) }
            }
          />
        )}
        <ItemFieldsCard list={list} row={row} onEdit={startEditing} />
        {!isReadOnly && (
          <View className="mt-3">
            <Button label="Delete item" icon={Trash2} variant="dangerLink" onPress={() => removeRows(listId, [row])} />
          </View>
        )}
      </ScreenScrollView>
      <ScreenFooter>
        {isReadOnly && <ReadOnlyBanner />}
        <CheckPackNote />
      </ScreenFooter>
      {editedValues && (
        <EditItemSheet
          initialValues={editedValues}
          onSave={edit => saveEdit(editedValues, edit)}
          onClose={() => setEditedValues(null)}
        />
      )}
    </Screen>
  );
}

export function ItemDetailScreen({ route }: ScreenProps<'ItemDetail'>) {
  const { listId, rowId, branchId } = route.params;
  return (
    <RowGate listId={listId} rowId={rowId}>
      {(list, row) => <ItemDetail list={list} row={row} initialBranchId={branchId} />}
    </RowGate>
  );
}
