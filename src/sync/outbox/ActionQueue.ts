import pLimit from 'p-limit';
import { DocumentSetEditor } from '../../domain/documentSet';
import { mutationSchema, type Mutation } from '../../domain/mutations/mutation';
import type { MutationPlan, RejectionCode } from '../../domain/mutations/plan';
import { planMutation } from '../../domain/mutations/replay';
import { findItemsDiscardedWith, getOutboxPhotoIds, type OutboxItem } from '../../domain/outbox';
import type { PhotoFiles } from '../../services/device';
import type { AccountStore } from '../../store/accountStore';
import { generateId } from '../../utils/ids';
import { UNDO_WINDOW_MS, type Timer } from '../timing';
import type { Outbox } from './Outbox';

export interface EnqueueOptions {
  /** Holds the send for UNDO_WINDOW_MS, during which undoAction removes the action. */
  isUndoable?: boolean;
  /** Stores the action whatever the local view says: for a card that is already charged. */
  isForced?: boolean;
}

export type EnqueueResult =
  | { outcome: 'stored'; actionId: string }
  | { outcome: 'already_applied' }
  | { outcome: 'rejected'; code: RejectionCode };

/** The worker's changes to the outbox. Each method rejects when its storage write fails. */
export class ActionQueue {
  private readonly runInOrder = pLimit(1);
  private undoTimer: Timer | undefined;

  constructor(
    private readonly store: AccountStore,
    private readonly outbox: Outbox,
    private readonly photoFiles: PhotoFiles,
    private readonly requestSend: () => void,
  ) {}

  /** Stores the mutations of one tap. If any one has no effect, as on a double tap, stores none. */
  enqueueAction(mutations: Mutation[], options: EnqueueOptions = {}): Promise<EnqueueResult> {
    return this.runInOrder(async (): Promise<EnqueueResult> => {
      const validMutations = mutations.map(mutation => mutationSchema.parse(mutation));
      const refusal = options.isForced ? null : this.findRefusal(validMutations);
      if (refusal) {
        return refusal;
      }
      const actionId = generateId();
      await this.outbox.appendAction(actionId, validMutations, () =>
        this.setUndoableAction(options.isUndoable ? actionId : null),
      );
      this.requestSend();
      return { outcome: 'stored', actionId };
    });
  }

  /** Resolves to false when the action's undo window has ended. */
  undoAction(actionId: string): Promise<boolean> {
    return this.runInOrder(async () => {
      if (this.store.getState().undoableActionId !== actionId) {
        return false;
      }
      await this.outbox.removeItems(this.outbox.items.filter(item => item.action_id === actionId));
      this.setUndoableAction(null);
      return true;
    });
  }

  endUndoWindow(): Promise<void> {
    return this.runInOrder(() => this.setUndoableAction(null));
  }

  /** Discarding a job completion also discards its photos. Their files are deleted. */
  async discardItem(item: OutboxItem): Promise<void> {
    const discardedItems = findItemsDiscardedWith(this.outbox.items, item);
    await this.outbox.removeItems(discardedItems);
    this.requestSend();

    // A file that cannot be deleted now is deleted by the next clean-up.
    const uid = this.store.getState().profile.id;
    await Promise.allSettled(
      getOutboxPhotoIds(discardedItems).map(id => this.photoFiles.deletePhoto(uid, id)),
    );
  }

  /** Resends a rejected payment under the same id, so that it can be recorded only once. */
  async resendPayment(item: OutboxItem<'recordPayment'>, amountPence: number): Promise<void> {
    if (item.payload.method === 'card' && amountPence !== item.payload.amount_pence) {
      throw new RangeError(
        `amountPence must equal the ${item.payload.amount_pence} charged to the card, received ${amountPence}`,
      );
    }
    const mutation = mutationSchema.parse({
      kind: item.kind,
      payload: { ...item.payload, amount_pence: amountPence },
    });
    await this.outbox.replaceItems([{ ...item, ...mutation, status: 'pending', last_error: null }]);
    this.requestSend();
  }

  private findRefusal(mutations: Mutation[]): Exclude<MutationPlan, { outcome: 'write' }> | null {
    const { documents, profile } = this.store.getState();
    const editor = new DocumentSetEditor(documents);
    for (const mutation of mutations) {
      const plan = planMutation(editor.documents, mutation, profile);
      if (plan.outcome !== 'write') {
        return plan;
      }
      plan.writes.forEach(write => editor.applyWrite(write));
    }
    return null;
  }

  /** The next action may be in the middle of its storage write, and keeps its own window. */
  private handleUndoTimeout(actionId: string): Promise<void> {
    return this.runInOrder(() => {
      if (this.store.getState().undoableActionId === actionId) {
        this.setUndoableAction(null);
      }
    });
  }

  private setUndoableAction(actionId: string | null): void {
    clearTimeout(this.undoTimer);
    if (actionId) {
      this.undoTimer = setTimeout(() => this.handleUndoTimeout(actionId), UNDO_WINDOW_MS);
    }
    if (this.store.getState().undoableActionId !== actionId) {
      this.store.setState({ undoableActionId: actionId });
      this.requestSend();
    }
  }
}
