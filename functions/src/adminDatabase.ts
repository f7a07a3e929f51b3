import DataLoader from 'dataloader';
import { FieldValue, Timestamp, type Firestore } from 'firebase-admin/firestore';
import { getDocumentPath } from '../../src/domain/documentKeys';
import { toFirestoreData, type TimestampFactory } from '../../src/domain/documentWrites';
import type { AdminDatabase } from '../../src/domain/mutations/balanceBatch';
import { getWrites } from '../../src/domain/mutations/plan';
import { planFromServerData, toServerReads } from '../../src/domain/serverData';

export const ADMIN_TIMESTAMPS: TimestampFactory = {
  fromMillis: epochMs => Timestamp.fromMillis(epochMs),
  serverTimestamp: () => FieldValue.serverTimestamp(),
};

export function createAdminDatabase(firestore: Firestore): AdminDatabase {
  return {
    commitPlan(computePlan) {
      return firestore.runTransaction(async transaction => {
        // Combines the plan's concurrent reads into one request.
        const snapshotLoader = new DataLoader((paths: readonly string[]) =>
          transaction.getAll(...paths.map(path => firestore.doc(path))),
        );
        const plan = await planFromServerData(computePlan, async key => {
          const snapshot = await snapshotLoader.load(getDocumentPath(key));
          return snapshot.data();
        });
        for (const write of getWrites(plan)) {
          const reference = firestore.doc(getDocumentPath(write));
          const data = toFirestoreData(write.fields, ADMIN_TIMESTAMPS);
          if (write.operation === 'create') {
            transaction.create(reference, data);
          } else {
            transaction.update(reference, data);
          }
        }
        return plan;
      });
    },

    async readDocuments(keys) {
      const references = keys.map(key => firestore.doc(getDocumentPath(key)));
      const snapshots = await firestore.getAll(...references);
      return toServerReads(
        keys,
        snapshots.map(snapshot => snapshot.data()),
      );
    },
  };
}
