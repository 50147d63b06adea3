import { createHash } from 'node:crypto';
import { DISHES } from '../dishes/dish-library';
import { INGREDIENT_HINTS } from '../foods/ingredient-hints';
import { FOODS } from '../foods/lexicon';

/** Raise this with every change to the rules in foods/ or avoidance/ that alters an item's food or conflicts. */
const RULES_REVISION = 2;

const dataHash = createHash('sha256')
  .update(
    JSON.stringify([
      FOODS,
      INGREDIENT_HINTS,
      DISHES.map(({ name, aliases, ingredients }) => [name, aliases, ingredients]),
    ]),
  )
  .digest('hex');

/** Stored with each list; the items of a list with another version are classified again. */
export const ITEM_CLASSIFIER_VERSION = `${RULES_REVISION}.${dataHash.slice(0, 8)}`;
