import { balanceMutationSchema } from '../../domain/mutations/mutation';
import { toMutationResult, type MutationResult } from '../../domain/mutations/plan';
import type { OutboxItem } from '../../domain/outbox';
import type { AccountApi } from '../../services/backend';
import type { AccountStore } from '../../store/accountStore';
import type { DocumentCache } from '../cache/DocumentCache';
import type { Reconciler } from '../cache/Reconciler';
import { abandonOnAbort, applyTimeout } from '../timing';
import { takeBatch } from './batching';
import type { Sender } from './SendQueue';
import { commitJobMutation, commitMessageRead, commitMoves, commitSkip } from './transactions';

/** Sends every mutation except photo uploads, in outbox order. */
export class MutationSender implements Sender {
  constructor(
    private readonly api: AccountApi,
    private readonly store: AccountStore,
    private readonly cache: DocumentCache,
    private readonly reconciler: Reconciler,
  ) {}

  selectBatch(candidates: OutboxItem[]): OutboxItem[] {
    const { undoableActionId } = this.store.getState();
    return takeBatch(
      candidates.filter(
        item =>
          item.kind !== 'uploadPhoto' &&
          item.action_id !== undoableActionId &&
          !this.needsWorkerDecision(item),
      ),
    );
  }

  sendBatch(batch: OutboxItem[], signal: AbortSignal): Promise<MutationResult[]> {
    return applyTimeout(abandonOnAbort(this.sendByKind(batch), signal));
  }

  /**
   * Resent by itself, an overpayment would be recorded against the customer's next visit. Once the
   * payment exists, because a delayed duplicate arrived, a resend only collects the acknowledgement.
   */
  private needsWorkerDecision(item: OutboxItem): boolean {
    return (
      item.kind === 'recordPayment' &&
      item.last_error === 'more_than_owed' &&
      !this.cache.documents.payments.has(item.payload.payment_id)
    );
  }

  private async sendByKind(batch: OutboxItem[]): Promise<MutationResult[]> {
    const [item] = batch;
    switch (item?.kind) {
      case 'completeVisit':
      case 'recordPayment':
        return this.sendBalanceBatch(batch);
      case 'moveVisit': {
        const payloads = batch.flatMap(move => (move.kind === 'moveVisit' ? [move.payload] : []));
        return (await commitMoves(this.api, item.payload.date, payloads)).map(toMutationResult);
      }
      case 'skipVisit':
        return [toMutationResult(await commitSkip(this.api, item.payload))];
      case 'markMessageRead':
        return [toMutationResult(await commitMessageRead(this.api, item.payload))];
      case 'acceptJob':
      case 'declineJob':
      case 'startJob':
      case 'completeJob':
        return [toMutationResult(await commitJobMutation(this.api, item))];
      default:
        throw new TypeError(`MutationSender cannot send a batch of kind ${item?.kind}`);
    }
  }

  private async sendBalanceBatch(batch: OutboxItem[]): Promise<MutationResult[]> {
    const documentsAtStart = this.cache.documents;
    const { results, reads } = await this.api.applyBalanceMutations(
      batch.map(item => balanceMutationSchema.parse(item)),
    );
    this.cache.applyReads(reads, documentsAtStart);
    this.reconciler.markReconciled(
      batch.filter((_, index) => results[index]?.outcome === 'applied'),
    );
    return results;
  }
}
