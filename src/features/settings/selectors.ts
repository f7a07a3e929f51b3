import { createSelector } from 'reselect';
import type { Customer } from '../../domain/documents';
import type { LocalRecordKind } from '../../domain/localRecords';
import { getOriginalVisitId } from '../../domain/mutations/visitPlans';
import {
  findBlockers,
  findItemsDiscardedWith,
  getOutboxPhotoIds,
  type OutboxItem,
} from '../../domain/outbox';
import type { AccountState } from '../../store/accountStore';
import {
  selectIsCacheCurrent,
  selectIsOnline,
  selectUnacknowledgedItems,
} from '../../store/syncSelectors';
import { findObsoleteRecords } from '../../sync/retention';
import { findRetainedPhotoItems } from '../../sync/session/eraseAccount';

export interface OutboxEntry {
  item: OutboxItem;
  customer: Customer | undefined;
  /** The id of the failed item that this one waits behind. */
  blockerId: string | null;
  /** Leaves out the outbox, because the items behind a rejected payment are applied after it. */
  serverBalancePence: number;
}

/** Failed items first, then the others in send order. */
export const selectOutboxEntries = createSelector(
  [selectUnacknowledgedItems, (state: AccountState) => state.cachedDocuments.customers],
  (items, customers): OutboxEntry[] => {
    const blockers = findBlockers(items);
    const failedItems = items.filter(item => item.status === 'failed');
    const pendingItems = items.filter(item => item.status === 'pending');
    return [...failedItems, ...pendingItems].map(item => {
      const customer = customers.get(item.payload.customer_id);
      return {
        item,
        customer,
        blockerId: blockers.get(item.id)?.id ?? null,
        serverBalancePence: customer?.balance_pence ?? 0,
      };
    });
  },
);

export interface SyncSummary {
  /** Pending, failed and unreadable. */
  itemCount: number;
  unreadableCount: number;
  /** Submitted photos that stay on the phone because the build has no MediaStore. */
  retainedPhotoCount: number;
  isOnline: boolean;
  isCacheCurrent: boolean;
  lastSyncedAt: number | null;
}

function selectRetainedPhotoCount({ outbox, canUploadPhotos }: AccountState): number {
  return findRetainedPhotoItems(outbox, canUploadPhotos).length;
}

export function selectSyncSummary(state: AccountState): SyncSummary {
  return {
    itemCount: selectUnacknowledgedItems(state).length + state.unreadableRecordCount,
    unreadableCount: state.unreadableRecordCount,
    retainedPhotoCount: selectRetainedPhotoCount(state),
    isOnline: selectIsOnline(state),
    isCacheCurrent: selectIsCacheCurrent(state),
    lastSyncedAt: state.lastSyncedAt,
  };
}

export interface DiscardEffects {
  entry: OutboxEntry;
  deletedPhotoCount: number;
  /** The entries that wait behind `entry`, and are sent once it is discarded. */
  unblockedEntries: OutboxEntry[];
}

/** Null unless `itemId` names a failed item: a retry can succeed while the dialog is open. */
export const selectDiscardEffects = createSelector(
  [
    selectOutboxEntries,
    (state: AccountState) => state.outbox,
    (_state: AccountState, itemId: string | null) => itemId,
  ],
  (entries, outbox, itemId): DiscardEffects | null => {
    const entry = entries.find(({ item }) => item.id === itemId && item.status === 'failed');
    if (!entry) {
      return null;
    }
    const discardedItems = findItemsDiscardedWith(outbox, entry.item);
    return {
      entry,
      deletedPhotoCount: getOutboxPhotoIds(discardedItems).length,
      unblockedEntries: entries.filter(
        ({ item, blockerId }) => blockerId === itemId && !discardedItems.includes(item),
      ),
    };
  },
);

/** What signing out would erase before the server has it. */
export interface SignOutLosses {
  updateCount: number;
  photoCount: number;
  jobDraftCount: number;
  priceChangeCount: number;
  cardAttemptCount: number;
}

export function selectSignOutLosses(state: AccountState): SignOutLosses {
  const { outbox, records, documents } = state;
  const items = outbox.filter(item => item.status !== 'acknowledged');
  const queuedPhotoCount = getOutboxPhotoIds(items).length;
  const obsoleteIdsByKind = new Map(findObsoleteRecords(state));

  function countRecords(kind: LocalRecordKind): number {
    return records[kind].size - (obsoleteIdsByKind.get(kind)?.length ?? 0);
  }

  return {
    updateCount: items.length - queuedPhotoCount + state.unreadableRecordCount,
    photoCount: queuedPhotoCount - selectRetainedPhotoCount(state),
    jobDraftCount: countRecords('jobDrafts'),
    priceChangeCount: [...documents.visits.values()].filter(
      visit => visit.status === 'scheduled' && records.visitDrafts.has(getOriginalVisitId(visit)),
    ).length,
    cardAttemptCount: countRecords('cardAttempts'),
  };
}
