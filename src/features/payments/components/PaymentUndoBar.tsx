import type { ReactElement } from 'react';
import { UndoBar } from '../../../components/ui';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { useAccountState } from '../../../store/accountStore';
import { useUndoAction } from '../../../sync/useUndoAction';
import { PAYMENT_METHODS } from '../paymentMethods';
import { selectUndoablePayment } from '../selectors';

export default function PaymentUndoBar({
  customerId,
}: {
  customerId: string;
}): ReactElement | null {
  const formatMoney = useMoneyFormatter();
  const undoAction = useUndoAction();
  const item = useAccountState(state => selectUndoablePayment(state, customerId));

  if (!item) {
    return null;
  }
  const { amount_pence, method } = item.payload;
  return (
    <UndoBar
      icon={PAYMENT_METHODS[method].icon}
      message={`${formatMoney(amount_pence)} ${method} recorded`}
      onUndo={() => undoAction(item.action_id)}
    />
  );
}
