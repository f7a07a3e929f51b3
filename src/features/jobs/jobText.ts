import type { CalendarDate } from '../../domain/dates';
import type { Job } from '../../domain/documents';
import { formatRelativeDate } from '../../utils/dateText';

type TimeWindow = Pick<Job, 'window_start' | 'window_end'>;

/** "10:00–12:00", "From 13:00", "By 12:00" or "Any time". */
export function formatTimeWindow({ window_start: start, window_end: end }: TimeWindow): string {
  if (start) {
    return end ? `${start}–${end}` : `From ${start}`;
  }
  return end ? `By ${end}` : 'Any time';
}

/** "Today, 10:00–12:00" or "Thu 14 Jan · From 13:00". */
export function formatJobSchedule(job: Job, today: CalendarDate): string {
  const separator = job.window_start && job.window_end ? ', ' : ' · ';
  return formatRelativeDate(job.date, today) + separator + formatTimeWindow(job);
}
