import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapViewProps } from '../services/device';
import GoogleMapMarker from './GoogleMapMarker';

const STREET_ZOOM = 16;

export default function GoogleMapView({
  center: { lat: latitude, lng: longitude },
  markers,
  colorScheme,
  isInteractive,
  padding,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const isMotionReduced = useReducedMotion();
  // The native map ignores camera commands until it is ready.
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) {
      return;
    }
    const camera = { center: { latitude, longitude } };
    if (isMotionReduced) {
      mapRef.current?.setCamera(camera);
    } else {
      mapRef.current?.animateCamera(camera);
    }
  }, [isReady, isMotionReduced, latitude, longitude]);

  return (
    <View aria-hidden pointerEvents={isInteractive ? 'auto' : 'none'} style={styles.fill}>
      <MapView
        // Android reads userInterfaceStyle only when it creates the map.
        key={colorScheme}
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        userInterfaceStyle={colorScheme}
        initialCamera={{ center: { latitude, longitude }, zoom: STREET_ZOOM, heading: 0, pitch: 0 }}
        mapPadding={{ top: 0, right: 0, bottom: 0, left: 0, ...padding }}
        moveOnMarkerPress={false}
        pitchEnabled={false}
        rotateEnabled={false}
        toolbarEnabled={false}
        onMapReady={() => setIsReady(true)}
        style={styles.fill}
      >
        {markers.map(marker => (
          <GoogleMapMarker key={marker.key} marker={marker} />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
