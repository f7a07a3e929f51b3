import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../theme';
import { IconButton, Text } from './ui';

interface StackHeaderProps {
  title: string;
  trailing?: ReactNode;
  onBack: () => void;
}

export default function StackHeader({ title, trailing, onBack }: StackHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton icon={ChevronLeft} label="Back" onPress={onBack} style={styles.backButton} />
      </View>
      <Text
        variant="rowTitle"
        role="heading"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 56,
    paddingHorizontal: SPACING.page,
  },
  side: { flex: 1, minWidth: SIZES.touchTarget },
  backButton: { marginLeft: -14 },
  title: { flexShrink: 1 },
  trailing: { alignItems: 'flex-end' },
});
