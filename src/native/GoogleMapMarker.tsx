import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarker } from '../services/device';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const ICON_TRACKING_MS = 1000;

export default function GoogleMapMarker({ marker }: { marker: MapMarker }): ReactElement {
  // A tracked icon is rasterised on every frame, and one that is never tracked can stay blank.
  const [isTracking, setIsTracking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), ICON_TRACKING_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={{ latitude: marker.lat, longitude: marker.lng }}
      anchor={CENTER_ANCHOR}
      zIndex={marker.zIndex}
      tracksViewChanges={isTracking}
      onPress={() => marker.onPress?.()}
    >
      <View collapsable={false}>{marker.icon}</View>
    </Marker>
  );
}
