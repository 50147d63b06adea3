import { PEANUT_CONFLICT } from '../../../../test/listBuilders';
import { buildParsedDish, buildParsedItem, buildParseResult } from '../../../../test/parseBuilders';
import { getItemsToAdd } from './reviewItems';
import {
  convertDishToItem,
  convertItemToDish,
  createReviewState,
  editItem,
  replaceReviewDish,
  updateDish,
  updateItem,
} from './reviewState';

const MINCE = buildParsedItem('beef mince', { quantity: 500, unit: 'g' });
const PEANUT_BUTTER = buildParsedItem('peanut butter', { conflicts: [PEANUT_CONFLICT] });

const reviewDish = (...dishArguments) =>
  createReviewState(buildParseResult({ dishes: [buildParsedDish(...dishArguments)] }));
const reviewItem = item => createReviewState(buildParseResult({ items: [item] }));
const getTexts = state => getItemsToAdd(state).map(({ text }) => text);

it('scales a dish to its servings and names it on each item', () => {
  const state = updateDish(reviewDish('tacos', [MINCE]), 'dish-0', { servings: 6 });

  expect(getItemsToAdd(state)).toMatchObject([{ text: 'beef mince', quantity: 750, dishName: 'tacos' }]);
});

it('starts with staples deselected', () => {
  expect(getTexts(reviewDish('tacos', [MINCE, buildParsedItem('salt', { isStaple: true })]))).toEqual(['beef mince']);
});

it('adds the substitute of an omitted ingredient', () => {
  const omittedItems = [{ ...PEANUT_BUTTER, substitute: buildParsedItem('tahini') }];

  expect(getTexts(reviewDish('satay', [], { omittedItems }))).toEqual(['tahini']);
});

it('accepts no conflict of an unanswered item', () => {
  expect(getItemsToAdd(reviewItem(PEANUT_BUTTER))).toMatchObject([{ acceptedConflicts: [] }]);
});

it('clears the accepted conflicts of a renamed item', () => {
  const state = updateItem(reviewItem(PEANUT_BUTTER), 'item-0', { selection: 'selected' });

  const editedState = editItem(state, state.items[0], { name: 'satay sauce', quantity: null, unit: null, note: null });

  expect(getItemsToAdd(editedState)).toMatchObject([{ text: 'satay sauce', acceptedConflicts: [] }]);
});

it('keeps an amount that was edited at other servings', () => {
  const state = updateDish(reviewDish('tacos', [MINCE]), 'dish-0', { servings: 3 });

  const editedState = editItem(state, state.items[0], { name: 'beef mince', quantity: 400, unit: 'g', note: null });

  expect(getItemsToAdd(editedState)).toMatchObject([{ quantity: 400 }]);
});

it('drops the items of a replaced dish', () => {
  const state = replaceReviewDish(
    reviewDish('tacos', [MINCE]),
    'dish-0',
    buildParsedDish('dal', [buildParsedItem('lentils')]),
  );

  expect(getTexts(state)).toEqual(['lentils']);
});

it('switches a ready-made product to its dish', () => {
  const state = reviewItem(buildParsedItem('lasagne', { alternativeDish: buildParsedDish('lasagne', [MINCE]) }));

  expect(getTexts(convertItemToDish(state, state.items[0]))).toEqual(['beef mince']);
});

it('switches a dish to its ready-made product', () => {
  const state = reviewDish('lasagne', [MINCE], { alternativeItem: buildParsedItem('lasagne') });

  expect(getTexts(convertDishToItem(state, state.dishes[0]))).toEqual(['lasagne']);
});

it('accepts no conflict of an item that was left out and then edited', () => {
  const state = updateItem(reviewItem(PEANUT_BUTTER), 'item-0', { selection: 'deselected' });

  const editedState = editItem(state, state.items[0], { name: 'peanut butter', quantity: 2, unit: null, note: null });

  expect(getItemsToAdd(editedState)).toMatchObject([{ quantity: 2, acceptedConflicts: [] }]);
});
