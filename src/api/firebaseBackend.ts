import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type { Backend } from '../services/backend';
import { createAccountApi } from './accountApi';
import { createAuthApi } from './authApi';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function createFirebaseBackend(clients: FirebaseClients): Backend {
  return {
    ...createAuthApi(clients),
    createAccountApi: profile => createAccountApi(clients, profile),
  };
}
