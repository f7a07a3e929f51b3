import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, STATUS_COLORS, useTheme, type ColorPair } from '../../theme';
import { getInitials } from '../../utils/text';
import Text from './Text';

const AVATAR_COLORS = {
  tinted: STATUS_COLORS.primary,
  neutral: STATUS_COLORS.neutral,
  filled: { foreground: 'onPrimary', background: 'primary' },
} satisfies Record<string, ColorPair>;

interface AvatarProps {
  name: string;
  variant?: keyof typeof AVATAR_COLORS;
}

export default function Avatar({ name, variant = 'tinted' }: AvatarProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = AVATAR_COLORS[variant];
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: colors[background] }]}>
      <Text variant="label" color={foreground} maxFontSizeMultiplier={1.2}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 42,
    height: 42,
    borderRadius: RADII.full,
  },
});
