import { z } from 'zod';
import { CART_PROFILE } from '../../test/cart-builders';
import { parseEnvironment } from '../config/server-config';
import { cartEnvironmentShape } from './cart-environment';

function parseProfileText(text) {
  return parseEnvironment(z.object(cartEnvironmentShape), { CHAIN_A_CART_PROFILE: text }).CHAIN_A_CART_PROFILE;
}

const parseProfile = overrides => parseProfileText(JSON.stringify({ ...CART_PROFILE, ...overrides }));

describe('a cart profile', () => {
  it('counts the path of signInUrl among the sign-in paths', () => {
    expect(parseProfile({ signInPaths: ['/register'] }).signInPaths).toEqual(['/login', '/register']);
  });

  it('adds no sign-in path for a sign-in page on another origin', () => {
    expect(parseProfile({ signInUrl: 'https://login.example.test/' }).signInPaths).toEqual([]);
  });

  it('normalizes origins', () => {
    expect(parseProfile({ pageOrigins: ['https://SHOP.example.test:443/'] }).pageOrigins).toEqual([
      'https://shop.example.test',
    ]);
  });

  it.each([
    [{ adapter: 'scraper' }, 'CHAIN_A_CART_PROFILE.adapter: Invalid option'],
    [{ apiOrigin: 'http://api.example.test' }, 'apiOrigin: Expected an https:// URL'],
    [{ apiOrigin: 'https://api.example.test/v1' }, 'apiOrigin: Expected an origin, without a path'],
    [{ apiOrigin: 'api.example.test' }, 'apiOrigin: Invalid URL'],
    [{ apiPaths: '//other.example.test' }, 'apiPaths.session: Expected a path that starts with one slash'],
    [{ cartUrl: 'cart' }, 'cartUrl: Invalid URL'],
    [{ cartUrl: 'https://other.example.test/cart' }, 'cartUrl: Expected a URL on one of pageOrigins'],
    [{ signInPaths: ['/'] }, 'cartUrl: Expected a URL outside the sign-in paths'],
    [{ checkoutUrl: undefined }, 'checkoutUrl: Required, but not set'],
    [{ pageOrigin: 'https://shop.example.test' }, 'Unrecognized key: "pageOrigin"'],
  ])('is refused with %j', (overrides, expectedMessage) => {
    expect(() => parseProfile(overrides)).toThrow(expectedMessage);
  });

  it('is refused when it is not JSON', () => {
    expect(() => parseProfileText('{adapter:')).toThrow('CHAIN_A_CART_PROFILE: Expected a JSON object');
  });
});
