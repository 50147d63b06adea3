import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Store from 'lucide-react-native/icons/store';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Row } from '../../components/Row';
import { SectionTitle } from '../../components/SectionTitle';
import { Skeleton, SkeletonRows } from '../../components/Skeleton';
import { useHasUnsentPriceEdits, useIsOffline } from '../../hooks/lists/useSyncStatus';
import { useFormatPrice } from '../../hooks/stores/useStoreConfig';
import { describeUnpricedRows, sumLineTotals } from '../../sync/rowPricing';
import type { ListView } from '../../sync/types';
import { formatBranchName } from '../../utils/branches';

interface ComparisonPlaceholderProps {
  list: ListView;
  error: unknown;
  onRetry: () => void;
}

function ComparisonSkeleton({ list }: { list: ListView }) {
  return (
    <View className="gap-6">
      <Skeleton>
        <View className="flex-row gap-2">
          {list.branches.map(branch => (
            <View key={branch.id} className="h-40 flex-1 items-center justify-center gap-3 rounded-card bg-surface">
              <View className="h-3 w-1/2 rounded-full bg-surfaceMuted" />
              <View className="h-3.5 w-2/3 rounded-full bg-surfaceMuted" />
              <View className="h-6 w-3/4 rounded-full bg-surfaceMuted" />
              <View className="h-3 w-2/3 rounded-full bg-surfaceMuted" />
            </View>
          ))}
        </View>
      </Skeleton>
      <SkeletonRows />
    </View>
  );
}

/** Sums the matches stored on the device. It ranks nothing, because they may no longer be current. */
function StoredTotals({ list }: { list: ListView }) {
  const formatPrice = useFormatPrice();
  const hasUnsentEdits = useHasUnsentPriceEdits(list.id);
  const pricedBranches = list.branches.filter(branch => sumLineTotals(list.rows, branch.id) > 0);
  if (pricedBranches.length === 0) return null;
  return (
    <>
      <SectionTitle title="Last known totals" detail={hasUnsentEdits ? 'List changed since' : undefined} />
      <RowCard>
        {pricedBranches.map(branch => (
          <Row
            key={branch.id}
            title={formatBranchName(branch)}
            subtitle={describeUnpricedRows(list.rows, branch.id) ?? undefined}
            trailing={
              <AppText variant="item" color="textSecondary">
                {formatPrice(sumLineTotals(list.rows, branch.id))}
              </AppText>
            }
          />
        ))}
      </RowCard>
    </>
  );
}

/** Says why there is no comparison to show, and what to do next. */
export function ComparisonPlaceholder({ list, error, onRetry }: ComparisonPlaceholderProps) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();

  if (list.branches.length === 0 && list.isReadOnly) {
    return (
      <EmptyState
        illustration="convenience-store"
        tone="neutral"
        title="This list has no stores"
        message="Ask the household’s owner to choose some."
      >
        <Button label="Back to the list" onPress={navigation.goBack} />
      </EmptyState>
    );
  }
  if (list.branches.length === 0) {
    return (
      <EmptyState
        illustration="convenience-store"
        title="Where do you shop?"
        message="Choose up to three stores, and we’ll price this list at each."
      >
        <Button
          label="Choose stores"
          icon={Store}
          onPress={() => navigation.navigate('ListStores', { listId: list.id })}
        />
      </EmptyState>
    );
  }
  if (list.rows.every(row => row.isPending)) {
    const message =
      list.rows.length === 0
        ? 'Add a few items, and we’ll price them at your stores.'
        : 'Everything on this list needs your OK before it’s priced.';
    return (
      <EmptyState illustration="shopping-cart" title="Nothing to price yet" message={message}>
        <Button label="Back to the list" onPress={navigation.goBack} />
      </EmptyState>
    );
  }
  if (isOffline) {
    return (
      <>
        <EmptyState
          illustration="cloud"
          tone="warning"
          title="You’re offline"
          message="We’ll compare your stores as soon as you’re back online."
        >
          <Button label="Retry" icon={RefreshCw} variant="secondary" isCompact onPress={onRetry} />
        </EmptyState>
        <StoredTotals list={list} />
      </>
    );
  }
  return error ? (
    <ErrorState title="Couldn’t price this list" error={error} onRetry={onRetry} />
  ) : (
    <ComparisonSkeleton list={list} />
  );
}
