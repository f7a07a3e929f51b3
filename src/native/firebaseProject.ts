import { FIREBASE_API_KEY, FIREBASE_APP_ID, FIREBASE_PROJECT_ID } from '@env';
import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFirestore as getLiteFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import type { FirebaseClients } from '../api/firebaseBackend';
import { authPersistence } from './authPersistence';
import { requireSetting } from './requireSetting';

/** Connects to the Firebase project that .env names. */
export function connectToFirebase(): FirebaseClients {
  const app = initializeApp({
    apiKey: requireSetting('FIREBASE_API_KEY', FIREBASE_API_KEY),
    projectId: requireSetting('FIREBASE_PROJECT_ID', FIREBASE_PROJECT_ID),
    appId: requireSetting('FIREBASE_APP_ID', FIREBASE_APP_ID),
  });
  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    firestore: getFirestore(app),
    liteFirestore: getLiteFirestore(app),
    functions: getFunctions(app),
  };
}
