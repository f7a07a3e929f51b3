import type { ReactElement } from 'react';
import TabHeader from '../../../components/TabHeader';
import { Screen } from '../../../components/ui';

export default function PaymentHistoryScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Payments" overline="Dayround" />
    </Screen>
  );
}
