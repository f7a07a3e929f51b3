import { useEffect } from 'react';
import { useAccountState } from '../../../store/accountStore';
import { selectDocumentSyncStatus } from '../../../store/syncSelectors';
import { useEnqueueAction } from '../../../sync/useEnqueueAction';

export function useMarkMessageRead(messageId: string): void {
  const enqueueAction = useEnqueueAction();
  const message = useAccountState(state => state.documents.messages.get(messageId));
  // A rejected item leaves the message unread, which must not enqueue another one.
  const isQueued = useAccountState(state => selectDocumentSyncStatus(state, messageId) !== null);

  useEffect(() => {
    if (message && !message.read && !isQueued) {
      const payload = { message_id: message.id, customer_id: message.customer_id };
      enqueueAction([{ kind: 'markMessageRead', payload }]);
    }
  }, [enqueueAction, isQueued, message]);
}
