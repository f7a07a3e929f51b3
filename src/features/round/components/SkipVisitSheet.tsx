import type { ReactElement } from 'react';
import ReasonSheet from '../../../components/ReasonSheet';
import type { Visit } from '../../../domain/documents';
import { useAccountState } from '../../../store/accountStore';
import { useVisitActions } from '../hooks/useVisitActions';
import { selectVisitName } from '../visitText';

const PRESET_REASONS = ['Gate locked', 'Not this time', 'Dog out', 'Building work', 'On holiday'];

interface SkipVisitSheetProps {
  visit: Visit;
  onClose: () => void;
}

export default function SkipVisitSheet({ visit, onClose }: SkipVisitSheetProps): ReactElement {
  const { skipVisit } = useVisitActions();
  const visitName = useAccountState(state => selectVisitName(state, visit.customer_id));

  async function handleConfirm(reason: string | null): Promise<void> {
    if (await skipVisit(visit, reason)) {
      onClose();
    }
  }

  return (
    <ReasonSheet
      title="Skip this stop"
      subtitle={`${visitName} won’t be charged today.`}
      presets={PRESET_REASONS}
      oneTapLabel="Tap a reason to skip"
      confirmLabel="Skip stop"
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
