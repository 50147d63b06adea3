import { findPageUrl, findSharedUrl } from './recipeLinks';

describe('findPageUrl', () => {
  it.each([
    [' https://example.com/dal?print=1 \n', 'https://example.com/dal?print=1'],
    ['example.com/dal', 'https://example.com/dal'],
    ['Https://example.com/Dal', 'https://example.com/Dal'],
    ['Try this (https://example.com/dal)!', 'https://example.com/dal'],
    ['https://example.com/Dal_(dish)', 'https://example.com/Dal_(dish)'],
    ['file:///recipes/dal.html', null],
    ['red lentil dal', null],
  ])('finds in %j the address %j', (text, expected) => {
    expect(findPageUrl(text)).toBe(expected);
  });
});

describe('findSharedUrl', () => {
  it('takes a link with a caption', () => {
    expect(findSharedUrl('Best dal ever\nhttps://example.com/dal')).toBe('https://example.com/dal');
  });

  it('leaves a recipe’s own text that credits a link', () => {
    expect(findSharedUrl('Dal\n250 g lentils\n1 onion\nSimmer.\nhttps://example.com/dal')).toBeNull();
  });
});
