import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { RowFrame } from '../../components/lists/RowFrame';
import { useRefreshControl, type RefreshProps } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import type { BranchDto, ComparisonDto } from '../../services/generated';
import { ColumnText } from './ColumnText';
import { ComparisonRow } from './ComparisonRow';
import { RowProductsSheet } from './RowProductsSheet';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 16 };
/** The scroll offset at which the names on the branches' cards have left the screen. */
const COLUMN_NAMES_OFFSET = 56;

interface ComparisonTableProps {
  comparison: ComparisonDto;
  /** In column order. */
  branches: BranchDto[];
  header: ReactElement;
  footer: ReactElement | null;
  refresh: RefreshProps;
}

function PinnedColumnNames({ branches }: { branches: BranchDto[] }) {
  return (
    <View
      aria-hidden
      className="absolute inset-x-0 top-0 flex-row gap-2 border-b border-border bg-background px-4 py-2"
    >
      {branches.map(branch => (
        <ColumnText key={branch.id} variant="label" numberOfLines={1} className="flex-1 text-center">
          {branch.chainName}
        </ColumnText>
      ))}
    </View>
  );
}

/** Scrolls `header` and every row's prices, and keeps the columns named while it does. */
export function ComparisonTable({
  comparison: { listId, rows },
  branches,
  header,
  footer,
  refresh,
}: ComparisonTableProps) {
  const navigation = useNavigation();
  const [areNamesPinned, setAreNamesPinned] = useState(false);
  // `openedRowId` outlives `isSheetVisible` so that the sheet keeps its content while it slides out.
  const [openedRowId, setOpenedRowId] = useState<string | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const openedRow = rows.find(row => row.rowId === openedRowId);

  function openRow(rowId: string) {
    setOpenedRowId(rowId);
    setIsSheetVisible(true);
  }

  function openItemDetail(rowId: string, branchId: string) {
    setIsSheetVisible(false);
    navigation.navigate('ItemDetail', { listId, rowId, branchId });
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    setAreNamesPinned(nativeEvent.contentOffset.y > COLUMN_NAMES_OFFSET);
  }

  return (
    <View className="flex-1">
      <FlashList
        testID="comparison-table"
        data={rows}
        keyExtractor={row => row.rowId}
        renderItem={({ item: row, index }) => (
          <RowFrame isFirst={index === 0} isLast={index === rows.length - 1}>
            <ComparisonRow row={row} branches={branches} onPress={() => openRow(row.rowId)} />
          </RowFrame>
        )}
        onScroll={handleScroll}
        refreshControl={useRefreshControl(refresh)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={CONTENT_STYLE}
        ListFooterComponent={footer}
        ListHeaderComponent={
          <>
            {header}
            <SectionTitle title="Item by item" detail={String(rows.length)} />
          </>
        }
      />
      {areNamesPinned && <PinnedColumnNames branches={branches} />}
      {openedRow && (
        <RowProductsSheet
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
          row={openedRow}
          branches={branches}
          onOpenItem={branchId => openItemDetail(openedRow.rowId, branchId)}
        />
      )}
    </View>
  );
}
