import { z } from 'zod/v3';
import { getDocumentPath, isReadableBy, type DocumentKey } from '../documentKeys';
import type { Profile, Visit } from '../documents';
import type { ServerRead } from '../serverData';
import { planBalanceMutation } from './balancePlans';
import { balanceMutationSchema, type BalanceMutation } from './mutation';
import {
  planRejection,
  toMutationResult,
  type DocumentReader,
  type MutationPlan,
  type MutationResult,
  type PlanComputation,
} from './plan';
import { getNextCopyId } from './visitPlans';

export const MAX_BALANCE_BATCH_SIZE = 25;

export const balanceRequestSchema = z.object({
  // The length is checked first, so that an oversized array is not parsed element by element.
  mutations: z
    .array(z.unknown())
    .min(1)
    .max(MAX_BALANCE_BATCH_SIZE)
    .pipe(z.array(balanceMutationSchema)),
});

export type BalanceRequest = z.infer<typeof balanceRequestSchema>;

export interface BalanceResponse {
  /** One result for each mutation of the request, in its order. */
  results: MutationResult[];
  /** The documents that the mutations depend on, read after the last commit. */
  reads: ServerRead[];
}

/** Database access that bypasses the security rules. */
export interface AdminDatabase {
  /** Computes a plan and commits its writes in one transaction. */
  commitPlan(computePlan: PlanComputation): Promise<MutationPlan>;
  /** Leaves malformed documents out of the result. */
  readDocuments(keys: DocumentKey[]): Promise<ServerRead[]>;
}

/** Empty when any visit of the chain is someone else's. Their links are not followed. */
async function readOwnVisitChain(
  read: DocumentReader,
  profile: Profile,
  visitId: string | null,
): Promise<Visit[]> {
  const chain: Visit[] = [];
  for (let id = visitId; id; id = getNextCopyId(chain)) {
    const visit = await read({ collection: 'visits', id });
    if (!visit) {
      break;
    }
    if (!isReadableBy(profile, 'visits', visit)) {
      return [];
    }
    chain.push(visit);
  }
  return chain;
}

/** A document that `profile` may not read counts as missing, so a rejection discloses nothing. */
async function planAuthorizedMutation(
  read: DocumentReader,
  profile: Profile,
  mutation: BalanceMutation,
): Promise<MutationPlan> {
  const [anyCustomer, visitChain, payment] = await Promise.all([
    read({ collection: 'customers', id: mutation.payload.customer_id }),
    readOwnVisitChain(read, profile, mutation.payload.visit_id),
    mutation.kind === 'recordPayment'
      ? read({ collection: 'payments', id: mutation.payload.payment_id })
      : undefined,
  ]);
  const isPaymentIdTaken =
    payment &&
    (payment.customer_id !== mutation.payload.customer_id ||
      !isReadableBy(profile, 'payments', payment));
  if (isPaymentIdTaken) {
    return planRejection('invalid_argument');
  }
  const customer =
    anyCustomer && isReadableBy(profile, 'customers', anyCustomer) ? anyCustomer : undefined;
  return planBalanceMutation({ profile, customer, visitChain, payment }, mutation);
}

/**
 * Applies each mutation in a transaction of its own, on behalf of `profile`. One customer's
 * mutations run in request order; different customers share no document and run concurrently.
 */
export async function applyBalanceBatch(
  database: AdminDatabase,
  profile: Profile,
  mutations: BalanceMutation[],
): Promise<BalanceResponse> {
  const readKeys = new Map<string, DocumentKey>();
  const lastResultByCustomer = new Map<string, Promise<MutationResult>>();

  async function applyMutation(
    mutation: BalanceMutation,
    previousResult: Promise<MutationResult> | undefined,
  ): Promise<MutationResult> {
    if (previousResult && (await previousResult).outcome !== 'applied') {
      return { outcome: 'blocked' };
    }
    const plan = await database.commitPlan(read => {
      const readAndTrack: DocumentReader = key => {
        readKeys.set(getDocumentPath(key), key);
        return read(key);
      };
      return planAuthorizedMutation(readAndTrack, profile, mutation);
    });
    return toMutationResult(plan);
  }

  const results = await Promise.all(
    mutations.map(mutation => {
      const customerId = mutation.payload.customer_id;
      const result = applyMutation(mutation, lastResultByCustomer.get(customerId));
      lastResultByCustomer.set(customerId, result);
      return result;
    }),
  );
  const reads = await database.readDocuments([...readKeys.values()]);
  return {
    results,
    reads: reads.map(({ key, document }) => ({
      key,
      document: document && isReadableBy(profile, key.collection, document) ? document : null,
    })),
  };
}
