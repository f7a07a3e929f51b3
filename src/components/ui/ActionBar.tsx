import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, SPACING } from '../../theme';

/** Holds a screen's main action at the bottom, clear of the home indicator. */
export default function ActionBar(props: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      {...props}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.gap) }]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    gap: SPACING.controlGap,
    paddingTop: SPACING.gap,
    paddingHorizontal: SPACING.page,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
}));
