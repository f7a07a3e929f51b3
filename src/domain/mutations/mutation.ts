import { z } from 'zod/v3';
import {
  MAX_NOTES_LENGTH,
  MAX_PROVIDER_REF_LENGTH,
  MAX_REASON_LENGTH,
  paymentMethodSchema,
} from '../documents';
import { localPhotoSchema } from '../localRecords';
import { MAX_AMOUNT_PENCE } from '../money';
import { calendarDateSchema, epochMsSchema, idSchema, penceSchema } from '../schemas';

// Every payload names its customer, so that an item can be described after its document is gone.
const jobPayloadSchema = z.object({ job_id: idSchema, customer_id: idSchema });
const visitPayloadSchema = z.object({ visit_id: idSchema, customer_id: idSchema });

/** Counts UTF-16 units, as `size()` does in the rules. */
function buildTextSchema(maxLength: number): z.ZodType<string> {
  return z
    .string()
    .trim()
    .min(1)
    .refine(text => text.length <= maxLength, `must have at most ${maxLength} UTF-16 units`);
}

const reasonSchema = buildTextSchema(MAX_REASON_LENGTH).nullable();
const amountSchema = penceSchema.max(MAX_AMOUNT_PENCE);

export const balanceMutationSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('completeVisit'),
    payload: visitPayloadSchema.extend({
      done_at: epochMsSchema,
      /** The worker's price for this visit. Null charges the server's price. */
      price_pence: amountSchema.nullable(),
    }),
  }),
  z.object({
    kind: z.literal('recordPayment'),
    payload: z.object({
      payment_id: idSchema,
      customer_id: idSchema,
      visit_id: idSchema.nullable(),
      amount_pence: amountSchema.positive(),
      method: paymentMethodSchema,
      provider_ref: z.string().min(1).max(MAX_PROVIDER_REF_LENGTH).nullable(),
      taken_at: epochMsSchema,
    }),
  }),
]);

export const mutationSchema = z.discriminatedUnion('kind', [
  ...balanceMutationSchema.options,
  z.object({ kind: z.literal('acceptJob'), payload: jobPayloadSchema }),
  z.object({
    kind: z.literal('declineJob'),
    payload: jobPayloadSchema.extend({ reason: reasonSchema }),
  }),
  z.object({ kind: z.literal('startJob'), payload: jobPayloadSchema }),
  z.object({
    kind: z.literal('completeJob'),
    payload: jobPayloadSchema.extend({
      notes: buildTextSchema(MAX_NOTES_LENGTH),
      completed_at: epochMsSchema,
    }),
  }),
  z.object({
    kind: z.literal('uploadPhoto'),
    payload: jobPayloadSchema.extend({ photo: localPhotoSchema }),
  }),
  z.object({
    kind: z.literal('skipVisit'),
    payload: visitPayloadSchema.extend({ reason: reasonSchema }),
  }),
  z.object({
    kind: z.literal('moveVisit'),
    payload: visitPayloadSchema.extend({
      copy_id: idSchema,
      date: calendarDateSchema,
      /** The copy's seq on the phone. The sender recomputes it from the server's visits. */
      seq: z.number().int(),
    }),
  }),
  z.object({
    kind: z.literal('markMessageRead'),
    payload: z.object({ message_id: idSchema, customer_id: idSchema }),
  }),
]);

export type Mutation = z.infer<typeof mutationSchema>;
export type MutationKind = Mutation['kind'];
export type MutationOf<K extends MutationKind> = Extract<Mutation, { kind: K }>;
export type PayloadOf<K extends MutationKind> = MutationOf<K>['payload'];

export type JobMutation = MutationOf<'acceptJob' | 'declineJob' | 'startJob' | 'completeJob'>;
/** Changes a customer's balance, so only the Cloud Function may apply it. */
export type BalanceMutation = z.infer<typeof balanceMutationSchema>;

export function isBalanceMutation<M extends Mutation>(
  mutation: M,
): mutation is M & BalanceMutation {
  return mutation.kind === 'completeVisit' || mutation.kind === 'recordPayment';
}
