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

/** "£" for GBP. Hermes on iOS has no formatToParts, so the symbol is cut from a formatted zero. */
export function getCurrencySymbol(currency: string): string {
  return formatMoney(0, currency).replace(/[\p{Nd}\p{Cf}\s]/gu, '');
}

/** The text that an amount field starts with: "38.00". */
export function formatAmountInput(amountPence: number): string {
  return (amountPence / 100).toFixed(2);
}

export type AmountErrorCode =
  | 'empty'
  | 'not_a_number'
  | 'negative'
  | 'zero'
  | 'too_many_decimals'
  | 'too_large'
  | 'wrong_currency'
  | 'ambiguous_separators'
  | 'ambiguous_unit';

export type ParsedAmount =
  { outcome: 'valid'; amountPence: number } | { outcome: 'invalid'; code: AmountErrorCode };

interface ParseAmountOptions {
  currency: string;
  /** A visit can be free, but a payment cannot be zero. */
  isZeroAllowed?: boolean;
}

/** Each captures the whole units and the decimals. The first match wins, so "1,200" is 1200. */
const NUMBER_PATTERNS = [
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/, // 1,200.50
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d*)$/, // 1.200,50
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d*))?$/, // 1 200,50
  /^(\d*)(?:[.,](\d*))?$/, // 12.50, 12,50, 12. and .5
];

function rejectAmount(code: AmountErrorCode): ParsedAmount {
  return { outcome: 'invalid', code };
}

/** Removes the symbol or code of `currency` from either end. "US$" may be typed as "$". */
function removeCurrency(text: string, currency: string): string {
  const symbol = getCurrencySymbol(currency).toLowerCase();
  const labels = [currency.toLowerCase(), symbol, ...(symbol.match(/\p{Sc}/u) ?? [])];
  const label = labels.find(candidate => text.startsWith(candidate) || text.endsWith(candidate));
  return label ? text.replace(label, '').trim() : text;
}

/** Converts digits and separators without a floating-point step, in which 19.99 is not exact. */
function parseMajorUnits(text: string): ParsedAmount {
  const match = NUMBER_PATTERNS.map(pattern => pattern.exec(text)).find(Boolean);
  if (!match) {
    return rejectAmount('ambiguous_separators');
  }
  const [, units = '', decimals = ''] = match;
  if (decimals.length > 2) {
    return rejectAmount('too_many_decimals');
  }
  const amountPence = Number(units.replace(/\D/g, '') + decimals.padEnd(2, '0'));
  return { outcome: 'valid', amountPence };
}

function parseUnboundedAmount(input: string, currency: string): ParsedAmount {
  // Pasted text can carry invisible direction marks.
  const fullText = input
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase();
  const text = removeCurrency(fullText, currency);
  if (text === '') {
    return rejectAmount('empty');
  }
  if (/^[-−–]/.test(text)) {
    return rejectAmount('negative');
  }
  if (text === fullText && /^\p{Sc}|\p{Sc}$/u.test(text)) {
    return rejectAmount('wrong_currency');
  }
  if (!/^[\d.,\s]+p?$/.test(text) || !/\d/.test(text)) {
    return rejectAmount('not_a_number');
  }
  if (/^\d+\s?p$/.test(fullText)) {
    return { outcome: 'valid', amountPence: parseInt(fullText, 10) };
  }
  // "£12.50p" is a common way to write £12.50, but "£12p" and "12.5p" could be in either unit.
  if (text.endsWith('p') && !/[.,]\d\d\s?p$/.test(text)) {
    return rejectAmount('ambiguous_unit');
  }
  return parseMajorUnits(text.replace(/\s?p$/, ''));
}

/** Reads an amount as people type or paste it. */
export function parseAmount(
  input: string,
  { currency, isZeroAllowed = false }: ParseAmountOptions,
): ParsedAmount {
  const amount = parseUnboundedAmount(input, currency);
  if (amount.outcome === 'invalid') {
    return amount;
  }
  if (amount.amountPence === 0 && !isZeroAllowed) {
    return rejectAmount('zero');
  }
  return amount.amountPence > MAX_AMOUNT_PENCE ? rejectAmount('too_large') : amount;
}
