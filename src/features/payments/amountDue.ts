import { reconcileBalance } from '../../domain/balance';
import type { CalendarDate } from '../../domain/dates';
import type { Visit } from '../../domain/documents';
import type { Mutation, PayloadOf } from '../../domain/mutations/mutation';
import {
  buildVisitCompletion,
  getVisitPricePence,
  isVisitUncharged,
} from '../../domain/visitPrice';
import type { AccountState } from '../../store/accountStore';

/** What a customer can pay now, split into one visit's part and the rest of their balance. */
export interface AmountDue {
  visit: Visit | null;
  /** The price of an uncharged visit, or the unpaid part of a done one. */
  visitPence: number;
  otherPence: number;
  /** The date of the oldest charge in otherPence. Null when that is unknown. */
  otherSince: CalendarDate | null;
}

export function selectAmountDue(
  state: AccountState,
  customerId: string,
  visitId: string | null,
): AmountDue {
  const customer = state.documents.customers.get(customerId);
  if (!customer) {
    return { visit: null, visitPence: 0, otherPence: 0, otherSince: null };
  }
  const visit = visitId ? state.documents.visits.get(visitId) : undefined;
  const { undatedPence, charges } = reconcileBalance(customer);
  const chargedPence = charges.find(charge => charge.visit_id === visit?.id)?.amount_pence ?? 0;
  const oldestOtherCharge = charges.find(charge => charge.visit_id !== visit?.id);
  return {
    visit: visit && visit.status !== 'moved' ? visit : null,
    visitPence:
      visit && isVisitUncharged(visit)
        ? getVisitPricePence(visit, state.records.visitDrafts)
        : chargedPence,
    otherPence: customer.balance_pence - chargedPence,
    otherSince: undatedPence > 0 ? null : (oldestOtherCharge?.date ?? null),
  };
}

/** The mutations of one payment: Done for its visit, unless that is done already, then the payment. */
export function buildPaymentAction(
  state: AccountState,
  fields: PayloadOf<'recordPayment'>,
): Mutation[] {
  const visit = fields.visit_id ? state.documents.visits.get(fields.visit_id) : undefined;
  const payment: Mutation = {
    kind: 'recordPayment',
    // The server rejects a payment that names a deleted visit.
    payload: { ...fields, visit_id: visit?.id ?? null },
  };
  return visit && visit.status !== 'done'
    ? [buildVisitCompletion(visit, state.records.visitDrafts), payment]
    : [payment];
}
