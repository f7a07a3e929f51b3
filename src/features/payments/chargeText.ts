import type { ToastOptions } from '../../utils/toast';
import type { CardChargeResult, RecordedCharge } from './CardCharger';

export interface ChargeErrorText {
  title: string;
  message: string;
}

const NOT_CHARGED = 'The card wasn’t charged';

/** Null when the form has nothing to add: an unresolved charge replaces it with its own. */
export function getChargeErrorText(result: CardChargeResult): ChargeErrorText | null {
  switch (result.outcome) {
    case 'declined':
      return { title: 'Card declined', message: result.message };
    case 'unreachable':
      return {
        title: NOT_CHARGED,
        message: 'The signal is too weak. Try again, or record cash or transfer.',
      };
    case 'blocked':
      return {
        title: NOT_CHARGED,
        message: 'An earlier update for this customer wasn’t sent. Sort it out in Settings first.',
      };
    case 'more_than_owed':
      return { title: NOT_CHARGED, message: 'They owe less than that now. Check the amount.' };
    case 'storage_failed':
      return {
        title: NOT_CHARGED,
        message: 'Your phone may be full. Free some space and try again.',
      };
    case 'recorded':
    case 'cancelled':
    case 'unresolved':
      return null;
  }
}

export function getRecordedChargeToast(
  { providerRef, isCredited }: RecordedCharge,
  amount: string,
): ToastOptions {
  if (isCredited) {
    return { variant: 'success', title: `${amount} paid by card` };
  }
  const reference = providerRef ? `Reference ${providerRef}. ` : '';
  return {
    variant: 'danger',
    title: `${amount} was charged, but they now owe less`,
    message: `${reference}See Settings for what to do.`,
  };
}
