import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Settings from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, TapGuardOverlay, Text, Touchable } from '../components/ui';
import { useAccountState } from '../store/accountStore';
import { selectUnreadMessageCount } from '../store/messageSelectors';
import { createThemedStyles, RADII } from '../theme';
import type { TabRoutes } from './routes';

const TABS: Record<keyof TabRoutes, { label: string; icon: LucideIcon }> = {
  Today: { label: 'Today', icon: Sun },
  Calendar: { label: 'Calendar', icon: CalendarDays },
  Balances: { label: 'Owed', icon: Wallet },
  Messages: { label: 'Replies', icon: MessageSquare },
  Settings: { label: 'Settings', icon: Settings },
};

/** Five labels must fit across a 320-point screen. */
const MAX_LABEL_SCALE = 1.15;

export default function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const unreadCount = useAccountState(selectUnreadMessageCount);
  // A stack screen's main button is where the bar appears when that screen closes.
  const isFocused = useIsFocused();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { label, icon } = TABS[route.name as keyof TabRoutes];
        const isSelected = index === state.index;
        const color = isSelected ? 'primaryText' : 'onSurfaceVariant';
        const hasCounter = route.name === 'Messages' && unreadCount > 0;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            aria-label={hasCounter ? `${label}, ${unreadCount} unread` : label}
            onPress={() => navigation.navigate(route.name, route.params)}
            style={styles.tab}
          >
            <Icon icon={icon} size={24} color={color} strokeWidth={isSelected ? 2.25 : 1.75} />
            <Text
              variant={isSelected ? 'badge' : 'caption'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {label}
            </Text>
            {hasCounter && (
              <View style={styles.counter}>
                <Text
                  variant="badge"
                  color="onPrimary"
                  align="center"
                  maxFontSizeMultiplier={MAX_LABEL_SCALE}
                >
                  {unreadCount}
                </Text>
              </View>
            )}
          </Touchable>
        );
      })}
      {isFocused && <TapGuardOverlay />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: 8, paddingBottom: 4 },
  counter: {
    position: 'absolute',
    top: 3,
    left: '50%',
    minWidth: 18,
    marginLeft: 4,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: RADII.full,
    backgroundColor: colors.dangerFill,
  },
}));
