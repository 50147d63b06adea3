import clsx from 'clsx';
import Tag from 'lucide-react-native/icons/tag';
import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CheckMark } from '../../components/Checkbox';
import type { AisleRowProps } from '../../components/lists/AisleList';
import { RowAnnotations } from '../../components/lists/RowAnnotations';
import { describeMatch, describeRowSource, getRowBadges } from '../../components/lists/rowDetails';
import { RowFrame, RowHighlight } from '../../components/lists/RowFrame';
import { Tappable } from '../../components/Tappable';
import { usePlatform } from '../../contexts/PlatformContext';
import { useSyncActions } from '../../contexts/SyncContext';
import { useOtherMemberNames } from '../../hooks/lists/useOtherMemberNames';
import { useIsOffline } from '../../hooks/lists/useSyncStatus';
import { getPricedProduct, getRowMatch } from '../../sync/rowPricing';
import { formatAmounts, formatItemLabel } from '../../utils/amounts';
import { isOnPromotion } from '../../utils/products';
import { capitalize } from '../../utils/text';

interface ShopRowProps extends AisleRowProps {
  listId: string;
  branchId: string | undefined;
  isDisabled: boolean;
}

/** The whole row is the check box, for a shopper with one free hand. */
export const ShopRow = memo(function ShopRowContent(props: ShopRowProps) {
  const { listId, row, branchId, isDisabled, isFirst, isLast, isHighlighted } = props;
  const { haptics } = usePlatform();
  const { checkRowInStore } = useSyncActions();
  const isOffline = useIsOffline();
  const match = branchId === undefined ? undefined : getRowMatch(row, branchId);
  const product = getPricedProduct(row, branchId);
  const caption = match && describeMatch(match, isOffline);
  const source = describeRowSource(row, useOtherMemberNames());
  const badges = getRowBadges(row, match, isOffline);
  if (product && isOnPromotion(product)) badges.unshift({ label: 'On special', tone: 'promotion', icon: Tag });
  const labelParts = [
    formatItemLabel(row.name, row.amounts),
    caption?.text,
    row.note,
    ...badges.map(badge => badge.label),
  ];

  function toggleChecked() {
    haptics.playLightImpact();
    checkRowInStore(listId, row, !row.checked);
  }

  return (
    <RowFrame isFirst={isFirst} isLast={isLast}>
      {isHighlighted && <RowHighlight />}
      <Tappable
        role="checkbox"
        label={labelParts.filter(Boolean).join(', ')}
        aria-checked={row.checked}
        disabled={isDisabled}
        onPress={toggleChecked}
        className="min-h-[76px] flex-row items-center gap-4 px-4 py-3"
      >
        <View className={isDisabled ? 'opacity-40' : 'opacity-100'}>
          <CheckMark isChecked={row.checked} size={36} />
        </View>
        <View className="flex-1">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <AppText
              variant="itemLarge"
              color={row.checked ? 'textSecondary' : 'textPrimary'}
              className={clsx('shrink', row.checked && 'line-through')}
            >
              {capitalize(row.name)}
            </AppText>
            {row.amounts.length > 0 && (
              <AppText variant="total" color="textSecondary">
                {formatAmounts(row.amounts)}
              </AppText>
            )}
          </View>
          {caption && (
            <AppText color={caption.isProblem ? 'danger' : 'textSecondary'} numberOfLines={2}>
              {caption.text}
            </AppText>
          )}
          <RowAnnotations note={row.note} source={source} badges={badges} isLarge />
        </View>
      </Tappable>
    </RowFrame>
  );
});
