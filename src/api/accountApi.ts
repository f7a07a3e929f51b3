import type { Profile } from '../domain/documents';
import type { AccountApi } from '../services/backend';
import type { FirebaseClients } from './firebaseBackend';
import { restartConnection, subscribeToQuery } from './listeners';
import { deletePushToken, savePushToken } from './pushTokens';
import { fetchDocuments, fetchQuery } from './reads';
import { applyBalanceMutations, commitPlan } from './writes';

export function createAccountApi(clients: FirebaseClients, profile: Profile): AccountApi {
  const { auth, firestore, functions } = clients;

  /** The SDK attaches the current user's token, which must never carry another account's work. */
  async function runAsAccount<T>(request: () => Promise<T>): Promise<T> {
    await auth.authStateReady();
    const currentUid = auth.currentUser?.uid;
    if (currentUid !== profile.id) {
      throw new Error(`The request needs uid ${profile.id}, but the current uid is ${currentUid}`);
    }
    return request();
  }

  return {
    subscribeToQuery: (query, observer) => subscribeToQuery(firestore, profile, query, observer),
    fetchQuery: query => runAsAccount(() => fetchQuery(firestore, profile, query)),
    fetchDocuments: keys => runAsAccount(() => fetchDocuments(firestore, profile, keys)),
    commitPlan: computePlan => runAsAccount(() => commitPlan(clients, profile, computePlan)),
    applyBalanceMutations: mutations =>
      runAsAccount(() => applyBalanceMutations(functions, mutations)),
    savePushToken: (installationId, token) =>
      runAsAccount(() => savePushToken(firestore, profile, installationId, token)),
    deletePushToken: installationId =>
      runAsAccount(() => deletePushToken(firestore, profile, installationId)),
    restartConnection: () => restartConnection(firestore),
  };
}
