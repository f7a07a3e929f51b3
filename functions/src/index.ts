import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError, onCall } from 'firebase-functions/https';
import { profileSchema } from '../../src/domain/documents';
import {
  applyBalanceBatch,
  balanceRequestSchema,
  type BalanceResponse,
} from '../../src/domain/mutations/balanceBatch';
import { describeSchemaError } from '../../src/domain/schemas';
import { createAdminDatabase } from './adminDatabase';

initializeApp();

export const applyBalanceMutations = onCall(async ({ auth, data }): Promise<BalanceResponse> => {
  if (!auth) {
    throw new HttpsError('unauthenticated', 'The request has no valid ID token');
  }
  const request = balanceRequestSchema.safeParse(data);
  if (!request.success) {
    throw new HttpsError('invalid-argument', describeSchemaError(request.error));
  }

  // Opened in the handler because the CLI imports this module to discover its functions.
  const firestore = getFirestore();
  const profileSnapshot = await firestore.collection('profiles').doc(auth.uid).get();
  const profile = profileSchema.safeParse({ ...profileSnapshot.data(), id: auth.uid }).data;
  if (profile?.role !== 'round') {
    throw new HttpsError('permission-denied', `profiles/${auth.uid} must have role "round"`);
  }

  return applyBalanceBatch(createAdminDatabase(firestore), profile, request.data.mutations);
});
