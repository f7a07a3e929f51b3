import { getVisitUnpaidPence } from '../../domain/balance';
import { countDaysBetween } from '../../domain/dates';
import type { Customer, Visit } from '../../domain/documents';
import type { MoneyFormatter } from '../../hooks/useMoneyFormatter';
import type { AccountState } from '../../store/accountStore';
import type { StatusVariant } from '../../theme';
import { getVisitName } from '../../utils/customers';
import { formatDate } from '../../utils/dateText';

export interface StatusLabel {
  label: string;
  variant: StatusVariant;
}

export function selectVisitName(state: AccountState, customerId: string): string {
  return getVisitName(state.documents.customers.get(customerId));
}

/** "Moved to Thu 14", with the month when the target is a week or more away. */
function formatMovedStatus({ date, moved_to }: Visit): string {
  if (!moved_to) {
    return 'Moved';
  }
  const isWithinWeek = Math.abs(countDaysBetween(date, moved_to)) < 7;
  return `Moved to ${formatDate(moved_to, isWithinWeek ? 'EEE d' : 'EEE d MMM')}`;
}

function getPriorBalanceLabel(
  balancePence: number,
  formatMoney: MoneyFormatter,
): StatusLabel | null {
  return balancePence > 0
    ? { label: `+ ${formatMoney(balancePence)} from before`, variant: 'warning' }
    : null;
}

/** When a done visit's own unpaid part is unknown, its label states the customer's whole balance. */
function getLabelledUnpaidPence(visit: Visit, customer: Customer): number {
  return getVisitUnpaidPence(customer, visit.id) ?? customer.balance_pence;
}

function getDoneLabel(
  visit: Visit,
  customer: Customer | undefined,
  formatMoney: MoneyFormatter,
): StatusLabel {
  if (!customer) {
    return { label: 'Done', variant: 'success' };
  }
  if (visit.price_pence === 0) {
    return { label: 'No charge', variant: 'success' };
  }
  const unpaidPence = getLabelledUnpaidPence(visit, customer);
  return unpaidPence > 0
    ? { label: `Owes ${formatMoney(unpaidPence)}`, variant: 'warning' }
    : { label: 'Paid', variant: 'success' };
}

/** Null for a scheduled visit whose customer has no known balance. */
export function getStatusLabel(
  visit: Visit,
  customer: Customer | undefined,
  formatMoney: MoneyFormatter,
): StatusLabel | null {
  switch (visit.status) {
    case 'scheduled':
      return getPriorBalanceLabel(customer?.balance_pence ?? 0, formatMoney);
    case 'done':
      return getDoneLabel(visit, customer, formatMoney);
    case 'skipped':
      return { label: 'Skipped', variant: 'neutral' };
    case 'moved':
      return { label: formatMovedStatus(visit), variant: 'neutral' };
  }
}

/** A done visit's paid status, then the rest of the customer's balance. */
export function getBalanceLabels(
  visit: Visit,
  customer: Customer,
  formatMoney: MoneyFormatter,
): StatusLabel[] {
  const isDone = visit.status === 'done';
  const visitPence = isDone ? getLabelledUnpaidPence(visit, customer) : 0;
  return [
    isDone ? getDoneLabel(visit, customer, formatMoney) : null,
    getPriorBalanceLabel(customer.balance_pence - visitPence, formatMoney),
  ].filter(label => label !== null);
}
