import pLimit from 'p-limit';
import type { KeyValueStorage } from '../../services/device';
import { encodeValue } from './storageFormat';

/** Encoded values by their key within one account. */
export type StoredValues = ReadonlyMap<string, string | null>;

/** The entries of `values` under `prefix`, with the prefix removed from each key. */
export function getEntriesUnder(values: StoredValues, prefix: string): [string, string | null][] {
  return [...values]
    .filter(([key]) => key.startsWith(prefix))
    .map(([key, text]) => [key.slice(prefix.length), text]);
}

/** One account's part of the key-value storage. Writes run in call order. */
export class AccountStorage {
  private readonly prefix: string;
  private readonly runInOrder = pLimit(1);
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    uid: string,
  ) {
    this.prefix = `accounts/${uid}/`;
  }

  async readValues(): Promise<StoredValues> {
    const allKeys = await this.storage.getAllKeys();
    const values = await this.storage.getMany(allKeys.filter(key => key.startsWith(this.prefix)));
    return new Map(getEntriesUnder(new Map(Object.entries(values)), this.prefix));
  }

  writeValues(entries: [key: string, data: unknown][]): Promise<void> {
    const encodedEntries = entries.map(([key, data]) => [this.prefix + key, encodeValue(data)]);
    return this.runWrite(entries.length, () =>
      this.storage.setMany(Object.fromEntries(encodedEntries)),
    );
  }

  removeValues(keys: string[]): Promise<void> {
    return this.runWrite(keys.length, () =>
      this.storage.removeMany(keys.map(key => this.prefix + key)),
    );
  }

  /** Waits for the writes already requested. Later ones fail, so a late response stores nothing. */
  close(): Promise<void> {
    return this.runInOrder(() => {
      this.isClosed = true;
    });
  }

  private runWrite(keyCount: number, write: () => Promise<void>): Promise<void> {
    return this.runInOrder(async () => {
      if (this.isClosed) {
        throw new Error(`The storage under ${this.prefix} is closed`);
      }
      if (keyCount > 0) {
        await write();
      }
    });
  }
}
