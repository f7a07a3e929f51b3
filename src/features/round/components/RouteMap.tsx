import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapMarker } from '../../../services/device';
import { useServices } from '../../../services/ServicesContext';
import { useTheme } from '../../../theme';
import { getCoordinates } from '../../../utils/customers';
import type { VisitRowData } from '../visitRows';
import MapPin, { CURRENT_PIN_SIZE } from './MapPin';
import RouteDiagram from './RouteDiagram';

/** Each marker is a native view, so a long day shows this many on each side of the current one. */
const NEIGHBOUR_MARKER_COUNT = 20;

interface RouteMapProps {
  rows: VisitRowData[];
  currentRow: VisitRowData;
  /** Edges that other views cover, in points. */
  padding: { top: number; bottom: number };
  onSelectVisit: (visitId: string) => void;
}

/** Fills its parent. Shows a diagram when there is no map or the visit has no coordinates. */
export default function RouteMap({
  rows,
  currentRow,
  padding,
  onSelectVisit,
}: RouteMapProps): ReactElement {
  const { MapView } = useServices();
  const { colorScheme } = useTheme();
  const [uncoveredHeight, setUncoveredHeight] = useState(CURRENT_PIN_SIZE);
  const hasRoomForPins = uncoveredHeight >= CURRENT_PIN_SIZE;
  const center = getCoordinates(currentRow.customer);
  const currentIndex = currentRow.visitNumber - 1;

  function buildMarker({ visit, customer, visitNumber }: VisitRowData): MapMarker | null {
    const coordinates = getCoordinates(customer);
    const isCurrent = visit.id === currentRow.visit.id;
    return (
      coordinates && {
        ...coordinates,
        key: `${visit.id}/${visitNumber}/${isCurrent ? 'current' : visit.status}`,
        icon: <MapPin status={visit.status} visitNumber={visitNumber} isCurrent={isCurrent} />,
        zIndex: isCurrent ? 1 : 0,
        onPress: () => onSelectVisit(visit.id),
      }
    );
  }

  const nearbyRows = rows.filter(
    (_, index) => Math.abs(index - currentIndex) <= NEIGHBOUR_MARKER_COUNT,
  );
  return (
    <View
      onLayout={event =>
        setUncoveredHeight(event.nativeEvent.layout.height - padding.top - padding.bottom)
      }
      style={StyleSheet.absoluteFill}
    >
      {MapView && center ? (
        <MapView
          center={center}
          markers={hasRoomForPins ? nearbyRows.flatMap(row => buildMarker(row) ?? []) : []}
          colorScheme={colorScheme}
          isInteractive
          padding={padding}
        />
      ) : (
        <View style={[StyleSheet.absoluteFill, padding]}>
          {hasRoomForPins && (
            <RouteDiagram rows={rows} currentIndex={currentIndex} height={uncoveredHeight} />
          )}
        </View>
      )}
    </View>
  );
}
