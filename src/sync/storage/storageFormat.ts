import { z } from 'zod/v3';
import type { Schema } from '../../domain/schemas';

/** A change to any stored shape needs a new version and a migration in decodeValue. */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

export function encodeValue(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Returns null when `text` is absent, is not JSON, has another version or fails `schema`. */
export function decodeValue<T>(text: string | null | undefined, schema: Schema<T>): T | null {
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text ?? '')).data);
  } catch {
    return null;
  }
}
