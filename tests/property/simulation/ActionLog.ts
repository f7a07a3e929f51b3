import { isDeepStrictEqual } from 'node:util';
import type { Mutation } from '../../../src/domain/mutations/mutation';

/**
 * What the worker was told about a mutation.
 * - `confirmed`: it was saved, so it must be applied or visibly rejected.
 * - `cancelled`: it was refused, not saved or undone, so it must never be applied.
 * - `uncertain`: the app has not answered, or the worker discarded it. Either outcome is right.
 */
export type EntryStatus = 'confirmed' | 'cancelled' | 'uncertain';

export interface LogEntry {
  mutation: Mutation;
  status: EntryStatus;
  actionId?: string;
}

export function isSameMutation(first: Mutation, second: Mutation) {
  return first.kind === second.kind && isDeepStrictEqual(first.payload, second.payload);
}

export function setStatus(entries: LogEntry[], status: EntryStatus) {
  entries.forEach(entry => Object.assign(entry, { status }));
}

/** What people did during one history. It outlives restarts and reads nothing from the engine. */
export class ActionLog {
  readonly entries: LogEntry[] = [];
  readonly otherPhoneMutations: Mutation[] = [];
  /** Customers whose documents the office or the other phone changed. Only these can conflict. */
  readonly contestedCustomerIds = new Set<string>();

  getEntries(...statuses: EntryStatus[]) {
    return this.entries.filter(entry => statuses.includes(entry.status));
  }

  /** Every mutation that the server is entitled to apply. */
  getSendableMutations() {
    const entries = this.getEntries('confirmed', 'uncertain');
    return [...entries.map(entry => entry.mutation), ...this.otherPhoneMutations];
  }

  /** Nothing can conflict with these, so they must be on screen from their confirmation on. */
  getUncontestedMutations() {
    return this.getEntries('confirmed')
      .map(entry => entry.mutation)
      .filter(({ payload }) => !this.contestedCustomerIds.has(payload.customer_id));
  }
}
