import assert from 'node:assert/strict';
import type { Customer, Payment, Visit } from '../../../src/domain/documents';
import type { DocumentSet } from '../../../src/domain/documentSet';
import type { Mutation } from '../../../src/domain/mutations/mutation';
import type { AccountState } from '../../../src/store/accountStore';
import type { ActionLog } from '../simulation/ActionLog';
import type { Model } from '../simulation/Simulation';

/** A copy's id extends its source's id, so every copy names the visit that was first planned. */
export const COPY_ID_SEPARATOR = '+';

function getOriginalVisitId(visitId: string) {
  return visitId.split(COPY_ID_SEPARATOR)[0];
}

/** A visit and its copies share one ledger entry, because only one of them may be charged. */
function getEntryId({ kind, payload }: Mutation) {
  return kind === 'recordPayment' ? payload.payment_id : getOriginalVisitId(payload.visit_id);
}

interface LedgerEntry {
  id: string;
  customerId: string;
  pence: number;
  /** The updated_at of the commit that made the entry. */
  committedAt: number;
}

function sumEntries(entries: LedgerEntry[]) {
  return entries.reduce((total, entry) => total + entry.pence, 0);
}

/** A balance is the sum of a ledger in which each charge and each payment appears once. */
export class BalanceModel implements Model {
  private readonly ledger: LedgerEntry[] = [];
  /** Every version of every visit that the server has held. */
  private readonly visitVersions: Visit[] = [];
  private readonly officeChanges: Omit<LedgerEntry, 'committedAt'>[] = [];

  constructor(
    private readonly log: ActionLog,
    customers: Customer[],
  ) {
    customers.forEach(({ id, balance_pence }) => this.expectOfficeChange(id, balance_pence));
  }

  /** Announces that the next commit changes a balance on the dashboard. */
  expectOfficeChange(customerId: string, pence: number) {
    this.officeChanges.push({ id: 'office', customerId, pence });
  }

  isApplied(mutation: Mutation) {
    const { kind, payload } = mutation;
    switch (kind) {
      case 'skipVisit':
        return this.visitVersions.some(
          ({ id, status }) => id === payload.visit_id && status === 'skipped',
        );
      case 'moveVisit':
        return this.visitVersions.some(({ id }) => id === payload.copy_id);
      default:
        return this.ledger.some(({ id }) => id === getEntryId(mutation));
    }
  }

  checkCommit(before: DocumentSet, after: DocumentSet) {
    for (const change of this.officeChanges.splice(0)) {
      const committedAt = after.customers.get(change.customerId).updated_at;
      this.ledger.push({ ...change, committedAt });
    }
    for (const visit of after.visits.values()) {
      if (visit !== before.visits.get(visit.id)) {
        this.recordVisit(visit, before.visits.get(visit.id));
      }
    }
    for (const payment of after.payments.values()) {
      if (!before.payments.has(payment.id)) {
        this.recordPayment(payment);
      }
    }
    for (const { id, balance_pence } of after.customers.values()) {
      const expectedPence = sumEntries(this.getEntries(id, Infinity));
      assert(
        balance_pence === expectedPence && balance_pence >= 0,
        `The server's balance of ${id} is ${balance_pence}, and its ledger adds up to ${expectedPence}`,
      );
    }
  }

  checkPhoneState({ documents }: AccountState) {
    for (const customer of documents.customers.values()) {
      const expectedBalances = this.listExpectedBalances(customer);
      assert(
        customer.balance_pence >= 0 && expectedBalances.includes(customer.balance_pence),
        `The phone shows ${customer.balance_pence} for ${customer.id}, expected one of ${expectedBalances}`,
      );
    }
    for (const { kind, payload } of this.log.getUncontestedMutations()) {
      assert(
        kind === 'recordPayment' || documents.visits.get(payload.visit_id)?.status !== 'scheduled',
        `The phone shows ${payload.visit_id} as scheduled after a confirmed ${kind}`,
      );
    }
  }

  private getEntries(customerId: string, until: number) {
    return this.ledger.filter(
      entry => entry.customerId === customerId && entry.committedAt <= until,
    );
  }

  private recordVisit(visit: Visit, previousVisit: Visit | undefined) {
    this.visitVersions.push(visit);
    if (visit.status !== 'done' || previousVisit.status === 'done') {
      return;
    }
    const completion = this.log
      .getSendableMutations()
      .find(({ payload }) => payload.done_at === visit.done_at);
    assert(completion, `${visit.id} is done although its completion was cancelled`);
    assert(!this.isApplied(completion), `${visit.id} is a second charge for the same visit`);
    this.ledger.push({
      id: getEntryId(completion),
      customerId: visit.customer_id,
      pence: completion.payload.price_pence ?? previousVisit.price_pence,
      committedAt: visit.updated_at,
    });
  }

  private recordPayment({ id, customer_id, amount_pence, updated_at }: Payment) {
    const wasTaken = this.log
      .getSendableMutations()
      .some(({ payload }) => payload.payment_id === id && payload.amount_pence === amount_pence);
    assert(wasTaken, `${id} of ${amount_pence} is recorded although it was cancelled`);
    this.ledger.push({
      id,
      customerId: customer_id,
      pence: -amount_pence,
      committedAt: updated_at,
    });
  }

  /**
   * The ledger as of the customer version on the phone, plus each of the worker's entries that it
   * lacks, once. An entry that is uncertain or may be rejected can also count as zero.
   */
  private listExpectedBalances(customer: Customer) {
    const entries = this.getEntries(customer.id, customer.updated_at);
    const uncontestedMutations = this.log.getUncontestedMutations();
    const missingMutations = this.log
      .getEntries('confirmed', 'uncertain')
      .map(entry => entry.mutation)
      .filter(({ kind }) => kind === 'completeVisit' || kind === 'recordPayment')
      .filter(mutation => mutation.payload.customer_id === customer.id)
      .filter(mutation => !entries.some(({ id }) => id === getEntryId(mutation)));

    let balances = [sumEntries(entries)];
    for (const entryId of new Set(missingMutations.map(getEntryId))) {
      const mutations = missingMutations.filter(mutation => getEntryId(mutation) === entryId);
      const amounts = mutations.flatMap(mutation => this.listAmounts(mutation));
      if (!mutations.some(mutation => uncontestedMutations.includes(mutation))) {
        amounts.push(0);
      }
      balances = [...new Set(balances.flatMap(balance => amounts.map(pence => balance + pence)))];
    }
    return balances;
  }

  /** The phone may know a visit at any price that the office has given it. */
  private listAmounts(mutation: Mutation): number[] {
    const { kind, payload } = mutation;
    if (kind === 'recordPayment') {
      return [-payload.amount_pence];
    }
    if (payload.price_pence !== null) {
      return [payload.price_pence];
    }
    return this.visitVersions
      .filter(visit => getOriginalVisitId(visit.id) === getEntryId(mutation))
      .map(visit => visit.price_pence);
  }
}
