import { MAX_PHOTO_COUNT, type PhotoLabel } from '../../domain/documents';
import { formatCount, joinDetails } from '../../utils/text';
import type { UploadStatus } from './jobWorkSelectors';

export const PHOTO_LABEL_TEXTS: Record<PhotoLabel, string> = { before: 'Before', after: 'After' };

function formatUploadProgress(statuses: UploadStatus[]): string | null {
  function formatPhotoCount(status: UploadStatus): string {
    return formatCount(statuses.filter(other => other === status).length, 'photo');
  }

  if (statuses.includes('uploading')) {
    const uploadedCount = statuses.filter(status => status === 'uploaded').length;
    return `sending photo ${uploadedCount + 1} of ${statuses.length}`;
  }
  if (statuses.includes('failed')) {
    return `${formatPhotoCount('failed')} not sent, trying again`;
  }
  if (statuses.includes('pending')) {
    return `${formatPhotoCount('pending')} to send`;
  }
  if (statuses.includes('local')) {
    return `${formatPhotoCount('local')} on this phone`;
  }
  if (statuses.includes('missing')) {
    return `${formatPhotoCount('missing')} missing`;
  }
  return statuses.length > 0 ? `${formatPhotoCount('uploaded')} sent` : null;
}

/** "Notes sent · sending photo 2 of 3". */
export function formatSendProgress(isCompletionPending: boolean, statuses: UploadStatus[]): string {
  return joinDetails([
    isCompletionPending ? 'Notes to send' : 'Notes sent',
    formatUploadProgress(statuses),
  ]);
}

interface OmittedPhotoCounts {
  unreadableCount: number;
  failedCount: number;
  excessCount: number;
}

/** Says how many of the picked photos were left out and why, or returns null when none was. */
export function describeOmittedPhotos({
  unreadableCount,
  failedCount,
  excessCount,
}: OmittedPhotoCounts): { title: string; message: string } | null {
  const omittedCount = unreadableCount + failedCount + excessCount;
  if (omittedCount === 0) {
    return null;
  }
  const causes = [
    unreadableCount > 0 && `${formatCount(unreadableCount, 'picture')} couldn’t be read.`,
    failedCount > 0 && 'Your phone may be full. Free some space and try again.',
    excessCount > 0 && `A job can have ${MAX_PHOTO_COUNT} photos.`,
  ];
  return {
    title: `${formatCount(omittedCount, 'photo wasn’t', 'photos weren’t')} added`,
    message: causes.filter(Boolean).join(' '),
  };
}
