import type { DocumentQuery } from '../../domain/queries';
import type { AccountApi, QuerySnapshot, Unsubscribe } from '../../services/backend';
import type { ListenerState } from '../../store/accountStore';
import { getBackoffMs, type Timer } from '../timing';

interface QueryListenerCallbacks {
  onSnapshot(snapshot: QuerySnapshot): void;
  onStateChange(state: ListenerState): void;
}

/** Listens to one query, and subscribes again whenever the server ends the listener. */
export class QueryListener {
  state: ListenerState = 'connecting';
  malformedIds: string[] = [];
  private failureCount = 0;
  private retryTimer: Timer | undefined;
  private unsubscribe: Unsubscribe | undefined;

  constructor(
    private readonly api: AccountApi,
    readonly query: DocumentQuery,
    private readonly callbacks: QueryListenerCallbacks,
  ) {}

  /** Does nothing while the listener is attached. */
  start(): void {
    clearTimeout(this.retryTimer);
    this.unsubscribe ??= this.api.subscribeToQuery(this.query, {
      onSnapshot: snapshot => this.handleSnapshot(snapshot),
      onOffline: () => this.setState('offline'),
      onError: () => this.handleError(),
    });
  }

  stop(): void {
    clearTimeout(this.retryTimer);
    this.unsubscribe?.();
    this.unsubscribe = undefined;
  }

  private handleSnapshot(snapshot: QuerySnapshot): void {
    this.failureCount = 0;
    this.malformedIds = [...snapshot.malformedIds];
    this.callbacks.onSnapshot(snapshot);
    this.setState('live');
  }

  private handleError(): void {
    this.stop();
    this.failureCount += 1;
    this.retryTimer = setTimeout(() => this.start(), getBackoffMs(this.failureCount));
    this.setState('failed');
  }

  private setState(state: ListenerState): void {
    this.state = state;
    this.callbacks.onStateChange(state);
  }
}
