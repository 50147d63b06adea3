import { createMatcher } from '../../test/catalog-builders';

const cheap = (name, overrides) => ({ name, priceCents: 100, ...overrides });
const PEANUT_ALLERGY = [{ displayLabel: 'Robin', allergies: ['peanuts'], diets: [], dislikes: [] }];

describe('ItemMatcher', () => {
  describe('choosing the food', () => {
    it.each([
      ['limes', 'Limes 500g', 'Lime Cordial 1L'],
      ['apricots', 'Apricots 500g', 'Apricot Body Wash'],
      ['rice', 'Long Grain Rice 1kg', 'Rice Crackers 100g'],
      ['milk', 'Whole Milk 2L', 'Oat Milk 1L'],
      ['tomatoes', 'Tomatoes 500g', 'Tomatoes Chopped 400g'],
      ['chicken wings', 'Chicken Wings 1kg', 'Marinated Chicken Wings 1kg'],
      ['coat hangers', 'Coat Hangers 5pk', 'Coat Hanger Rack'],
      ['cheese', 'Cheddar Cheese 250g', 'Brie Cheese 250g'],
      ['mince', 'Beef Mince 500g', 'Turkey Mince 500g'],
      ['unsalted butter', 'Butter No Added Salt 250g', 'Salted Butter 250g'],
      ['frozen mango', 'Mango Frozen 500g', 'Mango Each'],
      ['strawberry yoghurt', 'Greek Yoghurt Strawberry 500g', 'Natural Yoghurt 500g'],
      ['vegetarian sausages', 'Plant Based Sausages 400g', 'Pork Sausages 400g'],
      ['chickpeas, drained and rinsed', 'Chickpeas 400g', 'Chickpea Flour 1kg'],
      ['parsley, to garnish', 'Parsley Bunch', 'Parsley Sauce 200g'],
      ['milk, skim', 'Skim Milk 2L', 'Whole Milk 2L'],
      ['eggplant', 'Aubergine Each', 'Eggs 6 Pack'],
      ['brocolli', 'Broccoli Each', 'Broccoli Soup 400g'],
      ['folding ladder', 'Steel Folding Ladder', 'Folding Chair'],
    ])('matches %j to %j and not to the cheaper %j', (text, expectedName, otherName) => {
      expect(createMatcher([expectedName, cheap(otherName)]).match(text)).toMatchObject({
        name: expectedName,
        isLowConfidence: false,
      });
    });

    it.each([
      ['basil', 'Basil Pesto 190g'],
      ['quail eggs', 'Eggs 12 Pack'],
      ['penguin eggs', 'Eggs 12 Pack'],
      ['gluten free bread', 'White Bread 700g'],
      ['bread, sliced and gluten free', 'White Bread 700g'],
      ['gluten free oats', 'Wheat Free Oats 500g'],
      ['vegan pesto', { name: 'Pesto', labels: ['Not suitable for vegans'] }],
      ['printer', 'Printer Ink'],
      ['ladder', 'Milk 2L'],
      ['!!!', 'Milk 2L'],
      ['milk', { name: 'Milk 2L', available: false }],
    ])('finds nothing for %j in %j', (text, product) => {
      expect(createMatcher([product]).match(text)).toBeNull();
    });

    it.each([
      ['organic milk', 'Milk 2L'],
      ['tuna in springwater', 'Tuna Chunks 185g'],
      ['jasmine rice', 'Rice 1kg'],
      ['fruit', 'Limes 500g'],
      ['butter', 'Garlic Butter 100g'],
      ['raspberries', { name: 'Raspberries 500g', category: 'Frozen' }],
      ['salmon', 'Salmon With Garlic 200g'],
    ])('has low confidence when %j finds only %j', (text, product) => {
      expect(createMatcher([product]).match(text).isLowConfidence).toBe(true);
    });

    it('respells a brand as the catalogue writes it', () => {
      const matcher = createMatcher([{ name: 'Oats', brand: 'Larkspur' }, cheap('Rolled Oats')]);

      expect(matcher.match('larkspurr oats').brand).toBe('Larkspur');
    });
  });

  describe('choosing between equal products', () => {
    const MINCE = [
      { name: 'Beef Mince 400g', priceCents: 800 },
      { name: 'Beef Mince 1kg', priceCents: 1500 },
    ];

    it.each([
      [300, 'Beef Mince 400g'],
      [750, 'Beef Mince 1kg'],
    ])('takes the lowest cost that covers %i g', (quantity, expectedName) => {
      expect(createMatcher(MINCE).match('beef mince', { quantity, unit: 'g' }).name).toBe(expectedName);
    });

    it('takes a household size when no amount is stated', () => {
      const matcher = createMatcher([cheap('Milk 250ml'), 'Milk 2L', { name: 'Milk 3L', priceCents: 500 }]);

      expect(matcher.match('milk').name).toBe('Milk 2L');
    });

    it('counts a promotional price', () => {
      const matcher = createMatcher(['Oats 1kg', { name: 'Classic Oats 1kg', priceCents: 400, promoPriceCents: 250 }]);

      expect(matcher.match('oats').lineTotalCents).toBe(250);
    });

    it('takes the named brand over a cheaper one', () => {
      const matcher = createMatcher([{ name: 'Butter', brand: 'Dale' }, cheap('Salted Butter', { brand: 'Hob' })]);

      expect(matcher.match('Dale butter')).toMatchObject({ brand: 'Dale', isSubstituted: false });
    });

    it('substitutes for a brand that lacks the food', () => {
      const matcher = createMatcher([
        { name: 'Milk', brand: 'Dale' },
        { name: 'Butter', brand: 'Hob' },
      ]);

      expect(matcher.match('Dale butter')).toMatchObject({ brand: 'Hob', isSubstituted: true });
    });
  });

  describe('selected products', () => {
    const matcher = createMatcher([cheap('Milk 2L'), 'Oat Milk 1L', { name: 'Soy Milk 1L', available: false }]);

    it.each(['selectedProductId', 'rememberedProductId'])('uses the %s with full confidence', field => {
      expect(matcher.match('milk', { [field]: 'Oat Milk 1L' })).toMatchObject({
        name: 'Oat Milk 1L',
        confidence: 1,
        isSelected: true,
      });
    });

    it('prefers the selected product to the remembered one', () => {
      expect(matcher.match('milk', { selectedProductId: 'Milk 2L', rememberedProductId: 'Oat Milk 1L' }).name).toBe(
        'Milk 2L',
      );
    });

    it.each(['Soy Milk 1L', 'discontinued'])('rematches and marks the unavailable selection %j', selectedProductId => {
      expect(matcher.match('milk', { selectedProductId })).toMatchObject({
        name: 'Milk 2L',
        isSelected: false,
        isSubstituted: true,
      });
    });

    it("does not apply a missing product's purchase quantity to its substitute", () => {
      const match = matcher.match('milk', { selectedProductId: 'Milk 250ml', purchaseQuantity: 6 });

      expect(match).toMatchObject({ name: 'Milk 2L', purchaseQuantity: 1 });
    });
  });

  describe('conflicts', () => {
    const WITH_TRACES = cheap('Dark Chocolate 100g', { productId: 'traces', labels: ['May contain peanuts'] });
    const WITHOUT_TRACES = { name: 'Dark Chocolate 100g', productId: 'plain', labels: ['Contains soy'] };
    const matcher = createMatcher([WITH_TRACES, WITHOUT_TRACES], PEANUT_ALLERGY);

    it('skips a conflicting product', () => {
      expect(matcher.match('dark chocolate')).toMatchObject({ productId: 'plain', conflicts: [], allergens: ['soy'] });
    });

    it('allows a conflict that the item accepted', () => {
      expect(matcher.match('dark chocolate', { acceptedConflicts: ['peanuts'] })).toMatchObject({
        productId: 'traces',
        conflicts: [],
      });
    });

    it('skips a remembered product that conflicts', () => {
      expect(matcher.match('dark chocolate', { rememberedProductId: 'traces' }).productId).toBe('plain');
    });

    it('keeps a selected product that conflicts, and reports the conflict', () => {
      expect(matcher.match('dark chocolate', { selectedProductId: 'traces' }).conflicts).toMatchObject([
        { value: 'peanuts' },
      ]);
    });

    it('offers a conflicting product when no other exists', () => {
      expect(createMatcher([WITH_TRACES], PEANUT_ALLERGY).match('dark chocolate').conflicts).toEqual([
        { kind: 'allergy', value: 'peanuts', personLabels: ['Robin'] },
      ]);
    });

    it.each([
      [PEANUT_ALLERGY, true],
      [[], false],
    ])('marks an unlabelled product for the people %j: %s', (people, expectedValue) => {
      expect(createMatcher(['Oats'], people).match('oats').isAllergenInformationMissing).toBe(expectedValue);
    });

    it.each([
      ['Bin Bags', false],
      ['Batteries', false],
      ['Shampoo', false],
      ['Dog Food', false],
      ['Multivitamins', true],
      ['Zorblings', true],
    ])('marks the unlabelled %s only if it can be swallowed: %s', (name, expectedValue) => {
      expect(createMatcher([name], PEANUT_ALLERGY).match(name).isAllergenInformationMissing).toBe(expectedValue);
    });
  });

  describe('search', () => {
    const matcher = createMatcher([
      'Basil Pesto 190g',
      'Basil 30g',
      { name: 'Basil Oil', available: false },
      'Milk 2L',
    ]);

    it('lists the food, then other products with the word, then unavailable ones', () => {
      expect(matcher.search('basil').map(({ name }) => name)).toEqual(['Basil 30g', 'Basil Pesto 190g', 'Basil Oil']);
    });

    it('completes the last word', () => {
      expect(matcher.search('basil pes').map(({ name }) => name)).toEqual(['Basil Pesto 190g']);
    });

    it('covers the amount of the item that is being swapped', () => {
      expect(matcher.search('pesto', 'basil', { quantity: 300, unit: 'g' })[0].purchaseQuantity).toBe(2);
    });
  });
});
