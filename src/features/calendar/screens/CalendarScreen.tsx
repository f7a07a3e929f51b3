import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { getWeekStart, type CalendarDate } from '../../../domain/dates';
import type { Visit } from '../../../domain/documents';
import { buildWeekQuery } from '../../../domain/queries';
import { isVisitUncharged } from '../../../domain/visitPrice';
import type { TabScreenProps } from '../../../navigation/routes';
import { useAccountState } from '../../../store/accountStore';
import { selectDayJobs } from '../../../store/scheduleSelectors';
import { useSyncEngine } from '../../../sync/contexts';
import { useQueries } from '../../../sync/useQueries';
import { formatDate } from '../../../utils/dateText';
import { MoveVisitsSheet, selectVisitRows } from '../../round';
import { selectCalendarDay, selectCalendarWeek } from '../selectors';
import CalendarView from './CalendarScreen.view';

export default function CalendarScreen({
  navigation,
  route,
}: TabScreenProps<'Calendar'>): ReactElement {
  const engine = useSyncEngine();
  const role = useAccountState(state => state.profile.role);
  const today = useAccountState(state => state.today);
  const [visitsToMove, setVisitsToMove] = useState<Visit[] | null>(null);

  const date = route.params?.date ?? today;
  const weekStart = getWeekStart(date);
  const status = useQueries(useMemo(() => [buildWeekQuery(role, weekStart)], [role, weekStart]));
  const week = useAccountState(state => selectCalendarWeek(state, weekStart));
  const day = useAccountState(state => selectCalendarDay(state, date));
  const jobs = useAccountState(state => selectDayJobs(state, date));
  const visitRows = useAccountState(state => selectVisitRows(state, date));
  const scheduledVisits = visitRows
    .map(row => row.visit)
    .filter(visit => visit.status === 'scheduled');

  // Today is stored as no date, so that the selection follows it past midnight.
  const handleSelectDate = useCallback(
    (nextDate: CalendarDate) =>
      navigation.setParams({ date: nextDate === today ? undefined : nextDate }),
    [navigation, today],
  );

  const handleOpenJob = useCallback(
    (jobId: string) => navigation.navigate('JobDetail', { jobId }),
    [navigation],
  );

  const handleOpenVisit = useCallback(
    (visitId: string) => {
      const visit = engine.store.getState().documents.visits.get(visitId);
      if (!visit) {
        return;
      }
      if (isVisitUncharged(visit)) {
        setVisitsToMove([visit]);
      } else if (visit.status === 'moved' && visit.moved_to) {
        handleSelectDate(visit.moved_to);
      } else {
        navigation.navigate('PaymentHistory', { customerId: visit.customer_id });
      }
    },
    [engine, handleSelectDate, navigation],
  );

  return (
    <>
      <CalendarView
        today={today}
        week={week}
        day={day}
        status={status}
        rows={role === 'round' ? visitRows : jobs}
        scheduledCount={scheduledVisits.length}
        onSelectDate={handleSelectDate}
        onOpenJob={handleOpenJob}
        onOpenVisit={handleOpenVisit}
        onMoveDay={() => setVisitsToMove(scheduledVisits)}
        onRetry={() => engine.retryNow()}
      />
      {visitsToMove && (
        <MoveVisitsSheet
          title={
            visitsToMove.length === 1
              ? 'Move this stop'
              : `Move ${formatDate(date, 'EEEE')}’s stops`
          }
          visits={visitsToMove}
          onClose={() => setVisitsToMove(null)}
        />
      )}
    </>
  );
}
