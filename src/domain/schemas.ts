import { z } from 'zod';

/** A Firestore document id: no slash, and none of the reserved forms `.`, `..` and `__x__`. */
export const idSchema = z
  .string()
  .max(128)
  .regex(/^(?!\.\.?$)(?!__.*__$)[^/]+$/);

export const calendarDateSchema = z.iso.date();

export const timeOfDaySchema = z.iso.time({ precision: -1 });

export const penceSchema = z.int().nonnegative();

/** Bounded by the last instant that a Firestore Timestamp can hold. */
export const epochMsSchema = z.int().min(0).max(253_402_300_799_999);

/** Converts a Timestamp of either Firebase SDK to epoch milliseconds. */
export const timestampSchema = z
  .object({ seconds: z.number(), nanoseconds: z.number() })
  .transform(({ seconds, nanoseconds }) => seconds * 1000 + nanoseconds / 1e6);

/** The dashboard may omit an optional field or write null. Both parse to null. */
export function allowAbsent<T extends z.ZodType>(schema: T): z.ZodDefault<z.ZodNullable<T>> {
  return schema.nullable().default(null);
}
