import type { PayloadOf } from '../../domain/mutations/mutation';
import type { MoneyFormatter } from '../../hooks/useMoneyFormatter';
import { getRejectionText, LOCAL_WORK_TEXT, type RejectionText } from '../../utils/rejectionText';
import { getEntryTitle } from './outboxText';
import type { OutboxEntry } from './selectors';

/** The amount that an overpayment can be resent with, or 0 when it cannot be resent. */
export function getRecordablePence({ item, serverBalancePence }: OutboxEntry): number {
  if (item.kind !== 'recordPayment' || item.last_error !== 'more_than_owed') {
    return 0;
  }
  const { amount_pence, method } = item.payload;
  // A card has been charged the full amount, so no smaller one may be recorded.
  if (method === 'card' && serverBalancePence < amount_pence) {
    return 0;
  }
  return Math.min(amount_pence, serverBalancePence);
}

function describeOverpayment(
  { amount_pence, method }: PayloadOf<'recordPayment'>,
  balancePence: number,
  formatMoney: MoneyFormatter,
): string {
  if (balancePence >= amount_pence) {
    return `They owed less at the time. ${formatMoney(balancePence)} is owed now.`;
  }
  const balanceText =
    balancePence === 0 ? 'Nothing is owed now' : `Only ${formatMoney(balancePence)} is owed now`;
  return method === 'card'
    ? `${balanceText}.`
    : `${balanceText}, so ${formatMoney(amount_pence - balancePence)} is theirs.`;
}

/** What the rejection means for the worker, where its reason alone does not say. */
function describeConsequence(entry: OutboxEntry, formatMoney: MoneyFormatter): string | null {
  const { kind, payload } = entry.item;
  if (kind === 'moveVisit') {
    return 'This stop was left out of your move.';
  }
  if (kind === 'completeJob') {
    return LOCAL_WORK_TEXT;
  }
  if (kind === 'recordPayment' && payload.method === 'card' && getRecordablePence(entry) === 0) {
    return `Their card was charged, so refund the ${formatMoney(payload.amount_pence)}, then discard this.`;
  }
  return null;
}

/** Null unless the server rejected the item. */
export function describeRejection(
  entry: OutboxEntry,
  formatMoney: MoneyFormatter,
): RejectionText | null {
  const { item, serverBalancePence } = entry;
  if (item.last_error === null || item.last_error === 'unreachable') {
    return null;
  }
  const { title, message } = getRejectionText(item.last_error);
  const reason =
    item.kind === 'recordPayment' && item.last_error === 'more_than_owed'
      ? describeOverpayment(item.payload, serverBalancePence, formatMoney)
      : message;
  const consequence = describeConsequence(entry, formatMoney);
  return { title, message: consequence ? `${reason} ${consequence}` : reason };
}

/** The toast for entries that the server has just rejected. */
export function describeNewRejections(
  entries: OutboxEntry[],
  formatMoney: MoneyFormatter,
): RejectionText {
  const [firstEntry] = entries;
  const isMove = entries.every(({ item }) => item.kind === 'moveVisit');
  if (firstEntry && entries.length === 1) {
    return {
      title: isMove ? '1 stop was left out of the move' : '1 update wasn’t sent',
      message: `${getEntryTitle(firstEntry, formatMoney)}. Tap to see why.`,
    };
  }
  return {
    title: isMove
      ? `${entries.length} stops were left out of the move`
      : `${entries.length} updates weren’t sent`,
    message: 'Tap to see why.',
  };
}
