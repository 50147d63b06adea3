import { useEffect, useMemo, useState } from 'react';
import type { ListRow } from '../../sync/types';

const HIDE_DELAY_MS = 1200;

const getCheckedRowIds = (rows: ListRow[]) => new Set(rows.filter(row => row.checked).map(row => row.id));

/**
 * Returns `rows`, without the checked ones when `hidesCheckedRows` is set. A newly checked row stays until the user has
 * not touched the list for a moment, so that no row moves under a finger. Spread `touchHandlers` on the scroll view.
 */
export function useVisibleRows(rows: ListRow[], hidesCheckedRows: boolean) {
  const [hiddenRowIds, setHiddenRowIds] = useState(() => getCheckedRowIds(rows));
  const [isTouching, setIsTouching] = useState(false);
  // A native scroll cancels the touch that began it, and reports its own start and end.
  const [isDragging, setIsDragging] = useState(false);

  useEffect(() => {
    if (!hidesCheckedRows || isTouching || isDragging) return;
    const timer = setTimeout(() => setHiddenRowIds(getCheckedRowIds(rows)), HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hidesCheckedRows, isDragging, isTouching, rows]);

  const [wasHidingCheckedRows, setWasHidingCheckedRows] = useState(hidesCheckedRows);
  if (wasHidingCheckedRows !== hidesCheckedRows) {
    setWasHidingCheckedRows(hidesCheckedRows);
    setHiddenRowIds(getCheckedRowIds(rows));
  }

  const visibleRows = useMemo(
    () => (hidesCheckedRows ? rows.filter(row => row.isPending || !row.checked || !hiddenRowIds.has(row.id)) : rows),
    [hiddenRowIds, hidesCheckedRows, rows],
  );
  const touchHandlers = {
    onTouchStart: () => setIsTouching(hidesCheckedRows),
    onTouchEnd: () => setIsTouching(false),
    onTouchCancel: () => setIsTouching(false),
    onScrollBeginDrag: () => setIsDragging(hidesCheckedRows),
    onScrollEndDrag: () => setIsDragging(false),
  };
  return { visibleRows, touchHandlers };
}
