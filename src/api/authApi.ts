import {
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { doc, getDocFromServer } from 'firebase/firestore';
import { profileSchema, roleSchema, type Profile } from '../domain/documents';
import { AuthError, type AuthErrorCode, type Backend } from '../services/backend';
import type { FirebaseClients } from './firebaseBackend';
import { getErrorCode } from './firebaseErrors';
import { restartConnection } from './listeners';

function getAuthErrorCode(error: unknown): AuthErrorCode {
  switch (getErrorCode(error)) {
    case 'auth/invalid-credential':
    case 'auth/wrong-password':
    case 'auth/user-not-found':
      return 'wrong_credentials';
    case 'auth/invalid-email':
      return 'invalid_email';
    case 'auth/network-request-failed':
    case 'unavailable':
      return 'unreachable';
    case 'auth/user-disabled':
      return 'account_disabled';
    case 'auth/too-many-requests':
      return 'too_many_attempts';
    default:
      return 'unknown';
  }
}

function throwAuthError(error: unknown): never {
  throw new AuthError(getAuthErrorCode(error));
}

function parseProfile(uid: string, data: Record<string, unknown> | undefined): Profile {
  if (data && !roleSchema.safeParse(data.role).success) {
    throw new AuthError('unsupported_role');
  }
  const profile = profileSchema.safeParse({ ...data, id: uid }).data;
  if (!profile) {
    throw new AuthError('profile_missing');
  }
  return profile;
}

export function createAuthApi({
  auth,
  firestore,
}: FirebaseClients): Omit<Backend, 'createAccountApi'> {
  return {
    async signIn(email, password) {
      const { user } = await signInWithEmailAndPassword(auth, email, password).catch(
        throwAuthError,
      );
      // Firestore may still be backing off from an earlier outage, which would fail fetchProfile.
      await restartConnection(firestore);
      return user.uid;
    },

    signOut: () => signOut(auth),

    async sendPasswordReset(email) {
      try {
        await sendPasswordResetEmail(auth, email);
      } catch (error) {
        // Reporting an unknown address would disclose which addresses have accounts.
        if (getErrorCode(error) !== 'auth/user-not-found') {
          throwAuthError(error);
        }
      }
    },

    async fetchProfile(uid) {
      const snapshot = await getDocFromServer(doc(firestore, 'profiles', uid)).catch(
        throwAuthError,
      );
      return parseProfile(uid, snapshot.data());
    },

    subscribeToUser: listener => onAuthStateChanged(auth, user => listener(user?.uid ?? null)),
  };
}
