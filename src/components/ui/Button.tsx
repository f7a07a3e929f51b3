import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADII, SIZES, useTheme } from '../../theme';
import { useButtonVariant, type ButtonVariant } from './buttonVariants';
import Icon from './Icon';
import Text from './Text';
import Touchable, { type TouchableProps } from './Touchable';

interface ButtonProps extends Pick<TouchableProps, 'onPress' | 'style' | 'aria-label'> {
  label: string;
  icon?: LucideIcon;
  variant?: ButtonVariant;
  /** `large` is for a screen's main action. */
  size?: 'medium' | 'large';
  isDisabled?: boolean;
  isLoading?: boolean;
}

export default function Button({
  label,
  icon,
  variant = 'filled',
  size = 'medium',
  isDisabled = false,
  isLoading = false,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, containerStyle } = useButtonVariant(variant);
  const isLarge = size === 'large';

  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[
        styles.button,
        isLarge && styles.large,
        containerStyle,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon icon={icon} size={isLarge ? 24 : 20} color={foreground} />}
      <Text
        variant={isLarge ? 'sectionTitle' : 'bodyStrong'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: SIZES.button,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADII.control,
  },
  large: { minHeight: SIZES.mainButton, borderRadius: RADII.card },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
