import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { createThemedStyles, RADII, SIZES } from '../../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

interface ChipProps {
  label: string;
  /** Makes the chip a toggle. Omit it for a chip that acts at once. */
  isSelected?: boolean;
  onPress: () => unknown;
}

export default function Chip({ label, isSelected, onPress }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {isSelected && <Icon icon={Check} size={18} color="primaryText" />}
      <Text
        variant="bodyStrong"
        color={isSelected ? 'primaryText' : 'onSurface'}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 16,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADII.full,
    backgroundColor: colors.surface,
  },
  selected: {
    paddingHorizontal: 15,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  label: { flexShrink: 1, fontSize: 15 },
}));
