import { ListGate } from '../../components/lists/ListGate';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useComparison } from '../../hooks/prices/useComparison';
import type { ScreenProps } from '../../navigation/types';
import type { ListView } from '../../sync/types';
import { formatPriceAge } from '../../utils/priceAge';
import { Comparison } from './Comparison';
import { ComparisonPlaceholder } from './ComparisonPlaceholder';

function Compare({ list }: { list: ListView }) {
  const { comparison, ...status } = useComparison(list);
  const hasTotals = comparison !== undefined && comparison.totals.length > 0 && comparison.rows.length > 0;
  const priceAge =
    hasTotals && comparison.pricesUpdatedAt && `Prices from ${formatPriceAge(comparison.pricesUpdatedAt)}`;
  return (
    <Screen>
      <ScreenHeader title="Compare stores" subtitle={[priceAge, list.name].filter(Boolean).join(' · ')} />
      {hasTotals ? (
        <Comparison {...status} comparison={comparison} canEditBranches={!list.isReadOnly} />
      ) : (
        <ScreenScrollView>
          <ComparisonPlaceholder list={list} error={status.error} onRetry={status.refetch} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}

export function CompareScreen({ route }: ScreenProps<'Compare'>) {
  const { listId } = route.params;
  return (
    <ListGate key={listId} listId={listId}>
      {list => <Compare list={list} />}
    </ListGate>
  );
}
