import {
  buildCardAttempt,
  buildCharge,
  buildChargedCustomer,
} from '../../../../dev/data/balanceBuilders';
import { buildProfile, buildVisit } from '../../../../dev/data/builders';
import type { FakePhone } from '../../../../dev/harness/FakePhone';

/** Has a balance of 1800 from 15 December, and a visit of 2000 scheduled today. */
export const customer = buildChargedCustomer([buildCharge(1800, 28)], {
  name: 'Margaret Ellis',
  address: '14 Old Park Road, Roundhay, LS8 1JT',
});
export const visit = buildVisit({ customer_id: customer.id, price_pence: 2000 });
export const scenario = { profile: buildProfile(), customers: [customer], visits: [visit] };
export const attempt = buildCardAttempt(customer, { visit_id: visit.id, amount_pence: 3800 });

export function getServerPayments(phone: FakePhone) {
  return [...phone.server.documents.payments.values()];
}

export function getOutboxKinds(phone: FakePhone) {
  return phone.getState().outbox.map(item => item.kind);
}

export function setServerBalance(phone: FakePhone, balancePence: number) {
  phone.server.updateDocument('customers', customer.id, { balance_pence: balancePence });
}
