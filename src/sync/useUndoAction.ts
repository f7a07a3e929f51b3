import { showSaveError, showToast } from '../utils/toast';
import { useSyncEngine } from './contexts';

/** The returned function resolves to true once the action is removed, and reports any failure. */
export function useUndoAction(): (actionId: string) => Promise<boolean> {
  const engine = useSyncEngine();

  return async actionId => {
    try {
      const isUndone = await engine.actions.undoAction(actionId);
      if (!isUndone) {
        showToast({
          variant: 'danger',
          title: 'Too late to undo',
          message: 'Correct it on the dashboard.',
        });
      }
      return isUndone;
    } catch {
      showSaveError();
      return false;
    }
  };
}
