import type { MutationResult } from '../../domain/mutations/plan';
import { findBlockers, type OutboxItem } from '../../domain/outbox';
import type { OutageRecovery } from '../OutageRecovery';
import type { Outbox } from '../outbox/Outbox';
import { RetryLoop } from '../RetryLoop';
import { RejectionBackoff } from './RejectionBackoff';

export interface Sender {
  /** Chooses the next items to send from those that are neither blocked nor backing off. */
  selectBatch(candidates: OutboxItem[]): OutboxItem[];
  /** Resolves to one result for each item. Rejects on a transient failure. */
  sendBatch(batch: OutboxItem[], signal: AbortSignal): Promise<MutationResult[]>;
}

function applyResult(item: OutboxItem, result: MutationResult | undefined): OutboxItem {
  switch (result?.outcome) {
    case 'applied':
      return { ...item, attempts: item.attempts + 1, status: 'acknowledged', last_error: null };
    case 'rejected':
      return { ...item, attempts: item.attempts + 1, status: 'failed', last_error: result.code };
    default:
      return item;
  }
}

/** Sends outbox items through one Sender, storing each batch's results before the next is sent. */
export class SendQueue {
  private readonly loop = new RetryLoop(signal => this.sendNextBatch(signal));
  private readonly rejectionBackoff = new RejectionBackoff(() => this.loop.requestRun());

  constructor(
    private readonly outbox: Outbox,
    private readonly sender: Sender,
    private readonly recovery: OutageRecovery,
    private readonly onBatchSent: () => void,
  ) {}

  requestSend(): void {
    this.loop.requestRun();
  }

  retryNow(): void {
    this.rejectionBackoff.clearDelays();
    this.loop.retryNow();
  }

  /** Like retryNow, without waiting for a request in flight. */
  restartNow(): void {
    this.rejectionBackoff.clearDelays();
    this.loop.restartNow();
  }

  stop(): void {
    this.rejectionBackoff.clearDelays();
    this.loop.stop();
  }

  private getCandidates(): OutboxItem[] {
    const blockers = findBlockers(this.outbox.items);
    return this.outbox.items.filter(
      item =>
        item.status !== 'acknowledged' &&
        !blockers.has(item.id) &&
        !this.rejectionBackoff.isDelayed(item),
    );
  }

  private async sendNextBatch(signal: AbortSignal): Promise<boolean> {
    const batch = this.sender.selectBatch(this.getCandidates());
    const [firstItem] = batch;
    if (!firstItem) {
      return false;
    }

    let results: MutationResult[];
    try {
      results = await this.sender.sendBatch(batch, signal);
    } catch (error) {
      this.recovery.handleRequestFailure();
      await this.recordTransientFailure(firstItem);
      throw error;
    }
    // A restart fails the reads in flight, so it precedes those that the results will trigger.
    await this.recovery.handleRequestSuccess();

    const sentItems = batch.map((item, index) => applyResult(item, results[index]));
    await this.outbox.replaceItems(sentItems);
    sentItems
      .filter(item => item.status === 'failed')
      .forEach(item => this.rejectionBackoff.delayItem(item));
    this.onBatchSent();
    return true;
  }

  /** Only the head of a batch is rewritten, so that a long offline spell writes little. */
  private async recordTransientFailure(item: OutboxItem): Promise<void> {
    const lastError = item.status === 'failed' ? item.last_error : 'unreachable';
    await this.outbox.replaceItems([
      { ...item, attempts: item.attempts + 1, last_error: lastError },
    ]);
  }
}
