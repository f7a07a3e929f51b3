import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Icon, Text, Touchable } from '../../../components/ui';
import { SPACING } from '../../../theme';

export default function SignOutRow({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Card variant="flush">
      <Touchable feedback="highlight" onPress={onPress} style={styles.row}>
        <Icon icon={LogOut} color="danger" />
        <Text variant="bodyStrong" color="danger">
          Sign out
        </Text>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, padding: SPACING.page },
});
