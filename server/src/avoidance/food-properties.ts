import type { Food, FoodMention } from '../foods/food.types';
import { isKindOf } from '../foods/lexicon';
import type { FoodProperty } from './avoidance.types';

/** A form such as flour or mince loses its default source when another source precedes it: "teff flour". */
interface SourceRule {
  formIds: string[];
  sourceIds: string[];
  replacedProperties: FoodProperty[];
}

const PLANT_SOURCE_IDS = ['nuts', 'tiger-nuts', 'seeds', 'grains', 'pulses', 'oats', 'rice', 'coconut', 'peas'];

const SOURCE_RULES: SourceRule[] = [
  {
    formIds: ['flour', 'bran', 'semolina'],
    sourceIds: [...PLANT_SOURCE_IDS, 'vegetables', 'fruit', 'carob'],
    replacedProperties: ['gluten', 'wheat'],
  },
  {
    formIds: ['milk', 'milk-powder', 'butter'],
    sourceIds: PLANT_SOURCE_IDS,
    replacedProperties: ['milk', 'dairy', 'lactose'],
  },
  {
    formIds: ['yoghurt', 'cream', 'cheese', 'ice-cream', 'coffee-creamer', 'coffee-sachets', 'kefir'],
    sourceIds: ['plant-milk', 'coconut-milk', 'soybeans'],
    replacedProperties: ['milk', 'dairy', 'lactose'],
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
    replacedProperties: ['meat', 'pork'],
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
  const rule = SOURCE_RULES.find(
    ({ formIds, sourceIds }) => formIds.includes(food.id) && sourceIds.some(id => isKindOf(previous.food.id, id)),
  );
  return properties.filter(property => !rule?.replacedProperties.includes(property));
}
