import type { Message } from '../documents';
import { ALREADY_APPLIED, planWrites, type MutationPlan } from './plan';

/** A deleted or reassigned message needs no write, and the worker loses nothing by that. */
export function planMessageRead(message: Message | undefined): MutationPlan {
  if (!message || message.read) {
    return ALREADY_APPLIED;
  }
  return planWrites({
    operation: 'update',
    collection: 'messages',
    id: message.id,
    fields: { read: true },
  });
}
