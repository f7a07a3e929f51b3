import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Stack } from '../../../components/ui';
import VanIllustration from '../../../components/VanIllustration';
import { createThemedStyles } from '../../../theme';
import type { VisitRowData } from '../visitRows';
import MapPin from './MapPin';

const ROW_OFFSETS = [-2, -1, 0, 1, 2];
const MIN_HEIGHT_FOR_ILLUSTRATION = 220;

interface RouteDiagramProps {
  rows: VisitRowData[];
  currentIndex: number;
  height: number;
}

/** The map's fallback: the current visit and its neighbours on a line. Decorative. */
export default function RouteDiagram({
  rows,
  currentIndex,
  height,
}: RouteDiagramProps): ReactElement {
  const styles = useStyles();

  function renderCell(offset: number): ReactElement {
    const index = currentIndex + offset;
    const row = rows[index];
    return (
      <Stack key={offset} direction="row" isFlexible>
        {row && (
          <>
            <View style={[styles.connector, index === 0 && styles.hidden]} />
            <MapPin
              status={row.visit.status}
              visitNumber={row.visitNumber}
              isCurrent={offset === 0}
            />
            <View style={[styles.connector, index === rows.length - 1 && styles.hidden]} />
          </>
        )}
      </Stack>
    );
  }

  return (
    <View aria-hidden style={styles.diagram}>
      {height >= MIN_HEIGHT_FOR_ILLUSTRATION && (
        <Stack align="center">
          <VanIllustration />
        </Stack>
      )}
      <Stack direction="row">{ROW_OFFSETS.map(renderCell)}</Stack>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  diagram: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  connector: { flex: 1, height: 3, backgroundColor: colors.outline },
  hidden: { opacity: 0 },
}));
