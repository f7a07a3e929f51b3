import { addCalendarDays, type CalendarDate } from '../../domain/dates';
import type { Visit } from '../../domain/documents';
import type { MutationOf } from '../../domain/mutations/mutation';
import { getNextSeq } from '../../domain/mutations/visitPlans';
import { isVisitUncharged } from '../../domain/visitPrice';
import type { AccountState } from '../../store/accountStore';
import { selectDayVisits } from '../../store/scheduleSelectors';
import { generateId } from '../../utils/ids';

const SUGGESTED_DATE_COUNT = 4;

interface MoveDates {
  minimumDate: CalendarDate;
  defaultDate: CalendarDate;
  suggestedDates: CalendarDate[];
}

/** Suggests the days after the latest of `visits`. Today is allowed only for other days' visits. */
export function getMoveDates(visits: readonly Visit[], today: CalendarDate): MoveDates {
  const latestDate = visits.reduce(
    (latest, { date }) => (date > latest ? date : latest),
    addCalendarDays(today, -1),
  );
  const defaultDate = addCalendarDays(latestDate, 1);
  return {
    minimumDate: visits.some(({ date }) => date === today) ? addCalendarDays(today, 1) : today,
    defaultDate,
    suggestedDates: Array.from({ length: SUGGESTED_DATE_COUNT }, (_, index) =>
      addCalendarDays(defaultDate, index),
    ),
  };
}

export function getMoveDateError(
  visits: readonly Visit[],
  date: CalendarDate,
  today: CalendarDate,
): string | null {
  if (date < today) {
    return 'That day has passed. Pick another.';
  }
  return visits.some(visit => visit.date === date) ? 'Already on that day. Pick another.' : null;
}

/** Appends `visits` to `date` in their order, without those that `state` shows closed or deleted. */
export function buildVisitMoves(
  state: AccountState,
  visits: readonly Visit[],
  date: CalendarDate,
): MutationOf<'moveVisit'>[] {
  const firstSeq = getNextSeq(selectDayVisits(state, date));
  return visits
    .flatMap(visit => state.documents.visits.get(visit.id) ?? [])
    .filter(isVisitUncharged)
    .map((visit, index) => ({
      kind: 'moveVisit',
      payload: {
        visit_id: visit.id,
        customer_id: visit.customer_id,
        copy_id: generateId(),
        date,
        seq: firstSeq + index,
      },
    }));
}
