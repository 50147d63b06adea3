import pluralize from 'pluralize';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ReadOnlyBanner } from '../../components/lists/ReadOnlyBanner';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ScreenFooter, ScreenScrollView } from '../../components/Screen';
import { useIsOffline } from '../../hooks/lists/useSyncStatus';
import type { BranchDto } from '../../services/generated';
import { getRowMatch } from '../../sync/rowPricing';
import type { ListRow, ListView } from '../../sync/types';
import { MatchReviewCard, type ReviewStatus } from './MatchReviewCard';
import { StepHeading } from './StepHeading';

interface MatchReviewProps {
  list: ListView;
  branch: BranchDto;
  rowIds: string[];
  onContinue: () => void;
}

function describeProgress(undecidedCount: number, isOffline: boolean): string {
  if (undecidedCount > 0) return `${undecidedCount} left to check`;
  return isOffline ? 'Filling your cart needs a connection' : 'All checked';
}

/** Asks Keep, Swap or Skip for each low-confidence match. Skip changes nothing: the server omits such a match. */
export function MatchReview({ list, branch, rowIds, onContinue }: MatchReviewProps) {
  const isOffline = useIsOffline();
  const [skippedRowIds, setSkippedRowIds] = useState<string[]>([]);
  const rows = list.rows.filter(row => rowIds.includes(row.id));

  function getStatus(row: ListRow): ReviewStatus {
    if (skippedRowIds.includes(row.id)) return 'skipped';
    return getRowMatch(row, branch.id).product?.isLowConfidence && !row.isPriceOutdated ? 'undecided' : 'selected';
  }

  const undecidedCount = rows.filter(row => getStatus(row) === 'undecided').length;
  return (
    <>
      <ScreenScrollView>
        <View className="gap-3">
          <OfflineBanner />
          {list.isReadOnly && <ReadOnlyBanner detail="You can skip these items but not change them." />}
          <StepHeading
            title={`Check ${pluralize('item', rowIds.length, true)} first`}
            message="We’re not sure we found the right product. Anything you skip stays on your list."
          />
          {rows.map(row => (
            <MatchReviewCard
              key={row.id}
              list={list}
              row={row}
              branchId={branch.id}
              status={getStatus(row)}
              onSkip={() => setSkippedRowIds([...skippedRowIds, row.id])}
              onUndoSkip={() => setSkippedRowIds(skippedRowIds.filter(id => id !== row.id))}
            />
          ))}
        </View>
      </ScreenScrollView>
      <ScreenFooter>
        <AppText variant="footnote" color="textSecondary" aria-live="polite" className="text-center">
          {describeProgress(undecidedCount, isOffline)}
        </AppText>
        <Button
          label={`Continue to ${branch.chainName}`}
          isDisabled={undecidedCount > 0 || isOffline}
          onPress={onContinue}
        />
      </ScreenFooter>
    </>
  );
}
