import { buildProduct } from '../../test/fixedPrices';
import { formatBrandAndQuantity } from './products';

it.each([
  [{}, 'Clover Vale · 2 L'],
  [{ purchaseQuantity: 3 }, 'Clover Vale · 3 × 2 L'],
  [{ brand: '', size: 'Each', purchaseQuantity: 2 }, '× 2'],
  [{ brand: '', size: '', pricingUnit: 'kg', purchaseQuantity: 0.72 }, 'about 720 g'],
])('formats the brand and quantity of %j as "%s"', (overrides, expectedText) => {
  expect(formatBrandAndQuantity(buildProduct(overrides))).toBe(expectedText);
});
