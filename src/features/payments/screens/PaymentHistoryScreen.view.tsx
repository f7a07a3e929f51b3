import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import QueryPlaceholder from '../../../components/QueryPlaceholder';
import StackHeader from '../../../components/StackHeader';
import {
  ActionBar,
  Button,
  EmptyState,
  FloatingFooter,
  IconCircle,
  List,
  Screen,
  SectionHeader,
} from '../../../components/ui';
import type { QueryStatus } from '../../../store/syncSelectors';
import { getCustomerName } from '../../../utils/customers';
import { getRejectionText } from '../../../utils/rejectionText';
import { ActionUndoBar } from '../../undo';
import CustomerBalanceCard from '../components/CustomerBalanceCard';
import PaymentListStatus from '../components/PaymentListStatus';
import PaymentRow from '../components/PaymentRow';
import UnpaidCharges from '../components/UnpaidCharges';
import type { PaymentHistory } from '../selectors';
import { styles } from './PaymentHistoryScreen.styles';

interface PaymentHistoryViewProps {
  history: PaymentHistory | null;
  customerStatus: QueryStatus;
  paymentsStatus: QueryStatus;
  isOnline: boolean;
  onTakePayment: () => void;
  onOpenSettings: () => void;
  onRetry: () => unknown;
  onBack: () => void;
}

function MissingCustomerView({
  customerStatus,
  onRetry,
  onBack,
}: PaymentHistoryViewProps): ReactElement {
  return (
    <Screen>
      <StackHeader title="Payment history" onBack={onBack} />
      <ScrollView contentContainerStyle={styles.content}>
        {customerStatus === 'loaded' ? (
          <EmptyState
            picture={<IconCircle icon={CircleAlert} variant="neutral" size={72} />}
            {...getRejectionText('customer_unavailable')}
          >
            <Button label="Go back" variant="tinted" onPress={onBack} />
          </EmptyState>
        ) : (
          <QueryPlaceholder
            status={customerStatus}
            subject="this customer"
            hasSummaryCard
            onRetry={onRetry}
          />
        )}
      </ScrollView>
    </Screen>
  );
}

export default function PaymentHistoryView(props: PaymentHistoryViewProps): ReactElement {
  const { history, paymentsStatus, isOnline, onTakePayment, onOpenSettings, onRetry, onBack } =
    props;
  if (!history) {
    return <MissingCustomerView {...props} />;
  }

  const { customer, undatedPence, charges, payments } = history;
  return (
    <Screen>
      <StackHeader title={getCustomerName(customer)} onBack={onBack} />
      <View style={styles.body}>
        <List
          data={payments}
          keyExtractor={entry => entry.id}
          renderItem={({ item, index }) => (
            <PaymentRow
              {...item}
              isFirst={index === 0}
              isLast={index === payments.length - 1}
              onOpenSettings={onOpenSettings}
            />
          )}
          ListHeaderComponent={
            <>
              <CustomerBalanceCard balance={history} />
              <UnpaidCharges undatedPence={undatedPence} charges={charges} />
              <SectionHeader
                title="Payments"
                detail={paymentsStatus === 'loading' ? 'Loading…' : undefined}
              />
              <PaymentListStatus
                status={paymentsStatus}
                isOnline={isOnline}
                isEmpty={payments.length === 0}
                onRetry={onRetry}
              />
            </>
          }
          contentContainerStyle={styles.content}
        />
        <FloatingFooter>
          <ActionUndoBar />
        </FloatingFooter>
      </View>
      <ActionBar>
        <Button
          label="Take payment"
          icon={Wallet}
          size="large"
          isDisabled={customer.balance_pence === 0}
          onPress={onTakePayment}
        />
      </ActionBar>
    </Screen>
  );
}
