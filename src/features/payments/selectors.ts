import { createSelector, lruMemoize } from 'reselect';
import isDeepEqual from 'fast-deep-equal';
import type { OutboxItem } from '../../domain/outbox';
import type { AccountState } from '../../store/accountStore';

/** Keeps the previous result when the new one is equal, so that nothing renders again. */
const KEEP_EQUAL_RESULT = {
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: isDeepEqual },
};

const selectPaymentItems = createSelector([(state: AccountState) => state.outbox], outbox =>
  outbox.filter((item): item is OutboxItem<'recordPayment'> => item.kind === 'recordPayment'),
);

/** The `[paymentId, attempt]` entries whose payment is neither in the outbox nor on the server. */
export const selectUnrecordedCardAttempts = createSelector(
  [
    (state: AccountState) => state.records.cardAttempts,
    (state: AccountState) => state.documents.payments,
    selectPaymentItems,
  ],
  (attempts, payments, items) =>
    [...attempts].filter(
      ([id]) => !payments.has(id) && !items.some(item => item.payload.payment_id === id),
    ),
  KEEP_EQUAL_RESULT,
);
