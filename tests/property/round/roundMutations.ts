import fc from 'fast-check';
import {
  buildCompleteVisit,
  buildMoveVisit,
  buildRecordPayment,
} from '../../../dev/data/mutationBuilders';
import { addCalendarDays, getToday } from '../../../src/domain/dates';
import type { Visit } from '../../../src/domain/documents';
import type { DocumentSet } from '../../../src/domain/documentSet';
import type { Simulation } from '../simulation/Simulation';
import { COPY_ID_SEPARATOR } from './BalanceModel';

export const anyPricePence = fc.integer({ min: 0, max: 5000 });

/** Null keeps the office's price. */
export const anyWorkerPricePence = fc.oneof(fc.constant(null), fc.option(anyPricePence));

/** The share of the amount due that is paid. */
export const anyPaidShare = fc.constantFrom(1, 0.4);

/** This week, another subscribed week, and a week that the phone does not listen to. */
export const anyDayOffset = fc.constantFrom(1, 7, 60);

export function listOpenVisits(documents: DocumentSet) {
  return [...documents.visits.values()].filter(
    ({ status }) => status === 'scheduled' || status === 'skipped',
  );
}

export function listDebtors(documents: DocumentSet) {
  return [...documents.customers.values()].filter(customer => customer.balance_pence > 0);
}

/** done_at is unique, so that the model can tell which completion the server applied. */
export function buildCompletion(simulation: Simulation, visit: Visit, pricePence: number | null) {
  return buildCompleteVisit(visit, { done_at: simulation.takeSerial(), price_pence: pricePence });
}

export function buildPayment(
  simulation: Simulation,
  customerId: string,
  amountPence: number,
  visitId: string | null = null,
) {
  return buildRecordPayment(
    { id: customerId },
    {
      payment_id: `payment-${simulation.takeSerial()}`,
      visit_id: visitId,
      amount_pence: Math.max(Math.ceil(amountPence), 1),
    },
  );
}

export function buildMove(simulation: Simulation, visit: Visit, dayOffset: number) {
  return buildMoveVisit(visit, {
    copy_id: `${visit.id}${COPY_ID_SEPARATOR}${simulation.takeSerial()}`,
    date: addCalendarDays(getToday(), dayOffset),
  });
}
