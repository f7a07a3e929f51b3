import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../theme';
import { ActionBar, Button, EmptyState, IconCircle, Screen } from './ui';

/** Replaces the whole app after a render error or a failure to read the phone's storage. */
export default function FatalErrorView({ onRetry }: { onRetry: () => unknown }): ReactElement {
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          picture={<IconCircle icon={TriangleAlert} variant="danger" size={72} />}
          title="Something went wrong"
          message="Everything you saved is still on this phone."
        />
      </ScrollView>
      <ActionBar>
        <Button label="Try again" size="large" onPress={onRetry} />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.page },
});
