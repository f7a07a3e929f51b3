import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash2 from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Chip, IconButton, Screen, Stack, Text } from '../../../components/ui';
import type { CalendarDate } from '../../../domain/dates';
import { photoLabelSchema, type PhotoLabel } from '../../../domain/documents';
import type { LocalPhoto } from '../../../domain/localRecords';
import { SPACING } from '../../../theme';
import { formatRelativeDateTime } from '../../../utils/dateText';
import { joinDetails } from '../../../utils/text';
import PhotoPager from '../components/PhotoPager';
import PhotoUndoBar from '../components/PhotoUndoBar';
import { PHOTO_LABEL_TEXTS } from '../photoText';
import { styles } from './PhotoViewerScreen.styles';

interface PhotoViewerViewProps {
  jobId: string;
  photos: LocalPhoto[];
  index: number;
  today: CalendarDate;
  isEditable: boolean;
  onIndexChange: (index: number) => void;
  onSetLabel: (photoId: string, label: PhotoLabel | null) => unknown;
  onRemove: (photoId: string) => unknown;
  onClose: () => void;
}

export default function PhotoViewerView({
  jobId,
  photos,
  index,
  today,
  isEditable,
  onIndexChange,
  onSetLabel,
  onRemove,
  onClose,
}: PhotoViewerViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const photo = photos[index];
  if (!photo) {
    return <Screen>{null}</Screen>;
  }

  return (
    <Screen>
      <Stack direction="row" justify="space-between" style={styles.header}>
        <IconButton icon={X} label="Close" onPress={onClose} />
        <Text variant="rowTitle" role="heading">{`${index + 1} of ${photos.length}`}</Text>
        <View style={styles.headerAction}>
          {isEditable && (
            <IconButton icon={Trash2} label="Remove photo" onPress={() => onRemove(photo.id)} />
          )}
        </View>
      </Stack>
      <Stack isFlexible>
        <PhotoPager photos={photos} index={index} onIndexChange={onIndexChange} />
        <PhotoUndoBar jobId={jobId} />
      </Stack>
      <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.gap }]}>
        <Stack direction="row">
          <IconButton
            icon={ChevronLeft}
            label="Previous photo"
            isDisabled={index === 0}
            onPress={() => onIndexChange(index - 1)}
          />
          <Text variant="secondary" align="center" style={styles.caption}>
            {joinDetails([
              !isEditable && photo.label && PHOTO_LABEL_TEXTS[photo.label],
              formatRelativeDateTime(photo.taken_at, today),
            ])}
          </Text>
          <IconButton
            icon={ChevronRight}
            label="Next photo"
            isDisabled={index === photos.length - 1}
            onPress={() => onIndexChange(index + 1)}
          />
        </Stack>
        {isEditable && (
          <Stack direction="row" justify="center" gap={SPACING.controlGap}>
            {photoLabelSchema.options.map(label => (
              <Chip
                key={label}
                label={PHOTO_LABEL_TEXTS[label]}
                isSelected={photo.label === label}
                onPress={() => onSetLabel(photo.id, photo.label === label ? null : label)}
              />
            ))}
          </Stack>
        )}
      </View>
    </Screen>
  );
}
