import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useAccountState, type AccountState } from '../store/accountStore';
import {
  selectFailedCount,
  selectIsCacheCurrent,
  selectIsOnline,
  selectPendingCount,
} from '../store/syncSelectors';
import { RADII, STATUS_COLORS, useTheme, type StatusVariant } from '../theme';
import { Icon, IconButton, Text, Touchable } from './ui';

interface SyncStatus {
  label: string;
  variant: StatusVariant;
  icon: LucideIcon;
}

function selectSyncStatus(state: AccountState): SyncStatus {
  const failedCount = selectFailedCount(state);
  const pendingCount = selectPendingCount(state);
  if (failedCount > 0) {
    return { label: `${failedCount} not sent`, variant: 'danger', icon: CircleAlert };
  }
  if (!selectIsOnline(state)) {
    const label = pendingCount > 0 ? `Offline · ${pendingCount} to send` : 'Offline';
    return { label, variant: 'warning', icon: CloudOff };
  }
  if (pendingCount > 0) {
    return { label: `Sending ${pendingCount}`, variant: 'primary', icon: CloudUpload };
  }
  if (!selectIsCacheCurrent(state)) {
    return { label: 'Updating', variant: 'neutral', icon: RefreshCw };
  }
  return { label: 'Up to date', variant: 'success', icon: Check };
}

interface SyncStatusBadgeProps {
  /** Shows only the icon, as a button floating over a map. */
  isCompact?: boolean;
}

export default function SyncStatusBadge({ isCompact }: SyncStatusBadgeProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { label, variant, icon } = useAccountState(useShallow(selectSyncStatus));
  const { foreground, background } = STATUS_COLORS[variant];

  function handlePress(): void {
    navigation.navigate('Tabs', { screen: 'Settings' }, { pop: true });
  }

  if (isCompact) {
    return (
      <IconButton
        // Without its label, a plain tick would look like a button that confirms something.
        icon={icon === Check ? CloudCheck : icon}
        label={label}
        color={foreground}
        variant="floating"
        shape="circle"
        onPress={handlePress}
      />
    );
  }
  return (
    <Touchable accessibilityHint="Opens Settings" onPress={handlePress} style={styles.touchTarget}>
      <View style={[styles.badge, { backgroundColor: colors[background] }]}>
        <Icon icon={icon} size={16} color={foreground} />
        <Text variant="label" color={foreground} maxFontSizeMultiplier={1.5}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { marginVertical: -8, paddingVertical: 8 },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADII.full,
  },
});
