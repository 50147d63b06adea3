import { createWidgetSnapshot, selectWidgetContent, SIGNED_OUT_SNAPSHOT } from './widgetSnapshot';

const buildRow = (name, overrides = {}) => ({ name, amounts: [], aisle: 'other', checked: false, ...overrides });
const buildList = (rows, overrides = {}) => ({ id: '1', name: 'Weekly shop', rows, ...overrides });
const createSnapshot = lists => createWidgetSnapshot(lists, () => ['bakery', 'produce']);
const getContent = rows => selectWidgetContent(createSnapshot([buildList(rows)]), '1');

it('shows the remaining count and the first five unchecked rows', () => {
  const rows = [buildRow('jam', { checked: true }), ...['a', 'b', 'c', 'd', 'e', 'f'].map(name => buildRow(name))];

  expect(getContent(rows)).toEqual({
    title: 'Weekly shop',
    headline: '6 left',
    itemLabels: ['A', 'B', 'C', 'D', 'E'],
    message: null,
    url: 'punnet://lists/1',
  });
});

it('orders the rows by aisle', () => {
  const rows = [buildRow('foil'), buildRow('leeks', { aisle: 'produce' }), buildRow('bread', { aisle: 'bakery' })];

  expect(getContent(rows).itemLabels).toEqual(['Bread', 'Leeks', 'Foil']);
});

it('shows amounts', () => {
  expect(getContent([buildRow('rice', { amounts: [{ quantity: 500, unit: 'g' }] })]).itemLabels).toEqual([
    '500 g rice',
  ]);
});

it('counts a pending row without naming it', () => {
  expect(getContent([buildRow('peanuts', { isPending: true })])).toMatchObject({
    itemLabels: [],
    message: '1 needs your OK',
  });
});

it.each([
  ['Nothing yet', []],
  ['All done', [buildRow('jam', { checked: true })]],
])('says "%s"', (headline, rows) => {
  expect(getContent(rows).headline).toBe(headline);
});

it('shows the first list when none is chosen', () => {
  const snapshot = createSnapshot([buildList([], { id: '2', name: 'Beach house' }), buildList([])]);

  expect(selectWidgetContent(snapshot, null).title).toBe('Beach house');
});

it.each([
  ['No lists yet', createSnapshot([]), null],
  ['List gone', createSnapshot([buildList([])]), 'deleted'],
  ['Sign in', SIGNED_OUT_SNAPSHOT, '1'],
])('says "%s" when there is no list to show', (headline, snapshot, listId) => {
  expect(selectWidgetContent(snapshot, listId)).toMatchObject({ headline, itemLabels: [] });
});
