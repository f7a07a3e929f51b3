import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import type { PaymentMethod } from '../../../domain/documents';
import { formatAmountInput, parseAmount } from '../../../domain/money';
import { useServices } from '../../../services/ServicesContext';
import { useAccountState } from '../../../store/accountStore';
import { getRejectionText } from '../../../utils/rejectionText';
import { selectAmountDue, type AmountDue } from '../amountDue';
import { getAmountErrorMessage } from '../amountText';
import type { ChargeErrorText } from '../chargeText';
import { useSubmitPayment } from './useSubmitPayment';

export interface PaymentFormOptions {
  customerId: string;
  visitId: string | null;
  /** Aborted when the worker closes the sheet. */
  closeSignal: AbortSignal;
  onRecorded: () => void;
}

export interface PaymentFormState {
  due: AmountDue;
  duePence: number;
  isVisitIncluded: boolean;
  amountText: string;
  /** Null while amountText is not an amount. */
  amountPence: number | null;
  amountError: string | null;
  method: PaymentMethod;
  chargeError: ChargeErrorText | null;
  isSubmitting: boolean;
  changeAmount(text: string): void;
  toggleVisit(): void;
  selectMethod(method: PaymentMethod): void;
  submitForm(): Promise<void>;
}

export function usePaymentForm({
  customerId,
  visitId,
  closeSignal,
  onRecorded,
}: PaymentFormOptions): PaymentFormState {
  const { haptics } = useServices();
  const submitPayment = useSubmitPayment(closeSignal);
  const currency = useAccountState(state => state.profile.currency);
  const currentDue = useAccountState(
    useShallow(state => selectAmountDue(state, customerId, visitId)),
  );
  // The payment lowers the balance while the sheet is still visible, so the figures are frozen.
  const [submittedDue, setSubmittedDue] = useState<AmountDue | null>(null);
  const [isSwitchOn, setIsSwitchOn] = useState(
    currentDue.visit?.status !== 'skipped' || currentDue.otherPence === 0,
  );
  const [typedAmount, setTypedAmount] = useState<string | null>(null);
  const [parseError, setParseError] = useState<string | null>(null);
  const [method, setMethod] = useState<PaymentMethod>('cash');
  const [chargeError, setChargeError] = useState<ChargeErrorText | null>(null);

  const due = submittedDue ?? currentDue;
  const includedVisit = isSwitchOn || due.visit?.status === 'done' ? due.visit : null;
  const duePence = due.otherPence + (includedVisit ? due.visitPence : 0);
  const amountText = typedAmount ?? formatAmountInput(duePence);
  const amount = parseAmount(amountText, { currency });
  const exceedsAmountDue = amount.outcome === 'valid' && amount.amountPence > duePence;

  async function submitForm(): Promise<void> {
    if (amount.outcome === 'invalid') {
      setParseError(getAmountErrorMessage(amount.code, currency));
    }
    if (amount.outcome === 'invalid' || exceedsAmountDue) {
      haptics.playError();
      return;
    }
    Keyboard.dismiss();
    setChargeError(null);
    setSubmittedDue(due);
    const result = await submitPayment({
      customer_id: customerId,
      visit_id: includedVisit?.id ?? null,
      amount_pence: amount.amountPence,
      method,
    });
    if (result.isRecorded) {
      onRecorded();
      return;
    }
    if (result.error) {
      haptics.playError();
    }
    setChargeError(result.error);
    setSubmittedDue(null);
  }

  return {
    due,
    duePence,
    isVisitIncluded: includedVisit !== null,
    amountText,
    amountPence: amount.outcome === 'valid' ? amount.amountPence : null,
    amountError: exceedsAmountDue ? getRejectionText('more_than_owed').title : parseError,
    method,
    chargeError,
    isSubmitting: submittedDue !== null,
    changeAmount(text) {
      setTypedAmount(text);
      setParseError(null);
    },
    toggleVisit: () => setIsSwitchOn(!isSwitchOn),
    selectMethod(nextMethod) {
      setMethod(nextMethod);
      setChargeError(null);
    },
    submitForm,
  };
}
