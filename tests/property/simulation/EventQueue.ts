export const NETWORK_EVENT_KINDS = [
  'writeRequest',
  'writeResponse',
  'readRequest',
  'readResponse',
  'snapshot',
] as const;

export type EventKind = 'storageWrite' | (typeof NETWORK_EVENT_KINDS)[number];

/** One asynchronous step of the storage or the network. Nothing happens until a command says so. */
export interface PendingEvent {
  kind: EventKind;
  complete(): void;
  /** The phone receives an error. */
  fail(): void;
  /** The phone is not told. By default the event just disappears. */
  drop?(): void;
  /** Present on a request that the network can deliver twice. Its response goes nowhere. */
  duplicate?: PendingEvent;
}

export class EventQueue {
  /** Oldest first. */
  readonly pending: PendingEvent[] = [];
  /** Set aside, so that later events and timeouts overtake them. */
  readonly stalled: PendingEvent[] = [];

  takeOldest(kind: EventKind) {
    const index = this.pending.findIndex(event => event.kind === kind);
    return index === -1 ? undefined : this.pending.splice(index, 1)[0];
  }
}
