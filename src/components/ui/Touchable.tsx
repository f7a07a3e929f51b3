import { useRef, type ReactElement, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { createThemedStyles } from '../../theme';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  /** Further presses are ignored until a returned promise settles. */
  onPress: () => unknown;
  /** Controls scale; full-width rows highlight. */
  feedback?: 'scale' | 'highlight';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export default function Touchable({
  onPress,
  feedback = 'scale',
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const isHandlingPress = useRef(false);

  async function handlePress(): Promise<void> {
    if (isHandlingPress.current) {
      return;
    }
    const result = onPress();
    if (result instanceof Promise) {
      isHandlingPress.current = true;
      await result.finally(() => {
        isHandlingPress.current = false;
      });
    }
  }

  const pressedStyle =
    feedback === 'highlight'
      ? styles.highlighted
      : [styles.dimmed, !isMotionReduced && styles.scaled];

  return (
    <Pressable
      {...pressableProps}
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && pressedStyle]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  dimmed: { opacity: 0.85 },
  scaled: { transform: [{ scale: 0.97 }] },
  highlighted: { backgroundColor: colors.neutralContainer },
}));
