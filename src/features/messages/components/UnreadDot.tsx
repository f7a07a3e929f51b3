import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADII } from '../../../theme';

export default function UnreadDot(): ReactElement {
  const styles = useStyles();
  return <View role="img" aria-label="Unread" style={styles.dot} />;
}

const useStyles = createThemedStyles(colors => ({
  dot: { width: 10, height: 10, borderRadius: RADII.full, backgroundColor: colors.primaryText },
}));
