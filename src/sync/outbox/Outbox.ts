import pLimit from 'p-limit';
import { z } from 'zod/v3';
import type { Mutation } from '../../domain/mutations/mutation';
import { outboxItemSchema, type OutboxItem } from '../../domain/outbox';
import { generateId } from '../../utils/ids';
import { getEntriesUnder, type AccountStorage, type StoredValues } from '../storage/AccountStorage';
import { decodeValue } from '../storage/storageFormat';

export const OUTBOX_KEY_PREFIX = 'outbox/';

const actionSchema = z.array(outboxItemSchema);

/** The stored queue of mutations. `items` changes only after the storage write has succeeded. */
export class Outbox {
  items: readonly OutboxItem[];
  readonly unreadableCount: number;
  private readonly runInOrder = pLimit(1);

  constructor(
    private readonly storage: AccountStorage,
    storedValues: StoredValues,
    private readonly onChange?: () => void,
  ) {
    const actions = getEntriesUnder(storedValues, OUTBOX_KEY_PREFIX).map(([, text]) =>
      decodeValue(text, actionSchema),
    );
    this.unreadableCount = actions.filter(action => action === null).length;
    this.items = actions
      .flatMap(action => action ?? [])
      .sort((first, second) => first.sequence - second.sequence);
  }

  /**
   * Stores the mutations of one tap under one key, so that either all are kept or none.
   * `onAppended` runs synchronously after `items` changes, before a sender can read them.
   */
  appendAction(actionId: string, mutations: Mutation[], onAppended: () => void): Promise<void> {
    return this.runInOrder(async () => {
      const firstSequence = (this.items.at(-1)?.sequence ?? 0) + 1;
      const newItems = mutations.map((mutation, index): OutboxItem => ({
        ...mutation,
        id: generateId(),
        action_id: actionId,
        sequence: firstSequence + index,
        created_at: Date.now(),
        status: 'pending',
        attempts: 0,
        last_error: null,
      }));
      await this.storage.writeValues([[OUTBOX_KEY_PREFIX + actionId, newItems]]);
      this.setItems([...this.items, ...newItems]);
      onAppended();
    });
  }

  /** Replaces items by id. An item that has been removed in the meantime stays removed. */
  replaceItems(replacements: OutboxItem[]): Promise<void> {
    const replacementById = new Map(replacements.map(item => [item.id, item]));
    return this.runInOrder(() =>
      this.rewriteActions(
        replacements,
        this.items.map(item => replacementById.get(item.id) ?? item),
      ),
    );
  }

  removeItems(removedItems: readonly OutboxItem[]): Promise<void> {
    const removedIds = new Set(removedItems.map(item => item.id));
    return this.runInOrder(() =>
      this.rewriteActions(
        removedItems,
        this.items.filter(item => !removedIds.has(item.id)),
      ),
    );
  }

  private async rewriteActions(
    changedItems: readonly OutboxItem[],
    nextItems: OutboxItem[],
  ): Promise<void> {
    const itemsByKey = new Map<string, OutboxItem[]>(
      changedItems.map(item => [OUTBOX_KEY_PREFIX + item.action_id, []]),
    );
    nextItems.forEach(item => itemsByKey.get(OUTBOX_KEY_PREFIX + item.action_id)?.push(item));
    const entries = [...itemsByKey];
    await this.storage.writeValues(entries.filter(([, items]) => items.length > 0));
    await this.storage.removeValues(
      entries.filter(([, items]) => items.length === 0).map(([key]) => key),
    );
    this.setItems(nextItems);
  }

  private setItems(items: OutboxItem[]): void {
    this.items = items;
    this.onChange?.();
  }
}
