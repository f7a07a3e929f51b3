import {
  disableNetwork,
  enableNetwork,
  onSnapshot,
  type DocumentChange,
  type Firestore,
} from 'firebase/firestore';
import { parseDocument, type AnyDocument, type Profile } from '../domain/documents';
import type { DocumentQuery } from '../domain/queries';
import type { QueryObserver, Unsubscribe } from '../services/backend';
import { buildFirestoreQuery } from './firestoreQuery';

/** A listener is also briefly `fromCache` when it attaches and when the connection restarts. */
const OFFLINE_REPORT_DELAY_MS = 3000;

/** Delivers only server-confirmed snapshots. Offline, the SDK reports an empty `fromCache` result. */
export function subscribeToQuery(
  firestore: Firestore,
  profile: Profile,
  query: DocumentQuery,
  observer: QueryObserver,
): Unsubscribe {
  const ids = new Set<string>();
  const malformedIds = new Set<string>();
  const undeliveredChanges = new Map<string, AnyDocument>();
  let offlineTimer: ReturnType<typeof setTimeout> | undefined;

  function recordChange({ type, doc }: DocumentChange): void {
    malformedIds.delete(doc.id);
    undeliveredChanges.delete(doc.id);
    if (type === 'removed') {
      ids.delete(doc.id);
      return;
    }
    ids.add(doc.id);
    const document = parseDocument(query.collection, doc.id, doc.data());
    if (document) {
      undeliveredChanges.set(doc.id, document);
    } else {
      malformedIds.add(doc.id);
    }
  }

  const unsubscribe = onSnapshot(
    buildFirestoreQuery(firestore, profile, query),
    { includeMetadataChanges: true },
    snapshot => {
      clearTimeout(offlineTimer);
      snapshot.docChanges().forEach(recordChange);
      if (snapshot.metadata.fromCache) {
        offlineTimer = setTimeout(() => observer.onOffline(), OFFLINE_REPORT_DELAY_MS);
        return;
      }
      const changedDocuments = [...undeliveredChanges.values()];
      undeliveredChanges.clear();
      observer.onSnapshot({ changedDocuments, ids, malformedIds });
    },
    () => {
      clearTimeout(offlineTimer);
      observer.onError();
    },
  );

  return () => {
    clearTimeout(offlineTimer);
    unsubscribe();
  };
}

export async function restartConnection(firestore: Firestore): Promise<void> {
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}
