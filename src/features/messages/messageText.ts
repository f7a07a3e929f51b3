import type { CalendarDate } from '../../domain/dates';
import type { Message, Visit } from '../../domain/documents';
import { formatDate, formatRelativeDate } from '../../utils/dateText';

/** "Today", "Yesterday", "Fri 8 Jan", or with the year when it is not the current one. */
export function formatDayHeading(date: CalendarDate, today: CalendarDate): string {
  const isSameYear = formatDate(date, 'yyyy') === formatDate(today, 'yyyy');
  return isSameYear ? formatRelativeDate(date, today) : formatDate(date, 'EEE d MMM yyyy');
}

/** The body can be empty, as for a picture message. */
export function getMessageText(message: Message): string {
  return message.body.trim() || '(No text)';
}

export function getTodayVisitLabel(visitNumber: number, status: Visit['status']): string {
  switch (status) {
    case 'done':
      return 'Done today';
    case 'skipped':
      return 'Skipped today';
    default:
      return `Stop ${visitNumber} today`;
  }
}
