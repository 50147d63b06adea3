import type { Diet, FoodProperty } from './avoidance.types';

const SEAFOOD: FoodProperty[] = ['seafood', 'fish', 'crustaceans', 'molluscs'];
export const DAIRY: FoodProperty[] = ['milk', 'dairy', 'lactose'];
const EGGS: FoodProperty[] = ['eggs', 'egg'];
export const GLUTEN: FoodProperty[] = ['gluten', 'wheat'];
export const MEAT: FoodProperty[] = ['meat', 'pork'];

export const NUT_ALLERGENS: readonly FoodProperty[] = ['peanuts', 'tree-nuts'];

/** Vegetarian and vegan diets exclude origins, not allergens, so "may contain milk" does not conflict with them. */
export const EXCLUDED_PROPERTIES_BY_DIET: Record<Diet, readonly FoodProperty[]> = {
  vegetarian: [...MEAT, 'seafood'],
  vegan: [...MEAT, 'seafood', 'dairy', 'egg', 'honey'],
  pescatarian: MEAT,
  'gluten-free': ['gluten'],
  'dairy-free': ['milk'],
  'no-pork': ['pork'],
};

const VEGETARIAN_ABSENCES = [...MEAT, ...SEAFOOD];
export const VEGAN_ABSENCES: FoodProperty[] = [...VEGETARIAN_ABSENCES, ...DAIRY, ...EGGS, 'honey'];

/** The canonical phrases that say by themselves what a food lacks. */
export const ABSENT_PROPERTIES_BY_MODIFIER: ReadonlyMap<string, readonly FoodProperty[]> = new Map(
  Object.entries<FoodProperty[]>({
    vegan: VEGAN_ABSENCES,
    'plant based': VEGAN_ABSENCES,
    plantbased: VEGAN_ABSENCES,
    vegetarian: VEGETARIAN_ABSENCES,
    meatless: VEGETARIAN_ABSENCES,
    meatfree: VEGETARIAN_ABSENCES,
    'meat free': VEGETARIAN_ABSENCES,
    gf: GLUTEN,
    glutenfree: GLUTEN,
    'coeliac friendly': GLUTEN,
    'celiac friendly': GLUTEN,
    df: DAIRY,
    dairyfree: DAIRY,
    nondairy: DAIRY,
    lactofree: ['lactose'],
    eggless: EGGS,
    halal: ['pork'],
    kosher: ['pork'],
  }),
);

/** The canonical phrases by which people and labels name a whole allergen or origin. */
export const PROPERTIES_BY_TERM: ReadonlyMap<string, readonly FoodProperty[]> = new Map(
  Object.entries<readonly FoodProperty[]>({
    gluten: GLUTEN,
    coeliac: GLUTEN,
    celiac: GLUTEN,
    wheat: ['wheat'],
    crustacean: ['crustaceans'],
    crustacea: ['crustaceans'],
    mollusc: ['molluscs'],
    mollusk: ['molluscs'],
    shellfish: ['crustaceans', 'molluscs'],
    'shell fish': ['crustaceans', 'molluscs'],
    seafood: SEAFOOD,
    'sea food': SEAFOOD,
    fish: ['fish'],
    egg: EGGS,
    peanut: ['peanuts'],
    groundnut: ['peanuts'],
    nut: NUT_ALLERGENS,
    'tree nut': ['tree-nuts'],
    treenut: ['tree-nuts'],
    soy: ['soy'],
    soya: ['soy'],
    soybean: ['soy'],
    milk: DAIRY,
    'cow milk': DAIRY,
    dairy: DAIRY,
    lactose: ['lactose'],
    celery: ['celery'],
    mustard: ['mustard'],
    sesame: ['sesame'],
    'sesame seed': ['sesame'],
    sulphite: ['sulphites'],
    'sulphur dioxide': ['sulphites'],
    lupin: ['lupin'],
    lupine: ['lupin'],
    meat: MEAT,
    pork: ['pork'],
    honey: ['honey'],
  }),
);

/** What a word that names no food implies through its stem: "peanutty", "wolffish", "cheesy". */
const PROPERTIES_BY_STEM: readonly [RegExp, readonly FoodProperty[]][] = [
  [/peanut|groundnut|arachi|cacahu|erdnuss|^pinda|^satay/, ['peanuts']],
  [
    /almond|amande|hazelnut|noisette|walnut|cashew|cashu|pistach|pecan|macadamia|pralin|marzipan|treenut/,
    ['tree-nuts'],
  ],
  [/mandel(?!a)|mandorl|almendr|amarett|nocciol|avellan|pistac|pistaz|frangipan|giandu|nougat|nutella/, ['tree-nuts']],
  [/^nuss|(hasel|wal|para|pekan)nuss/, ['tree-nuts']],
  [/^nut(ty|tie|ter|z)|^(?!cronut|wingnut).+nut$/, NUT_ALLERGENS],
  [/^(?!selfish).+fish$|^fishy$/, ['fish', 'seafood']],
  [/^crustace|prawn|shrimp/, ['crustaceans', 'seafood']],
  [/^mollus/, ['molluscs', 'seafood']],
  [/chees(?!ecloth)|yoghurt|.kase$|^(dairy|creamy|creamed|buttery|buttered|milky)$|^choco?[ck]/, DAIRY],
  [/^eggy$|^devill?ed$/, EGGS],
  [/^soy/, ['soy']],
  [/sesam/, ['sesame']],
  [/^wheat(?!grass)|.bread$|.brot$|^weizen|^(breaded|battered|crumbed|malted|wholemeal|wholewheat)$/, GLUTEN],
  [/^(meaty|beefy)$|.burger$/, ['meat']],
  [/wurst|schinken$|^porky$/, MEAT],
  [/^honeyed$/, ['honey']],
  [/sul(ph|f)ite/, ['sulphites']],
];

export function getStemProperties(word: string): FoodProperty[] {
  return PROPERTIES_BY_STEM.filter(([stem]) => stem.test(word)).flatMap(([, properties]) => properties);
}
