import { useEffect, useRef } from 'react';
import { showToast } from '../../components/Toast';
import type { ListRow } from '../../sync/types';
import { describeConflicts } from '../../utils/conflicts';

/** Alerts the shopper when a conflict is found on a row that is already checked, and so probably in the trolley. */
export function useConflictAlert(rows: ListRow[], onShow: (row: ListRow) => void): void {
  const alertedRowIdsRef = useRef<string[] | null>(null);

  useEffect(() => {
    const alertedRowIds = alertedRowIdsRef.current;
    const conflictingRows = rows.filter(row => row.checked && row.isPending);
    alertedRowIdsRef.current = conflictingRows.map(row => row.id);
    const row = alertedRowIds && conflictingRows.find(({ id }) => !alertedRowIds.includes(id));
    if (!row) return;
    const message = `Check the ${row.name} you ticked. ${describeConflicts(row.pendingConflicts)}`;
    showToast(message, { label: 'Show', onPress: () => onShow(row) });
  }, [onShow, rows]);
}
