import type { CalendarDate } from '../../domain/dates';
import { formatDate } from '../../utils/dateText';

/** "15 Dec". From a year back it is "15 Dec 2025", because the day and month alone would mislead. */
export function formatChargeDate(date: CalendarDate, today: CalendarDate): string {
  const oneYearAgo = `${Number(today.slice(0, 4)) - 1}${today.slice(4)}`;
  return formatDate(date, date > oneYearAgo ? 'd MMM' : 'd MMM yyyy');
}
