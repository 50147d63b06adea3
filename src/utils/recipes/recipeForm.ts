import { v4 as createUuid } from 'uuid';
import type { ConflictDto, IngredientDto, RecipeContentDto, RecipeDraftDto } from '../../services/generated';
import { formatQuantity } from '../amounts';
import { parseQuantityField, scaleQuantity } from '../quantities';

export interface IngredientField {
  key: string;
  /** The quantity as it was stored or typed. Scaling starts from it. Null when `quantityText` is blank or invalid. */
  quantity: number | null;
  quantityText: string;
  /** The servings that `quantity` is for. Null while the recipe's yield is unknown. */
  baseServings: number | null;
  unit: string;
  name: string;
  note: string;
  conflicts: ConflictDto[];
}

export interface StepField {
  key: string;
  text: string;
}

export interface RecipeForm {
  name: string;
  servings: number | null;
  ingredients: IngredientField[];
  steps: StepField[];
}

export type RecipeFormSource = Omit<RecipeDraftDto, 'illustration'>;

export function createIngredientField(
  baseServings: number | null,
  { quantity, unit, name, note, conflicts }: RecipeFormSource['ingredients'][number] = {
    quantity: null,
    unit: null,
    name: '',
    note: null,
    conflicts: [],
  },
): IngredientField {
  const quantityText = quantity === null ? '' : formatQuantity({ quantity, unit });
  return {
    key: createUuid(),
    quantity,
    quantityText,
    baseServings,
    unit: unit ?? '',
    name,
    note: note ?? '',
    conflicts,
  };
}

export function createStepField(text = ''): StepField {
  return { key: createUuid(), text };
}

export function createRecipeForm({ name, servings, ingredients, steps }: RecipeFormSource): RecipeForm {
  return {
    name,
    servings,
    ingredients: ingredients.map(ingredient => createIngredientField(servings, ingredient)),
    steps: steps.map(text => createStepField(text)),
  };
}

export function toIngredient(field: IngredientField, servings: number | null): IngredientDto {
  const { quantity, baseServings } = field;
  return {
    quantity: baseServings && servings ? scaleQuantity(quantity, baseServings, servings) : quantity,
    unit: field.unit.trim() || null,
    name: field.name.trim(),
    note: field.note.trim() || null,
  };
}

export function getQuantityText(field: IngredientField, servings: number | null): string {
  const { quantity, unit } = toIngredient(field, servings);
  return !quantity || quantity === field.quantity ? field.quantityText : formatQuantity({ quantity, unit });
}

export function setQuantityText(
  field: IngredientField,
  quantityText: string,
  servings: number | null,
): IngredientField {
  return { ...field, quantity: parseQuantityField(quantityText) ?? null, quantityText, baseServings: servings };
}

/** Changes the yield and keeps the amounts as they are shown, for a yield that was missing or wrong. */
export function correctServings(form: RecipeForm, servings: number | null): RecipeForm {
  const ingredients = form.ingredients.map(field => ({
    ...field,
    quantity: toIngredient(field, form.servings).quantity,
    quantityText: getQuantityText(field, form.servings),
    baseServings: servings,
  }));
  return { ...form, servings, ingredients };
}

export function isBlankIngredient({ quantityText, unit, name, note }: IngredientField): boolean {
  return (quantityText + unit + name + note).trim() === '';
}

/** Omits blank rows. Missing servings become 0, which validation refuses. */
export function toRecipeContent(form: RecipeForm): RecipeContentDto {
  return {
    name: form.name.trim(),
    servings: form.servings ?? 0,
    ingredients: form.ingredients
      .filter(field => !isBlankIngredient(field))
      .map(field => toIngredient(field, form.servings)),
    steps: form.steps.map(step => step.text.trim()).filter(Boolean),
  };
}

export function moveElement<Element>(elements: Element[], index: number, newIndex: number): Element[] {
  const result = [...elements];
  result.splice(newIndex, 0, ...result.splice(index, 1));
  return result;
}
