import Check from 'lucide-react-native/icons/check';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { BadgeProps } from '../../components/Badge';
import { BadgeList } from '../../components/BadgeList';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { getMatchBadges } from '../../components/lists/rowDetails';
import { getAllergenMarks } from '../../components/products/AllergenMarks';
import { LinePrice } from '../../components/products/LinePrice';
import { getOfferBadges } from '../../components/products/productBadges';
import { ProductPhotoButton } from '../../components/products/ProductPhotoButton';
import { Stepper } from '../../components/Stepper';
import { useIsOffline } from '../../hooks/lists/useSyncStatus';
import { useFormatPrice } from '../../hooks/stores/useStoreConfig';
import type { ProductMatchDto } from '../../services/generated';
import type { ListRow } from '../../sync/types';
import { MAX_PURCHASE_QUANTITY } from '../../utils/limits';
import { formatBrandAndQuantity, formatUnitPrice, formatWeight } from '../../utils/products';
import type { ProductActions } from './useProductActions';

const PHOTO_SIZE = 72;
const WEIGHT_STEP_KG = 0.1;
const SELECTED_BADGE: BadgeProps = { label: 'Your choice', tone: 'primary', icon: Check };

interface MatchCardProps {
  row: ListRow;
  product: ProductMatchDto;
  isPriceOutdated: boolean;
  isReadOnly: boolean;
  actions: ProductActions;
}

function explainMatch(product: ProductMatchDto): string {
  if (product.conflicts.length > 0) return 'This may not suit your household, so it isn’t in the total yet.';
  if (product.isSelected) return 'We’ll pick this again next time you add it.';
  if (product.isSubstituted) return 'This store doesn’t have the one you asked for. This is the closest.';
  if (product.isLowConfidence) return 'We’re not sure this is what you meant.';
  return 'Keep it, and we’ll pick it every time.';
}

function PurchaseRow({ product, isPriceOutdated, isReadOnly, actions }: MatchCardProps) {
  const isOffline = useIsOffline();
  const { purchaseQuantity, pricingUnit } = product;
  const isSoldByWeight = pricingUnit === 'kg';
  const step = isSoldByWeight ? WEIGHT_STEP_KG : 1;
  const quantityText = isSoldByWeight ? `About ${formatWeight(purchaseQuantity)}` : `Buy ${purchaseQuantity}`;
  return (
    <View className="min-h-16 flex-row flex-wrap content-center items-center justify-between gap-x-3 px-4 py-2.5">
      {isReadOnly || product.conflicts.length > 0 ? (
        <AppText variant="bodyMedium">{quantityText}</AppText>
      ) : (
        <Stepper
          name={isSoldByWeight ? 'grams' : 'packs'}
          value={purchaseQuantity}
          valueText={quantityText}
          min={step}
          max={MAX_PURCHASE_QUANTITY}
          step={step}
          onChange={quantity => actions.setPurchaseQuantity(product, Number(quantity.toFixed(1)))}
        />
      )}
      {isPriceOutdated && isOffline ? (
        <AppText variant="caption" color="textSecondary">
          Priced when online
        </AppText>
      ) : (
        <LinePrice product={product} isMuted={isPriceOutdated} />
      )}
    </View>
  );
}

function SelectionButtons({ product, actions }: MatchCardProps) {
  const hasConflicts = product.conflicts.length > 0;
  const isKept = product.isSelected && !hasConflicts;
  return (
    <View className="gap-2.5 p-4 pt-3">
      <AppText variant="caption" color="textSecondary">
        {explainMatch(product)}
      </AppText>
      <View className="flex-row flex-wrap gap-2">
        {isKept ? (
          <Button
            label="Forget choice"
            variant="secondary"
            isCompact
            className="grow basis-28"
            onPress={actions.clearSelection}
          />
        ) : (
          <Button
            label="Keep"
            icon={Check}
            variant={hasConflicts ? 'secondary' : 'primary'}
            isCompact
            className="grow basis-28"
            onPress={() => actions.keepProduct(product)}
          />
        )}
        <Button
          label="Swap"
          icon={Repeat2}
          variant={hasConflicts ? 'primary' : 'secondary'}
          isCompact
          className="grow basis-28"
          onPress={actions.openSearch}
        />
      </View>
    </View>
  );
}

export function MatchCard(props: MatchCardProps) {
  const { row, product, isReadOnly } = props;
  const unitPrice = formatUnitPrice(product, useFormatPrice());
  const brandAndQuantity = formatBrandAndQuantity(product);
  const badges = [
    ...(product.isSelected ? [SELECTED_BADGE] : getMatchBadges(product)),
    ...getOfferBadges(product),
    ...getAllergenMarks(product, row.conflicts),
  ];
  return (
    <RowCard>
      <View testID="current-match" className="gap-3 p-4">
        <View className="flex-row items-center gap-3.5">
          <ProductPhotoButton
            product={product}
            illustration={row.illustration}
            itemConflicts={row.conflicts}
            size={PHOTO_SIZE}
          />
          <View className="flex-1 gap-0.5">
            <AppText variant="heading">{product.name}</AppText>
            {brandAndQuantity ? <AppText color="textSecondary">{brandAndQuantity}</AppText> : null}
            {unitPrice && (
              <AppText variant="caption" color="textSecondary">
                {unitPrice}
              </AppText>
            )}
          </View>
        </View>
        <BadgeList badges={badges} />
      </View>
      <PurchaseRow {...props} />
      {!isReadOnly && <SelectionButtons {...props} />}
    </RowCard>
  );
}
