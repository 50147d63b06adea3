export interface RecipeIngredient {
  quantity: number | null;
  unit: string | null;
  name: string;
  note: string | null;
}

export interface RecipeContent {
  name: string;
  servings: number;
  ingredients: RecipeIngredient[];
  steps: string[];
}
