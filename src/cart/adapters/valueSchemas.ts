import { z } from 'zod/v3';

export const idSchema = z.union([z.string(), z.number()]).transform(String);

export const quantitySchema = z.number().nonnegative();

export const centsSchema = z.number().int().nonnegative();

/** Reads "$1,204.50" or "12,00 €" as cents. Two decimals are required, since "1.204" is ambiguous without them. */
export const priceTextSchema = z
  .string()
  .regex(/^[^\d-]*\d[\d,.'\s]*[.,]\d\d[^\d-]*$/)
  .transform(text => Number(text.replace(/\D/g, '')));
