import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { buildCustomerPaymentsQuery, CUSTOMERS_QUERY } from '../../../domain/queries';
import type { StackScreenProps } from '../../../navigation/routes';
import { useAccountState } from '../../../store/accountStore';
import { selectIsOnline, selectQueryStatus } from '../../../store/syncSelectors';
import { useSyncEngine } from '../../../sync/contexts';
import { useQueries } from '../../../sync/useQueries';
import TakePaymentSheet from '../components/TakePaymentSheet';
import { selectPaymentHistory } from '../selectors';
import PaymentHistoryView from './PaymentHistoryScreen.view';

export default function PaymentHistoryScreen({
  navigation,
  route,
}: StackScreenProps<'PaymentHistory'>): ReactElement {
  const { customerId } = route.params;
  const engine = useSyncEngine();
  const queries = useMemo(() => [buildCustomerPaymentsQuery(customerId)], [customerId]);
  const paymentsStatus = useQueries(queries);
  const customerStatus = useAccountState(state => selectQueryStatus(state, [CUSTOMERS_QUERY.key]));
  const history = useAccountState(state => selectPaymentHistory(state, customerId));
  const isOnline = useAccountState(selectIsOnline);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const handleOpenSettings = useCallback(
    () => navigation.navigate('Tabs', { screen: 'Settings' }, { pop: true }),
    [navigation],
  );

  return (
    <>
      <PaymentHistoryView
        history={history}
        customerStatus={customerStatus}
        paymentsStatus={paymentsStatus}
        isOnline={isOnline}
        onTakePayment={() => setIsSheetOpen(true)}
        onOpenSettings={handleOpenSettings}
        onRetry={() => engine.retryNow()}
        onBack={navigation.goBack}
      />
      {isSheetOpen && (
        <TakePaymentSheet
          customerId={customerId}
          visitId={null}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
