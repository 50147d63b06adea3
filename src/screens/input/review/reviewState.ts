import type { ItemEdit } from '../../../components/lists/EditItemSheet';
import type {
  OmittedIngredientDto,
  ParsedDishDto,
  ParsedIngredientDto,
  ParseResultDto,
} from '../../../services/generated';
import { scaleQuantity } from '../../../utils/quantities';

/** An `undecided` item has a conflict that the person has not answered. It is added as a pending item. */
export type Selection = 'selected' | 'deselected' | 'undecided';

export interface ReviewItem {
  key: string;
  /** Within a dish, the amount is for the dish's original servings. */
  ingredient: ParsedIngredientDto;
  selection: Selection;
  /** Null for a single item. */
  dishKey: string | null;
  alternativeDish: ParsedDishDto | null;
  /** Left out of its dish because of a conflict, until the person keeps it. */
  isOmitted: boolean;
  /** The name of the omitted ingredient that this one replaces. */
  substitutedName: string | null;
  /** Renamed in the review, so the parser's food and conflicts no longer describe it. */
  isRenamed: boolean;
}

export interface ReviewDish {
  key: string;
  dish: ParsedDishDto;
  servings: number;
  areStaplesShown: boolean;
}

export interface ReviewState {
  items: ReviewItem[];
  dishes: ReviewDish[];
  /** Every dish shown so far, so that a replaced one is not proposed again. */
  proposedNames: string[];
}

function createItem(key: string, ingredient: ParsedIngredientDto, overrides: Partial<ReviewItem> = {}): ReviewItem {
  const unconflictedSelection = ingredient.isStaple ? 'deselected' : 'selected';
  const selection = ingredient.conflicts.length > 0 ? 'undecided' : unconflictedSelection;
  return {
    key,
    ingredient,
    selection,
    dishKey: null,
    alternativeDish: null,
    isOmitted: false,
    substitutedName: null,
    isRenamed: false,
    ...overrides,
  };
}

function createOmittedItems(key: string, dishKey: string, omitted: OmittedIngredientDto): ReviewItem[] {
  const omittedItem = createItem(key, omitted, { dishKey, isOmitted: true, selection: 'deselected' });
  if (!omitted.substitute) return [omittedItem];
  return [omittedItem, createItem(`${key}/substitute`, omitted.substitute, { dishKey, substitutedName: omitted.name })];
}

function createDishItems({ key: dishKey, dish }: ReviewDish): ReviewItem[] {
  return [
    ...dish.items.map((ingredient, index) => createItem(`${dishKey}/${index}`, ingredient, { dishKey })),
    ...dish.omittedItems.flatMap((omitted, index) =>
      createOmittedItems(`${dishKey}/omitted-${index}`, dishKey, omitted),
    ),
  ];
}

function createDish(key: string, dish: ParsedDishDto): ReviewDish {
  return { key, dish, servings: dish.servings, areStaplesShown: false };
}

export function createReviewState(result: Pick<ParseResultDto, 'items' | 'dishes'>): ReviewState {
  const dishes = result.dishes.map((dish, index) => createDish(`dish-${index}`, dish));
  const singleItems = result.items.map((item, index) =>
    createItem(`item-${index}`, item, { alternativeDish: item.alternativeDish }),
  );
  return {
    dishes,
    items: [...dishes.flatMap(createDishItems), ...singleItems],
    proposedNames: result.dishes.map(({ name }) => name),
  };
}

export function updateItem(state: ReviewState, key: string, changes: Partial<ReviewItem>): ReviewState {
  return { ...state, items: state.items.map(item => (item.key === key ? { ...item, ...changes } : item)) };
}

export function updateDish(state: ReviewState, key: string, changes: Partial<ReviewDish>): ReviewState {
  return { ...state, dishes: state.dishes.map(dish => (dish.key === key ? { ...dish, ...changes } : dish)) };
}

function findDish(state: ReviewState, item: ReviewItem): ReviewDish | undefined {
  return state.dishes.find(({ key }) => key === item.dishKey);
}

/** Returns the item's ingredient at its dish's current servings. */
export function getScaledIngredient(state: ReviewState, item: ReviewItem): ParsedIngredientDto {
  const reviewDish = findDish(state, item);
  if (!reviewDish) return item.ingredient;
  return {
    ...item.ingredient,
    quantity: scaleQuantity(item.ingredient.quantity, reviewDish.dish.servings, reviewDish.servings),
  };
}

export function getDishName(state: ReviewState, item: ReviewItem): string | null {
  return findDish(state, item)?.dish.name ?? null;
}

/** Only "Keep anyway" accepts a conflict, so checking or editing an item that was left out asks again. */
export function getSelectionWhenChecked({ ingredient, selection }: ReviewItem): Selection {
  return ingredient.conflicts.length > 0 && selection !== 'selected' ? 'undecided' : 'selected';
}

/** `edit` holds the amount at the dish's current servings. */
export function editItem(state: ReviewState, item: ReviewItem, edit: ItemEdit): ReviewState {
  const reviewDish = findDish(state, item);
  const servingsRatio = reviewDish ? reviewDish.dish.servings / reviewDish.servings : 1;
  const ingredient = {
    ...item.ingredient,
    ...edit,
    quantity: edit.quantity === null ? null : edit.quantity * servingsRatio,
  };
  if (edit.name === item.ingredient.name)
    return updateItem(state, item.key, { ingredient, selection: getSelectionWhenChecked(item) });
  return updateItem(state, item.key, {
    ingredient: { ...ingredient, conflicts: [], illustration: null },
    selection: 'selected',
    isRenamed: true,
    alternativeDish: null,
  });
}

export function removeDish(state: ReviewState, key: string): ReviewState {
  return {
    ...state,
    dishes: state.dishes.filter(dish => dish.key !== key),
    items: state.items.filter(item => item.dishKey !== key),
  };
}

export function replaceReviewDish(state: ReviewState, key: string, dish: ParsedDishDto): ReviewState {
  const replacement = createDish(`dish-${state.proposedNames.length}`, dish);
  return {
    dishes: state.dishes.map(reviewDish => (reviewDish.key === key ? replacement : reviewDish)),
    items: [...removeDish(state, key).items, ...createDishItems(replacement)],
    proposedNames: [...state.proposedNames, dish.name],
  };
}

/** Reads "lasagne" as the dish to cook instead of the ready-made product. */
export function convertItemToDish(state: ReviewState, { key, ingredient, alternativeDish }: ReviewItem): ReviewState {
  if (!alternativeDish) return state;
  const reviewDish = createDish(key, { ...alternativeDish, alternativeItem: ingredient });
  return {
    ...state,
    dishes: [...state.dishes, reviewDish],
    items: [...state.items.filter(item => item.key !== key), ...createDishItems(reviewDish)],
  };
}

export function convertDishToItem(state: ReviewState, { key, dish }: ReviewDish): ReviewState {
  if (!dish.alternativeItem) return state;
  const remainingState = removeDish(state, key);
  return {
    ...remainingState,
    items: [...remainingState.items, createItem(key, dish.alternativeItem, { alternativeDish: dish })],
  };
}
