/** A recipe ingredient or a list item. `unit` is canonical and singular, or null for a count. */
export interface Ingredient {
  name: string;
  /** Null when the text states no amount. */
  quantity: number | null;
  unit: string | null;
  note: string | null;
}
