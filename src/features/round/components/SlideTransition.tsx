import { useState, type ReactElement, type ReactNode } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { TRANSITION_MS } from '../../../theme';

const SLIDE_DISTANCE = 56;

const KEYFRAMES = {
  forward: { from: { opacity: 0.4, transform: [{ translateX: SLIDE_DISTANCE }] } },
  backward: { from: { opacity: 0.4, transform: [{ translateX: -SLIDE_DISTANCE }] } },
};

interface SlideTransitionProps {
  /** A new value mounts `children` again and slides them in. */
  pageKey: string;
  /** A higher number slides in from the right, and a lower one from the left. */
  pageNumber: number;
  children: ReactNode;
}

export default function SlideTransition({
  pageKey,
  pageNumber,
  children,
}: SlideTransitionProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [page, setPage] = useState({ key: pageKey, number: pageNumber });
  const [direction, setDirection] = useState<keyof typeof KEYFRAMES | null>(null);
  if (page.key !== pageKey) {
    setPage({ key: pageKey, number: pageNumber });
    setDirection(pageNumber < page.number ? 'backward' : 'forward');
  }

  return (
    <Animated.View
      key={pageKey}
      style={
        direction &&
        !isMotionReduced && {
          animationName: KEYFRAMES[direction],
          animationDuration: TRANSITION_MS,
        }
      }
    >
      {children}
    </Animated.View>
  );
}
