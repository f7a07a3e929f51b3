import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SIZES, type ColorName } from '../../theme';
import { useButtonVariant, type ButtonVariant } from './buttonVariants';
import Icon from './Icon';
import Touchable, { type TouchableProps } from './Touchable';

interface IconButtonProps extends Pick<TouchableProps, 'onPress' | 'style'> {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  variant?: ButtonVariant;
  shape?: 'square' | 'circle';
  size?: number;
  color?: ColorName;
  isDisabled?: boolean;
}

export default function IconButton({
  icon,
  label,
  variant = 'plain',
  shape = 'square',
  size = SIZES.touchTarget,
  color,
  isDisabled = false,
  onPress,
  style,
}: IconButtonProps): ReactElement {
  const { foreground, containerStyle } = useButtonVariant(variant);
  const borderRadius = shape === 'circle' ? RADII.full : RADII.control;

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        containerStyle,
        { width: size, height: size, borderRadius },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon icon={icon} size={variant === 'plain' ? 24 : 22} color={color ?? foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.45 },
});
