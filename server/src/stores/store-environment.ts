import { z } from 'zod';

const chainName = z.string().trim().min(1).max(40);
const siteUrl = z.url({ protocol: /^https?$/ }).optional();

function isSupportedLocale(locale: string): boolean {
  return (
    /^[a-z]{2,3}(-[A-Z][a-z]{3})?(-[A-Z]{2})?$/.test(locale) && Intl.NumberFormat.supportedLocalesOf(locale).length > 0
  );
}

/** The variables that describe the country and its three chains. */
export const storeEnvironmentShape = {
  CURRENCY: z
    .string()
    .refine(code => Intl.supportedValuesOf('currency').includes(code), 'Expected an ISO 4217 code, such as NZD')
    .default('NZD'),
  LOCALE: z.string().refine(isSupportedLocale, 'Expected a language tag, such as en-NZ').default('en-NZ'),
  CHAIN_A_NAME: chainName.default('Supermarket A'),
  CHAIN_B_NAME: chainName.default('Supermarket B'),
  CHAIN_C_NAME: chainName.default('Supermarket C'),
  CHAIN_A_SITE_URL: siteUrl,
  CHAIN_B_SITE_URL: siteUrl,
  CHAIN_C_SITE_URL: siteUrl,
};
