export const MAX_AMOUNT_PENCE = 10_000_000;

const formatters = new Map<string, Intl.NumberFormat>();

/** Constructing an Intl.NumberFormat is slow on Hermes, so each one is reused. */
function getFormatter(currency: string, fractionDigits: number): Intl.NumberFormat {
  const key = `${currency}/${fractionDigits}`;
  let formatter = formatters.get(key);
  if (!formatter) {
    formatter = new Intl.NumberFormat(undefined, {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
    formatters.set(key, formatter);
  }
  return formatter;
}

/** Formats in the phone's locale. A whole amount drops the minor units: £20, £12.50. */
export function formatMoney(amountPence: number, currency: string): string {
  return getFormatter(currency, amountPence % 100 === 0 ? 0 : 2).format(amountPence / 100);
}
