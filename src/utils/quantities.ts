const FRACTION_BY_GLYPH: Record<string, string> = {
  '⅛': '1/8',
  '¼': '1/4',
  '⅓': '1/3',
  '⅜': '3/8',
  '½': '1/2',
  '⅝': '5/8',
  '⅔': '2/3',
  '¾': '3/4',
  '⅞': '7/8',
};
const THOUSANDS_PATTERN = /^[1-9]\d{0,2}(,\d{3})+$/;
const DECIMAL_PATTERN = /^\d*[.,]?\d+$/;
const FRACTION_PATTERN = /^(?:(\d+) +)?(\d+)\/(\d+)$/;

/** Returns `quantity` × `newServings` / `oldServings`, rounded to 2 decimals. Null is unchanged. Never zero. */
export function scaleQuantity(quantity: number | null, oldServings: number, newServings: number): number | null {
  if (quantity === null || oldServings === newServings) return quantity;
  return Math.max(0.01, Math.round((100 * quantity * newServings) / oldServings) / 100);
}

function readNumber(text: string): number {
  if (THOUSANDS_PATTERN.test(text)) return Number(text.replace(/,/g, ''));
  if (DECIMAL_PATTERN.test(text)) return Number(text.replace(',', '.'));
  const [, whole = 0, numerator, denominator] = FRACTION_PATTERN.exec(text) ?? [];
  return Number(whole) + Number(numerator) / Number(denominator);
}

/** Reads a quantity field: "2", "1,5", "1 1/2" or "½". Returns null when it is empty and undefined when it is invalid. */
export function parseQuantityField(text: string): number | null | undefined {
  const plainText = text.replace(/[¼-¾⅓-⅞]/g, glyph => ` ${FRACTION_BY_GLYPH[glyph]}`).trim();
  if (plainText === '') return null;
  const quantity = readNumber(plainText);
  return quantity > 0 && Number.isFinite(quantity) ? quantity : undefined;
}
