import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import {
  getMaxFontScale,
  TYPOGRAPHY,
  useTheme,
  type ColorName,
  type TextVariant,
} from '../../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to onSurfaceVariant for the secondary variant, and to onSurface otherwise. */
  color?: ColorName;
  align?: 'center' | 'right';
  /** Equal-width digits, for columns of money and times. */
  isTabular?: boolean;
}

export default function Text({
  variant = 'body',
  color = variant === 'secondary' ? 'onSurfaceVariant' : 'onSurface',
  align,
  isTabular,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
