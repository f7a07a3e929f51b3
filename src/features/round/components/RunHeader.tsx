import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import SyncStatusBadge from '../../../components/SyncStatusBadge';
import { Icon, IconButton, Text, Touchable } from '../../../components/ui';
import { createThemedStyles, FLOATING_SHADOW, RADII, SIZES, SPACING } from '../../../theme';

export const RUN_HEADER_HEIGHT = 60;

interface RunHeaderProps {
  /** "Stop 4 of 12". Null when there is no visit to show. */
  positionLabel: string | null;
  onOpenVisitList: () => void;
  onClose: () => void;
}

export default function RunHeader({
  positionLabel,
  onOpenVisitList,
  onClose,
}: RunHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <IconButton
        icon={X}
        label="Close Run mode"
        variant="floating"
        shape="circle"
        onPress={onClose}
      />
      {positionLabel ? (
        <Touchable
          accessibilityHint="Lists today’s stops"
          onPress={onOpenVisitList}
          style={styles.positionButton}
        >
          <Text
            variant="sectionTitle"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.positionLabel}
          >
            {positionLabel}
          </Text>
          <Icon icon={ChevronDown} size={18} />
        </Touchable>
      ) : null}
      <SyncStatusBadge isCompact />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
    height: RUN_HEADER_HEIGHT,
    paddingHorizontal: SPACING.page,
    pointerEvents: 'box-none',
  },
  positionButton: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: SIZES.touchTarget,
    paddingHorizontal: SPACING.page,
    borderRadius: RADII.full,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  positionLabel: { flexShrink: 1 },
}));
