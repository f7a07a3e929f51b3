import { getDocumentPath, type DocumentKey } from '../../domain/documentKeys';
import { getMutationKeys } from '../../domain/mutations/mutationKeys';
import { findBlockers } from '../../domain/outbox';
import type { Unsubscribe } from '../../services/backend';
import type { AccountState, AccountStore } from '../../store/accountStore';
import { applyTimeout } from '../timing';

/**
 * Resolves to true once every item that touches `keys` is acknowledged, or to false once one is
 * rejected or blocked. Rejects after the request timeout.
 */
export async function waitUntilSent(store: AccountStore, keys: DocumentKey[]): Promise<boolean> {
  const paths = keys.map(getDocumentPath);
  let unsubscribe: Unsubscribe | undefined;

  const outcome = new Promise<boolean>(resolve => {
    function checkOutbox({ outbox }: AccountState): void {
      const blockers = findBlockers(outbox);
      const items = outbox.filter(
        item =>
          item.status !== 'acknowledged' &&
          getMutationKeys(item).some(key => paths.includes(getDocumentPath(key))),
      );
      if (items.length === 0) {
        resolve(true);
      } else if (items.some(item => item.status === 'failed' || blockers.has(item.id))) {
        resolve(false);
      }
    }
    unsubscribe = store.subscribe(checkOutbox);
    checkOutbox(store.getState());
  });

  try {
    return await applyTimeout(outcome);
  } finally {
    unsubscribe?.();
  }
}
