import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '../../../components/ui';
import type { Visit } from '../../../domain/documents';
import { createThemedStyles, RADII } from '../../../theme';

const MARKER_SIZE = 30;

interface VisitMarkerProps {
  status: Visit['status'];
  visitNumber: number;
  isCurrent: boolean;
}

/** Decorative: the row's label states the number and the status. */
export default function VisitMarker({
  status,
  visitNumber,
  isCurrent,
}: VisitMarkerProps): ReactElement {
  const styles = useStyles();
  const isScheduled = status === 'scheduled';
  return (
    <View
      aria-hidden
      style={[styles.marker, styles[status], isScheduled && isCurrent && styles.current]}
    >
      {isScheduled && (
        <Text
          variant="badge"
          color={isCurrent ? 'onPrimary' : 'onSurface'}
          maxFontSizeMultiplier={1}
        >
          {visitNumber}
        </Text>
      )}
      {status === 'done' && <Icon icon={Check} size={16} strokeWidth={3} color="onPrimary" />}
      {status === 'skipped' && <Icon icon={SkipForward} size={14} color="neutral" />}
      {status === 'moved' && <Icon icon={ArrowRight} size={16} color="neutral" />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: RADII.full,
  },
  scheduled: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
  current: { borderColor: colors.primary, backgroundColor: colors.primary },
  done: { backgroundColor: colors.successFill },
  skipped: { backgroundColor: colors.neutralContainer },
  moved: { backgroundColor: colors.neutralContainer },
}));
