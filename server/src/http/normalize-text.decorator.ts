import { Transform } from 'class-transformer';

function normalizeText(value: unknown): unknown {
  if (typeof value !== 'string') {
    return value;
  }
  return value
    .normalize('NFC')
    .replace(/[\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069]/g, '')
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
}

/** Reduces a string, or each string of an array, to one trimmed line without control or invisible characters. */
export const NormalizeText = () =>
  Transform(({ value }: { value: unknown }) =>
    Array.isArray(value) ? value.map(normalizeText) : normalizeText(value),
  );
