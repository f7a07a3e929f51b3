import { useCallback, useState, type ReactElement } from 'react';
import DoubleTapGuard from '../../../components/DoubleTapGuard';
import type { Visit } from '../../../domain/documents';
import { isVisitScheduled } from '../../../domain/schedule';
import type { StackScreenProps } from '../../../navigation/routes';
import { useAccountState } from '../../../store/accountStore';
import { useSyncEngine } from '../../../sync/contexts';
import { TakePaymentSheet } from '../../payments';
import MoveVisitsSheet from '../components/MoveVisitsSheet';
import { useCloseAtMidnight } from '../hooks/useCloseAtMidnight';
import { selectDaySummary } from '../selectors';
import DaySummaryView from './DaySummaryScreen.view';

type SummarySheet = { kind: 'payment'; visit: Visit } | { kind: 'moveSkipped' };

export default function DaySummaryScreen({
  navigation,
}: StackScreenProps<'DaySummary'>): ReactElement {
  const { store } = useSyncEngine();
  const [date] = useState(() => store.getState().today);
  const summary = useAccountState(state => selectDaySummary(state, date));
  const [sheet, setSheet] = useState<SummarySheet | null>(null);
  const [closedSheetCount, setClosedSheetCount] = useState(0);
  useCloseAtMidnight(date, sheet !== null);

  const handlePressVisit = useCallback(
    (visit: Visit) => {
      if (visit.status === 'done') {
        setSheet({ kind: 'payment', visit });
      } else {
        navigation.navigate('RunMode', { visitId: visit.id });
      }
    },
    [navigation],
  );

  function handleUndo(visitId: string): void {
    const visit = store.getState().documents.visits.get(visitId);
    if (visit?.date === date && isVisitScheduled(visit)) {
      navigation.replace('RunMode', { visitId });
    }
  }

  function handleCloseSheet(): void {
    setSheet(null);
    setClosedSheetCount(count => count + 1);
  }

  return (
    <>
      <DoubleTapGuard revision={closedSheetCount}>
        <DaySummaryView
          summary={summary}
          onPressVisit={handlePressVisit}
          onMoveSkipped={() => setSheet({ kind: 'moveSkipped' })}
          onUndo={handleUndo}
          onContinue={() => navigation.replace('RunMode')}
          onClose={() => navigation.popTo('Tabs', { screen: 'Today' })}
        />
      </DoubleTapGuard>
      {sheet?.kind === 'payment' && (
        <TakePaymentSheet
          customerId={sheet.visit.customer_id}
          visitId={sheet.visit.id}
          onClose={handleCloseSheet}
        />
      )}
      {sheet?.kind === 'moveSkipped' && (
        <MoveVisitsSheet
          title="Move skipped stops"
          visits={summary.skippedVisits}
          onClose={handleCloseSheet}
        />
      )}
    </>
  );
}
