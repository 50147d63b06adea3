export const CART_PROFILE = {
  chain: 'A',
  adapter: 'bearerRest',
  pageOrigins: ['https://shop.example.test'],
  cartUrl: 'https://shop.example.test/cart',
  checkoutUrl: 'https://shop.example.test/checkout',
  signInUrl: 'https://shop.example.test/login',
  signInPaths: ['/login'],
  apiOrigin: 'https://api.example.test',
  apiPaths: { session: '/session', store: '/store', items: '/items', cart: '/cart' },
  credential: { source: 'localStorage', name: 'token', header: 'Authorization' },
  currency: 'NZD',
};

export function buildCartLine(productId, overrides = {}) {
  const product = { productId, name: productId, brand: '', size: '', pricingUnit: 'each' };
  return { rowNames: [productId], product: { ...product, purchaseQuantity: 2, lineTotalCents: 800, ...overrides } };
}

export function buildSiteLine(productId, overrides = {}) {
  const line = { productId, name: productId, pricingUnit: 'each', quantity: 2, totalCents: 800, isOnPromotion: false };
  return { ...line, ...overrides };
}
