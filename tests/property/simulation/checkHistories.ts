import fc from 'fast-check';
import type { Command, WeightedCommand } from './command';
import { FAULT_COMMANDS } from './faultCommands';
import {
  assertAppliedOrVisiblyRejected,
  assertEveryRejectionHasCause,
  assertNoRecordedPaymentIsRejected,
  assertPhoneEqualsServer,
} from './invariants';
import type { Simulation } from './Simulation';
import { discardFailedItem, getFailedItems, WORKER_COMMANDS } from './workerCommands';

function readIntegerSetting(name: string, defaultValue: number) {
  const text = process.env[name];
  if (text && !/^-?\d+$/.test(text)) {
    throw new RangeError(`${name} must be an integer, received "${text}"`);
  }
  return text ? Number(text) : defaultValue;
}

const HISTORY_COUNT = readIntegerSetting('HISTORY_COUNT', 1000);
const HISTORY_SEED = readIntegerSetting('HISTORY_SEED', 1);
const MAX_COMMAND_COUNT = 80;

export const PROPERTY_TIMEOUT_MS = 120_000 + HISTORY_COUNT * 500;

/** Long enough for a lost upload to time out and for the longest backoff to follow. */
const RECOVERY_PERIOD_MS = 200_000;

/** Ends every fault and lets time pass. Nobody taps Retry, so the engine must recover by itself. */
async function runWithoutFaults(simulation: Simulation) {
  const { pending, stalled } = simulation.events;
  pending.push(...stalled.splice(0));
  await simulation.completeEvents();

  let hasPeriodEnded = false;
  setTimeout(() => (hasPeriodEnded = true), RECOVERY_PERIOD_MS);
  while (!hasPeriodEnded) {
    jest.advanceTimersToNextTimer();
    await simulation.runUntilIdle();
    await simulation.completeEvents();
  }
}

async function discardEveryFailedItem(simulation: Simulation) {
  while (getFailedItems(simulation).length > 0) {
    discardFailedItem(simulation, 0);
    await simulation.runUntilIdle();
    await runWithoutFaults(simulation);
  }
}

async function checkHistory(simulation: Simulation, commands: Command[]) {
  await simulation.launchApp();
  await runWithoutFaults(simulation);
  for (const command of commands) {
    await command.run(simulation);
    await simulation.runUntilIdle();
  }

  await runWithoutFaults(simulation);
  assertAppliedOrVisiblyRejected(simulation);
  assertEveryRejectionHasCause(simulation);
  assertNoRecordedPaymentIsRejected(simulation);

  await discardEveryFailedItem(simulation);
  assertAppliedOrVisiblyRejected(simulation);
  assertPhoneEqualsServer(simulation);

  // No event completes after this launch, so the phone shows only what it had stored.
  simulation.killApp({ doesWriteLand: false });
  await simulation.launchApp();
  assertPhoneEqualsServer(simulation);
}

/** Runs random interleavings of `roleCommands` with the worker's other taps and with faults. */
export function checkHistories(
  createSimulation: () => Simulation,
  roleCommands: WeightedCommand[],
) {
  const startTime = Date.now();
  const anyCommand = fc.oneof(...roleCommands, ...WORKER_COMMANDS, ...FAULT_COMMANDS);
  const anyHistory = fc.array(anyCommand, { maxLength: MAX_COMMAND_COUNT, size: 'max' });
  // Removes the backoff's jitter, so that a seed always replays the same history.
  jest.spyOn(Math, 'random').mockReturnValue(0);

  const property = fc.asyncProperty(anyHistory, async commands => {
    jest.setSystemTime(startTime);
    const simulation = createSimulation();
    try {
      await checkHistory(simulation, commands);
    } finally {
      simulation.killApp({ doesWriteLand: false });
    }
  });
  return fc.assert(property, {
    numRuns: HISTORY_COUNT,
    seed: HISTORY_SEED,
    includeErrorInReport: true,
  });
}
