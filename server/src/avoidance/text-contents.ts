import type { Food } from '../foods/food.types';
import { findFoodMentions } from '../foods/lexicon';
import { tokenizeWords } from '../foods/text';
import type { Contents, FoodProperty } from './avoidance.types';
import { findClaims } from './claims';

export function getFoodProperties(food: Food): FoodProperty[] {
  return [...food.allergens, ...food.animalOrigins];
}

export function getTextContents(text: string, classifiedFood: Food | null = null): Contents {
  const { absentProperties, remainingWords } = findClaims(tokenizeWords(text));
  const foods = [
    ...findFoodMentions(remainingWords).map(({ food }) => food),
    ...(classifiedFood ? [classifiedFood] : []),
  ];
  return {
    properties: new Set(foods.flatMap(getFoodProperties).filter(property => !absentProperties.includes(property))),
    foodIds: new Set(foods.flatMap(food => [food.id, ...food.ingredientIds])),
    words: remainingWords,
    isEdible: true,
  };
}
