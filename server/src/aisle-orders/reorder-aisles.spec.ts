import { learnAisleOrder } from './reorder-aisles';

const AISLE_ORDER = ['produce', 'bakery', 'deli', 'drinks', 'frozen'];

describe('learnAisleOrder', () => {
  it('reorders the visited aisles and leaves the others at their index', () => {
    expect(learnAisleOrder(AISLE_ORDER, ['frozen', 'deli', 'deli', 'produce'])).toEqual([
      'frozen',
      'bakery',
      'deli',
      'drinks',
      'produce',
    ]);
  });

  it('ignores a return for one forgotten item', () => {
    expect(learnAisleOrder(AISLE_ORDER, ['produce', 'bakery', 'deli', 'produce'])).toEqual(AISLE_ORDER);
  });

  it('ignores one item taken early from a later aisle', () => {
    expect(learnAisleOrder(AISLE_ORDER, ['deli', 'produce', 'bakery', 'deli', 'deli'])).toEqual(AISLE_ORDER);
  });

  it('ignores a shop through two aisles', () => {
    expect(learnAisleOrder(AISLE_ORDER, ['frozen', 'produce'])).toEqual(AISLE_ORDER);
  });
});
