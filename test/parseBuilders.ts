export function buildParsedItem(name, overrides = {}) {
  return {
    name,
    quantity: null,
    unit: null,
    note: null,
    foodId: name,
    mergeKey: name,
    aisle: 'other',
    illustration: null,
    isRecognized: true,
    isStaple: false,
    conflicts: [],
    alternativeDish: null,
    ...overrides,
  };
}

export function buildParsedDish(name, items, overrides = {}) {
  return {
    name,
    requestedName: null,
    servings: 4,
    illustration: 'taco',
    source: 'library',
    recipeId: null,
    mealRequest: null,
    items,
    omittedItems: [],
    alternativeItem: null,
    ...overrides,
  };
}

export function buildParseResult({ items = [], dishes = [] }) {
  return { items, dishes, unplannedMealCount: 0 };
}
