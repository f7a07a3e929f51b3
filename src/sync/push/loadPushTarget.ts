import type { DocumentKey } from '../../domain/documentKeys';
import type { CollectionName, Customer, DocumentTypes } from '../../domain/documents';
import { getDocument } from '../../domain/documentSet';
import type { PushMessage } from '../../services/vendors';
import type { SyncEngine } from '../SyncEngine';

interface LoadedPushTarget {
  customer: Customer | undefined;
  /** The job's description or the message's body. */
  text: string;
}

/**
 * Reads the target into the cache, because a push can arrive before the listener's snapshot.
 * Resolves to null when the signed-in account cannot open it, as when the push was sent to a token
 * that another account left behind.
 */
export async function loadPushTarget(
  engine: SyncEngine,
  { type, id }: PushMessage['target'],
): Promise<LoadedPushTarget | null> {
  async function loadDocument<C extends CollectionName>(
    key: DocumentKey<C>,
  ): Promise<DocumentTypes[C] | undefined> {
    if (!getDocument(engine.store.getState().documents, key)) {
      // After a failed read there is no toast, and the listener delivers the document later.
      await engine.refreshDocuments([key]).catch(() => {});
    }
    return getDocument(engine.store.getState().documents, key);
  }

  const expectedRole = type === 'job' ? 'dispatched' : 'round';
  if (engine.store.getState().profile.role !== expectedRole) {
    return null;
  }
  const document = await loadDocument({ collection: type === 'job' ? 'jobs' : 'messages', id });
  if (!document) {
    return null;
  }
  return {
    customer: await loadDocument({ collection: 'customers', id: document.customer_id }),
    text: 'body' in document ? document.body : document.description,
  };
}
