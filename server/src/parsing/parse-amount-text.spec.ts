import fc from 'fast-check';
import { parseAmountText } from './parse-amount-text';

describe('parseAmountText', () => {
  it.each([
    ['3 leeks', 'leeks', 3, null],
    ['600ml cream', 'cream', 600, 'ml'],
    ['2 tins of tuna', 'tuna', 2, 'can'],
    ['juice 1.5 l', 'juice', 1.5, 'l'],
    ['juice 1,5 l', 'juice', 1.5, 'l'],
    ['1,250 g flour', 'flour', 1250, 'g'],
    ['2 1/4 cups stock', 'stock', 2.25, 'cup'],
    ['1½ lb mince', 'mince', 1.5, 'lb'],
    ['1 lb 8 oz mince', 'mince', 1.5, 'lb'],
    ['three hundred and fifty grams of ham', 'ham', 350, 'g'],
    ['three quarters of a litre of stock', 'stock', 0.75, 'l'],
    ['a pound and a half of cod', 'cod', 1.5, 'lb'],
    ['half a dozen eggs', 'eggs', 6, null],
    ['a couple of limes', 'limes', 2, null],
    ['2-3 plums', 'plums', 3, null],
    ['mangoes x4', 'mangoes', 4, null],
    ['ricotta (250 g)', 'ricotta', 250, 'g'],
    ['3 x 500 g pasta', 'pasta', 1500, 'g'],
    ['a 2 kg bag of rice', 'rice', 2, 'kg'],
    ['almonds, 500g bag', 'almonds', 500, 'g'],
    ['6 packs of crisps', 'crisps', 6, 'pack'],
    ['2 pack bacon', 'bacon', 2, 'pack'],
    ['6 rolls', 'rolls', 6, null],
  ])('reads the amount of "%s"', (text, name, quantity, unit) => {
    expect(parseAmountText(text)).toEqual({ name, quantity, unit, note: null });
  });

  it.each([
    ['2 × 400 g tins of tomatoes', 'tomatoes', 2, 'can', '400 g'],
    ['410g tin peaches', 'peaches', 1, 'can', '410 g'],
    ['12 pack cola', 'cola', 1, 'pack', '12 pack'],
    ['two packs of 4 yoghurts', 'yoghurts', 2, 'pack', '4 pack'],
    ['six-pack of lager', 'lager', 1, 'pack', '6 pack'],
    ['3 pack of peppers', 'peppers', 1, 'pack', '3 pack'],
    ['twin pack of paper towels', 'paper towels', 1, 'pack', '2 pack'],
    ['2 x 6pk cider', 'cider', 2, 'pack', '6 pack'],
    ['cider 6 pack x2', 'cider', 2, 'pack', '6 pack'],
    ['eggs 18ct', 'eggs', 1, 'pack', '18 pack'],
    ['pack of 9 toilet rolls', 'toilet rolls', 1, 'pack', '9 pack'],
    ['a case of 24 cans of cola', 'cola', 1, 'case', '24 pack'],
    ['6 pack of 330ml cans of cola', 'cola', 1, 'pack', '6 x 330 ml'],
    ['6 pack cola 330ml', 'cola', 1, 'pack', '6 x 330 ml'],
    ['500g pasta 2 bags', 'pasta', 2, 'bag', '500 g'],
  ])('counts the containers of "%s" and notes their size', (text, name, quantity, unit, note) => {
    expect(parseAmountText(text)).toEqual({ name, quantity, unit, note });
  });

  it.each([
    '5 spice powder',
    '00 flour',
    '2 minute noodles',
    '2% milk',
    '80/20 beef',
    'nappies size 4',
    'half and half',
    'pound cake',
  ])('keeps the number or unit in the name "%s"', name => {
    expect(parseAmountText(name)).toEqual({ name, quantity: null, unit: null, note: null });
  });

  it.each(['0 apples', '1/0 apples', '99999999 apples'])('leaves the impossible amount of "%s" in the name', text => {
    expect(parseAmountText(text)).toMatchObject({ name: text, quantity: null });
  });

  it('gives a positive quantity or none for any text', () => {
    const words = fc.array(
      fc.constantFrom('0', '2', '½', '1/0', 'x', 'kg', 'tin', 'of', 'a', 'half', 'and', '-', '(', ')', 'rice'),
    );
    fc.assert(
      fc.property(words, parts => {
        const { quantity } = parseAmountText(parts.join(' '));
        expect(quantity === null || (quantity > 0 && Number.isFinite(quantity))).toBe(true);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
