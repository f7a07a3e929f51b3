import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Badge, Card, Stack, Text } from '../../../components/ui';
import type { Profile, Role } from '../../../domain/documents';
import { SPACING } from '../../../theme';

const ROLE_LABELS: Record<Role, string> = {
  round: 'Round worker',
  dispatched: 'Dispatched worker',
};

export default function ProfileCard({ profile }: { profile: Profile }): ReactElement {
  return (
    <Card accessible style={styles.card}>
      <Avatar name={profile.name} variant="filled" />
      <Stack direction="row" justify="space-between" gap={SPACING.controlGap} isFlexible isWrapping>
        <Stack gap={2} style={styles.identity}>
          <Text variant="rowTitle">{profile.name}</Text>
          {/* An email address has no spaces to wrap at. */}
          <Text variant="secondary" maxFontSizeMultiplier={1.5}>
            {profile.email}
          </Text>
        </Stack>
        <Badge label={ROLE_LABELS[profile.role]} variant="primary" />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  identity: { flexShrink: 1 },
});
