import fc from 'fast-check';
import { anyIndex, defineCommand } from './command';
import { NETWORK_EVENT_KINDS, type EventKind, type PendingEvent } from './EventQueue';
import type { Simulation } from './Simulation';

function completeAt(events: PendingEvent[], index: number) {
  events.splice(index % events.length, 1)[0]?.complete();
}

function completeEvents(simulation: Simulation, count: number) {
  return simulation.completeEvents(completedCount => completedCount === count);
}

function completeOutOfOrder({ events }: Simulation, index: number) {
  completeAt(events.pending, index);
}

async function failNext(simulation: Simulation, kind: EventKind) {
  (await simulation.takeNextEvent(kind))?.fail();
}

async function dropNext(simulation: Simulation, kind: EventKind) {
  (await simulation.takeNextEvent(kind))?.drop?.();
}

async function stallNext(simulation: Simulation, kind: EventKind) {
  const event = await simulation.takeNextEvent(kind);
  if (event) {
    simulation.events.stalled.push(event);
  }
}

async function stallDuplicateOfNextRequest(simulation: Simulation) {
  const request = await simulation.takeNextEvent('writeRequest');
  request?.complete();
  if (request?.duplicate) {
    simulation.events.stalled.push(request.duplicate);
  }
}

function releaseStalled({ events }: Simulation, index: number) {
  completeAt(events.stalled, index);
}

function advanceClock(_simulation: Simulation, durationMs: number) {
  jest.advanceTimersByTime(durationMs);
}

function killAndRelaunch(simulation: Simulation, doesWriteLand: boolean) {
  simulation.killApp({ doesWriteLand });
  return simulation.launchApp();
}

const anyNetworkEventKind = fc.constantFrom(...NETWORK_EVENT_KINDS);

/** The cache's save delay, the first backoff, the undo window, the timeout, the longest backoff. */
const anyDurationMs = fc.constantFrom(100, 1000, 8000, 15_000, 60_000);

export const FAULT_COMMANDS = [
  defineCommand(12, completeEvents, fc.integer({ min: 1, max: 12 })),
  defineCommand(6, completeOutOfOrder, anyIndex),
  defineCommand(3, failNext, fc.constant('storageWrite')),
  defineCommand(5, failNext, anyNetworkEventKind),
  defineCommand(3, dropNext, anyNetworkEventKind),
  defineCommand(6, stallNext, anyNetworkEventKind),
  defineCommand(2, stallDuplicateOfNextRequest),
  defineCommand(4, releaseStalled, anyIndex),
  defineCommand(8, advanceClock, anyDurationMs),
  defineCommand(3, killAndRelaunch, fc.boolean()),
];
