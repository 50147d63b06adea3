import { View } from 'react-native';
import { useFormatPrice } from '../../hooks/stores/useStoreConfig';
import type { ConflictDto, ProductMatchDto } from '../../services/generated';
import { formatUnitPrice, isOnPromotion } from '../../utils/products';
import { AppText } from '../AppText';
import type { BadgeProps } from '../Badge';
import { BadgeList } from '../BadgeList';
import { RowCard } from '../Card';
import { CheckPackNote } from '../CheckPackNote';
import { SplitRow } from '../SplitRow';
import { getAllergenMarks } from './AllergenMarks';
import { getOfferBadges } from './productBadges';
import { ProductThumbnail } from './ProductThumbnail';

const PHOTO_SIZE = 156;
/** Allergen claims such as "peanut free" stay neutral, because the app never calls a product safe. */
const HIGHLIGHTED_LABEL_PATTERN = /^(vegetarian|vegan|organic|free.range|fair.?trade)$/i;

export interface ProductInfoProps {
  product: ProductMatchDto;
  /** The item's own illustration, for a product that has none. */
  illustration?: string | null;
  itemConflicts?: ConflictDto[];
}

function getBadges(product: ProductMatchDto, itemConflicts?: ConflictDto[]): BadgeProps[] {
  return [
    // `allergens` is derived from the labels, which are all shown here.
    ...getAllergenMarks({ ...product, allergens: [] }, itemConflicts),
    ...getOfferBadges(product),
    ...product.labels.map((label): BadgeProps => ({
      label,
      tone: HIGHLIGHTED_LABEL_PATTERN.test(label) ? 'primary' : 'neutral',
    })),
  ];
}

function Fact({ name, value }: { name: string; value: string | null }) {
  return (
    <View accessible className="min-h-12 flex-row items-center justify-between gap-4 px-4 py-2">
      <AppText color="textSecondary">{name}</AppText>
      <AppText
        variant={value ? 'bodyStrong' : 'body'}
        color={value ? 'textPrimary' : 'textSecondary'}
        className="shrink text-right"
      >
        {value || 'Not listed'}
      </AppText>
    </View>
  );
}

export function ProductInfo({ product, illustration, itemConflicts }: ProductInfoProps) {
  const formatPrice = useFormatPrice();
  const hasPromotion = isOnPromotion(product);
  const isSoldByWeight = product.pricingUnit === 'kg';
  return (
    <View className="gap-3">
      <View className="items-center rounded-card bg-surfaceMuted py-2">
        <ProductThumbnail product={product} illustration={illustration} size={PHOTO_SIZE} />
      </View>
      <SplitRow
        className="px-1"
        trailing={
          <View className="items-end">
            <AppText variant="title" color={hasPromotion ? 'promotion' : 'textPrimary'}>
              {formatPrice(product.promoPriceCents ?? product.priceCents)}
              {isSoldByWeight && <AppText color="textSecondary">/kg</AppText>}
            </AppText>
            {hasPromotion && (
              <AppText
                color="textSecondary"
                className="line-through"
                aria-label={`Was ${formatPrice(product.priceCents)}`}
              >
                {formatPrice(product.priceCents)}
              </AppText>
            )}
          </View>
        }
      >
        <AppText variant="title" role="heading">
          {product.name}
        </AppText>
        {product.brand ? <AppText color="textSecondary">{product.brand}</AppText> : null}
      </SplitRow>
      <BadgeList badges={getBadges(product, itemConflicts)} className="px-1" />
      <RowCard className="mb-1">
        <Fact name="Size" value={isSoldByWeight ? product.size || 'Sold by weight' : product.size} />
        <Fact name="Unit price" value={formatUnitPrice(product, formatPrice)} />
        <Fact name="Origin" value={product.origin} />
        {product.aisleLabel ? <Fact name="Aisle" value={product.aisleLabel} /> : null}
      </RowCard>
      <CheckPackNote />
    </View>
  );
}
