import { matchesKeyword } from './dish-traits';
import { resolveDish } from './resolve-dish';

describe('matchesKeyword', () => {
  it.each([
    ['egg fried rice', 'quick', true],
    ['beef stew', 'quick', false],
    ['dal', 'cheap', true],
    ['miso salmon', 'cheap', false],
    ['lasagne', 'italian', true],
    ['sweet and sour chicken', 'chinese', true],
    ['pad thai', 'chinese', false],
  ])('returns for %s and "%s": %s', (name, keyword, expected) => {
    expect(matchesKeyword(resolveDish(name), keyword)).toBe(expected);
  });
});
