import { memo } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Checkbox } from '../../components/Checkbox';
import type { AisleRowProps } from '../../components/lists/AisleList';
import { RowAnnotations } from '../../components/lists/RowAnnotations';
import { describeMatch, describeRowSource, getRowBadges } from '../../components/lists/rowDetails';
import { RowFrame, RowHighlight } from '../../components/lists/RowFrame';
import { RowTitle } from '../../components/lists/RowTitle';
import { LinePrice } from '../../components/products/LinePrice';
import { ProductPhotoButton } from '../../components/products/ProductPhotoButton';
import { SplitRow } from '../../components/SplitRow';
import { Tappable } from '../../components/Tappable';
import { usePlatform } from '../../contexts/PlatformContext';
import { useSyncActions } from '../../contexts/SyncContext';
import { useOtherMemberNames } from '../../hooks/lists/useOtherMemberNames';
import { useIsOffline } from '../../hooks/lists/useSyncStatus';
import { useFormatPrice } from '../../hooks/stores/useStoreConfig';
import { getPricedProduct, getRowMatch } from '../../sync/rowPricing';
import type { ListRow } from '../../sync/types';
import { useThemeColors } from '../../theme/useThemeColors';
import { formatItemLabel } from '../../utils/amounts';
import { SwipeToDelete } from './SwipeToDelete';

const DELETE_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface ItemRowProps extends AisleRowProps {
  listId: string;
  branchId: string | undefined;
  isReadOnly: boolean;
  onOpenRow: (row: ListRow) => void;
}

export const ItemRow = memo(function ItemRowContent(props: ItemRowProps) {
  const { listId, row, branchId, isReadOnly, isFirst, isLast, isHighlighted, onOpenRow } = props;
  const { haptics } = usePlatform();
  const { removeRows, updateRow } = useSyncActions();
  const colors = useThemeColors();
  const formatPrice = useFormatPrice();
  const isOffline = useIsOffline();
  const match = branchId === undefined ? undefined : getRowMatch(row, branchId);
  const product = getPricedProduct(row, branchId);
  const caption = match && describeMatch(match, isOffline);
  const source = describeRowSource(row, useOtherMemberNames());
  const badges = getRowBadges(row, match, isOffline);
  const labelParts = [
    formatItemLabel(row.name, row.amounts),
    caption?.text,
    product && formatPrice(product.lineTotalCents),
    row.note,
    source,
    ...badges.map(badge => badge.label),
  ];

  function setChecked(checked: boolean) {
    haptics.playLightImpact();
    updateRow(listId, row, { checked });
  }

  return (
    <RowFrame isFirst={isFirst} isLast={isLast}>
      <SwipeToDelete rowId={row.id} isEnabled={!isReadOnly} onDelete={() => removeRows(listId, [row])}>
        <View className="min-h-16 flex-row items-center bg-surface pl-1">
          {isHighlighted && <RowHighlight />}
          <Checkbox label={row.name} isChecked={row.checked} isDisabled={isReadOnly} onChange={setChecked} />
          <View className={row.checked ? 'opacity-50' : 'opacity-100'}>
            <ProductPhotoButton
              product={product}
              illustration={row.illustration}
              aisle={row.aisle}
              itemConflicts={row.conflicts}
            />
          </View>
          <Tappable
            label={labelParts.filter(Boolean).join(', ')}
            onPress={() => onOpenRow(row)}
            accessibilityActions={isReadOnly ? undefined : DELETE_ACTIONS}
            onAccessibilityAction={() => removeRows(listId, [row])}
            className="flex-1 justify-center self-stretch py-2.5 pl-3 pr-3.5"
          >
            <SplitRow
              trailing={
                <>
                  {product && <LinePrice product={product} isMuted={row.checked || row.isPriceOutdated} />}
                  {match?.status === 'matching' && !isOffline && (
                    <ActivityIndicator color={colors.textSecondary} aria-label="Matching" />
                  )}
                </>
              }
            >
              <RowTitle row={row} isStruckOut={row.checked} />
              {caption && (
                <AppText
                  variant="caption"
                  color={caption.isProblem ? 'danger' : 'textSecondary'}
                  numberOfLines={caption.isProblem ? 2 : 1}
                >
                  {caption.text}
                </AppText>
              )}
            </SplitRow>
            <RowAnnotations note={row.note} source={source} badges={badges} />
          </Tappable>
        </View>
      </SwipeToDelete>
    </RowFrame>
  );
});
