import countryToCurrency from 'country-to-currency';
import { getCalendars, getLocales } from 'expo-localization';

/** Browsers tell only the region, so its currency stands in. */
export function deviceCurrency(): string | null {
  const [{ currencyCode, regionCode }] = getLocales();
  return currencyCode ?? (countryToCurrency as Record<string, string>)[regionCode ?? ''] ?? null;
}

export const deviceTimeZone = (): string => getCalendars()[0].timeZone ?? 'UTC';
