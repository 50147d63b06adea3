import { View } from 'react-native';
import { useFormatPrice } from '../../hooks/stores/useStoreConfig';
import type { ProductMatchDto } from '../../services/generated';
import { isOnPromotion } from '../../utils/products';
import { AppText } from '../AppText';

interface LinePriceProps {
  product: ProductMatchDto;
  isMuted?: boolean;
}

/** The line total, with the usual total struck out beneath it during a promotion. */
export function LinePrice({ product, isMuted = false }: LinePriceProps) {
  const formatPrice = useFormatPrice();
  const hasPromotion = isOnPromotion(product);
  const activeColor = hasPromotion ? 'promotion' : 'textPrimary';
  return (
    <View className="items-end">
      <AppText variant={hasPromotion ? 'itemStrong' : 'item'} color={isMuted ? 'textSecondary' : activeColor}>
        {formatPrice(product.lineTotalCents)}
      </AppText>
      {hasPromotion && (
        <AppText variant="footnote" color="textSecondary" className="line-through">
          {formatPrice(Math.round(product.priceCents * product.purchaseQuantity))}
        </AppText>
      )}
    </View>
  );
}
