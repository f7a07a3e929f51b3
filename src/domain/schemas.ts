import { z } from 'zod/v3';

/** A schema that parses any input to `T`. */
export type Schema<T> = z.ZodType<T, z.ZodTypeDef, unknown>;

/** A Firestore document id: no slash, and none of the reserved forms `.`, `..` and `__x__`. */
export const idSchema = z
  .string()
  .max(128)
  .regex(/^(?!\.\.?$)(?!__.*__$)[^/]+$/);

export const calendarDateSchema = z.string().date();

export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected HH:mm');

export const penceSchema = z.number().int().nonnegative().safe();

/** Bounded by the last instant that a Firestore Timestamp can hold. */
export const epochMsSchema = z.number().int().min(0).max(253_402_300_799_999);

/** Converts a Timestamp of either Firebase SDK to epoch milliseconds. */
export const timestampSchema = z
  .object({ seconds: z.number(), nanoseconds: z.number() })
  .transform(({ seconds, nanoseconds }) => seconds * 1000 + nanoseconds / 1e6);

/** The dashboard may omit an optional field or write null. Both parse to null. */
export function allowAbsent<T extends z.ZodType>(schema: T): z.ZodDefault<z.ZodNullable<T>> {
  return schema.nullable().default(null);
}

/** Names each invalid field by its path. */
export function describeSchemaError(error: z.ZodError): string {
  return error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`).join('; ');
}
