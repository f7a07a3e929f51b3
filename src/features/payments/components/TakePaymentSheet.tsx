import { useState, type ReactElement } from 'react';
import { Notice } from '../../../components/ui';
import { useServices } from '../../../services/ServicesContext';
import { useAccountState } from '../../../store/accountStore';
import { selectDocumentSyncStatus } from '../../../store/syncSelectors';
import { usePaymentForm, type PaymentFormOptions } from '../hooks/usePaymentForm';
import { useUnresolvedCharges } from '../hooks/useUnresolvedCharges';
import CustomerSheet from './CustomerSheet';
import PaymentFormView from './PaymentFormView';
import ResolveChargeForm from './ResolveChargeForm';

interface TakePaymentSheetProps {
  customerId: string;
  /** Null for a payment against the balance alone. */
  visitId: string | null;
  /** Must unmount the sheet. Also called once a payment is stored. */
  onClose: () => void;
}

function PaymentForm(options: PaymentFormOptions): ReactElement {
  const form = usePaymentForm(options);
  const hasRejectedItem = useAccountState(
    state => selectDocumentSyncStatus(state, options.customerId) === 'failed',
  );
  return (
    <>
      {hasRejectedItem && (
        <Notice
          variant="warning"
          message="An earlier update wasn’t sent, so this amount may be wrong. Check Settings first."
        />
      )}
      <PaymentFormView form={form} />
    </>
  );
}

export default function TakePaymentSheet({
  customerId,
  visitId,
  onClose,
}: TakePaymentSheetProps): ReactElement {
  const { haptics } = useServices();
  const [closeController] = useState(() => new AbortController());
  // The worker resolves it before the form is shown, so that the customer cannot pay twice.
  const unresolvedCharge = useUnresolvedCharges().find(
    ({ attempt }) => attempt.customer_id === customerId,
  );

  // Kept after it is recorded, so that a second tap cannot land on a fresh payment form.
  const [shownCharge, setShownCharge] = useState(unresolvedCharge);
  if (unresolvedCharge && !shownCharge) {
    setShownCharge(unresolvedCharge);
  }

  function handleClose(): void {
    closeController.abort();
    onClose();
  }

  function handleRecorded(): void {
    haptics.playSuccess();
    if (!closeController.signal.aborted) {
      handleClose();
    }
  }

  return (
    <CustomerSheet title="Take payment" customerId={customerId} onClose={handleClose}>
      {shownCharge ? (
        <ResolveChargeForm
          key={shownCharge.paymentId}
          charge={shownCharge}
          onRecorded={handleRecorded}
          onDiscarded={() => setShownCharge(undefined)}
        />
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
