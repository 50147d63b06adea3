import { buildParsedDish, buildParsedItem, buildParseResult } from '../../test/parseBuilders';
import { findTargetList, getShortcutAction } from './shortcuts';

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

describe('getShortcutAction', () => {
  const milk = buildParsedItem('milk');
  const peanuts = buildParsedItem('peanuts', { conflicts: [{ value: 'peanuts' }] });
  const lasagne = buildParsedItem('lasagne', { alternativeDish: buildParsedDish('Lasagne', []) });

  it.each([
    ['no parse', 'addPlainItems', null],
    ['an empty result', 'addPlainItems', buildParseResult({})],
    ['one item', 'addItem', buildParseResult({ items: [milk] })],
    ['one avoided item', 'addItem', buildParseResult({ items: [peanuts] })],
    ['an item that can also be a dish', 'review', buildParseResult({ items: [lasagne] })],
    ['several items', 'review', buildParseResult({ items: [milk, peanuts] })],
    ['a dish', 'review', buildParseResult({ dishes: [buildParsedDish('Tacos', [])] })],
  ])('answers %s with %s', (_, expectedType, result) => {
    expect(getShortcutAction(result).type).toBe(expectedType);
  });
});
