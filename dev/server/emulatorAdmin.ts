import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, type DocumentData, type DocumentReference } from 'firebase-admin/firestore';
import { ADMIN_TIMESTAMPS } from '../../functions/src/adminDatabase';
import { getDocumentPath } from '../../src/domain/documentKeys';
import type { AnyDocument, CollectionName } from '../../src/domain/documents';
import { toFirestoreData } from '../../src/domain/documentWrites';
import { generateId } from '../../src/utils/ids';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../config';
import { listScenarioDocuments, type Scenario } from '../data/scenario';
import { TEST_PASSWORD } from '../data/testAccounts';

// Without METADATA_SERVER_DETECTION the Admin SDK probes the cloud metadata address.
process.env.METADATA_SERVER_DETECTION = 'none';
process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.auth}`;

const app = initializeApp({ projectId: PROJECT_ID });

export const adminAuth = getAuth(app);
export const adminFirestore = getFirestore(app);

function getReference(collection: CollectionName, document: AnyDocument): DocumentReference {
  const jobId = 'job_id' in document ? document.job_id : undefined;
  return adminFirestore.doc(getDocumentPath({ collection, id: document.id, jobId }));
}

/** Writes a document as the dashboard does. */
export async function putDocument(
  collection: CollectionName,
  document: AnyDocument,
): Promise<void> {
  await getReference(collection, document).set(toFirestoreData(document, ADMIN_TIMESTAMPS));
}

export async function updateDocument(path: string, fields: object): Promise<void> {
  await adminFirestore.doc(path).update(toFirestoreData(fields, ADMIN_TIMESTAMPS));
}

export async function deleteDocument(path: string): Promise<void> {
  await adminFirestore.doc(path).delete();
}

export async function readDocument(path: string): Promise<DocumentData | undefined> {
  return (await adminFirestore.doc(path).get()).data();
}

/** The documents at `collectionPath` that have every value in `fields`, each with its id. */
export async function findDocuments(
  collectionPath: string,
  fields: object = {},
): Promise<DocumentData[]> {
  let query: FirebaseFirestore.Query = adminFirestore.collection(collectionPath);
  for (const [field, value] of Object.entries(fields)) {
    query = query.where(field, '==', value);
  }
  const { docs } = await query.get();
  return docs.map(snapshot => ({ id: snapshot.id, ...snapshot.data() }));
}

/** Creates the scenario's user, with TEST_PASSWORD, and writes its profile and documents. */
export async function seedScenario(scenario: Scenario): Promise<void> {
  const { id: uid, ...profileFields } = scenario.profile;
  await adminAuth.createUser({ uid, email: profileFields.email, password: TEST_PASSWORD });

  const batch = adminFirestore.batch().set(adminFirestore.doc(`profiles/${uid}`), profileFields);
  for (const { collection, document } of listScenarioDocuments(scenario)) {
    batch.set(getReference(collection, document), toFirestoreData(document, ADMIN_TIMESTAMPS));
  }
  await batch.commit();
}

/** Seeds the scenario under a new user and organisation, so that tests share no data. */
export async function seedIsolatedScenario(scenario: Scenario): Promise<Scenario['profile']> {
  const uid = generateId();
  const profile = {
    ...scenario.profile,
    id: uid,
    email: `${uid}@example.com`,
    org_id: generateId(),
  };
  await seedScenario({ ...scenario, profile });
  return profile;
}
