import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { STATUS_COLORS, useTheme, type StatusVariant } from '../../theme';
import Icon from './Icon';
import Text from './Text';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  variant: StatusVariant;
  message: string;
  title?: string;
  icon?: LucideIcon;
}

export default function Notice({
  variant,
  message,
  title,
  icon = CircleAlert,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = STATUS_COLORS[variant];
  const isError = variant === 'danger';
  const isInformation = variant === 'neutral' || variant === 'primary';
  useAnnouncement(isError ? (title ?? message) : null);

  return (
    <View
      accessible
      role={isError ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} color={foreground} />
      <View style={styles.text}>
        {title ? (
          <Text variant="bodyStrong" color={foreground}>
            {title}
          </Text>
        ) : null}
        <Text variant="callout" color={isInformation ? 'onSurface' : foreground}>
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: 12,
  },
  text: { flex: 1 },
});
