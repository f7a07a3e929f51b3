import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { Button, ButtonRow, Notice } from '../../../components/ui';
import { MAX_PHOTO_COUNT, type Job } from '../../../domain/documents';
import { usePhotoPicker } from '../hooks/usePhotoPicker';
import CameraDeniedCard from './CameraDeniedCard';

interface PhotoSourceButtonsProps {
  job: Job;
  photoCount: number;
}

/** Take photo and From gallery, or the reason why one of them cannot be used. */
export default function PhotoSourceButtons({
  job,
  photoCount,
}: PhotoSourceButtonsProps): ReactElement {
  const picker = usePhotoPicker(job);

  if (photoCount >= MAX_PHOTO_COUNT) {
    return (
      <Notice
        variant="neutral"
        icon={Images}
        message={`That’s all ${MAX_PHOTO_COUNT} photos. Remove one to add another.`}
      />
    );
  }
  if (picker.isCameraDenied) {
    return (
      <CameraDeniedCard
        isGalleryOpen={picker.activeSource === 'gallery'}
        onOpenSettings={picker.openSettings}
        onOpenGallery={() => picker.addPhotos('gallery')}
      />
    );
  }
  return (
    <ButtonRow>
      <Button
        label="Take photo"
        icon={Camera}
        variant="tinted"
        isLoading={picker.activeSource === 'camera'}
        isDisabled={picker.activeSource === 'gallery'}
        onPress={() => picker.addPhotos('camera')}
      />
      <Button
        label="From gallery"
        icon={Images}
        variant="outlined"
        isLoading={picker.activeSource === 'gallery'}
        isDisabled={picker.activeSource === 'camera'}
        onPress={() => picker.addPhotos('gallery')}
      />
    </ButtonRow>
  );
}
