import fc from 'fast-check';
import { WORKER_ID } from '../../../dev/data/builders';
import { addCalendarDays, getToday } from '../../../src/domain/dates';
import type { Visit } from '../../../src/domain/documents';
import type { BalanceMutation } from '../../../src/domain/mutations/mutation';
import { commitMoves } from '../../../src/sync/sending/transactions';
import { anyIndex, defineCommand, pickItem } from '../simulation/command';
import type { Simulation } from '../simulation/Simulation';
import {
  anyDayOffset,
  anyPaidShare,
  anyPricePence,
  anyWorkerPricePence,
  buildCompletion,
  buildMove,
  buildPayment,
  listDebtors,
  listOpenVisits,
} from './roundMutations';

// The office and a second phone on the same account change the server directly.

/** Nobody else touches this customer, so in every history one balance is checked exactly. */
export const UNCONTESTED_CUSTOMER_ID = 'customer-0';

function contestVisit({ log }: Simulation, visits: Visit[], index: number) {
  const candidates = visits.filter(visit => visit.customer_id !== UNCONTESTED_CUSTOMER_ID);
  const visit = pickItem(candidates, index);
  log.contestedCustomerIds.add(visit?.customer_id);
  return visit;
}

function contestOpenVisit(simulation: Simulation, index: number) {
  return contestVisit(simulation, listOpenVisits(simulation.server.documents), index);
}

function contestAnyVisit(simulation: Simulation, index: number) {
  return contestVisit(simulation, [...simulation.server.documents.visits.values()], index);
}

function contestDebtor({ server, log }: Simulation, index: number) {
  const candidates = listDebtors(server.documents).filter(
    ({ id }) => id !== UNCONTESTED_CUSTOMER_ID,
  );
  const customer = pickItem(candidates, index);
  log.contestedCustomerIds.add(customer?.id);
  return customer;
}

function updateVisit({ server }: Simulation, visit: Visit | undefined, fields: Partial<Visit>) {
  if (visit) {
    server.updateDocument('visits', visit.id, fields);
  }
}

function repriceAtOffice(simulation: Simulation, index: number, pricePence: number) {
  updateVisit(simulation, contestOpenVisit(simulation, index), { price_pence: pricePence });
}

function skipAtOffice(simulation: Simulation, index: number) {
  updateVisit(simulation, contestOpenVisit(simulation, index), { status: 'skipped' });
}

function rescheduleAtOffice(simulation: Simulation, index: number, dayOffset: number) {
  const date = addCalendarDays(getToday(), dayOffset);
  updateVisit(simulation, contestOpenVisit(simulation, index), { date });
}

function toggleOwnerAtOffice(simulation: Simulation, index: number) {
  const visit = contestAnyVisit(simulation, index);
  const ownerId = visit?.owner_id === WORKER_ID ? 'colleague' : WORKER_ID;
  updateVisit(simulation, visit, { owner_id: ownerId });
}

function deleteAtOffice(simulation: Simulation, index: number) {
  const visit = contestAnyVisit(simulation, index);
  if (visit) {
    simulation.server.deleteDocument('visits', visit.id);
  }
}

function scaleBalanceAtOffice(simulation: Simulation, index: number, factor: number) {
  const customer = contestDebtor(simulation, index);
  if (customer) {
    const balancePence = Math.floor(customer.balance_pence * factor);
    simulation.model.expectOfficeChange(customer.id, balancePence - customer.balance_pence);
    simulation.server.updateDocument('customers', customer.id, { balance_pence: balancePence });
  }
}

function sendFromOtherPhone(simulation: Simulation, mutation: BalanceMutation) {
  simulation.log.otherPhoneMutations.push(mutation);
  return simulation.connectDirectly().applyBalanceMutations([mutation]);
}

async function completeOnOtherPhone(
  simulation: Simulation,
  index: number,
  pricePence: number | null,
) {
  const visit = contestOpenVisit(simulation, index);
  if (visit) {
    await sendFromOtherPhone(simulation, buildCompletion(simulation, visit, pricePence));
  }
}

async function payOnOtherPhone(simulation: Simulation, index: number, share: number) {
  const customer = contestDebtor(simulation, index);
  if (customer) {
    const payment = buildPayment(simulation, customer.id, customer.balance_pence * share);
    await sendFromOtherPhone(simulation, payment);
  }
}

async function moveOnOtherPhone(simulation: Simulation, index: number, dayOffset: number) {
  const visit = contestOpenVisit(simulation, index);
  if (visit) {
    const { payload } = buildMove(simulation, visit, dayOffset);
    await commitMoves(simulation.connectDirectly(), payload.date, [payload]);
  }
}

export const CONFLICT_COMMANDS = [
  defineCommand(2, repriceAtOffice, anyIndex, anyPricePence),
  defineCommand(1, skipAtOffice, anyIndex),
  defineCommand(1, rescheduleAtOffice, anyIndex, anyDayOffset),
  defineCommand(2, toggleOwnerAtOffice, anyIndex),
  defineCommand(1, deleteAtOffice, anyIndex),
  defineCommand(2, scaleBalanceAtOffice, anyIndex, fc.constantFrom(0, 0.5, 2)),
  defineCommand(2, completeOnOtherPhone, anyIndex, anyWorkerPricePence),
  defineCommand(2, payOnOtherPhone, anyIndex, anyPaidShare),
  defineCommand(3, moveOnOtherPhone, anyIndex, anyDayOffset),
];
