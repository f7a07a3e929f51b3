import { memo, type ReactElement } from 'react';
import PendingBadge from '../../../components/PendingBadge';
import { toCalendarDate } from '../../../domain/dates';
import { useAccountState } from '../../../store/accountStore';
import { selectDocumentSyncStatus } from '../../../store/syncSelectors';
import { getRejectionText } from '../../../utils/rejectionText';
import { formatHistoryDate } from '../balanceText';
import { PAYMENT_METHODS } from '../paymentMethods';
import type { PaymentEntry } from '../selectors';
import HistoryRow from './HistoryRow';

interface PaymentRowProps extends PaymentEntry {
  isFirst: boolean;
  isLast: boolean;
  /** A rejected payment is resolved in Settings. */
  onOpenSettings: () => void;
}

function PaymentRow({
  id,
  payment,
  rejectionCode,
  isFirst,
  isLast,
  onOpenSettings,
}: PaymentRowProps): ReactElement {
  const today = useAccountState(state => state.today);
  const syncStatus = useAccountState(state => selectDocumentSyncStatus(state, id));
  const { label, icon } = PAYMENT_METHODS[payment.method];
  const subtitleLines = [
    formatHistoryDate(toCalendarDate(payment.taken_at), today),
    payment.provider_ref && `Ref ${payment.provider_ref}`,
    rejectionCode && getRejectionText(rejectionCode).title,
  ];

  return (
    <HistoryRow
      title={label}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      amountPence={payment.amount_pence}
      icon={icon}
      variant={rejectionCode ? 'danger' : 'success'}
      badge={<PendingBadge status={syncStatus} />}
      isFirst={isFirst}
      isLast={isLast}
      onPress={rejectionCode ? onOpenSettings : undefined}
    />
  );
}

export default memo(PaymentRow);
