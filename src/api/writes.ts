import {
  doc,
  runTransaction,
  serverTimestamp,
  Timestamp,
  type Firestore,
} from 'firebase/firestore/lite';
import { httpsCallable, type Functions } from 'firebase/functions';
import { getDocumentPath } from '../domain/documentKeys';
import type { Profile } from '../domain/documents';
import { toFirestoreData, type TimestampFactory } from '../domain/documentWrites';
import type { BalanceRequest, BalanceResponse } from '../domain/mutations/balanceBatch';
import type { BalanceMutation } from '../domain/mutations/mutation';
import {
  getWrites,
  planRejection,
  type MutationPlan,
  type PlanComputation,
  type RejectionCode,
} from '../domain/mutations/plan';
import { planFromServerData } from '../domain/serverData';
import type { FirebaseClients } from './firebaseBackend';
import { getErrorCode } from './firebaseErrors';
import { fetchData } from './reads';

const CLIENT_TIMESTAMPS: TimestampFactory = {
  fromMillis: epochMs => Timestamp.fromMillis(epochMs),
  serverTimestamp,
};

function runPlanTransaction(
  firestore: Firestore,
  computePlan: PlanComputation,
): Promise<MutationPlan> {
  return runTransaction(
    firestore,
    async transaction => {
      const plan = await planFromServerData(computePlan, async key => {
        const snapshot = await transaction.get(doc(firestore, getDocumentPath(key)));
        return snapshot.data();
      });
      for (const write of getWrites(plan)) {
        const reference = doc(firestore, getDocumentPath(write));
        const data = toFirestoreData(write.fields, CLIENT_TIMESTAMPS);
        if (write.operation === 'create') {
          transaction.set(reference, data);
        } else {
          transaction.update(reference, data);
        }
      }
      return plan;
    },
    // The outbox retries, and unlike the SDK it can skip its backoff on reconnecting.
    { maxAttempts: 1 },
  );
}

/** Null for a transient error. `unauthenticated` is one, because a failed token refresh causes it. */
function getRejectionCode(error: unknown): RejectionCode | null {
  switch (getErrorCode(error)) {
    case 'permission-denied':
    case 'functions/permission-denied':
      return 'permission_denied';
    // The lite SDK reports every HTTP 400 as failed-precondition.
    case 'failed-precondition':
    case 'functions/invalid-argument':
      return 'invalid_argument';
    default:
      return null;
  }
}

/**
 * The server also refuses a document that was reassigned, or that changed during the transaction.
 * Planning again from plain reads finds the precise outcome, and only a second refusal is final.
 */
async function commitOrReplan(
  { firestore, liteFirestore }: FirebaseClients,
  profile: Profile,
  computePlan: PlanComputation,
): Promise<MutationPlan> {
  try {
    return await runPlanTransaction(liteFirestore, computePlan);
  } catch (error) {
    if (!getRejectionCode(error)) {
      throw error;
    }
    const plan = await planFromServerData(computePlan, key => fetchData(firestore, profile, key));
    return plan.outcome === 'write' ? runPlanTransaction(liteFirestore, computePlan) : plan;
  }
}

export async function commitPlan(
  clients: FirebaseClients,
  profile: Profile,
  computePlan: PlanComputation,
): Promise<MutationPlan> {
  try {
    return await commitOrReplan(clients, profile, computePlan);
  } catch (error) {
    const code = getRejectionCode(error);
    if (!code) {
      throw error;
    }
    return planRejection(code);
  }
}

export async function applyBalanceMutations(
  functions: Functions,
  mutations: BalanceMutation[],
): Promise<BalanceResponse> {
  const callFunction = httpsCallable<BalanceRequest, BalanceResponse>(
    functions,
    'applyBalanceMutations',
  );
  try {
    const { data } = await callFunction({ mutations });
    return data;
  } catch (error) {
    const code = getRejectionCode(error);
    if (!code) {
      throw error;
    }
    return { results: mutations.map(() => ({ outcome: 'rejected', code })), reads: [] };
  }
}
