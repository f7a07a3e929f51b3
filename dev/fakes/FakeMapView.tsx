import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Defs, Pattern, Rect } from 'react-native-svg';
import type { MapViewProps } from '../../src/services/device';

const POINTS_PER_DEGREE = { lat: 100_000, lng: 60_000 };
const MARKER_BOX_SIZE = 80;

const PALETTES = {
  light: { land: '#EBEEF2', building: '#DFE3E9', road: '#FFFFFF', park: '#D3EBD3' },
  dark: { land: '#1A2231', building: '#212B3D', road: '#34425C', park: '#1C3527' },
};

/** Draws the markers over invented streets, where a phone shows Google Maps. */
export default function FakeMapView({
  center,
  markers,
  colorScheme,
  padding,
}: MapViewProps): ReactElement {
  const palette = PALETTES[colorScheme];
  return (
    <View aria-hidden testID="map" style={styles.map}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <Pattern
            id="buildings"
            width={24}
            height={30}
            patternUnits="userSpaceOnUse"
            patternTransform="rotate(-12)"
          >
            <Rect x={4} y={9} width={16} height={16} rx={2} fill={palette.building} />
          </Pattern>
          <Pattern
            id="roads"
            width={480}
            height={360}
            patternUnits="userSpaceOnUse"
            patternTransform="rotate(-12)"
          >
            <Rect x={240} y={60} width={240} height={60} fill={palette.park} />
            {[0, 60, 120, 180, 240, 300].map(y => (
              <Rect
                key={`row-${y}`}
                y={y}
                width={480}
                height={y % 120 === 0 ? 9 : 5}
                fill={palette.road}
              />
            ))}
            {[68, 236, 404].map(x => (
              <Rect key={`column-${x}`} x={x} width={9} height={360} fill={palette.road} />
            ))}
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={palette.land} />
        <Rect width="100%" height="100%" fill="url(#buildings)" />
        <Rect width="100%" height="100%" fill="url(#roads)" />
      </Svg>
      <View style={{ marginTop: padding?.top, marginBottom: padding?.bottom }}>
        {markers.map(({ key, lat, lng, icon, zIndex, onPress }) => (
          <View
            key={key}
            style={[
              styles.marker,
              {
                zIndex,
                left: (lng - center.lng) * POINTS_PER_DEGREE.lng - MARKER_BOX_SIZE / 2,
                top: (center.lat - lat) * POINTS_PER_DEGREE.lat - MARKER_BOX_SIZE / 2,
              },
            ]}
          >
            <Pressable tabIndex={-1} onPress={onPress}>
              {icon}
            </Pressable>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  marker: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    pointerEvents: 'box-none',
  },
});
