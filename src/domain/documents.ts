import { z } from 'zod/v3';
import {
  allowAbsent,
  calendarDateSchema,
  idSchema,
  penceSchema,
  timeOfDaySchema,
  timestampSchema,
  type Schema,
} from './schemas';

export const MAX_NOTES_LENGTH = 2000;
export const MAX_REASON_LENGTH = 200;
export const MAX_PHOTO_COUNT = 10;
export const MAX_PROVIDER_REF_LENGTH = 255;

export const roleSchema = z.enum(['dispatched', 'round']);
export const photoLabelSchema = z.enum(['before', 'after']);
export const paymentMethodSchema = z.enum(['cash', 'card', 'transfer']);

export const profileSchema = z.object({
  id: idSchema,
  email: z.string(),
  name: z.string(),
  role: roleSchema,
  org_id: idSchema,
  currency: z
    .string()
    .regex(/^[A-Za-z]{3}$/)
    .nullish()
    .transform(currency => currency?.toUpperCase() ?? 'GBP'),
});

const commonFields = { id: idSchema, updated_at: allowAbsent(timestampSchema) };

const chargeSchema = z.object({
  visit_id: idSchema,
  date: calendarDateSchema,
  amount_pence: penceSchema,
});

const customerSchema = z.object({
  ...commonFields,
  org_id: idSchema,
  name: z.string(),
  address: allowAbsent(z.string()).transform(address => address?.trim() ?? ''),
  lat: allowAbsent(z.number().min(-90).max(90)),
  lng: allowAbsent(z.number().min(-180).max(180)),
  phone: allowAbsent(z.string()),
  access_notes: allowAbsent(z.string()),
  balance_pence: penceSchema,
  unpaid_charges: allowAbsent(z.array(chargeSchema)).transform(charges => charges ?? []),
  balance_entry_ids: allowAbsent(z.array(z.string())).transform(ids => ids ?? []),
});

const jobSchema = z.object({
  ...commonFields,
  org_id: idSchema,
  assignee_id: idSchema,
  customer_id: idSchema,
  date: calendarDateSchema,
  window_start: allowAbsent(timeOfDaySchema),
  window_end: allowAbsent(timeOfDaySchema),
  description: allowAbsent(z.string()).transform(description => description ?? ''),
  status: z.enum(['offered', 'accepted', 'declined', 'in_progress', 'completed']),
  decline_reason: allowAbsent(z.string()),
  notes: allowAbsent(z.string()),
  completed_at: allowAbsent(timestampSchema),
});

const photoSchema = z.object({
  ...commonFields,
  job_id: idSchema,
  storage_key: z.string(),
  width: z.number().int().positive(),
  height: z.number().int().positive(),
  taken_at: timestampSchema,
  /** The worker's uid. Null on a photo that the office attached. */
  taken_by: allowAbsent(idSchema),
  uploaded: z.boolean(),
  label: allowAbsent(photoLabelSchema),
});

const roundSchema = z.object({
  ...commonFields,
  org_id: idSchema,
  owner_id: idSchema,
  name: z.string(),
});

const visitSchema = z.object({
  ...commonFields,
  org_id: idSchema,
  owner_id: idSchema,
  round_id: idSchema,
  customer_id: idSchema,
  date: calendarDateSchema,
  seq: z.number().int(),
  price_pence: penceSchema,
  original_price_pence: allowAbsent(penceSchema),
  status: z.enum(['scheduled', 'done', 'skipped', 'moved']),
  skip_reason: allowAbsent(z.string()),
  moved_to: allowAbsent(calendarDateSchema),
  moved_to_id: allowAbsent(idSchema),
  moved_from_id: allowAbsent(idSchema),
  /** On a copy, the visit at the start of its chain of moves. */
  original_visit_id: allowAbsent(idSchema),
  done_at: allowAbsent(timestampSchema),
});

const paymentSchema = z.object({
  ...commonFields,
  org_id: idSchema,
  customer_id: idSchema,
  visit_id: allowAbsent(idSchema),
  amount_pence: penceSchema,
  method: paymentMethodSchema,
  provider_ref: allowAbsent(z.string()),
  taken_at: timestampSchema,
  taken_by: idSchema,
});

const messageSchema = z.object({
  ...commonFields,
  org_id: idSchema,
  owner_id: idSchema,
  customer_id: idSchema,
  body: z.string(),
  received_at: timestampSchema,
  read: z.boolean(),
});

export type Role = z.infer<typeof roleSchema>;
export type PhotoLabel = z.infer<typeof photoLabelSchema>;
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type Charge = z.infer<typeof chargeSchema>;
export type Customer = z.infer<typeof customerSchema>;
export type Job = z.infer<typeof jobSchema>;
export type Photo = z.infer<typeof photoSchema>;
export type Round = z.infer<typeof roundSchema>;
export type Visit = z.infer<typeof visitSchema>;
export type Payment = z.infer<typeof paymentSchema>;
export type Message = z.infer<typeof messageSchema>;

export interface DocumentTypes {
  customers: Customer;
  jobs: Job;
  photos: Photo;
  rounds: Round;
  visits: Visit;
  payments: Payment;
  messages: Message;
}

export type CollectionName = keyof DocumentTypes;
export type AnyDocument = DocumentTypes[CollectionName];

const documentSchemas: { [C in CollectionName]: Schema<DocumentTypes[C]> } = {
  customers: customerSchema,
  jobs: jobSchema,
  photos: photoSchema,
  rounds: roundSchema,
  visits: visitSchema,
  payments: paymentSchema,
  messages: messageSchema,
};

export const COLLECTION_NAMES = Object.keys(documentSchemas) as CollectionName[];

/** Converts Firestore data to a domain document, or returns null when `data` is malformed. */
export function parseDocument<C extends CollectionName>(
  collection: C,
  id: string,
  data: object,
): DocumentTypes[C] | null {
  return documentSchemas[collection].safeParse({ ...data, id }).data ?? null;
}
