import { correctMisreads } from './correct-misreads';

describe('correctMisreads', () => {
  it.each([
    ['l/2 tsp salt', '1/2 tsp salt'],
    ['I 1/2 cups milk', '1 1/2 cups milk'],
    ['2OO g flour', '200 g flour'],
    ['l50g sugar', '150g sugar'],
    ['25O mI cream', '250 ml cream'],
    ['I tbsp 0live oil', '1 tbsp olive oil'],
    ['1 Ib beef', '1 lb beef'],
    ['8 0z f1our', '8 oz flour'],
    ['l on1on', '1 onion'],
    ['2 tb5p oi1', '2 tbsp oil'],
    ['l. Bake at l8O°C for 2O minutes', '1. Bake at 180°C for 20 minutes'],
  ])('corrects %j to %j', (line, expected) => {
    expect(correctMisreads(line)).toBe(expected);
  });

  it.each([
    'I can never resist these',
    '10oz flour',
    '1l stock',
    '1 l milk',
    '00 flour',
    '2 slices',
    '1lb mince',
    '100g oats',
  ])('keeps %j', line => {
    expect(correctMisreads(line)).toBe(line);
  });
});
