import fc from 'fast-check';
import { buildSkipVisit } from '../../../dev/data/mutationBuilders';
import { anyIndex, defineCommand, pickItem } from '../simulation/command';
import type { Simulation } from '../simulation/Simulation';
import { abandonItem, getFailedItems, submitAction } from '../simulation/workerCommands';
import {
  anyDayOffset,
  anyPaidShare,
  anyWorkerPricePence,
  buildCompletion,
  buildMove,
  buildPayment,
  listDebtors,
  listOpenVisits,
} from './roundMutations';

// The worker chooses from what the phone shows, however stale that is.

const UNDOABLE = { isUndoable: true };

function pickShownVisit(simulation: Simulation, index: number) {
  return pickItem(listOpenVisits(simulation.getState().documents), index);
}

function completeVisit(simulation: Simulation, index: number, pricePence: number | null) {
  const visit = pickShownVisit(simulation, index);
  if (visit) {
    submitAction(simulation, [buildCompletion(simulation, visit, pricePence)], UNDOABLE);
  }
}

function completeAndPay(simulation: Simulation, index: number, share: number, isUndoable: boolean) {
  const visit = pickShownVisit(simulation, index);
  const customer = simulation.getState().documents.customers.get(visit?.customer_id);
  if (customer) {
    const amountPence = (customer.balance_pence + visit.price_pence) * share;
    const mutations = [
      buildCompletion(simulation, visit, null),
      buildPayment(simulation, customer.id, amountPence, visit.id),
    ];
    submitAction(simulation, mutations, { isUndoable });
  }
}

function payBalance(simulation: Simulation, index: number, share: number) {
  const customer = pickItem(listDebtors(simulation.getState().documents), index);
  if (customer) {
    const payment = buildPayment(simulation, customer.id, customer.balance_pence * share);
    submitAction(simulation, [payment]);
  }
}

function skipVisit(simulation: Simulation, index: number) {
  const visit = pickShownVisit(simulation, index);
  if (visit) {
    submitAction(simulation, [buildSkipVisit(visit)], UNDOABLE);
  }
}

function moveVisit(simulation: Simulation, index: number, dayOffset: number) {
  const visit = pickShownVisit(simulation, index);
  if (visit) {
    submitAction(simulation, [buildMove(simulation, visit, dayOffset)], UNDOABLE);
  }
}

function moveRemaining(simulation: Simulation, dayOffset: number) {
  const { documents, today } = simulation.getState();
  const moves = listOpenVisits(documents)
    .filter(visit => visit.status === 'scheduled' && visit.date === today)
    .map(visit => buildMove(simulation, visit, dayOffset));
  if (moves.length > 0) {
    submitAction(simulation, moves, UNDOABLE);
  }
}

function resendOverpayment(simulation: Simulation, share: number) {
  const item = getFailedItems(simulation).find(({ last_error }) => last_error === 'more_than_owed');
  if (item) {
    const amountPence = Math.ceil(item.payload.amount_pence * share);
    const mutation = { kind: item.kind, payload: { ...item.payload, amount_pence: amountPence } };
    abandonItem(simulation, item);
    simulation.log.entries.push({ mutation, status: 'uncertain' });
    simulation.engine.actions.resendPayment(item, amountPence).catch(() => {});
  }
}

export const ROUND_COMMANDS = [
  defineCommand(6, completeVisit, anyIndex, anyWorkerPricePence),
  defineCommand(8, completeAndPay, anyIndex, anyPaidShare, fc.boolean()),
  defineCommand(6, payBalance, anyIndex, anyPaidShare),
  defineCommand(2, skipVisit, anyIndex),
  defineCommand(3, moveVisit, anyIndex, anyDayOffset),
  defineCommand(1, moveRemaining, anyDayOffset),
  defineCommand(2, resendOverpayment, anyPaidShare),
];
