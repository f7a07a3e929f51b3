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
  const indexRef = useRef(index);
  const [size, setSize] = useState({ width: 0, height: 0 });

  useEffect(() => {
    indexRef.current = index;
    galleryRef.current?.setIndex(index);
  }, [index]);

  /** The gallery also reports the index that it mounts with, which is not a swipe. */
  function handleIndexChange(galleryIndex: number): void {
    if (galleryIndex !== indexRef.current) {
      onIndexChange(galleryIndex);
    }
  }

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
          <PhotoImage
            photo={photo}
            fallbackText="This photo isn’t on your phone."
            style={fitContainer(photo.width / photo.height, size)}
          />
        )}
        onIndexChange={handleIndexChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
