import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import type { LocalPhoto } from '../../../domain/localRecords';
import type { PhotoGroup, StackScreenProps } from '../../../navigation/routes';
import { useAccountState } from '../../../store/accountStore';
import { DARK_THEME, ThemeContext } from '../../../theme';
import { useJobDraft } from '../hooks/useJobDraft';
import { selectJobWork } from '../jobWorkSelectors';
import PhotoViewerView from './PhotoViewerScreen.view';

export default function PhotoViewerScreen({
  navigation,
  route,
}: StackScreenProps<'PhotoViewer'>): ReactElement {
  const { jobId, group, photoId } = route.params;
  const isFocused = useIsFocused();
  const today = useAccountState(state => state.today);
  const work = useAccountState(state => selectJobWork(state, jobId));
  const { draft, editor } = useJobDraft(jobId);
  const photosByGroup: Record<PhotoGroup, LocalPhoto[]> = {
    office: work.officePhotos,
    draft: draft?.photos ?? [],
    submitted: work.submittedPhotos,
    rejected: work.rejectedWork?.photos ?? [],
  };
  const photos = photosByGroup[group];
  const initialIndex = photos.findIndex(photo => photo.id === photoId);
  const [index, setIndex] = useState(Math.max(initialIndex, 0));

  useEffect(() => {
    if (photos.length === 0 && isFocused) {
      navigation.goBack();
    }
  }, [photos.length, isFocused, navigation]);

  return (
    <ThemeContext value={DARK_THEME}>
      <PhotoViewerView
        jobId={jobId}
        photos={photos}
        index={Math.min(index, photos.length - 1)}
        today={today}
        isEditable={group === 'draft'}
        onIndexChange={setIndex}
        onSetLabel={(id, label) => editor.setPhotoLabel(id, label)}
        onRemove={id => editor.removePhoto(id)}
        onClose={navigation.goBack}
      />
    </ThemeContext>
  );
}
