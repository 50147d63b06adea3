import { mergeDelta } from './mergeDelta';

const buildItem = (id, version, fields = {}) => ({ id, version, status: 'confirmed', checked: false, ...fields });
const STORED_LIST = { name: 'Weekly shop', version: 5, items: [buildItem('milk', 5), buildItem('bread', 2)] };

it('advances the version with a delta that continues it', () => {
  const list = mergeDelta(STORED_LIST, { name: 'Big shop', sinceVersion: 5, version: 6, items: [] });

  expect(list).toMatchObject({ name: 'Big shop', version: 6 });
});

it('takes the items of a delta after a gap, but keeps its version', () => {
  const list = mergeDelta(STORED_LIST, {
    sinceVersion: 7,
    version: 8,
    items: [buildItem('milk', 8, { checked: true })],
  });

  expect(list).toMatchObject({ version: 5, items: [{ checked: true }, { checked: false }] });
});

it('keeps the copy of an item with the higher version', () => {
  const storedList = { version: 5, items: [buildItem('milk', 8, { checked: true })] };

  const list = mergeDelta(storedList, { sinceVersion: 5, version: 6, items: [buildItem('milk', 6)] });

  expect(list.items[0].checked).toBe(true);
});

it('ignores a delta that arrives late', () => {
  expect(mergeDelta(STORED_LIST, { sinceVersion: 3, version: 4, items: [buildItem('jam', 4)] })).toBe(STORED_LIST);
});

it('returns the same list for a repeated delta', () => {
  const delta = { sinceVersion: 5, version: 6, items: [buildItem('jam', 6)] };
  const list = mergeDelta(STORED_LIST, delta);

  expect(mergeDelta(list, structuredClone(delta))).toBe(list);
});

it('drops an item that the whole list omits', () => {
  const list = mergeDelta(STORED_LIST, { sinceVersion: 0, version: 6, items: [buildItem('milk', 5)] });

  expect(list.items.map(item => item.id)).toEqual(['milk']);
});

it('does not start a list from a partial delta', () => {
  expect(mergeDelta(undefined, { sinceVersion: 3, version: 4, items: [buildItem('jam', 4)] })).toBeUndefined();
});
