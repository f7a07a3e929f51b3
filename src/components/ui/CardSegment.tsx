import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADII } from '../../theme';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  hasDivider?: boolean;
  children: ReactNode;
}

/** One row's part of a card, so that the rows of a virtualised list look like a single card. */
export default function CardSegment({
  isFirst,
  isLast,
  hasDivider = true,
  children,
}: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.segment,
        hasDivider && styles.divided,
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  segment: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  // The padding equals the first row's border, because FlashList ignores a 1-pixel height change.
  divided: { paddingTop: 1, borderBottomWidth: 1 },
  first: {
    paddingTop: 0,
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
