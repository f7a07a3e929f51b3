import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Card from './Card';
import Stack from './Stack';
import Text from './Text';

interface EmptyStateProps {
  picture: ReactNode;
  title: string;
  message?: string;
  /** The next step, usually a button. */
  children?: ReactNode;
}

export default function EmptyState({
  picture,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Card style={styles.card}>
      {picture}
      <Stack gap={6} style={styles.text}>
        <Text variant="heading" align="center" role="heading">
          {title}
        </Text>
        {message ? (
          <Text color="onSurfaceVariant" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 18, paddingHorizontal: 20, paddingVertical: 30 },
  text: { alignSelf: 'stretch' },
});
