import { getVisitUnpaidPence, reconcileBalance } from './balance';
import { addCalendarDays, getDayStart, type CalendarDate } from './dates';
import type { Customer, Payment, PaymentMethod, Visit } from './documents';

export interface UnpaidVisit {
  visit: Visit;
  unpaidPence: number;
}

export interface PaymentTotals {
  collectedPence: number;
  collectedPenceByMethod: Record<PaymentMethod, number>;
  /** The unpaid part of the day's done visits. Excludes earlier charges. */
  unpaidPence: number;
  unpaidVisits: UnpaidVisit[];
}

/** The payments that `workerId` took between the local midnights that bound `date`. */
export function findDayPayments(
  payments: ReadonlyMap<string, Payment>,
  workerId: string,
  date: CalendarDate,
): Payment[] {
  const startMs = getDayStart(date).getTime();
  const endMs = getDayStart(addCalendarDays(date, 1)).getTime();
  return Array.from(payments.values()).filter(
    ({ taken_at, taken_by }) => taken_at >= startMs && taken_at < endMs && taken_by === workerId,
  );
}

function sumPayments(payments: readonly Payment[]): number {
  return payments.reduce((total, payment) => total + payment.amount_pence, 0);
}

/** The most of a customer's undated balance that can belong to `visit`, given its own payments. */
function estimateUnpaidPence(
  visit: Visit,
  customer: Customer,
  payments: readonly Payment[],
): number {
  const paidPence = sumPayments(payments.filter(payment => payment.visit_id === visit.id));
  return Math.min(visit.price_pence - paidPence, reconcileBalance(customer).undatedPence);
}

export function getPaymentTotals(
  visits: readonly Visit[],
  customers: ReadonlyMap<string, Customer>,
  payments: readonly Payment[],
): PaymentTotals {
  const collectedPenceByMethod = { cash: 0, transfer: 0, card: 0 };
  for (const { method, amount_pence } of payments) {
    collectedPenceByMethod[method] += amount_pence;
  }
  const unpaidVisits = visits.flatMap(visit => {
    const customer = customers.get(visit.customer_id);
    if (visit.status !== 'done' || !customer?.balance_pence) {
      return [];
    }
    const unpaidPence =
      getVisitUnpaidPence(customer, visit.id) ?? estimateUnpaidPence(visit, customer, payments);
    return unpaidPence > 0 ? [{ visit, unpaidPence }] : [];
  });
  return {
    collectedPence: sumPayments(payments),
    collectedPenceByMethod,
    unpaidPence: unpaidVisits.reduce((total, { unpaidPence }) => total + unpaidPence, 0),
    unpaidVisits,
  };
}
