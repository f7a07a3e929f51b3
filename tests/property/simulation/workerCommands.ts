import type { Mutation } from '../../../src/domain/mutations/mutation';
import type { OutboxItem } from '../../../src/domain/outbox';
import type { EnqueueOptions } from '../../../src/sync/outbox/ActionQueue';
import { isSameMutation, setStatus, type LogEntry } from './ActionLog';
import { anyIndex, defineCommand, pickItem } from './command';
import type { Simulation } from './Simulation';

// No command waits for the engine, so that a fault or a kill can strike while a tap is being saved.

export function submitAction(
  { engine, log }: Simulation,
  mutations: Mutation[],
  options?: EnqueueOptions,
) {
  const entries = mutations.map((mutation): LogEntry => ({ mutation, status: 'uncertain' }));
  log.entries.push(...entries);
  engine.actions.enqueueAction(mutations, options).then(
    ({ outcome, actionId }) => {
      entries.forEach(entry => Object.assign(entry, { actionId }));
      setStatus(entries, outcome === 'stored' ? 'confirmed' : 'cancelled');
    },
    () => setStatus(entries, 'cancelled'),
  );
}

export function getFailedItems(simulation: Simulation) {
  return simulation.getState().outbox.filter(item => item.status === 'failed');
}

/** The worker no longer counts on `item`, though a delayed copy of its request may still land. */
export function abandonItem({ log }: Simulation, item: OutboxItem) {
  const entries = log.getEntries('confirmed').filter(entry => isSameMutation(entry.mutation, item));
  setStatus(entries, 'uncertain');
}

export function discardFailedItem(simulation: Simulation, index: number) {
  const item = pickItem(getFailedItems(simulation), index);
  if (item) {
    const photos = simulation
      .getState()
      .outbox.filter(other => other.kind === 'uploadPhoto' && other.action_id === item.action_id);
    [item, ...photos].forEach(discardedItem => abandonItem(simulation, discardedItem));
    simulation.engine.actions.discardItem(item).catch(() => {});
  }
}

function undoLastAction(simulation: Simulation) {
  const { undoableActionId } = simulation.getState();
  const entries = simulation.log
    .getEntries('confirmed')
    .filter(entry => entry.actionId === undoableActionId);
  if (entries.length > 0) {
    setStatus(entries, 'uncertain');
    simulation.engine.actions.undoAction(undoableActionId).then(
      isUndone => setStatus(entries, isUndone ? 'cancelled' : 'confirmed'),
      () => setStatus(entries, 'confirmed'),
    );
  }
}

function tapRetry({ engine }: Simulation) {
  engine.retryNow();
}

function leaveForeground({ engine }: Simulation) {
  engine.handleBackground();
}

export const WORKER_COMMANDS = [
  defineCommand(4, undoLastAction),
  defineCommand(2, discardFailedItem, anyIndex),
  defineCommand(3, tapRetry),
  defineCommand(1, leaveForeground),
];
