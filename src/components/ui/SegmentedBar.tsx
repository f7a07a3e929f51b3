import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { RADII, TRANSITION_MS, useTheme, type ColorName } from '../../theme';

export interface BarSegment {
  color: ColorName;
  /** Relative width. Defaults to 1; a segment of 0 is left out. */
  weight?: number;
}

interface SegmentedBarProps {
  segments: BarSegment[];
  /** Joins the segments into one bar. */
  isContinuous?: boolean;
}

/** Decorative: the text beside the bar states its figures. */
export default function SegmentedBar({ segments, isContinuous }: SegmentedBarProps): ReactElement {
  const { colors } = useTheme();
  const transitionDuration = useReducedMotion() ? 0 : TRANSITION_MS;
  return (
    <View aria-hidden style={[styles.bar, !isContinuous && styles.separated]}>
      {segments.map(({ color, weight = 1 }, index) =>
        weight > 0 ? (
          <Animated.View
            key={index}
            style={[
              !isContinuous && styles.rounded,
              {
                flexGrow: weight,
                backgroundColor: colors[color],
                transitionProperty: ['flexGrow', 'backgroundColor'],
                transitionDuration,
              },
            ]}
          />
        ) : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', height: 6, overflow: 'hidden', borderRadius: RADII.full },
  separated: { gap: 3 },
  rounded: { minWidth: 6, borderRadius: RADII.full },
});
