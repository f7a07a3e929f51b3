import type { DocumentKey } from './documentKeys';
import type { CollectionName, DocumentTypes } from './documents';

export type DocumentWrite = {
  [C in CollectionName]:
    | (DocumentKey<C> & { operation: 'create'; fields: DocumentTypes[C] })
    | (DocumentKey<C> & { operation: 'update'; fields: Partial<DocumentTypes[C]> });
}[CollectionName];

/** Builds the timestamp values of one Firebase SDK. */
export interface TimestampFactory {
  fromMillis(epochMs: number): unknown;
  serverTimestamp(): unknown;
}

const TIMESTAMP_FIELDS = ['completed_at', 'done_at', 'taken_at', 'received_at'];

/** Converts domain fields to Firestore data, with `updated_at` set to the server's time. */
export function toFirestoreData(
  fields: object,
  timestamps: TimestampFactory,
): Record<string, unknown> {
  const entries = Object.entries(fields)
    .filter(([field]) => field !== 'id')
    .map(([field, value]) => {
      const isTimestamp = TIMESTAMP_FIELDS.includes(field) && typeof value === 'number';
      return [field, isTimestamp ? timestamps.fromMillis(value) : value];
    });
  return { ...Object.fromEntries(entries), updated_at: timestamps.serverTimestamp() };
}
