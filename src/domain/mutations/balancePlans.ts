import { addCharge, subtractPayment } from '../balance';
import type { Customer, Payment, Profile, Visit } from '../documents';
import type { DocumentWrite } from '../documentWrites';
import type { BalanceMutation, PayloadOf } from './mutation';
import { ALREADY_APPLIED, planRejection, planWrites, type MutationPlan } from './plan';
import { buildVisitUpdate, getNextCopyId, getOriginalVisitId } from './visitPlans';

/** The documents that a balance mutation depends on. */
export interface BalanceInputs {
  profile: Profile;
  customer: Customer | undefined;
  /** The payload's visit, then each copy along moved_to_id. The last one is charged. */
  visitChain: Visit[];
  /** The document that has the payload's payment_id, when one exists. */
  payment: Payment | undefined;
}

function buildCustomerUpdate(customer: Customer, fields: Partial<Customer>): DocumentWrite {
  return { operation: 'update', collection: 'customers', id: customer.id, fields };
}

export function buildChargeUpdate(
  customer: Customer,
  visit: Visit,
  payload: PayloadOf<'completeVisit'>,
): DocumentWrite {
  const charge = {
    visit_id: visit.id,
    date: visit.date,
    amount_pence: payload.price_pence ?? visit.price_pence,
  };
  // A phone that has not seen a move knows this charge by an earlier visit's id.
  const entryIds = new Set([payload.visit_id, getOriginalVisitId(visit), visit.id]);
  return buildCustomerUpdate(customer, addCharge(customer, charge, [...entryIds]));
}

export function buildDoneUpdate(visit: Visit, payload: PayloadOf<'completeVisit'>): DocumentWrite {
  const fields: Partial<Visit> = {
    status: 'done',
    done_at: payload.done_at,
    skip_reason: null,
    moved_to: null,
    moved_to_id: null,
  };
  if (payload.price_pence !== null && payload.price_pence !== visit.price_pence) {
    fields.price_pence = payload.price_pence;
    fields.original_price_pence = visit.price_pence;
  }
  return buildVisitUpdate(visit, fields);
}

export function buildPayment(inputs: BalanceInputs, payload: PayloadOf<'recordPayment'>): Payment {
  const { payment_id, ...fields } = payload;
  return {
    ...fields,
    id: payment_id,
    visit_id: inputs.visitChain.at(-1)?.id ?? payload.visit_id,
    org_id: inputs.profile.org_id,
    taken_by: inputs.profile.id,
    updated_at: null,
  };
}

export function buildPaymentCreation(payment: Payment): DocumentWrite {
  return { operation: 'create', collection: 'payments', id: payment.id, fields: payment };
}

export function buildCreditUpdate(customer: Customer, payment: Payment): DocumentWrite {
  return buildCustomerUpdate(customer, subtractPayment(customer, payment));
}

function planVisitCompletion(
  { customer, visitChain }: BalanceInputs,
  payload: PayloadOf<'completeVisit'>,
): MutationPlan {
  const visit = visitChain.at(-1);
  // A deleted copy may have been charged already, so its source is not charged in its place.
  const isLastCopyDeleted = getNextCopyId(visitChain) !== null;
  if (visit?.customer_id !== payload.customer_id || isLastCopyDeleted) {
    return planRejection('visit_unavailable');
  }
  if (visit.status === 'done') {
    const isSamePrice = payload.price_pence === null || payload.price_pence === visit.price_pence;
    return isSamePrice ? ALREADY_APPLIED : planRejection('price_conflict');
  }
  if (!customer) {
    return planRejection('customer_unavailable');
  }
  return planWrites(buildDoneUpdate(visit, payload), buildChargeUpdate(customer, visit, payload));
}

function planPayment(inputs: BalanceInputs, payload: PayloadOf<'recordPayment'>): MutationPlan {
  // Checked before the balance, which a payment that is being resent has already lowered.
  if (inputs.payment) {
    return ALREADY_APPLIED;
  }
  if (!inputs.customer) {
    return planRejection('customer_unavailable');
  }
  if (payload.visit_id && inputs.visitChain.at(-1)?.customer_id !== payload.customer_id) {
    return planRejection('visit_unavailable');
  }
  if (payload.amount_pence > inputs.customer.balance_pence) {
    return planRejection('more_than_owed');
  }
  const payment = buildPayment(inputs, payload);
  return planWrites(buildPaymentCreation(payment), buildCreditUpdate(inputs.customer, payment));
}

export function planBalanceMutation(
  inputs: BalanceInputs,
  mutation: BalanceMutation,
): MutationPlan {
  return mutation.kind === 'completeVisit'
    ? planVisitCompletion(inputs, mutation.payload)
    : planPayment(inputs, mutation.payload);
}
