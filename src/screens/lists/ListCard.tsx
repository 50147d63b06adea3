import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import pluralize from 'pluralize';
import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ProductThumbnail } from '../../components/products/ProductThumbnail';
import { ProgressBar } from '../../components/ProgressBar';
import { Tappable } from '../../components/Tappable';
import { useSyncState } from '../../contexts/SyncContext';
import { useHasUnsentPriceEdits } from '../../hooks/lists/useSyncStatus';
import { useFormatPrice } from '../../hooks/stores/useStoreConfig';
import type { CheapestTotalDto } from '../../services/generated';
import type { ListRow, ListView } from '../../sync/types';
import { AISLE_ILLUSTRATIONS } from '../../utils/aisles';
import { countRemainingRows, describePendingRows, describeProgress } from '../../utils/listProgress';

const MAX_ILLUSTRATION_COUNT = 4;

function pickIllustrations(rows: ListRow[]): string[] {
  const orderedRows = [...rows.filter(row => !row.checked), ...rows.filter(row => row.checked)];
  const names = orderedRows.map(row => row.illustration ?? AISLE_ILLUSTRATIONS[row.aisle]);
  return [...new Set(names)].slice(0, MAX_ILLUSTRATION_COUNT);
}

function ListAudience({ list }: { list: ListView }) {
  const members = useSyncState(state => state.members);
  if (list.isPrivate) return <Badge label="Only you" icon={Lock} />;
  if (list.isReadOnly) return <Badge label="View only" icon={Eye} tone="info" />;
  if (members.length < 2) return null;
  return (
    <View className="flex-row pl-2">
      {members.map((member, index) => (
        <View key={member.id} className="-ml-2">
          <Avatar name={member.displayName ?? '?'} index={index} />
        </View>
      ))}
    </View>
  );
}

function describeCheapestBranch({ branch, missingCount }: CheapestTotalDto): string {
  return `at ${branch.chainName}${missingCount > 0 ? `, ${missingCount} missing` : ''}`;
}

export const ListCard = memo(function ListCardContent({ list }: { list: ListView }) {
  const navigation = useNavigation();
  const formatPrice = useFormatPrice();
  const { rows } = list;
  const progress = describeProgress(rows, pluralize('item', rows.length, true));
  const pendingLabel = describePendingRows(rows);
  const cheapestTotal = rows.length > 0 ? list.cheapestTotal : null;
  const isTotalOutdated = useHasUnsentPriceEdits(list.id) || cheapestTotal?.isOutdated;
  const total = cheapestTotal && {
    price: formatPrice(cheapestTotal.totalCents),
    caption: isTotalOutdated ? 'when last priced' : describeCheapestBranch(cheapestTotal),
  };
  const labelParts = [
    list.name,
    progress,
    total && `${total.price} ${total.caption}`,
    pendingLabel,
    list.isPrivate && 'Only you',
    list.isReadOnly && 'View only',
  ];

  return (
    <Card className="mb-3">
      <Tappable
        label={labelParts.filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('ListDetail', { listId: list.id })}
        className="gap-3 p-4"
      >
        <View className="flex-row items-center gap-3">
          <View className="flex-1 gap-0.5">
            <AppText variant="heading" numberOfLines={2}>
              {list.name}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {progress}
            </AppText>
          </View>
          <View>
            <ListAudience list={list} />
          </View>
        </View>
        {rows.length > 0 && (
          <>
            <View aria-hidden>
              <ProgressBar
                label="Ticked"
                completedCount={rows.length - countRemainingRows(rows)}
                totalCount={rows.length}
              />
            </View>
            <View className="flex-row items-center gap-3">
              <View className="h-9 flex-1 flex-row flex-wrap gap-1.5 overflow-hidden">
                {pickIllustrations(rows).map(name => (
                  <ProductThumbnail key={name} illustration={name} size={36} />
                ))}
              </View>
              {total && (
                <View className="shrink items-end">
                  <AppText variant="total" color={isTotalOutdated ? 'textSecondary' : 'textPrimary'}>
                    {total.price}
                  </AppText>
                  <AppText variant="caption" color="textSecondary" numberOfLines={1}>
                    {total.caption}
                  </AppText>
                </View>
              )}
            </View>
          </>
        )}
        {pendingLabel && <Badge label={pendingLabel} tone="danger" icon={TriangleAlert} />}
      </Tappable>
    </Card>
  );
});
