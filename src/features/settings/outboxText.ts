import type { OutboxItem } from '../../domain/outbox';
import type { MoneyFormatter } from '../../hooks/useMoneyFormatter';
import { getCustomerName, getShortAddress } from '../../utils/customers';
import { formatDate } from '../../utils/dateText';
import { joinDetails } from '../../utils/text';
import type { OutboxEntry } from './selectors';

type DescribedEntry = Pick<OutboxEntry, 'item' | 'customer'>;

function describeAction({ kind, payload }: OutboxItem, formatMoney: MoneyFormatter): string {
  switch (kind) {
    case 'acceptJob':
      return 'Job accepted';
    case 'declineJob':
      return 'Job declined';
    case 'startJob':
      return 'Job started';
    case 'completeJob':
      return 'Job completed';
    case 'uploadPhoto':
      return 'Photo';
    case 'skipVisit':
      return 'Skipped';
    case 'moveVisit':
      return `Move to ${formatDate(payload.date, 'EEE d MMM')}`;
    case 'completeVisit':
      return payload.price_pence === null ? 'Done' : `Done for ${formatMoney(payload.price_pence)}`;
    case 'recordPayment':
      return `${formatMoney(payload.amount_pence)} ${payload.method}`;
    case 'markMessageRead':
      return 'Reply read';
  }
}

/** A worker knows a stop by its address, and everything else by the customer's name. */
export function isTitledByAddress({ item, customer }: DescribedEntry): boolean {
  const isVisitItem =
    item.kind === 'completeVisit' || item.kind === 'skipVisit' || item.kind === 'moveVisit';
  return isVisitItem && Boolean(customer?.address);
}

/** "£20 cash · Joan Hartley", "Skipped · 22 The Avenue". */
export function getEntryTitle(entry: DescribedEntry, formatMoney: MoneyFormatter): string {
  return joinDetails([
    describeAction(entry.item, formatMoney),
    isTitledByAddress(entry) ? getShortAddress(entry.customer) : getCustomerName(entry.customer),
  ]);
}
