import { format } from 'date-fns/format';
import { countDaysBetween, getDayStart, toCalendarDate, type CalendarDate } from '../domain/dates';

/** Formats with a date-fns `pattern`. */
export function formatDate(date: CalendarDate, pattern: string): string {
  return format(getDayStart(date), pattern);
}

/** "Tuesday 12 January". */
export function formatLongDate(date: CalendarDate): string {
  return formatDate(date, 'EEEE d MMMM');
}

/** "Today", "Tomorrow", "Yesterday" or "Thu 14 Jan". */
export function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
  switch (countDaysBetween(today, date)) {
    case -1:
      return 'Yesterday';
    case 0:
      return 'Today';
    case 1:
      return 'Tomorrow';
    default:
      return formatDate(date, 'EEE d MMM');
  }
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

/** "08:24". */
export function formatTime(epochMs: number): string {
  return format(epochMs, 'HH:mm');
}

/** "Today, 08:24". */
export function formatRelativeDateTime(epochMs: number, today: CalendarDate): string {
  return `${formatRelativeDate(toCalendarDate(epochMs), today)}, ${formatTime(epochMs)}`;
}
