import { isReadableBy } from '../../src/domain/documentKeys';
import type { AnyDocument, CollectionName, Profile } from '../../src/domain/documents';
import { getDocument } from '../../src/domain/documentSet';
import { applyBalanceBatch } from '../../src/domain/mutations/balanceBatch';
import { runQuery, type DocumentQuery } from '../../src/domain/queries';
import {
  AuthError,
  type AccountApi,
  type Backend,
  type QueryObserver,
  type Unsubscribe,
} from '../../src/services/backend';
import { TEST_PASSWORD } from '../data/testAccounts';
import type { MemoryServer } from './MemoryServer';

export function createMemoryAccountApi(server: MemoryServer, profile: Profile): AccountApi {
  function hideUnreadable<T extends AnyDocument>(
    collection: CollectionName,
    document: T | undefined,
  ): T | undefined {
    return document && isReadableBy(profile, collection, document) ? document : undefined;
  }

  function runOwnerQuery(query: DocumentQuery): AnyDocument[] {
    return runQuery(server.documents, query).filter(document =>
      isReadableBy(profile, query.collection, document),
    );
  }

  function subscribeToQuery(query: DocumentQuery, observer: QueryObserver): Unsubscribe {
    let deliveredDocuments: Set<AnyDocument> | null = null;
    let isSubscribed = true;

    function deliverSnapshot(): void {
      const documents = runOwnerQuery(query);
      const changedDocuments = documents.filter(document => !deliveredDocuments?.has(document));
      if (
        isSubscribed &&
        (changedDocuments.length > 0 || documents.length !== deliveredDocuments?.size)
      ) {
        deliveredDocuments = new Set(documents);
        observer.onSnapshot({
          changedDocuments,
          ids: new Set(documents.map(document => document.id)),
          malformedIds: new Set(),
        });
      }
    }

    // Like Firestore, never calls the observer synchronously.
    const scheduleSnapshot = (): Promise<void> => Promise.resolve().then(deliverSnapshot);
    const unsubscribe = server.subscribeToCommits(scheduleSnapshot);
    scheduleSnapshot();
    return () => {
      isSubscribed = false;
      unsubscribe();
    };
  }

  return {
    subscribeToQuery,
    fetchQuery: async query => runOwnerQuery(query),
    fetchDocuments: async keys =>
      keys.map(key => ({
        key,
        document: hideUnreadable(key.collection, getDocument(server.documents, key)) ?? null,
      })),
    commitPlan: computePlan =>
      server.commitPlan(read =>
        computePlan(async key => hideUnreadable(key.collection, await read(key))),
      ),
    applyBalanceMutations: mutations => applyBalanceBatch(server, profile, mutations),
    async savePushToken(installationId, token) {
      server.pushTokens.set(`${profile.id}/${installationId}`, token);
    },
    async deletePushToken(installationId) {
      server.pushTokens.delete(`${profile.id}/${installationId}`);
    },
    restartConnection: async () => {},
  };
}

/** One phone's connection to `server`. Every account's password is TEST_PASSWORD. */
export function createMemoryBackend(server: MemoryServer, initialUid: string | null): Backend {
  const userListeners = new Set<(uid: string | null) => void>();
  let currentUid = initialUid;

  function setCurrentUid(uid: string | null): void {
    currentUid = uid;
    userListeners.forEach(listener => listener(uid));
  }

  return {
    async signIn(email, password) {
      const profile = [...server.profiles.values()].find(
        candidate => candidate.email === email.toLowerCase(),
      );
      if (!profile || password !== TEST_PASSWORD) {
        throw new AuthError('wrong_credentials');
      }
      setCurrentUid(profile.id);
      return profile.id;
    },
    signOut: async () => setCurrentUid(null),
    sendPasswordReset: async () => {},
    async fetchProfile(uid) {
      const profile = server.profiles.get(uid);
      if (!profile) {
        throw new AuthError('profile_missing');
      }
      return profile;
    },
    subscribeToUser(listener) {
      userListeners.add(listener);
      listener(currentUid);
      return () => userListeners.delete(listener);
    },
    createAccountApi: profile => createMemoryAccountApi(server, profile),
  };
}
