import type { MoneyFormatter } from '../../hooks/useMoneyFormatter';
import { formatCount, joinWithAnd } from '../../utils/text';
import { getEntryTitle } from './outboxText';
import type { DiscardEffects, OutboxEntry, SignOutLosses } from './selectors';

interface DialogText {
  title: string;
  message: string;
  cancelLabel: string;
  confirmLabel: string;
}

const MAX_NAMED_ENTRY_COUNT = 3;

function describeDiscardedData({ entry, deletedPhotoCount }: DiscardEffects): string {
  switch (entry.item.kind) {
    case 'completeJob':
      return deletedPhotoCount > 0
        ? `Your notes and ${formatCount(deletedPhotoCount, 'photo')} will be deleted.`
        : 'Your notes will be deleted.';
    case 'uploadPhoto':
      return 'The photo will be deleted.';
    case 'recordPayment':
      return entry.item.payload.method === 'card'
        ? 'The payment won’t be recorded. Discarding doesn’t refund their card.'
        : 'The payment won’t be recorded.';
    default:
      return 'The office won’t get this update.';
  }
}

export function describeUnblockedEntries(
  entries: OutboxEntry[],
  formatMoney: MoneyFormatter,
): { title: string; message: string } {
  const lines = entries
    .slice(0, MAX_NAMED_ENTRY_COUNT)
    .map(entry => getEntryTitle(entry, formatMoney));
  if (entries.length > MAX_NAMED_ENTRY_COUNT) {
    lines.push(`and ${entries.length - MAX_NAMED_ENTRY_COUNT} more`);
  }
  return {
    title: `${entries.length} waiting behind it will be tried next`,
    message: lines.join('\n'),
  };
}

export function getDiscardText(effects: DiscardEffects, formatMoney: MoneyFormatter): DialogText {
  return {
    title: 'Discard this update?',
    message: `${getEntryTitle(effects.entry, formatMoney)}\n${describeDiscardedData(effects)}`,
    cancelLabel: 'Keep it',
    confirmLabel: 'Discard it',
  };
}

export function getSignOutText(losses: SignOutLosses): DialogText {
  const counts = [
    { count: losses.updateCount, noun: 'update' },
    { count: losses.photoCount, noun: 'photo' },
    { count: losses.jobDraftCount, noun: 'job draft' },
    { count: losses.priceChangeCount, noun: 'changed price' },
    { count: losses.cardAttemptCount, noun: 'unconfirmed card payment' },
  ].filter(({ count }) => count > 0);
  const totalCount = counts.reduce((total, { count }) => total + count, 0);
  const cancelLabel = 'Stay signed in';

  if (totalCount === 0) {
    return {
      title: 'Sign out?',
      message:
        'Nothing is waiting to send. Your data will be removed from this phone, and you’ll need signal to sign in again.',
      cancelLabel,
      confirmLabel: 'Yes, sign out',
    };
  }

  const list = joinWithAnd(counts.map(({ count, noun }) => formatCount(count, noun)));
  if (totalCount === 1) {
    return {
      title: `${list} hasn’t been sent`,
      message: 'If you sign out now, it will be lost.',
      cancelLabel,
      confirmLabel: 'Sign out and lose it',
    };
  }
  const isOneKind = counts.length === 1;
  return {
    title: isOneKind ? `${list} haven’t been sent` : 'Some work hasn’t been sent',
    message: `If you sign out now, ${isOneKind ? 'they' : list} will be lost.`,
    cancelLabel,
    confirmLabel: 'Sign out and lose them',
  };
}
