import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  query,
  serverTimestamp,
  setDoc,
  setLogLevel,
  terminate,
  updateDoc,
  where,
  writeBatch,
  type Firestore,
} from 'firebase/firestore';
import { readFileSync } from 'node:fs';
import { LOOPBACK_HOST, PORTS } from '../../../dev/config';

/** A project of its own, because these tests replace the rules and clear the data. */
const RULES_PROJECT_ID = `demo-dayround-rules-${process.pid}`;

export const OWNED = { org_id: 'org-1', owner_id: 'owner' };
export const ASSIGNED = { org_id: 'org-1', assignee_id: 'owner' };

/** `outsider` belongs to another organisation, and `unregistered` has no profile. */
const SIGNED_IN_CALLERS = ['owner', 'colleague', 'outsider', 'unregistered'];
const CALLERS = [...SIGNED_IN_CALLERS, 'signedOut'];

const PROFILES = {
  'profiles/owner': { role: 'round', org_id: 'org-1' },
  'profiles/colleague': { role: 'round', org_id: 'org-1' },
  'profiles/outsider': { role: 'round', org_id: 'org-2' },
};

export type Operation = (firestore: Firestore) => Promise<unknown>;

const firestoreByCaller = new Map<string, Firestore>();
const adminFirestore = getFirestore(initializeApp({ projectId: RULES_PROJECT_ID }));
let environment;

setLogLevel('silent');
// The emulator skips the rules for the literal token `owner`.
connectFirestoreEmulator(adminFirestore, LOOPBACK_HOST, PORTS.firestore, {
  mockUserToken: 'owner',
});

beforeAll(async () => {
  environment = await initializeTestEnvironment({
    projectId: RULES_PROJECT_ID,
    firestore: {
      host: LOOPBACK_HOST,
      port: PORTS.firestore,
      rules: readFileSync(`${__dirname}/../../../firestore.rules`, 'utf8'),
    },
  });
  for (const uid of SIGNED_IN_CALLERS) {
    firestoreByCaller.set(uid, environment.authenticatedContext(uid).firestore());
  }
  firestoreByCaller.set('signedOut', environment.unauthenticatedContext().firestore());
});

beforeEach(() => seedDocuments(PROFILES));
afterEach(() => environment.clearFirestore());
afterAll(() => Promise.all([environment.cleanup(), terminate(adminFirestore)]));

export function seedDocuments(dataByPath: Record<string, object>) {
  const batch = writeBatch(adminFirestore);
  Object.entries(dataByPath).forEach(([path, data]) => batch.set(doc(adminFirestore, path), data));
  return batch.commit();
}

export async function isAllowed(operation: Operation, caller = 'owner') {
  try {
    await operation(firestoreByCaller.get(caller));
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') {
      throw error;
    }
    return false;
  }
}

/** Adds one test for each kind of caller. */
export function describeAccess(title: string, allowedCallers: string[], operation: Operation) {
  describe(title, () => {
    test.each(
      CALLERS.map(caller => [allowedCallers.includes(caller) ? 'allowed' : 'denied', caller]),
    )('is %s for %s', async (expectedResult, caller) => {
      expect(await isAllowed(operation, caller)).toBe(expectedResult === 'allowed');
    });
  });
}

export function addServerTime(fields: object) {
  return { updated_at: serverTimestamp(), ...fields };
}

export function buildGet(path: string): Operation {
  return firestore => getDoc(doc(firestore, path));
}

/** Lists the documents at `path` that have every value in `fields`. */
export function buildList(path: string, fields: object = {}): Operation {
  const filters = Object.entries(fields).map(([field, value]) => where(field, '==', value));
  return firestore => getDocs(query(collection(firestore, path), ...filters));
}

export function buildSet(path: string, fields: object): Operation {
  return firestore => setDoc(doc(firestore, path), addServerTime(fields));
}

export function buildUpdate(path: string, fields: object): Operation {
  return firestore => updateDoc(doc(firestore, path), addServerTime(fields));
}

export function buildDelete(path: string): Operation {
  return firestore => deleteDoc(doc(firestore, path));
}
