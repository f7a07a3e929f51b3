import { useCallback, useEffect, type ReactElement } from 'react';
import DoubleTapGuard from '../../../components/DoubleTapGuard';
import type { StackScreenProps } from '../../../navigation/routes';
import { useAccountState } from '../../../store/accountStore';
import { useSyncEngine } from '../../../sync/contexts';
import VisitListModal from '../components/VisitListModal';
import VisitSheet from '../components/VisitSheet';
import { useCloseAtMidnight } from '../hooks/useCloseAtMidnight';
import { useRunState } from '../hooks/useRunState';
import { useVisitActions } from '../hooks/useVisitActions';
import { selectResumeVisitId, selectRunMode } from '../selectors';
import RunModeView from './RunModeScreen.view';

export default function RunModeScreen({
  navigation,
  route,
}: StackScreenProps<'RunMode'>): ReactElement {
  const engine = useSyncEngine();
  const { completeVisit, completeVisitWithCash } = useVisitActions();
  const [run, dispatch] = useRunState(route.params?.visitId);
  const { date, visitId, overlay, isFinished } = run;
  const data = useAccountState(state => selectRunMode(state, date, visitId));

  useEffect(() => {
    if (isFinished && !overlay) {
      navigation.popTo('DaySummary');
    }
  }, [isFinished, overlay, navigation]);

  useCloseAtMidnight(date, overlay !== null && overlay.kind !== 'visitList');

  // Undo can name a visit of another day, such as an overdue one that was moved to today.
  const handleJumpToVisit = useCallback(
    (id: string) => {
      if (engine.store.getState().documents.visits.get(id)?.date === date) {
        dispatch({ type: 'jumpToVisit', visitId: id });
      }
    },
    [engine, date, dispatch],
  );

  // A screen above this one can return to it with a visit to show.
  useEffect(() => {
    if (route.params?.visitId) {
      handleJumpToVisit(route.params.visitId);
    }
  }, [route.params, handleJumpToVisit]);

  function handleContinue(): void {
    const resumeVisitId = selectResumeVisitId(engine.store.getState(), date);
    if (resumeVisitId) {
      handleJumpToVisit(resumeVisitId);
    } else {
      navigation.popTo('DaySummary');
    }
  }

  function handleCloseOverlay(): void {
    dispatch({ type: 'closeOverlay' });
  }

  return (
    <>
      <DoubleTapGuard revision={run.layoutRevision}>
        <RunModeView
          data={data}
          removedVisit={run.removedVisit}
          onComplete={completeVisit}
          onCompleteWithCash={completeVisitWithCash}
          onContinue={handleContinue}
          onUndo={handleJumpToVisit}
          onSelectVisit={id => dispatch({ type: 'selectVisit', visitId: id })}
          onOpenSheet={(kind, visit) => dispatch({ type: 'openOverlay', overlay: { kind, visit } })}
          onOpenVisitList={() => dispatch({ type: 'openOverlay', overlay: { kind: 'visitList' } })}
          onOpenMessage={messageId => navigation.navigate('MessageDetail', { messageId })}
          onOpenSettings={() => navigation.popTo('Tabs', { screen: 'Settings' })}
          onRetry={() => engine.retryNow()}
          onClose={() => navigation.goBack()}
        />
      </DoubleTapGuard>
      {overlay?.kind === 'visitList' ? (
        <VisitListModal
          data={data}
          onSelectVisit={handleJumpToVisit}
          onClose={handleCloseOverlay}
        />
      ) : (
        overlay && <VisitSheet {...overlay} onClose={handleCloseOverlay} />
      )}
    </>
  );
}
