import { readFileSync } from 'node:fs';
import path from 'node:path';
import { AISLES } from './food.types';
import { FOODS, findFoodByName, getFood, isKindOf } from './lexicon';
import { AISLE_ILLUSTRATIONS } from './load-foods';
import { tokenizeWords } from './text';

const ILLUSTRATIONS_FILE = path.join(__dirname, '../../../src/components/illustrations/illustrations.generated.json');

const listNames = food => [food.name, ...food.synonyms, ...food.brands];
const listFoodNames = predicate => FOODS.filter(predicate).map(food => food.name);
const listDuplicates = values => values.toSorted().filter((value, index, sorted) => value === sorted[index - 1]);
const isOutside = (value, min, max) => value !== null && !(value >= min && value <= max);

describe('the lexicon data', () => {
  it('holds at least 1,500 foods', () => {
    expect(FOODS.length).toBeGreaterThanOrEqual(1500);
  });

  it('fills every aisle', () => {
    expect(new Set(FOODS.map(food => food.aisle))).toEqual(new Set(AISLES));
  });

  it('has unique ids', () => {
    expect(listDuplicates(FOODS.map(food => food.id))).toEqual([]);
  });

  it('has unique names, synonyms and brands', () => {
    expect(listDuplicates(FOODS.flatMap(listNames).map(name => tokenizeWords(name).join(' ')))).toEqual([]);
  });

  it('finds each food by each of its names', () => {
    expect(FOODS.flatMap(food => listNames(food).filter(name => findFoodByName(name) !== food))).toEqual([]);
  });

  it('writes names in lower case without surrounding space', () => {
    expect(FOODS.flatMap(listNames).filter(name => !name || name !== name.trim().toLowerCase())).toEqual([]);
  });

  it('uses only illustrations that the app has', () => {
    const illustrations = JSON.parse(readFileSync(ILLUSTRATIONS_FILE, 'utf8'));
    const usedNames = [...FOODS.map(food => food.illustration), ...Object.values(AISLE_ILLUSTRATIONS)];

    expect(usedNames.filter(name => !(name in illustrations))).toEqual([]);
  });

  it('has plausible piece weights', () => {
    expect(listFoodNames(food => isOutside(food.pieceWeightGrams, 1, 6000))).toEqual([]);
  });

  it('has plausible densities', () => {
    expect(listFoodNames(food => isOutside(food.densityGramsPerMl, 0.05, 1.5))).toEqual([]);
  });

  it.each([
    ['cheese', 'milk'],
    ['fish', 'fish'],
    ['tree-nuts', 'tree-nuts'],
    ['peanuts', 'peanuts'],
    ['eggs', 'eggs'],
    ['wheat', 'gluten'],
  ])('gives every kind of %s the allergen %s', (ancestorId, allergen) => {
    expect(listFoodNames(food => isKindOf(food.id, ancestorId) && !food.allergens.includes(allergen))).toEqual([]);
  });

  it('gives every food that is named after a nut a nut allergen', () => {
    const nutName = /\b(peanut|almond|hazelnut|walnut|cashew|pistachio|pecan|macadamia)/;
    const hasNutAllergen = food => food.allergens.includes('peanuts') || food.allergens.includes('tree-nuts');

    expect(listFoodNames(food => nutName.test(listNames(food).join()) && !hasNutAllergen(food))).toEqual([]);
  });
});

describe('inheritance', () => {
  it("takes a parent's illustration, measures and staple flag", () => {
    expect(getFood('extra-virgin-olive-oil')).toMatchObject({
      illustration: 'oil-bottle',
      densityGramsPerMl: 0.92,
      isStaple: true,
    });
  });

  it("adds a row's allergens to its parent's", () => {
    expect(getFood('egg-noodles').allergens).toEqual(['gluten', 'eggs']);
  });

  it('removes an allergen that is marked with a minus sign', () => {
    expect(getFood('rice-noodles').allergens).toEqual([]);
  });

  it("takes an ingredient's allergens", () => {
    expect(getFood('hummus')).toMatchObject({ allergens: ['sesame'], ingredientIds: ['chickpeas', 'tahini'] });
  });

  it('derives animal origins from allergens', () => {
    expect(getFood('custard').animalOrigins).toEqual(['dairy', 'egg']);
  });
});
