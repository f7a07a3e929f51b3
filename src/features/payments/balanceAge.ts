import { addCalendarDays, type CalendarDate } from '../../domain/dates';

export const AGE_BUCKETS = ['under30', 'from30', 'from60', 'undated'] as const;

export type AgeBucket = (typeof AGE_BUCKETS)[number];

/** The latest date in each older bucket, so that bucketing a charge is a string comparison. */
export interface AgeThresholds {
  from30: CalendarDate;
  from60: CalendarDate;
}

export function getAgeThresholds(today: CalendarDate): AgeThresholds {
  return { from30: addCalendarDays(today, -30), from60: addCalendarDays(today, -60) };
}

export function getAgeBucket(date: CalendarDate | null, thresholds: AgeThresholds): AgeBucket {
  if (date === null) {
    return 'undated';
  }
  if (date <= thresholds.from60) {
    return 'from60';
  }
  return date <= thresholds.from30 ? 'from30' : 'under30';
}
