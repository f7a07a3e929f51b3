import { buildCharge, buildChargedCustomer } from '../../../dev/data/balanceBuilders';
import { addCharge, getVisitUnpaidPence, reconcileBalance, subtractPayment } from '../balance';

const oldCharge = buildCharge(1800, 28, 'old-visit');
const newCharge = buildCharge(2000, 0, 'new-visit');

function buildCustomerWithBalance(balancePence = 3800) {
  return buildChargedCustomer([newCharge, oldCharge], { balance_pence: balancePence });
}

function applyPayment(customer, amountPence, visitId = null) {
  return subtractPayment(customer, {
    id: 'payment-1',
    visit_id: visitId,
    amount_pence: amountPence,
  });
}

describe('reconcileBalance', () => {
  test('orders the charges oldest first', () => {
    expect(reconcileBalance(buildCustomerWithBalance()).charges).toEqual([oldCharge, newCharge]);
  });

  test('counts the oldest charges as paid when the balance is below their sum', () => {
    expect(reconcileBalance(buildCustomerWithBalance(1500)).charges).toEqual([
      { ...newCharge, amount_pence: 1500 },
    ]);
  });

  test('reports the balance above the sum of the charges as undated', () => {
    expect(reconcileBalance(buildCustomerWithBalance(5000)).undatedPence).toBe(1200);
  });
});

describe('addCharge', () => {
  test('adds the charge to the balance and to the unpaid charges', () => {
    expect(addCharge(buildChargedCustomer([oldCharge]), newCharge, ['new-visit'])).toEqual({
      balance_pence: 3800,
      unpaid_charges: [oldCharge, newCharge],
      balance_entry_ids: ['new-visit'],
    });
  });

  test('lists no charge for a free visit', () => {
    expect(addCharge(buildChargedCustomer([]), buildCharge(0, 0), []).unpaid_charges).toEqual([]);
  });

  test('drops the oldest entry id beyond 20', () => {
    const entryIds = Array.from({ length: 20 }, (_, index) => `entry-${index}`);
    const customer = buildChargedCustomer([], { balance_entry_ids: entryIds });

    expect(addCharge(customer, newCharge, ['new-visit']).balance_entry_ids).toEqual([
      ...entryIds.slice(1),
      'new-visit',
    ]);
  });
});

describe('subtractPayment', () => {
  test('lowers the balance by the amount', () => {
    expect(applyPayment(buildCustomerWithBalance(), 1250).balance_pence).toBe(2550);
  });

  test('settles the oldest charge when the payment names no visit', () => {
    expect(applyPayment(buildCustomerWithBalance(), 1800).unpaid_charges).toEqual([newCharge]);
  });

  test('settles its own visit before an older charge', () => {
    expect(applyPayment(buildCustomerWithBalance(), 2500, 'new-visit').unpaid_charges).toEqual([
      { ...oldCharge, amount_pence: 1300 },
    ]);
  });

  test('settles an undated balance before any other charge', () => {
    expect(applyPayment(buildCustomerWithBalance(5000), 1200).unpaid_charges).toEqual([
      oldCharge,
      newCharge,
    ]);
  });
});

describe('getVisitUnpaidPence', () => {
  test('returns the rest of a part-paid charge', () => {
    expect(getVisitUnpaidPence(buildCustomerWithBalance(2500), 'old-visit')).toBe(500);
  });

  test('returns 0 for a visit without a charge', () => {
    expect(getVisitUnpaidPence(buildCustomerWithBalance(), 'paid-visit')).toBe(0);
  });

  test('returns null for a visit that an undated balance may include', () => {
    expect(getVisitUnpaidPence(buildCustomerWithBalance(5000), 'unlisted-visit')).toBeNull();
  });
});
