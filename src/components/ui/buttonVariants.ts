import type { ViewStyle } from 'react-native';
import { FLOATING_SHADOW, STATUS_COLORS, useTheme, type ColorName } from '../../theme';

interface VariantColors {
  foreground: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const VARIANT_COLORS = {
  filled: { foreground: 'onPrimary', background: 'primary' },
  tinted: STATUS_COLORS.primary,
  success: STATUS_COLORS.success,
  danger: STATUS_COLORS.danger,
  neutral: STATUS_COLORS.neutral,
  outlined: { foreground: 'onSurface', background: 'surface', border: 'outline' },
  floating: { foreground: 'onSurface', background: 'surface' },
  link: { foreground: 'primaryText' },
  plain: { foreground: 'onSurface' },
  inverseFilled: { foreground: 'onAccent', background: 'onInverse' },
  inverseTinted: { foreground: 'onInverse', background: 'inverseContainer' },
} satisfies Record<string, VariantColors>;

export type ButtonVariant = keyof typeof VARIANT_COLORS;

export function useButtonVariant(variant: ButtonVariant): {
  foreground: ColorName;
  containerStyle: ViewStyle;
} {
  const { colors } = useTheme();
  const { foreground, background, border }: VariantColors = VARIANT_COLORS[variant];
  return {
    foreground,
    containerStyle: {
      backgroundColor: background && colors[background],
      borderColor: border && colors[border],
      borderWidth: border ? 1 : 0,
      boxShadow: variant === 'floating' ? FLOATING_SHADOW : undefined,
    },
  };
}
