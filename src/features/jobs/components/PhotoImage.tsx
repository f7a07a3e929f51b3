import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, Text } from '../../../components/ui';
import type { LocalPhoto } from '../../../domain/localRecords';
import { createThemedStyles, SPACING } from '../../../theme';
import { usePhotoUri } from '../hooks/usePhotoUri';

interface PhotoImageProps {
  photo: LocalPhoto;
  /** Shown under the fallback icon when the photo cannot be loaded. */
  fallbackText?: string;
  /** Must give the image its size. */
  style: StyleProp<ViewStyle>;
}

export default function PhotoImage({ photo, fallbackText, style }: PhotoImageProps): ReactElement {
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
          <Icon icon={ImageOff} size={26} color="onSurfaceVariant" />
          {fallbackText ? (
            <Text variant="secondary" align="center">
              {fallbackText}
            </Text>
          ) : null}
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.controlGap,
    padding: SPACING.controlGap,
    overflow: 'hidden',
    backgroundColor: colors.outlineVariant,
  },
}));
