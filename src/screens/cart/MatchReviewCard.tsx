import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge, type BadgeProps } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { LinePrice } from '../../components/products/LinePrice';
import { ProductPhotoButton } from '../../components/products/ProductPhotoButton';
import { SplitRow } from '../../components/SplitRow';
import type { ListRow, ListView } from '../../sync/types';
import { formatItemLabel } from '../../utils/amounts';
import { formatPurchase } from '../../utils/products';
import { capitalize } from '../../utils/text';
import { useProductActions } from '../itemDetail/useProductActions';

export type ReviewStatus = 'undecided' | 'selected' | 'skipped';

const STATUS_BADGES: Record<ReviewStatus, BadgeProps> = {
  undecided: { label: 'Unsure', tone: 'warning', icon: CircleQuestionMark },
  selected: { label: 'Your choice', tone: 'primary', icon: Check },
  skipped: { label: 'Skipped' },
};

interface MatchReviewCardProps {
  list: ListView;
  row: ListRow;
  branchId: string;
  status: ReviewStatus;
  onSkip: () => void;
  onUndoSkip: () => void;
}

export function MatchReviewCard({ list, row, branchId, status, onSkip, onUndoSkip }: MatchReviewCardProps) {
  const { product, keepProduct, openSearch } = useProductActions(list.id, row, branchId);

  function renderAction(label: string, onPress: () => void, variant: 'primary' | 'secondary' = 'secondary') {
    const accessibleName = `${label} ${row.name}`;
    return <Button {...{ label, accessibleName, variant, onPress }} isCompact className="grow" />;
  }

  return (
    <Card className="gap-3 p-3.5">
      <View className="flex-row items-center gap-3">
        <ProductPhotoButton product={product} illustration={row.illustration} aisle={row.aisle} />
        <SplitRow
          className="flex-1"
          trailing={product && <LinePrice product={product} isMuted={status === 'skipped'} />}
        >
          <View className="gap-0.5">
            <AppText variant="item">{capitalize(formatItemLabel(row.name, row.amounts))}</AppText>
            <AppText variant="caption" color="textSecondary">
              {product ? formatPurchase(product) : 'Updating…'}
            </AppText>
            <Badge {...STATUS_BADGES[status]} />
          </View>
        </SplitRow>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {status === 'undecided' &&
          product &&
          !list.isReadOnly &&
          renderAction('Keep', () => keepProduct(product), 'primary')}
        {status !== 'skipped' && !list.isReadOnly && renderAction('Swap', openSearch)}
        {status === 'undecided' && renderAction('Skip', onSkip)}
        {status === 'skipped' && renderAction('Don’t skip', onUndoSkip)}
      </View>
    </Card>
  );
}
