import { buildCharge, buildChargedCustomer } from '../../../../dev/data/balanceBuilders';
import { buildProfile } from '../../../../dev/data/builders';
import { reconcileBalance } from '../../../domain/balance';
import { buildReminderText, formatBalanceAge } from '../balanceText';

const TODAY = '2027-01-12';

/** One charge of 2200 for each age in days. */
function buildBalance(ages, fields = {}) {
  const charges = ages.map(age => buildCharge(2200, age));
  const customer = buildChargedCustomer(charges, { name: 'Sofia Rossi', ...fields });
  return { customer, ...reconcileBalance(customer) };
}

describe('formatBalanceAge', () => {
  test.each([
    [[28, 56], '56 days'],
    [[1], '1 day'],
    [[0], 'Today'],
    [[-2], 'Today'],
  ])('formats charges aged %j as %s', (ages, expectedText) => {
    expect(formatBalanceAge(buildBalance(ages), TODAY)).toBe(expectedText);
  });

  test.each([
    [[28], '28+ days'],
    [[], 'No date'],
  ])('formats an undated balance with charges aged %j as %s', (ages, expectedText) => {
    expect(formatBalanceAge(buildBalance(ages, { balance_pence: 5000 }), TODAY)).toBe(expectedText);
  });
});

describe('buildReminderText', () => {
  function buildText(ages, fields) {
    return buildReminderText(buildBalance(ages, fields), buildProfile(), TODAY);
  }

  test('names the customer, the amount, the dates and the worker', () => {
    expect(buildText([56, 35, 7])).toBe(
      'Hello Sofia Rossi, a quick reminder that £66 is due for your cleans on 17 Nov, 8 Dec and 5 Jan. If you have already paid, please ignore this. Thank you, Sam Carter',
    );
  });

  test('uses the singular for one charge', () => {
    expect(buildText([28])).toContain('£22 is due for your clean on 15 Dec.');
  });

  test('adds the year to a charge that is a year old', () => {
    expect(buildText([365])).toContain('your clean on 12 Jan 2026.');
  });

  test('gives a range for more than six dates', () => {
    expect(buildText([49, 42, 35, 28, 21, 14, 7])).toContain('your cleans from 24 Nov to 5 Jan.');
  });

  test('mentions an undated balance beside the dates', () => {
    expect(buildText([28], { balance_pence: 5000 })).toContain(
      '£50 is due for your clean on 15 Dec, and for earlier work.',
    );
  });

  test('names no date for a wholly undated balance', () => {
    expect(buildText([], { balance_pence: 1250 })).toContain('£12.50 is due for earlier work.');
  });

  test('greets a customer without a name', () => {
    expect(buildText([28], { name: ' ' })).toMatch(/^Hello, a quick reminder/);
  });
});
