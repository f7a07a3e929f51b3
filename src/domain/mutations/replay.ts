import type { Profile, Visit } from '../documents';
import type { DocumentSet } from '../documentSet';
import type { DocumentWrite } from '../documentWrites';
import {
  buildChargeUpdate,
  buildCreditUpdate,
  buildDoneUpdate,
  buildPayment,
  buildPaymentCreation,
  planBalanceMutation,
  type BalanceInputs,
} from './balancePlans';
import { planJobMutation, planPhotoCreation } from './jobPlans';
import { planMessageRead } from './messagePlans';
import type { BalanceMutation, Mutation, PayloadOf } from './mutation';
import { getWrites, type MutationPlan } from './plan';
import {
  buildCopyCreation,
  getNextCopyId,
  getOriginalVisitId,
  planMove,
  planSkip,
} from './visitPlans';

function getVisitChain(documents: DocumentSet, visitId: string | null): Visit[] {
  const chain: Visit[] = [];
  for (let id = visitId; id; id = getNextCopyId(chain)) {
    const visit = documents.visits.get(id);
    if (!visit) {
      break;
    }
    chain.push(visit);
  }
  return chain;
}

function getBalanceInputs(
  documents: DocumentSet,
  { kind, payload }: BalanceMutation,
  profile: Profile,
): BalanceInputs {
  return {
    profile,
    customer: documents.customers.get(payload.customer_id),
    visitChain: getVisitChain(documents, payload.visit_id),
    payment: kind === 'recordPayment' ? documents.payments.get(payload.payment_id) : undefined,
  };
}

/** What the server would do with `mutation` if it held `documents`. */
export function planMutation(
  documents: DocumentSet,
  mutation: Mutation,
  profile: Profile,
): MutationPlan {
  const { kind, payload } = mutation;
  switch (kind) {
    case 'acceptJob':
    case 'declineJob':
    case 'startJob':
    case 'completeJob':
      return planJobMutation(documents.jobs.get(payload.job_id), mutation);
    case 'uploadPhoto':
      return planPhotoCreation(documents.photos.get(payload.photo.id), payload, profile);
    case 'skipVisit':
      return planSkip(documents.visits.get(payload.visit_id), payload);
    case 'moveVisit':
      return planMove(documents.visits.get(payload.visit_id), payload);
    case 'completeVisit':
    case 'recordPayment':
      return planBalanceMutation(getBalanceInputs(documents, mutation, profile), mutation);
    case 'markMessageRead':
      return planMessageRead(documents.messages.get(payload.message_id));
  }
}

function replayMove(documents: DocumentSet, payload: PayloadOf<'moveVisit'>): DocumentWrite[] {
  const visit = documents.visits.get(payload.visit_id);
  const plan = planMove(visit, payload);
  const writes =
    visit && plan.outcome === 'already_applied'
      ? [buildCopyCreation(visit, payload)]
      : getWrites(plan);
  return writes.filter(write => write.operation === 'update' || !documents.visits.has(write.id));
}

function replayVisitCompletion(
  { customer, visitChain }: BalanceInputs,
  payload: PayloadOf<'completeVisit'>,
): DocumentWrite[] {
  const visit = visitChain.at(-1);
  const isDoneElsewhere = visit?.status === 'done' && visit.done_at !== payload.done_at;
  if (!visit || isDoneElsewhere) {
    return [];
  }
  const writes = visit.status === 'done' ? [] : [buildDoneUpdate(visit, payload)];
  const entryIds = [getOriginalVisitId(visit), ...visitChain.map(({ id }) => id)];
  if (customer && !entryIds.some(id => customer.balance_entry_ids.includes(id))) {
    writes.push(buildChargeUpdate(customer, visit, payload));
  }
  return writes;
}

function replayPayment(
  inputs: BalanceInputs,
  payload: PayloadOf<'recordPayment'>,
): DocumentWrite[] {
  const { customer } = inputs;
  const payment = inputs.payment ?? buildPayment(inputs, payload);
  const writes = inputs.payment ? [] : [buildPaymentCreation(payment)];
  if (
    customer &&
    !customer.balance_entry_ids.includes(payment.id) &&
    payment.amount_pence <= customer.balance_pence
  ) {
    writes.push(buildCreditUpdate(customer, payment));
  }
  return writes;
}

/**
 * The writes of `mutation` that `documents` does not contain yet. Listeners deliver the documents
 * of one commit independently, so a mutation that writes two documents checks each one by itself.
 */
export function getReplayWrites(
  documents: DocumentSet,
  mutation: Mutation,
  profile: Profile,
): DocumentWrite[] {
  switch (mutation.kind) {
    case 'moveVisit':
      return replayMove(documents, mutation.payload);
    case 'completeVisit':
      return replayVisitCompletion(
        getBalanceInputs(documents, mutation, profile),
        mutation.payload,
      );
    case 'recordPayment':
      return replayPayment(getBalanceInputs(documents, mutation, profile), mutation.payload);
    default:
      return getWrites(planMutation(documents, mutation, profile));
  }
}
