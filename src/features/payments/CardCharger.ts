import { createStore } from 'zustand/vanilla';
import type { DocumentKey } from '../../domain/documentKeys';
import type { CardAttempt } from '../../domain/localRecords';
import type { ChargeResult, PaymentGateway } from '../../services/vendors';
import type { SyncEngine } from '../../sync/SyncEngine';
import { buildPaymentAction, selectAmountDue } from './amountDue';

export interface RecordedCharge {
  outcome: 'recorded';
  providerRef: string | null;
  /** False when the balance has dropped below the amount, so the server rejects the payment. */
  isCredited: boolean;
}

export type CardChargeResult =
  | RecordedCharge
  | Exclude<ChargeResult, { outcome: 'approved' }>
  /** The gateway was not called. */
  | { outcome: 'blocked' | 'unreachable' | 'more_than_owed' | 'storage_failed' }
  /** The card may be charged and no payment is stored, so the attempt remains. */
  | { outcome: 'unresolved' };

interface CardChargeRequest {
  paymentId: string;
  attempt: CardAttempt;
  gateway: PaymentGateway;
  /** Cancels the request, up to the moment that the gateway is called. */
  signal: AbortSignal;
}

interface CardChargerState {
  /** The payment whose charge is in progress. Its stored attempt needs no checking yet. */
  activePaymentId: string | null;
  /** By payment id. Held in memory, so that a reference outlasts a failed storage write. */
  approvedRefs: ReadonlyMap<string, string>;
}

function getAttemptKeys({ customer_id, visit_id }: CardAttempt): DocumentKey[] {
  const customerKey: DocumentKey = { collection: 'customers', id: customer_id };
  return visit_id ? [customerKey, { collection: 'visits', id: visit_id }] : [customerKey];
}

/** Charges cards so that, wherever the app stops, storage holds either the attempt or the payment. */
export class CardCharger {
  readonly store = createStore<CardChargerState>(() => ({
    activePaymentId: null,
    approvedRefs: new Map(),
  }));

  constructor(private readonly engine: SyncEngine) {}

  async chargeCard(request: CardChargeRequest): Promise<CardChargeResult> {
    const outcome = await this.engine.confirmDocuments(getAttemptKeys(request.attempt));
    if (request.signal.aborted) {
      return { outcome: 'cancelled' };
    }
    if (outcome !== 'confirmed') {
      return { outcome };
    }
    if (this.exceedsAmountDue(request.attempt)) {
      return { outcome: 'more_than_owed' };
    }
    this.store.setState({ activePaymentId: request.paymentId });
    try {
      return await this.runAttempt(request);
    } finally {
      this.store.setState({ activePaymentId: null });
    }
  }

  /** Replaces the attempt with its payment. Rejects when the payment cannot be stored. */
  async recordCharge(
    paymentId: string,
    attempt: CardAttempt,
    providerRef: string | null,
  ): Promise<RecordedCharge> {
    const { started_at, ...paymentFields } = attempt;
    const mutations = buildPaymentAction(this.engine.store.getState(), {
      ...paymentFields,
      payment_id: paymentId,
      method: 'card',
      provider_ref: providerRef,
      taken_at: started_at,
    });
    await this.engine.actions.enqueueAction(mutations, { isForced: true });
    // An attempt whose payment is stored is ignored, and is deleted at the next start.
    await this.deleteAttempt(paymentId).catch(() => {});
    const customer = this.engine.store.getState().documents.customers.get(attempt.customer_id);
    const isCredited = customer?.balance_entry_ids.includes(paymentId) ?? false;
    return { outcome: 'recorded', providerRef, isCredited };
  }

  deleteAttempt(paymentId: string): Promise<void> {
    return this.engine.records.updateRecord('cardAttempts', paymentId, () => null);
  }

  private exceedsAmountDue({ customer_id, visit_id, amount_pence }: CardAttempt): boolean {
    const due = selectAmountDue(this.engine.store.getState(), customer_id, visit_id);
    return amount_pence > due.visitPence + due.otherPence;
  }

  private async runAttempt({
    paymentId,
    attempt,
    gateway,
  }: CardChargeRequest): Promise<CardChargeResult> {
    try {
      await this.engine.records.updateRecord('cardAttempts', paymentId, () => attempt);
    } catch {
      return { outcome: 'storage_failed' };
    }
    try {
      const result = await gateway.charge(attempt.amount_pence, attempt.visit_id);
      if (result.outcome !== 'approved') {
        await this.deleteAttempt(paymentId);
        return result;
      }
      const { providerRef } = result;
      this.store.setState(({ approvedRefs }) => ({
        approvedRefs: new Map(approvedRefs).set(paymentId, providerRef),
      }));
      return await this.recordCharge(paymentId, attempt, providerRef);
    } catch {
      return { outcome: 'unresolved' };
    }
  }
}
