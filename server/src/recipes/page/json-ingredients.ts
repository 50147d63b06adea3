import { hasLeadingAmount } from '../text/line-kinds';
import { listValues, MAX_VALUE_COUNT, readLines, readText } from './json-values';
import { isJsonObject } from './page-json';

/** In a list that is one string, a comma ends an ingredient when an amount or a capital follows it. */
const INLINE_SEPARATOR = /(?:[,;] |(?<!\d),)(?=[\d¼-¾\p{Lu}])/u;

const HEADING_MARKUP = /^\s*<(b|strong|h\d)>[^<\d¼-¾]*<\/\1>\s*$/i;

/** Replaces each group ("For the sauce") with its members. */
function expandGroups(value: unknown): unknown[] {
  return listValues(value)
    .flatMap(entry =>
      isJsonObject(entry) ? listValues(entry.itemListElement ?? entry.ingredients ?? entry.items ?? entry) : [entry],
    )
    .slice(0, MAX_VALUE_COUNT);
}

function readEntry(entry: unknown): string[] {
  if (isJsonObject(entry)) {
    const amount = entry.value ?? entry.amount ?? entry.quantity ?? entry.requiredQuantity;
    const name = entry.name ?? entry.text ?? entry.ingredient ?? entry.item ?? entry;
    return [[amount, entry.unitText ?? entry.unit, name].map(readText).filter(Boolean).join(' ')];
  }
  if (typeof entry === 'string' && HEADING_MARKUP.test(entry)) return [];
  // Line breaks separate several ingredients, or only the amount and the name of one.
  const lines = readLines(entry);
  return lines.slice(1).some(hasLeadingAmount) && lines.every(line => /\p{L}{3}/u.test(line))
    ? lines
    : [lines.join(' ')];
}

export function readIngredientLines(value: unknown): string[] {
  const entries = expandGroups(value);
  if (entries.length > 1 || isJsonObject(entries[0])) return entries.flatMap(readEntry).filter(Boolean);
  const lines = readLines(entries[0]);
  const isInlineList = lines.length === 1 && /[,;] ?[\d¼-¾]/.test(lines[0] ?? '');
  return isInlineList ? lines.flatMap(line => line.split(INLINE_SEPARATOR)) : lines;
}
