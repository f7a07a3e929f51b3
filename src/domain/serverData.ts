import type { DocumentKey } from './documentKeys';
import { parseDocument, type AnyDocument } from './documents';
import { planRejection, type MutationPlan, type PlanComputation } from './mutations/plan';

/** A document as the server holds it. Null means deleted or no longer readable by the caller. */
export interface ServerRead {
  key: DocumentKey;
  document: AnyDocument | null;
}

/** Pairs `keys` with their Firestore data. A malformed document is left out, not reported absent. */
export function toServerReads(keys: DocumentKey[], values: (object | undefined)[]): ServerRead[] {
  return keys.flatMap((key, index): ServerRead[] => {
    const data = values[index];
    if (!data) {
      return [{ key, document: null }];
    }
    const document = parseDocument(key.collection, key.id, data);
    return document ? [{ key, document }] : [];
  });
}

/** Runs `computePlan` on Firestore data, and rejects the mutation if it read a malformed document. */
export async function planFromServerData(
  computePlan: PlanComputation,
  readData: (key: DocumentKey) => Promise<object | undefined>,
): Promise<MutationPlan> {
  let hasMalformedInput = false;
  const plan = await computePlan(async key => {
    const data = await readData(key);
    const document = data && parseDocument(key.collection, key.id, data);
    hasMalformedInput ||= document === null;
    return document ?? undefined;
  });
  return hasMalformedInput ? planRejection('invalid_document') : plan;
}
