import { useState, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { DestructiveDialog } from '../../../components/ui';
import { useAccountState } from '../../../store/accountStore';
import { useSessionManager } from '../../../sync/contexts';
import { showToast } from '../../../utils/toast';
import { getSignOutText } from '../dialogText';
import { selectSignOutLosses } from '../selectors';

export default function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement {
  const sessionManager = useSessionManager();
  const losses = useAccountState(useShallow(selectSignOutLosses));
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function handleConfirm(): Promise<void> {
    setIsSigningOut(true);
    try {
      await sessionManager.signOut();
    } catch {
      onClose();
      showToast({
        variant: 'danger',
        title: 'Couldn’t sign out',
        message: 'Your data couldn’t be removed from this phone. Try again.',
      });
    }
  }

  return (
    <DestructiveDialog
      {...getSignOutText(losses)}
      isConfirming={isSigningOut}
      onCancel={onClose}
      onConfirm={handleConfirm}
    />
  );
}
