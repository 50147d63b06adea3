import { memo } from 'react';
import { View } from 'react-native';
import { useSyncActions } from '../../contexts/SyncContext';
import type { ListRow } from '../../sync/types';
import { describeConflicts } from '../../utils/conflicts';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ProductThumbnail } from '../products/ProductThumbnail';
import { RowTitle } from './RowTitle';

interface PendingRowCardProps {
  listId: string;
  row: ListRow;
  isReadOnly: boolean;
}

/** A row with an unaccepted conflict. Only a person resolves it; no timer does. */
export const PendingRowCard = memo(function PendingRowCardContent({ listId, row, isReadOnly }: PendingRowCardProps) {
  const { keepRowAnyway, removeRows } = useSyncActions();
  const sentences = [
    describeConflicts(row.pendingConflicts),
    row.checked && 'It’s already ticked.',
    !isReadOnly && 'Keep anyway?',
  ];
  return (
    <View className="mb-2 gap-3 rounded-card bg-dangerMuted p-3.5">
      <View className="flex-row items-center gap-3">
        <ProductThumbnail illustration={row.illustration} aisle={row.aisle} isOnTint />
        <View className="flex-1">
          <RowTitle row={row} isStruckOut={false} />
          <AppText variant="captionStrong" color="danger">
            {sentences.filter(Boolean).join(' ')}
          </AppText>
        </View>
      </View>
      {!isReadOnly && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Keep anyway"
            accessibleName={`Keep anyway: ${row.name}`}
            variant="secondary"
            isCompact
            className="grow"
            onPress={() => keepRowAnyway(listId, row)}
          />
          <Button
            label="Leave it out"
            accessibleName={`Leave it out: ${row.name}`}
            variant="inverse"
            isCompact
            className="grow"
            onPress={() => removeRows(listId, [row])}
          />
        </View>
      )}
    </View>
  );
});
