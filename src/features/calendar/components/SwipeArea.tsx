import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { TRANSITION_MS } from '../../../theme';

/** A drag that first moves this far vertically is left to the list. */
const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 48;

interface SwipeAreaProps {
  /** Receives 1 for a swipe to the left, which moves forwards, and -1 for a swipe to the right. */
  onSwipe: (step: 1 | -1) => void;
  children: ReactNode;
}

/** Its content follows a horizontal drag, and after a swipe slides in from the opposite side. */
export default function SwipeArea({ onSwipe, children }: SwipeAreaProps): ReactElement {
  const offsetX = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onUpdate(({ translationX }) => offsetX.set(translationX))
        .onEnd(({ translationX }, isCompleted) => {
          if (isCompleted && Math.abs(translationX) >= SWIPE_DISTANCE) {
            onSwipe(translationX < 0 ? 1 : -1);
            offsetX.set(-translationX);
          }
          offsetX.set(withTiming(0, { duration: TRANSITION_MS }));
        }),
    [offsetX, onSwipe],
  );

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={animatedStyle}>{children}</Animated.View>
    </GestureDetector>
  );
}
