import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSyncState } from '../../contexts/SyncContext';
import { useConflictAlert } from '../../hooks/lists/useConflictAlert';
import { useRemoteAdditions } from '../../hooks/lists/useRemoteAdditions';
import { useUndoableChange } from '../../hooks/lists/useUndoableChange';
import { useVisibleRows } from '../../hooks/lists/useVisibleRows';
import type { Aisle } from '../../services/generated';
import type { ListRow, ListView } from '../../sync/types';
import { useRefreshControl, type RefreshProps } from '../Screen';
import { SectionTitle } from '../SectionTitle';
import { CheckedRowsToggle } from './CheckedRowsToggle';
import { createListCells, type ListCell, type RowPosition } from './listCells';
import { PendingRowCard } from './PendingRowCard';
import { UndoBar } from './UndoBar';

/** Lets a new row be measured, and a screen transition end, before scrolling. */
const SCROLL_DELAY_MS = 150;
/** The bottom padding keeps the end of the list reachable above the Undo bar. */
const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 72 };

export interface AisleRowProps extends RowPosition {
  row: ListRow;
  isHighlighted: boolean;
}

interface AisleListProps {
  list: ListView;
  aisleOrder: Aisle[];
  renderRow: (props: AisleRowProps) => ReactElement;
  refresh: RefreshProps;
  header?: ReactElement;
  footer?: ReactElement;
}

/** FlashList holds its first visible cell still. This one keeps a list that is at its top there when sections change. */
const TOP_CELL = { type: 'top', key: 'top' } as const;
type Cell = ListCell | typeof TOP_CELL;

const getCellKey = (cell: Cell) => cell.key;
const getCellType = (cell: Cell) => cell.type;

/** A list's rows by aisle, with its pending rows and Undo bar. Only this device's own additions scroll it. */
export function AisleList({ list, aisleOrder, renderRow, refresh, header, footer }: AisleListProps) {
  const flashListRef = useRef<FlashListRef<Cell>>(null);
  const hidesCheckedRows = useSyncState(state => state.listPreferences[list.id]?.hidesCheckedRows ?? false);
  const { visibleRows, touchHandlers } = useVisibleRows(list.rows, hidesCheckedRows);
  const cells = useMemo(() => [TOP_CELL, ...createListCells(visibleRows, aisleOrder)], [aisleOrder, visibleRows]);
  const change = useUndoableChange(list.id);
  const addedItemIds = change?.addedItemIds;
  const remoteItemIds = useRemoteAdditions(list.rows);

  const scrollToItems = useCallback((itemIds: string[]) => {
    const currentCells = flashListRef.current?.props.data ?? [];
    const index = currentCells.findIndex(cell => 'row' in cell && cell.row.itemIds.some(id => itemIds.includes(id)));
    if (index >= 0) void flashListRef.current?.scrollToIndex({ index, animated: true, viewPosition: 0.4 });
  }, []);
  useConflictAlert(list.rows, row => scrollToItems(row.itemIds));

  // The server can move a new row to another aisle than the estimated one, so the scroll follows the row's section.
  const addedRow = addedItemIds && list.rows.find(row => row.itemIds.some(id => addedItemIds.includes(id)));
  useEffect(() => {
    if (!addedItemIds) return;
    const timer = setTimeout(() => scrollToItems(addedItemIds), SCROLL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [addedItemIds, addedRow?.aisle, addedRow?.isPending, scrollToItems]);

  function renderCell({ item: cell }: { item: Cell }) {
    if (cell.type === 'top') return <View className="h-px" />;
    if (cell.type === 'title')
      return (
        <SectionTitle title={cell.title} detail={cell.remainingCount > 0 ? String(cell.remainingCount) : 'Done'} />
      );
    if (cell.type === 'pendingRow')
      return <PendingRowCard listId={list.id} row={cell.row} isReadOnly={list.isReadOnly} />;
    const { row, isFirst, isLast } = cell;
    const isHighlighted = row.itemIds.some(id => addedItemIds?.includes(id) || remoteItemIds.includes(id));
    return renderRow({ row, isFirst, isLast, isHighlighted });
  }

  return (
    <View className="flex-1">
      <FlashList
        {...touchHandlers}
        ref={flashListRef}
        testID="aisle-list"
        // A keyboard must be able to scroll the list while every row is disabled.
        tabIndex={0}
        data={cells}
        renderItem={renderCell}
        keyExtractor={getCellKey}
        getItemType={getCellType}
        refreshControl={useRefreshControl(refresh)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={CONTENT_STYLE}
        ListHeaderComponent={header}
        ListFooterComponent={
          <>
            <CheckedRowsToggle list={list} hidesCheckedRows={hidesCheckedRows} />
            {footer}
          </>
        }
      />
      {change && <UndoBar key={change.id} change={change} />}
    </View>
  );
}
