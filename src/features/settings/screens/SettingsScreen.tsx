import { useMemo, useState, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { TabScreenProps } from '../../../navigation/routes';
import { useAccountState } from '../../../store/accountStore';
import { useSyncEngine } from '../../../sync/contexts';
import { showSaveError } from '../../../utils/toast';
import DiscardDialog from '../components/DiscardDialog';
import type { RejectionActions } from '../components/RejectionDetails';
import SignOutDialog from '../components/SignOutDialog';
import { useRetry } from '../hooks/useRetry';
import { selectDiscardEffects, selectOutboxEntries, selectSyncSummary } from '../selectors';
import SettingsView from './SettingsScreen.view';

export default function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactElement {
  const engine = useSyncEngine();
  const { isRetrying, retrySync } = useRetry();
  const [discardItemId, setDiscardItemId] = useState<string | null>(null);
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const profile = useAccountState(state => state.profile);
  const today = useAccountState(state => state.today);
  const summary = useAccountState(useShallow(selectSyncSummary));
  const entries = useAccountState(selectOutboxEntries);
  const discardEffects = useAccountState(state => selectDiscardEffects(state, discardItemId));

  const rejectionActions = useMemo<RejectionActions>(
    () => ({
      onDiscard: setDiscardItemId,
      onRecordPayment: (item, amountPence) =>
        engine.actions.resendPayment(item, amountPence).catch(showSaveError),
      onOpenJob: jobId => navigation.navigate('JobDetail', { jobId }),
    }),
    [engine, navigation],
  );

  return (
    <>
      <SettingsView
        profile={profile}
        today={today}
        summary={summary}
        entries={entries}
        isRetrying={isRetrying}
        rejectionActions={rejectionActions}
        onRetry={retrySync}
        onSignOut={() => setIsSignOutOpen(true)}
      />
      {discardEffects && (
        <DiscardDialog effects={discardEffects} onClose={() => setDiscardItemId(null)} />
      )}
      {isSignOutOpen && <SignOutDialog onClose={() => setIsSignOutOpen(false)} />}
    </>
  );
}
