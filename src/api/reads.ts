import {
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  query,
  type Firestore,
} from 'firebase/firestore';
import { getDocumentPath, type DocumentKey } from '../domain/documentKeys';
import { parseDocument, type AnyDocument, type Profile } from '../domain/documents';
import type { DocumentQuery } from '../domain/queries';
import { toServerReads, type ServerRead } from '../domain/serverData';
import { isPermissionDenied } from './firebaseErrors';
import { buildFirestoreQuery } from './firestoreQuery';

/** Resolves to undefined when the document is deleted or now belongs to someone else. */
export async function fetchData(
  firestore: Firestore,
  profile: Profile,
  key: DocumentKey,
): Promise<object | undefined> {
  try {
    const snapshot = await getDocFromServer(doc(firestore, getDocumentPath(key)));
    return snapshot.data();
  } catch (error) {
    if (!isPermissionDenied(error)) {
      throw error;
    }
    // A denial can also mean that the account has lost all access. The rules allow the query by
    // owner only if every document in it is readable, so its success proves this one is not in it.
    const collection = key.collection === 'photos' ? 'jobs' : key.collection;
    const ownerQuery = buildFirestoreQuery(firestore, profile, { collection, filters: [] });
    await getDocsFromServer(query(ownerQuery, limit(1)));
    return undefined;
  }
}

export async function fetchDocuments(
  firestore: Firestore,
  profile: Profile,
  keys: DocumentKey[],
): Promise<ServerRead[]> {
  const values = await Promise.all(keys.map(key => fetchData(firestore, profile, key)));
  return toServerReads(keys, values);
}

export async function fetchQuery(
  firestore: Firestore,
  profile: Profile,
  source: DocumentQuery,
): Promise<AnyDocument[]> {
  const { docs } = await getDocsFromServer(buildFirestoreQuery(firestore, profile, source));
  return docs.flatMap(
    snapshot => parseDocument(source.collection, snapshot.id, snapshot.data()) ?? [],
  );
}
