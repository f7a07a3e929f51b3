import { useStore } from 'zustand';
import type { CardAttempt } from '../../../domain/localRecords';
import { useAccountState } from '../../../store/accountStore';
import { selectUnrecordedCardAttempts } from '../selectors';
import { useCardCharger } from './useCardCharger';

export interface UnresolvedCharge {
  paymentId: string;
  attempt: CardAttempt;
  /** Set when the gateway approved the charge. Null when the outcome is unknown. */
  providerRef: string | null;
}

/** Card charges that ended without a stored outcome. */
export function useUnresolvedCharges(): UnresolvedCharge[] {
  const attempts = useAccountState(selectUnrecordedCardAttempts);
  const { activePaymentId, approvedRefs } = useStore(useCardCharger().store);
  return attempts
    .filter(([paymentId]) => paymentId !== activePaymentId)
    .map(([paymentId, attempt]) => ({
      paymentId,
      attempt,
      providerRef: approvedRefs.get(paymentId) ?? null,
    }));
}
