import { readDataRows, splitCell } from './data-files';

/** Brands, dishes and foreign names that have no row in the lexicon, with the foods that they typically contain. */
export const INGREDIENT_HINTS = readDataRows<{ ingredients: string; names: string }>('ingredient-hints.csv').map(
  row => ({
    ingredients: splitCell(row.ingredients),
    names: splitCell(row.names),
  }),
);
