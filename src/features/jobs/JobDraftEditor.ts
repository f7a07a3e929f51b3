import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { MAX_PHOTO_COUNT, type Job, type PhotoLabel } from '../../domain/documents';
import {
  buildCompletionAction,
  buildEmptyDraft,
  buildPhotoUploads,
  isDraftEmpty,
} from '../../domain/jobDraft';
import type { JobDraft, LocalPhoto } from '../../domain/localRecords';
import type { Mutation } from '../../domain/mutations/mutation';
import type { PhotoFiles, PickedPhoto } from '../../services/device';
import { getUsedPhotoIds } from '../../sync/retention';
import type { SyncEngine } from '../../sync/SyncEngine';
import { UNDO_WINDOW_MS, type Timer } from '../../sync/timing';
import { generateId } from '../../utils/ids';

interface DraftEditorState {
  /** The latest edit, until it is in storage. A failed write leaves it here, so nothing is lost. */
  unsavedDraft: JobDraft | null;
  hasSaveFailed: boolean;
  /** The removals that can still be undone, latest first. */
  removals: { photo: LocalPhoto; index: number; customerId: string }[];
}

interface AddPhotosResult {
  /** Photos whose file could not be written. */
  failedCount: number;
  /** Photos beyond MAX_PHOTO_COUNT. */
  excessCount: number;
}

interface Submission {
  completedAt: number;
  photoCount: number;
}

/** Edits one job's draft and its photo files. Each edit shows at once and is then stored. */
export class JobDraftEditor {
  readonly store = createStore<DraftEditorState>(() => ({
    unsavedDraft: null,
    hasSaveFailed: false,
    removals: [],
  }));
  /** Keeps a new photo from joining a draft that is in the middle of being submitted. */
  private readonly runInOrder = pLimit(1);
  private undoTimer: Timer | undefined;
  private submission: Submission | undefined;

  constructor(
    private readonly engine: SyncEngine,
    private readonly photoFiles: PhotoFiles,
    private readonly jobId: string,
  ) {}

  setNotes(job: Job, notes: string): Promise<void> {
    return this.setDraft({ ...(this.getDraft() ?? buildEmptyDraft(job.customer_id)), notes });
  }

  async addPhotos(job: Job, pickedPhotos: PickedPhoto[]): Promise<AddPhotosResult> {
    // Submitted photos are ordered by taken_at, so each photo of one pick gets its own value.
    const results = await Promise.allSettled(
      pickedPhotos.map((photo, index) => this.saveFile(photo, Date.now() + index)),
    );
    const photos = results.flatMap(result => (result.status === 'fulfilled' ? [result.value] : []));
    const addedCount =
      photos.length > 0 ? await this.runInOrder(() => this.attachPhotos(job, photos)) : 0;
    await this.releaseFiles(photos.slice(addedCount));
    return {
      failedCount: pickedPhotos.length - photos.length,
      excessCount: photos.length - addedCount,
    };
  }

  async setPhotoLabel(photoId: string, label: PhotoLabel | null): Promise<void> {
    const draft = this.getDraft();
    if (draft) {
      const photos = draft.photos.map(photo =>
        photo.id === photoId ? { ...photo, label } : photo,
      );
      await this.setDraft({ ...draft, photos });
    }
  }

  async removePhoto(photoId: string): Promise<void> {
    const draft = this.getDraft();
    const photo = draft?.photos.find(({ id }) => id === photoId);
    if (!draft || !photo) {
      return;
    }
    this.engine.retainedPhotoIds.add(photoId);
    const removal = { photo, index: draft.photos.indexOf(photo), customerId: draft.customer_id };
    this.store.setState(({ removals }) => ({ removals: [removal, ...removals] }));
    clearTimeout(this.undoTimer);
    this.undoTimer = setTimeout(() => this.endUndoWindow(), UNDO_WINDOW_MS);
    await this.setDraft({ ...draft, photos: draft.photos.filter(other => other !== photo) });
  }

  /** Restores every photo of the undo window, because a double tap removes two. */
  async undoRemovals(): Promise<void> {
    const { removals } = this.store.getState();
    const [latestRemoval] = removals;
    if (!latestRemoval) {
      return;
    }
    const draft = this.getDraft() ?? buildEmptyDraft(latestRemoval.customerId);
    const photos = [...draft.photos];
    removals.forEach(({ photo, index }) => photos.splice(index, 0, photo));
    this.store.setState({ removals: [] });
    await this.setDraft({ ...draft, photos });
  }

  /** Stores the latest edit. A failure sets `hasSaveFailed` and does not reject. */
  async saveDraft(): Promise<void> {
    const { unsavedDraft } = this.store.getState();
    if (!unsavedDraft) {
      return;
    }
    try {
      await this.writeRecord(isDraftEmpty(unsavedDraft) ? null : unsavedDraft);
      if (this.store.getState().unsavedDraft === unsavedDraft) {
        this.store.setState({ unsavedDraft: null, hasSaveFailed: false });
      }
    } catch {
      this.store.setState({ hasSaveFailed: true });
    }
  }

  /** Resolves to the result of `enqueueAction`. The draft is deleted only when that is true. */
  submitDraft(job: Job, enqueueAction: (action: Mutation[]) => Promise<boolean>): Promise<boolean> {
    return this.runInOrder(async () => {
      const emptyDraft = buildEmptyDraft(job.customer_id);
      const draft = this.getDraft() ?? emptyDraft;
      const completedAt = Date.now();
      const isStored = await enqueueAction(buildCompletionAction(job, draft, completedAt));
      if (isStored) {
        this.submission = { completedAt, photoCount: draft.photos.length };
        await this.setDraft(emptyDraft);
        await this.endUndoWindow();
        await this.releaseFiles(draft.photos);
      }
      return isStored;
    });
  }

  /** Rejects, and keeps the draft, when the storage write fails. */
  async discardDraft(): Promise<void> {
    const photos = this.getDraft()?.photos ?? [];
    await this.writeRecord(null);
    this.store.setState({ unsavedDraft: null, hasSaveFailed: false });
    await this.endUndoWindow();
    await this.releaseFiles(photos);
  }

  private getDraft(): JobDraft | undefined {
    const { records } = this.engine.store.getState();
    return this.store.getState().unsavedDraft ?? records.jobDrafts.get(this.jobId);
  }

  private setDraft(unsavedDraft: JobDraft): Promise<void> {
    this.store.setState({ unsavedDraft });
    return this.saveDraft();
  }

  private writeRecord(draft: JobDraft | null): Promise<void> {
    return this.engine.records.updateRecord('jobDrafts', this.jobId, () => draft);
  }

  private async saveFile(
    { uri, width, height }: PickedPhoto,
    takenAt: number,
  ): Promise<LocalPhoto> {
    const photo = { id: generateId(), width, height, taken_at: takenAt, label: null };
    this.engine.retainedPhotoIds.add(photo.id);
    await this.photoFiles.savePhoto(this.engine.store.getState().profile.id, photo.id, uri);
    return photo;
  }

  /** Resolves to the number of `photos`, from the first, that the job now has. */
  private async attachPhotos(job: Job, photos: LocalPhoto[]): Promise<number> {
    const enqueuedCount = await this.addToSubmission(photos);
    if (enqueuedCount !== null) {
      return enqueuedCount;
    }
    const draft = this.getDraft() ?? buildEmptyDraft(job.customer_id);
    const allPhotos = [...draft.photos, ...photos].slice(0, MAX_PHOTO_COUNT);
    if (allPhotos.length + this.store.getState().removals.length > MAX_PHOTO_COUNT) {
      this.endUndoWindow();
    }
    await this.setDraft({ ...draft, photos: allPhotos });
    return allPhotos.length - draft.photos.length;
  }

  /**
   * Enqueues photos that were still being resized at Submit, and resolves to the number that fit.
   * Resolves to null when the job is not completed by this editor, or the storage write fails.
   */
  private async addToSubmission(photos: LocalPhoto[]): Promise<number | null> {
    const { submission } = this;
    const job = this.engine.store.getState().documents.jobs.get(this.jobId);
    if (!submission || job?.status !== 'completed' || job.completed_at !== submission.completedAt) {
      return null;
    }
    const uploads = buildPhotoUploads(
      job,
      photos.slice(0, MAX_PHOTO_COUNT - submission.photoCount),
    );
    try {
      if (uploads.length > 0) {
        await this.engine.actions.enqueueAction(uploads);
      }
    } catch {
      return null;
    }
    submission.photoCount += uploads.length;
    return uploads.length;
  }

  private endUndoWindow(): Promise<void> {
    const { removals } = this.store.getState();
    clearTimeout(this.undoTimer);
    this.store.setState({ removals: [] });
    return this.releaseFiles(removals.map(({ photo }) => photo));
  }

  /** Deletes the files that nothing uses, and leaves the rest to the engine's clean-up. */
  private async releaseFiles(photos: LocalPhoto[]): Promise<void> {
    const state = this.engine.store.getState();
    const usedIds = getUsedPhotoIds(state);
    photos.forEach(({ id }) => this.engine.retainedPhotoIds.delete(id));
    await Promise.allSettled(
      photos
        .filter(({ id }) => !usedIds.has(id))
        .map(({ id }) => this.photoFiles.deletePhoto(state.profile.id, id)),
    );
  }
}
