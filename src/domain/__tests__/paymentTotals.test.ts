import { buildCustomer, buildPayment, buildVisit, WORKER_ID } from '../../../dev/data/builders';
import { findDayPayments, getPaymentTotals } from '../paymentTotals';

describe('findDayPayments', () => {
  function isFound(fields, date) {
    const payment = buildPayment(fields);
    return findDayPayments(new Map([[payment.id, payment]]), WORKER_ID, date).length === 1;
  }

  test.each([
    ['2027-10-30T23:59:59+01:00', false],
    ['2027-10-31T00:00:00+01:00', true],
    ['2027-10-31T23:59:59Z', true],
    ['2027-11-01T00:00:00Z', false],
  ])('a payment at %s belongs to the 25-hour day 2027-10-31: %s', (instant, expected) => {
    expect(isFound({ taken_at: Date.parse(instant) }, '2027-10-31')).toBe(expected);
  });

  test('excludes a payment that someone else took', () => {
    expect(isFound({ taken_by: 'office' }, '2027-01-12')).toBe(false);
  });
});

describe('getPaymentTotals', () => {
  function getUnpaidPence({ customer, status = 'done', payments = [] }) {
    const visit = buildVisit({ id: 'today', status, price_pence: 2000 });
    const customers = new Map([[visit.customer_id, buildCustomer(customer)]]);
    return getPaymentTotals([visit], customers, payments).unpaidPence;
  }

  test('totals the payments by method', () => {
    const payments = [
      buildPayment({ method: 'cash', amount_pence: 1250 }),
      buildPayment({ method: 'cash', amount_pence: 1000 }),
      buildPayment({ method: 'card', amount_pence: 1999 }),
    ];

    expect(getPaymentTotals([], new Map(), payments)).toMatchObject({
      collectedPence: 4249,
      collectedPenceByMethod: { cash: 2250, transfer: 0, card: 1999 },
    });
  });

  test('counts the unpaid part of a done visit and no earlier charge', () => {
    const unpaid_charges = [
      { visit_id: 'older', date: '2026-12-15', amount_pence: 1800 },
      { visit_id: 'today', date: '2027-01-12', amount_pence: 500 },
    ];

    expect(getUnpaidPence({ customer: { balance_pence: 2300, unpaid_charges } })).toBe(500);
  });

  test('counts nothing for a skipped visit', () => {
    expect(getUnpaidPence({ customer: { balance_pence: 1800 }, status: 'skipped' })).toBe(0);
  });

  test('counts an undated balance up to the price of a visit with no listed charge', () => {
    expect(getUnpaidPence({ customer: { balance_pence: 3800 } })).toBe(2000);
  });

  test('counts no undated balance for a visit that its own payment covers', () => {
    const payments = [buildPayment({ visit_id: 'today', amount_pence: 2000 })];

    expect(getUnpaidPence({ customer: { balance_pence: 1800 }, payments })).toBe(0);
  });
});
