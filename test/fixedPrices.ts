export function buildProduct(overrides = {}) {
  const product = {
    branchId: 'tally',
    productId: 'milk',
    name: 'Standard milk',
    brand: 'Clover Vale',
    size: '2 L',
    priceCents: 449,
    promoPriceCents: null,
    promoText: null,
    pricingUnit: 'each',
    purchaseQuantity: 1,
    unitPriceCents: null,
    unitPriceMeasure: null,
    origin: null,
    labels: [],
    imageUrl: null,
    illustration: null,
    aisle: 'dairy-eggs',
    aisleLabel: null,
    confidence: 0.95,
    isLowConfidence: false,
    available: true,
    isSelected: false,
    isSubstituted: false,
    allergens: [],
    isAllergenInformationMissing: false,
    conflicts: [],
    ...overrides,
  };
  return { lineTotalCents: (product.promoPriceCents ?? product.priceCents) * product.purchaseQuantity, ...product };
}

const PRODUCTS_BY_TEXT = {
  milk: { allergens: ['milk'] },
  bread: { name: 'Toast loaf', brand: 'Millstone', size: '700 g', priceCents: 350, promoPriceCents: 300 },
  basil: {
    name: 'Dried basil',
    brand: 'Garden Row',
    size: '10 g',
    priceCents: 220,
    confidence: 0.4,
    isLowConfidence: true,
  },
  'peanut butter': {
    name: 'Smooth peanut butter',
    brand: 'Nutkin',
    size: '375 g',
    priceCents: 500,
    allergens: ['peanuts'],
  },
};

/** Fixed match records. `fernfield` charges 100 cents more for everything, and no branch has any other food. */
export function matchAtFixedPrice({ text }, branchId) {
  if (!(text in PRODUCTS_BY_TEXT)) return { branchId, status: 'notFound', product: null };
  const product = buildProduct({ ...PRODUCTS_BY_TEXT[text], branchId, productId: text });
  const lineTotalCents = product.lineTotalCents + (branchId === 'fernfield' ? 100 : 0);
  return { branchId, status: 'matched', product: { ...product, lineTotalCents } };
}
