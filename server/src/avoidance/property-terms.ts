import type { Diet, FoodProperty } from './avoidance.types';

const SEAFOOD: FoodProperty[] = ['seafood', 'fish', 'crustaceans', 'molluscs'];
const DAIRY: FoodProperty[] = ['milk', 'dairy'];
const EGGS: FoodProperty[] = ['eggs', 'egg'];

export const PROPERTIES_BY_DIET: Record<Diet, readonly FoodProperty[]> = {
  vegetarian: ['meat', 'pork', ...SEAFOOD],
  vegan: ['meat', 'pork', 'honey', ...SEAFOOD, ...DAIRY, ...EGGS],
  pescatarian: ['meat', 'pork'],
  'gluten-free': ['gluten'],
  'dairy-free': DAIRY,
  'no-pork': ['pork'],
};

/** The canonical phrases by which people and labels name a whole allergen or origin. */
export const PROPERTIES_BY_TERM: ReadonlyMap<string, readonly FoodProperty[]> = new Map(
  Object.entries<FoodProperty[]>({
    gluten: ['gluten'],
    wheat: ['gluten'],
    coeliac: ['gluten'],
    celiac: ['gluten'],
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
    nut: ['peanuts', 'tree-nuts'],
    'tree nut': ['tree-nuts'],
    treenut: ['tree-nuts'],
    soy: ['soy'],
    soya: ['soy'],
    soybean: ['soy'],
    milk: DAIRY,
    'cow milk': DAIRY,
    dairy: DAIRY,
    celery: ['celery'],
    mustard: ['mustard'],
    sesame: ['sesame'],
    'sesame seed': ['sesame'],
    sulphite: ['sulphites'],
    'sulphur dioxide': ['sulphites'],
    lupin: ['lupin'],
    lupine: ['lupin'],
    meat: ['meat', 'pork'],
    pork: ['pork'],
    honey: ['honey'],
  }),
);
