import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Firestore as LiteFirestore } from 'firebase/firestore/lite';
import type { Functions } from 'firebase/functions';
import type { Backend } from '../services/backend';
import { createAccountApi } from './accountApi';
import { createAuthApi } from './authApi';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  /**
   * Runs the transactions. The full SDK commits on the one queue that also serves its listeners and
   * reads, with no timeout, so a single lost commit would freeze all of them.
   */
  liteFirestore: LiteFirestore;
  functions: Functions;
}

export function createFirebaseBackend(clients: FirebaseClients): Backend {
  return {
    ...createAuthApi(clients),
    createAccountApi: profile => createAccountApi(clients, profile),
  };
}
