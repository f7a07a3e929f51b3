import { createContext } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { CalendarDate } from '../domain/dates';
import type { Profile } from '../domain/documents';
import type { DocumentSet } from '../domain/documentSet';
import type { LocalRecords } from '../domain/localRecords';
import type { OutboxItem } from '../domain/outbox';
import { useRequiredContext } from '../utils/useRequiredContext';

export type ListenerState = 'connecting' | 'live' | 'offline' | 'failed';

/** Everything that screens show for the signed-in account. Only the sync engine writes it. */
export interface AccountState {
  profile: Profile;
  today: CalendarDate;
  /** The cached server documents with the outbox replayed over them. */
  documents: DocumentSet;
  /** The server's documents alone, against which a rejected item would be resent. */
  cachedDocuments: DocumentSet;
  /** In send order. */
  outbox: readonly OutboxItem[];
  records: LocalRecords;
  /** The action whose send is being held so that it can be undone. */
  undoableActionId: string | null;
  uploadingPhotoId: string | null;
  /** False when the build has no MediaStore. */
  canUploadPhotos: boolean;
  /** Keys of the queries whose results are in the cache. */
  loadedQueryKeys: ReadonlySet<string>;
  /** By query key. */
  listenerStates: ReadonlyMap<string, ListenerState>;
  /** What NetInfo reports. Screens use selectIsOnline. */
  hasConnectivity: boolean;
  lastSyncedAt: number | null;
  /** Server documents that do not match their schema. */
  malformedDocumentCount: number;
  /** Stored outbox actions and drafts that this version cannot parse. They are kept. */
  unreadableRecordCount: number;
}

export type AccountStore = StoreApi<AccountState>;

export const AccountStoreContext = createContext<AccountStore | null>(null);

export function useAccountState<T>(selector: (state: AccountState) => T): T {
  return useStore(useRequiredContext(AccountStoreContext, 'AccountStoreContext'), selector);
}
