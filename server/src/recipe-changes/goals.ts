/** What a request such as "make it lighter" does. Food ids include their kinds. */
export interface Goal {
  /** Matches a whole lower-case clause, after "make it". */
  pattern: RegExp;
  /** Goes before the recipe's name. */
  label: string;
  /** The first matching entry applies. Each replacement is cooked like the food that it replaces. */
  replacementsByFoodId?: Record<string, string>;
  scaledFoodIds?: string[];
  factor?: number;
}

export const GOALS: readonly Goal[] = [
  {
    pattern:
      /^(?:(?:more )?healthy|healthier|light(?:er)?|leaner|less (?:rich|heavy|fatty|unhealthy)|(?:low(?:er)?(?: in)?|less|fewer|reduced?(?: the)?|cut the) (?:fat|cal|calories?))$/,
    label: 'lighter',
    replacementsByFoodId: {
      'beef-mince': 'lean beef mince',
      'chicken-thighs': 'chicken breast',
      'coconut-cream': 'light coconut milk',
      'coconut-milk': 'light coconut milk',
      'creme-fraiche': 'light sour cream',
      'sour-cream': 'light sour cream',
      'cream-cheese': 'light cream cheese',
      mayonnaise: 'light mayonnaise',
    },
    scaledFoodIds: ['butter', 'ghee', 'oil', 'cream', 'cheese', 'bacon', 'pancetta', 'chorizo', 'sugar', 'syrup'],
    factor: 0.75,
  },
  {
    pattern: /^(?:cheap(?:er)?|less expensive|(?:more )?affordable|(?:on a )?budget(?: friendly)?|cost less)$/,
    label: 'budget',
    replacementsByFoodId: {
      'chicken-breasts': 'chicken thighs',
      'lamb-mince': 'beef mince',
      'fillet-steak': 'rump steak',
      salmon: 'white fish',
      halibut: 'white fish',
      'sea-bass': 'white fish',
      pancetta: 'bacon',
      prosciutto: 'ham',
      gruyere: 'cheddar',
      parmesan: 'cheddar',
      pecorino: 'cheddar',
      'pine-nuts': 'sunflower seeds',
      saffron: 'turmeric',
      'maple-syrup': 'golden syrup',
      'olive-oil': 'vegetable oil',
    },
  },
  {
    pattern: /^(?:(?:add |with )?(?:more|extra)|high(?:er)?(?: in)?|increase the) protein$/,
    label: 'higher-protein',
    scaledFoodIds: ['meat', 'seafood', 'tuna', 'tofu', 'tempeh', 'paneer', 'pulses'],
    factor: 1.5,
  },
];
