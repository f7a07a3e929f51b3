import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';

/** Floats over the bottom of its parent, and lets touches through where it is empty. */
export default function FloatingFooter({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    right: SPACING.page,
    bottom: SPACING.controlGap,
    left: SPACING.page,
    gap: SPACING.controlGap,
    pointerEvents: 'box-none',
  },
});
