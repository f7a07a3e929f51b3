import { toCalendarDate, type CalendarDate } from '../../domain/dates';
import { MAX_NOTES_LENGTH, type Job } from '../../domain/documents';
import { getNotesLength } from '../../domain/jobDraft';
import { formatDate, formatRelativeDate, formatTime } from '../../utils/dateText';
import { formatCount } from '../../utils/text';

export const WORK_KEPT_TEXT = 'Your notes and photos are still on this phone.';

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

/** "Completed at 11:40", with the date when it is not `today`. */
export function formatCompletionTitle(completedAt: number | null, today: CalendarDate): string {
  if (completedAt === null) {
    return 'Job completed';
  }
  const date = toCalendarDate(completedAt);
  const dateText = date === today ? '' : ` ${formatDate(date, 'EEE d MMM')}`;
  return `Completed${dateText} at ${formatTime(completedAt)}`;
}

export function formatOnMyWayText(workerName: string): string {
  const name = workerName.trim();
  return `Hello${name && `, it’s ${name}`}. I’m on my way to you now.`;
}

export function getNotesError(notes: string): string | null {
  const length = getNotesLength(notes);
  if (length > MAX_NOTES_LENGTH) {
    const excess = formatCount(length - MAX_NOTES_LENGTH, 'character');
    return `Your notes are ${excess} too long. Shorten them to submit.`;
  }
  return length === 0 ? 'Add a note about the work before you submit.' : null;
}
