import { createServerWithList, LIST_ID, PEANUT_CONFLICT } from '../../test/listBuilders';
import { applyOperations } from './applyOperations';
import { groupRows } from './groupRows';

function buildEntry(itemId, fields, estimate) {
  return { type: 'editItem', id: itemId, listId: LIST_ID, itemId, updatedAt: '2027-01-09T10:00:00Z', fields, estimate };
}

function replayRows(items, entries) {
  const storedList = createServerWithList(items).lists.getDelta(LIST_ID);
  return groupRows(applyOperations(storedList, entries, 'maya').items);
}

const MINCE = { id: 'first', text: 'mince', quantity: 250, unit: 'g' };

it('adds an amount to the unchecked row of the same food', () => {
  const rows = replayRows([MINCE], [buildEntry('second', { text: 'Mince', quantity: 500, unit: 'g' })]);

  expect(rows).toMatchObject([
    { itemIds: ['first', 'second'], amounts: [{ quantity: 750, unit: 'g' }], isPriceOutdated: true },
  ]);
});

it('shows amounts in different units side by side', () => {
  const [row] = replayRows([MINCE], [buildEntry('second', { text: 'mince', quantity: 0.6, unit: 'kg' })]);

  expect(row.amounts).toEqual([
    { quantity: 250, unit: 'g' },
    { quantity: 0.6, unit: 'kg' },
  ]);
});

it('starts a new row when the food is already checked', () => {
  const rows = replayRows([{ ...MINCE, checked: true }], [buildEntry('second', { text: 'mince' })]);

  expect(rows.map(row => row.checked)).toEqual([true, false]);
});

it('leaves unchecked what another member added to a row after it was checked here', () => {
  const items = [MINCE, { id: 'second', rowId: 'first', text: 'mince', quantity: 400, unit: 'g' }];

  const rows = replayRows(items, [buildEntry('first', { checked: true })]);

  expect(rows).toMatchObject([
    { checked: true, amounts: [{ quantity: 250 }] },
    { checked: false, amounts: [{ quantity: 400 }] },
  ]);
});

it('changes nothing when the server state already holds the operation', () => {
  const entry = buildEntry('first', { text: 'mince', quantity: 250, unit: 'g' });

  expect(replayRows([MINCE], [entry])).toEqual(replayRows([MINCE], []));
});

it('does not revive a removed item with a stale edit', () => {
  expect(replayRows([{ ...MINCE, status: 'removed' }], [buildEntry('first', { checked: true })])).toEqual([]);
});

it('holds an addition with an estimated conflict as pending', () => {
  const [row] = replayRows([], [buildEntry('first', { text: 'satay sauce' }, { conflicts: [PEANUT_CONFLICT] })]);

  expect(row).toMatchObject({ isPending: true, pendingConflicts: [PEANUT_CONFLICT] });
});

it('stays pending when only some conflicts are accepted', () => {
  const glutenConflict = { ...PEANUT_CONFLICT, value: 'gluten' };
  const item = { id: 'first', text: 'satay sauce', status: 'pending', conflicts: [PEANUT_CONFLICT, glutenConflict] };

  const [row] = replayRows([item], [buildEntry('first', { acceptedConflicts: ['peanuts'] })]);

  expect(row).toMatchObject({ isPending: true, pendingConflicts: [glutenConflict] });
});

it('asks again after a rename', () => {
  const item = { id: 'first', text: 'satay sauce', conflicts: [PEANUT_CONFLICT], acceptedConflicts: ['peanuts'] };

  const [row] = replayRows([item], [buildEntry('first', { text: 'peanuts' }, { conflicts: [PEANUT_CONFLICT] })]);

  expect(row.isPending).toBe(true);
});

it('clears isLowConfidence when the matched product is selected', () => {
  const entry = buildEntry('first', { selectedProduct: { branchId: 'tally', productId: 'basil' } });

  const [row] = replayRows([{ id: 'first', text: 'basil' }], [entry]);

  expect(row.matches.map(match => match.product.isLowConfidence)).toEqual([false, true]);
});
