// ISO 4217 minor units. Intl's digits differ for some currencies, such as IDR and HUF.
const ZERO_DIGIT_CURRENCIES =
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DIGIT_CURRENCIES = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

function getMinorDigitCount(currency) {
  if (ZERO_DIGIT_CURRENCIES.includes(currency)) return 0;
  return THREE_DIGIT_CURRENCIES.includes(currency) ? 3 : 2;
}

/**
 * @param {number} amountMinor In the ISO 4217 minor unit of `currency`.
 * @param {string} currency
 * @param {string} locale
 */
export function formatPrice(amountMinor, currency, locale) {
  const digitCount = getMinorDigitCount(currency);
  const amount = amountMinor / 10 ** digitCount;
  // Intl would round a fraction away in a currency that is usually written without one.
  const digitOptions = Number.isInteger(amount)
    ? {}
    : { minimumFractionDigits: digitCount, maximumFractionDigits: digitCount };
  return new Intl.NumberFormat(locale, { style: 'currency', currency, ...digitOptions }).format(
    amount,
  );
}
