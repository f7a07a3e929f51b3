import { useCallback, useState, type ReactElement } from 'react';
import type { Visit } from '../../../domain/documents';
import { isVisitScheduled } from '../../../domain/schedule';
import type { TabScreenProps } from '../../../navigation/routes';
import { useAccountState } from '../../../store/accountStore';
import { useSyncEngine } from '../../../sync/contexts';
import MoveVisitsSheet from '../components/MoveVisitsSheet';
import { useSaveRunPosition } from '../hooks/useSaveRunPosition';
import { useVisitActions } from '../hooks/useVisitActions';
import { selectRoundToday } from '../selectors';
import RoundTodayView from './RoundTodayScreen.view';

export default function RoundTodayScreen({ navigation }: TabScreenProps<'Today'>): ReactElement {
  const engine = useSyncEngine();
  const { moveVisits } = useVisitActions();
  const saveRunPosition = useSaveRunPosition();
  const day = useAccountState(state => selectRoundToday(state, state.today));
  const [moveSheet, setMoveSheet] = useState<{ title: string; visits: Visit[] } | null>(null);

  const handleOpenVisit = useCallback(
    (visitId: string) => navigation.navigate('RunMode', { visitId }),
    [navigation],
  );

  function handleOpenDay(): void {
    if (day.progress.counts.scheduled > 0) {
      navigation.navigate('RunMode');
    } else {
      navigation.navigate('DaySummary');
    }
  }

  function handleMoveRemaining(): void {
    const visits = day.rows.map(row => row.visit).filter(isVisitScheduled);
    setMoveSheet({ title: 'Move remaining', visits });
  }

  return (
    <>
      <RoundTodayView
        day={day}
        onOpenDay={handleOpenDay}
        onOpenVisit={handleOpenVisit}
        onOpenCalendar={date => navigation.navigate('Calendar', { date })}
        onMoveRemaining={handleMoveRemaining}
        onMoveOverdue={() =>
          setMoveSheet({ title: 'Move left-over stops', visits: day.overdueVisits })
        }
        onMoveOverdueToToday={() => moveVisits(day.overdueVisits, day.date)}
        onUndo={saveRunPosition}
        onRetry={() => engine.retryNow()}
      />
      {moveSheet && <MoveVisitsSheet {...moveSheet} onClose={() => setMoveSheet(null)} />}
    </>
  );
}
