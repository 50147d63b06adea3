import fc from 'fast-check';
import { splitPlainItems } from './plainItems';

const removeSeparators = text => text.replace(/[\s,\p{Cc}]/gu, '');
const textArbitrary = fc.string({ unit: 'grapheme', maxLength: 600, size: 'max' });

it.each([
  ['milk, bread\r\neggs', ['milk', 'bread', 'eggs']],
  ['juice 1,5 l', ['juice 1,5 l']],
  ['2 apples,3 pears', ['2 apples', '3 pears']],
  [' ,\n\ttea\u0000 bags,', ['tea bags']],
])('splits %j into %j', (text, expected) => {
  expect(splitPlainItems(text)).toEqual(expected);
});

it('loses no text', () => {
  fc.assert(
    fc.property(textArbitrary, text => {
      expect(removeSeparators(splitPlainItems(text).join(''))).toBe(removeSeparators(text));
    }),
    { seed: 1 },
  );
});

it('returns only well-formed items within the length limit', () => {
  fc.assert(
    fc.property(textArbitrary, text => splitPlainItems(text).every(item => item.length <= 200 && item.isWellFormed())),
    { seed: 1 },
  );
});
