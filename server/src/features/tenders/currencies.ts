import { NO_CURRENCY, type Currency } from '@tender/models';

import { invalid } from '../../platform/refusal';

let known: Currency[] | undefined;

/** The currencies that Node's own locale data knows. Phones lack that list, so the app asks for it. */
export function currencies(): Currency[] {
  if (!known) {
    const names = new Intl.DisplayNames('en', { type: 'currency' });
    known = Intl.supportedValuesOf('currency').map((code) => ({ code, name: names.of(code) ?? code }));
  }
  return known;
}

export function requireKnownCurrency(code: string | null | undefined): void {
  if (code && !currencies().some((currency) => currency.code === code)) throw invalid({ currency: NO_CURRENCY });
}
