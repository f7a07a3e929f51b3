import { findPhotosOfSentCompletions, type OutboxItem } from '../../domain/outbox';
import { Outbox, OUTBOX_KEY_PREFIX } from '../outbox/Outbox';
import { AccountStorage } from '../storage/AccountStorage';
import type { SyncServices } from '../SyncEngine';

/**
 * Without a MediaStore the phone holds the only copy of each submitted photo, so the photos of jobs
 * that the server has as completed outlast a sign-out.
 */
export function findRetainedPhotoItems(
  items: readonly OutboxItem[],
  canUploadPhotos: boolean,
): OutboxItem<'uploadPhoto'>[] {
  return canUploadPhotos ? [] : findPhotosOfSentCompletions(items, items);
}

/** Removes an account's data from the phone, except for its retained photos. */
export async function eraseAccount(services: SyncServices, uid: string): Promise<void> {
  const storage = new AccountStorage(services.storage, uid);
  const storedValues = await storage.readValues();
  const outbox = new Outbox(storage, storedValues);

  const retainedItems = findRetainedPhotoItems(outbox.items, services.mediaStore !== null);
  const retainedKeys = new Set(retainedItems.map(item => OUTBOX_KEY_PREFIX + item.action_id));
  const retainedPhotoIds = new Set(retainedItems.map(item => item.payload.photo.id));

  await outbox.removeItems(outbox.items.filter(item => item.kind === 'completeJob'));
  await storage.removeValues([...storedValues.keys()].filter(key => !retainedKeys.has(key)));

  const photoIds = await services.photoFiles.listPhotoIds(uid);
  await Promise.all(
    photoIds
      .filter(id => !retainedPhotoIds.has(id))
      .map(id => services.photoFiles.deletePhoto(uid, id)),
  );
}
