import type { SourceType } from '../../src/recipes/recipe.types';

export interface SampleRecipe {
  name: string;
  servings: number;
  sourceType: SourceType;
  ingredientLines: string[];
  steps: string[];
}

export const WEEKNIGHT_CURRY: SampleRecipe = {
  name: 'Weeknight chicken curry',
  servings: 2,
  sourceType: 'photo',
  ingredientLines: [
    '200 g basmati rice',
    '300 g chicken thighs, diced',
    '1 onion, sliced',
    '2 cloves garlic',
    '1 tbsp curry paste',
    '200 ml coconut milk',
    'salt, to taste',
  ],
  steps: [
    'Rinse the rice and cook it in plenty of boiling water for 11 minutes.',
    'Meanwhile, brown the chicken in a wide pan, then add the onion and soften it for 5 minutes.',
    'Stir in the garlic and curry paste and fry for a minute, until fragrant.',
    'Pour in the coconut milk and simmer for 12 minutes. Season, and serve over the rice.',
  ],
};

export const SAMPLE_RECIPES: SampleRecipe[] = [
  {
    name: 'Nana’s apple crumble',
    servings: 6,
    sourceType: 'photo',
    ingredientLines: [
      '6 apples, peeled and sliced',
      '1 tsp cinnamon',
      '1¼ cups plain flour',
      '½ cup rolled oats',
      '⅔ cup brown sugar',
      '125 g butter, cold',
    ],
    steps: [
      'Heat the oven to 180°C. Toss the apples with the cinnamon in a baking dish.',
      'Rub the butter into the flour, oats and sugar until it clumps.',
      'Scatter over the apples and bake for 40 minutes.',
    ],
  },
  {
    name: 'Satay noodles',
    servings: 4,
    sourceType: 'share',
    ingredientLines: [
      '300 g egg noodles',
      '4 tbsp peanut butter',
      '2 tbsp soy sauce',
      '1 lime, juiced',
      '1 head broccoli, in florets',
      '2 carrots, grated',
    ],
    steps: [
      'Boil the noodles and broccoli together for 4 minutes, and keep a cup of the water.',
      'Whisk the peanut butter, soy sauce and lime juice with enough of that water to pour.',
      'Toss everything with the carrots.',
    ],
  },
  {
    name: 'Sunday pancakes',
    servings: 4,
    sourceType: 'text',
    ingredientLines: [
      '1½ cups plain flour',
      '2 tsp baking powder',
      '2 eggs',
      '1¼ cups milk',
      '30 g butter, melted',
      '125 g blueberries',
    ],
    steps: [
      'Whisk the flour, baking powder, eggs, milk and butter until just smooth.',
      'Cook ladlefuls in a hot pan, dotted with blueberries, for 2 minutes a side.',
    ],
  },
  {
    name: 'Roast pumpkin soup',
    servings: 4,
    sourceType: 'text',
    ingredientLines: [
      '1 kg pumpkin, in wedges',
      '1 onion, quartered',
      '2 tbsp olive oil',
      '1 l vegetable stock',
      '100 ml cream',
    ],
    steps: [
      'Roast the pumpkin and onion in the oil at 200°C for 35 minutes.',
      'Scoop into a pot, add the stock and simmer for 5 minutes.',
      'Blend, then stir in the cream.',
    ],
  },
];
