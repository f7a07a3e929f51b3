import { useState, type ReactElement } from 'react';
import { useServices } from '../../../services/ServicesContext';
import type { RecordedPayment } from '../amountDue';
import { useUnresolvedCharges } from '../hooks/useUnresolvedCharges';
import CustomerSheet from './CustomerSheet';
import PaymentForm from './PaymentForm';
import ResolveChargeForm from './ResolveChargeForm';

interface TakePaymentSheetProps {
  customerId: string;
  /** Null for a payment against the balance alone. */
  visitId: string | null;
  /** Must unmount the sheet. Also called once a payment is stored, before onRecorded. */
  onClose: () => void;
  onRecorded?: (payment: RecordedPayment) => void;
}

export default function TakePaymentSheet({
  customerId,
  visitId,
  onClose,
  onRecorded,
}: TakePaymentSheetProps): ReactElement {
  const { haptics } = useServices();
  const [closeController] = useState(() => new AbortController());
  // Resolved before the form is shown, so that the customer cannot pay twice.
  const unresolvedCharge = useUnresolvedCharges().find(
    ({ attempt }) => attempt.customer_id === customerId,
  );

  function handleClose(): void {
    closeController.abort();
    onClose();
  }

  function handleRecorded(payment: RecordedPayment): void {
    haptics.playSuccess();
    if (!closeController.signal.aborted) {
      handleClose();
      onRecorded?.(payment);
    }
  }

  return (
    <CustomerSheet title="Take payment" customerId={customerId} onClose={handleClose}>
      {unresolvedCharge ? (
        <ResolveChargeForm charge={unresolvedCharge} onRecorded={handleRecorded} />
      ) : (
        <PaymentForm
          customerId={customerId}
          visitId={visitId}
          closeSignal={closeController.signal}
          onRecorded={handleRecorded}
        />
      )}
    </CustomerSheet>
  );
}
