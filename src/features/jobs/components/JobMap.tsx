import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Coordinates } from '../../../services/device';
import { useServices } from '../../../services/ServicesContext';
import { createThemedStyles, RADII, useTheme } from '../../../theme';

/** The map's share of the window's height, so that it shrinks on a small phone. */
const HEIGHT_RATIO = 0.155;

/** Renders nothing in a build without a map. */
export default function JobMap({ coordinates }: { coordinates: Coordinates }): ReactElement | null {
  const { MapView } = useServices();
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const { height } = useWindowDimensions();
  if (!MapView) {
    return null;
  }

  const icon = (
    <View style={styles.halo}>
      <View style={styles.pin}>
        <View style={styles.dot} />
      </View>
    </View>
  );
  return (
    <View style={{ height: Math.round(height * HEIGHT_RATIO) }}>
      <MapView
        center={coordinates}
        markers={[{ ...coordinates, key: colorScheme, icon }]}
        colorScheme={colorScheme}
        isInteractive={false}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  halo: { padding: 11, borderRadius: RADII.full, backgroundColor: `${colors.primary}33` },
  pin: {
    padding: 10,
    borderWidth: 3,
    borderColor: colors.onPrimary,
    borderRadius: RADII.full,
    backgroundColor: colors.primary,
  },
  dot: { width: 12, height: 12, borderRadius: RADII.full, backgroundColor: colors.onPrimary },
}));
