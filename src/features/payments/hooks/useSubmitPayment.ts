import { useState } from 'react';
import type { Payment } from '../../../domain/documents';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { useServices } from '../../../services/ServicesContext';
import type { PaymentGateway } from '../../../services/vendors';
import { useSyncEngine } from '../../../sync/contexts';
import { useEnqueueAction } from '../../../sync/useEnqueueAction';
import { generateId } from '../../../utils/ids';
import { showToast } from '../../../utils/toast';
import { buildPaymentAction } from '../amountDue';
import { getChargeErrorText, getRecordedChargeToast, type ChargeErrorText } from '../chargeText';
import { useCardCharger } from './useCardCharger';

type PaymentRequest = Pick<Payment, 'customer_id' | 'visit_id' | 'amount_pence' | 'method'>;

interface SubmitResult {
  isRecorded: boolean;
  /** Also null when the worker cancelled, or when the failure is already on screen. */
  error: ChargeErrorText | null;
}

/** Every call uses one payment id, so a second tap cannot record a second payment. */
export function useSubmitPayment(
  closeSignal: AbortSignal,
): (request: PaymentRequest) => Promise<SubmitResult> {
  const engine = useSyncEngine();
  const charger = useCardCharger();
  const enqueueAction = useEnqueueAction();
  const formatMoney = useMoneyFormatter();
  const { paymentGateway } = useServices();
  const [paymentId] = useState(generateId);

  async function recordPayment(request: PaymentRequest): Promise<SubmitResult> {
    const fields = { ...request, payment_id: paymentId, provider_ref: null, taken_at: Date.now() };
    const mutations = buildPaymentAction(engine.store.getState(), fields);
    return { isRecorded: await enqueueAction(mutations, { isUndoable: true }), error: null };
  }

  async function chargeCard(
    { customer_id, visit_id, amount_pence }: PaymentRequest,
    gateway: PaymentGateway,
  ): Promise<SubmitResult> {
    const attempt = { customer_id, visit_id, amount_pence, started_at: Date.now() };
    const result = await charger.chargeCard({ paymentId, attempt, gateway, signal: closeSignal });
    if (result.outcome !== 'recorded') {
      return { isRecorded: false, error: getChargeErrorText(result) };
    }
    showToast(getRecordedChargeToast(result, formatMoney(amount_pence)));
    return { isRecorded: true, error: null };
  }

  return request =>
    request.method === 'card' && paymentGateway
      ? chargeCard(request, paymentGateway)
      : recordPayment(request);
}
