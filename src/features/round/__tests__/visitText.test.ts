import { buildCustomer, buildVisit } from '../../../../dev/data/builders';
import { formatMoney } from '../../../domain/money';
import { getBalanceLabels, getStatusLabel } from '../visitText';

const formatPounds = amountPence => formatMoney(amountPence, 'GBP');

function buildCustomerWithCharge(visitId, amountPence) {
  return buildCustomer({
    balance_pence: amountPence,
    unpaid_charges: [{ visit_id: visitId, date: '2027-01-12', amount_pence: amountPence }],
  });
}

test.each([
  ['Paid', { status: 'done' }, buildCustomer()],
  ['Owes £5', { status: 'done' }, buildCustomerWithCharge('today', 500)],
  ['No charge', { status: 'done', price_pence: 0 }, buildCustomer()],
  ['Done', { status: 'done' }, undefined],
  ['+ £18 from before', { status: 'scheduled' }, buildCustomerWithCharge('older', 1800)],
  ['Skipped', { status: 'skipped' }, buildCustomer()],
  ['Moved to Thu 14', { status: 'moved', moved_to: '2027-01-14' }, buildCustomer()],
  ['Moved to Tue 9 Feb', { status: 'moved', moved_to: '2027-02-09' }, buildCustomer()],
  ['Moved', { status: 'moved', moved_to: null }, buildCustomer()],
])('the status label is %j for %j', (expected, fields, customer) => {
  const visit = buildVisit({ id: 'today', ...fields });

  expect(getStatusLabel(visit, customer, formatPounds).label).toBe(expected);
});

test('a done visit is not labelled paid while its customer has an undated balance', () => {
  const customer = buildCustomer({ balance_pence: 1800 });

  expect(getStatusLabel(buildVisit({ status: 'done' }), customer, formatPounds).label).toBe(
    'Owes £18',
  );
});

test('the balance labels of a paid visit include the earlier balance', () => {
  const labels = getBalanceLabels(
    buildVisit({ status: 'done' }),
    buildCustomerWithCharge('older', 1800),
    formatPounds,
  );

  expect(labels.map(({ label }) => label)).toEqual(['Paid', '+ £18 from before']);
});
