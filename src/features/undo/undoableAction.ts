import { formatMoney } from '../../domain/money';
import type { PayloadOf } from '../../domain/mutations/mutation';
import type { OutboxItem } from '../../domain/outbox';
import type { AccountState } from '../../store/accountStore';
import { getCustomerName, getVisitName } from '../../utils/customers';
import { formatDayName } from '../../utils/dateText';

const UNDOABLE_KINDS = ['completeVisit', 'recordPayment', 'skipVisit', 'moveVisit'] as const;

type UndoableItem = OutboxItem<(typeof UNDOABLE_KINDS)[number]>;

export interface UndoableAction {
  actionId: string;
  /** The kind of the action's first mutation. */
  kind: UndoableItem['kind'];
  /** Null when the action concerns several visits, or none. */
  visitId: string | null;
  message: string;
}

function isUndoableItem(item: OutboxItem): item is UndoableItem {
  return UNDOABLE_KINDS.some(kind => kind === item.kind);
}

function formatPayment(state: AccountState, payment: PayloadOf<'recordPayment'>): string {
  return `${formatMoney(payment.amount_pence, state.profile.currency)} ${payment.method}`;
}

function describeAction(
  state: AccountState,
  { kind, payload }: UndoableItem,
  items: UndoableItem[],
): string {
  const customer = state.documents.customers.get(payload.customer_id);
  const visitName = getVisitName(customer);
  switch (kind) {
    case 'completeVisit': {
      const payment = items.find(item => item.kind === 'recordPayment')?.payload;
      return payment ? `${visitName} done, ${formatPayment(state, payment)}` : `${visitName} done`;
    }
    case 'recordPayment':
      return `${formatPayment(state, payload)} from ${getCustomerName(customer)}`;
    case 'skipVisit':
      return `Skipped ${visitName}`;
    case 'moveVisit': {
      const subject = items.length > 1 ? `${items.length} stops` : visitName;
      return `Moved ${subject} to ${formatDayName(payload.date, state.today)}`;
    }
  }
}

export function selectUndoableAction(state: AccountState): UndoableAction | null {
  const items = state.outbox
    .filter(item => item.action_id === state.undoableActionId)
    .filter(isUndoableItem);
  const [firstItem] = items;
  if (!firstItem) {
    return null;
  }
  const visitId = firstItem.payload.visit_id;
  return {
    actionId: firstItem.action_id,
    kind: firstItem.kind,
    visitId: items.every(item => item.payload.visit_id === visitId) ? visitId : null,
    message: describeAction(state, firstItem, items),
  };
}
