const DOLLARS =
  'USD CAD AUD NZD SGD HKD TWD MXN ARS CLP COP UYU DOP CUP BRL NIO JMD TTD BBD BSD BZD BMD KYD XCD GYD SRD FJD SBD BND NAD LRD MOP CVE TOP WST ZWG';
const CROWNS = 'SEK NOK DKK ISK';
const FRANCS = 'CHF XOF XAF XPF RWF BIF DJF GNF KMF CDF';

/** The currencies that each sign can stand for. A sign is in lower case, without dots. */
const currenciesOfSign = new Map(
  Object.entries({
    '€': 'EUR',
    euro: 'EUR',
    euros: 'EUR',
    $: DOLLARS,
    us$: 'USD',
    c$: 'CAD NIO',
    ca$: 'CAD',
    a$: 'AUD',
    au$: 'AUD',
    nz$: 'NZD',
    s$: 'SGD',
    hk$: 'HKD',
    nt$: 'TWD',
    mx$: 'MXN',
    r$: 'BRL',
    '£': 'GBP EGP GIP FKP SHP LBP SYP SDG SSP',
    '¥': 'JPY CNY',
    円: 'JPY',
    元: 'CNY TWD',
    '₹': 'INR',
    rs: 'INR PKR LKR NPR MUR SCR',
    '৳': 'BDT',
    '₩': 'KRW KPW',
    원: 'KRW',
    '₽': 'RUB',
    руб: 'RUB BYN',
    '₴': 'UAH',
    грн: 'UAH',
    '₺': 'TRY',
    tl: 'TRY',
    '₪': 'ILS',
    '₫': 'VND',
    '฿': 'THB',
    '₱': 'PHP',
    '₦': 'NGN',
    '₵': 'GHS',
    '₸': 'KZT',
    '₾': 'GEL',
    '₼': 'AZN',
    '֏': 'AMD',
    '₮': 'MNT',
    '₭': 'LAK',
    '៛': 'KHR',
    '₡': 'CRC',
    '₲': 'PYG',
    '؋': 'AFN',
    kr: CROWNS,
    fr: FRANCS,
    zł: 'PLN',
    kč: 'CZK',
    ft: 'HUF',
    lei: 'RON MDL',
    dt: 'TND',
    r: 'ZAR',
    rp: 'IDR',
    rm: 'MYR',
    ksh: 'KES',
  }),
);

/** Whether `sign` stands for `currency`; null if it is not written like any currency. */
export function isSignOf(sign: string, currency: string): boolean | null {
  if (sign.toUpperCase() === currency) return true;
  const currencies = currenciesOfSign.get(sign.toLowerCase().replace(/\./g, ''));
  if (currencies) return currencies.split(' ').includes(currency);
  return /^([A-Z]{3}|[A-Z]*\p{Sc})$/u.test(sign) ? false : null;
}
