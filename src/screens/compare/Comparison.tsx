import { useNavigation } from '@react-navigation/native';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { OfflineNotice } from '../../components/OfflineNotice';
import { IndicativePricesNote } from '../../components/products/IndicativePricesNote';
import { ScreenFooter } from '../../components/Screen';
import { useRefresh } from '../../hooks/lists/useRefresh';
import { useIsOffline } from '../../hooks/lists/useSyncStatus';
import type { ComparisonDto } from '../../services/generated';
import { BranchColumn } from './BranchColumn';
import { ComparisonNotices } from './ComparisonNotices';
import { ComparisonTable } from './ComparisonTable';
import { hasPrices, sortTotals } from './comparisonText';
import { DifferencesCard } from './DifferencesCard';

interface ComparisonProps {
  comparison: ComparisonDto;
  isOutdated: boolean;
  isFetching: boolean;
  /** Of the latest attempt to price the list again. */
  error: unknown;
  refetch: () => Promise<unknown>;
  canEditBranches: boolean;
}

export function Comparison({ comparison, isOutdated, isFetching, error, refetch, canEditBranches }: ComparisonProps) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const refresh = useRefresh(refetch);
  const [selectedBranchId, setSelectedBranchId] = useState<string | null>(null);
  const totals = sortTotals(comparison);
  const selectedTotal = totals.find(total => total.branch.id === selectedBranchId) ?? totals[0];

  const header = (
    <View className="gap-2.5">
      <View role="radiogroup" aria-label="Store to fill the cart at" className="flex-row gap-2">
        {totals.map(total => (
          <BranchColumn
            key={total.branch.id}
            comparison={comparison}
            total={total}
            isOutdated={isOutdated}
            isSelected={total === selectedTotal}
            onSelect={() => setSelectedBranchId(total.branch.id)}
          />
        ))}
      </View>
      {isOffline ? (
        <OfflineNotice detail="prices will update when you’re back" />
      ) : (
        <ErrorBanner error={error} onRetry={refetch} />
      )}
      <ComparisonNotices
        comparison={comparison}
        isOutdated={isOutdated}
        isFetching={isFetching}
        canEditBranches={canEditBranches}
        onRetry={refetch}
      />
      <DifferencesCard comparison={comparison} totals={totals} />
    </View>
  );

  const changeBranchesButton = (
    <Button
      label="Change this list’s stores"
      variant="link"
      className="mt-2"
      onPress={() => navigation.navigate('ListStores', { listId: comparison.listId })}
    />
  );

  return (
    <>
      <ComparisonTable
        comparison={comparison}
        branches={totals.map(total => total.branch)}
        header={header}
        footer={canEditBranches ? changeBranchesButton : null}
        refresh={refresh}
      />
      {selectedTotal && (
        <ScreenFooter>
          <IndicativePricesNote />
          <Button
            label={`Fill cart at ${selectedTotal.branch.chainName}`}
            icon={ShoppingCart}
            isDisabled={isOffline || !hasPrices(comparison, selectedTotal)}
            onPress={() =>
              navigation.navigate('CartFill', { listId: comparison.listId, branchId: selectedTotal.branch.id })
            }
          />
        </ScreenFooter>
      )}
    </>
  );
}
