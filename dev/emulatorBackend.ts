import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import {
  connectFirestoreEmulator as connectLiteFirestoreEmulator,
  getFirestore as getLiteFirestore,
} from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import type { FirebaseClients } from '../src/api/firebaseBackend';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from './config';

interface EmulatorOptions {
  persistence: Persistence;
  host?: string;
  ports?: Pick<typeof PORTS, 'auth' | 'firestore' | 'functions'>;
  /** Needed only when one process simulates several phones. */
  appName?: string;
}

export function connectToEmulators({
  persistence,
  host = LOOPBACK_HOST,
  ports = PORTS,
  appName,
}: EmulatorOptions): FirebaseClients {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, appName);
  const auth = initializeAuth(app, { persistence });
  const firestore = getFirestore(app);
  const liteFirestore = getLiteFirestore(app);
  const functions = getFunctions(app);
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, ports.firestore);
  connectLiteFirestoreEmulator(liteFirestore, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
  return { auth, firestore, liteFirestore, functions };
}
