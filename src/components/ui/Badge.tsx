import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMaxFontScale, RADII, STATUS_COLORS, useTheme, type ColorPair } from '../../theme';
import Icon from './Icon';
import Text from './Text';

const BADGE_COLORS = {
  ...STATUS_COLORS,
  accent: { foreground: 'onAccent', background: 'accent' },
  overlay: { foreground: 'onInverse', background: 'photoOverlay' },
} satisfies Record<string, ColorPair>;

export interface BadgeProps {
  label: string;
  variant?: keyof typeof BADGE_COLORS;
  icon?: LucideIcon;
  /** Limits the text's scaling where the badge has no room to grow. */
  maxFontScale?: number;
}

export default function Badge({
  label,
  variant = 'neutral',
  icon,
  maxFontScale = getMaxFontScale('badge'),
}: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = BADGE_COLORS[variant];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size={13} strokeWidth={2.5} color={foreground} />}
      <Text
        variant="badge"
        color={foreground}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADII.badge,
  },
  label: { flexShrink: 1 },
});
