import { addCalendarDays } from '../../domain/dates';
import {
  buildBaseQueries,
  buildCustomerQuery,
  buildJobPhotosQuery,
  type DocumentQuery,
} from '../../domain/queries';
import { isJobOpen } from '../../domain/schedule';
import type { AccountApi, QuerySnapshot, Unsubscribe } from '../../services/backend';
import type { AccountStore, ListenerState } from '../../store/accountStore';
import type { DocumentCache } from './DocumentCache';
import { QueryListener } from './QueryListener';
import type { Reconciler } from './Reconciler';

/** Keeps one listener attached for each query that the account or an open screen needs. */
export class Subscriptions {
  private readonly listenerByKey = new Map<string, QueryListener>();
  private readonly screenQueries: DocumentQuery[] = [];
  private readonly requestedCustomerIds = new Set<string>();
  private isStopped = false;

  constructor(
    private readonly api: AccountApi,
    private readonly store: AccountStore,
    private readonly cache: DocumentCache,
    private readonly reconciler: Reconciler,
    private readonly onListenerState: (state: ListenerState) => void,
  ) {}

  getQueries(): DocumentQuery[] {
    const { profile, today } = this.store.getState();
    return [...buildBaseQueries(profile, today), ...this.buildJobQueries(), ...this.screenQueries];
  }

  addScreenQuery(query: DocumentQuery): Unsubscribe {
    this.screenQueries.push(query);
    this.updateListeners();
    return () => {
      this.screenQueries.splice(this.screenQueries.indexOf(query), 1);
      this.updateListeners();
    };
  }

  updateListeners(): void {
    const queries = this.isStopped ? [] : this.getQueries();
    const queryKeys = new Set(queries.map(query => query.key));
    this.listenerByKey.forEach((listener, key) => {
      if (!queryKeys.has(key)) {
        listener.stop();
        this.listenerByKey.delete(key);
      }
    });
    queries.forEach(query => this.attachListener(query));
    this.publishStates();
  }

  retryNow(): void {
    this.listenerByKey.forEach(listener => listener.start());
  }

  stop(): void {
    this.isStopped = true;
    this.updateListeners();
  }

  /** The customer and the photos of each job that could be worked next, to have them offline. */
  private buildJobQueries(): DocumentQuery[] {
    const tomorrow = addCalendarDays(this.store.getState().today, 1);
    return [...this.cache.documents.jobs.values()]
      .filter(job => isJobOpen(job) && job.date <= tomorrow)
      .flatMap(job => [buildCustomerQuery(job.customer_id), buildJobPhotosQuery(job.id)]);
  }

  private attachListener(query: DocumentQuery): void {
    if (this.listenerByKey.has(query.key)) {
      return;
    }
    const listener = new QueryListener(this.api, query, {
      onSnapshot: snapshot => this.handleSnapshot(query, snapshot),
      onStateChange: state => {
        this.publishStates();
        this.onListenerState(state);
      },
    });
    this.listenerByKey.set(query.key, listener);
    listener.start();
  }

  private handleSnapshot(query: DocumentQuery, snapshot: QuerySnapshot): void {
    this.reconciler.requestReads(this.cache.applySnapshot(query, snapshot));
    if (query.collection === 'jobs') {
      this.updateListeners();
      this.requestJobCustomers();
    }
  }

  /** Reads each job's customer once, because a listener for every one would be too many. */
  private requestJobCustomers(): void {
    const newIds = [...this.cache.documents.jobs.values()]
      .map(job => job.customer_id)
      .filter(id => !this.requestedCustomerIds.has(id));
    newIds.forEach(id => this.requestedCustomerIds.add(id));
    this.reconciler.requestReads(newIds.map(id => ({ collection: 'customers', id })));
  }

  private publishStates(): void {
    const listeners = [...this.listenerByKey.values()];
    this.store.setState({
      listenerStates: new Map(listeners.map(({ query, state }) => [query.key, state])),
      malformedDocumentCount: new Set(listeners.flatMap(listener => listener.malformedIds)).size,
    });
  }
}
