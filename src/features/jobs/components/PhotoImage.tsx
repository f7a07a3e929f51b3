import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, Text } from '../../../components/ui';
import type { LocalPhoto } from '../../../domain/localRecords';
import { createThemedStyles } from '../../../theme';
import { usePhotoUri } from '../hooks/usePhotoUri';

interface PhotoImageProps {
  photo: LocalPhoto;
  /** Must give the image its size. */
  style: StyleProp<ViewStyle>;
}

export default function PhotoImage({ photo, style }: PhotoImageProps): ReactElement {
  const styles = useStyles();
  const { uri, reportLoadError } = usePhotoUri(photo);

  return (
    <View style={[styles.frame, style]}>
      {uri ? (
        <Image
          aria-hidden
          accessibilityIgnoresInvertColors
          source={{ uri }}
          onError={reportLoadError}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {uri === null && (
        <>
          <Icon icon={ImageOff} size={22} color="onSurfaceVariant" />
          <Text
            variant="caption"
            color="onSurfaceVariant"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.message}
          >
            Not available
          </Text>
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.outlineVariant,
  },
  // The bottom margin keeps the text clear of a tile's badge.
  message: { marginTop: 4, marginBottom: 20 },
}));
