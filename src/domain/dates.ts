import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** `YYYY-MM-DD` in the worker's local calendar. String order is date order. */
export type CalendarDate = string;

export function toCalendarDate(instant: Date | number): CalendarDate {
  return formatISO(instant, { representation: 'date' });
}

export function getToday(): CalendarDate {
  return toCalendarDate(Date.now());
}

/** Local midnight at the start of `date`. */
export function getDayStart(date: CalendarDate): Date {
  return parseISO(date);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(getDayStart(date), dayCount));
}

export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return differenceInCalendarDays(getDayStart(to), getDayStart(from));
}

/** The Monday of the week that contains `date`. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  return toCalendarDate(startOfISOWeek(getDayStart(date)));
}
