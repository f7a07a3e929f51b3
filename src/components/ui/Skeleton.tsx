import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { createThemedStyles, RADII, SPACING } from '../../theme';
import Card from './Card';
import Stack from './Stack';

interface SkeletonProps {
  rowCount?: number;
  hasSummaryCard?: boolean;
}

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.55 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** The shape of a list screen during its first load. */
export default function Skeleton({ rowCount = 5, hasSummaryCard }: SkeletonProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.skeleton, !isMotionReduced && PULSE_ANIMATION]}
    >
      {hasSummaryCard && <View style={styles.summaryCard} />}
      <Card variant="flush">
        {Array.from({ length: rowCount }, (_, index) => (
          <Stack key={index} direction="row" gap={SPACING.gap} style={styles.row}>
            <View style={[styles.shape, styles.avatar]} />
            <Stack gap={8} isFlexible>
              <View style={[styles.shape, styles.title]} />
              <View style={[styles.shape, styles.subtitle]} />
            </Stack>
          </Stack>
        ))}
      </Card>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  skeleton: { gap: SPACING.gap },
  summaryCard: {
    height: 180,
    borderRadius: RADII.summaryCard,
    backgroundColor: colors.outlineVariant,
  },
  row: { paddingHorizontal: SPACING.page, paddingVertical: 15 },
  shape: { borderRadius: RADII.full, backgroundColor: colors.outlineVariant },
  avatar: { width: 38, height: 38 },
  title: { width: '65%', height: 14 },
  subtitle: { width: '40%', height: 11 },
}));
