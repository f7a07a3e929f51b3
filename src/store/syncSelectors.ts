import { createSelector } from 'reselect';
import { getMutationKeys } from '../domain/mutations/mutationKeys';
import { buildBaseQueries } from '../domain/queries';
import type { AccountState } from './accountStore';

/** `unavailable`: not on the phone, and no connection. `failed`: the server refused the query. */
export type QueryStatus = 'loaded' | 'loading' | 'unavailable' | 'failed';

/** Pending and failed items. Photos do not count in a build that cannot upload them. */
export const selectUnacknowledgedItems = createSelector(
  [(state: AccountState) => state.outbox, (state: AccountState) => state.canUploadPhotos],
  (outbox, canUploadPhotos) =>
    outbox.filter(
      item => item.status !== 'acknowledged' && (canUploadPhotos || item.kind !== 'uploadPhoto'),
    ),
);

export const selectPendingCount = createSelector(
  [selectUnacknowledgedItems],
  items => items.filter(item => item.status === 'pending').length,
);

export function selectFailedCount(state: AccountState): number {
  const rejectedCount = selectUnacknowledgedItems(state).length - selectPendingCount(state);
  return rejectedCount + state.unreadableRecordCount;
}

const selectSyncStatusByDocumentId = createSelector([selectUnacknowledgedItems], items => {
  const statusById = new Map<string, 'pending' | 'failed'>();
  for (const item of items) {
    for (const { id } of getMutationKeys(item)) {
      if (statusById.get(id) !== 'failed') {
        statusById.set(id, item.status === 'failed' ? 'failed' : 'pending');
      }
    }
  }
  return statusById;
});

/** Null when the server has every change to the document, a job's photos included. */
export function selectDocumentSyncStatus(
  state: AccountState,
  documentId: string,
): 'pending' | 'failed' | null {
  return selectSyncStatusByDocumentId(state).get(documentId) ?? null;
}

const selectBaseQueryKeys = createSelector(
  [(state: AccountState) => state.profile, (state: AccountState) => state.today],
  (profile, today) => buildBaseQueries(profile, today).map(query => query.key),
);

/** True once the server has confirmed every permanently subscribed query. */
export function selectIsCacheCurrent(state: AccountState): boolean {
  return selectBaseQueryKeys(state).every(key => state.listenerStates.get(key) === 'live');
}

/** NetInfo can report a connection that carries no packets, so the listeners have a say too. */
export const selectIsOnline = createSelector(
  [(state: AccountState) => state.hasConnectivity, (state: AccountState) => state.listenerStates],
  (hasConnectivity, listenerStates) => {
    const states = [...listenerStates.values()];
    return hasConnectivity && (states.includes('live') || !states.includes('offline'));
  },
);

/** The combined status of the queries that a screen needs. */
export function selectQueryStatus(state: AccountState, queryKeys: string[]): QueryStatus {
  const missingKeys = queryKeys.filter(key => !state.loadedQueryKeys.has(key));
  if (missingKeys.length === 0) {
    return 'loaded';
  }
  if (!selectIsOnline(state)) {
    return 'unavailable';
  }
  return missingKeys.some(key => state.listenerStates.get(key) === 'failed') ? 'failed' : 'loading';
}
