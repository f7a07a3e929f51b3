import { getVisitUnpaidPence } from '../../domain/balance';
import { countDaysBetween, type CalendarDate } from '../../domain/dates';
import type { Customer, Visit } from '../../domain/documents';
import type { MoneyFormatter } from '../../hooks/useMoneyFormatter';
import type { StatusVariant } from '../../theme';
import { formatDate } from '../../utils/dateText';

export interface StatusLabel {
  label: string;
  variant: StatusVariant;
}

/** For mid-sentence: "today", "tomorrow", "Thursday" within a week, and otherwise "Thu 28 Jan". */
export function formatDayName(date: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, date);
  switch (dayCount) {
    case -1:
      return 'yesterday';
    case 0:
      return 'today';
    case 1:
      return 'tomorrow';
    default:
      return formatDate(date, Math.abs(dayCount) < 7 ? 'EEEE' : 'EEE d MMM');
  }
}

/** "Moved to Thu 14", with the month when the target is a week or more away. */
function formatMovedStatus({ date, moved_to }: Visit): string {
  if (!moved_to) {
    return 'Moved';
  }
  const isWithinWeek = Math.abs(countDaysBetween(date, moved_to)) < 7;
  return `Moved to ${formatDate(moved_to, isWithinWeek ? 'EEE d' : 'EEE d MMM')}`;
}

export function getPriorBalanceLabel(
  balancePence: number,
  formatMoney: MoneyFormatter,
): StatusLabel | null {
  return balancePence > 0
    ? { label: `+ ${formatMoney(balancePence)} from before`, variant: 'warning' }
    : null;
}

function getDoneLabel(
  visit: Visit,
  customer: Customer | undefined,
  formatMoney: MoneyFormatter,
): StatusLabel {
  if (!customer || visit.price_pence === 0) {
    return { label: 'Done', variant: 'success' };
  }
  // When the visit's own part is unknown, the customer's whole balance is still true.
  const unpaidPence = getVisitUnpaidPence(customer, visit.id) ?? customer.balance_pence;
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
