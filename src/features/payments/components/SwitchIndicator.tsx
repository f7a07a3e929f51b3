import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { createThemedStyles, RADII, TRANSITION_MS } from '../../../theme';

export const SWITCH_WIDTH = 50;

const THUMB_SIZE = 24;
const TRACK_PADDING = 3;
const THUMB_TRAVEL = SWITCH_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

/** Decorative: its whole row is the switch, because a native Switch is under 48 points high. */
export default function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  const transitionDuration = useReducedMotion() ? 0 : TRANSITION_MS;
  const transform = [{ translateX: isOn ? THUMB_TRAVEL : 0 }];
  return (
    <View aria-hidden style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View
        style={[styles.thumb, { transform, transitionProperty: ['transform'], transitionDuration }]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    width: SWITCH_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: RADII.full,
    backgroundColor: colors.neutralFill,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.full,
    backgroundColor: colors.onPrimary,
  },
}));
