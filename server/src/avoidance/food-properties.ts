import type { Food, FoodMention } from '../foods/food.types';
import { FOODS, isKindOf } from '../foods/lexicon';
import type { FoodProperty } from './avoidance.types';
import { DAIRY, GLUTEN, MEAT } from './property-terms';

/** A form such as flour or mince loses its default source when another source precedes it: "teff flour". */
interface SourceRule {
  formIds: string[];
  sourceIds: string[];
  replacedProperties: FoodProperty[];
}

const PLANT_SOURCE_IDS = ['nuts', 'tiger-nuts', 'seeds', 'grains', 'pulses', 'oats', 'rice', 'coconut', 'peas'];

const PLANT_MILK_IDS = ['plant-milk', 'coconut-milk', 'soybeans'];

function listKindIds(...ancestorIds: string[]): string[] {
  return FOODS.map(({ id }) => id).filter(id => ancestorIds.some(ancestorId => isKindOf(id, ancestorId)));
}

const SOURCE_RULES: SourceRule[] = [
  {
    formIds: ['flour', 'bran', 'semolina'],
    sourceIds: [...PLANT_SOURCE_IDS, 'vegetables', 'fruit', 'carob'],
    replacedProperties: GLUTEN,
  },
  {
    formIds: listKindIds('pasta'),
    sourceIds: ['lentils', 'chickpeas', 'edamame', 'mung-beans', 'rice', 'quinoa', 'buckwheat', 'maize'],
    replacedProperties: GLUTEN,
  },
  {
    formIds: ['milk', 'milk-powder', 'butter'],
    sourceIds: PLANT_SOURCE_IDS,
    replacedProperties: DAIRY,
  },
  {
    formIds: [
      ...listKindIds('yoghurt', 'cream'),
      'sour-cream',
      'cheese',
      'ice-cream',
      'coffee-creamer',
      'coffee-sachets',
      'kefir',
      'cream-cheese',
    ],
    sourceIds: PLANT_MILK_IDS,
    replacedProperties: DAIRY,
  },
  {
    formIds: ['whipping-cream', 'creme-fraiche', 'custard', 'condensed-milk', 'latte', 'cappuccino'],
    sourceIds: [...PLANT_MILK_IDS, 'oats'],
    replacedProperties: DAIRY,
  },
  {
    formIds: [
      'meat',
      'mince',
      'steak',
      'chops',
      'burgers',
      'sausages',
      'meatballs',
      'schnitzel',
      'kebabs',
      'liver',
      'jerky',
      'hot-dogs',
      'luncheon-meat',
      'tongue',
      'chicken-nuggets',
    ],
    sourceIds: [
      'meat',
      'seafood',
      'tofu',
      'tempeh',
      'seitan',
      'mycoprotein',
      'pulses',
      'coconut',
      'jackfruit',
      'cauliflower',
      'halloumi',
      'falafel',
    ],
    replacedProperties: MEAT,
  },
  {
    formIds: ['burgers', 'pate', 'jerky'],
    sourceIds: ['seafood', 'pulses', 'nuts', 'quinoa', 'mushrooms', 'beetroot', 'sweet-potatoes', 'aubergines'],
    replacedProperties: MEAT,
  },
];

export function getFoodProperties(food: Food): FoodProperty[] {
  const properties: FoodProperty[] = [...food.allergens, ...food.animalOrigins];
  if (properties.includes('milk')) properties.push('lactose');
  if (properties.includes('gluten')) properties.push('wheat');
  return properties;
}

/** Returns the properties of the mentioned food, without those that a directly preceding source replaces. */
export function getMentionProperties({ food, start }: FoodMention, previous: FoodMention | undefined): FoodProperty[] {
  const properties = getFoodProperties(food);
  if (previous?.end !== start) return properties;
  const rules = SOURCE_RULES.filter(
    ({ formIds, sourceIds }) => formIds.includes(food.id) && sourceIds.some(id => isKindOf(previous.food.id, id)),
  );
  return properties.filter(property => !rules.some(rule => rule.replacedProperties.includes(property)));
}
