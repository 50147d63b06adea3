import { memo } from 'react';
import { useSyncActions } from '../../contexts/SyncContext';
import type { ListRow } from '../../sync/types';
import { describeConflicts } from '../../utils/conflicts';
import { ConflictCard } from './ConflictCard';
import { RowTitle } from './RowTitle';

interface PendingRowCardProps {
  listId: string;
  row: ListRow;
  isReadOnly: boolean;
}

/** A row with an unaccepted conflict. Only a person resolves it; no timer does. */
export const PendingRowCard = memo(function PendingRowCardContent({ listId, row, isReadOnly }: PendingRowCardProps) {
  const { keepRowAnyway, removeRows } = useSyncActions();
  const answerConflict = (isKept: boolean) => (isKept ? keepRowAnyway(listId, row) : removeRows(listId, [row]));
  const sentences = [
    describeConflicts(row.pendingConflicts),
    row.checked && 'It’s already ticked.',
    isReadOnly && 'Only the household’s owner can keep it.',
  ];
  return (
    <ConflictCard
      item={row}
      title={<RowTitle row={row} isStruckOut={false} />}
      reason={sentences.filter(Boolean).join(' ')}
      onAnswer={isReadOnly ? undefined : answerConflict}
    />
  );
});
