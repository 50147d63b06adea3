import type { DevBranch } from './chains';
import type { DevProduct } from './generate-products';
import { getRandom, pickRandom } from './random';

const HEADER = 'product_id,name,brand,size,price,promo_price,promo_text,pricing_unit,category,origin,labels,available';
const PROMOTION_SHARE = 0.14;
const MULTI_BUY_SHARE = 0.04;
const OUT_OF_STOCK_SHARE = 0.02;

/** Rounds to a shelf price that ends in 9. */
function roundShelfPrice(price: number): number {
  return Math.max(0.29, Math.round(price * 10) / 10 - 0.01);
}

function getPromotion({ productId, pricingUnit }: DevProduct, branch: DevBranch, price: number): [string, string] {
  const draw = getRandom(branch.chain, productId, 'promotion');
  const promoPrice = roundShelfPrice(
    price * Number(pickRandom(['0.7', '0.8', '0.85'], branch.chain, productId, 'discount')),
  );
  if (draw < PROMOTION_SHARE && promoPrice < price)
    return [promoPrice.toFixed(2), `Save $${(price - promoPrice).toFixed(2)} this week`];
  const isMultiBuy = draw > 1 - MULTI_BUY_SHARE && pricingUnit === 'each' && price > 2;
  return ['', isMultiBuy ? `2 for $${Math.floor(price * 1.8).toFixed(2)}` : ''];
}

function formatRow(product: DevProduct, branch: DevBranch): string {
  const { productId, name, brand, size, pricingUnit, category, origin, labels, basePrice, isEssential } = product;
  const variation =
    0.92 + 0.12 * getRandom(branch.chain, productId, 'price') + 0.04 * getRandom(branch.id, productId, 'price');
  const price = roundShelfPrice(basePrice * branch.priceFactor * variation);
  const isAvailable = isEssential || getRandom(branch.id, productId, 'stock') >= OUT_OF_STOCK_SHARE;
  const cells = [
    productId,
    name,
    brand,
    size,
    price.toFixed(2),
    ...getPromotion(product, branch, price),
    pricingUnit,
    category,
    origin,
  ];
  return [...cells, labels.join('|'), String(isAvailable)].map(cell => `"${cell}"`).join(',');
}

/** Returns the CSV file that an operator would export for `branch`. */
export function generateCatalogFile(products: readonly DevProduct[], branch: DevBranch): Buffer {
  return Buffer.from([HEADER, ...products.map(product => formatRow(product, branch))].join('\n'));
}
