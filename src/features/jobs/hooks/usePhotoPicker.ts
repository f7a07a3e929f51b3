import { useState } from 'react';
import { MAX_PHOTO_COUNT, type Job } from '../../../domain/documents';
import type { PhotoPickResult } from '../../../services/device';
import { useServices } from '../../../services/ServicesContext';
import { showToast } from '../../../utils/toast';
import { describeOmittedPhotos } from '../photoText';
import { useCameraPermission } from './useCameraPermission';
import { useJobDraft } from './useJobDraft';

export type PhotoSource = 'camera' | 'gallery';

/** `incomplete`: the worker cancelled, or has been told what went wrong. */
type PickOutcome = 'added' | 'permission_denied' | 'incomplete';

interface PhotoPicker {
  isCameraDenied: boolean;
  /** The source that is open, or whose photos are being resized and saved. */
  activeSource: PhotoSource | null;
  addPhotos: (source: PhotoSource) => Promise<PickOutcome>;
  openSettings: () => Promise<void>;
}

function reportFailure(text: { title: string; message?: string }): PickOutcome {
  showToast({ variant: 'danger', ...text });
  return 'incomplete';
}

/** Adds photos from the camera or the gallery to the draft of `job`, and reports each failure. */
export function usePhotoPicker(job: Job): PhotoPicker {
  const { camera } = useServices();
  const { draft, editor } = useJobDraft(job.id);
  const permission = useCameraPermission();
  const [activeSource, setActiveSource] = useState<PhotoSource | null>(null);
  const remainingCount = MAX_PHOTO_COUNT - (draft?.photos.length ?? 0);

  async function openSource(source: PhotoSource): Promise<PhotoPickResult> {
    // Android can kill the app behind the camera, so the last keystroke is stored first.
    await editor.saveDraft();
    const request =
      source === 'camera' ? camera.takePhoto() : camera.pickFromGallery(remainingCount);
    return request.catch(() => ({ outcome: 'unavailable' }));
  }

  async function handleResult(source: PhotoSource, result: PhotoPickResult): Promise<PickOutcome> {
    switch (result.outcome) {
      case 'cancelled':
        return 'incomplete';
      case 'permission_denied':
        if (source === 'camera') {
          permission.setIsDenied(true);
          return 'permission_denied';
        }
        return reportFailure({
          title: 'Dayround can’t see your photos',
          message: 'Allow it in your phone’s settings.',
        });
      case 'unavailable':
        return reportFailure({ title: `Couldn’t open the ${source}` });
      case 'picked': {
        const { failedCount, excessCount } = await editor.addPhotos(job, result.photos);
        const failure = describeOmittedPhotos({
          failedCount,
          unreadableCount: result.unreadableCount,
          excessCount: result.excessCount + excessCount,
        });
        return failure ? reportFailure(failure) : 'added';
      }
    }
  }

  async function addPhotos(source: PhotoSource): Promise<PickOutcome> {
    if (remainingCount <= 0) {
      return reportFailure({
        title: `This job has ${MAX_PHOTO_COUNT} photos`,
        message: 'Remove one to add another.',
      });
    }
    setActiveSource(source);
    const outcome = await handleResult(source, await openSource(source));
    setActiveSource(null);
    return outcome;
  }

  return {
    isCameraDenied: permission.isDenied,
    activeSource,
    addPhotos,
    openSettings: permission.openSettings,
  };
}
