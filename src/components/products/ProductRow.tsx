import { View } from 'react-native';
import { useFormatPrice } from '../../hooks/stores/useStoreConfig';
import type { ProductMatchDto } from '../../services/generated';
import { formatBrandAndQuantity, formatPurchase, formatUnitPrice } from '../../utils/products';
import { AppText } from '../AppText';
import type { BadgeProps } from '../Badge';
import { BadgeList } from '../BadgeList';
import { SplitRow } from '../SplitRow';
import { Tappable } from '../Tappable';
import { getAllergenMarks } from './AllergenMarks';
import { LinePrice } from './LinePrice';
import { getOfferBadges } from './productBadges';
import { ProductPhotoButton } from './ProductPhotoButton';

interface ProductRowProps {
  product: ProductMatchDto;
  /** Starts the accessible name, and says what pressing the row does: "Swap to". */
  actionLabel: string;
  onPress: () => void;
  isDisabled?: boolean;
  /** Shown before the product's own badges. */
  matchBadges?: BadgeProps[];
}

/** A row of a card: what to buy, its unit price and its line total. The photo is a separate target. */
export function ProductRow({ product, actionLabel, onPress, isDisabled = false, matchBadges = [] }: ProductRowProps) {
  const formatPrice = useFormatPrice();
  const purchase = formatPurchase(product);
  const unitPrice = formatUnitPrice(product, formatPrice);
  const badges = [...matchBadges, ...getOfferBadges(product), ...getAllergenMarks(product)];
  const labelParts = [
    `${actionLabel} ${purchase}`,
    formatPrice(product.lineTotalCents),
    unitPrice,
    ...badges.map(badge => badge.label),
  ];
  return (
    <View className="min-h-16 flex-row items-center pl-3.5">
      <ProductPhotoButton product={product} />
      <Tappable
        label={labelParts.filter(Boolean).join(', ')}
        disabled={isDisabled}
        onPress={() => onPress()}
        className="flex-1 justify-center self-stretch py-2.5 pl-3 pr-4"
      >
        <SplitRow trailing={<LinePrice product={product} isMuted={!product.available} />}>
          <AppText variant="bodyMedium" color={product.available ? 'textPrimary' : 'textSecondary'}>
            {product.name}
          </AppText>
          {[formatBrandAndQuantity(product), unitPrice].filter(Boolean).map(detail => (
            <AppText key={detail} variant="caption" color="textSecondary">
              {detail}
            </AppText>
          ))}
        </SplitRow>
        <BadgeList badges={badges} className="mt-1" />
      </Tappable>
    </View>
  );
}
