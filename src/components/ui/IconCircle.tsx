import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, STATUS_COLORS, useTheme, type StatusVariant } from '../../theme';
import Icon from './Icon';

interface IconCircleProps {
  icon: LucideIcon;
  variant: StatusVariant;
  size?: number;
}

export default function IconCircle({ icon, variant, size = 42 }: IconCircleProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = STATUS_COLORS[variant];
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} size={Math.round(size * 0.47)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
});
