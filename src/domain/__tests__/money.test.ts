import { formatAmountInput, formatMoney, getCurrencySymbol, parseAmount } from '../money';

const GBP = { currency: 'GBP' };

describe('parseAmount', () => {
  test.each([
    ['12', 1200],
    ['12.5', 1250],
    ['12,50', 1250],
    [' £12.50 ', 1250],
    ['19.99', 1999],
    ['0.29', 29],
    ['12.', 1200],
    ['.5', 50],
    ['007', 700],
    ['1,200', 120_000],
    ['1,200.50', 120_050],
    ['1.200,50', 120_050],
    ['1\u202f200,50', 120_050],
    ['£ 12', 1200],
    ['\u00a0£\u00a012\u00a0', 1200],
    ['\u200e£12\u200e', 1200],
    ['12£', 1200],
    ['12 GBP', 1200],
    ['12p', 12],
    ['150 P', 150],
    ['£12.50p', 1250],
    ['100000', 10_000_000],
  ])('reads %j as %i pence', (text, amountPence) => {
    expect(parseAmount(text, GBP)).toEqual({ outcome: 'valid', amountPence });
  });

  test.each([
    ['', 'empty'],
    [' £ ', 'empty'],
    ['0', 'zero'],
    ['0.00', 'zero'],
    ['0p', 'zero'],
    ['-5', 'negative'],
    ['−5', 'negative'],
    ['-£5', 'negative'],
    ['£-5', 'negative'],
    ['12.505', 'too_many_decimals'],
    ['1.200', 'too_many_decimals'],
    ['0,500', 'too_many_decimals'],
    ['twenty', 'not_a_number'],
    ['.', 'not_a_number'],
    ['1e3', 'not_a_number'],
    ['0x10', 'not_a_number'],
    ['10+5', 'not_a_number'],
    ['1£2£', 'not_a_number'],
    ['€12', 'wrong_currency'],
    ['12 $', 'wrong_currency'],
    ['12 50', 'ambiguous_separators'],
    ['1.2.3', 'ambiguous_separators'],
    ['1,20.50', 'ambiguous_separators'],
    ['£12p', 'ambiguous_unit'],
    ['12.5p', 'ambiguous_unit'],
    ['100000.01', 'too_large'],
  ])('rejects %j as %s', (text, code) => {
    expect(parseAmount(text, GBP)).toEqual({ outcome: 'invalid', code });
  });

  test('rejects a number beyond the floating-point range as too_large', () => {
    expect(parseAmount('9'.repeat(5000), GBP)).toEqual({ outcome: 'invalid', code: 'too_large' });
  });

  test('accepts zero when isZeroAllowed is set', () => {
    expect(parseAmount('0', { ...GBP, isZeroAllowed: true }).amountPence).toBe(0);
  });

  test.each([
    ['12,50 €', 'EUR'],
    ['$12.50', 'AUD'],
    ['chf 12.50', 'CHF'],
  ])('accepts %j from a business that uses %s', (text, currency) => {
    expect(parseAmount(text, { currency }).amountPence).toBe(1250);
  });
});

test.each([
  [2000, '£20'],
  [1250, '£12.50'],
  [120_005, '£1,200.05'],
])('formats %i pence as %s', (amountPence, expectedText) => {
  expect(formatMoney(amountPence, 'GBP')).toBe(expectedText);
});

test('formats an amount field with two decimals and no grouping', () => {
  expect(formatAmountInput(120_000)).toBe('1200.00');
});

test('finds the symbol of a currency', () => {
  expect(getCurrencySymbol('EUR')).toBe('€');
});
