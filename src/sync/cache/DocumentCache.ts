import isDeepEqual from 'fast-deep-equal';
import pLimit from 'p-limit';
import type { DocumentKey } from '../../domain/documentKeys';
import type { AnyDocument } from '../../domain/documents';
import { DocumentSetEditor, getDocument, type DocumentSet } from '../../domain/documentSet';
import { runQuery, type DocumentQuery } from '../../domain/queries';
import type { ServerRead } from '../../domain/serverData';
import type { QuerySnapshot } from '../../services/backend';
import { RetryLoop } from '../RetryLoop';
import type { AccountStorage, StoredValues } from '../storage/AccountStorage';
import type { Timer } from '../timing';
import { CacheStorage, type CacheContents } from './CacheStorage';

/** Lets the screen render a change first, and groups a burst of snapshots into one write. */
const SAVE_DELAY_MS = 100;

function isNewer(document: AnyDocument, other: AnyDocument): boolean {
  return (document.updated_at ?? 0) > (other.updated_at ?? 0);
}

/** The phone's copy of the server's documents. */
export class DocumentCache implements CacheContents {
  documents: DocumentSet;
  loadedQueryKeys: ReadonlySet<string>;
  lastSyncedAt: number | null;
  private readonly cacheStorage: CacheStorage;
  private readonly runInOrder = pLimit(1);
  private readonly saveLoop = new RetryLoop(() => this.saveNow().then(() => false));
  private saveTimer: Timer | undefined;

  constructor(
    storage: AccountStorage,
    storedValues: StoredValues,
    private readonly onChange: () => void,
  ) {
    this.cacheStorage = new CacheStorage(storage);
    const contents = this.cacheStorage.loadContents(storedValues);
    this.documents = contents.documents;
    this.loadedQueryKeys = contents.loadedQueryKeys;
    this.lastSyncedAt = contents.lastSyncedAt;
  }

  /**
   * A snapshot can be older than a direct read or than another listener's snapshot, so it never
   * deletes a document or replaces a newer one. Returns the keys where it disagrees with the cache,
   * for the caller to read directly.
   */
  applySnapshot(query: DocumentQuery, snapshot: QuerySnapshot): DocumentKey[] {
    const { collection, jobId } = query;
    const editor = new DocumentSetEditor(this.documents);
    const disputedIds: string[] = [];

    for (const document of snapshot.changedDocuments) {
      const cachedDocument = this.documents[collection].get(document.id);
      if (cachedDocument && isNewer(cachedDocument, document)) {
        disputedIds.push(document.id);
      } else if (!isDeepEqual(cachedDocument, document)) {
        editor.setDocument(collection, document);
      }
    }

    for (const { id } of runQuery(editor.documents, query)) {
      if (!snapshot.ids.has(id)) {
        disputedIds.push(id);
      }
    }

    if (!this.loadedQueryKeys.has(query.key)) {
      this.loadedQueryKeys = new Set([...this.loadedQueryKeys, query.key]);
    }
    this.lastSyncedAt = Date.now();
    this.commitEdits(editor);
    return disputedIds.map(id => ({ collection, id, jobId }));
  }

  /**
   * A direct read is at least as new as `documentsAtStart`, the cache when it was requested.
   * Against a document that arrived since then, `updated_at` decides.
   */
  applyReads(reads: ServerRead[], documentsAtStart: DocumentSet): void {
    const editor = new DocumentSetEditor(this.documents);
    for (const { key, document } of reads) {
      const cachedDocument = getDocument(this.documents, key);
      const isReadNewest =
        cachedDocument === getDocument(documentsAtStart, key) ||
        (document && cachedDocument && isNewer(document, cachedDocument));
      if (!isReadNewest) {
        continue;
      }
      if (!document) {
        editor.deleteDocument(key);
      } else if (!isDeepEqual(cachedDocument, document)) {
        editor.setDocument(key.collection, document);
      }
    }
    this.lastSyncedAt = Date.now();
    this.commitEdits(editor);
  }

  evictDocuments(keys: DocumentKey[], retainedQueryKeys: ReadonlySet<string>): void {
    const editor = new DocumentSetEditor(this.documents);
    keys.forEach(key => editor.deleteDocument(key));
    this.loadedQueryKeys = new Set(
      [...this.loadedQueryKeys].filter(key => retainedQueryKeys.has(key)),
    );
    this.commitEdits(editor);
  }

  /** Saves in the background, and retries if the storage write fails. */
  requestSave(): void {
    clearTimeout(this.saveTimer);
    this.saveTimer = undefined;
    this.saveLoop.requestRun();
  }

  /** Resolves once everything in the cache at the time of the call is in storage. */
  saveNow(): Promise<void> {
    return this.runInOrder(() => this.cacheStorage.saveContents(this));
  }

  stop(): void {
    clearTimeout(this.saveTimer);
    this.saveLoop.stop();
  }

  private commitEdits(editor: DocumentSetEditor): void {
    this.documents = editor.documents;
    this.cacheStorage.markChanged(editor.changedKeys, editor.documents);
    this.saveTimer ??= setTimeout(() => this.requestSave(), SAVE_DELAY_MS);
    this.onChange();
  }
}
