import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import type { LocalPhoto } from '../../../domain/localRecords';
import { SPACING } from '../../../theme';
import PhotoImage from './PhotoImage';

interface PhotoPagerProps {
  photos: LocalPhoto[];
  index: number;
  /** Must be stable: the gallery keeps the function that it was first given. */
  onIndexChange: (index: number) => void;
}

/** Swipe to page; pinch or double-tap to zoom. */
export default function PhotoPager({
  photos,
  index,
  onIndexChange,
}: PhotoPagerProps): ReactElement {
  const galleryRef = useRef<GalleryRefType>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });

  useEffect(() => {
    galleryRef.current?.setIndex(index);
  }, [index]);

  return (
    <View
      accessible
      role="img"
      aria-label={`Photo ${index + 1} of ${photos.length}`}
      onLayout={event => setSize(event.nativeEvent.layout)}
      style={styles.pager}
    >
      <Gallery
        // The gallery measures a photo only when its index changes, which a removal may not do.
        key={photos.length}
        ref={galleryRef}
        data={photos}
        initialIndex={index}
        gap={SPACING.page}
        keyExtractor={photo => photo.id}
        renderItem={photo => (
          <PhotoImage photo={photo} style={fitContainer(photo.width / photo.height, size)} />
        )}
        onIndexChange={onIndexChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
