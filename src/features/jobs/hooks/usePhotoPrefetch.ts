import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../../../services/ServicesContext';
import { useAccountState } from '../../../store/accountStore';
import { selectIsOnline } from '../../../store/syncSelectors';
import { selectOpenJobPhotos } from '../jobWorkSelectors';
import { prefetchPhoto } from '../photoUrlCache';

/** Downloads the photos of open jobs while online, so that they show offline. */
export function usePhotoPrefetch(): void {
  const { mediaStore } = useServices();
  const photos = useAccountState(useShallow(selectOpenJobPhotos));
  const isOnline = useAccountState(selectIsOnline);

  useEffect(() => {
    if (mediaStore && isOnline) {
      photos.forEach(photo => prefetchPhoto(mediaStore, photo));
    }
  }, [mediaStore, isOnline, photos]);
}
