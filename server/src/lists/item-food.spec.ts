import { describeItem } from './item-food';

describe('describeItem, for plain text', () => {
  it.each([
    ['juice 1,5 l', { name: 'juice', quantity: 1.5, unit: 'l' }],
    ['a dozen eggs', { name: 'eggs', quantity: 12, unit: null }],
    ['1 kg zorblets', { name: 'zorblets', quantity: 1, unit: 'kg', foodAisle: 'other' }],
    ['2 brocoli', { name: 'brocoli', quantity: 2, foodId: 'broccoli' }],
    ['2 x 400 g tins of peaches', { name: 'peaches', quantity: 2, unit: 'can', note: '400 g', foodAisle: 'canned' }],
  ])('splits the amount from %j', (text, expected) => {
    expect(describeItem(text, true, null)).toMatchObject(expected);
  });

  it.each([
    'tacos for 4',
    'chicken curry for 6 people',
    'lasagne serves 4',
    '3 dinners for four',
    '3 dinners with chicken',
    '5 spice powder',
    '500 g',
    '0 eggs',
    '99999999 eggs',
  ])('leaves %j whole', text => {
    expect(describeItem(text, true, null)).toMatchObject({ name: text, quantity: null });
  });
});
