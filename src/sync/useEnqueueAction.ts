import { useCallback } from 'react';
import type { Mutation } from '../domain/mutations/mutation';
import { useServices } from '../services/ServicesContext';
import { getRejectionText } from '../utils/rejectionText';
import { showSaveError, showToast } from '../utils/toast';
import { useSyncEngine } from './contexts';
import type { EnqueueOptions } from './outbox/ActionQueue';

type EnqueueAction = (mutations: Mutation[], options?: EnqueueOptions) => Promise<boolean>;

/** The returned function resolves to true once the action is stored, and reports any failure. */
export function useEnqueueAction(): EnqueueAction {
  const engine = useSyncEngine();
  const { haptics } = useServices();

  return useCallback<EnqueueAction>(
    async (mutations, options) => {
      try {
        const result = await engine.actions.enqueueAction(mutations, options);
        if (result.outcome === 'rejected') {
          haptics.playError();
          showToast({ variant: 'danger', ...getRejectionText(result.code) });
        }
        return result.outcome === 'stored';
      } catch {
        haptics.playError();
        showSaveError();
        return false;
      }
    },
    [engine, haptics],
  );
}
