import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactElement } from 'react';
import { IconButton, Sheet } from '../../../components/ui';
import type { Job } from '../../../domain/documents';
import { SIZES } from '../../../theme';
import { showToast } from '../../../utils/toast';
import { usePhotoPicker, type PhotoSource } from '../hooks/usePhotoPicker';
import CameraDeniedCard from './CameraDeniedCard';

/** Adds a photo to the job's draft without leaving Job detail. */
export default function CameraButton({ job }: { job: Job }): ReactElement {
  const picker = usePhotoPicker(job);
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);

  async function handleAddPhotos(source: PhotoSource): Promise<void> {
    const outcome = await picker.addPhotos(source);
    setIsExplanationOpen(outcome === 'permission_denied');
    if (outcome === 'added') {
      showToast({ variant: 'success', title: 'Added to your draft' });
    }
  }

  return (
    <>
      <IconButton
        icon={Camera}
        label="Take photo"
        variant="outlined"
        size={SIZES.mainButton}
        isDisabled={picker.activeSource !== null}
        onPress={() => handleAddPhotos('camera')}
      />
      {isExplanationOpen && picker.isCameraDenied && (
        <Sheet title="Add a photo" onClose={() => setIsExplanationOpen(false)}>
          <CameraDeniedCard
            isGalleryOpen={picker.activeSource === 'gallery'}
            onOpenSettings={picker.openSettings}
            onOpenGallery={() => handleAddPhotos('gallery')}
          />
        </Sheet>
      )}
    </>
  );
}
