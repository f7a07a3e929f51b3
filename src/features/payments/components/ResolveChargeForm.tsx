import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState, type ReactElement } from 'react';
import { Button, DestructiveDialog, Notice, TextField } from '../../../components/ui';
import { MAX_PROVIDER_REF_LENGTH } from '../../../domain/documents';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { useServices } from '../../../services/ServicesContext';
import { useAccountState } from '../../../store/accountStore';
import { formatRelativeDateTime } from '../../../utils/dateText';
import { showSaveError, showToast } from '../../../utils/toast';
import type { RecordedCharge } from '../CardCharger';
import { getRecordedChargeToast } from '../chargeText';
import { useCardCharger } from '../hooks/useCardCharger';
import type { UnresolvedCharge } from '../hooks/useUnresolvedCharges';

interface ResolveChargeFormProps {
  charge: UnresolvedCharge;
  onRecorded: () => void;
  onDiscarded: () => void;
}

/** Records a charge whose outcome was not stored, or discards it once the worker has checked. */
export default function ResolveChargeForm({
  charge: { paymentId, attempt, providerRef },
  onRecorded,
  onDiscarded,
}: ResolveChargeFormProps): ReactElement {
  const charger = useCardCharger();
  const { haptics } = useServices();
  const today = useAccountState(state => state.today);
  const amount = useMoneyFormatter()(attempt.amount_pence);
  const [typedRef, setTypedRef] = useState('');
  const [status, setStatus] = useState<'editing' | 'confirmingDiscard' | 'saving'>('editing');
  const isRefTooLong = typedRef.trim().length > MAX_PROVIDER_REF_LENGTH;

  function handleSaveError(): void {
    haptics.playError();
    showSaveError();
    setStatus('editing');
  }

  function handleRecorded(recordedCharge: RecordedCharge): void {
    showToast(getRecordedChargeToast(recordedCharge, amount));
    onRecorded();
  }

  function handleRecord(): Promise<void> {
    setStatus('saving');
    return charger
      .recordCharge(paymentId, attempt, providerRef ?? (typedRef.trim() || null))
      .then(handleRecorded, handleSaveError);
  }

  function handleDiscard(): Promise<void> {
    setStatus('saving');
    return charger.deleteAttempt(paymentId).then(onDiscarded, handleSaveError);
  }

  if (providerRef) {
    return (
      <>
        <Notice
          variant="danger"
          title={`${amount} was charged, but not saved`}
          message={`Don’t charge the card again. Note the reference, ${providerRef}, then free some space on your phone and save it.`}
        />
        <Button
          label="Save payment"
          size="large"
          isLoading={status === 'saving'}
          onPress={handleRecord}
        />
      </>
    );
  }
  return (
    <>
      <Notice
        variant="warning"
        icon={CreditCard}
        title={`Did the ${amount} card payment go through?`}
        message={`${formatRelativeDateTime(attempt.started_at, today)}. Dayround didn’t get the result. Check with your card provider before you take payment again.`}
      />
      <TextField
        label="Card reference (optional)"
        value={typedRef}
        error={isRefTooLong ? `Use ${MAX_PROVIDER_REF_LENGTH} characters at most.` : null}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={setTypedRef}
      />
      <Button
        label={`Yes, record ${amount}`}
        size="large"
        isDisabled={isRefTooLong || status === 'saving'}
        onPress={handleRecord}
      />
      <Button
        label="No, it wasn’t charged"
        variant="outlined"
        isDisabled={status === 'saving'}
        onPress={() => setStatus('confirmingDiscard')}
      />
      {status === 'confirmingDiscard' && (
        <DestructiveDialog
          title="Discard this card payment?"
          message={`If the card was charged after all, the ${amount} will still show as owed.`}
          cancelLabel="Keep checking"
          confirmLabel="Discard"
          onCancel={() => setStatus('editing')}
          onConfirm={handleDiscard}
        />
      )}
    </>
  );
}
