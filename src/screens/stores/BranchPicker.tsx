import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { RowFrame } from '../../components/lists/RowFrame';
import { OfflineNotice } from '../../components/OfflineNotice';
import { ScreenScrollView, useContentBottomPadding } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SectionTitle } from '../../components/SectionTitle';
import { SkeletonRows } from '../../components/Skeleton';
import { showToast } from '../../components/Toast';
import { useIsOffline } from '../../hooks/lists/useSyncStatus';
import { useBranches } from '../../hooks/stores/useBranches';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { BranchDto } from '../../services/generated';
import { toggleBranch } from '../../utils/branches';
import { createBranchCells, type BranchCell } from './branchCells';
import { BranchRow, RegionTitle } from './BranchRows';
import { SelectedBranchesCard } from './SelectedBranchesCard';

interface BranchPickerProps {
  title: string;
  description: string;
  selectedBranches: BranchDto[];
  onChange: (branches: BranchDto[]) => void;
  saveError: unknown;
  /** False where an empty store set would bring inherited branches back. */
  canBeEmpty: boolean;
  isReadOnly?: boolean;
  /** Shown beneath the selected branches. */
  children: ReactNode;
}

/** Edits a store set: the selected branches, a search, and every branch by region. */
export function BranchPicker(props: BranchPickerProps) {
  const { title, description, selectedBranches, onChange, saveError, canBeEmpty, isReadOnly = false, children } = props;
  const isOffline = useIsOffline();
  const paddingBottom = useContentBottomPadding();
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDebouncedValue(typedQuery.trim());
  const { data: branches, error, isPlaceholderData, refetch } = useBranches(query);
  const flashListRef = useRef<FlashListRef<BranchCell>>(null);
  useEffect(() => flashListRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);
  const isDisabled = isOffline || isReadOnly;
  const canRemove = canBeEmpty || selectedBranches.length > 1;
  const isSelected = (branch: BranchDto) => selectedBranches.some(({ id }) => id === branch.id);

  function toggle(branch: BranchDto) {
    if (isSelected(branch) && !canRemove) showToast('Choose another store before removing this one.');
    else onChange(toggleBranch(selectedBranches, branch));
  }

  function renderCell({ item: cell }: { item: BranchCell }) {
    if (cell.type === 'region') {
      const hasOffer = !isDisabled && cell.branches.length > 1 && !cell.branches.every(isSelected);
      return (
        <RegionTitle
          region={cell.region}
          branchCount={cell.branches.length}
          onSelectAll={hasOffer ? () => onChange(cell.branches) : undefined}
        />
      );
    }
    return (
      <RowFrame isFirst={cell.isFirst} isLast={cell.isLast}>
        <BranchRow
          branch={cell.branch}
          isSelected={isSelected(cell.branch)}
          isDisabled={isDisabled}
          onToggle={() => toggle(cell.branch)}
        />
      </RowFrame>
    );
  }

  function renderPlaceholder() {
    if (branches && !isPlaceholderData) {
      const message = `Nothing matches “${query}”. Try a chain, a branch or a region.`;
      return (
        <EmptyState
          illustration="magnifying-glass-tilted-left"
          tone="neutral"
          title="No stores found"
          message={message}
        />
      );
    }
    if (isOffline) return null;
    return (
      <View className="mt-4">
        {error ? <ErrorBanner error={error} onRetry={refetch} /> : <SkeletonRows rowCount={3} />}
      </View>
    );
  }

  if (query === '' && branches?.length === 0 && !isPlaceholderData) {
    return (
      <ScreenScrollView>
        <EmptyState
          illustration="convenience-store"
          title="No stores yet"
          message="No supermarket prices have been loaded yet. Your lists work without them in the meantime."
        >
          <Button label="Check again" variant="secondary" onPress={refetch} />
        </EmptyState>
      </ScreenScrollView>
    );
  }

  const header = (
    <>
      <SectionTitle title={title} />
      <SelectedBranchesCard branches={selectedBranches} onRemove={canRemove && !isDisabled ? toggle : undefined} />
      <AppText variant="caption" color="textSecondary" className="px-2 pt-2">
        {description}
      </AppText>
      {children}
    </>
  );

  return (
    <>
      <View className="gap-2 px-4 py-1">
        <SearchField label="Search by branch or region" query={typedQuery} onChange={setTypedQuery} />
        {isOffline ? <OfflineNotice detail="changing stores needs a connection" /> : <ErrorBanner error={saveError} />}
      </View>
      <FlashList
        ref={flashListRef}
        // A keyboard must be able to scroll the list while every row is disabled.
        tabIndex={0}
        data={createBranchCells(branches ?? [], selectedBranches)}
        renderItem={renderCell}
        keyExtractor={cell => cell.key}
        getItemType={cell => cell.type}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom }}
        ListHeaderComponent={query === '' ? header : null}
        ListEmptyComponent={renderPlaceholder()}
      />
    </>
  );
}
