import type { KeyValueStorage } from '../../../src/services/device';
import type { EventQueue } from './EventQueue';

/** Makes each write an event. Once `killSignal` aborts, a write can land but never resolves. */
export function createSteppedStorage(
  storage: KeyValueStorage,
  events: EventQueue,
  killSignal: AbortSignal,
): KeyValueStorage {
  function deferWrite(write: () => Promise<void>) {
    return new Promise<void>((resolve, reject) => {
      events.pending.push({
        kind: 'storageWrite',
        complete: () => write().then(() => killSignal.aborted || resolve()),
        fail: () => reject(new Error('Injected storage failure')),
      });
    });
  }

  return {
    getAllKeys: () => storage.getAllKeys(),
    getMany: keys => storage.getMany(keys),
    setMany: entries => deferWrite(() => storage.setMany(entries)),
    removeMany: keys => deferWrite(() => storage.removeMany(keys)),
  };
}
