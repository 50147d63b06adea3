import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Scale from 'lucide-react-native/icons/scale';
import Store from 'lucide-react-native/icons/store';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import pluralize from 'pluralize';
import { Banner } from '../../components/Banner';
import { useActiveBranch } from '../../hooks/lists/useLists';
import { useFormatPrice } from '../../hooks/stores/useStoreConfig';
import type { ComparisonDto } from '../../services/generated';
import { formatPriceAge, hasOldPrices } from '../../utils/priceAge';
import { describeSaving } from './comparisonText';

interface ComparisonNoticesProps {
  comparison: ComparisonDto;
  isOutdated: boolean;
  isFetching: boolean;
  canEditBranches: boolean;
  onRetry: () => void;
}

/** What the totals mean, and what they leave out. */
export function ComparisonNotices({
  comparison,
  isOutdated,
  isFetching,
  canEditBranches,
  onRetry,
}: ComparisonNoticesProps) {
  const { listId, totals, pendingCount } = comparison;
  const navigation = useNavigation();
  const saving = describeSaving(comparison, useActiveBranch(listId)?.id, useFormatPrice());
  return (
    <>
      {saving && (
        <Banner
          tone={isOutdated ? 'neutral' : 'primary'}
          icon={Scale}
          message={isOutdated ? 'The list has changed since these totals.' : saving}
        />
      )}
      {totals.length === 1 && canEditBranches && (
        <Banner
          icon={Store}
          message="Add another store to see which is cheaper."
          action={{ label: 'Add store', onPress: () => navigation.navigate('ListStores', { listId }) }}
        />
      )}
      {totals
        .filter(total => total.failureMessage)
        .map(({ branch, failureMessage }) => (
          <Banner
            key={branch.id}
            tone="danger"
            icon={CircleAlert}
            message={`${branch.chainName}: ${failureMessage}`}
            action={{ label: isFetching ? 'Retrying…' : 'Retry', onPress: onRetry }}
          />
        ))}
      {totals
        .filter(({ branch }) => hasOldPrices(branch.pricesUpdatedAt))
        .map(({ branch }) => (
          <Banner
            key={branch.id}
            tone="warning"
            icon={Clock}
            message={`Prices at ${branch.chainName} are from ${formatPriceAge(branch.pricesUpdatedAt)}.`}
          />
        ))}
      {pendingCount > 0 && (
        <Banner
          tone="danger"
          icon={TriangleAlert}
          message={`${pluralize('item', pendingCount, true)} left out until you OK ${pendingCount === 1 ? 'it' : 'them'}.`}
          action={{ label: 'Review', onPress: () => navigation.navigate('ListDetail', { listId }, { pop: true }) }}
        />
      )}
    </>
  );
}
