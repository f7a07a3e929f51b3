import { z } from 'zod/v3';
import { profileSchema } from '../../domain/documents';
import type { KeyValueStorage } from '../../services/device';
import { decodeValue, encodeValue } from '../storage/storageFormat';

const SESSION_KEY = 'session';

const storedSessionSchema = z.object({ profile: profileSchema, is_expired: z.boolean() });

export type StoredSession = z.infer<typeof storedSessionSchema>;

export async function readSession(storage: KeyValueStorage): Promise<StoredSession | null> {
  const values = await storage.getMany([SESSION_KEY]);
  return decodeValue(values[SESSION_KEY], storedSessionSchema);
}

export function writeSession(storage: KeyValueStorage, session: StoredSession): Promise<void> {
  return storage.setMany({ [SESSION_KEY]: encodeValue(session) });
}

export function deleteSession(storage: KeyValueStorage): Promise<void> {
  return storage.removeMany([SESSION_KEY]);
}
