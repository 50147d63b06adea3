import pluralize from 'pluralize';

export interface Amount {
  quantity: number;
  unit: string | null;
}

const DECIMAL_UNITS = ['g', 'mg', 'kg', 'ml', 'cl', 'dl', 'l'];
const UNIT_SYMBOLS = [...DECIMAL_UNITS, 'oz', 'fl oz', 'lb', 'tsp', 'tbsp', 'dozen'];
const MIN_ROUNDED_QUANTITY = 10;
const THOUSANDTH_UNITS: Partial<Record<string, string>> = { kg: 'g', l: 'ml' };
const FRACTION_TOLERANCE = 0.011;
const FRACTIONS: [value: number, glyph: string][] = [
  [1 / 8, '⅛'],
  [1 / 4, '¼'],
  [1 / 3, '⅓'],
  [3 / 8, '⅜'],
  [1 / 2, '½'],
  [5 / 8, '⅝'],
  [2 / 3, '⅔'],
  [3 / 4, '¾'],
  [7 / 8, '⅞'],
];

/** Metric amounts are decimal. Cups, spoons and counts use kitchen fractions where one fits. */
export function formatQuantity({ quantity, unit }: Amount): string {
  const whole = Math.floor(quantity);
  const fraction = FRACTIONS.find(([value]) => Math.abs(quantity - whole - value) < FRACTION_TOLERANCE);
  if (fraction && !DECIMAL_UNITS.includes(unit ?? '')) return `${whole || ''}${fraction[1]}`;
  return String(Number(quantity.toFixed(2)) || Number(quantity.toPrecision(1)));
}

export function formatUnit({ quantity, unit }: Amount): string {
  if (unit === null) return '';
  if (unit === 'l') return 'L';
  return quantity > 1 && !UNIT_SYMBOLS.includes(unit) ? pluralize(unit) : unit;
}

/** Returns "6", "750 g" or "1½ cups". */
export function formatAmount(amount: Amount): string {
  return `${formatQuantity(amount)} ${formatUnit(amount)}`.trim();
}

/** An amount to buy: a scaled recipe's 166.67 g is "167 g", and its 0.28 kg is "280 g". */
export function formatListAmount({ quantity, unit }: Amount): string {
  const thousandthUnit = THOUSANDTH_UNITS[unit ?? ''];
  if (thousandthUnit && quantity < 1) return formatListAmount({ quantity: quantity * 1000, unit: thousandthUnit });
  const isRounded = (unit === 'g' || unit === 'ml') && quantity >= MIN_ROUNDED_QUANTITY;
  return formatAmount({ quantity: isRounded ? Math.round(quantity) : quantity, unit });
}

export function formatAmounts(amounts: Amount[]): string {
  return amounts.map(formatListAmount).join(' + ');
}

/** Returns "750 g beef mince", as a person would write it on a list. */
export function formatItemLabel(name: string, amounts: Amount[]): string {
  return `${formatAmounts(amounts)} ${name}`.trim();
}
