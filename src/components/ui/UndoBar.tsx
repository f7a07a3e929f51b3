import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, FLOATING_SHADOW, RADII, SIZES, SPACING } from '../../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface UndoBarProps {
  icon: LucideIcon;
  message: string;
  onUndo: () => unknown;
}

export default function UndoBar({ icon, message, onUndo }: UndoBarProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View style={styles.bar}>
      <Icon icon={icon} size={18} color="onInverse" />
      <Text variant="callout" color="onInverse" numberOfLines={2} style={styles.message}>
        {message}
      </Text>
      <Touchable onPress={onUndo} style={styles.undoButton}>
        <Text variant="bodyStrong" color="inversePrimary">
          Undo
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.controlGap,
    paddingLeft: SPACING.page,
    borderRadius: RADII.control,
    backgroundColor: colors.snackbar,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, paddingVertical: 4 },
  undoButton: {
    justifyContent: 'center',
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.page,
  },
}));
