import Tag from 'lucide-react-native/icons/tag';
import type { ProductMatchDto } from '../../services/generated';
import { isOnPromotion } from '../../utils/products';
import type { BadgeProps } from '../Badge';

/** Returns the badges for what the branch says about a product today: its stock and its promotion. */
export function getOfferBadges(product: ProductMatchDto): BadgeProps[] {
  if (!product.available) return [{ label: 'Out of stock', tone: 'warning' }];
  const promotionLabel = product.promoText || (isOnPromotion(product) && 'On special');
  return promotionLabel ? [{ label: promotionLabel, tone: 'promotion', icon: Tag }] : [];
}
