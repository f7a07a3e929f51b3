import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles, RADII, SPACING } from '../../theme';

interface CardProps extends ViewProps {
  /** `flush` has no padding, for rows and maps. `inverse` is a screen's one summary card. */
  variant?: 'padded' | 'flush' | 'inverse';
}

export default function Card({ variant = 'padded', style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, styles[variant], style]} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  padded: { gap: SPACING.gap, padding: SPACING.page },
  flush: { overflow: 'hidden' },
  inverse: {
    gap: SPACING.gap,
    padding: 18,
    borderWidth: 0,
    borderRadius: RADII.summaryCard,
    backgroundColor: colors.surfaceInverse,
  },
}));
