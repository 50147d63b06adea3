import type { Aisle } from '../services/generated';

export const AISLE_NAMES: Record<Aisle, string> = {
  produce: 'Fruit & veg',
  bakery: 'Bakery',
  deli: 'Deli',
  'meat-fish': 'Meat & fish',
  'dairy-eggs': 'Dairy & eggs',
  'pasta-rice': 'Pasta & rice',
  canned: 'Tins & jars',
  'sauces-oils': 'Sauces & oils',
  'herbs-spices': 'Herbs & spices',
  baking: 'Baking',
  breakfast: 'Breakfast & spreads',
  snacks: 'Snacks & sweets',
  drinks: 'Drinks',
  alcohol: 'Beer & wine',
  frozen: 'Frozen',
  household: 'Household',
  'health-beauty': 'Health & beauty',
  baby: 'Baby',
  pet: 'Pets',
  other: 'Everything else',
};

export const AISLES = Object.keys(AISLE_NAMES) as Aisle[];

/** Shown for an item whose food is unknown. */
export const AISLE_ILLUSTRATIONS: Record<Aisle, string> = {
  produce: 'leafy-green',
  bakery: 'bread',
  deli: 'olive',
  'meat-fish': 'cut-of-meat',
  'dairy-eggs': 'glass-of-milk',
  'pasta-rice': 'pasta-packet',
  canned: 'tin-can',
  'sauces-oils': 'sauce-bottle',
  'herbs-spices': 'spice-jar',
  baking: 'flour-bag',
  breakfast: 'cereal-box',
  snacks: 'snack-packet',
  drinks: 'beverage-box',
  alcohol: 'wine-glass',
  frozen: 'snowflake',
  household: 'cleaning-spray',
  'health-beauty': 'lotion-bottle',
  baby: 'baby-bottle',
  pet: 'pet-bowl',
  other: 'basket',
};
