import type { DocumentQuery } from '../../../src/domain/queries';
import type { AccountApi, QueryObserver, QuerySnapshot } from '../../../src/services/backend';
import type { MediaStore } from '../../../src/services/vendors';
import type { EventQueue } from './EventQueue';

/** What a listener reports after reconnecting: the net change, without the steps between. */
function mergeSnapshots(snapshots: QuerySnapshot[]): QuerySnapshot {
  const latest = snapshots.at(-1);
  const changes = snapshots.flatMap(snapshot => snapshot.changedDocuments);
  const latestChanges = [...new Map(changes.map(document => [document.id, document])).values()];
  return { ...latest, changedDocuments: latestChanges.filter(({ id }) => latest.ids.has(id)) };
}

/**
 * Makes each request, response and snapshot an event. Once `killSignal` aborts, a request can
 * still reach the server, but nothing reaches the phone.
 */
export class SteppedNetwork {
  constructor(
    private readonly events: EventQueue,
    private readonly killSignal: AbortSignal,
  ) {}

  wrapAccountApi(api: AccountApi): AccountApi {
    return {
      ...api,
      subscribeToQuery: (query, observer) => this.subscribeToQuery(api, query, observer),
      fetchQuery: query => this.deferRequest('read', () => api.fetchQuery(query)),
      fetchDocuments: keys => this.deferRequest('read', () => api.fetchDocuments(keys)),
      // A transaction's commit has preconditions, so Firestore itself refuses a duplicate.
      commitPlan: computePlan => this.deferRequest('write', () => api.commitPlan(computePlan)),
      applyBalanceMutations: mutations =>
        this.deferRequest('write', () => api.applyBalanceMutations(mutations), {
          canDuplicate: true,
        }),
    };
  }

  wrapMediaStore(mediaStore: MediaStore): MediaStore {
    return {
      upload: (localUri, key) => this.deferRequest('write', () => mediaStore.upload(localUri, key)),
      remove: key => this.deferRequest('write', () => mediaStore.remove(key)),
      getUrl: mediaStore.getUrl,
    };
  }

  private deferRequest<T>(
    access: 'read' | 'write',
    handleRequest: () => Promise<T>,
    { canDuplicate = false } = {},
  ) {
    return new Promise<T>((resolve, reject) => {
      const failRequest = () =>
        this.killSignal.aborted || reject(new Error('Injected network failure'));
      const deferResponse = (response: T) =>
        this.events.pending.push({
          kind: `${access}Response`,
          complete: () => this.killSignal.aborted || resolve(response),
          fail: failRequest,
        });
      const kind = `${access}Request` as const;
      this.events.pending.push({
        kind,
        complete: () => handleRequest().then(deferResponse),
        fail: failRequest,
        duplicate: canDuplicate ? { kind, complete: handleRequest, fail() {} } : undefined,
      });
    });
  }

  /** One listener's snapshots keep their order. Those of different listeners do not. */
  private subscribeToQuery(api: AccountApi, query: DocumentQuery, observer: QueryObserver) {
    const snapshots: QuerySnapshot[] = [];
    let isSubscribed = true;
    const isListening = () => isSubscribed && !this.killSignal.aborted;

    const deferDelivery = (takeSnapshot = () => snapshots.shift()) => {
      this.events.pending.push({
        kind: 'snapshot',
        complete() {
          if (isListening()) {
            observer.onSnapshot(takeSnapshot());
            if (snapshots.length > 0) {
              deferDelivery();
            }
          }
        },
        fail: () => isListening() && observer.onError(),
        drop() {
          if (isListening()) {
            observer.onOffline();
            deferDelivery(() => mergeSnapshots(snapshots.splice(0)));
          }
        },
      });
    };

    const unsubscribe = api.subscribeToQuery(query, {
      ...observer,
      onSnapshot(snapshot) {
        snapshots.push(snapshot);
        if (snapshots.length === 1) {
          deferDelivery();
        }
      },
    });
    return () => {
      isSubscribed = false;
      unsubscribe();
    };
  }
}
