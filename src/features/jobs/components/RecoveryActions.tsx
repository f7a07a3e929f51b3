import type { ReactElement } from 'react';
import { ActionBar, Button, ButtonRow } from '../../../components/ui';

interface RecoveryActionsProps {
  /** What the phone still holds for the job. */
  localWork: 'draft' | 'completion' | null;
  canRetry: boolean;
  onDiscard: () => void;
  onRetry: () => unknown;
  onOpenToday: () => void;
}

/** The actions of a job that is withdrawn, or whose notes and photos could not be sent. */
export default function RecoveryActions({
  localWork,
  canRetry,
  onDiscard,
  onRetry,
  onOpenToday,
}: RecoveryActionsProps): ReactElement {
  return (
    <ActionBar>
      <ButtonRow>
        {localWork && (
          <Button
            label={localWork === 'draft' ? 'Discard draft' : 'Discard'}
            variant="outlined"
            onPress={onDiscard}
          />
        )}
        {canRetry ? (
          <Button label="Try again" onPress={onRetry} />
        ) : (
          <Button label="Back to Today" onPress={onOpenToday} />
        )}
      </ButtonRow>
    </ActionBar>
  );
}
