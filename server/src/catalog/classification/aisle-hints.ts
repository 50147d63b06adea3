import type { Aisle } from '../../foods/food.types';

const AMBIENT_AISLES: Aisle[] = [
  'pasta-rice',
  'canned',
  'sauces-oils',
  'herbs-spices',
  'baking',
  'breakfast',
  'snacks',
  'drinks',
];
const NON_FOOD_AISLES: Aisle[] = ['household', 'health-beauty', 'other'];
const CHILLED_AISLES: Aisle[] = ['dairy-eggs', 'deli', 'meat-fish'];

/** The first rule that matches a category decides, so "Canned Fruit" and "Cat Food > Fish" are not fresh food. */
const CATEGORY_RULES: readonly [RegExp, Aisle[]][] = [
  [/\b(pets?|(?<!hot )dogs?|cats?|pupp(y|ies)|kittens?|birds?)\b/, ['pet']],
  [/\b(baby(?! (leaf|veg|potato|spinach))|infants?|toddlers?|napp(y|ies)|diapers?)\b/, ['baby']],
  [/\b(frozen|freezer|ice cream)/, ['frozen']],
  [
    /\b(beauty|cosmetic|toiletr|personal|hair|skin\b|dental|oral\b|medic|pharma|vitamin|groom|sanitary|soap|wellness)/,
    ['health-beauty', 'household'],
  ],
  [
    /\b(household|home(?! ?bak)|clean|laundry|dishwash|kitchen|electr|stationery|hardware|garden|auto|toys?\b|party (goods|suppl)|apparel|clothing|tableware|aircare|pest\b|accessor)/,
    NON_FOOD_AISLES,
  ],
  [/\b((?<!ginger )beers?|wines?|spirits?|liquor|alcohol|ciders?)\b/, ['alcohol']],
  [/\b(canned|tinned|(cans|tins)\b(?!.*drink)|shelf stable)/, ['canned']],
  [/\b(spices?|seasonings?)\b/, ['herbs-spices']],
  [/\b(dried|nuts)\b/, ['baking', 'snacks']],
  [/\b(pickle|condiment|sauce|dressing|oils?\b|vinegar)/, ['sauces-oils', 'canned']],
  [/\b(pantry|cupboard|grocery|groceries|international|(world|asian|indian|mexican|health) foods?)\b/, AMBIENT_AISLES],
  [/\b(snacks?|confectionery|candy|sweets|lollies|gum|chocolates?|biscuits?|cookies|crisps)\b/, ['snacks']],
  [/\b(bakery|bread)\b/, ['bakery']],
  [/\b(drinks?|softdrinks|beverages?|juices?|coffee|tea|water)\b/, ['drinks']],
  [/\b(cereals?|breakfast|spreads)\b(?<!chilled spreads)/, ['breakfast']],
  [/\b(baking|flour|sugar)\b/, ['baking']],
  [/\b(meats?|poultry|seafood|fish|beef|lamb|pork|chicken|butcher)\b/, ['meat-fish', 'deli']],
  [/\b(fruits?|veg|vegetables?|produce|salads?|herbs)\b/, ['produce']],
  [
    /\b(dairy|fridge|chilled|refrigerated|deli|smallgoods|cheese|milk|eggs|yogh?urts?|meals|desserts?)\b/,
    CHILLED_AISLES,
  ],
];

function findCategoryAisles(category: string): Aisle[] {
  const text = category.toLowerCase();
  return CATEGORY_RULES.find(([pattern]) => pattern.test(text))?.[1] ?? [];
}

/** Returns the aisles that a catalogue's category text allows; none when it is absent or not understood. */
export function getCategoryAisles(category: string): Aisle[] {
  return [...new Set(category.split('|').flatMap(findCategoryAisles))];
}

export const EXCLUSIVE_MISMATCH = 1;

function getPairMismatch(foodAisle: Aisle, shelfAisle: Aisle): number {
  const includesBoth = (aisles: readonly Aisle[]) => aisles.includes(foodAisle) && aisles.includes(shelfAisle);
  const includesEither = (aisles: readonly Aisle[]) => aisles.includes(foodAisle) || aisles.includes(shelfAisle);
  if (foodAisle === shelfAisle) return 0;
  if (includesBoth([...NON_FOOD_AISLES, 'baby'])) return includesEither(['baby']) ? 0.15 : 0.05;
  if (includesBoth([...NON_FOOD_AISLES, 'pet'])) return shelfAisle === 'pet' ? 0.5 : 0.1;
  if (NON_FOOD_AISLES.includes(foodAisle)) return 0.3;
  if (foodAisle === 'baby') return 0.2;
  if (includesEither([...NON_FOOD_AISLES, 'pet', 'baby'])) return EXCLUSIVE_MISMATCH;
  if (includesEither(['alcohol']))
    return includesBoth(['alcohol', 'drinks']) ? 0.3 : foodAisle === 'alcohol' ? 0.45 : EXCLUSIVE_MISMATCH;
  if (includesBoth(CHILLED_AISLES)) return 0;
  if (foodAisle === 'dairy-eggs' && shelfAisle === 'frozen') return 0.1;
  if (foodAisle === 'produce' || foodAisle === 'meat-fish') {
    if (shelfAisle === 'frozen') return foodAisle === 'produce' ? 0.3 : 0.1;
    if (['snacks', 'drinks', 'bakery', 'breakfast'].includes(shelfAisle)) return 0.8;
    return 0.45;
  }
  if (includesEither(['frozen'])) return 0.25;
  if (includesBoth(AMBIENT_AISLES)) return includesEither(['snacks', 'drinks']) ? 0.2 : 0.05;
  return shelfAisle === 'snacks' ? 0.3 : 0.12;
}

/** Returns how unlikely a food of `foodAisle` is on a shelf of one of `shelfAisles`, from 0 to `EXCLUSIVE_MISMATCH`. */
export function getAisleMismatch(foodAisle: Aisle, shelfAisles: readonly Aisle[]): number {
  return shelfAisles.length === 0
    ? 0
    : Math.min(...shelfAisles.map(shelfAisle => getPairMismatch(foodAisle, shelfAisle)));
}
