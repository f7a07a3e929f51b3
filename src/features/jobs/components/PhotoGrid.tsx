import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Loader from 'lucide-react-native/icons/loader';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, Icon, Touchable, type BadgeProps } from '../../../components/ui';
import type { LocalPhoto } from '../../../domain/localRecords';
import { createThemedStyles, RADII, SIZES, SPACING } from '../../../theme';
import type { UploadStatus } from '../jobWorkSelectors';
import { PHOTO_LABEL_TEXTS } from '../photoText';
import PhotoImage from './PhotoImage';

const UPLOAD_BADGES: Record<UploadStatus, BadgeProps> = {
  pending: { label: 'To send', variant: 'warning', icon: CloudUpload },
  uploading: { label: 'Sending', variant: 'primary', icon: Loader },
  uploaded: { label: 'Sent', variant: 'success', icon: Check },
  failed: { label: 'Not sent', variant: 'danger', icon: CircleAlert },
  missing: { label: 'Missing', variant: 'danger', icon: CircleAlert },
  local: { label: 'On this phone' },
};

/** A thumbnail does not grow with the text on it. */
const BADGE_MAX_FONT_SCALE = 1.2;

interface PhotoGridProps {
  photos: (LocalPhoto & { uploadStatus?: UploadStatus })[];
  /** Precedes each photo's number in its accessibility label. */
  labelPrefix?: string;
  onOpen: (photoId: string) => void;
  onRemove?: (photoId: string) => unknown;
}

/** Square thumbnails, three to a row. Renders nothing when there are no photos. */
export default function PhotoGrid({
  photos,
  labelPrefix = 'Photo',
  onOpen,
  onRemove,
}: PhotoGridProps): ReactElement | null {
  const styles = useStyles();
  if (photos.length === 0) {
    return null;
  }

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => {
        const labelText = photo.label && PHOTO_LABEL_TEXTS[photo.label];
        const uploadBadge = photo.uploadStatus && UPLOAD_BADGES[photo.uploadStatus];
        const nameParts = [`${labelPrefix} ${index + 1}`, labelText, uploadBadge?.label];
        return (
          <View key={photo.id} style={styles.cell}>
            <Touchable
              aria-label={nameParts.filter(Boolean).join(', ')}
              onPress={() => onOpen(photo.id)}
            >
              <PhotoImage photo={photo} style={styles.image} />
              <View aria-hidden style={styles.badges}>
                {uploadBadge && <Badge {...uploadBadge} maxFontScale={BADGE_MAX_FONT_SCALE} />}
                {labelText ? (
                  <Badge label={labelText} variant="overlay" maxFontScale={BADGE_MAX_FONT_SCALE} />
                ) : null}
              </View>
            </Touchable>
            {onRemove && (
              <Touchable
                aria-label={`Remove photo ${index + 1}`}
                onPress={() => onRemove(photo.id)}
                style={styles.removeButton}
              >
                <View style={styles.removeCircle}>
                  <Icon icon={X} size={18} color="onInverse" />
                </View>
              </Touchable>
            )}
          </View>
        );
      })}
    </View>
  );
}

const CELL_PADDING = SPACING.controlGap / 2;

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '33.33%', padding: CELL_PADDING },
  image: { aspectRatio: 1, borderRadius: RADII.control },
  badges: {
    position: 'absolute',
    inset: 4,
    flexDirection: 'column-reverse',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
  },
  removeCircle: { padding: 5, borderRadius: RADII.full, backgroundColor: colors.photoOverlay },
}));
