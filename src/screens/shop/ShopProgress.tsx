import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FontScaleLimit } from '../../components/FontScaleLimit';
import { ProgressBar } from '../../components/ProgressBar';
import { useFormatPrice } from '../../hooks/stores/useStoreConfig';
import { sumLineTotals } from '../../sync/rowPricing';
import type { ListRow } from '../../sync/types';

export function ShopProgress({ rows, branchId }: { rows: ListRow[]; branchId: string | undefined }) {
  const formatPrice = useFormatPrice();
  const checkedRows = rows.filter(row => row.checked);
  const remainingCount = rows.length - checkedRows.length;
  return (
    <FontScaleLimit>
      <View className="gap-2 px-5 pb-2 pt-1.5">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <AppText variant="heading" aria-live="polite">
            {remainingCount === 0 ? 'All done' : `${remainingCount} to go`}
          </AppText>
          {branchId !== undefined && (
            <AppText color="textSecondary">{formatPrice(sumLineTotals(checkedRows, branchId))} in your trolley</AppText>
          )}
        </View>
        <ProgressBar label="Items ticked" completedCount={checkedRows.length} totalCount={rows.length} />
      </View>
    </FontScaleLimit>
  );
}
