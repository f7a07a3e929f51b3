import { MAX_BALANCE_BATCH_SIZE } from '../../domain/mutations/balanceBatch';
import { isBalanceMutation } from '../../domain/mutations/mutation';
import type { OutboxItem } from '../../domain/outbox';

/**
 * A mutation adds up to 3 ids to balance_entry_ids, which keeps 20. The replay needs every id of
 * a batch whose response was lost to be still listed.
 */
const MAX_BATCH_SIZE_PER_CUSTOMER = 6;

function canJoinBatch(batch: OutboxItem[], item: OutboxItem): boolean {
  const [firstItem] = batch;
  if (!firstItem) {
    return true;
  }
  if (isBalanceMutation(firstItem) && isBalanceMutation(item)) {
    const customerItems = batch.filter(
      ({ payload }) => payload.customer_id === item.payload.customer_id,
    );
    return customerItems.length < MAX_BATCH_SIZE_PER_CUSTOMER;
  }
  return (
    firstItem.kind === 'moveVisit' &&
    item.kind === 'moveVisit' &&
    item.action_id === firstItem.action_id
  );
}

/** The longest prefix of `items` that can be sent together without changing their order. */
export function takeBatch(items: OutboxItem[]): OutboxItem[] {
  const batch: OutboxItem[] = [];
  for (const item of items.slice(0, MAX_BALANCE_BATCH_SIZE)) {
    if (!canJoinBatch(batch, item)) {
      break;
    }
    batch.push(item);
  }
  return batch;
}
