import { buildParsedDish, buildParsedItem, buildParseResult } from '../../test/parseBuilders';
import { findTargetList, getShortcutItems } from './shortcuts';

describe('findTargetList', () => {
  const lists = [
    { id: 'readOnly', name: 'Party', isReadOnly: true },
    { id: 'latest', name: 'Weekly shop' },
    { id: 'cafe', name: 'Café run' },
  ];

  it.each([
    [{ id: 'cafe' }, 'cafe'],
    [{ name: 'my CAFE run list' }, 'cafe'],
    [{}, 'latest'],
    [{ id: 'deleted' }, 'latest'],
    [{ name: 'hardware' }, 'latest'],
    [{ id: 'readOnly' }, 'latest'],
  ])('resolves %j to the list %s', (reference, expectedId) => {
    expect(findTargetList(lists, reference).id).toBe(expectedId);
  });
});

describe('getShortcutItems', () => {
  it('accepts no conflict of a parsed item', () => {
    const result = buildParseResult({ items: [buildParsedItem('peanuts', { conflicts: [{ value: 'peanuts' }] })] });

    expect(getShortcutItems('peanuts', result)[0]).not.toHaveProperty('acceptedConflicts');
  });

  it.each([
    ['without a parse', null],
    ['with a dish', buildParseResult({ items: [buildParsedItem('milk')], dishes: [buildParsedDish('Tacos', [])] })],
    ['with an empty result', buildParseResult({})],
  ])('keeps the words as plain items %s', (_, result) => {
    expect(getShortcutItems('milk, tacos for 4', result)).toEqual([
      { text: 'milk', isPlain: true },
      { text: 'tacos for 4', isPlain: true },
    ]);
  });
});
