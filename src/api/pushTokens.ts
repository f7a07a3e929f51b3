import {
  deleteDoc,
  doc,
  serverTimestamp,
  setDoc,
  type DocumentReference,
  type Firestore,
} from 'firebase/firestore';
import type { Profile } from '../domain/documents';

function getTokenReference(
  firestore: Firestore,
  profile: Profile,
  installationId: string,
): DocumentReference {
  return doc(firestore, 'profiles', profile.id, 'push_tokens', installationId);
}

export function savePushToken(
  firestore: Firestore,
  profile: Profile,
  installationId: string,
  token: string,
): Promise<void> {
  return setDoc(getTokenReference(firestore, profile, installationId), {
    token,
    org_id: profile.org_id,
    updated_at: serverTimestamp(),
  });
}

export function deletePushToken(
  firestore: Firestore,
  profile: Profile,
  installationId: string,
): Promise<void> {
  return deleteDoc(getTokenReference(firestore, profile, installationId));
}
