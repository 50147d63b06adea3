import { queryOptions, useQuery } from '@tanstack/react-query';
import { getConfig } from '../../services/generated';
import { PERSISTED_QUERY } from '../../services/queryClient';
import { queryKeys } from '../../services/queryKeys';

const CONFIG_STALE_TIME_MS = 60 * 60 * 1000;

export const storeConfigQuery = queryOptions({
  ...PERSISTED_QUERY,
  queryKey: queryKeys.storeConfig,
  queryFn: async () => (await getConfig()).data,
  staleTime: CONFIG_STALE_TIME_MS,
});

export type FormatPrice = (cents: number) => string;

const formattersByKey = new Map<string, FormatPrice>();

/** Every row shares one formatter, because constructing `Intl.NumberFormat` is slow. */
function getPriceFormatter(locale: string | undefined, currency: string | undefined): FormatPrice {
  const key = `${locale} ${currency}`;
  const cachedFormatter = formattersByKey.get(key);
  if (cachedFormatter) return cachedFormatter;
  const format = new Intl.NumberFormat(
    locale,
    currency ? { style: 'currency', currency } : { minimumFractionDigits: 2 },
  );
  const formatPrice: FormatPrice = cents => format.format(cents / 100);
  formattersByKey.set(key, formatPrice);
  return formatPrice;
}

/** Returns a formatter for the server's currency and locale. Until they are known, prices have no symbol. */
export function useFormatPrice(): FormatPrice {
  const { locale, currency } = useQuery(storeConfigQuery).data ?? {};
  return getPriceFormatter(locale, currency);
}
