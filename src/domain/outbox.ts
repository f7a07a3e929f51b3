import { z } from 'zod/v3';
import { getDocumentPath } from './documentKeys';
import { mutationSchema, type MutationKind, type MutationOf } from './mutations/mutation';
import { getMutationKeys } from './mutations/mutationKeys';
import { rejectionCodeSchema } from './mutations/plan';
import { epochMsSchema, idSchema } from './schemas';

const itemFieldsSchema = z.object({
  id: idSchema,
  /** Shared by the items of one tap, which are stored under one key. */
  action_id: idSchema,
  /** Send order. A counter, because the phone's clock can move backwards. */
  sequence: z.number().int(),
  created_at: epochMsSchema,
  /** An acknowledged item stays in the replay until a later server read is in the cache. */
  status: z.enum(['pending', 'failed', 'acknowledged']),
  attempts: z.number().int(),
  last_error: z.union([rejectionCodeSchema, z.literal('unreachable')]).nullable(),
});

export const outboxItemSchema = itemFieldsSchema.and(mutationSchema);

export type OutboxItem<K extends MutationKind = MutationKind> = z.infer<typeof itemFieldsSchema> &
  MutationOf<K>;

/** Maps the id of each blocked item to the failed item that it waits behind. */
export function findBlockers(items: readonly OutboxItem[]): ReadonlyMap<string, OutboxItem> {
  const blockerByItemId = new Map<string, OutboxItem>();
  const blockerByPath = new Map<string, OutboxItem>();
  for (const item of items) {
    const isUnaffected = item.status === 'pending' && blockerByPath.size === 0;
    if (item.status === 'acknowledged' || isUnaffected) {
      continue;
    }
    const paths = getMutationKeys(item).map(getDocumentPath);
    const blocker = paths.map(path => blockerByPath.get(path)).find(Boolean);
    if (blocker) {
      blockerByItemId.set(item.id, blocker);
    }
    // A photo waits for its job, but nothing waits for a photo.
    if ((blocker || item.status === 'failed') && item.kind !== 'uploadPhoto') {
      paths.forEach(path => blockerByPath.set(path, blocker ?? item));
    }
  }
  return blockerByItemId;
}

/**
 * Maps the id of each photo upload to the latest completion of its job before it. Ignores
 * action_id, because a photo that was still being resized at Submit has its own action.
 */
function findPhotoCompletions(
  items: readonly OutboxItem[],
): ReadonlyMap<string, OutboxItem | undefined> {
  const completionByItemId = new Map<string, OutboxItem | undefined>();
  const completionByJobId = new Map<string, OutboxItem>();
  for (const item of items) {
    if (item.kind === 'completeJob') {
      completionByJobId.set(item.payload.job_id, item);
    } else if (item.kind === 'uploadPhoto') {
      completionByItemId.set(item.id, completionByJobId.get(item.payload.job_id));
    }
  }
  return completionByItemId;
}

/** The photo uploads in `items` whose job completion is no longer pending or failed in `outbox`. */
export function findPhotosOfSentCompletions(
  items: readonly OutboxItem[],
  outbox: readonly OutboxItem[],
): OutboxItem<'uploadPhoto'>[] {
  const completions = findPhotoCompletions(outbox);
  return items
    .filter(item => item.kind === 'uploadPhoto')
    .filter(item => {
      const completion = completions.get(item.id);
      return !completion || completion.status === 'acknowledged';
    });
}

/** `item` itself and, for a job completion, the photos that were submitted with it. */
export function findItemsDiscardedWith(
  items: readonly OutboxItem[],
  item: OutboxItem,
): OutboxItem[] {
  const completions = findPhotoCompletions(items);
  return [item, ...items.filter(other => completions.get(other.id)?.id === item.id)];
}

export function getOutboxPhotoIds(items: readonly OutboxItem[]): string[] {
  return items.flatMap(item => (item.kind === 'uploadPhoto' ? [item.payload.photo.id] : []));
}
