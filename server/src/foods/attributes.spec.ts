import { findAttributes, getAisle, getMergeKey } from './attributes';

describe('findAttributes', () => {
  it.each([
    ['Organic GF pasta', ['organic', 'gluten free']],
    ['stock, salt reduced', ['reduced salt']],
    ['tinned pears no added sugar', ['canned', 'unsweetened']],
    ['egg free range', ['free range']],
    ['carrots', []],
  ])('reads "%s"', (text, expected) => {
    expect(findAttributes(text)).toEqual(expected);
  });
});

describe('getAisle', () => {
  it.each([
    ['ripe pears', 'produce'],
    ['tinned plums', 'canned'],
    ['frozen salmon', 'frozen'],
    ['ski boots', 'other'],
  ])('puts "%s" in %s', (text, expected) => {
    expect(getAisle(text)).toBe(expected);
  });
});

describe('getMergeKey', () => {
  it.each([
    ['potato', 'Potatoes'],
    ['courgettes', 'large zucchini'],
    ['gluten-free pasta', 'pasta GF'],
    ['red onions', 'onions, red'],
    ['Ski boots', 'ski boot'],
  ])('merges "%s" with "%s"', (first, second) => {
    expect(getMergeKey(first)).toBe(getMergeKey(second));
  });

  it.each([
    ['potato', 'sweet potato'],
    ['butter', 'unsalted butter'],
    ['pasta', 'gluten free pasta'],
    ['Coke', 'Pepsi'],
    ['pepper', 'peppers'],
    ['🎈', '🎁'],
  ])('keeps "%s" apart from "%s"', (first, second) => {
    expect(getMergeKey(first)).not.toBe(getMergeKey(second));
  });
});
