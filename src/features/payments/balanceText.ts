import type { BalanceBreakdown } from '../../domain/balance';
import { countDaysBetween, type CalendarDate } from '../../domain/dates';
import type { Profile } from '../../domain/documents';
import { formatMoney } from '../../domain/money';
import { formatDate } from '../../utils/dateText';
import { formatCount, joinWithAnd } from '../../utils/text';
import type { CustomerBalance } from './selectors';

/** Above this a reminder gives a date range, to stay a short text. */
const MAX_LISTED_DATE_COUNT = 6;

/** "15 Dec". From a year back it is "15 Dec 2025", because the day and month alone would mislead. */
export function formatChargeDate(date: CalendarDate, today: CalendarDate): string {
  return formatDate(date, countDaysBetween(date, today) < 365 ? 'd MMM' : 'd MMM yyyy');
}

/** "Today" or "Tue 8 Dec 2026". */
export function formatHistoryDate(date: CalendarDate, today: CalendarDate): string {
  return date === today ? 'Today' : formatDate(date, 'EEE d MMM yyyy');
}

/** The age of the oldest charge: "56 days". It is "56+ days" when an undated balance precedes it. */
export function formatBalanceAge(
  { undatedPence, charges: [oldestCharge] }: BalanceBreakdown,
  today: CalendarDate,
): string {
  const dayCount = oldestCharge ? countDaysBetween(oldestCharge.date, today) : 0;
  if (undatedPence > 0) {
    return dayCount > 0 ? `${dayCount}+ days` : 'No date';
  }
  return dayCount > 0 ? formatCount(dayCount, 'day') : 'Today';
}

function describeChargeDates(dates: string[]): string {
  if (dates.length === 1) {
    return `your clean on ${dates[0]}`;
  }
  return dates.length > MAX_LISTED_DATE_COUNT
    ? `your cleans from ${dates[0]} to ${dates.at(-1)}`
    : `your cleans on ${joinWithAnd(dates)}`;
}

function describeBalance({ undatedPence, charges }: BalanceBreakdown, today: CalendarDate): string {
  const dates = [...new Set(charges.map(charge => formatChargeDate(charge.date, today)))];
  if (dates.length === 0) {
    return 'earlier work';
  }
  return describeChargeDates(dates) + (undatedPence > 0 ? ', and for earlier work' : '');
}

/** Uses no typographic apostrophe: one would cut an SMS segment from 160 characters to 70. */
export function buildReminderText(
  balance: CustomerBalance,
  profile: Profile,
  today: CalendarDate,
): string {
  const greeting = `Hello ${balance.customer.name.trim()}`.trim();
  const amount = formatMoney(balance.customer.balance_pence, profile.currency);
  const signature = ['Thank you', profile.name.trim()].filter(Boolean).join(', ');
  return [
    `${greeting}, a quick reminder that ${amount} is due for ${describeBalance(balance, today)}.`,
    'If you have already paid, please ignore this.',
    signature,
  ].join(' ');
}
