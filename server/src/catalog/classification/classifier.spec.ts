import { createEntries } from '../../../test/catalog-builders';

const classify = (...products) => createEntries(products)[0].classification;

describe('classifyProducts', () => {
  it.each([
    ['Onions Red Loose', 'red-onions'],
    ['Potato Sweet Each', 'sweet-potatoes'],
    ['Tomatoes Italian Diced 400g', 'chopped-tomatoes'],
    ['Yoghurt Mango 1kg', 'yoghurt'],
    ['Mango Yoghurt 1kg', 'yoghurt'],
    ['Lemon Iced Tea 500ml', 'iced-tea'],
    ['Tuna In Olive Oil', 'tuna'],
    ['Milk Chocolate', 'milk-chocolate'],
    ['Chocolate Milk', 'chocolate-milk'],
    ['Cheese Block Cheddar', 'cheddar'],
    ['Oat & Honey Shampoo', 'shampoo'],
    ['Salmon With Rice Cat Food', 'cat-food'],
    ['Dale® Soy\u200B Sce', 'soy-sauce'],
    ['Chick Peas', 'chickpeas'],
    ['Icecream 2L', 'ice-cream'],
    ['Folding Ladder', null],
  ])('classifies %j as %s', (name, expectedFoodId) => {
    expect(classify(name).foodId).toBe(expectedFoodId);
  });

  it.each([
    ['Peas', 'Frozen > Vegetables', 'frozen-peas'],
    ['Oregano', 'Herbs & Spices', 'dried-oregano'],
    ['Oregano', 'Fruit & Veg', 'oregano'],
    ['Lemon Burst', 'Cleaning', null],
    ['Extra Soft', 'Chilled > Butter', 'butter'],
  ])('classifies %j in the category %j as %s', (name, category, expectedFoodId) => {
    expect(classify({ name, category }).foodId).toBe(expectedFoodId);
  });

  it('ignores a food word in the brand', () => {
    expect(classify({ name: 'Gentle Bar', brand: 'Apple Tree' }).foodId).toBeNull();
  });

  it('detects a brand that several names start with', () => {
    expect(classify('Hob Lane Flour', 'Hob Lane Sugar', 'Hob Lane Oats').brandKey).toBe('hob lane');
  });

  it('takes the aisle of a name without a noun from its brand', () => {
    const classification = classify('Purrly Tender Salmon', 'Purrly Dry Cat Food', 'Purrly Cat Treats');

    expect(classification).toMatchObject({ foodId: null, aisle: 'pet' });
  });

  it('reads attributes from the labels', () => {
    expect(classify({ name: 'Penne', labels: ['Gluten free'] }).terms).toContain('gluten-free');
  });
});
