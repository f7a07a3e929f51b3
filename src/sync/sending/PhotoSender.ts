import type { DocumentKey } from '../../domain/documentKeys';
import {
  getPhotoStorageKey,
  planPhotoCreation,
  planPhotoUploaded,
} from '../../domain/mutations/jobPlans';
import type { PayloadOf } from '../../domain/mutations/mutation';
import { planRejection, toMutationResult, type MutationResult } from '../../domain/mutations/plan';
import { findPhotosOfSentCompletions, type OutboxItem } from '../../domain/outbox';
import type { AccountApi } from '../../services/backend';
import type { PhotoFiles } from '../../services/device';
import type { MediaStore } from '../../services/vendors';
import type { AccountStore } from '../../store/accountStore';
import { applyTimeout, UPLOAD_TIMEOUT_MS } from '../timing';
import type { Sender } from './SendQueue';

/** Uploads photos one at a time, each after its job's completion is acknowledged. */
export class PhotoSender implements Sender {
  constructor(
    private readonly api: AccountApi,
    private readonly store: AccountStore,
    private readonly photoFiles: PhotoFiles,
    private readonly mediaStore: MediaStore,
  ) {}

  /** Fewest attempts first, so that a photo that always fails does not starve the others. */
  selectBatch(candidates: OutboxItem[]): OutboxItem[] {
    return findPhotosOfSentCompletions(candidates, this.store.getState().outbox)
      .sort((first, second) => first.attempts - second.attempts || first.sequence - second.sequence)
      .slice(0, 1);
  }

  /** Ignores an abort: on a slow connection, an upload that keeps restarting would never finish. */
  async sendBatch([item]: OutboxItem[]): Promise<MutationResult[]> {
    if (item?.kind !== 'uploadPhoto') {
      throw new TypeError(`PhotoSender cannot send a batch of kind ${item?.kind}`);
    }
    try {
      return [await this.sendPhoto(item.payload)];
    } finally {
      this.store.setState({ uploadingPhotoId: null });
    }
  }

  /** The document is created first, so that the dashboard knows a photo is on its way. */
  private async sendPhoto(payload: PayloadOf<'uploadPhoto'>): Promise<MutationResult> {
    const { profile } = this.store.getState();
    const photoKey: DocumentKey<'photos'> = {
      collection: 'photos',
      jobId: payload.job_id,
      id: payload.photo.id,
    };
    const localUri = await this.photoFiles.getPhotoUri(profile.id, payload.photo.id);
    if (!localUri) {
      return { outcome: 'rejected', code: 'photo_file_missing' };
    }

    let isUploaded = false;
    const creation = await applyTimeout(
      this.api.commitPlan(async read => {
        const [job, photo] = await Promise.all([
          read({ collection: 'jobs', id: payload.job_id }),
          read(photoKey),
        ]);
        isUploaded = photo?.uploaded ?? false;
        return job ? planPhotoCreation(photo, payload, profile) : planRejection('job_withdrawn');
      }),
    );
    if (creation.outcome === 'rejected' || isUploaded) {
      return toMutationResult(creation);
    }

    this.store.setState({ uploadingPhotoId: payload.photo.id });
    const mediaKey = getPhotoStorageKey(payload, profile);
    const storageKey = await applyTimeout(
      this.mediaStore.upload(localUri, mediaKey),
      UPLOAD_TIMEOUT_MS,
    );
    const confirmation = await applyTimeout(
      this.api.commitPlan(async read => planPhotoUploaded(await read(photoKey), storageKey)),
    );
    if (confirmation.outcome === 'rejected') {
      await applyTimeout(this.mediaStore.remove(mediaKey));
    }
    return toMutationResult(confirmation);
  }
}
