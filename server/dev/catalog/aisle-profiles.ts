import type { Aisle } from '../../src/foods/food.types';

export interface AisleProfile {
  category: string;
  brands: readonly string[];
  /** The size and price of a food that has no row in range.csv. */
  defaultSize: string;
  defaultPrice: number;
}

function createProfile(category: string, brands: string, defaultSize: string, defaultPrice: number): AisleProfile {
  return { category, brands: brands.split(', '), defaultSize, defaultPrice };
}

export const AISLE_PROFILES: Record<Aisle, AisleProfile> = {
  produce: createProfile('Fruit & Veg', 'Garden Row, Sunhollow', '300 g', 4.49),
  bakery: createProfile('Bakery', 'Millrace, Hobb & Daughter', '350 g', 5.49),
  deli: createProfile('Deli', 'Casa Brenna, Larder Lane', '250 g', 5.99),
  'meat-fish': createProfile('Meat & Seafood', 'Hill Farm, Tussock & Tide', 'kg', 24.99),
  'dairy-eggs': createProfile('Dairy & Eggs', 'Clover Vale, Brindle Meadow', '300 g', 4.99),
  'pasta-rice': createProfile('Pantry', 'Nonna Lisetta, Paddyfold', '400 g', 3.99),
  canned: createProfile('Canned Goods', 'Orchard Gate, Wickham’s', '400 g', 2.49),
  'sauces-oils': createProfile('Sauces & Oils', 'Tolliver’s, Lantern Street', '250 ml', 4.49),
  'herbs-spices': createProfile('Herbs & Spices', 'Caravan Road, Pinchwell', '35 g', 2.69),
  baking: createProfile('Baking', 'Aunt Odile, Millrace', '250 g', 4.29),
  breakfast: createProfile('Breakfast', 'Early Lark, Orchard Gate', '350 g', 5.49),
  snacks: createProfile('Snacks', 'Nibbleby, Pemberly & Fox', '180 g', 3.79),
  drinks: createProfile('Drinks', 'Brightwell, Kettle Cove', '750 ml', 4.49),
  alcohol: createProfile('Beer & Wine', 'Stony Reach, Old Ferryman', '750 ml', 19.99),
  frozen: createProfile('Frozen', 'Polar Pantry, Frostholm', '500 g', 7.49),
  household: createProfile('Household', 'Spickle, Homewright', 'each', 4.99),
  'health-beauty': createProfile('Health & Beauty', 'Wrenwood, Calmara', 'each', 7.99),
  baby: createProfile('Baby', 'Little Wombat, Snugglebee', 'each', 6.99),
  pet: createProfile('Pet', 'Waggle & Purr, Goodpaw', 'each', 7.49),
  other: createProfile('General Merchandise', 'Homewright, Odds & Ends', 'each', 6.99),
};
