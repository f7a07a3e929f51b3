import { compareStrings } from './compare';
import type { Charge, Customer } from './documents';

const MAX_BALANCE_ENTRY_COUNT = 20;

export interface BalanceBreakdown {
  /** The part of balance_pence that no charge explains. It counts as the oldest charge. */
  undatedPence: number;
  /** The unpaid part of each charge, oldest first. */
  charges: Charge[];
}

type BalanceFields = Pick<Customer, 'balance_pence' | 'unpaid_charges' | 'balance_entry_ids'>;

export function sumCharges(charges: Charge[]): number {
  return charges.reduce((total, charge) => total + charge.amount_pence, 0);
}

function sortByDate(charges: Charge[]): Charge[] {
  return [...charges].sort((first, second) => compareStrings(first.date, second.date));
}

/** Returns what remains of `charges` after `amountPence` settles them in array order. */
function settleCharges(charges: Charge[], amountPence: number): Charge[] {
  const unpaidCharges: Charge[] = [];
  let remainingPence = amountPence;
  for (const charge of charges) {
    const paidPence = Math.min(remainingPence, charge.amount_pence);
    remainingPence -= paidPence;
    if (paidPence < charge.amount_pence) {
      unpaidCharges.push({ ...charge, amount_pence: charge.amount_pence - paidPence });
    }
  }
  return unpaidCharges;
}

function appendEntryIds(customer: Customer, entryIds: string[]): string[] {
  return [...customer.balance_entry_ids, ...entryIds].slice(-MAX_BALANCE_ENTRY_COUNT);
}

/** balance_pence is authoritative: the dashboard may change it without updating unpaid_charges. */
export function reconcileBalance(customer: Customer): BalanceBreakdown {
  const differencePence = customer.balance_pence - sumCharges(customer.unpaid_charges);
  const charges = sortByDate(customer.unpaid_charges);
  return differencePence >= 0
    ? { undatedPence: differencePence, charges }
    : { undatedPence: 0, charges: settleCharges(charges, -differencePence) };
}

export function addCharge(customer: Customer, charge: Charge, entryIds: string[]): BalanceFields {
  const { charges } = reconcileBalance(customer);
  return {
    balance_pence: customer.balance_pence + charge.amount_pence,
    unpaid_charges: charge.amount_pence > 0 ? sortByDate([...charges, charge]) : charges,
    balance_entry_ids: appendEntryIds(customer, entryIds),
  };
}

/** Settles the charge of `payment.visit_id` first, then the oldest charge. */
export function subtractPayment(
  customer: Customer,
  payment: { id: string; visit_id: string | null; amount_pence: number },
): BalanceFields {
  const { undatedPence, charges } = reconcileBalance(customer);
  const ownCharges = charges.filter(charge => charge.visit_id === payment.visit_id);
  const otherCharges = charges.filter(charge => charge.visit_id !== payment.visit_id);
  const surplusPence = Math.max(payment.amount_pence - sumCharges(ownCharges) - undatedPence, 0);
  return {
    balance_pence: customer.balance_pence - payment.amount_pence,
    unpaid_charges: sortByDate([
      ...settleCharges(otherCharges, surplusPence),
      ...settleCharges(ownCharges, payment.amount_pence),
    ]),
    balance_entry_ids: appendEntryIds(customer, [payment.id]),
  };
}

/**
 * The unpaid part of a done visit, or null when it is unknown: the visit has no listed charge, but
 * the customer has an undated balance that may include it.
 */
export function getVisitUnpaidPence(customer: Customer, visitId: string): number | null {
  const { undatedPence, charges } = reconcileBalance(customer);
  const charge = charges.find(({ visit_id }) => visit_id === visitId);
  if (charge) {
    return charge.amount_pence;
  }
  return undatedPence > 0 ? null : 0;
}
