import { z } from 'zod/v3';
import { photoLabelSchema } from './documents';
import { epochMsSchema, idSchema, penceSchema, type Schema } from './schemas';

/** A photo whose JPEG is in PhotoFiles under the same id. */
export const localPhotoSchema = z.object({
  id: idSchema,
  width: z.number().int().positive(),
  height: z.number().int().positive(),
  taken_at: epochMsSchema,
  label: photoLabelSchema.nullable(),
});

const jobDraftSchema = z.object({
  customer_id: idSchema,
  notes: z.string(),
  photos: z.array(localPhotoSchema),
});

const visitDraftSchema = z.object({ price_pence: penceSchema });

const cardAttemptSchema = z.object({
  customer_id: idSchema,
  visit_id: idSchema.nullable(),
  amount_pence: penceSchema,
  started_at: epochMsSchema,
});

const runPositionSchema = z.object({ visit_id: idSchema });

export type LocalPhoto = z.infer<typeof localPhotoSchema>;
export type JobDraft = z.infer<typeof jobDraftSchema>;
export type VisitDraft = z.infer<typeof visitDraftSchema>;
export type CardAttempt = z.infer<typeof cardAttemptSchema>;
export type RunPosition = z.infer<typeof runPositionSchema>;

/** Records that are stored on the phone and never sent. */
export interface LocalRecordTypes {
  /** By job id: notes and photos that are not submitted yet. */
  jobDrafts: JobDraft;
  /** By original visit id, which a move preserves: the price that the worker set before Done. */
  visitDrafts: VisitDraft;
  /** By payment id: a card charge whose outcome is not in the outbox yet. */
  cardAttempts: CardAttempt;
  /** By calendar date: the visit that Run mode showed last. */
  runPositions: RunPosition;
}

export type LocalRecordKind = keyof LocalRecordTypes;

export type LocalRecords = {
  readonly [K in LocalRecordKind]: ReadonlyMap<string, LocalRecordTypes[K]>;
};

export const localRecordSchemas: { [K in LocalRecordKind]: Schema<LocalRecordTypes[K]> } = {
  jobDrafts: jobDraftSchema,
  visitDrafts: visitDraftSchema,
  cardAttempts: cardAttemptSchema,
  runPositions: runPositionSchema,
};
