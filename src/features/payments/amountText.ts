import {
  formatMoney,
  getCurrencySymbol,
  MAX_AMOUNT_PENCE,
  type AmountErrorCode,
} from '../../domain/money';

export function getAmountErrorMessage(code: AmountErrorCode, currency: string): string {
  switch (code) {
    case 'empty':
      return 'Enter an amount.';
    case 'not_a_number':
      return 'Use numbers only, like 12.50.';
    case 'negative':
      return 'The amount can’t be negative.';
    case 'zero':
      return 'The amount must be more than zero.';
    case 'too_many_decimals':
      return 'Use two decimal places at most, like 12.50.';
    case 'too_large':
      return `The most you can enter is ${formatMoney(MAX_AMOUNT_PENCE, currency)}.`;
    case 'wrong_currency':
      return `That’s another currency. Enter the amount in ${getCurrencySymbol(currency)}.`;
    case 'ambiguous_separators':
      return 'Check the dots, commas and spaces. Write it like 1200.50.';
    case 'ambiguous_unit':
      return 'Pounds or pence? Write it like 12.50 or 50p.';
  }
}
