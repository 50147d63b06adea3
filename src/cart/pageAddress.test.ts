import { CART_PROFILE } from '../../test/cartBuilders';
import { isScriptAllowed, parsePageAddress } from './pageAddress';

describe('isScriptAllowed', () => {
  it.each([
    ['https://shop.example.test', true],
    ['https://shop.example.test/cart?from=/login', true],
    ['https://shop.example.test/login', false],
    ['https://shop.example.test/LOGIN/code?next=cart', false],
    ['http://shop.example.test/cart', false],
    ['https://shop.example.test:8443/cart', false],
    ['https://shop.example.test.other.test/cart', false],
    ['https://shop.example.test@other.test/cart', false],
    ['https://other.test/@shop.example.test/cart', false],
    ['https://api.example.test/cart', false],
    ['about:blank', false],
  ])('for %s is %s', (url, isExpected) => {
    expect(isScriptAllowed(CART_PROFILE, url)).toBe(isExpected);
  });
});

describe('parsePageAddress', () => {
  it.each([
    'https://other.test/?email=sam@shop.example.test',
    'https://shop.example.test@other.test/',
    'https://other.test\\@shop.example.test/',
  ])('reads the real host of %s', url => {
    expect(parsePageAddress(url).host).toBe('other.test');
  });
});
