import { buildCharge, buildChargedCustomer } from '../../../../dev/data/balanceBuilders';
import { buildCustomer, buildPayment } from '../../../../dev/data/builders';
import {
  buildCompleteVisit,
  buildMoveVisit,
  buildRecordPayment,
} from '../../../../dev/data/mutationBuilders';
import { FakePhone } from '../../../../dev/harness/FakePhone';
import { selectAmountDue } from '../amountDue';
import { selectBalances, selectPaymentHistory } from '../selectors';
import { customer, scenario, visit } from './fixtures';

function startPhone(documents = {}) {
  return FakePhone.startPhone({ scenario: { ...scenario, ...documents }, network: 'offline' });
}

afterEach(() => jest.clearAllTimers());

describe('selectBalances', () => {
  async function getBalances(customers) {
    return selectBalances((await startPhone({ customers })).getState());
  }

  test('lists the balances above 0, largest first', async () => {
    const { rows } = await getBalances(
      [1500, 0, 7200, 1].map(balancePence => buildCustomer({ balance_pence: balancePence })),
    );

    expect(rows.map(row => row.customer.balance_pence)).toEqual([7200, 1500, 1]);
  });

  test('orders equal balances by name', async () => {
    const { rows } = await getBalances(
      ['Zoe', 'Anna'].map(name => buildCustomer({ name, balance_pence: 2000 })),
    );

    expect(rows.map(row => row.customer.name)).toEqual(['Anna', 'Zoe']);
  });

  test('splits the total by the age of each charge', async () => {
    const charges = [
      buildCharge(1, 29),
      buildCharge(20, 30),
      buildCharge(300, 59),
      buildCharge(4000, 60),
    ];

    expect(
      await getBalances([buildChargedCustomer(charges, { balance_pence: 54_321 })]),
    ).toMatchObject({
      totalPence: 54_321,
      penceByAge: { under30: 1, from30: 320, from60: 4000, undated: 50_000 },
    });
  });

  test('leaves out a charge that the dashboard has settled', async () => {
    const charges = [buildCharge(1800, 90), buildCharge(2000, 5)];

    const { penceByAge } = await getBalances([
      buildChargedCustomer(charges, { balance_pence: 2000 }),
    ]);

    expect(penceByAge).toEqual({ under30: 2000, from30: 0, from60: 0, undated: 0 });
  });
});

describe('selectPaymentHistory', () => {
  test('lists only the customer’s payments, newest first', async () => {
    const phone = await startPhone({
      payments: [
        buildPayment({ id: 'older', customer_id: customer.id, taken_at: 1 }),
        buildPayment({ id: 'other', customer_id: 'other-customer' }),
        buildPayment({ id: 'newer', customer_id: customer.id, taken_at: 2 }),
      ],
    });

    const { payments } = selectPaymentHistory(phone.getState(), customer.id);

    expect(payments.map(entry => entry.id)).toEqual(['newer', 'older']);
  });
});

describe('selectAmountDue', () => {
  async function getAmountDueAfter(...mutations) {
    const phone = await startPhone();
    for (const mutation of mutations) {
      await phone.enqueueAction([mutation]);
    }
    return selectAmountDue(phone.getState(), customer.id, visit.id);
  }

  test('adds the price of a scheduled visit to the balance', async () => {
    expect(await getAmountDueAfter()).toMatchObject({
      visitPence: 2000,
      otherPence: 1800,
      otherSince: '2026-12-15',
    });
  });

  test('counts the price of a done visit once', async () => {
    expect(await getAmountDueAfter(buildCompleteVisit(visit))).toMatchObject({
      visitPence: 2000,
      otherPence: 1800,
    });
  });

  test('counts only the rest of a part-paid visit', async () => {
    const payment = buildRecordPayment(customer, { visit_id: visit.id, amount_pence: 500 });

    expect(await getAmountDueAfter(buildCompleteVisit(visit), payment)).toMatchObject({
      visitPence: 1500,
      otherPence: 1800,
    });
  });

  test('leaves out a moved visit', async () => {
    expect(await getAmountDueAfter(buildMoveVisit(visit))).toMatchObject({
      visit: null,
      visitPence: 0,
      otherPence: 1800,
    });
  });
});
