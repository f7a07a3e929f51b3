import assert from 'node:assert/strict';
import { addCalendarDays, getToday } from '../../../src/domain/dates';
import type { DocumentSet } from '../../../src/domain/documentSet';
import { isSameMutation } from './ActionLog';
import type { Simulation } from './Simulation';
import { getFailedItems } from './workerCommands';

// These hold once every fault has ended. The models check what must hold at every step.

export function assertAppliedOrVisiblyRejected(simulation: Simulation) {
  const { outbox } = simulation.getState();
  for (const { mutation } of simulation.log.getEntries('confirmed')) {
    assert(
      simulation.model.isApplied(mutation) || outbox.some(item => isSameMutation(item, mutation)),
      `A confirmed mutation is neither applied nor in the outbox: ${JSON.stringify(mutation)}`,
    );
  }
  for (const item of outbox) {
    const isRejectedOrBlocked = getFailedItems(simulation).some(
      ({ payload, sequence }) =>
        payload.customer_id === item.payload.customer_id && sequence <= item.sequence,
    );
    assert(isRejectedOrBlocked, `An item is stuck without a rejection: ${JSON.stringify(item)}`);
  }
}

export function assertEveryRejectionHasCause(simulation: Simulation) {
  for (const item of getFailedItems(simulation)) {
    assert(
      simulation.log.contestedCustomerIds.has(item.payload.customer_id),
      `An item is rejected although nobody else changed its documents: ${JSON.stringify(item)}`,
    );
  }
}

/** A worker who saw a recorded payment as rejected would take it again. */
export function assertNoRecordedPaymentIsRejected(simulation: Simulation) {
  const { outbox } = simulation.getState();
  for (const item of getFailedItems(simulation)) {
    const oldestItem = outbox.find(other => other.payload.customer_id === item.payload.customer_id);
    assert(
      item.kind !== 'recordPayment' || item !== oldestItem || !simulation.model.isApplied(item),
      `A recorded payment is shown as rejected: ${JSON.stringify(item)}`,
    );
  }
}

export function assertPhoneEqualsServer(simulation: Simulation) {
  const { id: uid, role } = simulation.scenario.profile;
  const lastSubscribedDate = addCalendarDays(getToday(), 14);
  const collections = role === 'round' ? ['customers', 'visits', 'payments'] : ['jobs'];
  const listSubscribedDocuments = (documents: DocumentSet) =>
    collections
      .flatMap(collection => [...documents[collection].values()])
      .filter(({ date }) => !date || date <= lastSubscribedDate)
      .sort((first, second) => first.id.localeCompare(second.id));
  const isReadable = document => (document.owner_id ?? document.assignee_id ?? uid) === uid;

  expect(listSubscribedDocuments(simulation.getState().documents)).toEqual(
    listSubscribedDocuments(simulation.server.documents).filter(isReadable),
  );
}
