import Check from 'lucide-react-native/icons/check';
import KeyRound from 'lucide-react-native/icons/key-round';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { buildProfile } from '../../dev/data/builders';
import { defineAppStory } from '../../dev/harness/defineAppStory';
import { SPACING } from '../theme';
import FatalErrorView from './FatalErrorView';
import PendingBadge from './PendingBadge';
import TabHeader from './TabHeader';
import {
  Avatar,
  Badge,
  Button,
  ButtonRow,
  Card,
  Chip,
  IconButton,
  ListRow,
  Notice,
  Screen,
  SegmentedBar,
  Stack,
  TextField,
  UndoBar,
} from './ui';

export default { title: 'Shared/Components' };

const scenario = { profile: buildProfile() };

const styles = StyleSheet.create({
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.page, paddingBottom: 48 },
});

function ignorePress(): void {}

function Gallery(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Components" overline="Dayround" />
      <ScrollView contentContainerStyle={styles.content}>
        <Card variant="inverse">
          <SegmentedBar
            segments={[
              { color: 'inverseSuccess', weight: 2 },
              { color: 'inverseNeutral' },
              { color: 'inverseContainer', weight: 4 },
            ]}
          />
          <ButtonRow>
            <Button label="Decline" variant="inverseTinted" onPress={ignorePress} />
            <Button label="Accept" icon={Check} variant="inverseFilled" onPress={ignorePress} />
          </ButtonRow>
        </Card>
        <ButtonRow>
          <Button label="Done + £20 cash" size="large" variant="success" onPress={ignorePress} />
          <Button label="Done" size="large" icon={Check} onPress={ignorePress} />
        </ButtonRow>
        <Stack direction="row" gap={SPACING.controlGap} isWrapping>
          <Badge label="New job" variant="accent" />
          <Badge label="Completed" variant="success" icon={Check} />
          <PendingBadge status="pending" />
          <PendingBadge status="failed" />
          <Chip label="Before" isSelected={false} onPress={ignorePress} />
          <Chip label="After" isSelected onPress={ignorePress} />
        </Stack>
        <Card variant="flush">
          <ListRow
            title="Helen Marsh"
            subtitle="17 Victoria Road, Headingley"
            leading={<Avatar name="Helen Marsh" />}
            trailing={
              <IconButton icon={Phone} label="Call" variant="tinted" onPress={ignorePress} />
            }
          />
        </Card>
        <Notice variant="neutral" icon={KeyRound} message="Side gate code 4471. Friendly dog." />
        <TextField label="Amount" defaultValue="45" error="More than owed" />
        <UndoBar icon={Check} message="Done 22 The Avenue" onUndo={ignorePress} />
      </ScrollView>
    </Screen>
  );
}

export const Primitives = defineAppStory({ scenario, content: <Gallery /> });

export const FatalError = defineAppStory({
  scenario,
  content: <FatalErrorView onRetry={ignorePress} />,
});
