import fc from 'fast-check';
import { parseRequestText } from './parse-request-text';

const OPTIONS = { seed: 1, numRuns: 400 };

const requestWord = fc.constantFrom(
  ...`2 0 ½ 1/0 99999999 two a half dozen x kg tins of and or with without no wait not forget the scratch that add to my list
    make for four dinners vegetarian them milk eggs salt vinegar crisps lasagne red , . : - ( ) % & 🥛`.split(/\s+/),
  '\n',
);
const wordSalad = fc.array(requestWord, { maxLength: 25, size: 'max' }).map(words => words.join(' '));
const unknownName = fc.stringMatching(/^zq[bdfgjkv]{3,6}$/);
const knownPhrase = fc.constantFrom(
  'milk',
  '2 tins of tuna',
  'bananas',
  'tacos for four',
  'three dinners',
  'ripe pears',
  'bin bags x2',
);
const separator = fc.constantFrom(', ', '\n', ' and ', '; ', '\n- ', ' plus ', ' um and then ');

describe('parseRequestText', () => {
  it('accepts any Unicode text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 100 }), text => {
        expect(() => parseRequestText(text)).not.toThrow();
      }),
      OPTIONS,
    );
  });

  it('gives names, quantities and servings within the limits for any order of request words', () => {
    fc.assert(
      fc.property(wordSalad, text => {
        const { items, dishes, meals } = parseRequestText(text);

        expect(items.filter(({ name }) => name.length < 1 || name.length > 200)).toEqual([]);
        expect(items.filter(({ quantity }) => quantity !== null && !(quantity > 0 && quantity <= 100_000))).toEqual([]);
        expect(
          [...dishes, ...meals].filter(({ servings }) => servings !== null && !(servings >= 1 && servings <= 999)),
        ).toEqual([]);
      }),
      OPTIONS,
    );
  });

  it('never drops an unknown item', () => {
    const phrases = fc.array(fc.tuple(fc.oneof(unknownName, knownPhrase), separator), { minLength: 1, maxLength: 8 });
    fc.assert(
      fc.property(fc.constantFrom('', 'we need ', 'please add to my list '), phrases, (prefix, parts) => {
        const text = prefix + parts.flat().join('');

        const nameWords = parseRequestText(text).items.flatMap(({ name }) => name.split(' '));

        expect(nameWords).toEqual(expect.arrayContaining(text.match(/zq\w+/g) ?? []));
      }),
      OPTIONS,
    );
  });

  it('splits a name that is too long for one item without losing any of it', () => {
    const text = 'q'.repeat(150) + 'z'.repeat(150);

    expect(parseRequestText(text).items.map(({ name }) => name)).toEqual([
      'q'.repeat(150) + 'z'.repeat(50),
      'z'.repeat(100),
    ]);
  });
});
