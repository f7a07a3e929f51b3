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
  private readonly readLoop = new RetryLoop(() => this.readNextDocuments());
  /** Never waits for a read: an item replayed for too long drops out of balance_entry_ids. */
  private readonly removalLoop = new RetryLoop(() => this.removeReconciledItems());
  private readonly requestedKeyByPath = new Map<string, DocumentKey>();
  private readonly reconciledItemIds = new Set<string>();

  constructor(
    private readonly api: AccountApi,
    private readonly cache: DocumentCache,
    private readonly outbox: Outbox,
  ) {}

  requestReads(keys: DocumentKey[]): void {
    keys.forEach(key => this.requestedKeyByPath.set(getDocumentPath(key), key));
    this.readLoop.requestRun();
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
    this.readLoop.requestRun();
    this.removalLoop.requestRun();
  }

  retryNow(): void {
    this.readLoop.retryNow();
    this.removalLoop.retryNow();
  }

  stop(): void {
    this.readLoop.stop();
    this.removalLoop.stop();
  }

  private async readNextDocuments(): Promise<boolean> {
    const keyCount = await this.readRequestedKeys();
    const itemCount = await this.readAcknowledgedItems();
    return keyCount + itemCount > 0;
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

  private async readAcknowledgedItems(): Promise<number> {
    const items = this.getAcknowledgedItems()
      .filter(item => !this.reconciledItemIds.has(item.id))
      .slice(0, MAX_STEP_SIZE);
    await this.readIntoCache(items.flatMap(getMutationKeys));
    this.markReconciled(items);
    this.removalLoop.requestRun();
    return items.length;
  }

  private async removeReconciledItems(): Promise<boolean> {
    const items = this.getAcknowledgedItems().filter(item => this.reconciledItemIds.has(item.id));
    if (items.length > 0) {
      await this.cache.saveNow();
      await this.outbox.removeItems(items);
      items.forEach(item => this.reconciledItemIds.delete(item.id));
    }
    return items.length > 0;
  }

  private getAcknowledgedItems(): OutboxItem[] {
    return this.outbox.items.filter(item => item.status === 'acknowledged');
  }
}
