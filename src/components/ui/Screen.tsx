import type { ReactElement, ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme, type ColorName } from '../../theme';

interface ScreenProps {
  background?: ColorName;
  /** The colour behind the status bar. `none` lets the content extend under it. */
  statusBarBackground?: 'surfaceInverse' | 'none';
  children: ReactNode;
}

export default function Screen({
  background = 'background',
  statusBarBackground,
  children,
}: ScreenProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  const isTopDark = colorScheme === 'dark' || statusBarBackground === 'surfaceInverse';

  return (
    <View style={[styles.screen, { backgroundColor: colors[background] }]}>
      <StatusBar barStyle={isTopDark ? 'light-content' : 'dark-content'} />
      {statusBarBackground !== 'none' && (
        <View
          style={{ height: insets.top, backgroundColor: colors[statusBarBackground ?? background] }}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
