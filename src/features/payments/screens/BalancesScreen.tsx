import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { CUSTOMERS_QUERY } from '../../../domain/queries';
import { useAccountState } from '../../../store/accountStore';
import { selectQueryStatus } from '../../../store/syncSelectors';
import { useSyncEngine } from '../../../sync/contexts';
import { filterByCustomer } from '../customerSearch';
import { selectBalances } from '../selectors';
import BalancesView from './BalancesScreen.view';

export default function BalancesScreen(): ReactElement {
  const navigation = useNavigation();
  const engine = useSyncEngine();
  const status = useAccountState(state => selectQueryStatus(state, [CUSTOMERS_QUERY.key]));
  const balances = useAccountState(selectBalances);
  const malformedDocumentCount = useAccountState(state => state.malformedDocumentCount);
  const [query, setQuery] = useState('');
  const matchingRows = useMemo(() => filterByCustomer(balances.rows, query), [balances, query]);

  const handleOpenCustomer = useCallback(
    (customerId: string) => {
      Keyboard.dismiss();
      navigation.navigate('PaymentHistory', { customerId });
    },
    [navigation],
  );

  return (
    <BalancesView
      status={status}
      balances={balances}
      matchingRows={matchingRows}
      query={query}
      malformedDocumentCount={malformedDocumentCount}
      onQueryChange={setQuery}
      onOpenCustomer={handleOpenCustomer}
      onOpenToday={() => navigation.navigate('Tabs', { screen: 'Today' })}
      onRetry={() => engine.retryNow()}
    />
  );
}
