import { z } from 'zod/v3';
import type { DocumentKey } from '../../domain/documentKeys';
import { COLLECTION_NAMES, type AnyDocument, type CollectionName } from '../../domain/documents';
import { EMPTY_DOCUMENT_SET, type DocumentSet } from '../../domain/documentSet';
import { getEntriesUnder, type AccountStorage, type StoredValues } from '../storage/AccountStorage';
import { decodeValue } from '../storage/storageFormat';
import { PageTable, type Page } from './PageTable';

export interface CacheContents {
  documents: DocumentSet;
  loadedQueryKeys: ReadonlySet<string>;
  lastSyncedAt: number | null;
}

const INDEX_KEY = 'cache/index';

const indexSchema = z.object({
  loaded_query_keys: z.array(z.string()),
  last_synced_at: z.number().nullable(),
});

// Documents were validated before they were cached. Doing so again would dominate start-up.
const pageSchema = z.custom<AnyDocument[]>(
  value => Array.isArray(value) && value.every(document => typeof document?.id === 'string'),
);

/** Stores the cache in pages and rewrites only the pages whose documents changed. */
export class CacheStorage {
  private readonly tables = new Map<CollectionName, PageTable>();
  private readonly dirtyPages = new Set<Page>();

  constructor(private readonly storage: AccountStorage) {}

  /** A collection with an unreadable page counts as not loaded until it is fetched again. */
  loadContents(storedValues: StoredValues): CacheContents {
    const index = decodeValue(storedValues.get(INDEX_KEY), indexSchema);
    let loadedQueryKeys = index?.loaded_query_keys ?? [];
    let documents = EMPTY_DOCUMENT_SET;

    for (const collection of COLLECTION_NAMES) {
      const table = this.getTable(collection);
      const documentsById = new Map<string, AnyDocument>();
      for (const [pageIndex, text] of getEntriesUnder(storedValues, `cache/${collection}/`)) {
        const page = table.getPage(Number(pageIndex));
        const pageDocuments = decodeValue(text, pageSchema);
        if (!pageDocuments) {
          this.dirtyPages.add(page);
          loadedQueryKeys = loadedQueryKeys.filter(key => !key.startsWith(collection));
        }
        pageDocuments?.forEach(document => {
          documentsById.set(document.id, document);
          table.addId(page, document.id);
        });
      }
      documents = { ...documents, [collection]: documentsById };
    }

    return {
      documents,
      loadedQueryKeys: new Set(loadedQueryKeys),
      lastSyncedAt: index?.last_synced_at ?? null,
    };
  }

  markChanged(keys: DocumentKey[], documents: DocumentSet): void {
    for (const { collection, id } of keys) {
      const table = this.getTable(collection);
      this.dirtyPages.add(documents[collection].has(id) ? table.assignId(id) : table.removeId(id));
    }
  }

  async saveContents({ documents, loadedQueryKeys, lastSyncedAt }: CacheContents): Promise<void> {
    const pages = [...this.dirtyPages];
    this.dirtyPages.clear();
    try {
      await this.storage.writeValues([
        [INDEX_KEY, { loaded_query_keys: [...loadedQueryKeys], last_synced_at: lastSyncedAt }],
        ...pages.map(({ storageKey, collection, ids }): [string, unknown] => [
          storageKey,
          [...ids].map(id => documents[collection].get(id)),
        ]),
      ]);
    } catch (error) {
      pages.forEach(page => this.dirtyPages.add(page));
      throw error;
    }
  }

  private getTable(collection: CollectionName): PageTable {
    const table = this.tables.get(collection) ?? new PageTable(collection);
    this.tables.set(collection, table);
    return table;
  }
}
