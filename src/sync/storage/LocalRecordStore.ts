import pLimit from 'p-limit';
import {
  localRecordSchemas,
  type LocalRecordKind,
  type LocalRecords,
  type LocalRecordTypes,
} from '../../domain/localRecords';
import { getEntriesUnder, type AccountStorage, type StoredValues } from './AccountStorage';
import { decodeValue } from './storageFormat';

/** Receives the stored record and returns its next value, or null to delete it. */
export type RecordUpdater<K extends LocalRecordKind> = (
  record: LocalRecordTypes[K] | undefined,
) => LocalRecordTypes[K] | null;

/** Drafts and other phone-only records, one storage key each. */
export class LocalRecordStore {
  records: LocalRecords;
  unreadableCount = 0;
  private readonly runInOrder = pLimit(1);

  constructor(
    private readonly storage: AccountStorage,
    storedValues: StoredValues,
    private readonly onChange: () => void,
  ) {
    this.records = {
      jobDrafts: this.loadRecords('jobDrafts', storedValues),
      visitDrafts: this.loadRecords('visitDrafts', storedValues),
      cardAttempts: this.loadRecords('cardAttempts', storedValues),
      runPositions: this.loadRecords('runPositions', storedValues),
    };
  }

  /** Rejects, and changes nothing, when the storage write fails. */
  updateRecord<K extends LocalRecordKind>(
    kind: K,
    id: string,
    getNextRecord: RecordUpdater<K>,
  ): Promise<void> {
    return this.runInOrder(async () => {
      const key = `${kind}/${id}`;
      const recordsOfKind = new Map<string, LocalRecordTypes[K]>(this.records[kind]);
      const record = getNextRecord(recordsOfKind.get(id));
      if (record) {
        await this.storage.writeValues([[key, localRecordSchemas[kind].parse(record)]]);
        recordsOfKind.set(id, record);
      } else {
        await this.storage.removeValues([key]);
        recordsOfKind.delete(id);
      }
      this.records = { ...this.records, [kind]: recordsOfKind };
      this.onChange();
    });
  }

  private loadRecords<K extends LocalRecordKind>(
    kind: K,
    storedValues: StoredValues,
  ): Map<string, LocalRecordTypes[K]> {
    const records = new Map<string, LocalRecordTypes[K]>();
    for (const [id, text] of getEntriesUnder(storedValues, `${kind}/`)) {
      const record = decodeValue<LocalRecordTypes[K]>(text, localRecordSchemas[kind]);
      if (record) {
        records.set(id, record);
      } else {
        this.unreadableCount += 1;
      }
    }
    return records;
  }
}
