import type { CalendarDate } from '../../domain/dates';
import type { Visit } from '../../domain/documents';
import { findScheduledVisit } from '../../domain/schedule';
import type { AccountState } from '../../store/accountStore';
import { selectDayVisits } from '../../store/scheduleSelectors';
import { selectResumeVisitId } from './selectors';

export type VisitSheetKind = 'skip' | 'move' | 'payment' | 'price';

/** A sheet holds its own visit, so that it never acts on a visit that replaced the current one. */
export type RunOverlay = { kind: VisitSheetKind; visit: Visit } | { kind: 'visitList' };

export interface RunState {
  date: CalendarDate;
  /** The visit on the card. Undefined when the day has no visits. */
  visitId: string | undefined;
  overlay: RunOverlay | null;
  /** The visit that was on the card when the office took it off this day. */
  removedVisit: Visit | null;
  /** True once the worker's action has left no visit scheduled today. */
  isFinished: boolean;
  /** Increases whenever a second tap at the same position would reach a different control. */
  layoutRevision: number;
}

export type RunEvent =
  | { type: 'selectVisit'; visitId: string }
  /** As selectVisit, from a control that the new card replaces. */
  | { type: 'jumpToVisit'; visitId: string }
  | { type: 'openOverlay'; overlay: RunOverlay }
  | { type: 'closeOverlay' }
  | { type: 'updateVisits'; previousState: AccountState; state: AccountState };

function selectInitialVisitId(
  state: AccountState,
  date: CalendarDate,
  requestedVisitId?: string,
): string | undefined {
  const visits = selectDayVisits(state, date);
  const requestedVisit = visits.find(visit => visit.id === requestedVisitId);
  return requestedVisit?.id ?? selectResumeVisitId(state, date) ?? visits[0]?.id;
}

export function createRunState(state: AccountState, requestedVisitId?: string): RunState {
  return {
    date: state.today,
    visitId: selectInitialVisitId(state, state.today, requestedVisitId),
    overlay: null,
    removedVisit: null,
    isFinished: false,
    layoutRevision: 0,
  };
}

function jumpToVisit(run: RunState, visitId: string | undefined): RunState {
  return { ...run, visitId, removedVisit: null, layoutRevision: run.layoutRevision + 1 };
}

function replaceRemovedVisit(
  run: RunState,
  removedVisit: Visit,
  previousVisits: Visit[],
  visits: Visit[],
): RunState {
  const sameCustomerVisit = visits.find(visit => visit.customer_id === removedVisit.customer_id);
  if (sameCustomerVisit) {
    return jumpToVisit(run, sameCustomerVisit.id);
  }
  const remainingIds = new Set(visits.map(visit => visit.id));
  const successor = previousVisits
    .slice(previousVisits.indexOf(removedVisit))
    .find(visit => remainingIds.has(visit.id));
  const nextVisit = findScheduledVisit(visits, successor?.id) ?? visits.at(-1);
  return { ...jumpToVisit(run, nextVisit?.id), removedVisit };
}

function applyVisitUpdate(
  run: RunState,
  previousState: AccountState,
  state: AccountState,
): RunState {
  const previousVisits = selectDayVisits(previousState, run.date);
  const visits = selectDayVisits(state, run.date);
  const previousVisit = previousVisits.find(({ id }) => id === run.visitId);
  const visit = visits.find(({ id }) => id === run.visitId);
  if (!previousVisit) {
    return jumpToVisit(run, selectInitialVisitId(state, run.date));
  }
  if (!visit) {
    return replaceRemovedVisit(run, previousVisit, previousVisits, visits);
  }
  if (visit.status === previousVisit.status) {
    return run;
  }
  // Only the worker's own action lengthens the outbox. After the office's, the card stays.
  if (state.outbox.length <= previousState.outbox.length) {
    return jumpToVisit(run, visit.id);
  }
  const nextVisit = findScheduledVisit(visits, visit.id);
  return {
    ...jumpToVisit(run, (nextVisit ?? visit).id),
    isFinished: !nextVisit && run.date === state.today,
  };
}

export function reduceRunState(run: RunState, event: RunEvent): RunState {
  switch (event.type) {
    case 'selectVisit':
      return { ...run, visitId: event.visitId, removedVisit: null };
    case 'jumpToVisit':
      return { ...jumpToVisit(run, event.visitId), overlay: null };
    case 'openOverlay':
      return { ...run, overlay: event.overlay };
    case 'closeOverlay':
      return { ...run, overlay: null, layoutRevision: run.layoutRevision + 1 };
    case 'updateVisits':
      return applyVisitUpdate(run, event.previousState, event.state);
  }
}
