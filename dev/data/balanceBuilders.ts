import { sumCharges } from '../../src/domain/balance';
import { addCalendarDays, getToday } from '../../src/domain/dates';
import type { Charge, Customer } from '../../src/domain/documents';
import type { CardAttempt } from '../../src/domain/localRecords';
import { generateId } from '../../src/utils/ids';
import { buildCustomer } from './builders';

export function buildCharge(amountPence: number, ageDays: number, visitId = generateId()): Charge {
  return {
    visit_id: visitId,
    date: addCalendarDays(getToday(), -ageDays),
    amount_pence: amountPence,
  };
}

/** A customer whose balance is the sum of `charges`, unless `fields` sets another. */
export function buildChargedCustomer(charges: Charge[], fields: Partial<Customer> = {}): Customer {
  return buildCustomer({
    unpaid_charges: charges,
    balance_pence: sumCharges(charges),
    ...fields,
  });
}

export function buildCardAttempt(
  customer: Customer,
  fields: Partial<CardAttempt> = {},
): CardAttempt {
  return {
    customer_id: customer.id,
    visit_id: null,
    amount_pence: customer.balance_pence,
    started_at: Date.now(),
    ...fields,
  };
}
