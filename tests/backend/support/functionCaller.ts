import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import { buildCustomer, buildProfile, buildVisit } from '../../../dev/data/builders';
import { assignToProfile } from '../../../dev/data/scenario';
import { TEST_PASSWORD } from '../../../dev/data/testAccounts';
import { connectToEmulators } from '../../../dev/emulatorBackend';
import { putDocument, readDocument, seedScenario } from '../../../dev/server/emulatorAdmin';
import type { Customer, Profile, Visit } from '../../../src/domain/documents';
import { generateId } from '../../../src/utils/ids';

export const APPLIED = { outcome: 'applied' };

export function buildRejection(code: string) {
  return { outcome: 'rejected', code };
}

export async function readBalance({ id }: Customer) {
  return (await readDocument(`customers/${id}`)).balance_pence;
}

/** An account that calls the function directly, and lasts for the whole test file. */
export function createCaller(profileFields: Partial<Profile> = {}, { isSignedIn = true } = {}) {
  const id = generateId();
  const email = `${id}@example.com`;
  const profile = buildProfile({ id, email, org_id: generateId(), ...profileFields });
  const { auth, functions } = connectToEmulators({ persistence: inMemoryPersistence, appName: id });
  const callable = httpsCallable(functions, 'applyBalanceMutations');

  beforeAll(async () => {
    if (isSignedIn) {
      await seedScenario({ profile });
      await signInWithEmailAndPassword(auth, email, TEST_PASSWORD);
    }
  });
  afterAll(() => deleteApp(auth.app));

  async function callFunction(data: unknown) {
    return (await callable(data)).data;
  }

  return {
    profile,
    callFunction,
    /** Resolves to one result for each mutation. */
    async sendMutations(...mutations: unknown[]) {
      return (await callFunction({ mutations })).results;
    },
    async seedCustomer(fields: Partial<Customer> = {}) {
      const customer = assignToProfile(buildCustomer(fields), profile);
      await putDocument('customers', customer);
      return customer;
    },
    async seedVisit(customer: Customer, fields: Partial<Visit> = {}) {
      const visit = assignToProfile(buildVisit({ customer_id: customer.id, ...fields }), profile);
      await putDocument('visits', visit);
      return visit;
    },
  };
}
