import { createStore } from 'zustand/vanilla';
import { addCalendarDays, getDayStart, getToday } from '../domain/dates';
import type { DocumentKey } from '../domain/documentKeys';
import type { Profile } from '../domain/documents';
import type { DocumentQuery } from '../domain/queries';
import type { AccountApi, Unsubscribe } from '../services/backend';
import type { Services } from '../services/services';
import type { AccountState, AccountStore } from '../store/accountStore';
import { DocumentCache } from './cache/DocumentCache';
import { Reconciler } from './cache/Reconciler';
import { Subscriptions } from './cache/Subscriptions';
import { OutageRecovery } from './OutageRecovery';
import { ActionQueue } from './outbox/ActionQueue';
import { Outbox } from './outbox/Outbox';
import { OutboxReplay } from './outbox/OutboxReplay';
import { waitUntilSent } from './outbox/waitUntilSent';
import { findObsoleteRecords, findUnusedDocuments, getUsedPhotoIds } from './retention';
import { RetryLoop } from './RetryLoop';
import { MutationSender } from './sending/MutationSender';
import { PhotoSender } from './sending/PhotoSender';
import { SendQueue, type Sender } from './sending/SendQueue';
import { AccountStorage, type StoredValues } from './storage/AccountStorage';
import { LocalRecordStore } from './storage/LocalRecordStore';
import type { Timer } from './timing';

export type SyncServices = Pick<
  Services,
  'backend' | 'storage' | 'connectivity' | 'photoFiles' | 'mediaStore'
>;

type StoredState = Pick<
  AccountState,
  'documents' | 'cachedDocuments' | 'outbox' | 'records' | 'loadedQueryKeys' | 'lastSyncedAt'
>;

/** Connects one account's storage, store and server. docs/architecture.md states its guarantees. */
export class SyncEngine {
  readonly store: AccountStore;
  readonly actions: ActionQueue;
  readonly records: LocalRecordStore;
  /** Photos whose files the clean-up keeps although no stored record may name them. */
  readonly retainedPhotoIds = new Set<string>();
  private readonly api: AccountApi;
  private readonly cache: DocumentCache;
  private readonly outbox: Outbox;
  private readonly replay: OutboxReplay;
  private readonly reconciler: Reconciler;
  private readonly subscriptions: Subscriptions;
  private readonly recovery: OutageRecovery;
  private readonly sendQueues: SendQueue[];
  private readonly cleanupLoop = new RetryLoop(() => this.deleteUnusedData().then(() => false));
  private midnightTimer: Timer | undefined;
  private unsubscribeFromConnectivity: Unsubscribe | undefined;

  /** Reads the account from storage. Makes no network call. */
  static async loadAccount(services: SyncServices, profile: Profile): Promise<SyncEngine> {
    const storage = new AccountStorage(services.storage, profile.id);
    return new SyncEngine(services, profile, storage, await storage.readValues());
  }

  private constructor(
    private readonly services: SyncServices,
    profile: Profile,
    private readonly storage: AccountStorage,
    storedValues: StoredValues,
  ) {
    const publishState = (): void => this.store.setState(this.getStoredState());
    this.api = services.backend.createAccountApi(profile);
    this.cache = new DocumentCache(storage, storedValues, publishState);
    this.outbox = new Outbox(storage, storedValues, publishState);
    this.records = new LocalRecordStore(storage, storedValues, publishState);
    this.replay = new OutboxReplay(profile);
    this.store = createStore<AccountState>(() => ({
      ...this.getStoredState(),
      profile,
      today: getToday(),
      undoableActionId: null,
      uploadingPhotoId: null,
      canUploadPhotos: services.mediaStore !== null,
      listenerStates: new Map(),
      hasConnectivity: true,
      malformedDocumentCount: 0,
      unreadableRecordCount: this.outbox.unreadableCount + this.records.unreadableCount,
    }));

    const { api, store, cache, outbox } = this;
    this.actions = new ActionQueue(store, outbox, services.photoFiles, () => this.requestSend());
    this.reconciler = new Reconciler(api, cache, outbox);
    this.recovery = new OutageRecovery(api, () => this.retryRequests());
    this.subscriptions = new Subscriptions(api, store, cache, this.reconciler, state =>
      this.recovery.handleListenerState(state),
    );
    const senders: Sender[] = [new MutationSender(api, store, cache, this.reconciler)];
    if (services.mediaStore) {
      senders.push(new PhotoSender(api, store, services.photoFiles, services.mediaStore));
    }
    this.sendQueues = senders.map(
      sender => new SendQueue(outbox, sender, this.recovery, () => this.handleBatchSent()),
    );
  }

  start(): void {
    this.unsubscribeFromConnectivity = this.services.connectivity.subscribe(hasConnectivity =>
      this.handleConnectivityChange(hasConnectivity),
    );
    // A delayed request can record a payment that is held as rejected. See needsWorkerDecision.
    this.store.subscribe((state, previousState) => {
      if (state.cachedDocuments.payments !== previousState.cachedDocuments.payments) {
        this.requestSend();
      }
    });
    this.startDay();
    this.handleBatchSent();
  }

  /** Stops all activity. Responses that arrive afterwards are not stored. */
  async close(): Promise<void> {
    clearTimeout(this.midnightTimer);
    this.unsubscribeFromConnectivity?.();
    this.sendQueues.forEach(queue => queue.stop());
    this.subscriptions.stop();
    this.reconciler.stop();
    this.cleanupLoop.stop();
    this.cache.stop();
    await this.actions.endUndoWindow();
    await this.storage.close();
  }

  /** Tries every request and listener at once, whatever NetInfo reports. */
  async retryNow(): Promise<void> {
    await this.recovery.restartConnection();
    this.subscriptions.retryNow();
    this.sendQueues.forEach(queue => queue.restartNow());
    this.reconciler.retryNow();
  }

  handleForeground(): Promise<void> {
    this.checkDate();
    return this.retryNow();
  }

  /** The system may kill a background app without notice, so nothing is left waiting on a timer. */
  handleBackground(): Promise<void> {
    this.cache.requestSave();
    return this.actions.endUndoWindow();
  }

  subscribeToQuery(query: DocumentQuery): Unsubscribe {
    return this.subscriptions.addScreenQuery(query);
  }

  /** Reads documents from the server into the cache. Rejects when the server is unreachable. */
  refreshDocuments(keys: DocumentKey[]): Promise<void> {
    return this.reconciler.readIntoCache(keys);
  }

  /**
   * Sends the items that touch `keys`, then reads those documents from the server.
   * `blocked` means that one of the items is rejected or waits behind a rejected item.
   */
  async confirmDocuments(keys: DocumentKey[]): Promise<'confirmed' | 'blocked' | 'unreachable'> {
    await this.actions.endUndoWindow();
    this.sendQueues.forEach(queue => queue.retryNow());
    try {
      if (!(await waitUntilSent(this.store, keys))) {
        return 'blocked';
      }
      await this.reconciler.readIntoCache(keys);
      return 'confirmed';
    } catch {
      return 'unreachable';
    }
  }

  private getStoredState(): StoredState {
    return {
      documents: this.replay.getDocuments(this.cache.documents, this.outbox.items),
      cachedDocuments: this.cache.documents,
      outbox: this.outbox.items,
      records: this.records.records,
      loadedQueryKeys: this.cache.loadedQueryKeys,
      lastSyncedAt: this.cache.lastSyncedAt,
    };
  }

  private requestSend(): void {
    this.sendQueues.forEach(queue => queue.requestSend());
  }

  private retryRequests(): void {
    this.sendQueues.forEach(queue => queue.retryNow());
    this.reconciler.retryNow();
  }

  private handleBatchSent(): void {
    this.reconciler.retryNow();
    this.requestSend();
  }

  private handleConnectivityChange(hasConnectivity: boolean): void {
    const isReconnection = hasConnectivity && !this.store.getState().hasConnectivity;
    this.store.setState({ hasConnectivity });
    if (isReconnection) {
      this.retryNow();
    }
  }

  private checkDate(): void {
    if (getToday() === this.store.getState().today) {
      this.scheduleDateCheck();
    } else {
      this.startDay();
    }
  }

  private startDay(): void {
    this.store.setState({ today: getToday() });
    this.subscriptions.updateListeners();
    this.cleanupLoop.requestRun();
    this.scheduleDateCheck();
  }

  private scheduleDateCheck(): void {
    const nextMidnight = getDayStart(addCalendarDays(getToday(), 1));
    clearTimeout(this.midnightTimer);
    this.midnightTimer = setTimeout(() => this.checkDate(), nextMidnight.getTime() - Date.now());
  }

  private async deleteUnusedData(): Promise<void> {
    const { photoFiles } = this.services;
    const uid = this.store.getState().profile.id;
    const storedPhotoIds = await photoFiles.listPhotoIds(uid);

    for (const [kind, ids] of findObsoleteRecords(this.store.getState())) {
      await Promise.all(ids.map(id => this.records.updateRecord(kind, id, () => null)));
    }

    const queries = this.subscriptions.getQueries();
    this.cache.evictDocuments(
      findUnusedDocuments(this.cache.documents, queries, this.store.getState()),
      new Set(queries.map(query => query.key)),
    );

    // An unreadable record may name any file.
    if (this.store.getState().unreadableRecordCount === 0) {
      const usedPhotoIds = getUsedPhotoIds(this.store.getState());
      const unusedPhotoIds = storedPhotoIds.filter(
        id => !usedPhotoIds.has(id) && !this.retainedPhotoIds.has(id),
      );
      await Promise.all(unusedPhotoIds.map(id => photoFiles.deletePhoto(uid, id)));
    }
  }
}
