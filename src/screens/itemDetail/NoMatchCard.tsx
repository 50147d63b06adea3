import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import Tags from 'lucide-react-native/icons/tags';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorBanner } from '../../components/ErrorBanner';
import { describeMatch } from '../../components/lists/rowDetails';
import { ProductThumbnail } from '../../components/products/ProductThumbnail';
import { useIsOffline } from '../../hooks/lists/useSyncStatus';
import { usePriceList } from '../../hooks/prices/useComparison';
import type { BranchDto, MatchStatus } from '../../services/generated';
import type { ListRow, ListView } from '../../sync/types';
import { useThemeColors } from '../../theme/useThemeColors';

const PHOTO_SIZE = 72;

interface NoMatchCardProps {
  list: ListView;
  row: ListRow;
  branch: BranchDto;
  status: MatchStatus;
  onSearch: () => void;
}

function explainStatus(status: MatchStatus, isOffline: boolean): string {
  if (status === 'notFound') return 'It’s left out of this store’s total.';
  if (status === 'failed') return 'We couldn’t get this store’s prices just now.';
  if (status === 'unpriced') return 'This item was added as typed.';
  return isOffline ? 'We’ll find it when you’re back online.' : 'This only takes a moment.';
}

export function NoMatchCard({ list, row, branch, status, onSearch }: NoMatchCardProps) {
  const colors = useThemeColors();
  const isOffline = useIsOffline();
  const priceList = usePriceList(list.id);
  const caption = describeMatch({ branchId: branch.id, status, product: null }, isOffline);
  const priceButtonProps = {
    isCompact: true,
    isDisabled: isOffline,
    isLoading: priceList.isPending,
    onPress: priceList.mutate,
  };
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3.5">
        <ProductThumbnail illustration={row.illustration} aisle={row.aisle} size={PHOTO_SIZE} />
        <View className="flex-1 gap-0.5">
          <AppText variant="heading" color={caption.isProblem ? 'danger' : 'textPrimary'}>
            {caption.text}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {explainStatus(status, isOffline)}
          </AppText>
        </View>
        {status === 'matching' && !isOffline && (
          <ActivityIndicator color={colors.textSecondary} aria-label="Matching" />
        )}
      </View>
      <ErrorBanner error={priceList.error} />
      {status === 'unpriced' && <Button {...priceButtonProps} label="Find a product" icon={Tags} />}
      {status === 'failed' && <Button {...priceButtonProps} label="Retry" icon={RefreshCw} />}
      {status === 'notFound' && !list.isReadOnly && (
        <Button label={`Search ${branch.chainName}`} icon={Search} isCompact onPress={onSearch} />
      )}
    </Card>
  );
}
