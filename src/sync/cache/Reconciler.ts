import { getDocumentPath, type DocumentKey } from '../../domain/documentKeys';
import { getMutationKeys } from '../../domain/mutations/mutationKeys';
import type { OutboxItem } from '../../domain/outbox';
import type { AccountApi } from '../../services/backend';
import type { Outbox } from '../outbox/Outbox';
import { RetryLoop } from '../RetryLoop';
import { applyTimeout } from '../timing';
import type { DocumentCache } from './DocumentCache';

/** Bounds one step, so that it fits within the request timeout on a slow connection. */
const MAX_STEP_SIZE = 50;

/**
 * Reads documents directly from the server: those on which a snapshot and the cache disagree, and
 * those of acknowledged items, which are then deleted from the outbox.
 */
export class Reconciler {
  private readonly loop = new RetryLoop(() => this.reconcileNext());
  private readonly requestedKeyByPath = new Map<string, DocumentKey>();
  private readonly reconciledItemIds = new Set<string>();

  constructor(
    private readonly api: AccountApi,
    private readonly cache: DocumentCache,
    private readonly outbox: Outbox,
  ) {}

  requestReads(keys: DocumentKey[]): void {
    keys.forEach(key => this.requestedKeyByPath.set(getDocumentPath(key), key));
    this.requestRun();
  }

  /** Reports items whose documents were read after their commit, and need no further read. */
  markReconciled(items: OutboxItem[]): void {
    items.forEach(item => this.reconciledItemIds.add(item.id));
  }

  async readIntoCache(keys: DocumentKey[]): Promise<void> {
    if (keys.length > 0) {
      const documentsAtStart = this.cache.documents;
      this.cache.applyReads(await applyTimeout(this.api.fetchDocuments(keys)), documentsAtStart);
    }
  }

  requestRun(): void {
    this.loop.requestRun();
  }

  retryNow(): void {
    this.loop.retryNow();
  }

  stop(): void {
    this.loop.stop();
  }

  private async reconcileNext(): Promise<boolean> {
    const readCount = await this.readRequestedKeys();
    const removedCount = await this.removeAcknowledgedItems();
    return readCount + removedCount > 0;
  }

  private async readRequestedKeys(): Promise<number> {
    const keys = [...this.requestedKeyByPath.values()].slice(0, MAX_STEP_SIZE);
    // Removed before the read, so that a request made during it causes another.
    keys.forEach(key => this.requestedKeyByPath.delete(getDocumentPath(key)));
    try {
      await this.readIntoCache(keys);
    } catch (error) {
      this.requestReads(keys);
      throw error;
    }
    return keys.length;
  }

  private async removeAcknowledgedItems(): Promise<number> {
    const items = this.outbox.items
      .filter(item => item.status === 'acknowledged')
      .slice(0, MAX_STEP_SIZE);
    if (items.length > 0) {
      const unreadItems = items.filter(item => !this.reconciledItemIds.has(item.id));
      await this.readIntoCache(unreadItems.flatMap(getMutationKeys));
      await this.cache.saveNow();
      await this.outbox.removeItems(items);
      items.forEach(item => this.reconciledItemIds.delete(item.id));
    }
    return items.length;
  }
}
