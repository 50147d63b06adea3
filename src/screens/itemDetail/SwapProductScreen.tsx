import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { View } from 'react-native';
import type { BadgeProps } from '../../components/Badge';
import { RowCard } from '../../components/Card';
import { CheckPackNote } from '../../components/CheckPackNote';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ProductRow } from '../../components/products/ProductRow';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { SkeletonRows } from '../../components/Skeleton';
import { useProductSearch } from '../../hooks/prices/useProductQueries';
import { useSelectProduct } from '../../hooks/prices/useSelectProduct';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { ScreenProps } from '../../navigation/types';
import type { ProductMatchDto } from '../../services/generated';
import { getRowMatch } from '../../sync/rowPricing';
import type { ListRow, ListView } from '../../sync/types';
import { formatBranchName } from '../../utils/branches';
import { RowGate } from './RowGate';

const CURRENT_BADGE: BadgeProps = { label: 'On your list', tone: 'primary', icon: Check };

function SwapProduct({ list, row, branchId }: { list: ListView; row: ListRow; branchId: string }) {
  const navigation = useNavigation();
  const { swapToProduct } = useSelectProduct(list.id, row);
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDebouncedValue(typedQuery.trim()) || row.name;
  const { data: products, error, refetch } = useProductSearch(row, branchId, query);
  const branch = list.branches.find(({ id }) => id === branchId);
  const currentProductId = getRowMatch(row, branchId).product?.productId;

  async function chooseProduct(product: ProductMatchDto) {
    // A second press can arrive while the screen is closing.
    if ((await swapToProduct(product)) && navigation.isFocused()) navigation.goBack();
  }

  function renderResults() {
    if (!products)
      return error ? (
        <ErrorState title="Couldn’t search this store" error={error} onRetry={refetch} />
      ) : (
        <SkeletonRows />
      );
    if (products.length === 0) {
      return (
        <EmptyState
          illustration="magnifying-glass-tilted-left"
          tone="neutral"
          title="Nothing found"
          message={`This store has nothing for “${query}”. Try another word or a brand.`}
        />
      );
    }
    return (
      <View className="gap-4">
        <RowCard>
          {products.map(product => (
            <ProductRow
              key={product.productId}
              product={product}
              actionLabel="Swap to"
              matchBadges={product.productId === currentProductId ? [CURRENT_BADGE] : []}
              isDisabled={!product.available || list.isReadOnly}
              onPress={() => chooseProduct(product)}
            />
          ))}
        </RowCard>
        <CheckPackNote />
      </View>
    );
  }

  return (
    <Screen>
      <ScreenHeader isModal title={`Swap ${row.name}`} subtitle={branch && formatBranchName(branch)} />
      <View className="px-4 pb-2">
        <SearchField
          label={`Search ${branch?.chainName ?? 'this store'}`}
          query={typedQuery}
          onChange={setTypedQuery}
        />
      </View>
      <ScreenScrollView key={query}>{renderResults()}</ScreenScrollView>
    </Screen>
  );
}

export function SwapProductScreen({ route }: ScreenProps<'SwapProduct'>) {
  const { listId, rowId, branchId } = route.params;
  return (
    <RowGate listId={listId} rowId={rowId}>
      {(list, row) => <SwapProduct list={list} row={row} branchId={branchId} />}
    </RowGate>
  );
}
