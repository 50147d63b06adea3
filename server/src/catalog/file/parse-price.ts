export type DecimalSeparator = '.' | ',';

export type PriceResult = { cents: number; isRounded: boolean } | { problem: string };

const MAX_PRICE_CENTS = 100_000_000;
const CURRENCY = String.raw`(?:[A-Z]{0,3}\p{Sc}|[A-Z]{3}|kr\.?|zł|R)`;
const PRICE_PATTERN = new RegExp(String.raw`^'?${CURRENCY}? ?([\d.,][\d.,'’ ]*?) ?${CURRENCY}?$`, 'u');
const MINOR_UNIT_PATTERN = /^(\d{1,2}) ?[cp¢]$/;
const AMBIGUOUS_NUMBER_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const NUMBER_PATTERNS = {
  '.': /^(\d*|\d{1,3}(?:,\d{3})+)(?:\.(\d*))?$/,
  ',': /^(\d*|\d{1,3}(?:\.\d{3})+)(?:,(\d*))?$/,
};

function extractNumberText(cell: string): string {
  return PRICE_PATTERN.exec(cell)?.[1]?.replace(/['’ ](?=\d{3})/g, '') ?? '';
}

function findOwnSeparator(numberText: string): DecimalSeparator | null {
  if (AMBIGUOUS_NUMBER_PATTERN.test(numberText) || !/[.,]/.test(numberText)) return null;
  return numberText.lastIndexOf(',') > numberText.lastIndexOf('.') ? ',' : '.';
}

/** Returns the separator on which all unambiguous `cells` agree. It decides whether "1.234" is a sub-cent price. */
export function detectDecimalSeparator(cells: readonly string[]): DecimalSeparator | null {
  const separators = new Set(cells.map(cell => findOwnSeparator(extractNumberText(cell))));
  if (separators.has('.') === separators.has(',')) return null;
  return separators.has('.') ? '.' : ',';
}

/** Rounds half up on the decimal digits, because 1.005 × 100 is below 100.5 in floating point. */
export function parsePrice(cell: string, fileSeparator: DecimalSeparator | null): PriceResult {
  const minorUnits = MINOR_UNIT_PATTERN.exec(cell)?.[1];
  if (minorUnits) return { cents: Number(minorUnits), isRounded: false };

  const numberText = extractNumberText(cell);
  const separator = findOwnSeparator(numberText) ?? fileSeparator;
  if (!separator && AMBIGUOUS_NUMBER_PATTERN.test(numberText)) {
    return { problem: 'could have a decimal or a thousands separator; write it with two decimals' };
  }
  const numberMatch = NUMBER_PATTERNS[separator ?? '.'].exec(numberText);
  if (!numberMatch || !/\d/.test(numberText)) return { problem: 'is not an amount such as 3.50' };

  const [, wholeDigits = '', fractionDigits = ''] = numberMatch;
  const truncatedCents = Number(wholeDigits.replace(/\D/g, '') + fractionDigits.padEnd(2, '0').slice(0, 2));
  const cents = truncatedCents + (Number(fractionDigits[2] ?? 0) >= 5 ? 1 : 0);
  if (cents > MAX_PRICE_CENTS) return { problem: `is above the limit of ${MAX_PRICE_CENTS / 100}` };
  return { cents, isRounded: /[1-9]/.test(fractionDigits.slice(2)) };
}
