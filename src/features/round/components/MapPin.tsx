import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/ui';
import type { Visit } from '../../../domain/documents';
import { createThemedStyles, RADII } from '../../../theme';

export const CURRENT_PIN_SIZE = 60;

interface MapPinProps {
  status: Visit['status'];
  visitNumber: number;
  isCurrent: boolean;
}

function MapPin({ status, visitNumber, isCurrent }: MapPinProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={isCurrent && styles.currentFrame}>
      {isCurrent && <View style={styles.halo} />}
      <View style={[styles.pin, isCurrent ? styles.current : styles[status]]}>
        <Text
          variant={isCurrent ? 'sectionTitle' : 'badge'}
          color={status === 'scheduled' && !isCurrent ? 'onAccent' : 'onPrimary'}
          maxFontSizeMultiplier={1}
        >
          {visitNumber}
        </Text>
      </View>
    </View>
  );
}

export default memo(MapPin);

const useStyles = createThemedStyles(colors => ({
  currentFrame: {
    alignItems: 'center',
    justifyContent: 'center',
    width: CURRENT_PIN_SIZE,
    height: CURRENT_PIN_SIZE,
  },
  halo: {
    position: 'absolute',
    width: CURRENT_PIN_SIZE,
    height: CURRENT_PIN_SIZE,
    borderRadius: RADII.full,
    backgroundColor: colors.primary,
    opacity: 0.2,
  },
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 28,
    height: 28,
    paddingHorizontal: 2,
    borderWidth: 2,
    borderColor: colors.onPrimary,
    borderRadius: RADII.full,
  },
  current: { minWidth: 40, height: 40, borderWidth: 3, backgroundColor: colors.primary },
  scheduled: { borderColor: colors.neutralFill, backgroundColor: colors.onPrimary },
  done: { backgroundColor: colors.successFill },
  skipped: { backgroundColor: colors.neutralFill },
  moved: { backgroundColor: colors.neutralFill },
}));
