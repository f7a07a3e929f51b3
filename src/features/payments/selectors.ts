import isDeepEqual from 'fast-deep-equal';
import { createSelector, lruMemoize, weakMapMemoize } from 'reselect';
import { reconcileBalance, type BalanceBreakdown } from '../../domain/balance';
import { compareStrings } from '../../domain/compare';
import type { Customer, Payment } from '../../domain/documents';
import type { RejectionCode } from '../../domain/mutations/plan';
import type { OutboxItem } from '../../domain/outbox';
import type { AccountState } from '../../store/accountStore';
import { getAgeBucket, getAgeThresholds, type AgeBucket } from './balanceAge';

export interface CustomerBalance extends BalanceBreakdown {
  customer: Customer;
}

export interface Balances {
  /** The customers with a balance above 0, largest first. */
  rows: CustomerBalance[];
  totalPence: number;
  penceByAge: Record<AgeBucket, number>;
}

/** An unchanged customer keeps its object, so its row does not render again. */
const getCustomerBalance = weakMapMemoize((customer: Customer): CustomerBalance => {
  const { undatedPence, charges } = reconcileBalance(customer);
  return { customer, undatedPence, charges };
});

function compareByBalance(first: Customer, second: Customer): number {
  return (
    second.balance_pence - first.balance_pence ||
    compareStrings(first.name, second.name) ||
    compareStrings(first.id, second.id)
  );
}

export const selectAgeThresholds = createSelector(
  [(state: AccountState) => state.today],
  getAgeThresholds,
);

export const selectBalances = createSelector(
  [(state: AccountState) => state.documents.customers, selectAgeThresholds],
  (customers, thresholds): Balances => {
    const rows = Array.from(customers.values())
      .filter(customer => customer.balance_pence > 0)
      .sort(compareByBalance)
      .map(customer => getCustomerBalance(customer));
    const penceByAge = { under30: 0, from30: 0, from60: 0, undated: 0 };
    let totalPence = 0;
    rows.forEach(({ customer, undatedPence, charges }) => {
      totalPence += customer.balance_pence;
      penceByAge.undated += undatedPence;
      charges.forEach(charge => {
        penceByAge[getAgeBucket(charge.date, thresholds)] += charge.amount_pence;
      });
    });
    return { rows, totalPence, penceByAge };
  },
);

const selectPaymentItems = createSelector([(state: AccountState) => state.outbox], outbox =>
  outbox.filter((item): item is OutboxItem<'recordPayment'> => item.kind === 'recordPayment'),
);

export interface PaymentEntry {
  id: string;
  payment: Pick<Payment, 'amount_pence' | 'method' | 'provider_ref' | 'taken_at'>;
  /** Why the server rejected the payment, which then does not count against the balance. */
  rejectionCode: RejectionCode | null;
}

export interface PaymentHistory extends CustomerBalance {
  /** Newest first. */
  payments: PaymentEntry[];
}

/** A rejected payment has left the replay, but the money was taken, so it stays listed. */
function listRejectedPayments(
  items: OutboxItem<'recordPayment'>[],
  customerId: string,
): PaymentEntry[] {
  return items.flatMap(({ status, last_error, payload }) =>
    status === 'failed' && last_error !== 'unreachable' && payload.customer_id === customerId
      ? [{ id: payload.payment_id, payment: payload, rejectionCode: last_error }]
      : [],
  );
}

/** Null when the customer is not on the phone. */
export const selectPaymentHistory = createSelector(
  [
    (state: AccountState, customerId: string) => state.documents.customers.get(customerId),
    (state: AccountState) => state.documents.payments,
    selectPaymentItems,
  ],
  (customer, paymentById, items): PaymentHistory | null => {
    if (!customer) {
      return null;
    }
    const payments = Array.from(paymentById.values())
      .filter(payment => payment.customer_id === customer.id)
      .map((payment): PaymentEntry => ({ id: payment.id, payment, rejectionCode: null }))
      .concat(listRejectedPayments(items, customer.id).filter(({ id }) => !paymentById.has(id)))
      .sort((first, second) => second.payment.taken_at - first.payment.taken_at);
    return { ...getCustomerBalance(customer), payments };
  },
);

/** The `[paymentId, attempt]` entries whose payment is neither in the outbox nor on the server. */
export const selectUnrecordedCardAttempts = createSelector(
  [
    (state: AccountState) => state.records.cardAttempts,
    (state: AccountState) => state.documents.payments,
    selectPaymentItems,
  ],
  (attempts, payments, items) =>
    [...attempts].filter(
      ([id]) => !payments.has(id) && !items.some(item => item.payload.payment_id === id),
    ),
  // The result is nearly always empty, and a new empty array would render its subscribers again.
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: isDeepEqual } },
);
