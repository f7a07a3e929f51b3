import type { ReactElement } from 'react';
import { useExternalApps } from '../../../hooks/useExternalApps';
import type { StackScreenProps } from '../../../navigation/routes';
import { useAccountState } from '../../../store/accountStore';
import { useMarkMessageRead } from '../hooks/useMarkMessageRead';
import { selectMessageDetail } from '../selectors';
import MessageDetailView from './MessageDetailScreen.view';

export default function MessageDetailScreen({
  navigation,
  route,
}: StackScreenProps<'MessageDetail'>): ReactElement {
  const { messageId } = route.params;
  const { openDialer, openSms } = useExternalApps();
  const detail = useAccountState(state => selectMessageDetail(state, messageId));
  const today = useAccountState(state => state.today);
  useMarkMessageRead(messageId);

  return (
    <MessageDetailView
      detail={detail}
      today={today}
      onBack={() => navigation.goBack()}
      onCall={openDialer}
      onText={openSms}
      onOpenVisit={visitId => navigation.popTo('RunMode', { visitId })}
      onOpenPayments={customerId => navigation.navigate('PaymentHistory', { customerId })}
      onOpenMessage={otherId => navigation.replace('MessageDetail', { messageId: otherId })}
    />
  );
}
