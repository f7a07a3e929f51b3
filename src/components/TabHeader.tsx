import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import SyncStatusBadge from './SyncStatusBadge';
import { Text } from './ui';

interface TabHeaderProps {
  title: string;
  /** The line above the title. */
  overline: string;
  hasSyncStatus?: boolean;
}

export default function TabHeader({
  title,
  overline,
  hasSyncStatus = true,
}: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text variant="secondary">{overline}</Text>
      <View style={styles.titleRow}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        {hasSyncStatus && <SyncStatusBadge />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 8, paddingBottom: SPACING.gap, paddingHorizontal: SPACING.page },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.controlGap,
  },
});
