import { useEffect, useState } from 'react';
import type { Photo } from '../../../domain/documents';
import type { LocalPhoto } from '../../../domain/localRecords';
import { useServices } from '../../../services/ServicesContext';
import { useAccountState } from '../../../store/accountStore';
import { selectIsOnline } from '../../../store/syncSelectors';
import { evictPhotoUrl, getPhotoUrl } from '../photoUrlCache';

interface PhotoUri {
  /** Undefined while it is being looked up, and null when the photo cannot be shown. */
  uri: string | null | undefined;
  reportLoadError: () => void;
}

/** Prefers the local file to the uploaded copy, and retries when `isOnline` changes. */
export function usePhotoUri(photo: LocalPhoto | Photo): PhotoUri {
  const { photoFiles, mediaStore } = useServices();
  const uid = useAccountState(state => state.profile.id);
  const isOnline = useAccountState(selectIsOnline);
  const [uri, setUri] = useState<string | null>();
  const storageKey = 'uploaded' in photo && photo.uploaded ? photo.storage_key : null;

  useEffect(() => {
    async function findUri(): Promise<string | null> {
      const localUri = await photoFiles.getPhotoUri(uid, photo.id);
      if (localUri || !mediaStore || !storageKey) {
        return localUri;
      }
      return getPhotoUrl(mediaStore, photo.id, storageKey);
    }

    let isCurrent = true;
    findUri()
      .catch(() => null)
      .then(foundUri => isCurrent && setUri(foundUri));
    return () => {
      isCurrent = false;
    };
  }, [photoFiles, mediaStore, uid, photo.id, storageKey, isOnline]);

  function reportLoadError(): void {
    evictPhotoUrl(photo.id);
    setUri(null);
  }

  return { uri, reportLoadError };
}
