import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { useNavigationToast } from '../../../hooks/useNavigationToast';
import type { AccountState } from '../../../store/accountStore';
import { useSyncEngine } from '../../../sync/contexts';
import { describeNewRejections } from '../rejections';
import { selectOutboxEntries, type OutboxEntry } from '../selectors';

function findNewRejections(state: AccountState, previousState: AccountState): OutboxEntry[] {
  if (state.outbox === previousState.outbox) {
    return [];
  }
  const previousIds = new Set(
    previousState.outbox.filter(item => item.status === 'failed').map(item => item.id),
  );
  return selectOutboxEntries(state).filter(
    ({ item }) => item.status === 'failed' && !previousIds.has(item.id),
  );
}

/** Reports each item once, when the server first rejects it, with a toast that opens Settings. */
export function useRejectionToasts(): void {
  const navigation = useNavigation();
  const { store } = useSyncEngine();
  const formatMoney = useMoneyFormatter();
  const showNavigationToast = useNavigationToast();

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        const entries = findNewRejections(state, previousState);
        if (entries.length > 0) {
          showNavigationToast(
            { variant: 'danger', ...describeNewRejections(entries, formatMoney) },
            () => navigation.navigate('Tabs', { screen: 'Settings' }, { pop: true }),
          );
        }
      }),
    [formatMoney, navigation, showNavigationToast, store],
  );
}
